import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { parseAmount } from '@/shared/lib/amountParser';
import { useBusiness } from '@/shared/session';
import { Banner, Button } from '@/shared/ui';

import { BalanceEffect } from './BalanceEffect';
import type { ChequeFormInput } from '../../model/chequeForm';

interface ChequeFormFooterProps {
  clientId: string;
  saveError: string | undefined;
  onSubmit: () => void;
}

export function ChequeFormFooter({ clientId, saveError, onSubmit }: ChequeFormFooterProps) {
  const { t } = useTranslation('cheques');
  const { control } = useFormContext<ChequeFormInput>();
  const { currency } = useBusiness();
  const [customerId, amountText, alreadyDeducted, isSeries] = useWatch({
    control,
    name: ['customerId', 'amount', 'alreadyDeducted', 'isSeries'],
  });
  const { amount } = parseAmount(amountText, currency);

  return (
    <>
      {saveError && <Banner tone="error" message={saveError} />}
      {amount !== null && !isSeries && (
        <BalanceEffect
          clientIds={[clientId]}
          customerId={customerId}
          amount={amount}
          alreadyDeducted={alreadyDeducted}
        />
      )}
      <Button label={t(isSeries ? 'form.review' : 'form.save')} onPress={onSubmit} />
    </>
  );
}
