import { useTranslation } from 'react-i18next';

import { useFormatBalance } from '@/features/entries';
import { useCustomer, usePendingCheques, type ChequeFields } from '@/shared/outbox';
import { DetailRow } from '@/shared/ui';

interface BalanceEffectProps extends Pick<
  ChequeFields,
  'customerId' | 'amount' | 'alreadyDeducted'
> {
  clientIds: string[];
}

/** The customer's balance once cheques that total `amount` are saved. */
export function BalanceEffect({
  customerId,
  amount,
  alreadyDeducted,
  clientIds,
}: BalanceEffectProps) {
  const { t } = useTranslation('cheques');
  const customer = useCustomer(customerId);
  const formatBalance = useFormatBalance();
  // While the form closes, the balance already counts its cheques.
  const isSaved = usePendingCheques().some((cheque) => clientIds.includes(cheque.id));

  if (!customer) return null;
  return (
    <DetailRow
      label={t(alreadyDeducted ? 'form.unchangedBalance' : 'form.newBalance')}
      value={formatBalance(customer.balance - (alreadyDeducted || isSaved ? 0 : amount))}
    />
  );
}
