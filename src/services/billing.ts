export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'unreachable';
export type RestoreOutcome = 'restored' | 'notFound' | 'cancelled' | 'pending' | 'unreachable';

/** Persists the Pro status. A purchase is acknowledged only after the returned promise resolves. */
export type EntitlementListener = (isOwned: boolean) => Promise<void>;

/**
 * The one-time Pro purchase. Every change of ownership, whichever call found it, is delivered to
 * the subscribed listener before that call resolves. An inconclusive answer delivers nothing.
 */
export interface Billing {
  /** Resolves to the localized price. Rejects when the store is unreachable or times out. */
  getPrice(): Promise<string>;
  /** Never rejects. */
  buyPro(): Promise<PurchaseOutcome>;
  /** Never rejects. */
  restore(): Promise<RestoreOutcome>;
  /**
   * Looks for refunds and late payments without prompting the user. `isPaymentPending` is true only
   * when the store lists one, which the App Store never does. Never rejects.
   */
  checkEntitlement(): Promise<{ isPaymentPending: boolean }>;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: EntitlementListener): () => void;
}
