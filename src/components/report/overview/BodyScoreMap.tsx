import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useMeasuredWidth } from '@/hooks/ui/useMeasuredWidth';
import { BODY_VIEW_BOX, BODY_VIEWS, SIDES_BY_VIEW } from '@/lib/pain/bodyRegions';
import { type AreaStatistics, getScoreHighlights } from '@/lib/report/areas';
import { GRID_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

import { BodyFigureView } from '../../pain/BodyFigureView';
import { Row } from '../../ui/Row';
import { ThemedText } from '../../ui/ThemedText';

const MAX_FIGURE_SCALE = 0.5;

/** Both views of the body, coloured by the highest score of each area. */
export function BodyScoreMap({ areas }: { areas: AreaStatistics[] }): ReactNode {
  const { t } = useTranslation();
  const highlights = getScoreHighlights(areas, useColors());
  const [width, measureProps] = useMeasuredWidth();
  const scale = Math.min(MAX_FIGURE_SCALE, (width ?? Infinity) / 2 / BODY_VIEW_BOX.width);

  return (
    <View aria-hidden {...measureProps} style={styles.figures}>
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
          <BodyFigureView view={view} scale={scale} {...highlights} />
          <ThemedText
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          >
            {t(`body.views.${view}`)}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'space-evenly' },
  sides: { position: 'absolute', top: 0, left: spacing.md, right: spacing.md },
});
