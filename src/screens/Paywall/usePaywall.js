import { useCallback, useEffect, useState } from 'react';
import { NOTHING_TO_RESTORE } from '../../constants/statements';
import { buyPro, getProducts, restorePro, useEntitlement } from '../../stores/entitlement';

const PREFERRED_TIER = 'yearly';

/** The store's products: `{ products }`, `{ problem }`, or neither while they load. */
function useOffer() {
  const [offer, setOffer] = useState({});
  const load = useCallback(
    () =>
      getProducts().then(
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

export function usePaywall(navigation) {
  const offer = useOffer();
  const tier = useEntitlement((state) => state.tier);
  const busyWith = useEntitlement((state) => state.busyWith);
  const [tierAtOpening] = useState(tier);
  const [pickedTier, pickTier] = useState(tier === PREFERRED_TIER ? 'lifetime' : PREFERRED_TIER);
  /** What the last request came to, if not Pro: `{ message, isFailure, retry }`. */
  const [outcome, setOutcome] = useState(null);
  const [hasSucceeded, setHasSucceeded] = useState(false);

  // A pending payment that clears while the Paywall is open closes it too.
  const isDone = hasSucceeded || (tier !== 'none' && tier !== tierAtOpening);
  useEffect(() => {
    if (isDone && navigation.isFocused()) navigation.goBack();
  }, [isDone, navigation]);

  async function ask(action, request) {
    setOutcome(null);
    const result = await request();
    if (!result) return;
    if (result.isPro) setHasSucceeded(true);
    else if (!result.refusal) setOutcome({ message: NOTHING_TO_RESTORE });
    else {
      const { reason, message } = result.refusal;
      setOutcome({
        message,
        isFailure: reason === 'failed',
        retry: reason !== 'pending' && action,
      });
    }
  }

  const product =
    offer.products?.find(({ tier: own }) => own === pickedTier) ?? offer.products?.[0];
  const actions = {
    purchase: () => ask('purchase', () => buyPro(product.productId)),
    restore: () => ask('restore', restorePro),
  };

  return { offer, tier, product, pickTier, busyWith, outcome, actions };
}
