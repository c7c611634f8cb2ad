// Reads the App Store's and Google Play's purchase records, in expo-iap's shapes.
import { isSubscriptionPlan, planOf, rankOf } from '../../config/products';
import { OFFLINE_ALLOWANCE_MS } from '../../constants/limits';
import { bestEntitlement, entitlementFor } from '../../utils/entitlement';

export const isPaid = (purchase) =>
  planOf(purchase.productId) !== undefined && purchase.purchaseState === 'purchased';

const stands = (purchase) =>
  isPaid(purchase) && !purchase.revocationDateIOS && !purchase.isUpgradedIOS;

export const isSubscription = (purchase) =>
  isPaid(purchase) && isSubscriptionPlan(purchase.productId);

/** Play gives no expiry date: there, being on the store's list is what counts. */
const endOf = ({ expirationDateIOS, renewalInfoIOS }) =>
  expirationDateIOS && Math.max(expirationDateIOS, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);

/** Null for a subscription that is over. */
function stateOf(purchase, now) {
  if (purchase.store !== 'apple') {
    if (purchase.isSuspendedAndroid) return 'suspended';
    return purchase.isAutoRenewing ? 'renewing' : 'cancelled';
  }
  // `isAutoRenewing` is also false when StoreKit could not look the renewal up.
  const renewal = purchase.renewalInfoIOS;
  if (awaitsRenewal(purchase, now)) return 'unknown';
  if (endOf(purchase) <= now) {
    return renewal?.willAutoRenew && renewal.isInBillingRetry ? 'suspended' : null;
  }
  if (!renewal) return 'unknown';
  if (!renewal.willAutoRenew) return 'cancelled';
  return purchase.expirationDateIOS <= now ? 'grace' : 'renewing';
}

/** The period is over, and the phone has heard of neither a renewal nor a reason for none. */
export function awaitsRenewal(purchase, now) {
  const { willAutoRenew, isInBillingRetry, expirationReason } = purchase.renewalInfoIOS ?? {};
  const isJustOver = endOf(purchase) <= now && now - endOf(purchase) <= OFFLINE_ALLOWANCE_MS;
  return stands(purchase) && isJustOver && willAutoRenew && !isInBillingRetry && !expirationReason;
}

const isCancelled = ({ state }) => state === 'cancelled';

/** Of several, the one to tell the user about: it still bills, and is not the better plan. */
function subscriptionIn(purchases, now) {
  const subscriptions = purchases.filter(isSubscription).map((purchase) => {
    const next = purchase.renewalInfoIOS?.pendingUpgradeProductId;
    return {
      productId: purchase.productId,
      state: stateOf(purchase, now),
      nextProductId: isSubscriptionPlan(next) ? next : null,
    };
  });
  const [first = null] = subscriptions
    .filter(({ state }) => state)
    .sort((a, b) => isCancelled(a) - isCancelled(b) || rankOf(a.productId) - rankOf(b.productId));
  return first;
}

const pendingIdsOf = (purchase) =>
  purchase.purchaseState === 'pending'
    ? [purchase.productId]
    : (purchase.pendingPurchaseUpdateAndroid?.products ?? []);

/** The PurchaseService's answer for these records. */
export function answerFrom(purchases, now = Date.now()) {
  const standing = purchases.filter(stands);
  const entitlements = standing
    .filter((purchase) => !purchase.isSuspendedAndroid)
    .map((purchase) => entitlementFor(purchase.productId, endOf(purchase)));
  return {
    ...bestEntitlement(entitlements, now),
    subscription: subscriptionIn(standing, now),
    pendingId: purchases.flatMap(pendingIdsOf).find(planOf) ?? null,
  };
}
