import { startApp } from '../../test/app';
import { withHistory, withPro, withSaved } from '../../test/stored';
import { STORAGE_PATIENCE_MS } from '../constants/recordNames';

test('going to the background writes what is waiting, with no timer', async () => {
  const app = await startApp({ ...withPro(), ...withHistory('#3A7BD5') });
  const { AppState } = require('react-native');
  app.fireEvent.press(app.get('swatch'));
  // A phone stops the app's timers from here on.
  jest.clearAllTimers();
  AppState.addEventListener.mock.calls.forEach(([, hear]) => hear('background'));
  await app.wait(0);
  expect(device.disk.data('generator').history.at(-1).hex).toBe(app.text('text-hex'));
});

test('when a read never returns, the app opens at the deadline and says so', async () => {
  device.disk.hangsRead = (key) => key.includes('generator');
  const app = await startApp({ ...withPro(), ...withHistory('#3A7BD5') });
  await app.wait(STORAGE_PATIENCE_MS);
  expect([app.has('swatch'), app.text('toast')]).toEqual([
    true,
    expect.stringContaining("Couldn't read saved data"),
  ]);
});

test('when the archive never answers, it offers Retry at the deadline', async () => {
  device.disk.hangsRead = (key) => key.includes('colors');
  const app = await startApp({ ...withPro(), ...withSaved(['#3A7BD5']) });
  await app.tap('tab-archive');
  await app.wait(STORAGE_PATIENCE_MS);
  device.disk.hangsRead = () => false;
  await app.tap('reload-archive');
  await app.wait(10);
  expect([app.has('archive-tile'), app.has('reload-archive')]).toEqual([true, false]);
});
