// Each released storage format has a fixture, which is never edited and must always open.
import { startApp } from './app';
import withCopies from './fixtures/storage-v1-copies.json';
import version1 from './fixtures/storage-v1.json';

/** The fixtures all hold the same user's data. */
async function expectWhole(app) {
  expect(app.has('toast')).toBe(false);
  expect(['mode-chip', 'text-hex', 'text-rgb', 'text-hsl'].map(app.text)).toEqual([
    'Spread',
    '#e4c2c8',
    'Color(red: 0.894, green: 0.761, blue: 0.784)',
    'hsl(349.4, 38.6%, 82.7%)',
  ]);
  expect(device.disk.data('generator').spreadHue).toBe(123.456);
  await app.tap('back');
  expect(app.text('text-hex')).toBe('#3a7bd5');
  await app.tap('swatch');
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
}

test.each([
  ['with one copy', version1],
  ['with two copies', withCopies],
])('format 1 %s opens whole', async (_, fixture) => expectWhole(await startApp(fixture)));

test.each(Object.keys(version1))(
  'after its first launch, format 1 opens whole without %s, and gets it back',
  async (key) => {
    await startApp(version1);
    device.disk.values.delete(key);
    await expectWhole(await startApp());
    expect(device.disk.values.has(key)).toBe(true);
  },
);

test.each([
  ['settings', 'your settings'],
  ['generator', 'your color history'],
  ['entitlement', 'your saved Pro status'],
])('with the only copy of %s cut short, the app opens and says so once', async (name, label) => {
  const app = await startApp({ ...version1, [`randomcolor:${name}`]: '{"vers' });
  expect([app.has('swatch'), app.text('toast')]).toEqual([
    true,
    `Saved data was damagedCouldn't recover ${label}.`,
  ]);
  expect((await startApp()).has('toast')).toBe(false);
});
