import { useTranslation } from 'react-i18next';

import { useFormatBalance } from '@/features/entries';
import type { MinorUnits } from '@/shared/lib/money';

/** Returns the line under a customer's name: `Owes ₪100.00`, `Nothing owed` or `₪35.00 credit`. */
export function useBalanceDescription(balance: MinorUnits): string {
  const { t } = useTranslation('ledger');
  const amount = useFormatBalance()(balance);

  if (balance === 0) return t('balanceStates.settled');
  return balance > 0 ? t('customer.owes', { amount }) : amount;
}
