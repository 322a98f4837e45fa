import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClockTime } from '@/lib/time/timestamp';

import { DialogButton } from '../dialog/DialogButton';
import { DialogLayout } from '../dialog/DialogLayout';
import { TimePicker } from './TimePicker';

interface TimeSheetProps {
  title: string;
  initialTime: ClockTime;
  isClearable: boolean;
  onChange: (time: ClockTime | null) => void;
}

export function TimeSheet({
  title,
  initialTime,
  isClearable,
  onChange,
}: TimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [time, setTime] = useState(initialTime);

  return (
    <DialogLayout
      placement="sheet"
      title={title}
      actions={
        <>
          <DialogButton label={t('common.set')} onPress={() => onChange(time)} />
          {isClearable && (
            <DialogButton
              variant="outlined"
              label={t('common.clear')}
              onPress={() => onChange(null)}
            />
          )}
        </>
      }
    >
      <TimePicker value={time} onChange={setTime} />
    </DialogLayout>
  );
}
