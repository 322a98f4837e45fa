import type { PropsWithChildren, ReactNode } from 'react';

import { useIsPro } from '@/stores/settingsStore';

import { PaywallScreen } from './PaywallScreen';

/** Shows the paywall in place of a Pro route, so that a purchase leads straight to that route. */
export function ProGuard({ children }: PropsWithChildren): ReactNode {
  return useIsPro() ? children : <PaywallScreen />;
}
