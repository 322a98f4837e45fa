import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useColors } from '@/context/ColorsProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import {
  BODY_VIEW_BOX,
  type BodyArea,
  type BodyView,
  findRegionAt,
  SIDES_BY_VIEW,
} from '@/lib/pain/bodyRegions';
import { spacing } from '@/theme/metrics';

import { createTapGesture, IGNORE_ACTIVATION_PROPS } from '../ui/createTapGesture';
import { ThemedText } from '../ui/ThemedText';
import { BodyFigureView } from './BodyFigureView';

export interface BodySelectionProps {
  view: BodyView;
  selectedAreas: BodyArea[];
  onToggle: (area: BodyArea) => void;
}

export function BodyMap({ view, selectedAreas, onToggle }: BodySelectionProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();

  // The figure is drawn at scale 1, so view coordinates differ from its own only by the origin.
  const tap = createTapGesture('body-map', (x, y) => {
    const region = findRegionAt(view, [x + BODY_VIEW_BOX.x, y + BODY_VIEW_BOX.y]);
    if (region) onToggle(region);
  });

  return (
    <View>
      <View aria-hidden style={[styles.sides, !isLargeText && styles.besideHead]}>
        {SIDES_BY_VIEW[view].map((side, index) => (
          <ThemedText
            key={side}
            variant="secondaryStrong"
            color="textMuted"
            align={index === 0 ? 'left' : 'right'}
            style={styles.side}
          >
            {t(`body.sides.${side}`)}
          </ThemedText>
        ))}
      </View>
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
            opacities={new Map(selectedAreas.map((area) => [area, 1]))}
            highlightColor={colors.primary}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  besideHead: { position: 'absolute', top: 36, left: spacing.sm, right: spacing.sm },
  side: { flexShrink: 1 },
  figure: { alignSelf: 'center' },
});
