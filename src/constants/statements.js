export const PRIVACY_STATEMENT =
  'No data is collected. There is no account and no tracking, and your colors stay on this device unless you export them. The app goes online only to talk to the store about purchases.';

export const NOTHING_TO_RESTORE = 'No earlier purchase was found for this store account.';
