import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './ToastHost';

/** What every native modal needs: it has insets of its own, and covers the toasts beneath it. */
export const ModalLayer = ({ children }) => (
  <SafeAreaProvider>
    {children}
    <ToastHost />
  </SafeAreaProvider>
);
