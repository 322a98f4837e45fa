import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useChartGeometry } from '@/hooks/report/useChartGeometry';
import { useMeasuredWidth } from '@/hooks/ui/useMeasuredWidth';
import type { ReportDay } from '@/lib/report/report';
import { getDayOfMonth } from '@/lib/time/calendar';
import { spacing } from '@/theme/metrics';

import { AxisLabel } from './AxisLabel';

const LABEL_WIDTH = 21;
const LABEL_HEIGHT = 18;

/** Labels as many days as fit, counting back from the last. */
export const DayAxis = memo(function DayAxis({ days }: { days: ReportDay[] }): ReactNode {
  const { axisWidth, labelScale } = useChartGeometry();
  const [plotWidth, onLayout] = useMeasuredWidth();
  const columnWidth = (plotWidth ?? 0) / days.length;
  const interval = Math.ceil((LABEL_WIDTH * labelScale) / columnWidth);
  const width = (LABEL_WIDTH + spacing.xs) * labelScale;

  return (
    <View onLayout={onLayout} style={{ height: LABEL_HEIGHT * labelScale, marginLeft: axisWidth }}>
      {plotWidth !== null &&
        days.map(
          ({ date }, index) =>
            (days.length - 1 - index) % interval === 0 && (
              <AxisLabel
                key={date}
                value={getDayOfMonth(date)}
                style={{
                  width,
                  left: (index + 0.5) * columnWidth - width / 2,
                  textAlign: 'center',
                }}
              />
            ),
        )}
    </View>
  );
});
