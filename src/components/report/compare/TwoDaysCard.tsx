import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { useIsLargeText, useIsVeryLargeText } from '@/hooks/ui/useIsLargeText';
import { createMetrics } from '@/lib/report/metrics';
import { MISSING_VALUE } from '@/lib/report/painFigures';
import type { Report, ReportDay } from '@/lib/report/report';
import type { LocalDate } from '@/lib/time/timestamp';
import { spacing } from '@/theme/metrics';

import { DividedList } from '../../ui/DividedList';
import { SelectButton } from '../../ui/SelectButton';
import { Surface } from '../../ui/Surface';
import { ThemedText } from '../../ui/ThemedText';

type Column = 'firstDay' | 'secondDay';

/** Starts with the two latest days that have a record. Very large text lists the two dated values. */
export function TwoDaysCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const formatter = useLocale();
  const isLargeText = useIsLargeText();
  const isVeryLargeText = useIsVeryLargeText();
  const [chosenDates, setChosenDates] = useState<Partial<Record<Column, LocalDate>>>({});
  const { days, recordedDays } = report;

  const columns = (['firstDay', 'secondDay'] as const).flatMap((name, index) => {
    const chosenDay = days.find(({ date }) => date === chosenDates[name]);
    const day = chosenDay ?? recordedDays.at(index - 2) ?? days[0];
    return day ? [{ name, day }] : [];
  });
  const metrics = Object.values(createMetrics(t, formatter)).filter(({ getValue }) =>
    days.some((day) => getValue(day) !== null),
  );
  const getDayLabel = (day: ReportDay): string => formatter.formatDate(day.date, 'short');

  return (
    <Surface isList title={t('report.twoDaysTitle')}>
      <DividedList>
        <View style={isVeryLargeText ? styles.stackedHeader : styles.row}>
          {!isLargeText && <View style={styles.label} />}
          {columns.map(({ name, day }) => (
            <View key={name} style={isLargeText ? styles.wrappingCell : styles.cell}>
              <SelectButton
                title={t(`report.${name}`)}
                options={[...days].reverse()}
                getLabel={getDayLabel}
                getDescription={({ date }) => formatter.formatDate(date, 'weekday')}
                value={day}
                onSelect={({ date }) => setChosenDates({ ...chosenDates, [name]: date })}
              />
            </View>
          ))}
        </View>
        {metrics.map(({ label, getValue, format }) => (
          <View key={label} accessible style={[styles.row, styles.valueRow]}>
            <ThemedText
              variant="secondary"
              color="textMuted"
              style={isLargeText ? styles.fullWidth : styles.label}
            >
              {label}
            </ThemedText>
            {columns.map(({ name, day }) => {
              const value = getValue(day);
              const text = value === null ? MISSING_VALUE : format(value);
              return isVeryLargeText ? (
                <ThemedText key={name} variant="secondaryStrong" style={styles.fullWidth}>
                  {t('common.labelled', { label: getDayLabel(day), value: text })}
                </ThemedText>
              ) : (
                <ThemedText key={name} variant="secondaryStrong" align="center" style={styles.cell}>
                  {text}
                </ThemedText>
              );
            })}
          </View>
        ))}
      </DividedList>
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  stackedHeader: { alignItems: 'flex-start' },
  valueRow: { paddingVertical: spacing.sm },
  label: { flex: 1 },
  fullWidth: { width: '100%' },
  cell: { flex: 1 },
  wrappingCell: { flexGrow: 1, minWidth: '48%' },
});
