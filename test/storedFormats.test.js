// Each released storage format has a fixture, which is never edited and must always open.
import { startApp } from './app';
import version1 from './fixtures/storage-v1.json';

test('format 1 opens whole', async () => {
  const app = await startApp(version1);
  expect(app.has('toast')).toBe(false);
  expect(['mode-chip', 'text-hex', 'text-rgb', 'text-hsl'].map(app.text)).toEqual([
    'Spread',
    '#e4c2c8',
    'Color(red: 0.894, green: 0.761, blue: 0.784)',
    'hsl(349.4, 38.6%, 82.7%)',
  ]);
  await app.tap('back');
  expect(app.text('text-hex')).toBe('#3a7bd5');
  await app.tap('swatch');
  expect(device.disk.data('generator').spreadHue).toBeCloseTo(123.456 + 222.4922);
  expect(device.haptics).not.toHaveBeenCalled();

  const labels = (id) => app.getAllByTestId(id).map(({ props }) => props.accessibilityLabel);
  await app.tap('tab-archive');
  expect(labels('archive-tile').map((label) => label.slice(-7))).toEqual([
    '#123436',
    '#E4C2C8',
    '#3A7BD5',
  ]);
  await app.tap('segment-palettes');
  expect(labels('palette-card')).toEqual(['Café 色 🎨, 2 colors', 'Old, Empty']);
  await app.tap(app.getAllByTestId('palette-card')[0], 'export-palette');
  expect(app.text('text-preview')).toBe('#123436\n#3A7BD5');
});

test.each(
  ['settings', 'generator', 'entitlement'].flatMap((name) =>
    ['{"vers', '{"version":1,"data":{}}'].map((text) => [name, text]),
  ),
)('with %s damaged to %s, the app opens and the text is left as it is', async (name, text) => {
  const key = `randomcolor:${name}`;
  const app = await startApp({ ...version1, [key]: text });
  expect(app.text('toast')).toContain('damaged');
  await app.tap('swatch', 'tab-settings', 'default-deep');
  expect([device.disk.values.get(key), device.disk.values.has(`${key}+`)]).toEqual([text, true]);
});
