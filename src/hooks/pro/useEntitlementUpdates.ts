import { useCallback, useEffect } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { saveSettings } from '@/stores/settingsStore';

import { useAppStateChange } from '../shell/useAppStateChange';
import { savePendingPayment } from './savePendingPayment';

/** The only writer of the Pro status. It checks the store after launch and on resume. */
export function useEntitlementUpdates(): void {
  const { billing, clock, logError } = useServices();

  const checkStore = useCallback(async () => {
    const { isPaymentPending } = await billing.checkEntitlement();
    if (isPaymentPending) await savePendingPayment(true, logError);
  }, [billing, logError]);

  useEffect(() => {
    const unsubscribe = billing.subscribe((isOwned) =>
      saveSettings({
        proUnlocked: isOwned,
        proCheckedAt: clock.getNow(),
        proPaymentPending: false,
      }),
    );
    void checkStore();
    return unsubscribe;
  }, [billing, checkStore, clock]);

  useAppStateChange('active', () => void checkStore());
}
