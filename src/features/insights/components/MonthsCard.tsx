import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { Text } from '@/shared/ui';

import { InsightCard } from './InsightCard';
import { LegendRow } from './LegendRow';
import { MonthColumn } from './MonthColumn';
import type { MonthTotals } from '../model/insights';

export function MonthsCard({ months }: { months: MonthTotals[] }) {
  const { t } = useTranslation('insights');
  const language = useLanguage();
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const selectedMonth = months[selectedIndex];
  const maxAmount = Math.max(...months.flatMap(({ debts, payments }) => [debts, payments]));

  return (
    <InsightCard title={t('months.title')}>
      <View role="radiogroup" aria-label={t('months.title')} style={styles.chart}>
        {months.map((totals, index) => (
          <MonthColumn
            key={totals.month}
            totals={totals}
            maxAmount={maxAmount}
            isSelected={index === selectedIndex}
            onSelect={() => setSelectedIndex(index)}
          />
        ))}
      </View>
      {selectedMonth && (
        <>
          <Text variant="label" color="textSecondary">
            {formatDate(selectedMonth.month, language, 'monthYear')}
          </Text>
          <LegendRow label={t('debts')} color="debt" amount={selectedMonth.debts} />
          <LegendRow label={t('payments')} color="payment" amount={selectedMonth.payments} />
        </>
      )}
    </InsightCard>
  );
}

const styles = StyleSheet.create({ chart: { flexDirection: 'row' } });
