import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBusiness, useToday } from '@/shared/session';
import { AmountField, Card, DateField, FormField, FormTextField } from '@/shared/ui';

import { BankSuggestions } from './BankSuggestions';
import { NumberField } from './NumberField';
import { useKnownCheques } from '../../api/chequeQueries';
import { useDuplicateWarning } from '../../hooks/useDuplicateWarning';
import type { ChequeFormInput } from '../../model/chequeForm';

interface ChequeFieldsCardProps {
  clientId: string;
  isRedeposit: boolean;
}

/** The fields that are written on the cheque itself. */
export function ChequeFieldsCard({ clientId, isRedeposit }: ChequeFieldsCardProps) {
  const { t } = useTranslation(['cheques', 'common']);
  const { control, setFocus } = useFormContext<ChequeFormInput>();
  const { currency } = useBusiness();
  const today = useToday();
  const knownCheques = useKnownCheques();
  const [bank, number, isSeries] = useWatch({ control, name: ['bank', 'number', 'isSeries'] });
  const warning = useDuplicateWarning({ bank, number, clientId, knownCheques, isRedeposit });

  return (
    <Card>
      <FormField
        control={control}
        name="amount"
        render={(field) => (
          <AmountField
            {...field}
            label={t(isSeries ? 'form.amountOfEach' : 'common:amount')}
            currency={currency}
            enterKeyHint="next"
            onSubmitEditing={() => setFocus('bank')}
          />
        )}
      />
      <FormTextField
        control={control}
        name="bank"
        label={t('common:bank')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('number')}
      />
      <BankSuggestions knownCheques={knownCheques} />
      <FormField
        control={control}
        name="number"
        render={(field) => (
          <NumberField
            {...field}
            label={t(isSeries ? 'form.firstNumber' : 'common:chequeNumber')}
            warning={warning}
          />
        )}
      />
      <FormField
        control={control}
        name="dueDate"
        render={(field) => (
          <DateField
            {...field}
            label={t(isSeries ? 'form.firstDueDate' : 'common:dueDate')}
            today={today}
            warning={field.value && field.value < today ? t('form.pastDueDate') : undefined}
          />
        )}
      />
    </Card>
  );
}
