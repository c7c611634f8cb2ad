import { isRunningInExpoGo } from 'expo';
import { createLocalPurchases } from './local';
import { createPhoneBilling } from './phoneBilling';

/**
 * Makes the PurchaseService, which docs/purchases.md describes. The choice follows the kind of
 * build and nothing else, so a release build cannot end up with the test store.
 */
export const createPurchaseService =
  __DEV__ || isRunningInExpoGo() ? createLocalPurchases : createPhoneBilling;
