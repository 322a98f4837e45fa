import type { Billing, EntitlementListener } from '@/services/billing';
import { withStoreTimeout } from '@/services/storeTimeout';

import { type Outcomes, simulateOutcome } from './outcomes';

export interface FakeBilling extends Billing {
  /** Changes the store account without telling the app, which learns of it at its next check. */
  setOwnership(isOwned: boolean): void;
}

export function createFakeBilling(outcomes: Outcomes): FakeBilling {
  const listeners = new Set<EntitlementListener>();
  /** Undefined until set, so that a reload of the preview keeps the app's cached status. */
  let isOwned: boolean | undefined;
  let isPaymentPending = false;

  const callStore = (): Promise<void> => withStoreTimeout(simulateOutcome('store', outcomes.store));
  const isReachable = (): Promise<boolean> =>
    callStore().then(
      () => true,
      () => false,
    );

  async function notifyListeners(): Promise<void> {
    const ownership = isOwned;
    if (ownership === undefined || isPaymentPending) return;
    await Promise.allSettled([...listeners].map((listener) => listener(ownership)));
  }

  return {
    getPrice: () => callStore().then(() => '¥980'),
    async buyPro() {
      if (!(await isReachable())) return 'unreachable';
      if (outcomes.store === 'cancel') return 'cancelled';
      isPaymentPending = outcomes.store === 'pending';
      if (isPaymentPending) return 'pending';
      isOwned = true;
      await notifyListeners();
      return 'purchased';
    },
    async restore() {
      if (!(await isReachable())) return 'unreachable';
      if (outcomes.store === 'cancel') return 'cancelled';
      if (isPaymentPending) return 'pending';
      await notifyListeners();
      return isOwned ? 'restored' : 'notFound';
    },
    async checkEntitlement() {
      if (!(await isReachable())) return { isPaymentPending: false };
      await notifyListeners();
      return { isPaymentPending };
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setOwnership(value) {
      isOwned = value;
      isPaymentPending = false;
    },
  };
}
