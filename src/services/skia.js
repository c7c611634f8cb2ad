// The package's index also loads its video hooks, which throw unless Reanimated is installed.
import '@shopify/react-native-skia/src/skia/NativeSetup';
import { Skia } from '@shopify/react-native-skia/src/skia/Skia';

export const openSkia = async () => Skia;
