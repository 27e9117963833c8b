import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBusiness } from '@/shared/session';
import { sizes, spacing } from '@/shared/theme';
import { AmountRow, Card, IconBadge } from '@/shared/ui';

import type { Subtotal } from '../../model/ledgerSummary';

interface ArchivedRowProps {
  subtotal: Subtotal;
  onPress: () => void;
}

/** Aggregates the archived customers, so that the rows add up to the total. */
export function ArchivedRow({ subtotal, onPress }: ArchivedRowProps) {
  const { t } = useTranslation('ledger');
  const { currency } = useBusiness();

  return (
    <Card isPadded={false} style={styles.card}>
      <AmountRow
        title={t('filters.archived')}
        subtitle={t('customerCount', { count: subtotal.customerCount })}
        leading={<IconBadge icon="archive-outline" tone="neutral" size={sizes.avatar} />}
        amount={subtotal.amount}
        currency={currency}
        amountColor="textSecondary"
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.sm },
});
