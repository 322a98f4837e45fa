import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { listPainOptions, OPTION_GROUPS } from '@/lib/pain/painOptions';
import { listFrequentOptions, takeWithTies } from '@/lib/report/frequencies';
import type { Report } from '@/lib/report/report';
import { spacing } from '@/theme/metrics';

import { DividedList } from '../../ui/DividedList';
import { Surface } from '../../ui/Surface';
import { ThemedText } from '../../ui/ThemedText';
import { ValueRow } from '../ValueRow';

const OPTION_LIMIT = 3;

export function FrequentOptionsCard({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const options = listPainOptions(useLocale().language, report.customOptions);
  const groups = OPTION_GROUPS.map(({ name }) => ({
    name,
    frequencies: takeWithTies(listFrequentOptions(options, report.entries, name), OPTION_LIMIT),
  })).filter(({ frequencies }) => frequencies.length > 0);
  if (groups.length === 0) return null;

  return (
    <Surface title={t('report.frequentTitle')}>
      <DividedList>
        {groups.map(({ name, frequencies }) => (
          <View key={name} style={styles.list}>
            <ThemedText variant="caption" color="textMuted">
              {t(`report.tagGroups.${name}`)}
            </ThemedText>
            {frequencies.map(({ label, entryCount }) => (
              <ValueRow
                key={label}
                label={label}
                value={t('units.entries', { count: entryCount })}
              />
            ))}
          </View>
        ))}
      </DividedList>
    </Surface>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs } });
