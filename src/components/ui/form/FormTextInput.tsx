import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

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
  return (
    <FormField control={control} name={name}>
      {({ value, onChange }, inputState) => (
        <TextInputField
          {...inputProps}
          {...inputState}
          initialValue={value}
          onChangeText={(text) => onChange(text as typeof value)}
        />
      )}
    </FormField>
  );
}
