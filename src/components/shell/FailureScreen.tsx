import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StartupErrorCode } from '@/hooks/shell/useStartup';
import { openDialog } from '@/stores/dialogStore';
import { spacing } from '@/theme/metrics';

import { DeleteAllDialog } from '../settings/DeleteAllDialog';
import { Button } from '../ui/Button';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/screen/Screen';
import { ScrollContent } from '../ui/screen/ScrollContent';
import { ThemedText } from '../ui/ThemedText';

const TEXT_KEYS = {
  settings: { title: 'errors.openTitle', message: 'errors.openMessage' },
  database: { title: 'errors.openTitle', message: 'errors.openMessage' },
  newerSchema: { title: 'errors.openTitle', message: 'errors.newerMessage' },
  crash: { title: 'errors.crashTitle', message: 'errors.crashMessage' },
} as const;

interface FailureScreenProps {
  cause: StartupErrorCode | 'crash';
  onRetry: () => void;
}

/** Replaces the whole app. It offers Delete all data only where the database is the cause. */
export function FailureScreen({ cause, onRetry }: FailureScreenProps): ReactNode {
  const { t } = useTranslation();
  const { title, message } = TEXT_KEYS[cause];

  return (
    <Screen>
      <ScrollContent contentContainerStyle={styles.content}>
        <ErrorState title={t(title)} message={t(message)} onRetry={onRetry} />
        {(cause === 'database' || cause === 'newerSchema') && (
          <View style={styles.deletion}>
            <ThemedText variant="secondary" color="textMuted" align="center">
              {t('deleteAll.lastResort')}
            </ThemedText>
            <Button
              variant="text"
              tone="danger"
              label={t('deleteAll.title')}
              onPress={() => openDialog(<DeleteAllDialog onDeleted={onRetry} />)}
            />
          </View>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  deletion: { marginTop: spacing.xl, paddingHorizontal: spacing.lg, gap: spacing.xs },
});
