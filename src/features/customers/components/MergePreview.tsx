import { useTranslation } from 'react-i18next';

import { IS_LISTED, useFormatBalance } from '@/features/entries';
import { sumAmounts } from '@/shared/lib/money';
import { formatPhone } from '@/shared/lib/phone';
import {
  buildMergedCustomer,
  useLedgerQuery,
  usePendingCheques,
  type Customer,
  type LedgerReader,
} from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';
import { Banner, Card, DetailRow, Section } from '@/shared/ui';

interface MergePreviewProps {
  kept: Customer;
  duplicate: Customer;
}

async function countEntries(ledger: LedgerReader, customerIds: string[]): Promise<number | null> {
  if (!ledger.isHistoryComplete) return null;
  const sql = `SELECT count(*) AS entryCount FROM entries WHERE customerId IN (?, ?) AND ${IS_LISTED}`;
  const [row] = await ledger.selectRows<{ entryCount: number }>(sql, ...customerIds);
  return row?.entryCount ?? 0;
}

export function MergePreview({ kept, duplicate }: MergePreviewProps) {
  const { t } = useTranslation(['ledger', 'common']);
  const formatAmount = useFormatAmount();
  const formatBalance = useFormatBalance();
  const customerIds = [kept.id, duplicate.id].sort();
  const { data: entryCount } = useLedgerQuery(['entryCount', customerIds], (ledger) =>
    countEntries(ledger, customerIds),
  );
  const cheques = usePendingCheques().filter(({ customerId }) => customerIds.includes(customerId));
  const { name, phoneE164, balance, limitAmount } = buildMergedCustomer(kept, duplicate);

  return (
    <>
      <Section title={t('merge.result')}>
        <Card testID="merge-preview">
          <DetailRow label={t('common:name')} value={name} />
          {phoneE164 !== null && (
            <DetailRow label={t('common:phone')} value={formatPhone(phoneE164)} />
          )}
          <DetailRow label={t('merge.balance')} value={formatBalance(balance)} />
          {limitAmount !== null && (
            <DetailRow label={t('customerForm.limit')} value={formatAmount(limitAmount)} />
          )}
          {typeof entryCount === 'number' && (
            <DetailRow label={t('search.entries')} value={String(entryCount)} />
          )}
          {cheques.length > 0 && (
            <DetailRow
              label={t('total.pendingCheques')}
              value={formatAmount(sumAmounts(cheques.map(({ amount }) => amount)))}
            />
          )}
        </Card>
      </Section>
      <Banner tone="warning" message={t('merge.warning')} />
    </>
  );
}
