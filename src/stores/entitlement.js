import { create } from 'zustand';
import { RECORD_NAMES } from '../constants/recordNames';
import { STORE_PATIENCE_MS } from '../constants/timings';
import { createPurchaseService } from '../services/purchases';
import {
  NEVER_CHECKED,
  afterAnswer,
  afterSilence,
  isEntitlementRecord,
} from '../utils/entitlement';
import { keepStored } from './keepStored';

const RECORD = { name: RECORD_NAMES.entitlement, accepts: isEntitlementRecord };

const service = createPurchaseService({ onChange: () => checkEntitlement() });

/** The local service's switches. Undefined with a real store. */
export const { testStore, getProducts } = service;

/** `busyWith` is `purchase` or `restore` while the store is at work on one. */
export const useEntitlement = create(() => ({ ...NEVER_CHECKED, busyWith: null }));

export const useIsPro = () => useEntitlement((state) => state.isPro);

export const loadEntitlement = () =>
  keepStored(useEntitlement, RECORD, ({ busyWith, ...record }) => record);

// Answers can come out of order: a check that began before a purchase must not undo it.
let lastAsked = 0;
let lastAnswered = 0;

function adopt(answer, turn) {
  if (turn < lastAnswered) return;
  lastAnswered = turn;
  useEntitlement.setState(afterAnswer(answer, Date.now()));
}

/** Asks the store. What is stored stands until the store answers, fails or takes too long. */
export async function checkEntitlement() {
  const turn = ++lastAsked;
  const goOffline = () => useEntitlement.setState((record) => afterSilence(record, Date.now()));
  const deadline = setTimeout(goOffline, STORE_PATIENCE_MS);
  try {
    adopt(await service.getEntitlement(), turn);
  } catch {
    goOffline();
  } finally {
    clearTimeout(deadline);
  }
}

/** Resolves to `{ isPro }`, to `{ refusal }`, or to null if another request is under way. */
async function transact(busyWith, request) {
  if (useEntitlement.getState().busyWith) return null;
  useEntitlement.setState({ busyWith });
  try {
    adopt(await request(), ++lastAsked);
    return { isPro: useEntitlement.getState().isPro };
  } catch (refusal) {
    return { refusal };
  } finally {
    useEntitlement.setState({ busyWith: null });
  }
}

export const buyPro = (productId) => transact('purchase', () => service.purchase(productId));

export const restorePro = () => transact('restore', service.restore);
