import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { usePainOptions } from '@/hooks/pain/usePainOptions';
import {
  compareDayPeriods,
  compareDaysByTag,
  describeDayGroupSize,
  getTagLabel,
  listPainTags,
  type PainTag,
} from '@/lib/report/comparisons';
import type { Report } from '@/lib/report/report';

import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { SelectButton } from '../ui/SelectButton';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { ComparisonBar } from './ComparisonBar';

interface ComparisonCardProps {
  report: Report;
  tag: PainTag;
  onTagChange: (tag: PainTag) => void;
}

export function ComparisonCard({ report, tag, onTagChange }: ComparisonCardProps): ReactNode {
  const { t } = useTranslation();
  const options = usePainOptions();
  const { formatTime } = useLocale();
  const { marked, other } = compareDaysByTag(report.days, tag);

  return (
    <Surface title={t('report.comparisonTitle')}>
      {compareDayPeriods(report.entries).map(({ name, start, end, entryCount, mean }) => (
        <ComparisonBar
          key={name}
          label={t(`report.periods.${name}`)}
          detail={[
            t('report.range', { start: formatTime(start), end: formatTime(end) }),
            t('units.entries', { count: entryCount }),
          ].join(t('common.detailSeparator'))}
          mean={mean}
        />
      ))}
      <Divider />
      <Row layout="spread">
        <ThemedText variant="secondary" color="textMuted" style={styles.label}>
          {t('report.compareBy')}
        </ThemedText>
        <SelectButton
          title={t('report.compareBy')}
          options={listPainTags(options)}
          getLabel={(option) => getTagLabel(options, option)}
          value={tag}
          onSelect={onTagChange}
        />
      </Row>
      <ComparisonBar
        label={t('report.markedDays', { tag: getTagLabel(options, tag) })}
        detail={describeDayGroupSize(t, marked)}
        mean={marked.mean}
      />
      <ComparisonBar
        label={t('report.otherDays')}
        detail={describeDayGroupSize(t, other)}
        mean={other.mean}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
