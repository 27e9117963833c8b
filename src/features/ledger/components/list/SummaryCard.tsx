import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { sumAmounts, type MinorUnits } from '@/shared/lib/money';
import { usePendingCheques } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';
import { FigureCard } from '@/shared/ui';

import type { ListOptionsProps } from './SearchBar';

interface SummaryCardProps extends Pick<ListOptionsProps, 'onChangeOptions'> {
  staleCount: number;
  staleAmount: MinorUnits;
}

export const SummaryCard = memo(function SummaryCard({
  staleCount,
  staleAmount,
  onChangeOptions,
}: SummaryCardProps) {
  const { t } = useTranslation('ledger');
  const navigation = useNavigation();
  const formatAmount = useFormatAmount();
  const chequeTotal = sumAmounts(usePendingCheques().map((cheque) => cheque.amount));

  return (
    <FigureCard
      figures={[
        {
          badge: { icon: 'hourglass-outline', tone: 'warning' },
          label: t('total.stale', { customerCount: staleCount }),
          amountText: formatAmount(staleAmount),
          onPress: () => onChangeOptions({ filter: 'stale' }),
        },
        {
          badge: { icon: 'card-outline', tone: 'cheque' },
          label: t('total.pendingCheques'),
          amountText: formatAmount(chequeTotal),
          onPress: () => navigation.navigate('Tabs', { screen: 'Cheques' }),
        },
      ]}
    />
  );
});
