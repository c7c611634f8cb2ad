export const PRIVACY_STATEMENT =
  'No data is collected. There is no account and no tracking, and your colors stay on this device unless you export them. The app goes online only to talk to the store about purchases.';

export const TERMS_STATEMENT =
  'Payment is required to use this app, and is charged to your store account. A subscription renews at the price shown unless you cancel it in the store at least 24 hours before the period ends. If Pro ends, your saved colors are kept.';

export const WAITING_FOR_STORE = 'Waiting for the store…';
