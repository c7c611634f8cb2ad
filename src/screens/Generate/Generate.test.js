import { startApp } from '../../../test/app';
import { withHistory, withPalette, withPro, withSaved } from '../../../test/stored';

const showing = (...hexes) => ({ ...withPro(), ...withHistory(...hexes) });

test('check 1: without Pro there is no code, no generating and no copying, only Unlock', async () => {
  const app = await startApp();
  const before = device.disk.data('generator');
  expect(app.queryByText(/#[0-9A-F]{6}|\d+, \d+|: 1/, { includeHiddenElements: true })).toBeNull();
  expect(['code-hex', 'color-name', 'star', 'mode-chip'].filter(app.has)).toEqual([]);
  await app.tap('swatch');
  await app.openLink('randomcolor://?color=123456');
  expect(app.text('toast')).toContain('Color links need Pro.');
  expect(device.disk.data('generator')).toEqual(before);
  await app.tap('unlock');
  expect(app.has('product-lifetime')).toBe(true);
});

test('Back reaches 50 earlier colors, also after a restart, and no further', async () => {
  let app = await startApp(withPro());
  const seen = [];
  for (let taps = 0; taps < 55; taps++) {
    await app.tap('swatch');
    seen.push(app.text('text-hex'));
  }
  app = await startApp();
  const revisited = [app.text('text-hex')];
  while (!app.get('back').props.accessibilityState.disabled) {
    await app.tap('back');
    revisited.unshift(app.text('text-hex'));
  }
  expect(revisited).toEqual(seen.slice(-51));
});

test('generating from an older color drops what lay after it', async () => {
  const app = await startApp(showing('#111111', '#222222', '#333333'));
  await app.tap('back', 'back', 'swatch');
  expect(device.disk.data('generator').history.map(({ hex }) => hex)).toEqual([
    '#111111',
    app.text('text-hex'),
  ]);
});

test('the picker sets the mode, and the next start is in the default mode again', async () => {
  let app = await startApp(withPro());
  await app.tap('mode-chip', 'info-deep');
  expect(app.getAllByTestId('mode-sample')).toHaveLength(5);
  expect(app.getByText('6–20%')).toBeTruthy();
  await app.tap('close', 'mode-deep', 'swatch');
  expect(device.disk.data('generator').history.at(-1).mode).toBe('deep');
  app = await startApp();
  expect(app.text('mode-chip')).toBe('Vivid');
});

test('a link shows its color over whatever is open, and a bad one changes nothing', async () => {
  const app = await startApp(withPro(), { url: 'randomcolor://?color=3a7bd5' });
  expect(app.text('text-hex')).toBe('#3A7BD5');
  await app.tap('mode-chip');
  await app.openLink('randomcolor://?color=#fff');
  expect([app.text('text-hex'), app.has('mode-any')]).toEqual(['#FFFFFF', false]);
  await app.openLink('randomcolor://?color=teal');
  expect(app.text('toast')).toContain('3 or 6 hex digits');
  expect(app.text('text-hex')).toBe('#FFFFFF');
});

test('the status bar and the text follow the color', async () => {
  const app = await startApp(showing('#FFFF00', '#000080'));
  const look = () => [
    app
      .UNSAFE_getAllByType(require('react-native').StatusBar)
      .map(({ props }) => props.barStyle)
      .at(-1),
    app.get('color-name').props.style.at(-1).color,
  ];
  expect(look()).toEqual(['light-content', '#FFFFFF']);
  await app.tap('back');
  expect(look()).toEqual(['dark-content', '#000000']);
});

test('a tap vibrates unless haptics are off', async () => {
  const app = await startApp(withPro());
  await app.tap('swatch');
  expect(device.haptics.mock.calls).toEqual([['light']]);
  await app.tap('tab-settings');
  app.fireEvent(app.get('haptics'), 'valueChange', false);
  await app.tap('tab-generate', 'swatch', 'code-hex');
  expect(device.haptics).toHaveBeenCalledTimes(1);
});

test('a tap does not wait for storage, and a failed write is shown and made good later', async () => {
  const app = await startApp(showing('#3A7BD5'));
  device.disk.failsWrite = () => true;
  app.fireEvent.press(app.get('swatch'));
  const hex = app.text('text-hex');
  expect(hex).not.toBe('#3A7BD5');
  await app.wait();
  expect([app.text('toast'), app.text('text-hex')]).toEqual([
    expect.stringContaining("Couldn't save"),
    hex,
  ]);
  device.disk.failsWrite = () => false;
  await app.foreground();
  expect(device.disk.data('generator').history.at(-1).hex).toBe(hex);
});

test('after a failed read the app runs, says so, and leaves the stored history alone', async () => {
  device.disk.failsRead = (key) => key.endsWith('generator');
  let app = await startApp(showing('#3A7BD5'));
  expect(app.text('toast')).toContain("Couldn't read saved data");
  device.disk.failsRead = () => false;
  await app.tap('swatch');
  app = await startApp();
  expect(app.text('text-hex')).toBe('#3A7BD5');
});

test('the star follows the hex, and asks before taking a color out of a palette', async () => {
  const app = await startApp({
    ...showing('#111111', '#3A7BD5'),
    ...withSaved(['#3A7BD5']),
    ...withPalette('Brand', ['#3A7BD5']),
  });
  const isStarred = () => app.get('star').props.accessibilityState.checked;
  await app.tap('star');
  expect(app.getByText('It will also leave “Brand”.')).toBeTruthy();
  await app.tap('cancel');
  expect(isStarred()).toBe(true);
  await app.tap('star', 'confirm');
  expect([isStarred(), device.disk.data('palette:p0').colorIds]).toEqual([false, []]);
  await app.tap('star', 'back');
  expect(isStarred()).toBe(false);
});
