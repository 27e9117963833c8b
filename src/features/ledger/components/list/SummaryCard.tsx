import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sumAmounts, type MinorUnits } from '@/shared/lib/money';
import { usePendingCheques } from '@/shared/outbox';
import { createStyles } from '@/shared/theme';
import { Card, useRowLayout } from '@/shared/ui';

import { SummaryCell } from './SummaryCell';
import type { Subtotal } from '../../model/ledgerSummary';

interface SummaryCardProps {
  stale: Subtotal;
  onPressStale: () => void;
}

/** A longer amount would shrink too far to fit half of the card. */
const MAX_COLUMN_AMOUNT: MinorUnits = 999_999_99;

export function SummaryCard({ stale, onPressStale }: SummaryCardProps) {
  const { t } = useTranslation('ledger');
  const navigation = useNavigation();
  const chequeTotal = sumAmounts(usePendingCheques().map((cheque) => cheque.amount));
  const isStacked =
    useRowLayout() === 'stacked' || Math.max(stale.amount, chequeTotal) > MAX_COLUMN_AMOUNT;
  const styles = useStyles();

  return (
    <Card isPadded={false} style={!isStacked && styles.columns}>
      <SummaryCell
        icon="hourglass-outline"
        tone="warning"
        label={t('total.stale', { customerCount: stale.customerCount })}
        amount={stale.amount}
        onPress={onPressStale}
      />
      {!isStacked && <View style={styles.divider} />}
      <SummaryCell
        icon="card-outline"
        tone="cheque"
        label={t('total.pendingCheques')}
        amount={chequeTotal}
        onPress={() => navigation.navigate('Tabs', { screen: 'Cheques' })}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  columns: { flexDirection: 'row' },
  divider: { width: 1, marginVertical: spacing.sm, backgroundColor: colors.divider },
}));
