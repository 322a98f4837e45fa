import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { spacing } from '@/theme/metrics';

import { Icon } from './Icon';
import { Row } from './Row';
import { ThemedText } from './ThemedText';

export function ErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);

  return (
    <Row accessible accessibilityRole="alert" style={styles.row}>
      <Icon name="alert-circle" color="danger" size={20} />
      <ThemedText variant="secondary" color="danger" style={styles.message}>
        {message}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.xs },
  message: { flex: 1, minWidth: 0 },
});
