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
  const {
    AccessibilityInfo,
    AppState,
    BackHandler,
    DeviceEventEmitter,
    Linking,
    StatusBar,
    View,
  } = require('react-native');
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
  const activity = () => createElement(View, null, createElement(App, { key: Date.now() }));
  const view = render(activity());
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
        let control = typeof target === 'string' ? get(target) : target;
        while (control && !control.props.onPress) control = control.parent;
        // The testing library lets such a tap pass in silence, and the test would prove nothing.
        if (!control || control.props.disabled) throw new Error(`${target} takes no tap.`);
        fireEvent.press(control);
        await wait();
      }
    },
    spoken: () => AccessibilityInfo.announceForAccessibility.mock.calls.flat(),
    openLink: (link) => send(Linking, { url: link }),
    statusBar: () => view.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle,
    async hardwareBack() {
      const exit = jest
        .spyOn(BackHandler, 'exitApp')
        .mockImplementation(() => {})
        .mockClear();
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      await wait();
      return exit.mock.calls.length ? 'left the app' : 'stayed';
    },
    /** As in a new Android activity: the JavaScript lives on, and the app mounts afresh. */
    async mountAgain(launchUrl) {
      Linking.getInitialURL.mockResolvedValue(launchUrl);
      view.rerender(activity());
      await wait();
      await wait(50);
    },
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
