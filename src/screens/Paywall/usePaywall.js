import { useCallback, useEffect, useState } from 'react';
import { useEntitlement } from '../../stores/entitlement';
import {
  buyPro,
  defersDowngrades,
  loadOffer,
  restorePro,
  showRefusalsWith,
  usePurchasing,
} from '../../stores/purchasing';
import { canBuy, isSaleOnHold } from '../../utils/entitlement';
import { paymentNoticesOf, planChangeNote } from '../../utils/entitlementWording';

const PREFERRED_PLAN = 'pro_yearly';
const PLAN_ABOVE_IT = 'pro_lifetime';

/** The store's products: `{ products }`, `{ problem }`, or neither while they load. */
function useOffer() {
  const [offer, setOffer] = useState({});
  const load = useCallback(
    () =>
      loadOffer().then(
        (products) => setOffer({ products }),
        (error) => setOffer({ problem: error.message }),
      ),
    [],
  );
  useEffect(() => {
    load();
  }, [load]);
  const reload = () => {
    setOffer({});
    load();
  };
  return { ...offer, reload };
}

const plansHeld = ({ isPro, productId, subscription }) =>
  isPro ? [productId, subscription?.nextProductId].filter(Boolean) : [];

/** Whether it is bought here, restored, approved later or found by a check. */
function useClosingOnNewPlan(navigation) {
  useEffect(
    () =>
      useEntitlement.subscribe((record, before) => {
        const isNew = plansHeld(record).some((plan) => !plansHeld(before).includes(plan));
        if (isNew && navigation.isFocused()) navigation.goBack();
      }),
    [navigation],
  );
}

export function usePaywall(navigation) {
  const record = useEntitlement();
  const { busyWith } = usePurchasing();
  const offer = useOffer();
  const ownedId = record.isPro ? record.productId : null;
  const [pickedId, pick] = useState(ownedId === PREFERRED_PLAN ? PLAN_ABOVE_IT : PREFERRED_PLAN);
  /** Why the last request came to nothing: `{ request, productId, reason, message }`. */
  const [refusal, setRefusal] = useState(null);
  useEffect(() => showRefusalsWith(setRefusal), []);
  useClosingOnNewPlan(navigation);

  // Retry is for the plan that was refused, also if it was picked before a Close.
  const chosenId = refusal?.productId ?? pickedId;
  const product =
    offer.products?.find(({ productId }) => productId === chosenId) ?? offer.products?.[0];
  const notices = paymentNoticesOf(record);
  const isOnHold = isSaleOnHold(record);
  const isFailure = ['failed', 'restricted'].includes(refusal?.reason);

  const afresh =
    (action) =>
    (...args) => {
      pick(chosenId);
      setRefusal(null);
      action(...args);
    };

  return {
    notices,
    hasPitch: !record.isPro && notices.length === 0,
    changeNote: product && !isOnHold && planChangeNote(record, product.productId, defersDowngrades),
    // A store that is out of reach fails the plans and a restore alike, which is said once.
    plans: !(offer.problem && isFailure) && {
      offer: { ...offer, reload: afresh(offer.reload) },
      chosen: product,
      ownedId,
      onChoose: afresh(pick),
      disabled: busyWith !== null || isOnHold,
    },
    checkout: {
      busyWith,
      refusal: refusal && { ...refusal, isFailure },
      canPurchase: product !== undefined && canBuy(record, product.productId),
      onPurchase: afresh(() => buyPro(product.productId)),
      onRestore: afresh(() => {
        if (offer.problem) offer.reload();
        restorePro();
      }),
    },
  };
}
