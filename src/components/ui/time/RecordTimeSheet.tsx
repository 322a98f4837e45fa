import { type PropsWithChildren, type ReactNode, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/context/ServicesProvider';
import { resolveRecordTime } from '@/lib/time/recordTime';
import type { ClockTime, LocalDate, Timestamp } from '@/lib/time/timestamp';
import { closeDialog } from '@/stores/dialogStore';

import { Button } from '../Button';
import { DialogLayout } from '../dialog/DialogLayout';
import { ErrorSlot } from '../ErrorSlot';
import { TimePicker } from './TimePicker';

const CLOCK_POLL_INTERVAL_MS = 1000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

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
  const errorCode = useSyncExternalStore(subscribeToClock, () => {
    const resolved = resolveRecordTime(clock, date, time, original);
    return 'errorCode' in resolved ? resolved.errorCode : undefined;
  });

  function confirmTime(): void {
    const resolved = resolveRecordTime(clock, date, time, original);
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
            message={errorCode && t(`time.errors.${errorCode}`)}
            possibleMessages={[t('time.errors.future'), t('time.errors.skipped')]}
          />
          <Button
            label={t('common.set')}
            disabled={errorCode !== undefined}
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
