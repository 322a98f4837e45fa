import { ErrorCode } from 'expo-iap';
import { Platform } from 'react-native';

import { withStoreTimeout } from '@/lib/pro/storeTimeout';

import type { Billing, PurchaseOutcome, RestoreOutcome } from '../billing';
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

function getErrorOutcome(error: unknown): 'cancelled' | 'pending' | 'unreachable' {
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

export function createStoreBilling(): Billing {
  const tracker = createEntitlementTracker();

  function getPrice(): Promise<string> {
    return withStoreTimeout(fetchProPrice());
  }

  /** The query outlives its timeout, so a late answer still reaches the listeners. */
  function queryStatus(): Promise<EntitlementStatus> {
    return withStoreTimeout(tracker.refreshEntitlement()).catch(() => 'unknown');
  }

  async function buyPro(): Promise<PurchaseOutcome> {
    try {
      // Connects and loads the product under the timeout, which cannot cover the payment sheet.
      await getPrice();
      const purchase = await requestProPurchase();
      return PURCHASE_OUTCOMES[await tracker.applyPurchase(purchase)];
    } catch (error) {
      if (getErrorCode(error) !== ErrorCode.AlreadyOwned) return getErrorOutcome(error);
      return PURCHASE_OUTCOMES[await queryStatus()];
    }
  }

  async function restore(): Promise<RestoreOutcome> {
    try {
      await requireInternet();
      if (Platform.OS === 'ios') await syncAppStore();
      return RESTORE_OUTCOMES[await queryStatus()];
    } catch (error) {
      return getErrorOutcome(error);
    }
  }

  async function checkEntitlement(): Promise<void> {
    await queryStatus();
  }

  return { getPrice, buyPro, restore, checkEntitlement, subscribe: tracker.subscribe };
}
