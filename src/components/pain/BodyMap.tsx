import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useColors } from '@/context/ColorsProvider';
import {
  BODY_VIEW_BOX,
  type BodyArea,
  type BodyView,
  findRegionAt,
  SIDES_BY_VIEW,
} from '@/lib/pain/bodyRegions';
import { GRID_MAX_FONT_SCALE, spacing } from '@/theme/metrics';

import { createTapGesture, IGNORE_ACTIVATION_PROPS } from '../ui/createTapGesture';
import { ThemedText } from '../ui/ThemedText';
import { BodyFigureView } from './BodyFigureView';

export interface BodySelectionProps {
  view: BodyView;
  selectedAreas: BodyArea[];
  onToggle: (area: BodyArea) => void;
}

const KNEE_Y = 296;
/** The width of the figure at the head and at the legs, which the labels leave free. */
const FIGURE_GAP = 96;

/** Shown beside the head and beside the legs, because a scroll can hide either. */
function SideLabels({ view, top }: { view: BodyView; top: number }): ReactNode {
  const { t } = useTranslation();

  return (
    <View aria-hidden style={[styles.sides, { top }]}>
      {SIDES_BY_VIEW[view].map((side) => (
        <ThemedText
          key={side}
          variant="secondaryStrong"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
          style={styles.side}
        >
          {t(`body.sides.${side}`)}
        </ThemedText>
      ))}
    </View>
  );
}

export function BodyMap({ view, selectedAreas, onToggle }: BodySelectionProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();

  // The figure is drawn at scale 1, so view coordinates differ from its own only by the origin.
  const tap = createTapGesture('body-map', (x, y) => {
    const region = findRegionAt(view, [x + BODY_VIEW_BOX.x, y + BODY_VIEW_BOX.y]);
    if (region) onToggle(region);
  });

  return (
    <View>
      <SideLabels view={view} top={spacing.sm} />
      <SideLabels view={view} top={KNEE_Y} />
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View
          {...IGNORE_ACTIVATION_PROPS}
          testID="body-map"
          accessible
          accessibilityRole="image"
          aria-label={t('pain.mapLabel', { view: t(`body.views.${view}`) })}
          style={styles.figure}
        >
          <BodyFigureView
            view={view}
            scale={1}
            highlights={new Map(selectedAreas.map((area) => [area, colors.primary]))}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', gap: FIGURE_GAP },
  side: { flex: 1 },
  figure: { alignSelf: 'center' },
});
