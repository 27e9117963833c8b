import { useTranslation } from 'react-i18next';

import { parseAmount } from '@/shared/lib/amountParser';
import { sumAmounts } from '@/shared/lib/money';
import type { ChequeFields } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { Amount, DetailRow } from '@/shared/ui';

import { BalanceEffect } from './BalanceEffect';
import type { SeriesFormInput } from '../../model/chequeForm';

interface SeriesTotalsProps {
  firstCheque: ChequeFields;
  /** As typed. The totals are absent while one of the amounts is invalid. */
  cheques: SeriesFormInput['cheques'];
}

export function SeriesTotals({ firstCheque, cheques }: SeriesTotalsProps) {
  const { t } = useTranslation('cheques');
  const { currency } = useBusiness();
  const amounts = cheques.map((cheque) => parseAmount(cheque.amount, currency).amount);
  if (!amounts.every((amount) => amount !== null)) return null;

  const total = sumAmounts(amounts);
  return (
    <>
      <DetailRow
        label={t('series.total')}
        value={<Amount amount={total} currency={currency} variant="control" align="end" />}
      />
      <BalanceEffect
        {...firstCheque}
        amount={total}
        clientIds={cheques.map((cheque) => cheque.clientId)}
      />
    </>
  );
}
