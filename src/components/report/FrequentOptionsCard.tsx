import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePainOptions } from '@/hooks/pain/usePainOptions';
import type { PainEntry } from '@/lib/pain/painEntries';
import { OPTION_GROUPS } from '@/lib/pain/painOptions';
import { listFrequentOptions } from '@/lib/report/frequencies';

import { DividedList } from '../ui/DividedList';
import { Surface } from '../ui/Surface';
import { FrequencyList } from './FrequencyList';

const OPTION_LIMIT = 3;

export function FrequentOptionsCard({ entries }: { entries: PainEntry[] }): ReactNode {
  const { t } = useTranslation();
  const options = usePainOptions();
  const lists = OPTION_GROUPS.map(({ name }) => ({
    title: t(`report.tagGroups.${name}`),
    frequencies: listFrequentOptions(options, entries, name, OPTION_LIMIT),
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
