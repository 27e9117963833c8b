import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ContactPickerButton, type PickedContact } from '@/features/contacts';
import { parsePhone } from '@/shared/lib/phone';
import { useLedger } from '@/shared/outbox';
import { Card, FormField, FormTextField, PhoneField, type PhoneValue } from '@/shared/ui';

import {
  findCustomerByName,
  findCustomerByPhone,
  type CustomerFormInput,
} from '../../model/customerForm';

const FILL_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The name and phone, each with a warning when another customer already has it. */
export function ContactFields({ customerId }: { customerId: string | undefined }) {
  const { t } = useTranslation(['ledger', 'common']);
  const { control, setFocus, setValue } = useFormContext<CustomerFormInput>();
  const [name, phone] = useWatch({ control, name: ['name', 'phoneE164'] });
  const { customers } = useLedger();
  // Kept from the first render, or a new customer would be its own duplicate while it is saved.
  const [otherCustomers] = useState(() => customers.filter(({ id }) => id !== customerId));
  const nameDuplicate = findCustomerByName(otherCustomers, name);
  const phoneDuplicate = findCustomerByPhone(otherCustomers, parsePhone(phone.text, phone.country));

  function fillPhone(value: PhoneValue) {
    setValue('phoneE164', value, FILL_OPTIONS);
  }

  /** An existing customer keeps their name. A new one never keeps an earlier contact's number. */
  function fillContact(contact: PickedContact) {
    const isNew = customerId === undefined;
    if (isNew && contact.name) setValue('name', contact.name, FILL_OPTIONS);
    if (isNew || contact.phone) fillPhone(contact.phone ?? { ...phone, text: '' });
  }

  return (
    <Card>
      <ContactPickerButton onPickContact={fillContact} onPickPhone={fillPhone} />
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
