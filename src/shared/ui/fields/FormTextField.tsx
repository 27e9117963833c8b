import type { FieldPath, FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { useFormField, type FormBinding } from './useFormField';

export function FormTextField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  ...textFieldProps
}: FormBinding<Values, Name, Output> & Omit<TextFieldProps, 'value' | 'onChange'>) {
  const field = useFormField({ control, name });

  return <TextField {...field} {...textFieldProps} error={field.error ?? textFieldProps.error} />;
}
