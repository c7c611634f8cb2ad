import { fetchProducts, getAvailablePurchases } from 'expo-iap';
import { Platform } from 'react-native';
import { isSubscriptionPlan } from '../../config/products';
import { NOT_ON_SALE } from './nativeErrors';
import { isSubscription } from './receipts';
import { refusal } from './refusal';

/** Play needs an offer token, and the old purchase's token or it would bill both plans. */
async function playSubscription(productId, isPlanChange) {
  const [product] = await fetchProducts({ skus: [productId], type: 'subs' });
  // The base plan is the offer whose price the Paywall showed.
  const offer = product?.subscriptionOffers?.find(
    ({ id, basePlanIdAndroid }) => id === basePlanIdAndroid,
  );
  if (!offer) throw refusal('failed', NOT_ON_SALE);
  const old = (await getAvailablePurchases()).find(
    (purchase) => isSubscription(purchase) && purchase.productId !== productId,
  );
  if (isPlanChange && !old) {
    throw refusal('failed', 'Google Play does not list your plan yet. Try again in a few minutes.');
  }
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
export async function purchaseRequest(productId, isPlanChange) {
  const type = isSubscriptionPlan(productId) ? 'subs' : 'in-app';
  if (Platform.OS === 'ios') return { type, request: { apple: { sku: productId } } };
  const plan = type === 'subs' ? await playSubscription(productId, isPlanChange) : null;
  return { type, request: { google: { skus: [productId], ...plan } } };
}
