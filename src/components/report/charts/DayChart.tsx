import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import { useChartGeometry } from '@/hooks/report/useChartGeometry';
import { useMeasuredWidth } from '@/hooks/ui/useMeasuredWidth';
import { buildChartSvg, type ChartStyle } from '@/lib/report/buildChartSvg';
import { type ChartData, getChartY } from '@/lib/report/chartLayout';
import type { ReportDay } from '@/lib/report/report';
import { radius } from '@/theme/metrics';

import { IndexSelector } from '../../ui/IndexSelector';
import { AxisLabel } from './AxisLabel';

const HALF_LABEL_HEIGHT = 9;

export interface DaySelection {
  days: ReportDay[];
  day: ReportDay;
  index: number;
  onSelect: (index: number) => void;
}

interface DayChartProps extends Pick<ChartStyle, 'getBarColor' | 'barOutline'> {
  label: string;
  /** The selected day's values, in words. */
  valueText: string;
  data: Omit<ChartData, 'width'>;
  /** The grid lines that get a label. Without any, the chart has lines at 0 and at its maximum. */
  axisValues?: number[];
  selection: DaySelection;
}

export function DayChart(props: DayChartProps): ReactNode {
  const { label, valueText, axisValues, selection, getBarColor, barOutline } = props;
  const colors = useColors();
  const { formatDate } = useLocale();
  const { axisWidth, labelScale } = useChartGeometry();
  const [plotWidth, onLayout] = useMeasuredWidth();
  const data = { ...props.data, width: plotWidth ?? 0 };
  const columnWidth = data.width / selection.days.length;
  const svg = buildChartSvg(data, {
    getBarColor,
    barOutline,
    gridValues: axisValues ?? [0, data.maxValue],
    gridColor: colors.border,
    lineColor: colors.text,
    markerColor: colors.surface,
  });

  return (
    <View style={{ paddingLeft: axisWidth }}>
      {axisValues?.map((value) => (
        <AxisLabel
          key={value}
          value={value}
          style={{
            top: getChartY(value, data) - HALF_LABEL_HEIGHT * labelScale,
            left: 0,
            width: axisWidth - 3,
            textAlign: 'right',
          }}
        />
      ))}
      <IndexSelector
        testID={`chart-${label}`}
        label={label}
        count={selection.days.length}
        index={selection.index}
        valueText={`${formatDate(selection.day.date, 'long')}, ${valueText}`}
        onChange={selection.onSelect}
      >
        <View
          style={[
            styles.highlight,
            { left: selection.index * columnWidth - 1, width: columnWidth + 2 },
            { backgroundColor: colors.surfaceTinted },
          ]}
        />
        <View onLayout={onLayout} style={{ height: data.height }}>
          {plotWidth !== null && <SvgXml xml={svg} width={plotWidth} height={data.height} />}
        </View>
      </IndexSelector>
    </View>
  );
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.highlight },
});
