import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBusiness } from '@/shared/session';
import { AmountField, FormField } from '@/shared/ui';

import type { CustomerFormInput } from '../../model/customerForm';

export function OpeningDebtField() {
  const { t } = useTranslation('ledger');
  const { currency } = useBusiness();
  const { control } = useFormContext<CustomerFormInput>();

  return (
    <FormField
      control={control}
      name="openingDebt"
      render={(field) => (
        <AmountField
          {...field}
          currency={currency}
          label={t('customerForm.openingDebt')}
          hint={t('customerForm.openingDebtHint')}
        />
      )}
    />
  );
}
