// Nobody is sold what they have, or a plan on top of a payment that may yet be taken.
import { Platform } from 'react-native';
import { startApp } from '../../../test/app';
import {
  RELEASE,
  cutOffStore,
  isDisabled,
  isLocked,
  reconnectStore,
  returnAfter,
  sheetsOpened,
} from '../../../test/billing';
import { daysAgo, withPro, withTestStore } from '../../../test/stored';

const isIn = (app) => !isLocked(app) && !app.has('purchase');

describe('an owner is let in', () => {
  function lockedOut() {
    device.iap.add('pro_lifetime');
    cutOffStore();
    return startApp(withPro({ checked: daysAgo(8) }), RELEASE);
  }

  test('when the Paywall opens', async () => {
    const app = await lockedOut();
    reconnectStore();
    await app.tap('unlock');
    expect([isIn(app), app.text('toast')]).toEqual([true, 'You have Pro: Lifetime']);
  });

  test('when it reloads', async () => {
    const app = await lockedOut();
    await app.tap('unlock');
    reconnectStore();
    await app.tap('reload-products');
    expect(isIn(app)).toBe(true);
  });

  test.each(['pro_lifetime', 'pro_weekly'])('at Purchase, with %s bought elsewhere', async (id) => {
    const app = await startApp({}, RELEASE);
    await app.tap('unlock');
    device.iap.add(id);
    await app.tap('purchase');
    expect([isIn(app), sheetsOpened()]).toEqual([true, []]);
  });
});

test('nothing is sold if the store will not say what the user has', async () => {
  const app = await startApp({}, RELEASE);
  await app.tap('unlock');
  device.iap.delays.getAvailableItems = Infinity;
  await app.tap('product-lifetime', 'purchase');
  await app.wait(10000);
  expect([app.text('purchase'), sheetsOpened()]).toEqual(['Retry', []]);
});

describe('a pending payment', () => {
  async function leavePending() {
    device.iap.outcome = 'pending';
    const app = await startApp({}, RELEASE);
    await app.tap('unlock', 'product-weekly', 'purchase');
    device.iap.outcome = 'success';
    return app;
  }

  test('is shown everywhere after a restart, and nothing is sold or "not found"', async () => {
    await leavePending();
    const app = await startApp({}, RELEASE);
    const waiting = 'Weekly is waiting for approval';
    expect(app.text('swatch')).toContain(waiting);
    await app.tap('tab-settings', 'restore-purchases');
    expect(app.text('pro-notice')).toContain(waiting);
    expect(app.text('toast')).toContain(waiting);
    await app.tap('see-plans', 'restore');
    expect(app.text('payment-notice')).toContain(waiting);
    expect([isDisabled(app, 'purchase'), app.queryByText(/No earlier/)]).toEqual([true, null]);
  });

  test('closes the Paywall when it clears, even if the store’s list lags', async () => {
    const app = await leavePending();
    expect(app.spoken()).toContain('Weekly is waiting for approval');
    device.iap.staleLists = 5;
    device.iap.approvePending();
    await app.wait();
    expect([isIn(app), app.text('toast')]).toEqual([true, 'Payment approved']);
  });

  test('that is declined lets the user buy again within a day', async () => {
    const app = await leavePending();
    device.iap.declinePending();
    await returnAfter(app, Platform.OS === 'ios' ? 1 : 0);
    await app.tap('purchase');
    expect(isIn(app)).toBe(true);
  });

  test('in the test store outlasts a restart, and then clears', async () => {
    let app = await startApp(withTestStore('pending'));
    await app.tap('unlock', 'purchase');
    app = await startApp();
    expect(app.text('swatch')).toContain('Yearly is waiting for approval');
    await app.wait(3000);
    expect(isLocked(app)).toBe(false);
  });

  test('for the plan that lapsed while the Paywall was open closes it too', async () => {
    const entries = withPro({ tier: 'weekly', expiresAt: daysAgo(-1), outcome: 'pending' });
    const app = await startApp(entries);
    await app.tap('tab-settings', 'see-plans');
    await returnAfter(app, 2);
    await app.tap('product-weekly', 'purchase');
    expect(app.has('payment-notice')).toBe(true);
    await app.wait(3000);
    expect(app.has('purchase')).toBe(false);
  });
});

describe('a subscription that is paused or on hold', () => {
  test('is sent to Manage subscription', async () => {
    device.iap.suspend(device.iap.add('pro_weekly'));
    const app = await startApp({}, RELEASE);
    expect(app.text('swatch')).toContain('Weekly is paused or on hold');
    await app.tap('unlock', 'remedy-manage');
    expect(isDisabled(app, 'purchase')).toBe(true);
    expect(device.openURL.mock.calls).toEqual([
      [expect.stringMatching(Platform.OS === 'ios' ? /apple\.com/ : /sku=pro_weekly/)],
    ]);
  });

  test('stops a purchase even if it is found only at the tap', async () => {
    const app = await startApp({}, RELEASE);
    await app.tap('unlock');
    device.iap.suspend(device.iap.add('pro_weekly'));
    await app.tap('purchase');
    expect([app.has('payment-notice'), sheetsOpened()]).toEqual([true, []]);
  });
});

test('Weekly beside Lifetime is told of before, after, and until it is cancelled', async () => {
  const weekly = device.iap.add('pro_weekly');
  let app = await startApp({}, RELEASE);
  await app.tap('tab-settings', 'see-plans', 'product-lifetime');
  expect(app.getByText(/does not cancel your subscription/)).toBeTruthy();
  await app.tap('purchase');
  expect(app.text('toast')).toMatch(/^Weekly still renews.*Manage subscription/);

  app = await startApp({}, RELEASE);
  await app.tap('tab-settings', 'manage-subscription');
  expect(app.text('pro-status')).toBe('Pro: LifetimeYours to keep, for one payment.');
  expect(app.text('pro-notice')).toContain('Weekly still renews');
  expect(device.openURL).toHaveBeenCalledWith(expect.stringMatching(/apple\.com|sku=pro_weekly/));
  device.iap.cancelRenewal(weekly);
  await app.foreground();
  expect(app.has('pro-notice')).toBe(false);
});

test('a downgrade says what will happen and when, before and after', async () => {
  const [before, toast, status] = {
    ios: [/is first charged, on .*2028/, /^Weekly starts on .*2028/, /Changes to Weekly on .*2028/],
    android: [/^Weekly replaces Yearly now/, /^You have Pro: Weekly/, /Renews every week/],
  }[Platform.OS];
  device.iap.add('pro_yearly');
  const app = await startApp({}, RELEASE);
  await app.tap('tab-settings', 'see-plans', 'product-weekly');
  expect(app.getByText(before)).toBeTruthy();
  await app.tap('purchase');
  await app.wait();
  expect([app.has('purchase'), app.text('toast'), app.text('pro-status')]).toEqual([
    false,
    expect.stringMatching(toast),
    expect.stringMatching(status),
  ]);
});
