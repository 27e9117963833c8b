import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { getPeriod } from '@/shared/lib/periods';
import { useRefreshControl } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { useToday } from '@/shared/session';
import { spacing } from '@/shared/theme';
import {
  Button,
  Card,
  CardRow,
  EmptyState,
  ErrorBanner,
  PeriodPicker,
  Screen,
  ScreenFooter,
  ScreenHeader,
  SectionHeader,
  useListContentStyle,
} from '@/shared/ui';

import { usePeriodReport, useShareReport } from '../api/reportQueries';
import { FiguresStatus } from '../components/FiguresStatus';
import { InsightCard } from '../components/InsightCard';
import { InsightsSkeleton } from '../components/InsightsSkeleton';
import { ReportFigures } from '../components/ReportFigures';
import { ReportItemSheet } from '../components/ReportItemSheet';
import { ReportRow } from '../components/ReportRow';

export function PeriodReportScreen({ navigation, route }: StackScreenProps<'PeriodReport'>) {
  const { t } = useTranslation('insights');
  const today = useToday();
  const [period, setPeriod] = useState(() => getPeriod('month', route.params?.month ?? today));
  const [selectedId, setSelectedId] = useState<string>();
  const query = usePeriodReport(period);
  const sharing = useShareReport(period);
  const listContentStyle = useListContentStyle();
  const refreshControl = useRefreshControl(query.refetch);
  const report = query.data;
  const items = report?.items ?? [];
  const selectedItem = items.find(({ customerId }) => customerId === selectedId);

  const header = (
    <View style={styles.header}>
      <Card>
        <PeriodPicker value={period} onChange={setPeriod} today={today} />
      </Card>
      <FiguresStatus query={query} />
      {query.isPending && <InsightsSkeleton />}
      {report && items.length === 0 && (
        <EmptyState
          icon="document-text-outline"
          title={t('report.emptyTitle')}
          message={t('report.emptyMessage')}
        />
      )}
      {report && items.length > 0 && (
        <View>
          <InsightCard title={t('report.allCustomers')} note={t('report.collectedRule')}>
            <ReportFigures totals={report.totals} />
          </InsightCard>
          <SectionHeader title={t('report.byCustomer')} />
        </View>
      )}
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title={t('report.title')} onBack={navigation.goBack} />
      <FlatList
        data={items}
        keyExtractor={({ customerId }) => customerId}
        contentContainerStyle={listContentStyle}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CardRow index={index} rowCount={items.length} dividerInset="text">
            <ReportRow item={item} onPress={() => setSelectedId(item.customerId)} />
          </CardRow>
        )}
      />
      <ScreenFooter>
        {sharing.error && <ErrorBanner error={sharing.error} />}
        <Button
          icon="share-outline"
          label={t('report.share')}
          isLoading={sharing.isPending}
          isDisabled={items.length === 0}
          onPress={sharing.mutate}
        />
      </ScreenFooter>
      {selectedItem && (
        <ReportItemSheet
          item={selectedItem}
          period={period}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
