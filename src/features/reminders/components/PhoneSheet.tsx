import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ContactPickerButton } from '@/features/contacts';
import { createOptionalPhoneField } from '@/shared/lib/formFields';
import { getBusinessCountry } from '@/shared/lib/phone';
import type { Customer } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { Button, ErrorBanner, FormField, PhoneField, Sheet, type PhoneValue } from '@/shared/ui';

import { useSaveCustomerChanges } from '../hooks/useSaveCustomerChanges';

const phoneSchema = z.object({ phoneE164: createOptionalPhoneField() });

/** Adds a missing phone number, which any member may do. */
export function PhoneSheet({ customer, onClose }: { customer: Customer; onClose: () => void }) {
  const { t } = useTranslation(['reminders', 'common']);
  const { timezone } = useBusiness();
  const [country] = useState(() => getBusinessCountry(timezone));
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(phoneSchema),
    defaultValues: { phoneE164: { country, text: '' } },
  });
  const save = useSaveCustomerChanges(customer.id, formState.isDirty);
  const savePhone = handleSubmit((values) => save.mutate(values.phoneE164 ? values : {}));

  function fillPhone(phone: PhoneValue) {
    setValue('phoneE164', phone, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Sheet
      title={t('missingPhones.add')}
      subtitle={customer.name}
      onClose={onClose}
      footer={<Button label={t('common:save')} isLoading={save.isPending} onPress={savePhone} />}
    >
      <FormField
        control={control}
        name="phoneE164"
        render={(field) => <PhoneField {...field} autoFocus label={t('common:phone')} />}
      />
      <ContactPickerButton
        onPickContact={({ phone }) => phone && fillPhone(phone)}
        onPickPhone={fillPhone}
      />
      {save.error && <ErrorBanner error={save.error} />}
    </Sheet>
  );
}
