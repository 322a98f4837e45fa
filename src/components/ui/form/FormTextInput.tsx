import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { useColors } from '@/context/ColorsProvider';

import { TextInputField, type TextInputFieldProps } from '../TextInputField';
import { FormField } from './FormField';

interface FormTextInputProps<Values extends FieldValues> extends TextInputFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextInput<Values extends FieldValues>({
  control,
  name,
  ...inputProps
}: FormTextInputProps<Values>): ReactNode {
  // When its colour or size changes, React Native resets an uncontrolled input to `defaultValue`.
  // Remounting it makes the current text the default.
  const styleKey = `${useColors().text}-${useWindowDimensions().fontScale}`;

  return (
    <FormField control={control} name={name}>
      {({ value, onChange }, inputState) => (
        <TextInputField
          key={styleKey}
          {...inputProps}
          {...inputState}
          initialValue={value}
          onChangeText={(text) => {
            onChange(text as typeof value);
            inputProps.onChangeText?.(text);
          }}
        />
      )}
    </FormField>
  );
}
