import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/i18n';
import { formatDate } from '@/shared/lib/dates';
import { usePendingCheques } from '@/shared/outbox';
import { useToday } from '@/shared/session';
import { spacing } from '@/shared/theme';

import { ChartBar } from './ChartBar';
import { InsightCard } from './InsightCard';
import { LegendRow } from './LegendRow';
import { buildChequeForecast } from '../model/chequeForecast';

const BAR_HEIGHT = 8;

export function ChequeForecastCard() {
  const { t } = useTranslation(['insights', 'cheques']);
  const language = useLanguage();
  const forecast = buildChequeForecast(usePendingCheques(), useToday());
  const maxAmount = Math.max(...forecast.map(({ amount }) => amount));

  function formatPeriod(period: string): string {
    if (period === 'pastDue' || period === 'later') return t(`forecast.${period}`);
    if (period === 'deposited' || period === 'endorsed') return t(`cheques:locations.${period}`);
    return formatDate(period, language, 'monthYear');
  }

  return (
    <InsightCard title={t('forecast.title')} note={forecast.length === 0 && t('forecast.empty')}>
      {forecast.map(({ period, amount }) => (
        <View key={period} style={styles.period}>
          <LegendRow label={formatPeriod(period)} amount={amount} />
          <ChartBar
            color={period === 'pastDue' ? 'debt' : 'cheque'}
            size={{ width: `${(100 * amount) / maxAmount}%`, height: BAR_HEIGHT }}
          />
        </View>
      ))}
    </InsightCard>
  );
}

const styles = StyleSheet.create({ period: { gap: spacing.xxs } });
