// A stand-in for expo-iap 5.8, built from its types and native source. It shows how the app
// handles these shapes, not that a real store sends them.

const DAY = 24 * 60 * 60 * 1000;
const PRICES = { pro_weekly: '1,49 €', pro_yearly: '12,99 €', pro_lifetime: '24,99 €' };
const DAYS = { pro_weekly: 7, pro_yearly: 365 };

const storeError = (code, message, more) => Object.assign(new Error(message), { code, ...more });

export function createIap(os) {
  const isIos = os === 'ios';
  const listeners = { updated: [], error: [] };
  const emit = (kind, payload) => listeners[kind].forEach((listener) => listener(payload));

  const store = {
    /** `success`, `cancel`, `failure`, `pending` or `unreachable`. */
    outcome: 'success',
    /** How a result arrives: `event`, `promise` or `both`. */
    delivery: 'both',
    /** False on a new install, until a restore. */
    isSynced: true,
    isConnected: false,
    losesAcknowledgements: false,
    purchases: [],
    unfinished: new Set(),
    requests: [],
    restores: 0,
    listenersAtConnect: null,
    emit,

    add(productId, fields) {
      const id = String(store.purchases.length + 1);
      const purchase = {
        id,
        productId,
        purchaseState: 'purchased',
        purchaseToken: `token-${id}`,
        transactionDate: Date.now(),
        ...(isIos
          ? { expirationDateIOS: DAYS[productId] ? Date.now() + DAYS[productId] * DAY : null }
          : { isAcknowledgedAndroid: false, isSuspendedAndroid: false }),
        ...fields,
      };
      store.purchases.push(purchase);
      store.unfinished.add(id);
      return purchase;
    },
  };

  const isOffline = () => store.outcome === 'unreachable';
  const needsConnection = () => {
    if (!store.isConnected) throw storeError('not-prepared', 'Billing is not prepared');
  };

  function product(id) {
    const offer = (offerId) => ({
      id: offerId,
      basePlanIdAndroid: 'base',
      offerTokenAndroid: `${id}-${offerId}`,
    });
    const offers =
      !isIos && DAYS[id] ? { subscriptionOffers: [offer('trial'), offer('base')] } : null;
    return { id, title: `Title of ${id}`, displayPrice: PRICES[id], platform: os, ...offers };
  }

  function decide(productId) {
    if (isOffline()) return storeError('network-error', 'No connection');
    if (store.outcome === 'cancel') return storeError('user-cancelled', 'User cancelled');
    if (store.outcome === 'failure') return storeError('purchase-error', 'Card declined');
    if (store.outcome === 'pending') {
      return isIos
        ? storeError('deferred-payment', 'Deferred')
        : store.add(productId, { purchaseState: 'pending' });
    }
    const isOwned = !isIos && store.purchases.some((each) => each.productId === productId);
    return isOwned ? storeError('already-owned', 'Item is already owned') : store.add(productId);
  }

  store.module = {
    __esModule: true,
    purchaseUpdatedListener: (listener) => listeners.updated.push(listener),
    purchaseErrorListener: (listener) => listeners.error.push(listener),
    async initConnection() {
      store.listenersAtConnect ??= [listeners.updated.length, listeners.error.length];
      return (store.isConnected = true);
    },
    async fetchProducts({ skus }) {
      needsConnection();
      if (isOffline()) throw storeError('query-product', 'No connection');
      return skus.map(product);
    },
    async getAvailablePurchases({ onlyIncludeActiveItemsIOS = true } = {}) {
      needsConnection();
      if (isOffline() || !store.isSynced) return [];
      const isListed = ({ expirationDateIOS }) =>
        !onlyIncludeActiveItemsIOS || !expirationDateIOS || expirationDateIOS > Date.now();
      return store.purchases.filter(isListed);
    },
    getPendingTransactionsIOS: async () =>
      store.purchases.filter(({ id }) => store.unfinished.has(id)),
    async restorePurchases() {
      if (isOffline()) throw storeError('sync-error', 'No connection');
      store.restores++;
      store.isSynced = true;
    },
    async requestPurchase(args) {
      needsConnection();
      store.requests.push(args);
      const { apple, google } = args.request;
      if (!isIos && args.type === 'subs' && !google.subscriptionOffers?.[0].offerToken) {
        throw storeError('sku-offer-mismatch', 'An offer token is needed');
      }
      const result = decide(isIos ? apple.sku : google.skus[0]);
      const isError = result instanceof Error;
      if (store.delivery !== 'promise')
        setTimeout(() => emit(isError ? 'error' : 'updated', result), 0);
      if (store.delivery === 'event') return [];
      if (isError) throw result;
      return isIos ? result : [result];
    },
    async finishTransaction({ purchase, isConsumable }) {
      if (isConsumable) throw new Error('Pro must never be consumed');
      if (store.losesAcknowledgements) return;
      store.unfinished.delete(purchase.id);
      if (!isIos) purchase.isAcknowledgedAndroid = true;
    },
  };
  return store;
}

jest.mock('expo-iap', () => globalThis.device.iap.module);
