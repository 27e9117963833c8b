import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCustomerOptions } from '@/features/customers';
import { FormField, SelectField } from '@/shared/ui';

import type { ChequeFormInput } from '../../model/chequeForm';

export function CustomerField() {
  const { t } = useTranslation(['cheques', 'common']);
  const { control } = useFormContext<ChequeFormInput>();
  const options = useCustomerOptions();

  return (
    <FormField
      control={control}
      name="customerId"
      render={(field) => (
        <SelectField
          {...field}
          label={t('common:customer')}
          placeholder={t('form.chooseCustomer')}
          icon="person-outline"
          options={options}
        />
      )}
    />
  );
}
