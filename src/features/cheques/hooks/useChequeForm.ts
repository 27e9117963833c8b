import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { usePhotoField } from '@/features/media';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import type { StackScreenProps } from '@/shared/navigation';
import { useRefusedWrite } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useBusiness, useToday } from '@/shared/session';
import { useDiscardGuard } from '@/shared/ui';

import { useSaveCheques } from './useSaveCheques';
import {
  buildRedeposit,
  convertToInput,
  createChequeFormSchema,
  EMPTY_CHEQUE_FORM,
  type ChequeFormInput,
  type ChequeFormOutput,
} from '../model/chequeForm';

export function useChequeForm({ navigation, route }: StackScreenProps<'ChequeForm'>) {
  const { customerId = '', bouncedCheque, refusedClientId } = route.params;
  const { createId, toast } = useServices();
  const { currency } = useBusiness();
  const today = useToday();
  const isFocused = useIsFocused();
  const refusedWrite = useRefusedWrite(refusedClientId);
  const refusedCheque = refusedWrite?.kind === 'createCheque' ? refusedWrite : undefined;
  const initialCheque = refusedCheque ?? (bouncedCheque && buildRedeposit(bouncedCheque, today));

  // One id for the form's lifetime: however often Save is pressed, there is one cheque.
  const [clientId] = useState(() => refusedClientId ?? createId());
  const form = useForm({
    resolver: zodResolver(createChequeFormSchema(currency)),
    defaultValues: {
      ...EMPTY_CHEQUE_FORM,
      ...(initialCheque ? convertToInput(initialCheque) : { customerId }),
    },
  });
  const photoField = usePhotoField(clientId, form);
  const { photo } = photoField;
  const hasChanges = form.formState.isDirty || photoField.isDirty;
  // The series preview closes this form from above after saving, which must not ask.
  const allowLeaving = useDiscardGuard(hasChanges && isFocused);
  const { saveCheques, saveError } = useSaveCheques(photo, () => {
    allowLeaving();
    navigation.goBack();
  });

  async function submitCheque({ isSeries, chequeCount, ...cheque }: ChequeFormOutput) {
    if (isSeries) {
      Keyboard.dismiss();
      navigation.navigate('ChequeSeries', { firstCheque: cheque, chequeCount, photo });
      return;
    }
    // A correction keeps its day, unless a wrong clock put that in the future.
    const occurredOn =
      refusedCheque && refusedCheque.occurredOn < today ? refusedCheque.occurredOn : today;
    await saveCheques([{ ...cheque, clientId, occurredOn }]);
  }

  /** The form scrolls to an invalid input by focusing it, but a picker can stay out of sight. */
  function showPickerError({ customerId, dueDate, ...inputErrors }: FieldErrors<ChequeFormInput>) {
    const message = (customerId ?? dueDate)?.message;
    if (message && Object.keys(inputErrors).length === 0) toast.show({ message });
  }

  return {
    form,
    photoField,
    clientId,
    saveError,
    submitForm: useSingleFlight(form.handleSubmit(submitCheque, showPickerError)),
  };
}
