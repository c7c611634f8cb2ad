import { createContext, use } from 'react';
import { Platform } from 'react-native';
import { IsInDialog } from './Modal';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const SHEET_INSETS = { ...INSETS, top: 0 };
const FRAME = { x: 0, y: 0, width: 390, height: 844 };

export const initialWindowMetrics = { insets: INSETS, frame: FRAME };
export const SafeAreaInsetsContext = createContext(null);
export const SafeAreaFrameContext = createContext(FRAME);
export const useSafeAreaInsets = () => use(SafeAreaInsetsContext) ?? INSETS;
export const useSafeAreaFrame = () => FRAME;

/** A provider measures the native view that it is in. An iOS sheet begins below the notch. */
export function SafeAreaProvider({ children }) {
  const route = use(require('@react-navigation/native').NavigationRouteContext);
  const isSheet =
    Platform.OS === 'ios' && route && route.name !== 'ColorDetail' && !use(IsInDialog);
  return (
    <SafeAreaInsetsContext value={isSheet ? SHEET_INSETS : INSETS}>
      {children}
    </SafeAreaInsetsContext>
  );
}
