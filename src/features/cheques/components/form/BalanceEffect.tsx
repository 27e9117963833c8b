import { useTranslation } from 'react-i18next';

import { useFormatBalance } from '@/features/entries';
import { useCustomer, type ChequeFields } from '@/shared/outbox';
import { DetailRow } from '@/shared/ui';

type BalanceEffectProps = Pick<ChequeFields, 'customerId' | 'amount' | 'alreadyDeducted'>;

/** The customer's balance once cheques that total `amount` are saved. */
export function BalanceEffect({ customerId, amount, alreadyDeducted }: BalanceEffectProps) {
  const { t } = useTranslation('cheques');
  const customer = useCustomer(customerId);
  const formatBalance = useFormatBalance();

  if (!customer) return null;
  return (
    <DetailRow
      label={t(alreadyDeducted ? 'form.unchangedBalance' : 'form.newBalance')}
      value={formatBalance(customer.balance - (alreadyDeducted ? 0 : amount))}
    />
  );
}
