import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useColors } from '@/context/ColorsProvider';

import { Row } from '../../ui/Row';
import { ThemedText } from '../../ui/ThemedText';
import type { DaySelection } from '../charts/createDaySelection';
import { DaySelector } from '../charts/DaySelector';

/**
 * The width of "Not recorded" at 100% text. Reserving it keeps the selected day's value from
 * deciding whether the heading wraps, which would move the charts under a dragging finger.
 */
const VALUE_WIDTH = 92;

interface SeriesRowProps extends PropsWithChildren {
  label: string;
  /** Describes the whole period, such as its mean. */
  description: string;
  /** The selected day's value. */
  valueText: string;
  selection: DaySelection;
}

/** One series on the shared date axis. Its child is the plot. */
export function SeriesRow({
  label,
  description,
  valueText,
  selection,
  children,
}: SeriesRowProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const lineX = `${((selection.index + 0.5) / selection.days.length) * 100}%`;

  return (
    <View>
      <DaySelector label={label} valueText={valueText} selection={selection}>
        <Row layout="spread">
          <ThemedText variant="secondaryStrong" style={styles.text}>
            {label}
          </ThemedText>
          <ThemedText
            variant="secondaryStrong"
            align="right"
            style={[styles.text, styles.value, { flexBasis: VALUE_WIDTH * fontScale }]}
          >
            {valueText}
          </ThemedText>
        </Row>
        <View style={styles.plot}>
          <View style={StyleSheet.absoluteFill}>
            <Svg width="100%" height="100%">
              <Line
                x1={lineX}
                x2={lineX}
                y1="0"
                y2="100%"
                stroke={colors.text}
                strokeDasharray="3 2"
              />
            </Svg>
          </View>
          {children}
        </View>
      </DaySelector>
      <ThemedText variant="caption" color="textMuted">
        {description}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  value: { flexGrow: 1 },
  plot: { paddingVertical: 3 },
});
