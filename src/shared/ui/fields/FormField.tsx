import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { useFormField, type FormBinding } from './useFormField';

interface FormFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
  Output,
> extends FormBinding<Values, Name, Output> {
  render: (field: ReturnType<typeof useFormField<Values, Name, Output>>) => ReactNode;
}

/** Binds any field of the kit to react-hook-form: spread the argument of `render` onto it. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  render,
}: FormFieldProps<Values, Name, Output>) {
  return render(useFormField({ control, name }));
}
