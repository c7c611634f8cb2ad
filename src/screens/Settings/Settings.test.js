import { startApp } from '../../../test/app';
import { withPro } from '../../../test/stored';

async function openSettings(...args) {
  const app = await startApp(...args);
  await app.tap('tab-settings');
  return app;
}

test.each([
  [{ tier: 'lifetime' }, /^Pro: LifetimeYours to keep/],
  [{ tier: 'yearly', expiresAt: '2027-06-15T12:00:00.000Z' }, /^Pro: YearlyRenews on .*2027/],
  [{ tier: 'weekly' }, /^Pro: WeeklyRenews every week/],
  [{ tier: 'weekly', expiresAt: '2027-01-01T00:00:00.000Z' }, /^Pro is not active/],
])('the status of %j', async (plan, status) => {
  expect((await openSettings(withPro(plan))).text('pro-status')).toMatch(status);
});

test('the default mode and haptics are kept', async () => {
  let app = await openSettings(withPro());
  app.fireEvent(app.get('haptics'), 'valueChange', false);
  await app.tap('default-spread');
  app = await startApp();
  await app.tap('swatch');
  expect([app.text('mode-chip'), device.haptics.mock.calls]).toEqual(['Spread', []]);
});

test('Restore reports each outcome, and the test store can be switched', async () => {
  const app = await openSettings();
  await app.tap('restore-purchases');
  expect(app.text('toast')).toContain('Nothing to restore');
  await app.tap('outcome-unreachable', 'restore-purchases');
  expect(app.text('toast')).toBe("Couldn't restoreThe test store can't be reached.");
  await app.tap('outcome-success', 'see-plans', 'purchase', 'restore-purchases');
  expect(app.text('toast')).toBe('Pro restored');
});

test('a subscriber who picks Lifetime is told that it cancels nothing', async () => {
  const app = await openSettings(
    withPro({ tier: 'yearly', expiresAt: '2027-06-15T12:00:00.000Z' }),
  );
  await app.tap('see-plans');
  expect(app.getByText(/does not cancel your subscription/)).toBeTruthy();
  await app.tap('purchase');
  expect(app.text('pro-status')).toContain('Lifetime');
});

test('Expo Go has the test store even when it runs release code', async () => {
  device.isExpoGo = true;
  expect((await openSettings({}, { isRelease: true })).has('outcome-success')).toBe(true);
});

test('in a release build Manage subscription opens the store, and there is no test store', async () => {
  device.iap.add('pro_yearly');
  const app = await openSettings({}, { isRelease: true });
  await app.tap('manage-subscription');
  const pages = {
    ios: 'https://apps.apple.com/account/subscriptions',
    android: 'https://play.google.com/store/account/subscriptions?sku=pro_yearly&package=app.test',
  };
  expect([device.openURL.mock.calls, app.has('outcome-success')]).toEqual([
    [[pages[device.os]]],
    false,
  ]);
});
