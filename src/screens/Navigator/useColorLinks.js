import { useEffect } from 'react';
import { Linking } from 'react-native';
import { showOnGenerate } from '../../hooks/showOnGenerate';
import { showProblem } from '../../services/notices';
import { useEntitlement } from '../../stores/entitlement';
import { readColorLink } from '../../utils/color/link';

/** Shows the color of a link that opened the app, or that arrives while it runs. */
export function useColorLinks(navigation) {
  useEffect(() => {
    function open(url) {
      const link = readColorLink(url);
      if (!link) return;
      const problem = useEntitlement.getState().isPro ? link.problem : 'Color links need Pro.';
      if (problem) showProblem("Couldn't open that color", problem);
      else showOnGenerate(navigation, link.hex);
    }
    Linking.getInitialURL().then(open);
    const subscription = Linking.addEventListener('url', ({ url }) => open(url));
    return () => subscription.remove();
  }, [navigation]);
}
