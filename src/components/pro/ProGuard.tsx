import { type PropsWithChildren, type ReactNode, useState } from 'react';

import type { ProFeature } from '@/lib/pro/features';
import { useIsPro } from '@/stores/settingsStore';

import { PaywallScreen } from './PaywallScreen';

interface ProGuardProps extends PropsWithChildren {
  feature: ProFeature;
  /** Keeps an open screen through a refund, which would otherwise discard what is being typed. */
  hasTextInput?: boolean;
}

/** Shows the paywall in place of a Pro route, so that a purchase leads straight to that route. */
export function ProGuard({ feature, hasTextInput = false, children }: ProGuardProps): ReactNode {
  const isPro = useIsPro();
  const [hasBeenOpen, setHasBeenOpen] = useState(isPro);
  if (isPro && !hasBeenOpen) setHasBeenOpen(true);

  return isPro || (hasTextInput && hasBeenOpen) ? children : <PaywallScreen feature={feature} />;
}
