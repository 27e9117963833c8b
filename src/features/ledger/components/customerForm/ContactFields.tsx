import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ContactPickerButton, type PickedContact } from '@/features/contacts';
import { SimilarCustomers } from '@/features/customers';
import { parsePhone } from '@/shared/lib/phone';
import { Card, FormField, FormTextField, PhoneField, type PhoneValue } from '@/shared/ui';

import type { CustomerFormInput } from '../../model/customerForm';

const FILL_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface ContactFieldsProps {
  /** The id that the customer has, or will have once saved. */
  customerId: string;
  isNew: boolean;
  onOpenCustomer: (customerId: string) => void;
}

/** The name and phone, each followed by the customers that it may duplicate. */
export function ContactFields({ customerId, isNew, onOpenCustomer }: ContactFieldsProps) {
  const { t } = useTranslation(['ledger', 'common']);
  const { control, setFocus, setValue } = useFormContext<CustomerFormInput>();
  const [name, phone] = useWatch({ control, name: ['name', 'phoneE164'] });
  const { dirtyFields } = useFormState({ control, name: 'name' });

  function fillPhone(value: PhoneValue) {
    setValue('phoneE164', value, FILL_OPTIONS);
  }

  /** An existing customer keeps their name. A new one never keeps an earlier contact's number. */
  function fillContact(contact: PickedContact) {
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
        autoFocus={isNew}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phoneE164')}
      />
      {(isNew || dirtyFields.name) && (
        <SimilarCustomers
          name={name}
          excludedId={customerId}
          onSelect={({ id }) => onOpenCustomer(id)}
        />
      )}
      <FormField
        control={control}
        name="phoneE164"
        render={(field) => (
          <PhoneField {...field} label={t('common:phone')} hint={t('customerForm.phoneHint')} />
        )}
      />
      <SimilarCustomers
        name=""
        phoneE164={parsePhone(phone.text, phone.country)}
        excludedId={customerId}
        onSelect={({ id }) => onOpenCustomer(id)}
      />
    </Card>
  );
}
