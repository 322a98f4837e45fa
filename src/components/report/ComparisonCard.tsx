import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { usePainOptions } from '@/hooks/pain/usePainOptions';
import { getTagLabel, listPeriodRows, listTagRows } from '@/lib/report/comparisonRows';
import { listPainTags, type PainTag } from '@/lib/report/comparisons';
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
  const formatter = useLocale();

  return (
    <Surface title={t('report.comparisonTitle')}>
      {listPeriodRows(t, formatter, report.entries).map((row) => (
        <ComparisonBar key={row.label} {...row} />
      ))}
      <Divider />
      <Row layout="spread">
        <ThemedText variant="secondary" color="textMuted" style={styles.label}>
          {t('report.compareBy')}
        </ThemedText>
        <SelectButton
          title={t('report.compareBy')}
          options={listPainTags(options, report.entries)}
          getLabel={(option) => getTagLabel(options, option)}
          value={tag}
          onSelect={onTagChange}
        />
      </Row>
      {listTagRows(t, options, report.days, tag).map((row) => (
        <ComparisonBar key={row.label} {...row} />
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
