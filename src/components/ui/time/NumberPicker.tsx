import { Picker } from '@react-native-picker/picker';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import { radius, spacing } from '@/theme/metrics';
import { getTextStyle } from '@/theme/typography';

import { ThemedText } from '../ThemedText';

interface NumberPickerProps {
  label: string;
  /** The options are the integers from 0 to `optionCount - 1`. */
  optionCount: number;
  getLabel: (option: number) => string;
  value: number;
  onChange: (value: number) => void;
}

/** A wheel on iOS, and a field that opens a list on Android. */
export function NumberPicker({
  label,
  optionCount,
  getLabel,
  value,
  onChange,
}: NumberPickerProps): ReactNode {
  const colors = useColors();
  const { language } = useLocale();
  const { fontFamily, fontSize } = getTextStyle('lead', language, label);
  const textStyle = { fontFamily, fontSize, color: colors.text };

  return (
    <View style={styles.field}>
      <ThemedText variant="secondary" color="textMuted">
        {label}
      </ThemedText>
      <View style={[styles.frame, { borderColor: colors.controlBorder }]}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(_, index) => onChange(index)}
          dropdownIconColor={colors.text}
          itemStyle={textStyle}
          style={[styles.picker, textStyle, { backgroundColor: colors.surface }]}
        >
          {Array.from({ length: optionCount }, (_, option) => (
            <Picker.Item key={option} value={option} label={getLabel(option)} />
          ))}
        </Picker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  frame: {
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  picker: { minHeight: 56, borderWidth: 0 },
});
