import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import type { SleepTimes } from '@/lib/summary/sleep';
import { BLANK_DURATION, getSleepMinutes, type SummaryForm } from '@/lib/summary/summaryForm';
import { addDaysToDate } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { guardLastTouch } from '@/stores/touchGuardStore';

import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { FormField } from '../ui/form/FormField';
import { HeaderButton } from '../ui/HeaderButton';
import { Surface } from '../ui/Surface';
import { SleepDurationField } from './SleepDurationField';
import { SleepTimeField } from './SleepTimeField';
import { SleepTotal } from './SleepTotal';

interface SleepFieldsProps {
  form: UseFormReturn<SummaryForm>;
  date: LocalDate;
  /** The times of the latest earlier night that has both. */
  lastTimes: SleepTimes;
}

export function SleepFields({ form, date, lastTimes }: SleepFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useLocale();
  const isLargeText = useIsLargeText();
  const { control, setValue, clearErrors } = form;
  const [bedtime, wakeTime, sleepOverride] = useWatch({
    control,
    name: ['bedtime', 'wakeTime', 'sleepOverride'],
  });
  const isBlank = bedtime === null && wakeTime === null && sleepOverride === null;

  function toggleOverride(): void {
    guardLastTouch();
    setValue('sleepOverride', sleepOverride ? null : BLANK_DURATION, { shouldDirty: true });
    clearErrors('sleepOverride');
  }

  function copyLastTimes(): void {
    // In large text this button is taller than the total, so the next one moves up.
    guardLastTouch();
    setValue('bedtime', lastTimes.bedtime, { shouldDirty: true });
    setValue('wakeTime', lastTimes.wakeTime, { shouldDirty: true });
  }

  const overrideButton = (
    <HeaderButton
      label={t(sleepOverride ? 'summary.useTimes' : 'summary.enterDuration')}
      onPress={toggleOverride}
    />
  );
  const lastRow =
    isBlank && lastTimes.bedtime && lastTimes.wakeTime ? (
      <Button
        variant="outlined"
        icon="repeat"
        label={t('summary.lastTimes', {
          bedtime: formatTime(lastTimes.bedtime),
          wakeTime: formatTime(lastTimes.wakeTime),
        })}
        onPress={copyLastTimes}
      />
    ) : (
      <SleepTotal minutes={getSleepMinutes({ bedtime, wakeTime, sleepOverride })} />
    );

  return (
    <Surface
      title={t('summary.fields.sleep')}
      subtitle={t('summary.night', {
        previous: formatDate(addDaysToDate(date, -1), 'weekday'),
        current: formatDate(date, 'weekday'),
      })}
      accessory={!isLargeText && overrideButton}
    >
      <Columns>
        {(['bedtime', 'wakeTime'] as const).map((name) => (
          <FormField key={name} control={control} name={name}>
            {(field) => <SleepTimeField {...field} name={name} lastTime={lastTimes[name]} />}
          </FormField>
        ))}
      </Columns>
      {sleepOverride && (
        <FormField control={control} name="sleepOverride">
          {({ onChange }, inputState) => (
            <SleepDurationField value={sleepOverride} onChange={onChange} inputState={inputState} />
          )}
        </FormField>
      )}
      {lastRow}
      {isLargeText && overrideButton}
    </Surface>
  );
}
