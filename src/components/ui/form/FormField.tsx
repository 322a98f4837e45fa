import { type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { ErrorText } from '../ErrorText';
import { ScrollToFieldContext } from './FormScrollView';

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export interface InputState {
  hasError: boolean;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>;
  name: Name;
  children: (field: FieldProps<FieldPathValue<Values, Name>>, inputState: InputState) => ReactNode;
}

/** Connects an input to the form, and shows its error under it. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name>): ReactNode {
  const scrollToField = useContext(ScrollToFieldContext);
  const viewRef = useRef<View>(null);
  const [focusCount, setFocusCount] = useState(0);
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref: registerElement } = field;
  const errorMessage = fieldState.error?.message;

  // After a failed submit, react-hook-form calls focus() on the first invalid field.
  useEffect(() => {
    registerElement({ focus: () => setFocusCount((count) => count + 1) });
  });

  // The field is measured once its error has been rendered.
  useEffect(() => {
    if (focusCount > 0) scrollToField?.(viewRef.current);
  }, [focusCount, scrollToField]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {children({ value, onChange }, { hasError: errorMessage !== undefined })}
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
