// Who has Pro. Every rule takes the time as `now`, in milliseconds.
import { PLANS, planOf } from '../config/products';
import { OFFLINE_ALLOWANCE_MS } from '../constants/limits';

const iso = (time) => new Date(time).toISOString();

export const NO_ENTITLEMENT = { isPro: false, productId: null, tier: 'none', expiresAt: null };

export const NEVER_CHECKED = {
  ...NO_ENTITLEMENT,
  lastCheckedAt: null,
  lastSeenAt: null,
  clockDebtMs: 0,
};

/** What a product grants. Without an end (lifetime, or any Play purchase) it has no `expiresAt`. */
export const entitlementFor = (productId, endsAt) => ({
  isPro: true,
  productId,
  tier: planOf(productId).tier,
  expiresAt: endsAt ? iso(endsAt) : null,
});

const endOf = ({ expiresAt }) => (expiresAt ? Date.parse(expiresAt) : Number.MAX_SAFE_INTEGER);
const rankOf = ({ tier }) => PLANS.findIndex((plan) => plan.tier === tier);
const isActive = (entitlement, now) => entitlement.isPro && endOf(entitlement) > now;

/** The active entitlement that lasts longest, and among equals the highest tier. */
export const bestEntitlement = (candidates, now) =>
  candidates
    .filter((candidate) => isActive(candidate, now))
    .sort((a, b) => endOf(b) - endOf(a) || rankOf(b) - rankOf(a))[0] ?? NO_ENTITLEMENT;

/** The record to keep once the store has answered. */
export const afterAnswer = (answer, now) => ({
  ...bestEntitlement([answer], now),
  lastCheckedAt: iso(now),
  lastSeenAt: iso(now),
  clockDebtMs: 0,
});

/**
 * The record to keep when the store could not be reached. A clock that went back counts as having
 * gone forward by as much: a small correction costs little, and winding it back gains nothing.
 */
export function afterSilence(record, now) {
  if (!record.isPro) return record;
  const setBackBy = Math.max(0, Date.parse(record.lastSeenAt) - now);
  const clockDebtMs = record.clockDebtMs + 2 * setBackBy;
  const trustedNow = now + clockDebtMs;
  const holds =
    isActive(record, trustedNow) &&
    trustedNow - Date.parse(record.lastCheckedAt) <= OFFLINE_ALLOWANCE_MS;
  return { ...record, ...(holds ? null : NO_ENTITLEMENT), lastSeenAt: iso(now), clockDebtMs };
}

export const isEntitlementRecord = (value) =>
  value.isPro === false ||
  (value.isPro === true &&
    planOf(value.productId) !== undefined &&
    Number.isFinite(
      Date.parse(value.lastCheckedAt) + Date.parse(value.lastSeenAt) + value.clockDebtMs,
    ));
