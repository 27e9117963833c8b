import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { sumAmounts } from '@/shared/lib/money';
import { usePendingCheques } from '@/shared/outbox';
import { createStyles } from '@/shared/theme';
import { Card } from '@/shared/ui';

import { SummaryCell } from './SummaryCell';
import { useCustomerRowLayout } from '../../hooks/useCustomerRowLayout';
import type { Subtotal } from '../../model/ledgerSummary';

interface SummaryCardProps {
  stale: Subtotal;
  onPressStale: () => void;
}

export function SummaryCard({ stale, onPressStale }: SummaryCardProps) {
  const { t } = useTranslation('ledger');
  const navigation = useNavigation();
  const pendingCheques = usePendingCheques();
  const { isStacked } = useCustomerRowLayout();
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
        amount={sumAmounts(pendingCheques.map((cheque) => cheque.amount))}
        onPress={() => navigation.navigate('Tabs', { screen: 'Cheques' })}
      />
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  columns: { flexDirection: 'row' },
  divider: { width: 1, marginVertical: spacing.sm, backgroundColor: colors.divider },
}));
