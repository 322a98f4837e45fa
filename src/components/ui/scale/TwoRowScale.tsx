import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { GRID_MAX_FONT_SCALE, radius } from '@/theme/metrics';

import { IGNORE_ACTIVATION_PROPS } from '../createTapGesture';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';
import { type ScaleProps, SCORES } from './scaleProps';

const COLUMN_COUNT = 6;
const ROWS = [SCORES.slice(0, COLUMN_COUNT), SCORES.slice(COLUMN_COUNT)];
const STEPS_BY_ACTION: Record<string, number | undefined> = { increment: 1, decrement: -1 };
const BUTTON_INSET = 2.5;

/** The buttons are hidden from screen readers, which adjust the scale as a whole. */
export function TwoRowScale({
  testID,
  label,
  value,
  valueText,
  getColors,
  onChange,
}: ScaleProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  // At the largest size, "10" fits its button on a narrow screen only in the smaller type.
  const numeralVariant = fontScale < GRID_MAX_FONT_SCALE ? 'heading' : 'bodyStrong';

  function selectScore(score: number): void {
    const clampedScore = Math.min(SCORES.length - 1, Math.max(0, score));
    if (clampedScore !== value) onChange(clampedScore);
  }

  return (
    <View
      {...IGNORE_ACTIVATION_PROPS}
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[
        ...IGNORE_ACTIVATION_PROPS.accessibilityActions,
        ...Object.keys(STEPS_BY_ACTION).map((name) => ({ name })),
      ]}
      onAccessibilityAction={({ nativeEvent }) => {
        const step = STEPS_BY_ACTION[nativeEvent.actionName];
        if (step) selectScore((value ?? 0) + step);
      }}
      style={styles.grid}
    >
      {ROWS.map((scores, rowIndex) => (
        <View key={rowIndex} aria-hidden style={styles.row}>
          {scores.map((score) => (
            <Touchable
              key={score}
              testID={`${testID}-${score}`}
              tabIndex={-1}
              onPress={() => selectScore(score)}
              style={[styles.cell, score === value && styles.raised]}
            >
              <View
                style={[
                  styles.button,
                  { backgroundColor: getColors(score).background },
                  score === value && [styles.selected, { outlineColor: colors.text }],
                ]}
              >
                <ThemedText
                  variant={numeralVariant}
                  maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
                  style={{ color: getColors(score).text }}
                >
                  {score}
                </ThemedText>
              </View>
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -BUTTON_INSET },
  row: { flexDirection: 'row', justifyContent: 'flex-end' },
  cell: { width: `${100 / COLUMN_COUNT}%`, minWidth: 0, padding: BUTTON_INSET },
  raised: { zIndex: 1 },
  button: {
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
  selected: { outlineWidth: 3, outlineOffset: 1, outlineStyle: 'solid' },
});
