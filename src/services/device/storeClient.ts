import {
  fetchProducts,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  syncIOS,
  type Purchase,
} from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';

import { withStoreTimeout } from '../storeTimeout';

export const PRO_PRODUCT_ID = 'anbai_pro';

export function isProPurchase(purchase: Purchase): boolean {
  return purchase.productId === PRO_PRODUCT_ID;
}

/** Reads the operating system's connectivity flag, which sends no traffic. */
export async function isInternetReachable(): Promise<boolean> {
  const networkState = await getNetworkStateAsync();
  return networkState.isInternetReachable === true;
}

/** Both stores answer from a cache when offline, so their answers do not reveal connectivity. */
export async function requireInternet(): Promise<void> {
  if (!(await isInternetReachable())) throw new Error('isInternetReachable is false');
}

/**
 * Precedes every store operation, which reopens a failed or lost connection. `initConnection`
 * returns at once when the connection is open.
 */
export async function connectToStore(): Promise<void> {
  if (!(await initConnection())) throw new Error('initConnection returned false');
}

export async function fetchProPrice(): Promise<string> {
  await requireInternet();
  await connectToStore();
  const products = await fetchProducts({ skus: [PRO_PRODUCT_ID], type: 'in-app' });
  const product = products?.[0];
  if (!product) throw new Error(`fetchProducts returned no product for SKU ${PRO_PRODUCT_ID}`);
  return product.displayPrice;
}

/** iOS only. `syncIOS` has no timeout because it shows the Apple Account sign-in sheet. */
export async function syncAppStore(): Promise<void> {
  await withStoreTimeout(connectToStore());
  if (!(await syncIOS())) throw new Error('syncIOS returned false');
}

/**
 * Shows the payment sheet, with no timeout. Resolves to the purchase, which can be pending, or
 * rejects with the store's error.
 *
 * The outcome is the first of an event and the result of `requestPurchase`, because either can be
 * missing: iOS emits no event for a transaction that it has already emitted, and Android leaves
 * the call unsettled when the purchase's timestamp precedes the request's.
 */
export async function requestProPurchase(): Promise<Purchase> {
  const subscriptions: { remove(): void }[] = [];
  const purchaseEvent = new Promise<Purchase>((resolve, reject) => {
    subscriptions.push(
      purchaseUpdatedListener((purchase) => {
        if (isProPurchase(purchase)) resolve(purchase);
      }),
      purchaseErrorListener(reject),
    );
  });

  try {
    const result = await Promise.race([
      purchaseEvent,
      requestPurchase({
        type: 'in-app',
        request: { apple: { sku: PRO_PRODUCT_ID }, google: { skus: [PRO_PRODUCT_ID] } },
      }),
    ]);
    const purchase = [result ?? []].flat().find(isProPurchase);
    // requestPurchase settles only after the sheet closes, so any further wait is on the store.
    return purchase ?? (await withStoreTimeout(purchaseEvent));
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}
