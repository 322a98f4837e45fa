import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesProvider';
import { loadSettings } from '@/stores/settingsStore';
import { FONT_ASSETS } from '@/theme/fonts';

type StartupState = { status: 'loading' | 'ready' } | { status: 'failed'; error: unknown };

/** Loads the settings, database and fonts, and then hides the splash screen. */
export function useStartup(): StartupState & { retry: () => void } {
  const { database } = useServices();
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);
  // The system font is an acceptable substitute, so a font error does not stop the launch.
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  useEffect(() => {
    Promise.all([loadSettings(), database.open()]).then(
      () => setState({ status: 'ready' }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [database, attemptCount]);

  const isLoading = state.status === 'loading' || !(areFontsLoaded || fontError);
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  return {
    ...(isLoading ? { status: 'loading' } : state),
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
