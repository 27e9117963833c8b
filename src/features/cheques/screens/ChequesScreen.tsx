import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Cheque } from '@/shared/outbox';
import { spacing } from '@/shared/theme';
import { IconButton, Screen, ScreenHeader, SearchField } from '@/shared/ui';

import { PendingList } from '../components/list/PendingList';
import { SettledList } from '../components/list/SettledList';
import { StatusTabs } from '../components/list/StatusTabs';
import { useChequeNavigation } from '../hooks/useChequeNavigation';

export function ChequesScreen() {
  const { t } = useTranslation('cheques');
  const { openChequeForm } = useChequeNavigation();
  const [status, setStatus] = useState<Cheque['status']>('pending');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDeferredValue(searchText?.trim() ?? '');
  const isSearching = searchText !== null;

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        actions={
          <>
            <IconButton
              icon={isSearching ? 'close' : 'search-outline'}
              accessibilityLabel={t(isSearching ? 'search.close' : 'search.open')}
              onPress={() => setSearchText(isSearching ? null : '')}
            />
            <IconButton icon="add" accessibilityLabel={t('add')} onPress={openChequeForm} />
          </>
        }
      />
      <View style={styles.filters}>
        {isSearching && (
          <SearchField
            autoFocus
            label={t('search.label')}
            value={searchText}
            onChange={setSearchText}
          />
        )}
        <StatusTabs value={status} onChange={setStatus} />
      </View>
      {status === 'pending' ? (
        <PendingList search={search} />
      ) : (
        <SettledList
          key={status}
          status={status}
          search={search}
          onShowPending={() => setStatus('pending')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xxs },
});
