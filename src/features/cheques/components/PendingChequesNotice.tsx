import { useTranslation } from 'react-i18next';

import type { MinorUnits } from '@/shared/lib/money';
import { usePendingCheques, type Customer } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';
import { Text } from '@/shared/ui';

import { sumCheques } from '../model/totals';

interface PendingChequesNoticeProps {
  customer: Customer;
  newBalance: MinorUnits;
}

/** Says that `newBalance` is within the debt limit only because pending cheques count as paid. */
export function PendingChequesNotice({ customer, newBalance }: PendingChequesNoticeProps) {
  const { t } = useTranslation('cheques');
  const formatAmount = useFormatAmount();
  const cheques = usePendingCheques().filter(({ customerId }) => customerId === customer.id);
  const { limitAmount } = customer;
  if (limitAmount === null || newBalance > limitAmount) return null;

  const excessAmount = newBalance + sumCheques(cheques) - limitAmount;
  if (excessAmount <= 0) return null;
  return (
    <Text role="status" variant="label" color="warning" align="center">
      {t('overLimit', { excess: formatAmount(excessAmount) })}
    </Text>
  );
}
