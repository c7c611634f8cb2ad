import { useCallback, useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useShowOnGenerate } from '../../hooks/useShowOnGenerate';
import { logFailure } from '../../services/log';
import { showProblem } from '../../services/notices';
import { readColorLink } from '../../utils/color/link';

// Android can recreate the activity, as after a change of font size. The app then mounts again and
// is given the same launch link, while these live on.
let usedLaunchUrl = null;
let waitingHex = null;

/** Shows the color of a link that opened the app or arrives while it runs, once Pro is there. */
export function useColorLinks(navigation, isPro) {
  const showOnGenerate = useShowOnGenerate(navigation);
  const [arrivals, setArrivals] = useState(0);

  useEffect(() => {
    function open(url) {
      const link = readColorLink(url);
      if (link?.problem) showProblem("Couldn't open that color", link.problem);
      if (!link?.hex) return;
      waitingHex = link.hex;
      setArrivals((count) => count + 1);
    }
    function openOnce(url) {
      if (url !== usedLaunchUrl) open(url);
      usedLaunchUrl = url;
    }
    Linking.getInitialURL().then(openOnce, (cause) => logFailure('Reading the link', cause));
    const subscription = Linking.addEventListener('url', ({ url }) => open(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isPro || !waitingHex) return;
    showOnGenerate(waitingHex);
    waitingHex = null;
  }, [arrivals, isPro, showOnGenerate]);

  // After Back has left the app, the same link is a new launch.
  useHardwareBack(
    useCallback(() => {
      if (!navigation.canGoBack()) usedLaunchUrl = null;
      return false;
    }, [navigation]),
  );
}
