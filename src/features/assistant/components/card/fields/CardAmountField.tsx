import { useWatch } from 'react-hook-form';

import { isolateLeftToRight } from '@/shared/lib/bidi';
import { formatAmountInput, parseApiAmount } from '@/shared/lib/money';
import { useBusiness, useFormatAmount } from '@/shared/session';
import { AmountField, Chip, FormField } from '@/shared/ui';

import type { CardFieldProps } from './types';
import { EDIT_OPTIONS } from '../../../hooks/useCardForm';
import { listChoices } from '../../../model/choices';
import { ChoiceRow } from '../ChoiceRow';

export function CardAmountField({ form, draft, ...frame }: CardFieldProps) {
  const { currency } = useBusiness();
  const formatAmount = useFormatAmount();
  const text = useWatch({ control: form.control, name: 'amount' });
  const choices = listChoices(draft, 'amount');
  const placeholder = frame.isLabelHidden ? frame.label : undefined;

  return (
    <>
      {choices.length > 0 && (
        <ChoiceRow draft={draft} field="amount">
          {choices.map(({ value, calculation }) => {
            const amount = parseApiAmount(value);
            return (
              <Chip
                key={value}
                label={formatAmount(amount)}
                detail={calculation ? isolateLeftToRight(calculation) : undefined}
                isSelected={formatAmountInput(amount) === text}
                onPress={() => form.setValue('amount', formatAmountInput(amount), EDIT_OPTIONS)}
              />
            );
          })}
        </ChoiceRow>
      )}
      <FormField
        control={form.control}
        name="amount"
        render={(field) => (
          <AmountField {...field} {...frame} placeholder={placeholder} currency={currency} />
        )}
      />
    </>
  );
}
