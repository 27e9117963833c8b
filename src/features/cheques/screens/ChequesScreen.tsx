import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePendingCheques, type Cheque } from '@/shared/outbox';
import { spacing } from '@/shared/theme';
import {
  IconButton,
  Screen,
  ScreenHeader,
  SearchField,
  useIsShortWindow,
  useRowLayout,
} from '@/shared/ui';

import { PendingList } from '../components/list/PendingList';
import { SelectionBar } from '../components/list/SelectionBar';
import { SettledList } from '../components/list/SettledList';
import { StatusTabs } from '../components/list/StatusTabs';
import { useChequeNavigation } from '../hooks/useChequeNavigation';
import { useChequeSelection } from '../hooks/useChequeSelection';

export function ChequesScreen() {
  const { t } = useTranslation('cheques');
  const { openChequeForm } = useChequeNavigation();
  const pendingCheques = usePendingCheques();
  const selection = useChequeSelection();
  const [status, setStatus] = useState<Cheque['status']>('pending');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDeferredValue(searchText?.trim() ?? '');
  const isSearching = searchText !== null;
  const isShortWindow = useIsShortWindow();
  // On a small phone with very large text, the title does not fit beside three buttons.
  const title = useRowLayout() === 'stacked' && isShortWindow ? undefined : t('title');
  const { selectedIds, startSelection, endSelection } = selection;

  function renderActions() {
    if (selectedIds) {
      return (
        <IconButton icon="close" accessibilityLabel={t('selection.end')} onPress={endSelection} />
      );
    }
    return (
      <>
        {status === 'pending' && pendingCheques.length > 1 && (
          <IconButton
            icon="checkmark-done-outline"
            accessibilityLabel={t('selection.start')}
            onPress={startSelection}
          />
        )}
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          accessibilityLabel={t(isSearching ? 'search.close' : 'search.open')}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
        <IconButton icon="add" accessibilityLabel={t('add')} onPress={openChequeForm} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={selectedIds ? t('selection.start') : title} actions={renderActions()} />
      <View style={styles.filters}>
        {isSearching && (
          <SearchField
            autoFocus
            label={t('search.label')}
            value={searchText}
            onChange={setSearchText}
          />
        )}
        {!selectedIds && <StatusTabs value={status} onChange={setStatus} />}
      </View>
      {status === 'pending' ? (
        <PendingList search={search} selection={selection} />
      ) : (
        <SettledList
          key={status}
          status={status}
          search={search}
          onShowPending={() => setStatus('pending')}
        />
      )}
      {selectedIds && (
        <SelectionBar
          cheques={pendingCheques.filter(({ id }) => selectedIds.has(id))}
          onSaved={endSelection}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xxs },
});
