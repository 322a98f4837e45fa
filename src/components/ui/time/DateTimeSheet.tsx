import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { getTimestampAgo } from '@/lib/time/recordTime';
import { getClockTime, getLocalDate, type Timestamp } from '@/lib/time/timestamp';
import { closeDialog } from '@/stores/dialogStore';

import { Chip } from '../Chip';
import { Divider } from '../Divider';
import type { FieldProps } from '../form/FormField';
import { Row } from '../Row';
import { DateStepper } from './DateStepper';
import { RecordTimeSheet } from './RecordTimeSheet';

const SHORTCUTS = [
  { minutes: 0, labelKey: 'time.now' },
  { minutes: 15, labelKey: 'time.minutesAgo' },
  { minutes: 30, labelKey: 'time.minutesAgo' },
  { minutes: 60, labelKey: 'time.hourAgo' },
] as const;

/** Changes the date and time of a record. */
export function DateTimeSheet({ value, onChange }: FieldProps<Timestamp>): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [date, setDate] = useState(getLocalDate(value));

  return (
    <RecordTimeSheet
      title={t('time.title')}
      date={date}
      initialTime={getClockTime(value)}
      original={value}
      onSelect={onChange}
    >
      <Row layout="wrap">
        {SHORTCUTS.map(({ minutes, labelKey }) => (
          <Chip
            key={minutes}
            label={t(labelKey, { minutes })}
            onPress={() => {
              closeDialog();
              onChange(getTimestampAgo(clock, minutes));
            }}
          />
        ))}
      </Row>
      <Divider />
      <DateStepper value={date} onChange={setDate} />
    </RecordTimeSheet>
  );
}
