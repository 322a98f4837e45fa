import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { addDaysToDate } from '@/lib/time/calendar';
import { selectDate, useDateStore } from '@/stores/dateStore';
import { guardLastTouch } from '@/stores/touchGuardStore';

import { ListRow } from '../ui/ListRow';
import { Surface } from '../ui/Surface';

/** After midnight, the summary and exercises being recorded often belong to the previous day. */
export function PreviousDayLink(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { today, selectedDate, isAfterMidnight } = useDateStore();
  if (!isAfterMidnight || selectedDate !== today) return null;

  const yesterday = addDaysToDate(today, -1);
  return (
    <Surface isList>
      <ListRow
        icon="arrow-undo-outline"
        color="primary"
        title={t('today.stillFinishing', { weekday: formatDate(yesterday, 'weekday') })}
        onPress={() => {
          guardLastTouch();
          selectDate(yesterday);
        }}
      />
    </Surface>
  );
}
