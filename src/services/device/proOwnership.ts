import { getAvailablePurchases, latestTransactionIOS, type Purchase } from 'expo-iap';
import { Platform } from 'react-native';

import { connectToStore, isInternetReachable, isProPurchase, PRO_PRODUCT_ID } from './storeClient';

export type ProOwnership =
  | { status: 'owned'; purchase: Purchase }
  /** The payment awaits approval or cash. */
  | { status: 'pending' }
  /** The store's answer is evidence enough to revoke Pro. */
  | { status: 'notOwned' }
  /** The App Store has no transaction, which is also its answer when the user is signed out. */
  | { status: 'notFound' }
  | { status: 'unknown' };

function isRevoked(purchase: Purchase): boolean {
  return 'revocationDateIOS' in purchase && typeof purchase.revocationDateIOS === 'number';
}

export function getPurchaseOwnership(purchase: Purchase): ProOwnership {
  if (isRevoked(purchase)) return { status: 'notOwned' };
  if (purchase.purchaseState === 'purchased') return { status: 'owned', purchase };
  return { status: purchase.purchaseState };
}

async function findProPurchase(): Promise<Purchase | undefined> {
  const purchases = await getAvailablePurchases();
  return purchases.find(isProPurchase);
}

/** A refunded transaction leaves the available purchases and gains a revocation date. */
async function queryAppStore(): Promise<ProOwnership> {
  const purchase = (await findProPurchase()) ?? (await latestTransactionIOS(PRO_PRODUCT_ID));
  return purchase ? getPurchaseOwnership(purchase) : { status: 'notFound' };
}

/** A refunded purchase disappears, but an offline query can miss a valid one too. */
async function queryGooglePlay(): Promise<ProOwnership> {
  const isOnline = await isInternetReachable();
  const purchase = await findProPurchase();
  if (purchase) return getPurchaseOwnership(purchase);
  return { status: isOnline ? 'notOwned' : 'unknown' };
}

/** Never prompts the user. Rejects when the connection or the query fails. */
export async function queryProOwnership(): Promise<ProOwnership> {
  await connectToStore();
  return Platform.OS === 'ios' ? queryAppStore() : queryGooglePlay();
}
