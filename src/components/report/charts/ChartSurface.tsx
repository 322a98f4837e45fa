import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Divider } from '../../ui/Divider';
import { Surface } from '../../ui/Surface';
import { DayLink } from '../DayLink';
import { DayAxis } from './DayAxis';
import type { DaySelection } from './DayChart';

interface ChartSurfaceProps extends ComponentProps<typeof Surface> {
  selection: DaySelection;
  dayText?: string;
}

/** A card of charts over one day axis, ending in a link to the selected day. */
export function ChartSurface({
  selection,
  dayText,
  children,
  ...surfaceProps
}: ChartSurfaceProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Surface {...surfaceProps} style={styles.surface}>
      <View>
        <View style={styles.charts}>{children}</View>
        <DayAxis days={selection.days} />
      </View>
      <View>
        <Divider />
        <DayLink date={selection.day.date} text={dayText ?? t('report.openDay')} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { paddingBottom: spacing.xs },
  charts: { gap: spacing.md, marginBottom: 2 },
});
