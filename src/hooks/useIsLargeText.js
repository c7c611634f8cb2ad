import { useWindowDimensions } from 'react-native';

const LARGE_SCALE = 1.25;

/** Whether the user's text size leaves no room for other things beside a row's words. */
export const useIsLargeText = () => useWindowDimensions().fontScale >= LARGE_SCALE;
