import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { useChartGeometry } from '@/hooks/report/useChartGeometry';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { type AreaStatistics, filterDaysByAreas, findPeak } from '@/lib/report/areas';
import { getChartY } from '@/lib/report/chartLayout';
import { getPainSeries, PAIN_AXIS_VALUES } from '@/lib/report/painChart';
import { createDayCountFigure, createMeanFigure, describePeak } from '@/lib/report/painFigures';
import type { Report, ReportDay } from '@/lib/report/report';
import { calculatePainStatistics, formatMean } from '@/lib/report/statistics';
import { formatDateRange } from '@/lib/time/formatDateRange';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { Divider } from '../../ui/Divider';
import { Row } from '../../ui/Row';
import { SelectButton } from '../../ui/SelectButton';
import { Surface } from '../../ui/Surface';
import { ThemedText } from '../../ui/ThemedText';
import { AxisLabel } from '../charts/AxisLabel';
import type { DaySelection } from '../charts/createDaySelection';
import { DayAxis } from '../charts/DayAxis';
import { DaySelector } from '../charts/DaySelector';
import { PainChart } from '../charts/PainChart';
import { DayLink } from '../DayLink';
import { FigureText } from '../FigureText';
import { HalfMeans } from './HalfMeans';

const CHART_HEIGHT = 124;
const HALF_LABEL_HEIGHT = 9;

interface PainCardProps {
  report: Report;
  areas: AreaStatistics[];
  selection: DaySelection;
}

function PainFigures({
  days,
  recordedDayCount,
}: {
  days: ReportDay[];
  recordedDayCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useLocale();
  const entries = days.flatMap((day) => day.entries);
  const pain = calculatePainStatistics(entries);
  const peak = findPeak(entries);
  const entryCount = t('units.entries', { count: pain.entryCount });
  const figures = [
    createMeanFigure(t, pain, t('report.meanOfEntries', { entries: entryCount })),
    { value: String(pain.highest), unit: t('units.outOfTen'), label: t('report.highestFigure') },
    createDayCountFigure(t, recordedDayCount, days.length),
  ];

  return (
    <View style={styles.figures}>
      <Row layout="spread" style={styles.figures}>
        {figures.map(({ label, value, unit }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value} ${unit}`}
            style={styles.figure}
          >
            <FigureText value={value} unit={unit} />
            <ThemedText variant="caption" color="textMuted">
              {label}
            </ThemedText>
          </View>
        ))}
      </Row>
      {peak && <ThemedText variant="secondary">{describePeak(t, formatter, peak)}</ThemedText>}
    </View>
  );
}

function PainByDay({ selection }: { selection: DaySelection }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { axisWidth, labelScale } = useChartGeometry();
  const { days, day } = selection;
  const { highest, mean } = day.pain;
  const dayTitle = formatDate(day.date, 'medium');
  const dayText =
    mean === null
      ? t('report.dayWithoutPain')
      : t('report.dayPain', { highest, mean: formatMean(mean) });

  return (
    <>
      <View style={{ paddingLeft: axisWidth, marginTop: spacing.xs * labelScale }}>
        {PAIN_AXIS_VALUES.map((value) => {
          const y = getChartY(value, { ...getPainSeries(days), height: CHART_HEIGHT });
          const top = y - HALF_LABEL_HEIGHT * labelScale;
          return (
            <AxisLabel
              key={value}
              value={value}
              style={{ top, left: 0, width: axisWidth - 3, textAlign: 'right' }}
            />
          );
        })}
        <DaySelector label={t('report.painTitle')} valueText={dayText} selection={selection}>
          <PainChart days={days} height={CHART_HEIGHT} />
          <DayAxis selection={selection} />
        </DaySelector>
        <HalfMeans days={days} />
      </View>
      <Divider />
      <DayLink date={day.date} label={`${dayTitle}, ${dayText}`}>
        <ThemedText variant="bodyStrong">{dayTitle}</ThemedText>
        <ThemedText variant="secondary" color="textMuted">
          {dayText}
        </ThemedText>
      </DayLink>
    </>
  );
}

export function PainCard({ report, areas, selection }: PainCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useLocale();
  const isLargeText = useIsLargeText();
  const [chosenAreas, setChosenAreas] = useState<string>();
  // An area that the range no longer has falls back to all areas.
  const area = areas.find((candidate) => candidate.areas.join() === chosenAreas) ?? null;
  const days = area ? filterDaysByAreas(report.days, area.areas) : report.days;
  const day = days[selection.index] ?? selection.day;
  const range = formatDateRange(t, formatter, report.range);
  if (report.entries.length === 0)
    return <Surface title={t('report.pain')} subtitle={t('report.noPain')} />;

  return (
    <Surface style={[styles.surface, isLargeText && styles.stacked]}>
      <Row layout="spread" style={styles.header}>
        <Row layout="wrap" style={styles.title}>
          <ThemedText accessibilityRole="header" variant="heading">
            {t('report.pain')}
          </ThemedText>
          <ThemedText variant="secondary" color="textMuted" style={styles.figure}>
            {range}
          </ThemedText>
        </Row>
        {areas.length > 0 && (
          <SelectButton
            title={t('report.areaFilter')}
            options={[null, ...areas]}
            getLabel={(option) => option?.label ?? t('report.allAreas')}
            value={area}
            onSelect={(option) => setChosenAreas(option?.areas.join())}
          />
        )}
      </Row>
      <PainFigures days={days} recordedDayCount={area?.dayCount ?? report.recordedDays.length} />
      <PainByDay selection={{ ...selection, days, day }} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { paddingVertical: spacing.xs, gap: spacing.xs },
  // A stacked header has no touch target beside its title to space it from the edge.
  stacked: { paddingTop: spacing.md },
  header: { minHeight: MIN_TARGET_SIZE, alignContent: 'center' },
  title: { flexShrink: 1, alignItems: 'baseline', rowGap: 0 },
  figures: { rowGap: spacing.xs },
  figure: { flexShrink: 1 },
});
