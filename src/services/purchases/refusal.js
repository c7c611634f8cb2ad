/** What a PurchaseService throws. `reason` is `cancelled`, `pending` or `failed`. */
export const refusal = (reason, message) => Object.assign(new Error(message), { reason });

export const pendingRefusal = () =>
  refusal('pending', 'The payment is waiting for approval. Pro unlocks as soon as it clears.');
