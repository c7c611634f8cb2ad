// What every PurchaseService must do. The real one runs with only expo-iap faked.

const NONE = { isPro: false, productId: null, tier: 'none', expiresAt: null };

const BACKENDS = {
  local() {
    const service = require('./local').createLocalPurchases({ onChange() {} });
    return { service, setOutcome: service.testStore.setOutcome };
  },
  ...Object.fromEntries(
    ['event', 'promise', 'both'].map((delivery) => [
      `store, answering by ${delivery}`,
      () => {
        device.iap.delivery = delivery;
        const service = require('./store').createStorePurchases({ onChange() {} });
        return { service, setOutcome: (outcome) => (device.iap.outcome = outcome) };
      },
    ]),
  ),
};

describe.each(Object.entries(BACKENDS))('%s', (_, open) => {
  let service;
  let setOutcome;
  const restart = () => {
    jest.resetModules();
    ({ service, setOutcome } = open());
  };
  beforeEach(() => {
    jest.useFakeTimers({ advanceTimers: 1 });
    restart();
  });
  afterEach(() => jest.clearAllTimers());

  test('offers weekly, yearly and lifetime with prices', async () => {
    expect(await service.getProducts()).toEqual(
      ['weekly', 'yearly', 'lifetime'].map((tier) => ({
        productId: `pro_${tier}`,
        title: expect.any(String),
        priceString: expect.stringMatching(/\d/),
        tier,
      })),
    );
  });

  test('a new user has nothing, and nothing to restore', async () => {
    expect([await service.getEntitlement(), await service.restore()]).toEqual([NONE, NONE]);
  });

  test.each(['weekly', 'yearly', 'lifetime'])(
    'buying %s grants it, also after a restart',
    async (tier) => {
      const bought = await service.purchase(`pro_${tier}`);
      expect(bought).toMatchObject({ isPro: true, productId: `pro_${tier}`, tier });
      await jest.advanceTimersByTimeAsync(10);
      restart();
      expect(await service.getEntitlement()).toEqual(bought);
    },
  );

  test('restore finds the best purchase', async () => {
    await service.purchase('pro_lifetime');
    await service.purchase('pro_weekly');
    expect(await service.restore()).toEqual({
      isPro: true,
      productId: 'pro_lifetime',
      tier: 'lifetime',
      expiresAt: null,
    });
  });

  test.each([
    ['cancel', 'cancelled'],
    ['failure', 'failed'],
    ['pending', 'pending'],
  ])('on %s it throws a message and grants nothing', async (outcome, reason) => {
    await setOutcome(outcome);
    await expect(service.purchase('pro_yearly')).rejects.toMatchObject({
      reason,
      message: expect.stringMatching(/\w/),
    });
    expect(await service.getEntitlement()).toEqual(NONE);
  });

  test('unreachable is an error, never "owns nothing", and it passes', async () => {
    await service.purchase('pro_lifetime');
    await setOutcome('unreachable');
    for (const call of ['getEntitlement', 'getProducts', 'restore', 'purchase']) {
      await expect(service[call]('pro_weekly')).rejects.toMatchObject({ reason: 'failed' });
    }
    await setOutcome('success');
    expect((await service.getEntitlement()).tier).toBe('lifetime');
  });
});
