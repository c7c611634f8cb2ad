import { useEffect } from 'react';
import { Platform, View } from 'react-native';

/** React Native's Modal, with the `onDismiss` that only iOS sends and Jest's own mock leaves out. */
export default function Modal({ visible, onDismiss, children }) {
  useEffect(() => {
    if (!visible && Platform.OS === 'ios') onDismiss?.();
  }, [visible, onDismiss]);
  return visible && <View testID="dialog">{children}</View>;
}
