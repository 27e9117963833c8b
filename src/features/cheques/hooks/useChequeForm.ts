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
  const { customerId = '', bouncedCheque, refusedClientId, keptValues } = route.params;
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
    resolver: zodResolver(createChequeFormSchema(currency, today)),
    defaultValues: {
      ...EMPTY_CHEQUE_FORM,
      ...(initialCheque
        ? convertToInput(initialCheque)
        : { customerId, occurredOn: today, ...keptValues }),
    },
  });
  const photoField = usePhotoField(clientId, form);
  const { photo } = photoField;
  const hasChanges = form.formState.isDirty || photoField.isDirty;
  // The series preview closes this form from above after saving, which must not ask.
  const disableDiscardGuard = useDiscardGuard(hasChanges && isFocused);
  const { saveCheques, saveError } = useSaveCheques(photo);
  // A cheque that was refused as a replacement is corrected into an ordinary one.
  const isLinkRefused = refusedCheque?.refusal.code === 'cheque_not_bounced';
  const replacesChequeId = isLinkRefused
    ? undefined
    : (bouncedCheque?.id ?? refusedCheque?.replacesChequeId);

  async function submitCheque(
    { isSeries, chequeCount, ...cheque }: ChequeFormOutput,
    addsAnother: boolean,
  ) {
    if (isSeries) {
      Keyboard.dismiss();
      navigation.navigate('ChequeSeries', {
        firstCheque: cheque,
        chequeCount,
        replacesChequeId,
        photo,
      });
      return;
    }
    const { occurredOn, alreadyDeducted } = cheque;
    const nextParams = {
      customerId: route.params.customerId,
      keptValues: { occurredOn, alreadyDeducted },
    };
    await saveCheques(
      [{ ...cheque, clientId, replacesChequeId, seriesId: refusedCheque?.seriesId }],
      () => {
        disableDiscardGuard();
        if (addsAnother) navigation.replace('ChequeForm', nextParams);
        else navigation.goBack();
      },
    );
  }

  /** The form scrolls to an invalid input by focusing it, but a picker can stay out of sight. */
  function showPickerError(errors: FieldErrors<ChequeFormInput>) {
    const { customerId, dueDate, occurredOn, ...inputErrors } = errors;
    const message = (customerId ?? dueDate ?? occurredOn)?.message;
    if (message && Object.keys(inputErrors).length === 0) toast.show({ message });
  }

  const submitOnce = useSingleFlight((addsAnother: boolean) =>
    form.handleSubmit((values) => submitCheque(values, addsAnother), showPickerError)(),
  );

  return {
    form,
    photoField,
    clientId,
    saveError,
    submitForm: () => submitOnce(false),
    submitAndAdd: () => submitOnce(true),
  };
}
