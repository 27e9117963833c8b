import { useTranslation } from 'react-i18next';

import { parseAmount } from '@/shared/lib/amountParser';
import { sumAmounts } from '@/shared/lib/money';
import type { ChequeFields } from '@/shared/outbox';
import { useBusiness, useFormatAmount } from '@/shared/session';
import { DetailRow } from '@/shared/ui';

import { BalanceEffect } from './BalanceEffect';

interface SeriesTotalsProps {
  firstCheque: ChequeFields;
  /** As typed. The totals are absent while one of them is not an amount. */
  amountTexts: string[];
}

export function SeriesTotals({ firstCheque, amountTexts }: SeriesTotalsProps) {
  const { t } = useTranslation('cheques');
  const { currency } = useBusiness();
  const formatAmount = useFormatAmount();
  const amounts = amountTexts.map((text) => parseAmount(text, currency).amount);
  if (!amounts.every((amount) => amount !== null)) return null;

  const total = sumAmounts(amounts);
  return (
    <>
      <DetailRow label={t('series.total')} value={formatAmount(total)} />
      <BalanceEffect {...firstCheque} amount={total} />
    </>
  );
}
