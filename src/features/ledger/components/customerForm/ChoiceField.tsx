import { useFormContext } from 'react-hook-form';

import { FieldFrame, FormField, SegmentedControl } from '@/shared/ui';

import type { CustomerFormInput } from '../../model/customerForm';

type ChoiceName = 'language' | 'tone' | 'limitMode' | 'termStart';

interface ChoiceFieldProps {
  name: ChoiceName;
  label: string;
  hint?: string;
  options: { value: CustomerFormInput[ChoiceName]; label: string }[];
}

export function ChoiceField({ name, label, hint, options }: ChoiceFieldProps) {
  const { control } = useFormContext<CustomerFormInput>();

  return (
    <FieldFrame label={label} hint={hint}>
      <FormField
        control={control}
        name={name}
        render={(field) => (
          <SegmentedControl {...field} accessibilityLabel={label} options={options} />
        )}
      />
    </FieldFrame>
  );
}
