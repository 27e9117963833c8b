import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createTextField, MAX_NOTE_LENGTH } from '@/shared/lib/formFields';
import type { Customer } from '@/shared/outbox';
import { Button, ErrorBanner, FormField, FormTextField, Sheet } from '@/shared/ui';

import { PromiseDateField } from './PromiseDateField';
import { useSaveCustomerChanges } from '../hooks/useSaveCustomerChanges';

const promiseSchema = z.object({
  date: z.string().nullable(),
  note: createTextField(MAX_NOTE_LENGTH),
});

export function PromiseSheet({ customer, onClose }: { customer: Customer; onClose: () => void }) {
  const { t } = useTranslation(['reminders', 'common']);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(promiseSchema),
    defaultValues: { date: customer.promisedPaymentDate, note: customer.privateNote ?? '' },
  });
  const { isDirty, dirtyFields } = formState;
  const save = useSaveCustomerChanges(customer.id, isDirty);
  const hasDateField = customer.balance > 0 || customer.promisedPaymentDate !== null;

  // Only the edited fields are sent, so that another member's edit of the other one survives.
  const saveChanges = handleSubmit(({ date, note }) =>
    save.mutate({
      ...(dirtyFields.date && { promisedPaymentDate: date }),
      ...(dirtyFields.note && { privateNote: note || null }),
    }),
  );

  return (
    <Sheet
      title={t(hasDateField ? 'promise.title' : 'privateNote.label')}
      subtitle={customer.name}
      onClose={onClose}
      footer={<Button label={t('common:save')} isLoading={save.isPending} onPress={saveChanges} />}
    >
      {hasDateField && (
        <FormField
          control={control}
          name="date"
          render={({ value, onChange }) => <PromiseDateField value={value} onChange={onChange} />}
        />
      )}
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('privateNote.label')}
        isLabelHidden={!hasDateField}
        hint={t('privateNote.hint')}
      />
      {save.error && <ErrorBanner error={save.error} />}
    </Sheet>
  );
}
