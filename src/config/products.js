/** The plans, from least to most. The ids must match App Store Connect and the Play Console. */
export const PLANS = [
  { tier: 'weekly', productId: 'pro_weekly', label: 'Weekly', period: 'week' },
  { tier: 'yearly', productId: 'pro_yearly', label: 'Yearly', period: 'year' },
  { tier: 'lifetime', productId: 'pro_lifetime', label: 'Lifetime', period: null },
];

export const planOf = (productId) => PLANS.find((plan) => plan.productId === productId);

export const isSubscriptionPlan = (productId) => !!planOf(productId)?.period;

/** A plan's place in PLANS. */
export const rankOf = (productId) => PLANS.indexOf(planOf(productId));
