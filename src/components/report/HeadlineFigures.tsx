import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeFigure, listHeadlineFigures } from '@/lib/report/headlineFigures';
import type { Report } from '@/lib/report/report';
import { spacing } from '@/theme/metrics';

import { Columns } from '../ui/Columns';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';

export function HeadlineFigures({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();

  return (
    <Columns>
      {listHeadlineFigures(t, report).map((figure) => (
        <Surface
          key={figure.label}
          isTinted
          accessible
          role="group"
          aria-label={`${describeFigure(t, figure)}: ${figure.value} ${figure.unit}`}
          style={styles.tile}
        >
          <ThemedText variant="title">
            {figure.value}
            <ThemedText variant="secondary" color="textMuted">{` ${figure.unit}`}</ThemedText>
          </ThemedText>
          <ThemedText variant="caption" color="textMuted">
            {[figure.label, figure.detail].filter(Boolean).join('\n')}
          </ThemedText>
        </Surface>
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0, padding: spacing.md, paddingRight: spacing.xs },
});
