import { finishTransaction, purchaseUpdatedListener, type Purchase } from 'expo-iap';

import type { EntitlementListener } from '../billing';
import type { LogError } from '../services';
import { getPurchaseOwnership, queryProOwnership, type ProOwnership } from './proOwnership';
import { isProPurchase } from './storeClient';

export type EntitlementStatus = ProOwnership['status'];

/** Delivers the store's answers to the listeners, then acknowledges the purchase. */
export interface EntitlementTracker {
  /** Grants Pro if `purchase` is paid. Never rejects. */
  applyPurchase(purchase: Purchase): Promise<EntitlementStatus>;
  /** Queries the store, then grants or revokes Pro. Rejects when the query fails. */
  refreshEntitlement(): Promise<EntitlementStatus>;
  subscribe(listener: EntitlementListener): () => void;
}

/** Google Play refunds a purchase that stays unacknowledged for three days. */
async function acknowledgePurchase(purchase: Purchase): Promise<void> {
  if ('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid) return;
  await finishTransaction({ purchase, isConsumable: false });
}

export function createEntitlementTracker(logError: LogError): EntitlementTracker {
  const listeners = new Set<EntitlementListener>();
  let grantCount = 0;
  let pendingCount = 0;

  /** Resolves to false when no listener is subscribed or one of them rejects. */
  async function persistOwnership(isOwned: boolean): Promise<boolean> {
    const results = await Promise.allSettled([...listeners].map((listener) => listener(isOwned)));
    for (const result of results) {
      if (result.status === 'rejected') logError('persistOwnership', result.reason);
    }
    return results.length > 0 && results.every((result) => result.status === 'fulfilled');
  }

  async function grantPro(purchase: Purchase): Promise<EntitlementStatus> {
    grantCount += 1;
    // A paid purchase that is not persisted stays pending until the next refresh finds it.
    if (!(await persistOwnership(true))) return 'pending';
    // Not awaited: a slow acknowledgement must not delay the outcome. The next refresh retries.
    acknowledgePurchase(purchase).catch((error: unknown) => logError('acknowledgePurchase', error));
    return 'owned';
  }

  async function applyPurchase(purchase: Purchase): Promise<EntitlementStatus> {
    const { status } = getPurchaseOwnership(purchase);
    if (status === 'pending') pendingCount += 1;
    return status === 'owned' ? grantPro(purchase) : status;
  }

  async function refreshEntitlement(): Promise<EntitlementStatus> {
    const grantCountBeforeQuery = grantCount;
    const pendingCountBeforeQuery = pendingCount;
    const ownership = await queryProOwnership();
    if (ownership.status === 'owned') return grantPro(ownership.purchase);
    // Closing the payment sheet resumes the app, so a query can overlap the purchase and miss it.
    if (grantCount !== grantCountBeforeQuery) return 'owned';
    if (pendingCount !== pendingCountBeforeQuery) return 'pending';
    if (ownership.status === 'notOwned') await persistOwnership(false);
    return ownership.status;
  }

  function subscribe(listener: EntitlementListener): () => void {
    listeners.add(listener);
    const subscription = purchaseUpdatedListener((purchase) => {
      if (isProPurchase(purchase)) void applyPurchase(purchase);
    });
    return () => {
      listeners.delete(listener);
      subscription.remove();
    };
  }

  return { applyPurchase, refreshEntitlement, subscribe };
}
