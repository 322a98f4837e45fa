import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { calculateSleepMinutes } from '@/lib/summary/sleep';
import type { SummaryForm } from '@/lib/summary/summaryForm';
import { addDaysToDate } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';

import { Columns } from '../ui/Columns';
import { FormField } from '../ui/form/FormField';
import { Surface } from '../ui/Surface';
import { SleepDurationField } from './SleepDurationField';
import { SleepTimeField } from './SleepTimeField';

interface SleepFieldsProps {
  control: Control<SummaryForm>;
  date: LocalDate;
}

export function SleepFields({ control, date }: SleepFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const [bedtime, wakeTime] = useWatch({ control, name: ['bedtime', 'wakeTime'] });

  return (
    <Surface
      title={t('summary.fields.sleep')}
      subtitle={t('summary.night', {
        previous: formatDate(addDaysToDate(date, -1), 'weekday'),
        current: formatDate(date, 'weekday'),
      })}
    >
      <Columns>
        <FormField control={control} name="bedtime">
          {(field) => <SleepTimeField {...field} name="bedtime" />}
        </FormField>
        <FormField control={control} name="wakeTime">
          {(field) => <SleepTimeField {...field} name="wakeTime" />}
        </FormField>
      </Columns>
      <FormField control={control} name="sleepOverride">
        {(field, inputState) => (
          <SleepDurationField
            {...field}
            inputState={inputState}
            calculatedMinutes={calculateSleepMinutes({ bedtime, wakeTime })}
          />
        )}
      </FormField>
    </Surface>
  );
}
