import { useMemo, type ComponentProps } from 'react';

import { SelectField } from '@/shared/ui';

import { useCustomerOptions } from '../hooks/useCustomerOptions';

interface CustomerSelectProps extends Omit<ComponentProps<typeof SelectField<string>>, 'options'> {
  excludedId?: string;
}

export function CustomerSelect({ excludedId, ...fieldProps }: CustomerSelectProps) {
  const allOptions = useCustomerOptions();
  const options = useMemo(
    () => allOptions.filter(({ value }) => value !== excludedId),
    [allOptions, excludedId],
  );

  return <SelectField icon="person-outline" {...fieldProps} options={options} />;
}
