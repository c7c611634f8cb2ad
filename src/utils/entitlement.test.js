import * as fc from 'fast-check';
import {
  NEVER_CHECKED,
  NO_ENTITLEMENT,
  afterAnswer,
  afterFailedCheck,
  afterPendingPayment,
  afterPurchase,
  bestEntitlement,
  canBuy,
  entitlementFor,
  isEntitlementRecord,
} from './entitlement';

const HOUR = 3600000;
const DAY = 24 * HOUR;
const T0 = Date.UTC(2027, 0, 6);
const PRODUCTS = ['pro_weekly', 'pro_yearly', 'pro_lifetime'];

const answerOf = (productId, days, state = 'renewing') => ({
  ...entitlementFor(productId, days && T0 + days * DAY),
  subscription: days ? { productId, state, nextProductId: null } : null,
  pendingId: null,
});
const nothing = { ...NO_ENTITLEMENT, subscription: null, pendingId: null };
const lifetime = answerOf('pro_lifetime');
const weekly = answerOf('pro_weekly', 3);
const yearly = answerOf('pro_yearly', 300);

const checked = (answer) => afterAnswer(NEVER_CHECKED, answer, T0);
const offline = (answer, ...times) =>
  times.reduce((record, time) => afterFailedCheck(record, T0 + time), checked(answer));
const forSale = (record) => PRODUCTS.filter((productId) => canBuy(record, productId));

describe('with no answer from the store', () => {
  test.each([
    [7 * DAY, true],
    [7 * DAY + 1, false],
    [-7 * DAY, true],
    [-7 * DAY - 1, false],
  ])('%d ms from the last one, Pro is %s', (time, isPro) => {
    expect(offline(lifetime, time)).toEqual({ ...checked(lifetime), isPro });
  });

  test.each([
    ['cancelled', 3 * DAY - 1, true],
    ['cancelled', 3 * DAY, false],
    ['renewing', 7 * DAY, true],
    ['renewing', 7 * DAY + 1, false],
    ['grace', 7 * DAY, true],
    ['unknown', 7 * DAY, true],
  ])('a %s plan with three days left, %d ms on, is Pro: %s', (state, time, isPro) => {
    expect(offline(answerOf('pro_weekly', 3, state), time).isPro).toBe(isPro);
  });

  test('only the present time counts, wherever the clock has been', () => {
    const time = fc.integer({ min: -20 * DAY, max: 20 * DAY });
    const answer = fc.constantFrom(
      nothing,
      lifetime,
      weekly,
      answerOf('pro_weekly', 3, 'cancelled'),
    );
    fc.assert(
      fc.property(answer, fc.array(time), time, (last, detours, now) => {
        expect(offline(last, ...detours, now)).toEqual(offline(last, now));
      }),
    );
  });

  test.each([
    ['lifetime', lifetime, 1000, true],
    ['yearly', yearly, 299, true],
    ['yearly', yearly, 300, false],
    ['weekly', weekly, 7, true],
    ['none', nothing, 0, false],
  ])('while purchases are restricted, %s holds until it expires', (_, answer, days, isPro) => {
    expect(afterFailedCheck(checked(answer), T0 + days * DAY, true).isPro).toBe(isPro);
  });
});

describe('after a purchase', () => {
  test.each([
    ['nothing', nothing, HOUR, 'yearly'],
    ['the old plan', weekly, HOUR, 'yearly'],
    ['lifetime', lifetime, 1, 'lifetime'],
    ['nothing', nothing, HOUR + 1, 'none'],
  ])('a list of %s is believed only if it is not behind', (_, answer, time, tier) => {
    const record = afterPurchase(checked(weekly), yearly, T0);
    expect(afterAnswer(record, answer, T0 + time).tier).toBe(tier);
  });

  test('a plan that has already expired is not kept', () => {
    const record = afterPurchase(NEVER_CHECKED, answerOf('pro_weekly', 0.01), T0);
    expect(afterAnswer(record, nothing, T0 + HOUR / 2).isPro).toBe(false);
  });

  test('Lifetime and a subscription are both kept, in either order', () => {
    const both = { tier: 'lifetime', subscription: weekly.subscription };
    expect(afterPurchase(checked(weekly), lifetime, T0)).toMatchObject(both);
    expect(afterPurchase(checked(lifetime), weekly, T0)).toMatchObject(both);
  });
});

describe('a pending payment', () => {
  const waiting = afterPendingPayment(checked(nothing), 'pro_yearly', T0 + DAY);

  test.each([
    [DAY - 1, []],
    [DAY, PRODUCTS],
    [-30 * DAY, PRODUCTS],
  ])('that no list shows holds up sales for a while: at %d ms, %j', (time, products) => {
    expect(forSale(afterAnswer(waiting, nothing, T0 + time))).toEqual(products);
  });

  test('once listed, it lasts as long as it is listed', () => {
    const listed = { ...nothing, pendingId: 'pro_yearly' };
    expect(forSale(afterAnswer(waiting, listed, T0 + 3 * DAY))).toEqual([]);
    expect(afterAnswer(afterAnswer(waiting, listed, T0), nothing, T0 + 1).pending).toBeNull();
  });

  test.each([afterAnswer, afterPurchase])('is settled by its own plan alone (%p)', (after) => {
    expect(after(waiting, weekly, T0).pending).toEqual(waiting.pending);
    expect(after(waiting, yearly, T0).pending).toBeNull();
  });
});

test('what is owned, booked or on hold is not for sale', () => {
  const booked = {
    ...yearly,
    subscription: { ...yearly.subscription, nextProductId: 'pro_weekly' },
  };
  const onHold = { ...nothing, subscription: { ...weekly.subscription, state: 'suspended' } };
  expect([nothing, weekly, booked, lifetime, onHold].map(checked).map(forSale)).toEqual([
    PRODUCTS,
    ['pro_yearly', 'pro_lifetime'],
    ['pro_lifetime'],
    [],
    [],
  ]);
});

test('the best entitlement is the active one that lasts longest', () => {
  expect(bestEntitlement([weekly, lifetime, yearly], T0)).toBe(lifetime);
  expect(bestEntitlement([weekly, yearly], T0)).toBe(yearly);
  expect(bestEntitlement([entitlementFor('pro_yearly'), lifetime], T0)).toBe(lifetime);
  expect(bestEntitlement([weekly], T0 + 3 * DAY)).toBe(NO_ENTITLEMENT);
});

test('every record that the rules make can be read back', () => {
  const answer = fc.constantFrom(lifetime, weekly, yearly);
  const step = fc.oneof(
    answer.map((each) => (record, now) => afterPurchase(record, each, now)),
    answer.map((each) => (record, now) => afterAnswer(record, each, now)),
    fc.constant((record, now) => afterAnswer(record, nothing, now)),
    fc.constant((record, now) => afterPendingPayment(record, 'pro_weekly', now + DAY)),
    fc.constant(afterFailedCheck),
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(step, fc.integer({ min: -30, max: 30 }))), (steps) => {
      const record = steps.reduce((last, [next, day]) => next(last, T0 + day * DAY), NEVER_CHECKED);
      return isEntitlementRecord(JSON.parse(JSON.stringify(record)));
    }),
  );
});

test.each([
  { productId: 'coins' },
  { productId: null },
  { lastCheckedAt: 'soon' },
  { subscription: { productId: 'pro_weekly', state: 'lost' } },
  { pending: { productId: 'coins' } },
])('a record with %j is not read', (fault) => {
  expect(isEntitlementRecord({ ...checked(weekly), ...fault })).toBe(false);
});
