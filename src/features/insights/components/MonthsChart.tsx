import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { formatDate, type CalendarDate } from '@/shared/lib/dates';
import { Row, Text, TextLink } from '@/shared/ui';

import { ChartGrid } from './ChartGrid';
import { MonthColumn } from './MonthColumn';
import { TotalsLegend } from './TotalsLegend';
import { getScaleMaximum } from '../model/chartScale';
import type { MonthTotals } from '../model/insights';

export function MonthsChart({ months }: { months: MonthTotals[] }) {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const language = useLanguage();
  const [selectedMonth, setSelectedMonth] = useState<CalendarDate>();
  const selected = months.find(({ month }) => month === selectedMonth) ?? months.at(-1);
  const maxAmount = getScaleMaximum(
    Math.max(...months.flatMap(({ sales, collected }) => [sales, collected])),
  );

  return (
    <>
      <ChartGrid maxAmount={maxAmount}>
        <View role="radiogroup" aria-label={t('months.title')} style={styles.columns}>
          {months.map((totals) => (
            <MonthColumn
              key={totals.month}
              totals={totals}
              maxAmount={maxAmount}
              isSelected={totals === selected}
              onSelect={() => setSelectedMonth(totals.month)}
            />
          ))}
        </View>
      </ChartGrid>
      {selected && (
        <>
          <Row isWrapping justify="space-between">
            <Text variant="label" color="textSecondary">
              {formatDate(selected.month, language, 'monthYear')}
            </Text>
            <TextLink
              label={t('months.openReport')}
              onPress={() => navigation.navigate('PeriodReport', { month: selected.month })}
            />
          </Row>
          <TotalsLegend {...selected} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
