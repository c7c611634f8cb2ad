import { newRun, openRun, settle } from '../../test/archiveRun';
import { distinctHexes } from '../../test/random';
import { withPalette, withSaved } from '../../test/stored';

const [A, B, C] = ['#AA0000', '#00BB00', '#0000CC'];
const PAGE = 'randomcolor:colors:page0';

beforeEach(() => jest.useFakeTimers());

test('10,000 saved colors reopen whole, in small values, and one more star writes one of them', async () => {
  const hexes = distinctHexes(10001, 1);
  const first = await openRun();
  hexes.slice(0, 10000).forEach(first.star);
  await settle();
  const second = await openRun();
  expect([...second.state().colors.byHex]).toEqual([...first.state().colors.byHex]);
  expect(second.hexes()).toEqual(hexes.slice(0, 10000).reverse());
  expect(Math.max(...[...device.disk.values.values()].map((text) => text.length))).toBeLessThan(
    20000,
  );
  device.disk.writes = [];
  second.star(hexes[10000]);
  await settle();
  expect(device.disk.writes).toHaveLength(1);
});

test('saving a duplicate only refreshes savedAt', async () => {
  device.disk.fill(withSaved([A, B]));
  const run = await openRun();
  const before = run.state().colors.byHex.get(A);
  const savedAt = new Date().toISOString();
  run.star(A);
  await settle();
  const reopened = await openRun();
  expect(reopened.hexes()).toEqual([A, B]);
  expect(reopened.state().colors.byHex.get(A)).toEqual({ ...before, savedAt });
});

test('the newest stays first when the clock is set back', async () => {
  (await openRun()).star(A);
  await settle();
  jest.setSystemTime(Date.parse('2001-01-01'));
  (await openRun()).star(B);
  await settle();
  expect((await openRun()).hexes()).toEqual([B, A]);
});

test('a star before the archive is read joins it, and a later delete takes both copies', async () => {
  device.disk.fill(withSaved([A, B]));
  const run = newRun();
  run.star(A);
  run.star(C);
  run.loadArchive();
  await settle();
  expect(run.hexes()).toEqual([C, A, B]);
  run.deleteColors([A]);
  await settle();
  expect((await openRun()).hexes()).toEqual([C, B]);
});

test('nothing is written while reads fail, and a retry brings everything together', async () => {
  device.disk.fill(withSaved([A]));
  device.disk.failsRead = () => true;
  const run = await openRun();
  run.star(B);
  await settle();
  expect([run.state().status, device.disk.writes]).toEqual(['partial', []]);
  device.disk.failsRead = () => false;
  run.loadArchive();
  run.flushStorage();
  await settle();
  expect([run.state().status, run.hexes()]).toEqual(['whole', [B, A]]);
  expect((await openRun()).hexes()).toEqual([B, A]);
});

test('a page cut short keeps its legible colors, stays untouched, and is reported once', async () => {
  const cut = withSaved([A, B, C])[PAGE].replace(/"#0000CC".*/, '"#00');
  device.disk.fill({ [PAGE]: cut });
  const run = await openRun();
  expect([run.hexes(), run.showProblem.mock.calls.length]).toEqual([[B, A], 1]);
  run.deleteColors([A, B]);
  await settle();
  const reopened = await openRun();
  expect([reopened.hexes(), reopened.showProblem.mock.calls]).toEqual([[], []]);
  expect(device.disk.values.get(PAGE)).toBe(cut);
});

test('a palette stays whole when the page of its colors is destroyed', async () => {
  device.disk.fill({ ...withPalette('Brand', [B, A]), [PAGE]: '\0\0\0' });
  const run = await openRun();
  expect([run.palettes()[0].hexes, run.hexes().sort()]).toEqual([
    [B, A],
    [B, A],
  ]);
});

test('a damaged palette comes back with its colors', async () => {
  const [[key, text]] = Object.entries(withPalette('Brand', [B, A]));
  device.disk.fill({ ...withSaved([A, B]), [key]: text.slice(0, -20) });
  expect((await openRun()).palettes()).toMatchObject([{ name: 'Recovered p0', hexes: [B, A] }]);
});

test('a value from a later format version is never overwritten', async () => {
  const later = JSON.stringify({ version: 2, data: { packed: 'AA0000' } });
  device.disk.fill({ [PAGE]: later });
  (await openRun()).star(B);
  await settle();
  expect([device.disk.values.get(PAGE), (await openRun()).hexes()]).toEqual([later, [B]]);
});

test('a star keeps what another browser tab added to the same page', async () => {
  device.disk.fill(withSaved([A]));
  const run = await openRun();
  device.disk.fill(withSaved([A, B]));
  run.star(C);
  await settle();
  expect((await openRun()).hexes()).toEqual([C, B, A]);
});
