import { THEME } from '../../constants/tokens';
import { CODES, CODE_IDS, codeText } from '../color/forms';

export const SHEET = { width: 1240, height: 1754, columns: 4, capacity: 24 };

const MARGIN = 70;
const GUTTER = 24;
const GRID_TOP = 130;
const ROW_PITCH = 263;
const SWATCH_HEIGHT = 134;
const NAME_SIZE = 22;
const CODE_SIZE = 17;
const SWATCH_WIDTH = (SHEET.width - 2 * MARGIN - (SHEET.columns - 1) * GUTTER) / SHEET.columns;

export const sheetCount = (colorCount) => Math.ceil(colorCount / SHEET.capacity);

/** Glyph 0 is the box that a font draws for a character it lacks. */
const headingFor = (title, font) =>
  font.getGlyphIDs(title).includes(0) ? 'Random Color Generator' : title;

/** Draws sheet `index` (from 0) of the colors with the given Skia API. Returns a base64 PNG. */
export function drawSheet({ Skia, typeface }, { title, colors }, index) {
  const surface = Skia.Surface.Make(SHEET.width, SHEET.height);
  const canvas = surface.getCanvas();
  const paint = Skia.Paint();
  const [large, small] = [NAME_SIZE, CODE_SIZE].map((size) => Skia.Font(typeface, size));
  const inked = (hex) => {
    paint.setColor(Skia.Color(hex));
    return paint;
  };
  const box = (hex, x, y, inset) =>
    canvas.drawRect(
      Skia.XYWHRect(x + inset, y + inset, SWATCH_WIDTH - 2 * inset, SWATCH_HEIGHT - 2 * inset),
      inked(hex),
    );

  canvas.clear(Skia.Color(THEME.card));
  const heading = `${headingFor(title, large)} · sheet ${index + 1} of ${sheetCount(colors.length)}`;
  canvas.drawText(heading, MARGIN, 96, inked(THEME.secondary), large);

  colors.slice(index * SHEET.capacity, (index + 1) * SHEET.capacity).forEach((color, place) => {
    const x = MARGIN + (place % SHEET.columns) * (SWATCH_WIDTH + GUTTER);
    const y = GRID_TOP + Math.floor(place / SHEET.columns) * ROW_PITCH;
    // The outline keeps a white swatch visible on paper.
    box(THEME.outline, x, y, 0);
    box(color.hex, x, y, 1);
    const nameBaseline = y + SWATCH_HEIGHT + 29;
    canvas.drawText(color.name, x, nameBaseline, inked(THEME.text), large);
    CODE_IDS.forEach((code, line) => {
      const label = `${CODES[code].label} ${codeText(color, code)}`;
      canvas.drawText(label, x, nameBaseline + 26 + line * 23, inked(THEME.text), small);
    });
  });

  const image = surface.makeImageSnapshot();
  const png = image.encodeToBase64();
  [image, large, small, paint, surface].forEach((held) => held.dispose());
  return png;
}
