import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import { useServices } from '@/context/ServicesProvider';
import { useDateLabels } from '@/hooks/time/useDateLabels';
import { useIsLargeText, useIsVeryLargeText } from '@/hooks/ui/useIsLargeText';
import { PRESET_TIMES } from '@/lib/time/recordTime';
import type { LocalDate, Timestamp } from '@/lib/time/timestamp';
import { useDateStore } from '@/stores/dateStore';
import { closeDialog, openDialog } from '@/stores/dialogStore';
import { guardLastTouch } from '@/stores/touchGuardStore';
import { radius, spacing } from '@/theme/metrics';

import { Button } from '../Button';
import { DialogLayout } from '../dialog/DialogLayout';
import { ListRow } from '../ListRow';
import { Row } from '../Row';
import { RecordTimeSheet } from './RecordTimeSheet';

const ICONS = {
  morning: 'partly-sunny-outline',
  midday: 'sunny-outline',
  evening: 'cloudy-night-outline',
  bedtime: 'moon-outline',
} as const;

interface EarlierTimeSheetProps {
  /** What is being recorded. */
  name: string;
  date: LocalDate;
  onSelect: (timestamp: Timestamp) => void;
}

function EarlierTimeSheet({ name, date, onSelect }: EarlierTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isVeryLargeText = useIsVeryLargeText();
  const isLargeText = useIsLargeText();
  const { clock } = useServices();
  const { formatTime } = useLocale();
  const { getDateLabel } = useDateLabels();
  const [isPickerShown, setIsPickerShown] = useState(false);
  const title = t('time.earlierTitle', { name, date: getDateLabel(date, 'medium') });

  function showPicker(): void {
    guardLastTouch();
    setIsPickerShown(true);
  }

  if (isPickerShown) {
    return <RecordTimeSheet title={title} date={date} initialTime="12:00" onSelect={onSelect} />;
  }
  return (
    <DialogLayout
      placement="sheet"
      title={title}
      actions={<Button variant="outlined" label={t('time.another')} onPress={showPicker} />}
    >
      <Row layout="wrap" style={styles.presets}>
        {PRESET_TIMES.map((preset) => (
          <ListRow
            key={preset.name}
            icon={isLargeText ? undefined : ICONS[preset.name]}
            title={t(`time.presets.${preset.name}`)}
            subtitle={formatTime(preset.time)}
            trailing={null}
            onPress={() => {
              closeDialog();
              onSelect(clock.getTimestampAt(date, preset.time));
            }}
            style={[
              styles.preset,
              isVeryLargeText && styles.fullWidth,
              { borderColor: colors.controlBorder },
            ]}
          />
        ))}
      </Row>
    </DialogLayout>
  );
}

/**
 * Starts a record on `date`. An earlier day has no default time, so a sheet asks for one. Today,
 * `onStart` is called at once and without a time.
 */
export function startRecord(
  name: string,
  date: LocalDate,
  onStart: (timestamp?: Timestamp) => void,
): void {
  if (date >= useDateStore.getState().today) onStart();
  else openDialog(<EarlierTimeSheet name={name} date={date} onSelect={onStart} />);
}

const styles = StyleSheet.create({
  presets: { alignItems: 'stretch' },
  preset: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  fullWidth: { flexBasis: '100%' },
});
