import { createContext } from 'react';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const FRAME = { x: 0, y: 0, width: 390, height: 844 };

export const initialWindowMetrics = { insets: INSETS, frame: FRAME };
export const SafeAreaInsetsContext = createContext(INSETS);
export const SafeAreaFrameContext = createContext(FRAME);
export const SafeAreaProvider = ({ children }) => children;
export const useSafeAreaInsets = () => INSETS;
export const useSafeAreaFrame = () => FRAME;
