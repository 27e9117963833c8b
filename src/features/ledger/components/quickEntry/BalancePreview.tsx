import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findLimitViolation, useFormatBalance } from '@/features/entries';
import { getBalanceChange } from '@/shared/lib/entryCategories';
import type { MinorUnits } from '@/shared/lib/money';
import type { Customer } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';
import { Row, Text, TextLink } from '@/shared/ui';

import { usePendingChequeTotal } from '../../hooks/usePendingChequeTotal';
import type { EntryType } from '../../model/entryForm';

interface BalancePreviewProps {
  customer: Customer;
  type: EntryType;
  /** `null` until a valid amount is typed, and once it is saved. */
  amount: MinorUnits | null;
  onPayInFull: () => void;
}

export function BalancePreview({ customer, type, amount, onPayInFull }: BalancePreviewProps) {
  const { t } = useTranslation('ledger');
  const formatAmount = useFormatAmount();
  const formatBalance = useFormatBalance();
  const chequeTotal = usePendingChequeTotal(customer.id);

  const newBalance = customer.balance + getBalanceChange({ type, amount: amount ?? 0 });
  const violation =
    type === 'debt' && amount !== null ? findLimitViolation(customer, amount) : null;
  const canPayInFull = type === 'payment' && customer.balance > 0 && newBalance !== 0;

  return (
    <View style={styles.preview}>
      <Row isWrapping justify="center">
        <Text variant="secondary" color="textSecondary" align="center">
          {t('quickEntry.newBalance', { balance: formatBalance(newBalance) })}
        </Text>
        {canPayInFull && <TextLink label={t('quickEntry.payInFull')} onPress={onPayInFull} />}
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
      {type === 'debt' && chequeTotal > 0 && (
        <Text variant="label" color="cheque" align="center">
          {t('customer.pendingCheques', { amount: formatAmount(chequeTotal) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 2 },
});
