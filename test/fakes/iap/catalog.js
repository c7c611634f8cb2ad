const DAY = 24 * 60 * 60 * 1000;

export const PRICES = { pro_weekly: '1,49 €', pro_yearly: '12,99 €', pro_lifetime: '24,99 €' };
export const PERIODS = { pro_weekly: 7 * DAY, pro_yearly: 365 * DAY };

/** A rejection as Expo hands it to JavaScript. */
export const nativeError = (code, message) => Object.assign(new Error(message), { code });

export const envelopeOf = (error) => `OPENIAP_ERROR_JSON:${JSON.stringify(error)}`;
