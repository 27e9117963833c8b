import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entry } from '@/features/entries';
import { useLanguage } from '@/shared/i18n';
import { formatDate, getMonthStart } from '@/shared/lib/dates';
import { PagedSectionList } from '@/shared/lists';
import type { StackScreenProps } from '@/shared/navigation';
import { useCustomer } from '@/shared/outbox';
import { useIsOwner } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { EmptyState, Screen, ScreenHeader } from '@/shared/ui';

import { useHistory } from '../api/historyQueries';
import { AddEntryFooter } from '../components/detail/AddEntryFooter';
import { ArchivedBanner } from '../components/detail/ArchivedBanner';
import { CustomerActions } from '../components/detail/CustomerActions';
import { CustomerCard } from '../components/detail/CustomerCard';
import { HistoryRow } from '../components/detail/HistoryRow';
import { OwnerActions } from '../components/detail/OwnerActions';
import { MissingCustomer } from '../components/MissingCustomer';

export function CustomerDetailScreen({ navigation, route }: StackScreenProps<'CustomerDetail'>) {
  const { customerId } = route.params;
  const { t } = useTranslation('ledger');
  const language = useLanguage();
  const isOwner = useIsOwner();
  const customer = useCustomer(customerId);
  const { entries, query } = useHistory(customerId);

  function openEntry({ id, cheque }: Entry) {
    if (cheque) {
      navigation.navigate('ChequeDetail', { chequeId: cheque.id });
    } else {
      navigation.navigate('EntryDetail', { customerId, entryId: id });
    }
  }

  if (!customer) return <MissingCustomer />;

  return (
    <Screen>
      <ScreenHeader
        onBack={navigation.goBack}
        actions={isOwner && <OwnerActions customer={customer} />}
      />
      <PagedSectionList
        query={query}
        items={entries}
        getGroup={(entry) => getMonthStart(entry.occurredOn)}
        formatGroupTitle={(monthStart) => formatDate(monthStart, language, 'monthYear')}
        renderRow={(entry) => <HistoryRow entry={entry} onPress={() => openEntry(entry)} />}
        header={
          <View style={styles.header}>
            {customer.archived && <ArchivedBanner customer={customer} />}
            <CustomerCard customer={customer} />
            <CustomerActions customer={customer} />
          </View>
        }
        offlineMessage={t('history.offline')}
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
      <AddEntryFooter customerId={customerId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
