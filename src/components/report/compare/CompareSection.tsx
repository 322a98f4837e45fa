import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { listPainOptions } from '@/lib/pain/painOptions';
import {
  describeGroup,
  getTagLabel,
  listPeriodRows,
  listTagRows,
} from '@/lib/report/comparisonRows';
import { compareContexts, listPainTags, type PainTag, resolveTag } from '@/lib/report/comparisons';
import type { Report } from '@/lib/report/report';
import { spacing } from '@/theme/metrics';

import { Columns } from '../../ui/Columns';
import { SelectButton } from '../../ui/SelectButton';
import { Surface } from '../../ui/Surface';
import { ThemedText } from '../../ui/ThemedText';
import { MeanBar } from './MeanBar';
import { MeanTile } from './MeanTile';
import { TwoDaysCard } from './TwoDaysCard';

interface CompareSectionProps {
  report: Report;
  chosenTag: PainTag;
  onTagChange: (tag: PainTag) => void;
}

function PeriodsCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const rows = listPeriodRows(t, useLocale(), report.entries);
  const mainRows = rows.filter(({ name }) => name === 'morning' || name === 'evening');

  return (
    <Surface title={t('report.periodsTitle')}>
      <Columns>
        {mainRows.map((row) => (
          <MeanTile key={row.name} row={row} />
        ))}
      </Columns>
      <View>
        {rows
          .filter((row) => !mainRows.includes(row))
          .map((row) => (
            <ThemedText key={row.name} variant="secondary" color="textMuted">
              {t('common.labelled', { label: row.label, value: describeGroup(t, row) })}
            </ThemedText>
          ))}
      </View>
    </Surface>
  );
}

function PainComparisons({ report, chosenTag, onTagChange }: CompareSectionProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const options = listPainOptions(useLocale().language, report.customOptions);
  const tag = resolveTag(options, chosenTag);
  const contextRows = compareContexts(options, report.entries);

  return (
    <>
      <PeriodsCard report={report} />
      <Surface
        title={t('report.tagTitle')}
        accessory={
          <SelectButton
            title={t('report.compareBy')}
            options={listPainTags(options, report.entries)}
            getLabel={(option) => getTagLabel(options, option)}
            value={tag}
            onSelect={onTagChange}
          />
        }
        style={!isLargeText && styles.tagCard}
      >
        <Columns>
          {listTagRows(t, options, report.days, tag).map((row) => (
            <MeanTile key={row.label} row={row} />
          ))}
        </Columns>
        <ThemedText variant="caption" color="textMuted">
          {t('report.tagRule', { tag: getTagLabel(options, tag) })}
        </ThemedText>
      </Surface>
      {contextRows.length > 0 && (
        <Surface title={t('report.contextsTitle')}>
          {contextRows.map((row) => (
            <MeanBar key={row.label} row={row} />
          ))}
        </Surface>
      )}
    </>
  );
}

export function CompareSection(props: CompareSectionProps): ReactNode {
  return (
    <>
      {props.report.entries.length > 0 && <PainComparisons {...props} />}
      <TwoDaysCard report={props.report} />
    </>
  );
}

// Beside the title, the select button brings its own vertical padding.
const styles = StyleSheet.create({ tagCard: { paddingTop: spacing.sm, gap: spacing.sm } });
