import { createContext, type ReactNode, type Ref, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors } from '@/context/ColorsProvider';
import { useLocale } from '@/context/LocaleProvider';
import { radius, spacing } from '@/theme/metrics';
import { getTextStyle } from '@/theme/typography';

export interface InputBoxProps extends TextInputProps {
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

/** True while the enclosing form is being saved, when typed text would be lost. */
export const InputLockContext = createContext(false);

/** A `TextInput` with the app's resting, focused and error borders. */
export function InputBox({ hasError, style, ...inputProps }: InputBoxProps): ReactNode {
  const colors = useColors();
  const { language } = useLocale();
  const isLocked = useContext(InputLockContext);
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize, lineHeight } = getTextStyle(
    'body',
    language,
    inputProps.defaultValue,
  );
  const focusColor = isFocused ? colors.text : undefined;
  const highlightColor = hasError ? colors.danger : focusColor;

  return (
    <TextInput
      aria-invalid={hasError}
      readOnly={isLocked}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      // Autofill services would otherwise be offered health records.
      autoComplete="off"
      importantForAutofill="no"
      {...inputProps}
      onFocus={(event) => {
        setIsFocused(true);
        inputProps.onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        inputProps.onBlur?.(event);
      }}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.text, backgroundColor: colors.surface },
        // On iOS, a line height moves the text of a single-line input off centre.
        inputProps.multiline && { lineHeight },
        { borderColor: highlightColor ?? colors.controlBorder },
        highlightColor !== undefined && { outlineWidth: 1, outlineColor: highlightColor },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radius.input,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
