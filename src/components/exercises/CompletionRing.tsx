import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '@/context/ColorsProvider';
import { radius } from '@/theme/metrics';

import { Icon } from '../ui/Icon';

const SIZE = 52;
const STROKE_WIDTH = 5;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE_WIDTH) / 2, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;
/** The round caps take `STROKE_WIDTH` of it. */
const SEGMENT_GAP = 8;

/** One arc for each of `count` completions out of `total`, and a filled circle from `total` on. */
export function CompletionRing({ count, total }: { count: number; total: number }): ReactNode {
  const colors = useColors();

  if (count >= total) {
    return (
      <View style={[styles.frame, { backgroundColor: colors.secondary }]}>
        <Icon name="checkmark" color="surface" />
      </View>
    );
  }
  const arcLength = CIRCUMFERENCE / total - SEGMENT_GAP;
  const dashes = Array.from({ length: count }, (_, index) => [
    arcLength,
    index < count - 1 ? SEGMENT_GAP : CIRCUMFERENCE,
  ]);

  return (
    <View style={styles.frame}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...RING} stroke={colors.controlBorder} strokeWidth={1.5} />
        {count > 0 && (
          <Circle
            {...RING}
            stroke={colors.secondary}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeDasharray={dashes.flat()}
          />
        )}
      </Svg>
      <Icon name="add" color="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-80deg' }] },
});
