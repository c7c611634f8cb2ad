// What the screens say about an entitlement record. A notice is `{ title, detail, remedy }`, where
// the remedy is to `check` again or to `manage` the subscription.
import { isSubscriptionPlan, planOf, rankOf } from '../config/products';
import { hasExpired, hasPlan, isUnconfirmed, ownSubscription } from './entitlement';

const labelOf = (productId) => planOf(productId).label;

const dayOf = (date) =>
  new Date(date).toLocaleDateString(undefined, { year: 'numeric', month: 'long', day: 'numeric' });

const atRenewal = ({ expiresAt }) => (expiresAt ? `on ${dayOf(expiresAt)}` : 'at the next renewal');

function subscriptionDetail(record, now) {
  const { state = 'unknown', nextProductId } = ownSubscription(record) ?? {};
  const day = record.expiresAt && dayOf(record.expiresAt);
  if (hasExpired(record, now)) return 'Waiting for the store to confirm the renewal.';
  if (state === 'grace') {
    return `The renewal payment failed. Pro ends on ${day} unless you update your payment method.`;
  }
  if (state === 'cancelled') {
    return `Cancelled. Pro ends ${day ? `on ${day}` : 'with the period you paid for'}.`;
  }
  if (state === 'unknown') return day ? `Paid until ${day}.` : 'Your subscription is active.';
  if (nextProductId) return `Changes to ${labelOf(nextProductId)} ${atRenewal(record)}.`;
  const when = day ? `on ${day}` : `every ${planOf(record.productId).period}`;
  return `Renews ${when} unless cancelled.`;
}

/** The plan, and what happens to it next: `{ title, detail }`. */
export function statusOf(record, now = Date.now()) {
  if (!record.isPro) return { title: 'Pro is not active', detail: 'Anything you saved is kept.' };
  return {
    title: `Pro: ${labelOf(record.productId)}`,
    detail: isSubscriptionPlan(record.productId)
      ? subscriptionDetail(record, now)
      : 'Yours to keep, for one payment.',
  };
}

/** A subscription that is on hold, or that still bills beside the plan that gives Pro. */
export function subscriptionNotice(record) {
  const { isPro, productId, subscription } = record;
  if (!subscription || subscription.state === 'cancelled') return null;
  const label = labelOf(subscription.productId);
  if (isPro && !ownSubscription(record)) {
    return {
      title: `${label} ${subscription.state === 'renewing' ? 'still renews' : 'may still renew'}`,
      detail: `${labelOf(productId)} does not end it. Cancel it under Manage subscription, so that you are not charged again.`,
      remedy: 'manage',
    };
  }
  if (subscription.state !== 'suspended') return null;
  return {
    title: `${label} is paused or on hold`,
    detail: 'Resume it, fix its payment or cancel it under Manage subscription.',
    remedy: 'manage',
  };
}

const pendingNotice = ({ pending }) =>
  pending && {
    title: `${labelOf(pending.productId)} is waiting for approval`,
    detail:
      'It starts when the payment clears, and nothing else is sold meanwhile. If it is declined, you can buy again within a day.',
    remedy: 'check',
  };

export function checkNotice(record) {
  const { reason, message } = record.checkRefusal ?? {};
  if (isUnconfirmed(record)) {
    return {
      title: 'Pro could not be confirmed',
      detail: `${message ?? 'The store has not answered yet.'} Anything you saved is kept.`,
      remedy: 'check',
    };
  }
  if (!record.isPro || reason !== 'restricted') return null;
  return { title: 'Pro cannot be checked', detail: message, remedy: 'check' };
}

export const paymentNoticesOf = (record) =>
  [pendingNotice(record), subscriptionNotice(record)].filter(Boolean);

/** All that needs the user's attention, most pressing first. */
export const noticesOf = (record) =>
  [checkNotice(record), ...paymentNoticesOf(record)].filter(Boolean);

/** What buying a plan would do to a subscriber's present one, and when. Null for anyone else. */
export function planChangeNote(record, productId, defersDowngrades) {
  if (!record.isPro || !isSubscriptionPlan(record.productId)) return null;
  const [from, to] = [record.productId, productId].map(labelOf);
  if (hasPlan(record, productId)) {
    return `You have already chosen ${to}. Cancel or resume it under Manage subscription in Settings.`;
  }
  if (!isSubscriptionPlan(productId)) {
    return ownSubscription(record)?.state === 'cancelled'
      ? `${to} starts now. ${from} is cancelled and will not renew.`
      : `${to} starts now, but does not cancel your subscription. Cancel ${from} under Manage subscription in Settings.`;
  }
  return defersDowngrades && rankOf(productId) < rankOf(record.productId)
    ? `${from} runs to its end. ${to} starts, and is first charged, ${atRenewal(record)}.`
    : `${to} replaces ${from} now, and the store credits the time you have left.`;
}

export const planSummary = ({ productId }) => `You have Pro: ${labelOf(productId)}`;

/** What buying a plan came to. */
export const purchaseSummary = (record, productId) =>
  record.subscription?.nextProductId === productId
    ? `${labelOf(productId)} starts ${atRenewal(record)}`
    : planSummary(record);
