import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { useLimitCheck } from '@/features/entries';
import { usePhotoField } from '@/features/media';
import { useErrorMessage } from '@/shared/api';
import { getBalanceChange, getCategoryRule } from '@/shared/lib/entryCategories';
import type { MinorUnits } from '@/shared/lib/money';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import type { Customer } from '@/shared/outbox';
import { useBusiness, useToday } from '@/shared/session';
import { useDiscardGuard } from '@/shared/ui';
import { useEnqueueWithPhoto } from '@/shared/uploads';

import { useSavedEntryToast } from './useSavedEntryToast';
import { createEntrySchema, type EntryFormOutput } from '../model/entryForm';
import { buildEntryWrite, type EntryDraft } from '../model/entryWrites';

export interface EntryFormOptions {
  draft: EntryDraft;
  customer: Customer;
  /** The customer's balance, without the entry that the form corrects. */
  baseBalance: MinorUnits;
  onSavingChange: (isSaving: boolean) => void;
}

export function useEntryForm({ draft, customer, baseBalance, onSavingChange }: EntryFormOptions) {
  const navigation = useNavigation();
  const { currency } = useBusiness();
  const today = useToday();
  const enqueueWithPhoto = useEnqueueWithPhoto();
  const checkLimit = useLimitCheck();
  const showSavedToast = useSavedEntryToast();
  const getErrorMessage = useErrorMessage();

  const form = useForm({
    resolver: zodResolver(createEntrySchema({ currency, baseBalance, today })),
    defaultValues: draft.initialValues,
  });
  const photoField = usePhotoField(draft.clientId, form);
  // Reading `form.formState` here would render the whole sheet again on Save.
  const [amount, note] = useWatch({ control: form.control, name: ['amount', 'note'] });
  const isEdited = amount !== draft.initialValues.amount || note !== draft.initialValues.note;
  const disableDiscardGuard = useDiscardGuard(isEdited || photoField.isDirty);

  async function saveEntry(values: EntryFormOutput) {
    const increase = baseBalance + getBalanceChange(values) - customer.balance;
    const isLimited = getCategoryRule(values).isLimited && increase > 0;
    if (isLimited && !(await checkLimit(customer, increase))) return;

    const write = buildEntryWrite(draft, { ...values, customerId: customer.id });
    onSavingChange(true);
    try {
      if (write) await enqueueWithPhoto([write], photoField.photo);
    } catch (error) {
      onSavingChange(false);
      form.setError('root', { message: getErrorMessage(error) });
      return;
    }
    disableDiscardGuard();
    navigation.goBack();
    if (write) showSavedToast(write, customer.name);
  }

  return { form, photoField, submitForm: useSingleFlight(form.handleSubmit(saveEntry)) };
}
