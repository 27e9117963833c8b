import { useTranslation } from 'react-i18next';

import { findLimitViolation, useFormatBalance } from '@/features/entries';
import type { MinorUnits } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';
import { Banner, Text } from '@/shared/ui';

interface BalanceChangeProps {
  /** As this phone shows it, queued writes included. Undefined for a new customer. */
  customer: Customer | undefined;
  /** Positive for a debt. */
  change: MinorUnits;
  /** Whether the customer's limit applies. It does not to a bounced cheque. */
  isLimited: boolean;
}

export function BalanceChange({ customer, change, isLimited }: BalanceChangeProps) {
  const { t } = useTranslation(['assistant', 'entries']);
  const formatAmount = useFormatAmount();
  const formatBalance = useFormatBalance();
  const balance = customer?.balance ?? 0;
  const violation = customer && isLimited ? findLimitViolation(customer, change) : null;

  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {t('card.balanceChange', {
          before: formatBalance(balance),
          after: formatBalance(balance + change),
        })}
      </Text>
      {violation && (
        <Banner
          tone={violation.mode === 'block' ? 'error' : 'warning'}
          title={t(`entries:limit.${violation.mode}Title`)}
          message={t('card.limitExcess', {
            excess: formatAmount(violation.excessAmount),
            limit: formatAmount(violation.limitAmount),
          })}
        />
      )}
    </>
  );
}
