import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateLabels } from '@/hooks/time/useDateLabels';
import { getLocalDate, type Timestamp } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';
import { openDialog } from '@/stores/dialogStore';

import { ListRow } from '../ListRow';
import { Surface } from '../Surface';
import { DateTimeSheet } from '../time/DateTimeSheet';
import type { FieldProps } from './FormField';

/** Tinted when the date is not today, so that a backdated record is noticed before it is saved. */
export function DateTimeField({ value, onChange }: FieldProps<Timestamp>): ReactNode {
  const { t } = useTranslation();
  const { getTimestampLabel } = useDateLabels();
  const today = useToday();

  return (
    <Surface isList isTinted={getLocalDate(value) !== today}>
      <ListRow
        icon="time-outline"
        title={getTimestampLabel(value)}
        actionLabel={t('common.change')}
        onPress={() => openDialog(<DateTimeSheet value={value} onChange={onChange} />)}
      />
    </Surface>
  );
}
