import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect, Text as SvgText } from 'react-native-svg';

import { useColors } from '@/context/ColorsProvider';
import { useChartGeometry } from '@/hooks/report/useChartGeometry';
import { useMeasuredWidth } from '@/hooks/ui/useMeasuredWidth';
import type { CountRow } from '@/lib/report/countRows';
import { FONT_FAMILIES } from '@/theme/fonts';

const FONT_SIZE = 13;
const CELL_HEIGHT = 22;
/** A digit's width, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.62;

/** A cell with each day's count: dashed for none, and solid once an exercise's day is complete. */
export function CountCells({ row }: { row: CountRow }): ReactNode {
  const colors = useColors();
  const { labelScale } = useChartGeometry();
  const [width, measureProps] = useMeasuredWidth();
  const height = CELL_HEIGHT * labelScale;
  const columnWidth = (width ?? 0) / row.dailyCounts.length;
  const cellWidth = columnWidth * 0.88;

  function renderCell(count: number | null, index: number): ReactNode {
    if (count === null) return null;
    const centerX = (index + 0.5) * columnWidth;
    const frame = {
      x: centerX - cellWidth / 2,
      y: 1,
      width: cellWidth,
      height: height - 2,
      rx: cellWidth / 3,
    };
    if (count === 0) {
      return (
        <Rect
          key={index}
          {...frame}
          fill={colors.surface}
          stroke={colors.controlBorder}
          strokeDasharray="2 2"
        />
      );
    }
    const isComplete = row.dailyTarget !== null && count >= row.dailyTarget;
    const fittingSize = cellWidth / String(count).length / DIGIT_WIDTH_RATIO;
    const fontSize = Math.min(FONT_SIZE * labelScale, fittingSize);
    return (
      <G key={index}>
        <Rect {...frame} fill={isComplete ? colors.secondary : colors.secondaryTinted} />
        <SvgText
          x={centerX}
          y={height / 2 + fontSize * 0.36}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.en.semibold}
          fontSize={fontSize}
          fill={isComplete ? colors.surface : colors.secondary}
        >
          {count}
        </SvgText>
      </G>
    );
  }

  return (
    <View aria-hidden {...measureProps} style={{ height }}>
      {width !== null && (
        <Svg width={width} height={height}>
          {row.dailyCounts.map(renderCell)}
        </Svg>
      )}
    </View>
  );
}
