import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { NewerSchemaError } from '@/lib/database/migrate';
import { listTodayQueries } from '@/lib/queries/sharedQueries';
import { getLocalDate } from '@/lib/time/timestamp';
import type { Services } from '@/services/services';
import { loadSettings } from '@/stores/settingsStore';

import { type Prefetch, usePrefetch } from '../database/usePrefetch';

export type StartupErrorCode = 'settings' | 'database' | 'newerSchema';

type StartupState =
  { status: 'loading' | 'ready' } | { status: 'failed'; errorCode: StartupErrorCode };

/** The settings load first, so that a database failure is shown in the user's language. */
async function loadStorage(
  { clock, database, logError }: Services,
  prefetch: Prefetch,
): Promise<StartupState> {
  try {
    await loadSettings(logError);
  } catch (error) {
    logError('loadSettings', error);
    return { status: 'failed', errorCode: 'settings' };
  }
  try {
    await database.open();
  } catch (error) {
    logError('openDatabase', error);
    const errorCode = error instanceof NewerSchemaError ? 'newerSchema' : 'database';
    return { status: 'failed', errorCode };
  }
  // No section of Today then moves another by arriving late.
  const today = getLocalDate(clock.getNow());
  await prefetch(listTodayQueries(today, today));
  return { status: 'ready' };
}

/** Loads the settings, the database and today's records, and then hides the splash screen. */
export function useStartup(): StartupState & { retry: () => void } {
  const services = useServices();
  const prefetch = usePrefetch();
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    void loadStorage(services, prefetch).then(setState);
  }, [services, prefetch, attemptCount]);

  const isLoading = state.status === 'loading';
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  return {
    ...state,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
