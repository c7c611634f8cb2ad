import { startApp } from '../../../test/app';
import { distinctHexes } from '../../../test/random';
import { withPalette, withPro } from '../../../test/stored';

// Skia's real drawing is tested in utils/export and in the browser.
jest.mock('../../services/sheets', () => ({
  renderSheet: (_, index) => globalThis.device.draw(index),
}));

async function openExport(hexes = ['#3A7BD5']) {
  device.draw = jest.fn(async (index) => `PNG${index}`);
  const app = await startApp({ ...withPro(), ...withPalette('My/Brand', hexes) });
  await app.tap('tab-archive', 'segment-palettes', 'palette-card', 'export-palette');
  return app;
}

test('a text format is copied and shared as previewed, and loads no Skia', async () => {
  const app = await openExport();
  await app.tap('format-css', 'copy-export', 'share');
  const css = ':root {\n  --color-1: #3A7BD5;\n}';
  expect([app.text('text-preview'), device.clipboard.text]).toEqual([css, css]);
  expect([...device.files]).toEqual([
    ['file:///cache/My-Brand.css', { content: `${css}\n`, encoding: 'utf8' }],
  ]);
  expect(device.share).toHaveBeenCalledWith('file:///cache/My-Brand.css', {
    mimeType: 'text/css',
    UTI: 'public.css',
  });
  expect(device.draw).not.toHaveBeenCalled();
});

test('only the sheet on screen is drawn and shared, and Print takes them all', async () => {
  const app = await openExport(distinctHexes(50, 4));
  await app.tap('format-png', 'next-sheet', 'share');
  expect(device.draw.mock.calls).toEqual([[0], [1]]);
  expect([...device.files]).toEqual([
    ['file:///cache/My-Brand-2.png', { content: 'PNG1', encoding: 'base64' }],
  ]);
  await app.tap('print');
  expect(device.print.mock.calls[0][0].html.match(/PNG\d/g)).toEqual(['PNG0', 'PNG1', 'PNG2']);
});

test('a cancelled print is no error, but a failed print or share says so', async () => {
  const app = await openExport();
  device.print.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await app.tap('format-png', 'print');
  expect(app.has('toast')).toBe(false);
  device.print.mockRejectedValueOnce(new Error('No printer'));
  await app.tap('print');
  expect(app.text('toast')).toBe("Couldn't printNo printer");
  device.share.mockRejectedValueOnce(new Error('No room'));
  await app.tap('share');
  expect(app.text('toast')).toBe("Couldn't shareNo room");
});

test('a sheet that could not be drawn can be tried again', async () => {
  const app = await openExport();
  device.draw.mockRejectedValueOnce(new Error('No memory'));
  await app.tap('format-png');
  expect(app.get('print').props.accessibilityState.disabled).toBe(true);
  await app.tap('redraw');
  expect(app.get('sheet-preview').props.source.uri).toBe('data:image/png;base64,PNG0');
});
