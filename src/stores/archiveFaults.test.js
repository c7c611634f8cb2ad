// Random use of the archive with storage faults, against a model of what must survive.
import * as fc from 'fast-check';
import { openRun, settle } from '../../test/archiveRun';
import { createDisk } from '../../test/fakes/disk';
import { distinctHexes } from '../../test/random';
import { withPalette, withSaved } from '../../test/stored';

// Pages of four, so that a short run crosses many of them.
jest.mock('../constants/limits', () => ({
  ...jest.requireActual('../constants/limits'),
  ARCHIVE_PAGE_SIZE: 4,
}));

const POOL = distinctHexes(24, 9);
const pick = (items, n) => items[n % items.length];
const someKeys = (n) => (key) =>
  n % 3 === 0 || (key.length + key.charCodeAt(key.length - 1) + n) % 2 === 0;
const contentOf = ({ name, hexes }) => JSON.stringify([name, hexes]);

function heal() {
  Object.assign(device.disk, {
    failsRead: () => false,
    failsWrite: () => false,
    writesUntilStop: Infinity,
  });
}

class Model {
  /** Colors known to be on disk and not deleted since. */
  colors = new Set();
  /** For each palette known to be on disk, every content it has had since. */
  palettes = new Map();
  damaged = new Map();

  async restart() {
    device.disk.writesUntilStop = Infinity;
    this.run = await openRun();
    const hexes = this.run.hexes();
    const inPalettes = this.run.palettes().flatMap((palette) => palette.hexes);
    expect(hexes).toEqual(expect.arrayContaining(inPalettes));
    this.damaged.forEach((text, key) => expect(device.disk.values.get(key)).toBe(text));
    if (this.run.state().status !== 'whole') return;
    expect(hexes).toEqual(expect.arrayContaining([...this.colors]));
    this.palettes.forEach((contents, id) => {
      expect(contents).toContain(contentOf(this.run.palettes().find((each) => each.id === id)));
    });
  }

  /** With storage healthy, whatever is on screen must be exactly what a restart shows. */
  async saveAll() {
    if (device.disk.writesUntilStop !== Infinity) await this.restart();
    heal();
    this.run.loadArchive();
    this.run.flushStorage();
    await settle();
    const snapshot = () => [this.run.hexes().sort(), this.run.palettes().map(contentOf).sort()];
    const before = snapshot();
    this.colors = new Set(this.run.hexes());
    this.palettes = new Map(this.run.palettes().map((each) => [each.id, [contentOf(each)]]));
    await this.restart();
    expect(snapshot()).toEqual(before);
  }

  /** Cuts a stored value short. Only what was cut off it is excused. */
  async damage(n) {
    const keys = [...device.disk.values.keys()].filter((key) => !this.damaged.has(key));
    if (!keys.length) return;
    const key = pick(keys, n);
    const text = device.disk.values.get(key);
    const cut = text.slice(0, n % text.length);
    device.disk.values.set(key, cut);
    this.damaged.set(key, cut);
    if (key.includes(':palette:')) this.palettes.delete(key.split(':')[2].replace(/\++$/, ''));
    else
      POOL.filter((hex) => text.includes(hex) && !cut.includes(`${hex}"`)).forEach((hex) =>
        this.colors.delete(hex),
      );
    await this.restart();
  }

  withPalette(n, act) {
    const palette = pick(this.run.palettes(), n);
    if (palette) act(palette.id, pick(palette.hexes, n));
  }
}

const STEPS = {
  star: ({ run }, n) => run.star(pick(POOL, n)),
  starMany: ({ run }, n) => POOL.slice(n % 20, (n % 20) + 5).forEach(run.star),
  delete({ run, colors }, n) {
    const hexes = run.hexes().filter((_, index) => index % 5 === n % 5);
    hexes.forEach((hex) => colors.delete(hex));
    run.deleteColors(hexes);
  },
  create: ({ run }, n) =>
    run.hexes().length && run.createPalette('Set', run.hexes().slice(0, 1 + (n % 6))),
  add: (model, n) =>
    model.run.hexes().length &&
    model.withPalette(n, (id) => model.run.addToPalette(id, pick(model.run.hexes(), n))),
  move: (model, n) => model.withPalette(n, (id, hex) => model.run.moveInPalette(id, hex, 1)),
  takeOut: (model, n) => model.withPalette(n, model.run.removeFromPalette),
  rename: (model, n) => model.withPalette(n, (id) => model.run.renamePalette(id, `Name ${n % 3}`)),
  deletePalette: (model, n) =>
    model.withPalette(n, (id) => {
      model.palettes.delete(id);
      model.run.deletePalette(id);
    }),
  wait: settle,
  failReads: (_, n) => (device.disk.failsRead = someKeys(n)),
  failWrites: (_, n) => (device.disk.failsWrite = someKeys(n)),
  async stopBetweenWrites(model, n) {
    device.disk.writesUntilStop = n % 3;
    await settle();
    await model.restart();
  },
  damage: (model, n) => model.damage(n),
  restart: (model) => model.restart(),
  saveAll: (model) => model.saveAll(),
};

test('nothing that was stored is lost, and no palette breaks', async () => {
  jest.useFakeTimers();
  const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(5000));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 50, size: 'max' }), async (steps) => {
      device.disk = createDisk();
      device.disk.fill({
        ...withSaved(POOL.slice(0, 4)),
        ...withPalette('First', POOL.slice(1, 4)),
      });
      const model = new Model();
      await model.restart();
      await model.saveAll();
      for (const [name, n] of steps) {
        await STEPS[name](model, n);
        model.run.palettes().forEach((each) => model.palettes.get(each.id)?.push(contentOf(each)));
      }
      heal();
      await model.restart();
      await model.saveAll();
    }),
    { numRuns: 100 },
  );
});
