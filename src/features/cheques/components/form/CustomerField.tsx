import { useMemo } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatBalance } from '@/features/entries';
import { useLedger } from '@/shared/outbox';
import { Avatar, FormField, SelectField } from '@/shared/ui';

import type { ChequeFormInput } from '../../model/chequeForm';

/** Lists the largest balances first, as the Ledger does, and archived customers last. */
export function CustomerField() {
  const { t } = useTranslation(['cheques', 'common']);
  const { control } = useFormContext<ChequeFormInput>();
  const { customers } = useLedger();
  const formatBalance = useFormatBalance();
  const options = useMemo(
    () =>
      [...customers]
        .sort(
          (first, second) =>
            Number(first.archived) - Number(second.archived) || second.balance - first.balance,
        )
        .map((customer) => ({
          value: customer.id,
          label: customer.name,
          description: formatBalance(customer.balance),
          keywords: customer.phoneE164 ?? undefined,
          leading: <Avatar name={customer.name} />,
        })),
    [customers, formatBalance],
  );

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
