import * as fc from 'fast-check';
import {
  NO_ENTITLEMENT,
  afterAnswer,
  afterSilence,
  bestEntitlement,
  entitlementFor,
} from './entitlement';

const HOUR = 3600000;
const DAY = 24 * HOUR;
const T0 = Date.UTC(2027, 0, 6);
const lifetime = entitlementFor('pro_lifetime');
const weekly = entitlementFor('pro_weekly', T0 + 3 * DAY);
const yearly = entitlementFor('pro_yearly', T0 + 300 * DAY);

const offline = (answer, ...times) =>
  times.reduce((record, time) => afterSilence(record, T0 + time), afterAnswer(answer, T0));

test.each([
  [2 * DAY, true],
  [7 * DAY, true],
  [7 * DAY + 1, false],
])('offline for %d ms, Pro is %s', (time, isPro) => {
  expect(offline(lifetime, time)).toMatchObject({
    isPro,
    lastCheckedAt: new Date(T0).toISOString(),
  });
});

test.each([
  [3 * DAY - 1, 'weekly'],
  [3 * DAY, 'none'],
])('at %d ms a subscription is %s, online or not', (time, tier) => {
  expect([offline(weekly, time).tier, afterAnswer(weekly, T0 + time).tier]).toEqual([tier, tier]);
});

test('a clock set back stretches neither the seven days nor a subscription', () => {
  expect(offline(lifetime, 6 * DAY, 1 * DAY).isPro).toBe(false);
  expect(offline(lifetime, -365 * DAY).isPro).toBe(false);
  expect(offline(weekly, 2.5 * DAY, 2 * DAY).isPro).toBe(false);
  expect(offline(lifetime, 8 * DAY, 1 * DAY).isPro).toBe(false);
});

test('a small correction of the clock does not lock a payer out', () => {
  expect(offline(lifetime, DAY, DAY - HOUR, 6 * DAY).isPro).toBe(true);
});

test('however the clock moves, Pro ends once it has been seen to advance seven days', () => {
  const steps = fc.array(fc.integer({ min: -4 * DAY, max: 4 * DAY }), { size: 'medium' });
  fc.assert(
    fc.property(steps, (moves) => {
      let clock = 0;
      const { isPro } = offline(lifetime, ...moves.map((move) => (clock += move)));
      const advanced = moves.reduce((sum, move) => sum + Math.max(0, move), 0);
      return !(isPro && advanced > 7 * DAY);
    }),
  );
});

test('the best entitlement is the active one that lasts longest', () => {
  expect(bestEntitlement([weekly, lifetime, yearly], T0)).toBe(lifetime);
  expect(bestEntitlement([weekly, yearly], T0)).toBe(yearly);
  expect(bestEntitlement([entitlementFor('pro_yearly'), lifetime], T0)).toBe(lifetime);
  expect(bestEntitlement([weekly], T0 + 4 * DAY)).toBe(NO_ENTITLEMENT);
});
