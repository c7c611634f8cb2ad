import { startApp } from '../../../test/app';
import { withHistory, withPro, withSaved } from '../../../test/stored';

const start = (more) => startApp({ ...withPro(), ...withHistory('#112233', '#3A7BD5'), ...more });

const isTicked = (app, id) =>
  app.get(id).findAll(({ props }) => props.name === 'checkmark').length > 0;

/** Sends a Pressable the events of a real finger. */
function finger(app, id, phase) {
  const event = {
    persist() {},
    nativeEvent: { timestamp: Date.now(), pageX: 1, pageY: 1 },
    currentTarget: { measure() {} },
  };
  app.fireEvent(app.get(id), `responder${phase}`, event);
}

test.each([
  ['hex', 'HEX', '#3A7BD5'],
  ['rgb', 'RGB', '58, 123, 213'],
  ['hsl', 'HSL', '215°, 65%, 53%'],
])(
  'check 7: a tap on the %s row copies its text and confirms it for 1.5 s',
  async (code, label, text) => {
    const app = await start();
    await app.tap(`code-${code}`);
    expect([device.clipboard.text, app.text(`text-${code}`)]).toEqual([text, text]);
    expect(app.spoken()).toEqual([`Copied ${label}: ${text}`]);
    expect(device.haptics.mock.calls).toEqual([['success']]);
    await app.wait(1490);
    expect([app.text('toast'), isTicked(app, `code-${code}`)]).toEqual([
      `Copied ${label}${text}`,
      true,
    ]);
    await app.wait(20);
    expect([app.has('toast'), isTicked(app, `code-${code}`)]).toEqual([false, false]);
    expect(app.text('text-hex')).toBe('#3A7BD5');
  },
);

test('a new copy replaces the toast and restarts its time', async () => {
  const app = await start();
  await app.tap('code-hex');
  await app.wait(1000);
  await app.tap('code-rgb');
  await app.wait(1400);
  expect(app.getAllByTestId('toast')).toHaveLength(1);
  expect(app.text('toast')).toContain('Copied RGB');
  expect([isTicked(app, 'code-hex'), isTicked(app, 'code-rgb')]).toEqual([false, true]);
});

test('the toast sits below the top inset', async () => {
  const app = await start();
  expect(app.UNSAFE_getAllByProps({ swipeable: false })[0].props.topOffset).toBeGreaterThan(47);
});

test('a slow write gives no feedback until it has succeeded', async () => {
  const app = await start();
  device.clipboard.script = [{ ms: 800 }];
  await app.tap('code-hex');
  await app.wait(700);
  expect([app.has('toast'), isTicked(app, 'code-hex'), app.spoken()]).toEqual([false, false, []]);
  expect(device.haptics).not.toHaveBeenCalled();
  await app.wait(200);
  expect(app.text('toast')).toContain('Copied HEX');
});

test.each([
  ['a rejection', () => (device.clipboard.script = [{ fails: 'rejection' }])],
  ['a false result', () => (device.clipboard.script = [{ fails: 'false' }])],
  ['a missing clipboard', () => delete device.clipboard.setStringAsync],
  ['a write that stalls', () => (device.clipboard.script = [{ ms: 1e6 }])],
])('%s shows "Couldn\'t copy", no success, and text to select', async (_, breakClipboard) => {
  const app = await start();
  await app.tap('code-rgb');
  breakClipboard();
  await app.tap('code-hex');
  await app.wait(3000);
  expect(app.text('toast')).toBe("Couldn't copy");
  expect(app.spoken()).toEqual(['Copied RGB: 58, 123, 213', "Couldn't copy"]);
  expect([isTicked(app, 'code-hex'), isTicked(app, 'code-rgb')]).toEqual([false, false]);
  expect(device.haptics).toHaveBeenCalledTimes(1);
  expect([app.text('manual-copy'), app.get('manual-copy').props.selectable]).toEqual([
    '#3A7BD5',
    true,
  ]);
  await app.tap('swatch');
  expect(app.has('manual-copy')).toBe(false);
});

test.each([
  ['slower', [{ ms: 900 }, { ms: 300 }, { ms: 10 }]],
  ['failing', [{ ms: 300, fails: 'rejection' }]],
])('after rapid taps the last one wins, though earlier writes are %s', async (_, script) => {
  const app = await start();
  device.clipboard.script = script;
  await app.tap('code-hex', 'code-rgb', 'code-hsl');
  await app.wait(1300);
  expect(app.text('toast')).toContain('Copied HSL');
  await app.wait(5000);
  expect([device.clipboard.text, app.spoken()]).toEqual([
    '215°, 65%, 53%',
    ['Copied HSL: 215°, 65%, 53%'],
  ]);
});

test('when the last of several taps fails, none is confirmed', async () => {
  const app = await start();
  device.clipboard.script = [{ ms: 200 }, { fails: 'false' }];
  await app.tap('code-hex', 'code-rgb');
  await app.wait(300);
  expect(app.spoken()).toEqual(["Couldn't copy"]);
});

test.each([
  ['swatch', 20],
  ['back', 300],
])(
  'the color under the finger is copied, though %s is tapped before it lifts',
  async (other, ms) => {
    const app = await start();
    finger(app, 'code-hex', 'Grant');
    await app.tap(other);
    await app.wait(ms);
    finger(app, 'code-hex', 'Release');
    await app.wait();
    expect(app.text('text-hex')).not.toBe('#3A7BD5');
    expect([device.clipboard.text, isTicked(app, 'code-hex')]).toEqual(['#3A7BD5', false]);
  },
);

test('a touch that was called off does not color a screen reader’s later press', async () => {
  const app = await start();
  finger(app, 'code-hex', 'Grant');
  finger(app, 'code-hex', 'Terminate');
  await app.tap('back');
  await app.wait(1000);
  await app.tap('code-hex');
  expect(device.clipboard.text).toBe('#112233');
});

test('Color Detail copies the same way, and leaving it mid-write is harmless', async () => {
  const app = await start(withSaved(['#ABCDEF']));
  const errors = jest.spyOn(console, 'error');
  await app.tap('tab-archive', 'archive-tile');
  device.clipboard.script = [{ ms: 500 }];
  await app.tap('code-hex', 'close');
  await app.wait(600);
  expect([device.clipboard.text, app.text('toast')]).toEqual(['#ABCDEF', 'Copied HEX#ABCDEF']);
  expect(errors).not.toHaveBeenCalled();
});

test.each([
  ['a long press', (app) => app.fireEvent(app.get('code-hex'), 'longPress')],
  ['the visible control', (app) => app.tap('forms-hex')],
  [
    'the accessibility action',
    (app) =>
      app.fireEvent(app.get('code-hex'), 'accessibilityAction', {
        nativeEvent: { actionName: 'forms' },
      }),
  ],
])('%s opens the forms, and a tap copies one with a toast above the dialog', async (_, open) => {
  const app = await start();
  await open(app);
  expect(device.clipboard.text).toBeNull();
  await app.tap('form-hex-argb');
  expect(device.clipboard.text).toBe('0xFF3A7BD5');
  expect(app.text('dialog')).toContain('Copied HEX0xFF3A7BD5');
});

test('toasts stay above a dialog opened while one was showing, and outlast its closing', async () => {
  const app = await start();
  await app.tap('code-hex', 'forms-rgb');
  await app.wait(2000);
  await app.tap('form-rgb-css');
  expect(app.text('dialog')).toContain('Copied RGB');
  await app.wait(1000);
  await app.tap('done');
  expect(app.text('toast')).toContain('Copied RGB');
  await app.wait(600);
  expect(app.has('toast')).toBe(false);
});

test('a form made the row’s own is shown, copied and kept across a restart', async () => {
  let app = await start();
  await app.tap('forms-hsl', 'use-hsl-css');
  app = await startApp();
  await app.tap('code-hsl');
  const text = 'hsl(214.8, 64.9%, 53.1%)';
  expect([app.text('text-hsl'), device.clipboard.text]).toEqual([text, text]);
  await app.tap('forms-rgb', 'copy-all');
  expect(device.clipboard.text).toBe(`Dark Sky Blue\n#3A7BD5\n58, 123, 213\n${text}`);
});

test('a failure in the dialog offers the text there, and ends an earlier confirmation beneath it', async () => {
  const app = await start();
  device.clipboard.script = [{}, { fails: 'rejection' }];
  await app.tap('code-hex', 'forms-rgb', 'form-rgb-css');
  expect(app.queryByText(/Copied/, { includeHiddenElements: true })).toBeNull();
  expect(app.text('dialog')).toContain('by handrgb(58, 123, 213)');
});
