import { useTranslation } from 'react-i18next';

import { LegendRow } from './LegendRow';
import type { MonthTotals } from '../model/insights';

export function TotalsLegend({ sales, collected, adjustments }: Omit<MonthTotals, 'month'>) {
  const { t } = useTranslation('insights');

  return (
    <>
      <LegendRow label={t('sales')} color="debt" amount={sales} />
      <LegendRow label={t('collected')} color="payment" amount={collected} />
      <LegendRow isSigned label={t('adjustments')} color="neutral" amount={adjustments} />
    </>
  );
}
