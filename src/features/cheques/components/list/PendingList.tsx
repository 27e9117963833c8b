import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { NotificationBanner } from '@/features/notifications';
import { LedgerLoadStatus, useRefreshControl } from '@/shared/lists';
import { useLedger, type Cheque } from '@/shared/outbox';
import { useToday } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { CardRow, useListContentStyle } from '@/shared/ui';

import { DueSectionHeader } from './DueSectionHeader';
import { EmptyList } from './EmptyList';
import { PendingChequeRow } from './PendingChequeRow';
import { useChequeNavigation } from '../../hooks/useChequeNavigation';
import { groupByDueDate, type DueSection } from '../../model/dueDates';
import { searchCheques } from '../../model/matching';

export function PendingList({ search }: { search: string }) {
  const { t } = useTranslation('cheques');
  const { isLoaded, pendingCheques, customersById } = useLedger();
  const { openChequeForm } = useChequeNavigation();
  const today = useToday();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl();
  const sections = useMemo(
    () => groupByDueDate(searchCheques(pendingCheques, customersById, search), today),
    [pendingCheques, customersById, search, today],
  );

  return (
    <SectionList<Cheque, DueSection>
      sections={sections}
      keyExtractor={(cheque) => cheque.id}
      renderSectionHeader={({ section }) => <DueSectionHeader section={section} today={today} />}
      renderItem={({ item, index, section }) => (
        <CardRow index={index} rowCount={section.data.length}>
          <PendingChequeRow cheque={item} today={today} />
        </CardRow>
      )}
      ListHeaderComponent={search === '' ? <NotificationBanner style={styles.firstItem} /> : null}
      ListEmptyComponent={
        isLoaded ? (
          <EmptyList
            status="pending"
            search={search}
            action={{ label: t('add'), icon: 'add', onPress: openChequeForm }}
          />
        ) : (
          <View style={styles.firstItem}>
            <LedgerLoadStatus />
          </View>
        )
      }
      refreshControl={refreshControl}
      stickySectionHeadersEnabled={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      windowSize={5}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  firstItem: { marginTop: spacing.xs },
});
