import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { parseApiAmount, sumAmounts } from '@/shared/lib/money';
import { QueryErrorBanner, useRefreshControl } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { useLedger } from '@/shared/outbox';
import { useFormatAmount } from '@/shared/session';
import {
  CardRow,
  EmptyState,
  Screen,
  ScreenHeader,
  SectionHeader,
  SkeletonRows,
  useListContentStyle,
  useRowLayout,
} from '@/shared/ui';

import { useAgeingBucket } from '../api/insightQueries';
import { DebtorRow } from '../components/DebtorRow';
import { AGEING_BUCKETS } from '../model/insights';

export function AgeingBucketScreen({ navigation, route }: StackScreenProps<'AgeingBucket'>) {
  const { t } = useTranslation(['insights', 'common']);
  const bucket = AGEING_BUCKETS[route.params.index];
  const { data, error, isPending, refetch } = useAgeingBucket(bucket.index);
  const { customersById } = useLedger();
  const formatAmount = useFormatAmount();
  const listContentStyle = useListContentStyle();
  const dividerInset = useRowLayout() === 'regular' ? 'avatar' : 'text';
  const refreshControl = useRefreshControl(refetch);
  const debtors = useMemo(
    () =>
      (data?.items ?? []).flatMap(({ customerId, amount }) => {
        const customer = customersById.get(customerId);
        return customer ? { customer, amount: parseApiAmount(amount) } : [];
      }),
    [data, customersById],
  );
  const total = formatAmount(sumAmounts(debtors.map(({ amount }) => amount)));

  const header = (
    <>
      {error && <QueryErrorBanner error={error} offlineMessage={t('offline')} onRetry={refetch} />}
      {isPending && <SkeletonRows />}
      {debtors.length > 0 && <SectionHeader title={t('ageing.total', { total })} />}
      {data?.items.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          title={t('ageing.emptyTitle')}
          message={t('ageing.emptyMessage')}
          action={{ label: t('common:back'), onPress: navigation.goBack }}
        />
      )}
    </>
  );

  return (
    <Screen>
      <ScreenHeader
        title={t(`ageing.buckets.${bucket.name}`)}
        subtitle={t('ageing.rule')}
        onBack={navigation.goBack}
      />
      <FlatList
        data={debtors}
        keyExtractor={({ customer }) => customer.id}
        contentContainerStyle={listContentStyle}
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CardRow index={index} rowCount={debtors.length} dividerInset={dividerInset}>
            <DebtorRow {...item} />
          </CardRow>
        )}
      />
    </Screen>
  );
}
