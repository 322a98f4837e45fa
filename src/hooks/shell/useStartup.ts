import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { NewerSchemaError } from '@/lib/database/migrate';
import type { Services } from '@/services/services';
import { loadSettings } from '@/stores/settingsStore';

export type StartupErrorCode = 'settings' | 'database' | 'newerSchema';

type StartupState =
  { status: 'loading' | 'ready' } | { status: 'failed'; errorCode: StartupErrorCode };

/** The settings load first, so that a database failure is shown in the user's language. */
async function loadStorage({ database, logError }: Services): Promise<StartupState> {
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
  return { status: 'ready' };
}

/** Loads the settings and the database, and then hides the splash screen. */
export function useStartup(): StartupState & { retry: () => void } {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    void loadStorage(services).then(setState);
  }, [services, attemptCount]);

  const isLoading = state.status === 'loading';
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  return {
    ...state,
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
