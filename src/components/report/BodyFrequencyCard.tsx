import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useMeasuredWidth } from '@/hooks/ui/useMeasuredWidth';
import { BODY_VIEW_BOX, BODY_VIEWS, SIDES_BY_VIEW } from '@/lib/pain/bodyRegions';
import type { PainEntry } from '@/lib/pain/painEntries';
import { getRegionOpacities, listFrequentAreas } from '@/lib/report/frequencies';
import { GRID_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

import { BodyFigureView } from '../pain/BodyFigureView';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { FrequencyList } from './FrequencyList';

const AREA_LIMIT = 5;
const MAX_FIGURE_SCALE = 0.56;

export function BodyFrequencyCard({ entries }: { entries: PainEntry[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, onLayout] = useMeasuredWidth();
  const frequencies = listFrequentAreas(t, entries, AREA_LIMIT);
  if (frequencies.length === 0) return null;

  const opacities = getRegionOpacities(entries);
  const scale = Math.min(MAX_FIGURE_SCALE, (width ?? Infinity) / 2 / BODY_VIEW_BOX.width);

  return (
    <Surface title={t('report.bodyTitle')} subtitle={t('report.bodyDescription')}>
      <View aria-hidden onLayout={onLayout} style={styles.figures}>
        {BODY_VIEWS.map((view) => (
          <View key={view}>
            <Row layout="spread" style={styles.sides}>
              {SIDES_BY_VIEW[view].map((side) => (
                <ThemedText
                  key={side}
                  variant="caption"
                  color="textMuted"
                  maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
                >
                  {t(`body.sidesShort.${side}`)}
                </ThemedText>
              ))}
            </Row>
            <BodyFigureView
              view={view}
              scale={scale}
              opacities={opacities}
              highlightColor={colors.chartFrequency}
            />
            <ThemedText variant="caption" color="textMuted" align="center">
              {t(`body.views.${view}`)}
            </ThemedText>
          </View>
        ))}
      </View>
      <FrequencyList frequencies={frequencies} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'space-evenly' },
  sides: { position: 'absolute', top: 0, left: spacing.lg, right: spacing.lg },
});
