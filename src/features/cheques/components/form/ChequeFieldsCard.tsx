import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBusiness, useToday } from '@/shared/session';
import { AmountField, Card, DateField, FormField, FormTextField } from '@/shared/ui';

import { BankSuggestions } from './BankSuggestions';
import { NumberField } from './NumberField';
import { useDuplicateWarning } from '../../hooks/useDuplicateWarning';
import type { ChequeFormInput } from '../../model/chequeForm';

interface ChequeFieldsCardProps {
  clientId: string;
  isRedeposit: boolean;
  hasAmount?: boolean;
}

/** The fields that are written on the cheque itself. */
export function ChequeFieldsCard({
  clientId,
  isRedeposit,
  hasAmount = true,
}: ChequeFieldsCardProps) {
  const { t } = useTranslation(['cheques', 'common']);
  const { control, setFocus, trigger } = useFormContext<ChequeFormInput>();
  const { currency } = useBusiness();
  const today = useToday();
  const [bank, number, isSeries] = useWatch({ control, name: ['bank', 'number', 'isSeries'] });
  const warning = useDuplicateWarning({ bank, number, clientId, isRedeposit });

  return (
    <Card>
      {hasAmount && (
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
      )}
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
      <BankSuggestions />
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
            onChange={(dueDate) => {
              field.onChange(dueDate);
              void trigger('dueDate');
            }}
            warning={field.value && field.value < today ? t('form.pastDueDate') : undefined}
          />
        )}
      />
    </Card>
  );
}
