import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PainEntry } from '@/lib/pain/painEntries';

import { DividedList } from '../ui/DividedList';
import { EmptyState } from '../ui/EmptyState';
import { Surface } from '../ui/Surface';
import { ThemedText } from '../ui/ThemedText';
import { PainEntryListItem } from './PainEntryListItem';

export function PainEntriesCard({ entries }: { entries: PainEntry[] }): ReactNode {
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
