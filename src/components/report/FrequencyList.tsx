import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Frequency } from '@/lib/report/frequencies';
import { spacing } from '@/theme/metrics';

import { Row } from '../ui/Row';
import { ThemedText } from '../ui/ThemedText';

interface FrequencyListProps {
  title?: string;
  frequencies: Frequency[];
}

export function FrequencyList({ title, frequencies }: FrequencyListProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.list}>
      {title !== undefined && (
        <ThemedText variant="caption" color="textMuted">
          {title}
        </ThemedText>
      )}
      {frequencies.map(({ label, entryCount }) => (
        <Row key={label} accessible layout="spread">
          <ThemedText variant="bodyStrong" style={styles.label}>
            {label}
          </ThemedText>
          <ThemedText color="textMuted">{t('units.entries', { count: entryCount })}</ThemedText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs }, label: { flexShrink: 1 } });
