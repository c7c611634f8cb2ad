import { startApp } from '../../../test/app';
import { distinctHexes } from '../../../test/random';
import { withPalette, withPro, withSaved } from '../../../test/stored';

const [A, B, C] = ['#AA0000', '#00BB00', '#0000CC'];

async function openArchive(...entries) {
  const app = await startApp(Object.assign(withPro(), withSaved([A, B, C]), ...entries));
  await app.tap('tab-archive');
  const hexesOf = (id) =>
    app
      .queryAllByTestId(id)
      .map((node) => node.findAll(({ children }) => /^#/.test(children[0]))[0].children[0]);
  return {
    ...app,
    tile: (hex) => app.getByLabelText(new RegExp(`${hex}$`)),
    tiles: () => hexesOf('archive-tile'),
    rows: () => hexesOf('palette-color'),
    name: (text) => app.fireEvent.changeText(app.get('palette-name'), text),
  };
}

test('a long press selects, and a palette is made in the order picked once its name is good', async () => {
  const app = await openArchive(withPalette('Brand', [C]));
  expect(app.tiles()).toEqual([C, B, A]);
  app.fireEvent(app.tile(B), 'longPress');
  await app.tap(app.tile(A), 'create-palette', 'confirm');
  expect(app.getByText('Give the palette a name.')).toBeTruthy();
  app.name('x'.repeat(41));
  await app.tap('confirm');
  expect(app.get('palette-name').props.value).toBe('x'.repeat(41));
  app.name(' brand ');
  await app.tap('confirm');
  await app.tap(app.getByLabelText('brand (2), 2 colors'));
  expect(app.rows()).toEqual([B, A]);
});

test('deleting asks first, and an emptied palette stays, marked Empty, without export', async () => {
  const app = await openArchive(withPalette('Brand', [A]));
  await app.tap('select');
  await app.tap(app.tile(A), 'delete-selection', 'cancel');
  expect(app.tiles()).toEqual([C, B, A]);
  await app.tap('delete-selection', 'confirm');
  expect(app.tiles()).toEqual([C, B]);
  await app.tap('segment-palettes');
  expect(app.text('palette-card')).toBe('BrandEmpty');
  await app.tap('palette-card');
  expect(app.get('export-palette').props.accessibilityState.disabled).toBe(true);
});

test('the editor reorders, removes, renames and deletes', async () => {
  const app = await openArchive(withPalette('Brand', [A, B, C]));
  await app.tap('segment-palettes', 'palette-card', 'move-up');
  expect(app.rows()).toEqual([A, C, B]);
  await app.tap('remove-color', 'rename-palette');
  app.name('BRAND');
  await app.tap('confirm');
  expect(device.disk.data('palette:p0')).toMatchObject({ name: 'BRAND', colorIds: [A, C] });
  await app.tap('delete-palette', 'confirm');
  expect([app.has('palette-card'), device.disk.values.has('randomcolor:palette:p0')]).toEqual([
    false,
    false,
  ]);
  await app.tap('segment-colors');
  expect(app.tiles()).toEqual([C, B, A]);
});

test('Color Detail adds to a palette, but not twice and not a 101st color', async () => {
  const hundred = distinctHexes(100, 2);
  const app = await openArchive(withPalette('Full', hundred), withPalette('Brand', [A], 1));
  await app.tap(app.tile(B), 'add-to-palette');
  await app.tap(app.getByLabelText('Full, 100 colors'));
  expect(app.text('toast')).toContain('up to 100 colors');
  await app.tap(app.getByLabelText('Brand, 1 color'));
  await app.wait();
  expect([app.text('toast'), app.has('dialog')]).toEqual(['Added to palette', false]);
  await app.tap('add-to-palette');
  await app.tap(app.getByLabelText('Brand, 2 colors'));
  expect(app.text('toast')).toContain('already');
  expect(['p0', 'p1'].map((id) => device.disk.data(`palette:${id}`).colorIds)).toEqual([
    hundred,
    [A, B],
  ]);
});

test('Color Detail removes a color, or shows it on Generate', async () => {
  const app = await openArchive();
  await app.tap(app.tile(B), 'remove');
  expect(app.tiles()).toEqual([C, A]);
  await app.tap(app.tile(A), 'show-on-generate');
  expect([app.text('text-hex'), app.has('remove'), app.has('mode-chip')]).toEqual([A, false, true]);
});

test('an archive that could not be read says so, and Retry opens it', async () => {
  device.disk.failsRead = (key) => key.includes('colors');
  const app = await openArchive();
  expect(app.queryByText(/Tap the star/)).toBeNull();
  device.disk.failsRead = () => false;
  await app.tap('reload-archive');
  await app.wait(10);
  expect([app.tiles(), app.has('reload-archive')]).toEqual([[C, B, A], false]);
});
