import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChartGeometry } from '@/hooks/report/useChartGeometry';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { AreaStatistics } from '@/lib/report/areas';
import { formatOptionalMean } from '@/lib/report/painFigures';
import { spacing } from '@/theme/metrics';

import { Row } from '../../ui/Row';
import { ScoreBadge } from '../../ui/ScoreBadge';
import { Surface } from '../../ui/Surface';
import { ThemedText } from '../../ui/ThemedText';
import { BodyScoreMap } from './BodyScoreMap';

const COLUMN_WIDTHS = { days: 36, average: 60, highest: 58 };
const COLUMNS = ['days', 'average', 'highest'] as const;

function AreaRow({ area }: { area: AreaStatistics }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { labelScale } = useChartGeometry();
  const mean = formatOptionalMean(area.mean);
  const figures = t('report.areaFigures', {
    days: t('units.days', { count: area.dayCount }),
    mean,
  });
  const highest = `${t('report.highestPain')} ${area.highest}`;

  return (
    <Row
      accessible
      role="group"
      aria-label={`${area.label}, ${figures}, ${highest}`}
      style={styles.row}
    >
      <View style={styles.label}>
        <ThemedText variant="bodyStrong">{area.label}</ThemedText>
        {isLargeText && (
          <ThemedText variant="secondary" color="textMuted">
            {figures}
          </ThemedText>
        )}
      </View>
      {!isLargeText && (
        <>
          <ThemedText align="right" style={{ width: COLUMN_WIDTHS.days * labelScale }}>
            {area.dayCount}
          </ThemedText>
          <ThemedText align="right" style={{ width: COLUMN_WIDTHS.average * labelScale }}>
            {mean}
          </ThemedText>
        </>
      )}
      <View style={[styles.score, !isLargeText && { width: COLUMN_WIDTHS.highest * labelScale }]}>
        <ScoreBadge score={area.highest} size="small" />
      </View>
    </Row>
  );
}

export function AreasCard({ areas }: { areas: AreaStatistics[] }): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { labelScale } = useChartGeometry();
  if (areas.length === 0) return null;

  return (
    <Surface title={t('report.bodyTitle')} subtitle={t('report.bodyDescription')}>
      <BodyScoreMap areas={areas} />
      <View style={styles.table}>
        <Row aria-hidden style={styles.row}>
          {(isLargeText ? (['highest'] as const) : COLUMNS).map((name) => (
            <ThemedText
              key={name}
              variant="caption"
              color="textMuted"
              align="right"
              style={!isLargeText && { width: COLUMN_WIDTHS[name] * labelScale }}
            >
              {t(`report.${name}`)}
            </ThemedText>
          ))}
        </Row>
        {areas.map((area) => (
          <AreaRow key={area.areas.join()} area={area} />
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.xs },
  row: { gap: 0, justifyContent: 'flex-end' },
  label: { flex: 1, minWidth: 0 },
  score: { alignItems: 'flex-end' },
});
