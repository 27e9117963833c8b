import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBusiness, useToday } from '@/shared/session';
import { AmountField, DateField, FormField } from '@/shared/ui';

import type { CustomerFormInput } from '../../model/customerForm';

export function OpeningDebtField() {
  const { t } = useTranslation('ledger');
  const { currency } = useBusiness();
  const today = useToday();
  const { control } = useFormContext<CustomerFormInput>();
  const hasDebt = useWatch({ control, name: 'openingDebt' }).trim() !== '';

  return (
    <>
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
      {hasDebt && (
        <FormField
          control={control}
          name="openingDebtDate"
          render={(field) => (
            <DateField
              {...field}
              label={t('customerForm.openingDebtDate')}
              today={today}
              maximumDate={today}
            />
          )}
        />
      )}
    </>
  );
}
