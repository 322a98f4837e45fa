import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from './AppProviders';
import { FailureScreen } from './FailureScreen';

/** The error boundary replaces the root layout, so it needs its own providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <AppProviders>
      <FailureScreen cause="crash" onRetry={retry} />
    </AppProviders>
  );
}
