// Reads the App Store's and Google Play's purchase records, in expo-iap's shapes.
import { planOf } from '../../config/products';
import { bestEntitlement, entitlementFor } from '../../utils/entitlement';

export const isPaid = (purchase) =>
  planOf(purchase.productId) !== undefined && purchase.purchaseState === 'purchased';

export const isSubscription = (purchase) => isPaid(purchase) && !!planOf(purchase.productId).period;

export const graceEndOf = (purchase) => purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? 0;

const grants = (purchase) =>
  isPaid(purchase) &&
  !purchase.isSuspendedAndroid &&
  !purchase.revocationDateIOS &&
  !purchase.isUpgradedIOS;

/** Play gives no expiry date: there, being on the store's list is what counts. */
const endOf = (purchase) =>
  purchase.expirationDateIOS && Math.max(purchase.expirationDateIOS, graceEndOf(purchase));

export const entitlementFrom = (purchases) =>
  bestEntitlement(
    purchases.filter(grants).map((purchase) => entitlementFor(purchase.productId, endOf(purchase))),
    Date.now(),
  );
