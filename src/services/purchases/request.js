import { fetchProducts, getAvailablePurchases } from 'expo-iap';
import { Platform } from 'react-native';
import { planOf } from '../../config/products';
import { isSubscription } from './receipts';
import { refusal } from './refusal';

/** Play needs an offer token, and the old purchase's token or it would bill both plans. */
async function playSubscription(productId) {
  const [product] = await fetchProducts({ skus: [productId], type: 'subs' });
  // The base plan is the offer whose price the Paywall showed.
  const offer = product?.subscriptionOffers?.find(
    ({ id, basePlanIdAndroid }) => id === basePlanIdAndroid,
  );
  if (!offer) throw refusal('failed', 'Google Play does not offer this plan right now.');
  const old = (await getAvailablePurchases()).find(
    (purchase) => isSubscription(purchase) && purchase.productId !== productId,
  );
  return {
    subscriptionOffers: [{ sku: productId, offerToken: offer.offerTokenAndroid }],
    ...(old && {
      purchaseToken: old.purchaseToken,
      subscriptionProductReplacementParams: {
        oldProductId: old.productId,
        replacementMode: 'with-time-proration',
      },
    }),
  };
}

/** The argument of expo-iap's `requestPurchase` for one of our products. */
export async function purchaseRequest(productId) {
  const type = planOf(productId).period ? 'subs' : 'in-app';
  if (Platform.OS === 'ios') return { type, request: { apple: { sku: productId } } };
  const plan = type === 'subs' ? await playSubscription(productId) : null;
  return { type, request: { google: { skus: [productId], ...plan } } };
}
