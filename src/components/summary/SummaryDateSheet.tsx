import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { getDayQueries } from '@/lib/queries/dayQueries';
import type { LocalDate } from '@/lib/time/timestamp';

import { DialogButton } from '../ui/dialog/DialogButton';
import { DialogLayout } from '../ui/dialog/DialogLayout';
import { ErrorSlot } from '../ui/ErrorSlot';
import type { FieldProps } from '../ui/form/FormField';
import { DateStepper } from '../ui/time/DateStepper';

interface SummaryDateSheetProps extends FieldProps<LocalDate> {
  /** The date under which the summary being edited is stored. */
  savedDate: LocalDate | undefined;
}

export function SummaryDateSheet({ value, savedDate, onChange }: SummaryDateSheetProps): ReactNode {
  const { t } = useTranslation();
  const [date, setDate] = useState(value);
  const result = useDatabaseQuery(getDayQueries(date).summary);
  const isTaken = date !== savedDate && Boolean(result.data);
  const takenMessage = t('summary.dateTaken');

  return (
    <DialogLayout
      placement="sheet"
      title={t('summary.dateTitle')}
      actions={
        <>
          <ErrorSlot
            message={isTaken ? takenMessage : undefined}
            possibleMessages={[takenMessage]}
          />
          <DialogButton label={t('common.set')} disabled={isTaken} onPress={() => onChange(date)} />
        </>
      }
    >
      <DateStepper value={date} onChange={setDate} />
    </DialogLayout>
  );
}
