import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PendingChequesNotice } from '@/features/cheques';
import { findLimitViolation, useFormatBalance } from '@/features/entries';
import { getCategoryRule } from '@/shared/lib/entryCategories';
import type { MinorUnits } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';
import { Row, Text, TextLink } from '@/shared/ui';

import { usePendingChequeTotal } from '../../hooks/usePendingChequeTotal';
import type { Classification } from '../../model/entryForm';

interface BalancePreviewProps {
  customer: Customer;
  classification: Classification;
  baseBalance: MinorUnits;
  newBalance: MinorUnits;
  showsPendingCheques: boolean;
  onFillAmount: (amount: MinorUnits) => void;
}

export function BalancePreview({
  customer,
  classification,
  baseBalance,
  newBalance,
  showsPendingCheques,
  onFillAmount,
}: BalancePreviewProps) {
  const { t } = useTranslation('ledger');
  const formatAmount = useFormatAmount();
  const formatBalance = useFormatBalance();
  const chequeTotal = usePendingChequeTotal(customer.id);

  const { type, category } = classification;
  const increase = newBalance - customer.balance;
  const isLimited = getCategoryRule(classification).isLimited && increase > 0;
  const violation = isLimited ? findLimitViolation(customer, increase) : null;
  const canSettle = category === 'refund' ? baseBalance < 0 : type === 'payment' && baseBalance > 0;

  return (
    <View style={styles.preview}>
      <Row isWrapping justify="center">
        <Text variant="secondary" color="textSecondary" align="center">
          {t('quickEntry.newBalance', { balance: formatBalance(newBalance) })}
        </Text>
        {canSettle && newBalance !== 0 && (
          <TextLink
            label={t(category === 'payment' ? 'quickEntry.payInFull' : 'quickEntry.wholeBalance')}
            onPress={() => onFillAmount(Math.abs(baseBalance))}
          />
        )}
      </Row>
      {violation && (
        <Text
          role="alert"
          variant="label"
          color={violation.mode === 'block' ? 'error' : 'warning'}
          align="center"
        >
          {t('quickEntry.overLimit', { excess: formatAmount(violation.excessAmount) })}
        </Text>
      )}
      {showsPendingCheques && chequeTotal > 0 && (
        <Text variant="label" color="cheque" align="center">
          {t('customer.pendingCheques', { amount: formatAmount(chequeTotal) })}
        </Text>
      )}
      {isLimited && <PendingChequesNotice customer={customer} newBalance={newBalance} />}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 2 },
});
