import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { ProFeature } from '@/lib/pro/features';
import { useIsPro } from '@/stores/settingsStore';

/**
 * Returns a function that runs `action`. Without Pro it opens the paywall instead, and `action`
 * runs if the user comes back with Pro.
 */
export function useProAction(feature: ProFeature, action: () => void): () => void {
  const isPro = useIsPro();
  const pathname = usePathname();
  const returnPathname = useRef<string | null>(null);

  const resumeAction = useEffectEvent(() => {
    returnPathname.current = null;
    if (isPro) action();
  });
  useEffect(() => {
    if (pathname !== returnPathname.current) return;
    // Deferred past this render's effects, in which `DialogHost` closes any dialog.
    const timer = setTimeout(() => resumeAction());
    return () => clearTimeout(timer);
  }, [pathname]);

  return () => {
    if (isPro) return action();
    returnPathname.current = pathname;
    router.navigate({ pathname: '/paywall', params: { feature } });
  };
}
