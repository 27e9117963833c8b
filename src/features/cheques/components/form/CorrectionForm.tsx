import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { canUndoEntry, useEnqueueWithToast } from '@/features/entries';
import { useSingleFlight } from '@/shared/lib/useSingleFlight';
import type { Cheque, Entry } from '@/shared/outbox';
import { useServices } from '@/shared/services';
import { useBusiness, useMember, useToday } from '@/shared/session';
import { Banner, Button, Card, ScrollScreen, useDiscardGuard } from '@/shared/ui';

import { ChequeDetailsCard } from './ChequeDetailsCard';
import { ChequeFieldsCard } from './ChequeFieldsCard';
import { ChequeOptions } from './ChequeOptions';
import { CustomerField } from './CustomerField';
import {
  convertToInput,
  createChequeFormSchema,
  EMPTY_CHEQUE_FORM,
  type ChequeFormOutput,
} from '../../model/chequeForm';
import { buildCorrectionWrite } from '../../model/correction';

interface CorrectionFormProps {
  header: ReactNode;
  cheque: Cheque;
  /** Null while it is not downloaded. Only the fields that change no entry are then offered. */
  paymentEntry: Entry | null;
}

export function CorrectionForm({ header, cheque, paymentEntry }: CorrectionFormProps) {
  const { t } = useTranslation('cheques');
  const navigation = useNavigation();
  const { createId } = useServices();
  const { currency } = useBusiness();
  const member = useMember();
  const today = useToday();
  const enqueueWithToast = useEnqueueWithToast();
  const [clientId] = useState(createId);
  // Decided once, since saving undoes the entry while the form is still visible.
  const [canChangeEntry] = useState(
    () => paymentEntry !== null && canUndoEntry(paymentEntry, member, new Date()),
  );
  const [original] = useState({
    ...cheque,
    occurredOn: paymentEntry?.occurredOn ?? today,
    note: paymentEntry?.note ?? '',
  });
  const form = useForm({
    resolver: zodResolver(createChequeFormSchema(currency, today)),
    defaultValues: { ...EMPTY_CHEQUE_FORM, ...convertToInput(original) },
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  function closeForm() {
    disableDiscardGuard();
    navigation.goBack();
  }

  async function saveCorrection({ isSeries, chequeCount, ...values }: ChequeFormOutput) {
    const write = buildCorrectionWrite({ clientId, cheque, original, values });
    if (!write) return closeForm();
    await enqueueWithToast(write, t('correct.done', { number: values.number }), {
      onQueued: closeForm,
    });
  }

  const submitForm = useSingleFlight(form.handleSubmit(saveCorrection));

  return (
    <FormProvider {...form}>
      <ScrollScreen
        header={header}
        footer={<Button label={t('correct.save')} onPress={submitForm} />}
      >
        {cheque.status === 'cleared' && (
          <Banner tone="warning" message={t('correct.becomesPending')} />
        )}
        {canChangeEntry ? (
          <Card>
            <CustomerField />
          </Card>
        ) : (
          <Banner tone="info" message={t(paymentEntry ? 'correct.restricted' : 'downloading')} />
        )}
        <ChequeFieldsCard
          clientId={cheque.id}
          isRedeposit={cheque.replacesChequeId !== null}
          hasAmount={canChangeEntry}
        />
        {canChangeEntry && <ChequeOptions canBeSeries={false} canBeDeducted />}
        <ChequeDetailsCard hasEntryFields={canChangeEntry} />
      </ScrollScreen>
    </FormProvider>
  );
}
