import { ErrorCode } from 'expo-iap';
import { Platform } from 'react-native';

import type { Billing, PurchaseOutcome, RestoreOutcome } from '../billing';
import type { LogError } from '../services';
import { withStoreTimeout } from '../storeTimeout';
import { createEntitlementTracker, type EntitlementStatus } from './entitlementTracker';
import { getErrorCode } from './errorCode';
import { fetchProPrice, requestProPurchase, requireInternet, syncAppStore } from './storeClient';

const PURCHASE_OUTCOMES: Record<EntitlementStatus, PurchaseOutcome> = {
  owned: 'purchased',
  pending: 'pending',
  notOwned: 'unreachable',
  notFound: 'unreachable',
  unknown: 'unreachable',
};

const RESTORE_OUTCOMES: Record<EntitlementStatus, RestoreOutcome> = {
  owned: 'restored',
  pending: 'pending',
  notOwned: 'notFound',
  notFound: 'notFound',
  unknown: 'unreachable',
};

type ErrorOutcome = 'cancelled' | 'pending' | 'unreachable';

function getErrorOutcome(error: unknown): ErrorOutcome {
  switch (getErrorCode(error)) {
    case ErrorCode.UserCancelled:
      return 'cancelled';
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return 'pending';
    default:
      return 'unreachable';
  }
}

export function createStoreBilling(logError: LogError): Billing {
  const tracker = createEntitlementTracker(logError);

  function handleStoreError(operation: string, error: unknown): ErrorOutcome {
    const outcome = getErrorOutcome(error);
    if (outcome === 'unreachable') logError(operation, error);
    return outcome;
  }

  function getPrice(): Promise<string> {
    return withStoreTimeout(fetchProPrice());
  }

  /** The query outlives its timeout, so a late answer still reaches the listeners. */
  function queryStatus(): Promise<EntitlementStatus> {
    return withStoreTimeout(tracker.refreshEntitlement()).catch((error: unknown) => {
      logError('checkEntitlement', error);
      return 'unknown';
    });
  }

  async function buyPro(): Promise<PurchaseOutcome> {
    try {
      // Connects and loads the product under the timeout, which cannot cover the payment sheet.
      await getPrice();
      const purchase = await requestProPurchase();
      return PURCHASE_OUTCOMES[await tracker.applyPurchase(purchase)];
    } catch (error) {
      if (getErrorCode(error) !== ErrorCode.AlreadyOwned) return handleStoreError('buyPro', error);
      return PURCHASE_OUTCOMES[await queryStatus()];
    }
  }

  async function restore(): Promise<RestoreOutcome> {
    try {
      await requireInternet();
      if (Platform.OS === 'ios') await syncAppStore();
      return RESTORE_OUTCOMES[await queryStatus()];
    } catch (error) {
      return handleStoreError('restore', error);
    }
  }

  async function checkEntitlement(): Promise<{ isPaymentPending: boolean }> {
    return { isPaymentPending: (await queryStatus()) === 'pending' };
  }

  return { getPrice, buyPro, restore, checkEntitlement, subscribe: tracker.subscribe };
}
