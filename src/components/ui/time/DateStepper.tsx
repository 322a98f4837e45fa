import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDateLabels } from '@/hooks/time/useDateLabels';
import { stepDate } from '@/lib/time/calendar';
import type { LocalDate } from '@/lib/time/timestamp';
import { useToday } from '@/stores/dateStore';

import type { FieldProps } from '../form/FormField';
import { LiveText } from '../LiveText';
import { StepperRow } from '../StepperRow';

/** Steps through today and the days before it. */
export function DateStepper({ value, onChange }: FieldProps<LocalDate>): ReactNode {
  const { t } = useTranslation();
  const { getRelativeLabel } = useDateLabels();
  const today = useToday();

  return (
    <StepperRow
      previousLabel={t('time.previousDay')}
      nextLabel={t('time.nextDay')}
      hasNext={value < today}
      onStep={(step) => onChange(stepDate(value, step, today))}
    >
      <LiveText variant="bodyStrong" align="center">
        {getRelativeLabel(value)}
      </LiveText>
    </StepperRow>
  );
}
