import { useServices } from '@/context/ServicesProvider';
import type { PurchaseOutcome, RestoreOutcome } from '@/services/billing';

import { savePendingPayment } from './savePendingPayment';

interface Outcomes {
  buyPro: PurchaseOutcome;
  restore: RestoreOutcome;
}

export type StoreAction = keyof Outcomes;

/** Returns a function that calls the store, and remembers whether a payment is pending. */
export function useStoreRequest(): <Action extends StoreAction>(
  action: Action,
) => Promise<Outcomes[Action]> {
  const { billing, logError } = useServices();

  const calls: { [Action in StoreAction]: () => Promise<Outcomes[Action]> } = billing;

  return async (action) => {
    const outcome = await calls[action]();
    // The App Store never reports a declined request, so an empty restore is its only answer.
    if (outcome === 'pending' || outcome === 'notFound') {
      await savePendingPayment(outcome === 'pending', logError);
    }
    return outcome;
  };
}
