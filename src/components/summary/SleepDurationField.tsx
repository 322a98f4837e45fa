import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DurationInput } from '@/lib/summary/summaryForm';

import type { FieldProps, InputState } from '../ui/form/FormField';
import { NumberInput } from '../ui/NumberInput';

interface SleepDurationFieldProps extends FieldProps<DurationInput> {
  inputState: InputState;
}

export function SleepDurationField({
  value,
  onChange,
  inputState,
}: SleepDurationFieldProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <NumberInput
        {...inputState}
        label={t('summary.sleepHours')}
        value={value.hours}
        onChangeText={(hours) => onChange({ ...value, hours })}
      />
      <NumberInput
        {...inputState}
        label={t('summary.sleepMinutes')}
        value={value.minutes}
        onChangeText={(minutes) => onChange({ ...value, minutes })}
      />
    </>
  );
}
