import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountDueText, useAmountsDue } from '@/features/reminders';
import type { Customer } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { ProgressBar, Row, Tag, Text } from '@/shared/ui';

import { usePendingChequeTotal } from '../../hooks/usePendingChequeTotal';
import { getLimitStatus } from '../../model/customerStatus';

const LIMIT_TONES = { near: 'warning', reached: 'debt', over: 'debt' } as const;

/** The customer's amount due, debt limit, and pending and bounced cheques. */
export function CreditSummary({ customer }: { customer: Customer }) {
  const { t } = useTranslation('ledger');
  const formatAmount = useFormatAmount();
  const chequeTotal = usePendingChequeTotal(customer.id);
  const { balance, limitAmount, limitMode, bouncedChequeCount } = customer;
  const limitStatus = getLimitStatus(customer);
  const amountDue = useAmountsDue([customer])(customer);
  // Without terms, the amount due is the balance.
  const hasAmountDue = customer.termDays !== null && balance > 0;

  if (!hasAmountDue && limitAmount === null && chequeTotal === 0 && bouncedChequeCount === 0)
    return null;

  return (
    <View style={styles.summary}>
      {limitAmount !== null && (
        <ProgressBar
          progress={balance / limitAmount}
          tone={limitStatus ? LIMIT_TONES[limitStatus] : 'brand'}
          accessibilityLabel={t('customer.limitUsed')}
        />
      )}
      <Row isWrapping justify="space-between" style={styles.figures}>
        {hasAmountDue && <AmountDueText amount={amountDue} />}
        {limitAmount !== null && (
          <Text variant="secondary" color="textSecondary">
            {t(`customer.limits.${limitMode}`, { amount: formatAmount(limitAmount) })}
          </Text>
        )}
        {chequeTotal > 0 && (
          <Text variant="label" color="cheque">
            {t('customer.pendingCheques', { amount: formatAmount(chequeTotal) })}
          </Text>
        )}
        {bouncedChequeCount > 0 && (
          <Tag tone="debt" label={t('customer.bouncedCheques', { count: bouncedChequeCount })} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs, marginTop: spacing.xs },
  figures: { rowGap: spacing.xxs },
});
