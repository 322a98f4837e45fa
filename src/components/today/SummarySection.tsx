import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/context/LocaleProvider';
import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { getDayQueries } from '@/lib/queries/dayQueries';
import type { DaySummary } from '@/lib/summary/daySummaries';
import {
  listSleepTimes,
  listSummaryFigures,
  listSummaryNotes,
} from '@/lib/summary/describeSummary';
import type { LocalDate } from '@/lib/time/timestamp';
import { spacing } from '@/theme/metrics';

import { Icon } from '../ui/Icon';
import { LabelledValue } from '../ui/LabelledValue';
import { ListRow } from '../ui/ListRow';
import { QuerySection } from '../ui/QuerySection';
import { Row } from '../ui/Row';
import { Surface } from '../ui/Surface';
import { Touchable } from '../ui/Touchable';
import type { DaySectionProps } from './daySectionProps';

/** More figures than this are laid out in three columns. */
const MAX_FIGURES_IN_ROW = 4;

interface SummaryCardProps {
  date: LocalDate;
  summary: DaySummary | null;
}

function SummaryCard({ date, summary }: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useLocale();
  const openEditor = (): void => router.navigate({ pathname: '/summary', params: { date } });

  if (!summary) {
    return (
      <Surface isList isTinted>
        <ListRow
          icon="moon-outline"
          title={t('summary.title')}
          subtitle={t('summary.emptyMessage')}
          onPress={openEditor}
        />
      </Surface>
    );
  }

  const figures = [
    ...(summary.sleepMinutes === null ? listSleepTimes(t, formatter, summary) : []),
    ...listSummaryFigures(t, formatter, summary),
  ];
  const notes = listSummaryNotes(t, summary);
  const spokenItems = [...figures, ...notes].map(({ label, value }) => `${label} ${value}`);

  return (
    <Touchable aria-label={[t('summary.title'), ...spokenItems].join(', ')} onPress={openEditor}>
      <Surface
        isTinted
        title={t('summary.title')}
        accessory={<Icon name="chevron-forward" color="textMuted" size={20} />}
      >
        {figures.length > 0 && (
          <Row layout="wrap" style={styles.figures}>
            {figures.map((figure) => (
              <View
                key={figure.label}
                style={[styles.figure, figures.length > MAX_FIGURES_IN_ROW && styles.gridCell]}
              >
                <LabelledValue {...figure} />
              </View>
            ))}
          </Row>
        )}
        {notes.map((note) => (
          <LabelledValue key={note.label} variant="body" numberOfLines={2} {...note} />
        ))}
      </Surface>
    </Touchable>
  );
}

export function SummarySection({ date, isLaterDay }: DaySectionProps): ReactNode {
  const { t } = useTranslation();
  const result = useDatabaseQuery(getDayQueries(date).summary);

  return (
    <QuerySection title={t('summary.title')} result={result}>
      {(summary) =>
        (summary !== null || !isLaterDay) && <SummaryCard date={date} summary={summary} />
      }
    </QuerySection>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: spacing.lg },
  figure: { minWidth: '16%', maxWidth: '100%' },
  gridCell: { minWidth: '29%' },
});
