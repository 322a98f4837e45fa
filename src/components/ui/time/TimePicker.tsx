import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { type ClockTime, createClockTime, parseClockTime } from '@/lib/time/timestamp';

import { Columns } from '../Columns';
import { NumberPicker } from './NumberPicker';

interface TimePickerProps {
  value: ClockTime;
  onChange: (value: ClockTime) => void;
}

export function TimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatHour } = useLocale();
  const { hour, minute } = parseClockTime(value);

  return (
    <Columns isCompact>
      <NumberPicker
        label={t('time.hour')}
        optionCount={24}
        getLabel={formatHour}
        value={hour}
        onChange={(nextHour) => onChange(createClockTime(nextHour, minute))}
      />
      <NumberPicker
        label={t('time.minute')}
        optionCount={60}
        getLabel={(option) => String(option).padStart(2, '0')}
        value={minute}
        onChange={(nextMinute) => onChange(createClockTime(hour, nextMinute))}
      />
    </Columns>
  );
}
