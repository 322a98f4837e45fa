import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from '@/hooks/shell/useStackOptions';
import { useStartup } from '@/hooks/shell/useStartup';
import { useTodayUpdates } from '@/hooks/shell/useTodayUpdates';
import { useHasAcceptedNotices } from '@/stores/settingsStore';

import { DialogHost } from '../ui/dialog/DialogHost';
import { AppProviders } from './AppProviders';
import { FailureScreen } from './FailureScreen';

/** Every screen but onboarding is inside `(diary)`, so no deep link can skip the notices. */
function RootStack(): ReactNode {
  const stackOptions = useStackOptions();
  const hasAcceptedNotices = useHasAcceptedNotices();

  return (
    <DialogHost>
      <Stack screenOptions={{ ...stackOptions, animation: 'fade' }}>
        <Stack.Protected guard={hasAcceptedNotices}>
          <Stack.Screen name="(diary)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasAcceptedNotices}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </DialogHost>
  );
}

function StartupGate(): ReactNode {
  const startup = useStartup();
  useTodayUpdates();

  if (startup.status === 'failed') {
    return (
      <DialogHost>
        <FailureScreen cause={startup.errorCode} onRetry={startup.retry} />
      </DialogHost>
    );
  }
  return startup.status === 'ready' && <RootStack />;
}

export function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <StartupGate />
    </AppProviders>
  );
}
