import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/ui/useIsLargeText';
import { type IntegerRange, parseInteger, stepInteger } from '@/lib/forms/integer';
import { spacing } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { Row } from './Row';
import { ThemedText } from './ThemedText';

export interface NumberInputProps extends InputBoxProps {
  label: string;
  hint?: string;
  /** Adds − and + buttons that stay within the range. Typed text is never limited. */
  stepRange?: IntegerRange;
  /** The units that can follow the number from which the buttons step. */
  units?: readonly string[];
  value: string;
  onChangeText: (text: string) => void;
}

export function NumberInput({
  label,
  hint,
  stepRange,
  units,
  ...inputProps
}: NumberInputProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  function renderStepButton(step: 1 | -1): ReactNode {
    if (!stepRange) return null;
    const nextValue = stepInteger(parseInteger(inputProps.value, units), step, stepRange);
    return (
      <IconButton
        isOutlined
        icon={step > 0 ? 'add' : 'remove'}
        label={t(step > 0 ? 'common.increase' : 'common.decrease', { label })}
        onPress={() => inputProps.onChangeText(String(nextValue))}
      />
    );
  }

  return (
    <Row layout="wrap">
      <View style={[styles.label, isLargeText && styles.fullWidth]}>
        <ThemedText variant="bodyStrong">{label}</ThemedText>
        {hint !== undefined && (
          <ThemedText variant="caption" color="textMuted">
            {hint}
          </ThemedText>
        )}
      </View>
      <Row style={[styles.controls, isLargeText && styles.fullWidth]}>
        {renderStepButton(-1)}
        <InputBox aria-label={label} inputMode="numeric" {...inputProps} style={styles.input} />
        {renderStepButton(1)}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexBasis: 64 },
  controls: { flexBasis: 176, gap: spacing.sm },
  fullWidth: { flexBasis: '100%' },
  input: { flex: 1, minWidth: 0, paddingHorizontal: spacing.xs, textAlign: 'center' },
});
