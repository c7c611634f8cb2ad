// Skia is imported by path, here and on web. Its only entry also loads its video hooks, which call
// Reanimated as they load, and throw because this app has no use for that library.

/** Starts Skia on the first call, so that launching the app does not pay for it. */
export async function openSkia() {
  require('@shopify/react-native-skia/src/skia/NativeSetup');
  return require('@shopify/react-native-skia/src/skia/Skia').Skia;
}
