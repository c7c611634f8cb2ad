import { Asset } from 'expo-asset';
import monoFont from '../../assets/fonts/JetBrainsMono-Medium.ttf';
import { drawSheet } from '../utils/export/sheet';

let tools = null;

// Skia is large, so it loads with the first sheet and not with the app.
async function loadTools() {
  const { openSkia } = await import('./skia');
  const [Skia, font] = await Promise.all([openSkia(), Asset.fromModule(monoFont).downloadAsync()]);
  const data = await Skia.Data.fromURI(font.localUri);
  return { Skia, typeface: Skia.Typeface.MakeFreeTypeFaceFromData(data) };
}

/** One sheet of the colors as a base64 PNG. */
export async function renderSheet(colors, index) {
  tools ??= await loadTools();
  return drawSheet(tools.Skia, tools.typeface, colors, index);
}
