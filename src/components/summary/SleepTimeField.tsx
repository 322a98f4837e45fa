import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import type { ClockTime } from '@/lib/time/timestamp';
import { openDialog } from '@/stores/dialogStore';
import { radius, spacing } from '@/theme/metrics';

import type { FieldProps } from '../ui/form/FormField';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { TimeSheet } from '../ui/time/TimeSheet';
import { Touchable } from '../ui/Touchable';

/** `pickerStart` is where the picker opens without a `lastTime`. */
const FIELDS = {
  bedtime: { icon: 'moon-outline', pickerStart: '22:00' },
  wakeTime: { icon: 'sunny-outline', pickerStart: '07:00' },
} as const;

interface SleepTimeFieldProps extends FieldProps<ClockTime | null> {
  name: keyof typeof FIELDS;
  lastTime: ClockTime | null;
}

export function SleepTimeField({
  name,
  lastTime,
  value,
  onChange,
}: SleepTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatTime } = useLocale();
  const { icon, pickerStart } = FIELDS[name];
  const label = t(`summary.fields.${name}`);
  const valueLabel = value ? formatTime(value) : t('summary.setTime');

  return (
    <View style={styles.field}>
      <ThemedText aria-hidden variant="secondary" color="textMuted">
        {label}
      </ThemedText>
      <Touchable
        aria-label={`${label}, ${valueLabel}`}
        onPress={() =>
          openDialog(
            <TimeSheet
              title={label}
              initialTime={value ?? lastTime ?? pickerStart}
              isClearable={value !== null}
              onChange={onChange}
            />,
          )
        }
        style={[styles.box, { borderColor: colors.controlBorder }]}
      >
        <Icon name={icon} color="primary" size={20} />
        <ThemedText
          variant={value ? 'bodyStrong' : 'body'}
          color={value ? 'text' : 'textMuted'}
          style={styles.value}
        >
          {valueLabel}
        </ThemedText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radius.input,
  },
  value: { flex: 1 },
});
