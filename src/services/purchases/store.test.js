// The ways in which a real store could lock out a payer or give Pro away.
import { Platform } from 'react-native';

const DAY = 24 * 3600000;
const turn = () => new Promise((resolve) => setTimeout(resolve, 5));

let service;
let onChange;
const tierNow = async () => (await service.getEntitlement()).tier;

beforeEach(() => {
  jest.resetModules();
  onChange = jest.fn();
  service = require('./store').createStorePurchases({ onChange });
});

test('both listeners are in place before connecting, and a check never prompts for a restore', async () => {
  await service.getEntitlement();
  expect([device.iap.listenersAtConnect, device.iap.restores]).toEqual([[1, 1], 0]);
});

test('a dropped connection is made again', async () => {
  device.iap.add('pro_lifetime');
  await service.getEntitlement();
  device.iap.isConnected = false;
  await expect(service.getEntitlement()).rejects.toThrow('not prepared');
  expect(await tierNow()).toBe('lifetime');
});

test('an acknowledgement that was silently lost is made at the next check', async () => {
  device.iap.losesAcknowledgements = true;
  await service.purchase('pro_lifetime');
  await turn();
  expect(device.iap.unfinished.size).toBe(1);
  device.iap.losesAcknowledgements = false;
  await service.getEntitlement();
  expect(device.iap.unfinished.size).toBe(0);
});

test('a purchase that completes later is finished and reported', async () => {
  await service.getEntitlement();
  device.iap.emit('updated', device.iap.add('pro_yearly'));
  expect([onChange.mock.calls.length, device.iap.unfinished.size]).toEqual([1, 0]);
});

test('a pending purchase is not acknowledged', async () => {
  device.iap.add('pro_lifetime', { purchaseState: 'pending' });
  expect([await tierNow(), device.iap.unfinished.size]).toEqual(['none', 1]);
});

test('a product that is not ours grants nothing', async () => {
  device.iap.add('coins');
  expect(await tierNow()).toBe('none');
});

test('unrelated events do not settle a purchase under way', async () => {
  device.iap.module.requestPurchase = async () => [];
  const purchase = service.purchase('pro_lifetime');
  await turn();
  device.iap.emit('error', { code: 'query-product', message: 'No prices' });
  device.iap.emit('updated', device.iap.add('pro_weekly'));
  device.iap.emit('updated', device.iap.add('pro_lifetime'));
  expect((await purchase).tier).toBe('lifetime');
});

if (Platform.OS === 'ios') {
  const lapsed = (graceDays) => ({
    expirationDateIOS: Date.now() - DAY,
    renewalInfoIOS: { gracePeriodExpirationDate: graceDays && Date.now() + graceDays * DAY },
  });

  test('a subscriber in the grace period keeps Pro until it ends', async () => {
    const { renewalInfoIOS } = device.iap.add('pro_weekly', lapsed(3));
    expect(await service.getEntitlement()).toMatchObject({
      tier: 'weekly',
      expiresAt: new Date(renewalInfoIOS.gracePeriodExpirationDate).toISOString(),
    });
  });

  test.each([
    ['expired', 'pro_weekly', lapsed(null)],
    ['past its grace', 'pro_weekly', lapsed(-0.5)],
    ['refunded in its grace', 'pro_weekly', { ...lapsed(3), revocationDateIOS: 1 }],
    ['refunded', 'pro_lifetime', { revocationDateIOS: 1 }],
    ['upgraded away', 'pro_weekly', { isUpgradedIOS: true }],
  ])('a purchase that is %s grants nothing', async (_, productId, fields) => {
    device.iap.add(productId, fields);
    expect(await tierNow()).toBe('none');
  });

  test('an old transaction handed back as the result is no success, and is cleared away', async () => {
    device.iap.module.requestPurchase = async () => device.iap.add('pro_weekly', lapsed(null));
    await expect(service.purchase('pro_weekly')).rejects.toThrow('no longer active');
    expect(device.iap.unfinished.size).toBe(0);
  });
} else {
  test('a subscription is bought on its base plan, and has no expiry date', async () => {
    expect((await service.purchase('pro_weekly')).expiresAt).toBeNull();
    expect(device.iap.requests).toEqual([
      {
        type: 'subs',
        request: {
          google: {
            skus: ['pro_weekly'],
            subscriptionOffers: [{ sku: 'pro_weekly', offerToken: 'pro_weekly-base' }],
          },
        },
      },
    ]);
  });

  test('a plan change replaces the old subscription', async () => {
    const { purchaseToken } = device.iap.add('pro_weekly');
    await service.purchase('pro_yearly');
    expect(device.iap.requests[0].request.google).toMatchObject({
      purchaseToken,
      subscriptionProductReplacementParams: { oldProductId: 'pro_weekly' },
    });
  });

  test('a suspended subscription grants nothing', async () => {
    device.iap.add('pro_yearly', { isSuspendedAndroid: true });
    expect(await tierNow()).toBe('none');
  });

  test('buying what is already owned unlocks it', async () => {
    device.iap.add('pro_lifetime');
    expect((await service.purchase('pro_lifetime')).tier).toBe('lifetime');
  });
}
