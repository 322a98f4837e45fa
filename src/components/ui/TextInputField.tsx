import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { InputBox, type InputBoxProps } from './InputBox';
import { ThemedText } from './ThemedText';

export interface TextInputFieldProps extends Omit<InputBoxProps, 'value' | 'defaultValue'> {
  label: string;
  /** Keeps `label` for screen readers only, where a heading or placeholder already names it. */
  isLabelHidden?: boolean;
  /** Read once. Change the `key` to replace the text. */
  initialValue?: string;
}

/** Uncontrolled and without `maxLength`: either would break Japanese IME composition on iOS. */
export function TextInputField({
  label,
  isLabelHidden = false,
  initialValue,
  ...inputProps
}: TextInputFieldProps): ReactNode {
  const [defaultValue] = useState(initialValue);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <ThemedText variant="bodyStrong">{label}</ThemedText>}
      <InputBox
        aria-label={label}
        defaultValue={defaultValue}
        {...inputProps}
        style={[inputProps.multiline && styles.multiline, inputProps.style]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  // Longer text scrolls inside the box, which keeps the cursor above the keyboard on small phones.
  multiline: { minHeight: 96, maxHeight: 150, textAlignVertical: 'top' },
});
