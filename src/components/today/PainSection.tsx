import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import type { PainEntry } from '@/lib/pain/painEntries';
import { getDayQueries } from '@/lib/queries/dayQueries';

import { DividedList } from '../ui/DividedList';
import { EmptyState } from '../ui/EmptyState';
import { QuerySection } from '../ui/QuerySection';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import type { DaySectionProps } from './daySectionProps';
import { PainEntryListItem } from './PainEntryListItem';

function PainEntriesCard({ entries }: { entries: PainEntry[] }): ReactNode {
  const { t } = useTranslation();

  if (entries.length === 0) {
    return <EmptyState title={t('today.emptyTitle')} message={t('today.emptyMessage')} />;
  }
  return (
    <Surface
      isList
      title={t('today.painTitle')}
      accessory={
        <ThemedText variant="secondary" color="textMuted">
          {t('units.entries', { count: entries.length })}
        </ThemedText>
      }
    >
      <DividedList>
        {entries.map((entry) => (
          <PainEntryListItem key={entry.id} entry={entry} />
        ))}
      </DividedList>
    </Surface>
  );
}

export function PainSection({ date, isLaterDay }: DaySectionProps): ReactNode {
  const { t } = useTranslation();
  const result = useDatabaseQuery(getDayQueries(date).pain);

  return (
    <QuerySection hasSpinner title={t('today.painTitle')} result={result}>
      {(entries) => (entries.length > 0 || !isLaterDay) && <PainEntriesCard entries={entries} />}
    </QuerySection>
  );
}
