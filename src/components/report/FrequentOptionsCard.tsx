import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PainEntry } from '@/lib/pain/painEntries';
import { listFrequentOptions, OPTION_GROUPS } from '@/lib/report/frequencies';

import { DividedList } from '../ui/DividedList';
import { Surface } from '../ui/Surface';
import { FrequencyList } from './FrequencyList';

const OPTION_LIMIT = 3;

export function FrequentOptionsCard({ entries }: { entries: PainEntry[] }): ReactNode {
  const { t } = useTranslation();
  const lists = OPTION_GROUPS.map((group) => ({
    title: t(`report.tagGroups.${group}`),
    frequencies: listFrequentOptions(t, entries, group, OPTION_LIMIT),
  })).filter(({ frequencies }) => frequencies.length > 0);
  if (lists.length === 0) return null;

  return (
    <Surface title={t('report.frequentTitle')}>
      <DividedList>
        {lists.map((list) => (
          <FrequencyList key={list.title} {...list} />
        ))}
      </DividedList>
    </Surface>
  );
}
