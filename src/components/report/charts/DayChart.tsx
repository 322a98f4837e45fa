import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useColors } from '@/context/ColorsProvider';
import { useMeasuredWidth } from '@/hooks/ui/useMeasuredWidth';
import { buildChartSvg, type ChartStyle } from '@/lib/report/buildChartSvg';
import type { ChartData } from '@/lib/report/chartLayout';

interface DayChartProps extends Pick<ChartStyle, 'getBarColor' | 'barOutline' | 'gridValues'> {
  data: Omit<ChartData, 'width'>;
}

export function DayChart({ data, ...style }: DayChartProps): ReactNode {
  const colors = useColors();
  const [width, measureProps] = useMeasuredWidth();
  const chartStyle = {
    ...style,
    gridColor: colors.border,
    lineColor: colors.text,
    markerColor: colors.surface,
  };

  return (
    <View {...measureProps} style={{ height: data.height }}>
      {width !== null && (
        <SvgXml
          xml={buildChartSvg({ ...data, width }, chartStyle)}
          width={width}
          height={data.height}
        />
      )}
    </View>
  );
}
