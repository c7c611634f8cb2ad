import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import startCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

export const openSkia = async () =>
  JsiSkApi(await startCanvasKit({ locateFile: () => Asset.fromModule(wasm).uri }));
