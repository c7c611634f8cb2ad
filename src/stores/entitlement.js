import { create } from 'zustand';
import { RECORD_NAMES } from '../constants/recordNames';
import { logFailure } from '../services/log';
import { showConfirmation } from '../services/notices';
import { createPurchaseService } from '../services/purchases';
import { withDeadline } from '../services/purchases/refusal';
import { keepStored } from '../services/storage';
import {
  NEVER_CHECKED,
  afterAnswer,
  afterFailedCheck,
  afterPurchase,
  hasPlan,
  isEntitlementRecord,
} from '../utils/entitlement';

const RECORD = { name: RECORD_NAMES.entitlement, accepts: isEntitlementRecord };

export const purchaseService = createPurchaseService({
  onChange(answer) {
    if (answer.isPro) recordOutcome((record) => afterPurchase(record, answer, Date.now()));
    checkEntitlement();
  },
});

/** The stored record, and `checkRefusal`: why the last check failed, if it did. */
export const useEntitlement = create(() => ({ ...NEVER_CHECKED, checkRefusal: null }));

export const useIsPro = () => useEntitlement((state) => state.isPro);

const recordIn = (state) =>
  Object.fromEntries(Object.keys(NEVER_CHECKED).map((field) => [field, state[field]]));

export const loadEntitlement = () => keepStored(useEntitlement, RECORD, recordIn);

// Answers can come out of order, and one to an older question must not undo a newer one.
let lastAsked = 0;
let lastAnswered = 0;

/** Applies what the store has said: just now, or in answer to the question of an earlier turn. */
export function recordOutcome(change, turn = ++lastAsked) {
  if (turn < lastAnswered) return;
  lastAnswered = turn;
  const before = useEntitlement.getState();
  const after = change(before);
  useEntitlement.setState({ ...after, checkRefusal: null });
  const hasCleared = before.pending && !after.pending && hasPlan(after, before.pending.productId);
  if (hasCleared) showConfirmation('Payment approved');
}

export const recordAnswer = (answer, turn) =>
  recordOutcome((record) => afterAnswer(record, answer, Date.now()), turn);

/**
 * Asks the store, and resolves to the refusal if it gives no answer. What is stored stands until
 * the store answers, fails or takes too long. An answer that comes after that still counts.
 */
export async function checkEntitlement() {
  const turn = ++lastAsked;
  try {
    await withDeadline(purchaseService.getEntitlement().then((each) => recordAnswer(each, turn)));
    return null;
  } catch (refusal) {
    logFailure('Checking Pro', refusal.cause ?? refusal);
    useEntitlement.setState((record) => ({
      ...afterFailedCheck(record, Date.now(), refusal.reason === 'restricted'),
      checkRefusal: refusal,
    }));
    return refusal;
  }
}
