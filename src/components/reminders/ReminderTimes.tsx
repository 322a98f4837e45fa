import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '@/context/LocaleProvider';
import { MAX_TIME_COUNTS, replaceTime, suggestTime } from '@/lib/reminders/reminderSettings';
import type { ClockTime } from '@/lib/time/timestamp';
import type { ReminderKind } from '@/services/reminders';
import { openDialog } from '@/stores/dialogStore';
import { showToast } from '@/stores/toastStore';

import { AddChip, Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { TimeSheet } from '../ui/time/TimeSheet';

interface ReminderTimesProps {
  kind: ReminderKind;
  times: ClockTime[];
  onChange: (times: ClockTime[]) => void;
}

export function ReminderTimes({ kind, times, onChange }: ReminderTimesProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useLocale();
  const title = t('reminders.timeTitle', { name: t(`reminders.kinds.${kind}.title`) });

  function changeTime(previousTime: ClockTime | null, nextTime: ClockTime | null): void {
    if (nextTime !== null && nextTime !== previousTime && times.includes(nextTime)) {
      return showToast({ message: t('reminders.duplicate', { time: formatTime(nextTime) }) });
    }
    onChange(replaceTime(times, previousTime, nextTime));
  }

  /** A null `time` adds one. */
  function openTimeSheet(time: ClockTime | null): void {
    openDialog(
      <TimeSheet
        title={title}
        initialTime={time ?? suggestTime(times)}
        isClearable={time !== null && times.length > 1}
        onChange={(nextTime) => changeTime(time, nextTime)}
      />,
    );
  }

  return (
    <Row layout="wrap" role="group" aria-label={title}>
      {times.map((time) => (
        <Chip key={time} label={formatTime(time)} onPress={() => openTimeSheet(time)} />
      ))}
      {times.length < MAX_TIME_COUNTS[kind] && (
        <AddChip
          label={t('reminders.add')}
          spokenLabel={t('reminders.addLabel')}
          onPress={() => openTimeSheet(null)}
        />
      )}
    </Row>
  );
}
