import { useCallback, useEffect } from 'react';

import { useServices } from '@/context/ServicesProvider';

import { useAppStateChange } from './useAppStateChange';

/** Erases deleted text from the file in the background, and at launch if a kill prevented that. */
export function useVacuum(): void {
  const { database, logError } = useServices();
  const startVacuum = useCallback(() => {
    database.vacuumIfNeeded().catch((error: unknown) => logError('vacuum', error));
  }, [database, logError]);

  useEffect(startVacuum, [startVacuum]);
  useAppStateChange('background', startVacuum);
}
