import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

export interface FormBinding<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
}

/** Returns the props that bind a field to a form. `ref` lets the form focus an invalid input. */
export function useFormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>(
  binding: FormBinding<Values, Name, Output>,
) {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState: { error },
  } = useController(binding);

  return { value, onChange, onBlur, ref, error: error?.message };
}
