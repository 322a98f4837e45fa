import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { Row } from '../../ui/Row';
import { ThemedText } from '../../ui/ThemedText';
import { DayChart, type DaySelection } from './DayChart';

interface SeriesChartProps {
  label: string;
  /** Describes the whole series, such as its average. */
  description: string;
  values: (number | null)[];
  maxValue: number;
  format: (value: number) => string;
  /** Defaults to `format`. */
  formatMaximum?: (value: number) => string;
  color: string;
  selection: DaySelection;
}

/** A small bar chart, headed by its scale and the selected day's value. */
export function SeriesChart(props: SeriesChartProps): ReactNode {
  const { label, description, values, maxValue, format, color, selection } = props;
  const { formatMaximum = format } = props;
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const value = values[selection.index] ?? null;
  const valueText = value === null ? t('common.notRecorded') : format(value);

  return (
    <View>
      <Row layout="spread">
        <ThemedText variant="bodyStrong" style={styles.text}>
          {label}
        </ThemedText>
        <ThemedText variant="secondary" color="textMuted" style={styles.text}>
          {description}
        </ThemedText>
      </Row>
      <Row aria-hidden layout="spread">
        <ThemedText variant="caption" color="textMuted">
          {t('report.scale', { max: formatMaximum(maxValue) })}
        </ThemedText>
        <ThemedText variant="captionStrong" color="primary" style={styles.text}>
          {t('common.labelled', {
            label: formatDate(selection.day.date, 'short'),
            value: valueText,
          })}
        </ThemedText>
      </Row>
      <DayChart
        label={label}
        valueText={valueText}
        data={{ height: MIN_TARGET_SIZE + 4, maxValue, bars: values }}
        getBarColor={() => color}
        selection={selection}
      />
    </View>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
