import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { PurchaseOutcome, RestoreOutcome } from '@/services/billing';

import { useExclusiveTask } from '../ui/useExclusiveTask';

type StoreAction = 'buyPro' | 'restore';
export type StoreErrorCode = 'unreachable' | 'pending' | 'notFound';

interface Paywall {
  /** Undefined while it loads, and null when the store did not answer. */
  price: string | null | undefined;
  runningAction: StoreAction | null;
  errorCode: StoreErrorCode | null;
  runAction: (action: StoreAction) => Promise<void>;
  /** Repeats the request that failed. */
  retry: () => void;
}

/** Returns null for the outcomes that need no message: a success or a cancellation. */
function toStoreErrorCode(outcome: PurchaseOutcome | RestoreOutcome): StoreErrorCode | null {
  const isSilent = outcome === 'purchased' || outcome === 'restored' || outcome === 'cancelled';
  return isSilent ? null : outcome;
}

export function usePaywall(): Paywall {
  const { billing, logError } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const [price, setPrice] = useState<string | null>();
  const [lastAttempt, setLastAttempt] = useState<{
    action: StoreAction;
    errorCode: StoreErrorCode | null;
  }>();

  useEffect(() => {
    if (price !== undefined) return;
    billing.getPrice().then(setPrice, (error: unknown) => {
      logError('getPrice', error);
      setPrice(null);
    });
  }, [billing, logError, price]);

  function reloadMissingPrice(): void {
    if (price === null) setPrice(undefined);
  }

  function runAction(action: StoreAction): Promise<void> {
    return runTask(async () => {
      setLastAttempt({ action, errorCode: null });
      setLastAttempt({ action, errorCode: toStoreErrorCode(await billing[action]()) });
      reloadMissingPrice();
    });
  }

  return {
    price,
    runningAction: isRunning && lastAttempt ? lastAttempt.action : null,
    errorCode: lastAttempt?.errorCode ?? (price === null && !isRunning ? 'unreachable' : null),
    runAction,
    retry() {
      if (lastAttempt?.errorCode === 'unreachable') void runAction(lastAttempt.action);
      else reloadMissingPrice();
    },
  };
}
