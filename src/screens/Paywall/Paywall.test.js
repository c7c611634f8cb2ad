import { startApp } from '../../../test/app';
import { daysAgo, withPro, withSaved, withTestStore } from '../../../test/stored';

const RELEASE = { isRelease: true };
const isLocked = (app) => app.has('unlock') && !app.has('code-hex');
const isDisabled = (app, id) => app.get(id).props.accessibilityState.disabled;

describe('the Paywall', () => {
  test('a purchase in the test store unlocks, closes it and outlasts a restart', async () => {
    const app = await startApp();
    await app.tap('unlock');
    expect(app.getByText('This is a test store. Nothing is charged.')).toBeTruthy();
    await app.tap('product-weekly', 'purchase');
    expect([app.has('purchase'), isLocked(app)]).toEqual([false, false]);
    expect(device.disk.data('entitlement')).toMatchObject({
      tier: 'weekly',
      lastCheckedAt: expect.stringContaining('2027-01-06T12:00'),
    });
    expect(isLocked(await startApp())).toBe(false);
  });

  test('a release build shows the store’s prices and terms, and a double tap buys once', async () => {
    const app = await startApp({}, RELEASE);
    await app.tap('unlock');
    expect(app.text('product-yearly')).toBe(
      'Yearly12,99 € a yearRenews every year until cancelled',
    );
    expect(app.getByText(/Payment is required/)).toBeTruthy();
    expect(app.getByText(/No data is collected/)).toBeTruthy();
    expect(app.queryByText(/test store/i)).toBeNull();
    const { onClick } = app.get('purchase').props;
    await app.act(() => [1, 2].forEach(() => onClick({ nativeEvent: {} })));
    await app.wait();
    expect([device.iap.requests.length, isLocked(app)]).toEqual([1, false]);
  });

  test('a release build whose store is broken does not turn to the test store', async () => {
    device.iap.module.initConnection = () => Promise.reject(new Error('Billing is unavailable'));
    const app = await startApp(
      withTestStore('success', [{ isPro: true, productId: 'pro_lifetime', tier: 'lifetime' }]),
      RELEASE,
    );
    await app.tap('unlock');
    expect(app.getByText('Billing is unavailable')).toBeTruthy();
    expect([
      isDisabled(app, 'purchase'),
      device.disk.values.has('randomcolor:entitlement'),
    ]).toEqual([true, false]);
  });

  test('unavailable products can be asked for again', async () => {
    device.iap.outcome = 'unreachable';
    const app = await startApp({}, RELEASE);
    await app.tap('unlock');
    device.iap.outcome = 'success';
    await app.tap('reload-products');
    expect(app.has('product-weekly')).toBe(true);
  });

  test.each([
    ['failure', 'Card declined'],
    ['cancel', 'User cancelled'],
  ])('after %s it shows the store’s message and Retry', async (outcome, message) => {
    device.iap.outcome = outcome;
    const app = await startApp({}, RELEASE);
    await app.tap('unlock', 'purchase');
    expect(app.getByText(message)).toBeTruthy();
    expect([app.text('purchase'), device.disk.data('entitlement').isPro]).toEqual(['Retry', false]);
    device.iap.outcome = 'success';
    await app.tap('purchase');
    expect([app.has('purchase'), isLocked(app)]).toEqual([false, false]);
  });

  test('a slow store shows loading and busy, Close works, and the purchase still unlocks', async () => {
    const app = await startApp(withTestStore('slow'));
    await app.tap('unlock');
    expect(app.getByLabelText('Loading plans')).toBeTruthy();
    await app.wait(3000);
    await app.tap('purchase');
    expect([isDisabled(app, 'purchase'), isDisabled(app, 'restore')]).toEqual([true, true]);
    await app.tap('close');
    expect(isLocked(app)).toBe(true);
    await app.wait(3000);
    expect(isLocked(app)).toBe(false);
  });

  test('a pending payment grants nothing until it clears', async () => {
    const app = await startApp(withTestStore('pending'));
    await app.tap('unlock', 'purchase');
    expect(app.getByText(/waiting for approval/)).toBeTruthy();
    expect(device.disk.data('entitlement').isPro).toBe(false);
    await app.wait(3000);
    expect([app.has('purchase'), isLocked(app)]).toEqual([false, false]);
  });

  test('it says when there is nothing to restore', async () => {
    const app = await startApp();
    await app.tap('unlock', 'restore');
    expect(app.getByText(/No earlier purchase/)).toBeTruthy();
  });

  test('check 11: Restore on a new install brings back lifetime', async () => {
    device.iap.add('pro_lifetime');
    device.iap.isSynced = false;
    const app = await startApp({}, RELEASE);
    await app.tap('unlock', 'restore');
    expect(device.disk.data('entitlement')).toMatchObject({ isPro: true, tier: 'lifetime' });
    expect(isLocked(app)).toBe(false);
  });
});

describe('the entitlement check', () => {
  test('check 12: offline two days after a check, generating, copying, saving and exporting work', async () => {
    device.iap.outcome = 'unreachable';
    const checked = daysAgo(2);
    const app = await startApp(withPro({ checked }), RELEASE);
    await app.tap('swatch', 'code-rgb', 'star');
    const hex = app.text('text-hex');
    expect(device.clipboard.text).toBe(app.text('text-rgb'));
    await app.tap('tab-archive', 'select', 'archive-tile', 'export-selection', 'copy-export');
    expect([device.clipboard.text, device.disk.data('entitlement').lastCheckedAt]).toEqual([
      hex,
      checked,
    ]);
  });

  test.each([
    [6.99, false],
    [7.01, true],
  ])('offline %d days after a check, locked is %s', async (days, locked) => {
    device.iap.outcome = 'unreachable';
    expect(isLocked(await startApp(withPro({ checked: daysAgo(days) }), RELEASE))).toBe(locked);
  });

  test('a payer whose record is stale and expired sees no lock while a slow store renews it', async () => {
    const stale = withPro({ tier: 'weekly', expiresAt: daysAgo(20), checked: daysAgo(25) });
    const renewed = withPro({ tier: 'weekly', expiresAt: daysAgo(-5), outcome: 'slow' });
    const app = await startApp({
      ...stale,
      'randomcolor:test-store': renewed['randomcolor:test-store'],
    });
    expect(isLocked(app)).toBe(false);
    await app.wait(20000);
    expect(device.disk.writes.filter(({ text }) => text.includes('"isPro":false'))).toEqual([]);
    expect(Date.parse(device.disk.data('entitlement').expiresAt)).toBeGreaterThan(Date.now());
  });

  test('a store that never answers counts as unreachable after ten seconds', async () => {
    device.iap.module.initConnection = () => new Promise(() => {});
    const app = await startApp(withPro({ checked: daysAgo(8) }), RELEASE);
    expect(isLocked(app)).toBe(false);
    await app.wait(10000);
    expect(isLocked(app)).toBe(true);
  });

  test('a slow check from before a purchase does not undo it', async () => {
    const { getAvailablePurchases } = device.iap.module;
    const empty = new Promise((resolve) => setTimeout(resolve, 5000, []));
    device.iap.module.getAvailablePurchases = jest
      .fn(getAvailablePurchases)
      .mockReturnValueOnce(empty);
    const app = await startApp({}, RELEASE);
    await app.tap('unlock', 'product-lifetime', 'purchase');
    await app.wait(6000);
    expect(isLocked(app)).toBe(false);
  });

  test('expiry on return to the foreground locks everything and deletes nothing', async () => {
    const app = await startApp({
      ...withPro({ tier: 'weekly', expiresAt: daysAgo(-1) }),
      ...withSaved(['#ABCDEF']),
    });
    await app.tap('tab-archive', 'select', 'archive-tile', 'export-selection');
    jest.setSystemTime(Date.parse(daysAgo(-1)));
    await app.foreground();
    expect(['copy-export', 'archive-tile', 'unlock-archive'].filter(app.has)).toEqual([
      'unlock-archive',
    ]);
    await app.tap('tab-generate');
    expect(isLocked(app)).toBe(true);
    await app.tap('unlock', 'purchase', 'tab-archive');
    expect(app.text('archive-tile')).toContain('#ABCDEF');
  });
});
