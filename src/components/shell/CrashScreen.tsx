import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@/context/ServicesProvider';

import { AppProviders } from './AppProviders';
import { FailureScreen } from './FailureScreen';

/** The error boundary replaces the root layout, so it needs its own providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logError } = useServices();
  useEffect(() => logError('render', error), [logError, error]);

  return (
    <AppProviders>
      <FailureScreen cause="crash" onRetry={retry} />
    </AppProviders>
  );
}
