// The stores that are kept on the test's disk, without screens. Needs fake timers.

jest.mock('../src/services/notices', () => ({ showProblem: jest.fn() }));

export const settle = () => jest.runAllTimersAsync();

/** Ends every fault of the disk. */
export const heal = () =>
  Object.assign(device.disk, {
    failsRead: () => false,
    failsWrite: () => false,
    hangsRead: () => false,
    hangsWrite: () => false,
    writesUntilStop: Infinity,
  });

/** A fault that hits only the first key that `matches`. */
export function once(matches = () => true) {
  let hasHit = false;
  return (key) => !hasHit && (hasHit = matches(key));
}

/** Stops the previous run dead and starts another, which has yet to read anything. */
export function newRun() {
  const now = Date.now();
  // Clearing the timers also resets the fake clock.
  jest.clearAllTimers();
  jest.setSystemTime(now + 1000);
  jest.resetModules();
  const archive = require('../src/stores/archive');
  const { showProblem } = require('../src/services/notices');
  return {
    ...archive,
    ...require('../src/stores/generator'),
    ...require('../src/stores/settings'),
    flushStorage: require('../src/services/storage').flushStorage,
    said: () => showProblem.mock.calls.map((parts) => parts.join(': ')),
    star: (hex) =>
      archive.saveColor(require('../src/utils/color/specimen').createSpecimen(hex, 'any')),
    state: archive.useArchive.getState,
    hexes: () => archive.newestFirst(archive.useArchive.getState().colors),
    palettes: () => archive.useArchive.getState().palettes,
  };
}

export async function openRun() {
  const run = newRun();
  run.useGenerator.setState({ mode: 'any' });
  run.loadSettings();
  run.loadGenerator();
  run.loadArchive();
  await settle();
  return run;
}
