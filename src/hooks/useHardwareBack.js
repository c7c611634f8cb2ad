import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a `handler`, Android's Back calls it, and goes no further if it returns true. */
export function useHardwareBack(handler) {
  useEffect(() => {
    if (!handler || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
  }, [handler]);
}
