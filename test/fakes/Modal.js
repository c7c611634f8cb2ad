import { createContext, useEffect, useEffectEvent, useState } from 'react';
import { Platform, View } from 'react-native';

export const IsInDialog = createContext(false);

/**
 * React Native's Modal, which takes `device.dialogMs` to appear. On iOS it takes as long to go,
 * sends `onDismiss`, and ignores a dismissal that comes while it is still appearing.
 */
export default function Modal({ visible, onShow, onDismiss, children }) {
  const [stage, setStage] = useState('appearing');
  if (!visible && stage === 'appearing') setStage('stuck');
  const next = stage === 'appearing' ? 'shown' : stage === 'shown' && !visible && 'gone';
  const report = useEffectEvent(() => (next === 'shown' ? onShow?.() : onDismiss?.()));

  useEffect(() => {
    if (!next) return undefined;
    const timer = setTimeout(() => {
      setStage(next);
      if (next === 'shown' || Platform.OS === 'ios') report();
    }, device.dialogMs);
    return () => clearTimeout(timer);
  }, [next]);

  return (
    (Platform.OS === 'ios' ? stage !== 'gone' : visible) && (
      <View testID="dialog">
        <IsInDialog value>{children}</IsInDialog>
      </View>
    )
  );
}
