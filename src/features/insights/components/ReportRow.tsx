import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/shared/api';
import { parseApiAmount } from '@/shared/lib/money';
import { useBusiness, useFormatAmount } from '@/shared/session';
import { AmountRow } from '@/shared/ui';

const FIGURE_NAMES = ['sales', 'collected', 'adjustments'] as const;

interface ReportRowProps {
  item: Schemas['ReportItem'];
  onPress: () => void;
}

export function ReportRow({ item, onPress }: ReportRowProps) {
  const { t } = useTranslation('insights');
  const { currency } = useBusiness();
  const formatAmount = useFormatAmount();
  const lines = FIGURE_NAMES.flatMap((name) => {
    const amount = parseApiAmount(item[name]);
    return amount === 0
      ? []
      : t('labelledAmount', { label: t(name), amount: formatAmount(amount) });
  });

  return (
    <AmountRow
      title={item.customerName}
      subtitle={lines.join('\n') || t('report.unchanged')}
      amount={parseApiAmount(item.closingBalance)}
      currency={currency}
      onPress={onPress}
    />
  );
}
