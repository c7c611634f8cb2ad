// Web pages that the app hands to the browser or the store app.
import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { APP_STORE_SUBSCRIPTIONS, PLAY_SUBSCRIPTIONS } from '../config/links';
import { logFailure } from './log';
import { showProblem } from './notices';

export const openExternalLink = (url) =>
  openURL(url).catch((cause) => {
    logFailure('Opening a page', cause);
    showProblem("Couldn't open the page", url);
  });

/** The store's page for the given subscription, or else for all of the user's subscriptions. */
export function openSubscriptionPage(productId) {
  if (Platform.OS === 'web') {
    return showProblem('No store page here', 'Subscriptions are managed in the phone’s app store.');
  }
  if (Platform.OS === 'ios') return openExternalLink(APP_STORE_SUBSCRIPTIONS);
  const query = productId
    ? `?sku=${productId}&package=${Constants.expoConfig.android.package}`
    : '';
  return openExternalLink(PLAY_SUBSCRIPTIONS + query);
}
