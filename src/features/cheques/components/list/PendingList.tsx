import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { NotificationBanner } from '@/features/notifications';
import { LedgerLoadStatus, useRefreshControl } from '@/shared/lists';
import { useLedger, type Cheque, type ChequeLocation } from '@/shared/outbox';
import { useToday } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { CardRow, useListContentStyle } from '@/shared/ui';

import { DueSectionHeader } from './DueSectionHeader';
import { EmptyList } from './EmptyList';
import { LocationFilter } from './LocationFilter';
import { PendingChequeRow } from './PendingChequeRow';
import { useDuplicateIds } from '../../api/chequeQueries';
import { useChequeMenu } from '../../hooks/useChequeMenu';
import { useChequeNavigation } from '../../hooks/useChequeNavigation';
import type { ChequeSelection } from '../../hooks/useChequeSelection';
import { groupByDueDate, type DueSection } from '../../model/dueDates';
import { searchCheques } from '../../model/matching';
import { ChequeMenu } from '../ChequeMenu';

interface PendingListProps {
  search: string;
  selection: ChequeSelection;
}

export function PendingList({ search, selection }: PendingListProps) {
  const { t } = useTranslation('cheques');
  const { isLoaded, pendingCheques, customersById } = useLedger();
  const { openChequeForm } = useChequeNavigation();
  const { menuProps, openMenu } = useChequeMenu();
  const duplicateIds = useDuplicateIds(pendingCheques);
  const today = useToday();
  const contentStyle = useListContentStyle();
  const refreshControl = useRefreshControl();
  const [chosenLocation, setChosenLocation] = useState<ChequeLocation | null>(null);

  const matches = useMemo(
    () => searchCheques(pendingCheques, customersById, search),
    [pendingCheques, customersById, search],
  );
  // A location without cheques has no tile, so its filter could not be turned off.
  const location = matches.some((cheque) => cheque.location === chosenLocation)
    ? chosenLocation
    : null;
  const sections = useMemo(
    () =>
      groupByDueDate(
        matches.filter((cheque) => !location || cheque.location === location),
        today,
      ),
    [matches, location, today],
  );

  return (
    <>
      <SectionList<Cheque, DueSection>
        sections={sections}
        keyExtractor={(cheque) => cheque.id}
        renderSectionHeader={({ section }) => (
          <DueSectionHeader section={section} today={today} selection={selection} />
        )}
        renderItem={({ item, index, section }) => (
          <CardRow index={index} rowCount={section.data.length}>
            <PendingChequeRow
              cheque={item}
              isDue={section.key === 'due'}
              isDuplicate={duplicateIds.has(item.id)}
              isSelected={selection.selectedIds?.has(item.id)}
              onSelect={selection.setSelected}
              onOpenMenu={openMenu}
            />
          </CardRow>
        )}
        ListHeaderComponent={
          <>
            {pendingCheques.length > 0 && search === '' && !selection.selectedIds && (
              <NotificationBanner style={styles.banner} />
            )}
            <LocationFilter cheques={matches} value={location} onChange={setChosenLocation} />
          </>
        }
        ListEmptyComponent={
          isLoaded ? (
            <EmptyList
              status="pending"
              search={search}
              action={{ label: t('add'), icon: 'add', onPress: openChequeForm }}
            />
          ) : (
            <View style={styles.loadStatus}>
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
      {menuProps && <ChequeMenu {...menuProps} hasSettleActions />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: spacing.xxs },
  loadStatus: { marginTop: spacing.xs },
});
