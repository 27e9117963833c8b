import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import type { StackScreenProps } from '@/shared/navigation';
import { useServices } from '@/shared/services';
import { useBusiness, useToday } from '@/shared/session';
import { useDiscardGuard } from '@/shared/ui';

import { useSaveCheques } from './useSaveCheques';
import { convertToInput, createSeriesFormSchema } from '../model/chequeForm';
import { buildSeries } from '../model/series';

/** The preview and the form below it. */
const SERIES_SCREEN_COUNT = 2;

export function useSeriesForm({ navigation, route }: StackScreenProps<'ChequeSeries'>) {
  const { firstCheque, chequeCount, replacesChequeId, photo } = route.params;
  const { createId } = useServices();
  const { currency } = useBusiness();
  const today = useToday();

  // The ids last as long as the form: however often Save is pressed, there is one series.
  const [defaultValues] = useState(() => ({
    cheques: buildSeries(firstCheque, chequeCount).map((cheque) => ({
      ...convertToInput(cheque),
      clientId: createId(),
    })),
  }));
  const form = useForm({
    resolver: zodResolver(createSeriesFormSchema(currency, today)),
    defaultValues,
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const { saveCheques, saveError } = useSaveCheques(photo);

  function closeForm() {
    disableDiscardGuard();
    navigation.pop(SERIES_SCREEN_COUNT);
  }

  const submitForm = useSingleFlight(
    form.handleSubmit(({ cheques }) => {
      const links = { replacesChequeId, seriesId: cheques[0]?.clientId };
      return saveCheques(
        cheques.map((cheque) => ({ ...cheque, ...links })),
        closeForm,
      );
    }),
  );

  return { form, saveError, submitForm };
}
