// The archive's stores on the test's disk, without screens. Needs fake timers.

jest.mock('../src/services/notices', () => ({ showProblem: jest.fn() }));

export const settle = () => jest.runAllTimersAsync();

/** Stops the previous run dead and starts another, which has yet to read the archive. */
export function newRun() {
  jest.clearAllTimers();
  jest.resetModules();
  const archive = require('../src/stores/archive');
  return {
    ...archive,
    ...require('../src/stores/palettes'),
    ...require('../src/services/storage'),
    showProblem: require('../src/services/notices').showProblem,
    star: (hex) =>
      archive.saveColor(require('../src/utils/color/specimen').createSpecimen(hex, 'any')),
    state: archive.useArchive.getState,
    hexes: () => archive.newestFirst(archive.useArchive.getState().colors),
    palettes: () => archive.useArchive.getState().palettes,
  };
}

export async function openRun() {
  const run = newRun();
  run.loadArchive();
  await settle();
  return run;
}
