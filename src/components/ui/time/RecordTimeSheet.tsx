import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { resolveRecordTime } from '@/lib/time/recordTime';
import type { ClockTime, LocalDate, Timestamp } from '@/lib/time/timestamp';
import { closeDialog } from '@/stores/dialogStore';

import { Button } from '../Button';
import { DialogLayout } from '../dialog/DialogLayout';
import { ErrorSlot } from '../ErrorSlot';
import { TimePicker } from './TimePicker';

interface RecordTimeSheetProps extends PropsWithChildren {
  title: string;
  date: LocalDate;
  initialTime: ClockTime;
  /** The time being changed, when the record has one. */
  original?: Timestamp;
  onSelect: (timestamp: Timestamp) => void;
}

/** Picks a time on `date`, under its `children`. It refuses a time that has not occurred. */
export function RecordTimeSheet({
  title,
  children,
  date,
  initialTime,
  original,
  onSelect,
}: RecordTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [time, setTime] = useState(initialTime);
  const resolved = resolveRecordTime(clock, date, time, original);

  function confirmTime(): void {
    if (!('timestamp' in resolved)) return;
    closeDialog();
    onSelect(resolved.timestamp);
  }

  return (
    <DialogLayout
      placement="sheet"
      title={title}
      actions={
        <>
          <ErrorSlot
            message={'errorCode' in resolved ? t(`time.errors.${resolved.errorCode}`) : undefined}
            possibleMessages={[t('time.errors.future'), t('time.errors.skipped')]}
          />
          <Button
            label={t('common.set')}
            disabled={'errorCode' in resolved}
            onPress={confirmTime}
          />
        </>
      }
    >
      {children}
      <TimePicker value={time} onChange={setTime} />
    </DialogLayout>
  );
}
