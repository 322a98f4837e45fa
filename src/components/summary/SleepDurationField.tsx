import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { createDurationInput, type DurationInput } from '@/lib/summary/summaryForm';

import type { FieldProps, InputState } from '../ui/form/FormField';
import { HeaderButton } from '../ui/HeaderButton';
import { LiveText } from '../ui/LiveText';
import { NumberInput } from '../ui/NumberInput';
import { Row } from '../ui/Row';

interface SleepDurationFieldProps extends FieldProps<DurationInput | null> {
  calculatedMinutes: number | null;
  inputState: InputState;
}

/** Shows the calculated duration while `value` is null, and otherwise the override's inputs. */
export function SleepDurationField({
  value,
  onChange,
  calculatedMinutes,
  inputState,
}: SleepDurationFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useLocale();

  if (value === null) {
    return (
      <Row layout="spread">
        <LiveText variant="bodyStrong">
          {calculatedMinutes === null ? '' : formatDuration(calculatedMinutes)}
        </LiveText>
        <HeaderButton
          label={t('summary.enterDuration')}
          onPress={() => onChange(createDurationInput(calculatedMinutes))}
        />
      </Row>
    );
  }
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
      <HeaderButton icon="refresh" label={t('summary.useTimes')} onPress={() => onChange(null)} />
    </>
  );
}
