import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useChartGeometry } from '@/hooks/report/useChartGeometry';
import { useMeasuredWidth } from '@/hooks/ui/useMeasuredWidth';
import type { ReportDay } from '@/lib/report/report';
import { getDayOfMonth } from '@/lib/time/calendar';
import { GRID_MAX_FONT_SCALE, radius } from '@/theme/metrics';

import { ThemedText } from '../../ui/ThemedText';
import type { DaySelection } from './createDaySelection';

const LABEL_SPACING = 20;
const MARKER_SIZE = 22;

/** Labels the selected day, and as many others as fit, counting from it. */
export function DayAxis({ selection }: { selection: DaySelection }): ReactNode {
  const colors = useColors();
  const { labelScale } = useChartGeometry();
  const [width, measureProps] = useMeasuredWidth();
  const { days, index: selectedIndex } = selection;
  const columnWidth = (width ?? 0) / days.length;
  const interval = Math.ceil((LABEL_SPACING * labelScale) / columnWidth);
  const size = MARKER_SIZE * labelScale;

  function renderLabel({ date }: ReportDay, index: number): ReactNode {
    if ((index - selectedIndex) % interval !== 0) return null;
    const isSelected = index === selectedIndex;
    const frame = { width: size, height: size, left: (index + 0.5) * columnWidth - size / 2 };
    return (
      <View
        key={date}
        style={[styles.label, frame, isSelected && { backgroundColor: colors.text }]}
      >
        <ThemedText
          variant={isSelected ? 'captionStrong' : 'caption'}
          color={isSelected ? 'surface' : 'textMuted'}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </ThemedText>
      </View>
    );
  }

  return (
    <View aria-hidden {...measureProps} style={{ height: size }}>
      {width !== null && days.map(renderLabel)}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
