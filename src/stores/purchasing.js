// What the user asks of the store. A request outlives the screen that made it.
import { create } from 'zustand';
import { RESTORE_PATIENCE_MS } from '../constants/timings';
import { logFailure } from '../services/log';
import { showConfirmation, showProblem } from '../services/notices';
import { refusal, withDeadline } from '../services/purchases/refusal';
import { afterPendingPayment, afterPurchase, canBuy } from '../utils/entitlement';
import {
  paymentNoticesOf,
  planSummary,
  purchaseSummary,
  subscriptionNotice,
} from '../utils/entitlementWording';
import {
  checkEntitlement,
  purchaseService,
  recordAnswer,
  recordOutcome,
  useEntitlement,
} from './entitlement';

const FAILURE_TITLES = {
  purchase: "Couldn't purchase",
  restore: "Couldn't restore",
  check: "Couldn't check Pro",
};

/** `testStore` holds the local service's switches, and is undefined with a real store. */
export const { testStore, defersDowngrades } = purchaseService;

/** `busyWith` is `purchase`, `restore` or `check` while the store is at work on one. */
export const usePurchasing = create(() => ({ busyWith: null }));

const current = useEntitlement.getState;

let showInPlace = null;

/** Sends refusals to a screen, not to a toast, until the returned function is called. */
export function showRefusalsWith(show) {
  showInPlace = show;
  return () => {
    if (showInPlace === show) showInPlace = null;
  };
}

function report({ request, productId }, { reason, message }) {
  if (showInPlace) showInPlace({ request, productId, reason, message });
  else showProblem(reason === 'empty' ? 'Nothing to restore' : FAILURE_TITLES[request], message);
}

/** Says why nothing came of a request, if the record has a reason. The Paywall shows it itself. */
function explain() {
  const [notice] = paymentNoticesOf(current());
  if (notice && !showInPlace) showProblem(notice.title, notice.detail);
  return notice !== undefined;
}

/** Runs one request at a time. */
async function run({ request, productId }, work) {
  if (usePurchasing.getState().busyWith) return;
  usePurchasing.setState({ busyWith: request });
  try {
    await work();
  } catch (error) {
    if (error.reason !== 'empty') logFailure(`The ${request}`, error.cause ?? error);
    report({ request, productId }, error);
  } finally {
    usePurchasing.setState({ busyWith: null });
  }
}

/** Asks the store, and says whether it knew of a plan that the app did not. */
async function findsPro() {
  const before = current();
  const checkRefusal = await checkEntitlement();
  if (checkRefusal) throw checkRefusal;
  const { isPro, productId } = current();
  const isNews = isPro && (!before.isPro || productId !== before.productId);
  if (isNews) showConfirmation(planSummary(current()));
  return isNews;
}

/** The plans on sale. Rejects unless the store also says what the user already has. */
export async function loadOffer() {
  try {
    return (await Promise.all([withDeadline(purchaseService.getProducts()), findsPro()]))[0];
  } catch (error) {
    logFailure('Loading the plans', error.cause ?? error);
    throw error;
  }
}

async function pay(productId) {
  try {
    const bought = await purchaseService.purchase(productId, current().productId);
    recordOutcome((record) => afterPurchase(record, bought, Date.now()));
    const leftOver = subscriptionNotice(current());
    if (leftOver) showProblem(leftOver.title, leftOver.detail);
    else showConfirmation(purchaseSummary(current(), productId));
  } catch (error) {
    if (error.reason !== 'pending') throw error;
    const unlistedUntil = Date.now() + error.unlistedMs;
    recordOutcome((record) => afterPendingPayment(record, productId, unlistedUntil));
    explain();
  } finally {
    // A store can take a payment and still report a failure.
    checkEntitlement();
  }
}

export const buyPro = (productId) =>
  run({ request: 'purchase', productId }, async () => {
    if (await findsPro()) return;
    if (canBuy(current(), productId)) await pay(productId);
    else explain();
  });

export const restorePro = () =>
  run({ request: 'restore' }, async () => {
    const restored = purchaseService.restore().then((answer) => recordAnswer(answer));
    await withDeadline(restored, RESTORE_PATIENCE_MS);
    if (current().isPro) showConfirmation('Pro restored');
    else if (!explain()) {
      throw refusal('empty', 'No earlier purchase was found for this store account.');
    }
  });

export const checkAgain = () =>
  run({ request: 'check' }, async () => {
    if (!(await findsPro())) explain();
  });
