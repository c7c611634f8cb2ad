import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

/** Fetches Skia, which is far larger than the app. skia.js says why it is imported by path. */
export async function openSkia() {
  const [{ JsiSkApi }, { default: startCanvasKit }] = await Promise.all([
    import('@shopify/react-native-skia/lib/module/skia/web/JsiSkia'),
    import('canvaskit-wasm/bin/full/canvaskit'),
  ]);
  return JsiSkApi(await startCanvasKit({ locateFile: () => Asset.fromModule(wasm).uri }));
}
