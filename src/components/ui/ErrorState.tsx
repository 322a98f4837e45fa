import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { spacing } from '@/theme/metrics';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <EmptyState icon="alert-circle-outline" title={title} message={message}>
      <Button
        variant="pill"
        icon="refresh"
        label={t('common.retry')}
        onPress={() => onRetry()}
        style={styles.button}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.sm } });
