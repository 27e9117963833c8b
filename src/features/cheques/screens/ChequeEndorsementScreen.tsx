import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/shared/navigation';
import { usePendingCheques } from '@/shared/outbox';
import { Button, Chip, ChipScrollView, FormTextField, Sheet } from '@/shared/ui';

import { ChequeSummary } from '../components/ChequeSummary';
import { useUpdateCheques } from '../hooks/useUpdateCheques';
import { ENDORSEMENT_SCHEMA } from '../model/chequeForm';

export function ChequeEndorsementScreen({
  navigation,
  route,
}: StackScreenProps<'ChequeEndorsement'>) {
  const { cheque } = route.params;
  const { t } = useTranslation('cheques');
  const { endorseCheque } = useUpdateCheques(navigation.goBack);
  const knownNames = new Set(usePendingCheques().flatMap(({ endorseeName }) => endorseeName ?? []));
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(ENDORSEMENT_SCHEMA),
    defaultValues: { endorseeName: '' },
  });
  const submitForm = handleSubmit(({ endorseeName }) => endorseCheque(cheque, endorseeName));

  return (
    <Sheet
      title={t('endorse.title')}
      onClose={navigation.goBack}
      footer={<Button label={t('endorse.action')} onPress={submitForm} />}
    >
      <ChequeSummary cheque={cheque} />
      <FormTextField
        autoFocus
        control={control}
        name="endorseeName"
        label={t('endorse.name')}
        hint={t('endorse.hint')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
      />
      {knownNames.size > 0 && (
        <ChipScrollView>
          {[...knownNames].map((name) => (
            <Chip
              key={name}
              label={name}
              onPress={() => setValue('endorseeName', name, { shouldValidate: true })}
            />
          ))}
        </ChipScrollView>
      )}
    </Sheet>
  );
}
