// Who has Pro, and what may be sold to them. docs/purchases.md gives the shapes of a store's
// answer and of the record kept from it. Times are in milliseconds.
import { isSubscriptionPlan, planOf, rankOf } from '../config/products';
import { APPROVAL_WAIT_MS, LIST_LAG_MS, OFFLINE_ALLOWANCE_MS } from '../constants/limits';

const SUBSCRIPTION_STATES = ['renewing', 'cancelled', 'grace', 'suspended', 'unknown'];

const iso = (time) => new Date(time).toISOString();

/** On either side of `date`, so that a wrong clock does no harm once it is corrected. */
const isWithin = (span, date, now) => Math.abs(now - Date.parse(date)) <= span;

export const NO_ENTITLEMENT = { isPro: false, productId: null, tier: 'none', expiresAt: null };

export const NEVER_CHECKED = {
  ...NO_ENTITLEMENT,
  subscription: null,
  pending: null,
  boughtAt: null,
  lastCheckedAt: null,
};

/** What a product grants. Without an end (lifetime, or any Play purchase) it has no `expiresAt`. */
export const entitlementFor = (productId, endsAt) => ({
  isPro: true,
  productId,
  tier: planOf(productId).tier,
  expiresAt: endsAt ? iso(endsAt) : null,
});

const endOf = ({ expiresAt }) => (expiresAt ? Date.parse(expiresAt) : Number.MAX_SAFE_INTEGER);

export const hasExpired = (entitlement, now) => endOf(entitlement) <= now;

/** The active entitlement that lasts longest, and among equals the highest tier. */
export const bestEntitlement = (candidates, now) =>
  candidates
    .filter((candidate) => candidate.isPro && !hasExpired(candidate, now))
    .sort((a, b) => endOf(b) - endOf(a) || rankOf(b.productId) - rankOf(a.productId))[0] ??
  NO_ENTITLEMENT;

/** The subscription that gives Pro, as against one that runs beside another plan. */
export const ownSubscription = ({ productId, subscription }) =>
  subscription?.productId === productId ? subscription : null;

/** The plan is owned, or is booked to start at the next renewal. */
export const hasPlan = ({ productId, subscription }, plan) =>
  productId === plan || subscription?.nextProductId === plan;

/** The store's last word was Pro, but it was too long ago. */
export const isUnconfirmed = ({ isPro, productId }) => !isPro && productId !== null;

/** Nothing is sold on top of a payment that may yet be taken. */
export const isSaleOnHold = ({ pending, subscription }) =>
  pending !== null || subscription?.state === 'suspended';

export const canBuy = (record, productId) =>
  !isSaleOnHold(record) &&
  !(record.isPro && (record.tier === 'lifetime' || hasPlan(record, productId)));

function pendingAfter({ pending }, answer, now) {
  if (answer.pendingId) return { productId: answer.pendingId, unlistedUntil: null };
  const mayBeUnlisted =
    pending &&
    now < Date.parse(pending.unlistedUntil) &&
    isWithin(APPROVAL_WAIT_MS, pending.unlistedUntil, now);
  return mayBeUnlisted && !hasPlan(answer, pending.productId) ? pending : null;
}

const lagsBehindPurchase = (record, answer, now) =>
  isWithin(LIST_LAG_MS, record.boughtAt, now) &&
  !hasExpired(record, now) &&
  answer.productId !== record.productId &&
  answer.tier !== 'lifetime';

const planIn = ({ productId, tier, expiresAt, subscription }) => ({
  isPro: productId !== null,
  productId,
  tier,
  expiresAt,
  subscription,
});

/** The record to keep once the store has listed what the user has. */
export function afterAnswer(record, answer, now) {
  const isLagging = record.productId !== null && lagsBehindPurchase(record, answer, now);
  return {
    ...record,
    ...planIn(isLagging ? record : answer),
    pending: pendingAfter(record, answer, now),
    lastCheckedAt: iso(now),
  };
}

/** The record to keep after one purchase, which says nothing of the user's others. */
export function afterPurchase(record, bought, now) {
  const subscription = bought.subscription ?? record.subscription;
  if (record.tier === 'lifetime' && isSubscriptionPlan(bought.productId)) {
    return { ...record, subscription };
  }
  return {
    ...planIn({ ...bought, subscription }),
    pending: record.pending && hasPlan(bought, record.pending.productId) ? null : record.pending,
    boughtAt: iso(now),
    lastCheckedAt: iso(now),
  };
}

/** The record to keep when a payment awaits approval, which the store may not list for a while. */
export const afterPendingPayment = (record, productId, unlistedUntil) => ({
  ...record,
  pending: { productId, unlistedUntil: iso(unlistedUntil) },
});

/**
 * The record to keep when the store gave no answer. Only `isPro` changes, so the plan is still
 * known later. While purchases are restricted no answer can come, and only an expiry counts.
 */
export function afterFailedCheck(record, now, isRestricted = false) {
  if (record.productId === null) return record;
  const isRecent = isWithin(OFFLINE_ALLOWANCE_MS, record.lastCheckedAt, now);
  const isPro = hasExpired(record, now)
    ? isRecent && ownSubscription(record)?.state !== 'cancelled'
    : isRecent || isRestricted;
  return { ...record, isPro };
}

const isPlan = (productId) => planOf(productId) !== undefined;

const isSubscription = ({ productId, state, nextProductId }) =>
  isPlan(productId) &&
  SUBSCRIPTION_STATES.includes(state) &&
  (!nextProductId || isPlan(nextProductId));

export const isEntitlementRecord = ({ isPro, productId, lastCheckedAt, subscription, pending }) =>
  typeof isPro === 'boolean' &&
  (productId ? isPlan(productId) && Number.isFinite(Date.parse(lastCheckedAt)) : !isPro) &&
  (!subscription || isSubscription(subscription)) &&
  (!pending || isPlan(pending.productId));
