import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { useDateLabels } from '@/hooks/time/useDateLabels';
import { addDaysToDate } from '@/lib/time/calendar';
import { changeTimestamp } from '@/lib/time/recordTime';
import { getClockTime, getLocalDate, subtractMinutes, type Timestamp } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';
import { closeDialog } from '@/stores/dialogStore';

import { Chip } from '../Chip';
import { DialogButton } from '../dialog/DialogButton';
import { DialogLayout } from '../dialog/DialogLayout';
import { Divider } from '../Divider';
import { LiveText } from '../LiveText';
import { Row } from '../Row';
import { StepperRow } from '../StepperRow';
import { TimePicker } from './TimePicker';

const SHORTCUT_MINUTES = [0, 15, 30, 60];

interface DateTimeDialogProps {
  value: Timestamp;
  onChange: (value: Timestamp) => void;
}

export function DateTimeDialog({ value, onChange }: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { getRelativeLabel } = useDateLabels();
  const today = useToday();
  const [date, setDate] = useState(getLocalDate(value));
  const [time, setTime] = useState(getClockTime(value));

  return (
    <DialogLayout title={t('time.title')}>
      <Row layout="wrap">
        {SHORTCUT_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={minutes === 0 ? t('time.now') : t('time.minutesAgo', { minutes })}
            onPress={() => {
              closeDialog();
              onChange(subtractMinutes(clock.getNow(), minutes));
            }}
          />
        ))}
      </Row>
      <Divider />
      <StepperRow
        previousLabel={t('time.previousDay')}
        nextLabel={t('time.nextDay')}
        hasNext={date < today || date < getLocalDate(value)}
        onStep={(step) => setDate(addDaysToDate(date, step))}
      >
        <LiveText variant="bodyStrong" align="center">
          {getRelativeLabel(date)}
        </LiveText>
      </StepperRow>
      <TimePicker value={time} onChange={setTime} />
      <DialogButton
        label={t('common.set')}
        onPress={() => onChange(changeTimestamp(clock, value, date, time))}
      />
    </DialogLayout>
  );
}
