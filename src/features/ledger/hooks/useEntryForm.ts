import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLimitCheck, useUndoToast } from '@/features/entries';
import { usePhotoField } from '@/features/media';
import { useErrorMessage } from '@/shared/api';
import { formatAmountInput } from '@/shared/lib/money';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import { usePendingWrites, useRefusedWrite, type Customer } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useBusiness, useFormatAmount, useToday } from '@/shared/session';
import { useDiscardGuard } from '@/shared/ui';
import { useEnqueueWithPhoto } from '@/shared/uploads';

import { createEntrySchema, type EntryFormOutput, type EntryType } from '../model/entryForm';

export interface EntryFormOptions {
  customer: Customer;
  initialType: EntryType;
  /** A refused write to correct. It is queued again under the same id. */
  refusedClientId?: string;
}

export function useEntryForm({ customer, initialType, refusedClientId }: EntryFormOptions) {
  const { t } = useTranslation('entries');
  const navigation = useNavigation();
  const { createId } = useServices();
  const { currency } = useBusiness();
  const today = useToday();
  const enqueueWithPhoto = useEnqueueWithPhoto();
  const checkLimit = useLimitCheck();
  const showUndoToast = useUndoToast();
  const formatAmount = useFormatAmount();
  const getErrorMessage = useErrorMessage();

  // One id for the form's lifetime: however often Save is pressed, there is one entry.
  const [clientId] = useState(() => refusedClientId ?? createId());
  const isSaved = usePendingWrites().some((write) => write.clientId === clientId);
  const refused = useRefusedWrite(refusedClientId);
  const form = useForm({
    resolver: zodResolver(createEntrySchema({ currency, balance: customer.balance, today })),
    defaultValues:
      refused?.kind === 'createEntry'
        ? {
            type: refused.type,
            amount: formatAmountInput(refused.amount),
            note: refused.note,
            occurredOn: refused.occurredOn,
          }
        : { type: initialType, amount: '', note: '', occurredOn: today },
  });
  const photoField = usePhotoField(clientId, form);
  const { photo } = photoField;
  const { dirtyFields } = form.formState;
  const allowLeaving = useDiscardGuard(
    Boolean(dirtyFields.amount || dirtyFields.note || photoField.isDirty),
  );

  async function saveEntry(values: EntryFormOutput) {
    if (values.type === 'debt' && !(await checkLimit(customer, values.amount))) return;
    const entry = { ...values, customerId: customer.id };
    try {
      await enqueueWithPhoto([{ kind: 'createEntry', clientId, ...entry }], photo);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
      return;
    }
    allowLeaving();
    navigation.goBack();
    const message = t(`saved.${entry.type}`, {
      amount: formatAmount(entry.amount),
      name: customer.name,
    });
    showUndoToast(message, { ...entry, id: clientId, cheque: null });
  }

  return { form, isSaved, photoField, submitForm: useSingleFlight(form.handleSubmit(saveEntry)) };
}
