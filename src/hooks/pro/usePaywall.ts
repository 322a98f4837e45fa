import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import type { PurchaseOutcome, RestoreOutcome } from '@/services/billing';
import { useSettingsStore } from '@/stores/settingsStore';

import { useExclusiveTask } from '../ui/useExclusiveTask';
import { type StoreAction, useStoreRequest } from './useStoreRequest';

export type StoreErrorCode = 'unreachable' | 'pending' | 'notFound';

interface Paywall {
  /** Undefined while it loads, and null when the store did not answer. */
  price: string | null | undefined;
  runningAction: StoreAction | null;
  isPaymentPending: boolean;
  errorCode: StoreErrorCode | null;
  runAction: (action: StoreAction) => Promise<void>;
  /** Repeats the request that failed. */
  retry: () => void;
  dismissError: () => void;
}

/** Returns null for a success, a cancellation, and a pending payment, which has its own state. */
function toStoreErrorCode(outcome: PurchaseOutcome | RestoreOutcome): StoreErrorCode | null {
  return outcome === 'unreachable' || outcome === 'notFound' ? outcome : null;
}

export function usePaywall(): Paywall {
  const { billing, logError } = useServices();
  const { isRunning, runTask } = useExclusiveTask();
  const requestStore = useStoreRequest();
  const isPaymentPending = useSettingsStore((settings) => settings.proPaymentPending);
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
      setLastAttempt({ action, errorCode: toStoreErrorCode(await requestStore(action)) });
      reloadMissingPrice();
    });
  }

  return {
    price,
    isPaymentPending,
    runningAction: isRunning && lastAttempt ? lastAttempt.action : null,
    errorCode: lastAttempt?.errorCode ?? (price === null && !isRunning ? 'unreachable' : null),
    runAction,
    dismissError: () => setLastAttempt(undefined),
    retry() {
      if (lastAttempt?.errorCode === 'unreachable') void runAction(lastAttempt.action);
      else reloadMissingPrice();
    },
  };
}
