import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useLocale } from '@/context/LocaleProvider';
import type { LocalDate } from '@/lib/time/timestamp';
import { selectDate } from '@/stores/dateStore';

import { ListRow } from '../ui/ListRow';

/** A row that opens `date` on Today. */
export function DayLink({ date, text }: { date: LocalDate; text?: string }): ReactNode {
  const { formatDate } = useLocale();

  return (
    <ListRow
      title={formatDate(date, 'medium')}
      subtitle={text}
      onPress={() => {
        selectDate(date);
        router.navigate('/');
      }}
    />
  );
}
