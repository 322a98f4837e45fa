import { useEffect } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { saveSettings } from '@/stores/settingsStore';

import { useAppStateChange } from '../shell/useAppStateChange';

/** The only writer of the Pro status. It checks the store after launch and on resume. */
export function useEntitlementUpdates(): void {
  const { billing, clock } = useServices();

  useEffect(() => {
    const unsubscribe = billing.subscribe((isOwned) =>
      saveSettings({ proUnlocked: isOwned, proCheckedAt: clock.getNow() }),
    );
    void billing.checkEntitlement();
    return unsubscribe;
  }, [billing, clock]);

  useAppStateChange('active', () => void billing.checkEntitlement());
}
