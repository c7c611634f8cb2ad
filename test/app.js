// Runs the whole app, on fake timers, against the `device` of setup.js.

let running = null;

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-06T12:00:00Z') }));

afterEach(async () => {
  await running?.stop();
  globalThis.__DEV__ = true;
});

/**
 * Starts the app afresh, stopping it first if it runs. `entries` are put in storage beforehand.
 * A release build talks to the expo-iap stand-in, and any other to the test store.
 */
export async function startApp(entries = {}, { url = null, isRelease = false } = {}) {
  const now = Date.now();
  await running?.stop();
  device.disk.fill(entries);
  jest.resetModules();
  const { act, cleanup, fireEvent, render } = require('@testing-library/react-native/pure');
  // Loading the testing library resets the fake clock.
  jest.setSystemTime(now);
  const { AccessibilityInfo, AppState, Linking } = require('react-native');
  Linking.getInitialURL.mockResolvedValue(url);
  // The purchase service is chosen as its module loads; React's test tools need development mode.
  require('expo');
  globalThis.__DEV__ = !isRelease;
  require('../src/services/purchases');
  globalThis.__DEV__ = true;
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  const { App } = require('../App');
  const { createElement } = require('react');

  const wait = (ms = 1) => act(() => jest.advanceTimersByTimeAsync(ms));
  const view = render(createElement(App));
  const send = async (source, payload) => {
    await act(async () => source.addEventListener.mock.calls.forEach(([, hear]) => hear(payload)));
    await wait();
  };
  const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
  const get = (id) => view.getAllByTestId(id).at(-1);

  running = {
    ...view,
    get,
    act,
    wait,
    fireEvent,
    has: (id) => view.queryAllByTestId(id).length > 0,
    /** An element's text, without icon glyphs. */
    text: (id) => textOf(get(id)).replace(/[\uE000-\uF8FF]/g, ''),
    async tap(...targets) {
      for (const target of targets) {
        fireEvent.press(typeof target === 'string' ? get(target) : target);
        await wait();
      }
    },
    spoken: () => AccessibilityInfo.announceForAccessibility.mock.calls.flat(),
    openLink: (link) => send(Linking, { url: link }),
    foreground: () => send(AppState, 'active'),
    async stop() {
      running = null;
      await wait();
      cleanup();
      jest.clearAllTimers();
    },
  };
  await wait();
  await wait(50);
  return running;
}
