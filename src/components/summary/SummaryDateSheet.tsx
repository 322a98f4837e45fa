import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabaseQuery } from '@/hooks/database/useDatabaseQuery';
import { getDayQueries } from '@/lib/queries/dayQueries';
import type { LocalDate } from '@/lib/time/timestamp';

import { DialogButton } from '../ui/dialog/DialogButton';
import { DialogLayout } from '../ui/dialog/DialogLayout';
import { ErrorText } from '../ui/ErrorText';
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

  return (
    <DialogLayout
      placement="sheet"
      title={t('summary.dateTitle')}
      actions={
        <DialogButton label={t('common.set')} disabled={isTaken} onPress={() => onChange(date)} />
      }
    >
      {/* Above the stepper, which then stays under the finger as the message comes and goes. */}
      {isTaken && <ErrorText message={t('editor.errors.dateTaken')} />}
      <DateStepper value={date} onChange={setDate} />
    </DialogLayout>
  );
}
