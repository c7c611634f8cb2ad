import { SHEET } from './sheet';

/** The sheets go to print as one document, and Android's WebView loads none over 20 MiB. */
export const PRINT_MAX_SHEETS = 50;
export const PRINT_MAX_COLORS = PRINT_MAX_SHEETS * SHEET.capacity;

export const pngUri = (base64) => `data:image/png;base64,${base64}`;

// At 88% of the width, a sheet fits the height of both A4 and US Letter.
const STYLE =
  '@page{margin:0}body{margin:0}img{display:block;width:88%;margin:0 auto;break-inside:avoid}img+img{break-before:page}';

/** A document of the sheets alone, one a page. */
export function printPage(sheets) {
  const images = sheets.map((sheet) => `<img alt="" src="${pngUri(sheet)}">`).join('');
  return `<!DOCTYPE html><html><head><style>${STYLE}</style></head><body>${images}</body></html>`;
}
