// The PurchaseService on StoreKit 2 and Play Billing, through expo-iap.
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { PLANS } from '../../config/products';
import { entitlementFrom, graceEndOf, isPaid, isSubscription } from './receipts';
import { pendingRefusal, refusal } from './refusal';
import { purchaseRequest } from './request';

const unreachable = () => refusal('failed', "The store can't be reached. Check your connection.");

function asRefusal(error) {
  if (error.reason) return error;
  if (error.code === 'deferred-payment' || error.code === 'pending') return pendingRefusal();
  return refusal(error.code === 'user-cancelled' ? 'cancelled' : 'failed', error.message);
}

/** Play refunds what stays unacknowledged. A failure here is retried at the next check. */
const finish = (purchases) =>
  Promise.allSettled(
    purchases
      .filter((purchase) => isPaid(purchase) && !purchase.isAcknowledgedAndroid)
      .map((purchase) => iap.finishTransaction({ purchase, isConsumable: false })),
  );

async function getProducts() {
  const offered = await iap.fetchProducts({
    skus: PLANS.map(({ productId }) => productId),
    type: 'all',
  });
  const products = PLANS.flatMap(({ productId, tier }) => {
    // Play lists a product that it does not know, with an empty price.
    const product = offered.find(({ id, displayPrice }) => id === productId && displayPrice);
    return product
      ? { productId, title: product.title, priceString: product.displayPrice, tier }
      : [];
  });
  if (!products.length) throw unreachable();
  return products;
}

/** The App Store's active list leaves out a subscriber whose renewal is in its grace period. */
async function purchasesInGrace() {
  if (Platform.OS !== 'ios') return [];
  const history = await iap.getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
  const [latest] = history
    .filter(isSubscription)
    .sort((a, b) => b.transactionDate - a.transactionDate);
  return latest && graceEndOf(latest) > Date.now() ? [latest] : [];
}

async function getEntitlement() {
  const owned = await iap.getAvailablePurchases();
  finish(Platform.OS === 'ios' ? await iap.getPendingTransactionsIOS().catch(() => []) : owned);
  const active = entitlementFrom(owned);
  if (active.isPro) return active;
  const inGrace = entitlementFrom(await purchasesInGrace());
  // Offline, the stores answer with an empty list. It counts only if they can also quote prices.
  if (!inGrace.isPro) await getProducts();
  return inGrace;
}

async function restore() {
  await iap.restorePurchases();
  return getEntitlement();
}

export function createStorePurchases({ onChange }) {
  let isListening = false;
  let connection = null;
  /** The purchase under way: `{ productId, resolve, reject }`. */
  let attempt = null;

  /** Settles the attempt if these records decide it, and says whether they did. */
  function settle(purchases) {
    const entitlement = entitlementFrom(purchases);
    if (entitlement.isPro) attempt.resolve(entitlement);
    else if (purchases.some(({ purchaseState }) => purchaseState === 'pending')) {
      attempt.reject(pendingRefusal());
    } else return false;
    return true;
  }

  function listen() {
    iap.purchaseUpdatedListener((purchase) => {
      finish([purchase]);
      if (!(attempt?.productId === purchase.productId && settle([purchase]))) onChange();
    });
    iap.purchaseErrorListener((error) => {
      // iOS sends a failed price lookup down the same channel.
      const isAboutAttempt =
        error.code !== 'query-product' &&
        (!error.productId || error.productId === attempt?.productId);
      if (isAboutAttempt) attempt?.reject(error);
    });
    isListening = true;
  }

  /** The result may come by event, by promise or by both; the first settles it. */
  async function purchase(productId) {
    const request = await purchaseRequest(productId);
    try {
      return await new Promise((resolve, reject) => {
        const own = (attempt = { productId, resolve, reject });
        iap.requestPurchase(request).then((result) => {
          const purchases = [result ?? []].flat();
          finish(purchases);
          if (attempt === own && purchases.length && !settle(purchases)) {
            reject(refusal('failed', 'The store returned a purchase that is no longer active.'));
          }
        }, reject);
      });
    } catch (error) {
      const owned = error.code === 'already-owned' && (await getEntitlement());
      if (owned?.isPro) return owned;
      throw error;
    } finally {
      attempt = null;
    }
  }

  const connected =
    (call) =>
    async (...args) => {
      try {
        if (!isListening) listen();
        connection ??= iap.initConnection();
        if (!(await connection)) throw unreachable();
        return await call(...args);
      } catch (error) {
        // Play drops its connection at will, so the call after any failure connects again.
        connection = null;
        throw asRefusal(error);
      }
    };

  return {
    getProducts: connected(getProducts),
    purchase: connected(purchase),
    restore: connected(restore),
    getEntitlement: connected(getEntitlement),
  };
}
