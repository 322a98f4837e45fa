import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/screen/Screen';
import { ScrollContent } from '../ui/screen/ScrollContent';

const TEXT_KEYS = {
  open: { title: 'errors.openTitle', message: 'errors.openMessage' },
  newerSchema: { title: 'errors.openTitle', message: 'errors.newerMessage' },
  crash: { title: 'errors.crashTitle', message: 'errors.crashMessage' },
} as const;

interface FailureScreenProps {
  cause: keyof typeof TEXT_KEYS;
  onRetry: () => void;
}

/** Replaces the whole app. It offers only Retry: the database is never reset. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const { title, message } = TEXT_KEYS[cause];

  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <ErrorState title={t(title)} message={t(message)} onRetry={onRetry} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
