import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parsePhone } from '@/shared/lib/phone';
import { useLedger } from '@/shared/outbox';
import { Card, FormField, FormTextField, PhoneField } from '@/shared/ui';

import {
  findCustomerByName,
  findCustomerByPhone,
  type CustomerFormInput,
} from '../../model/customerForm';

/** The name and phone, each with a warning when another customer already has it. */
export function ContactFields({ customerId }: { customerId: string | undefined }) {
  const { t } = useTranslation(['ledger', 'common']);
  const { control, setFocus } = useFormContext<CustomerFormInput>();
  const [name, phone] = useWatch({ control, name: ['name', 'phoneE164'] });
  const { customers } = useLedger();
  // Kept from the first render, or a new customer would be its own duplicate while it is saved.
  const [otherCustomers] = useState(() => customers.filter(({ id }) => id !== customerId));
  const nameDuplicate = findCustomerByName(otherCustomers, name);
  const phoneDuplicate = findCustomerByPhone(otherCustomers, parsePhone(phone.text, phone.country));

  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('common:name')}
        placeholder={t('customerForm.namePlaceholder')}
        warning={nameDuplicate && t('customerForm.duplicateName', { name: nameDuplicate.name })}
        autoFocus={customerId === undefined}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phoneE164')}
      />
      <FormField
        control={control}
        name="phoneE164"
        render={(field) => (
          <PhoneField
            {...field}
            label={t('common:phone')}
            hint={t('customerForm.phoneHint')}
            warning={
              phoneDuplicate && t('customerForm.duplicatePhone', { name: phoneDuplicate.name })
            }
          />
        )}
      />
    </Card>
  );
}
