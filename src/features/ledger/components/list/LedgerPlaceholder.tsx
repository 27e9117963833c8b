import { useTranslation } from 'react-i18next';

import { useImportAction } from '@/features/imports';
import { LedgerLoadStatus } from '@/shared/lists';
import { useLedger } from '@/shared/outbox';
import { useIsOwner } from '@/shared/session';
import { EmptyState } from '@/shared/ui';

import type { ListOptionsProps } from './SearchBar';
import { useLedgerNavigation } from '../../hooks/useLedgerNavigation';

/** Explains why the list has no rows, and offers the next step. */
export function LedgerPlaceholder({ options, onChangeOptions }: ListOptionsProps) {
  const { t } = useTranslation('ledger');
  const { isLoaded, customers } = useLedger();
  const isOwner = useIsOwner();
  const { openCustomerForm } = useLedgerNavigation();
  const importAction = useImportAction();
  const query = options.query.trim();

  if (!isLoaded) {
    return <LedgerLoadStatus />;
  }
  if (customers.length === 0) {
    return (
      <EmptyState
        icon="book-outline"
        title={t('empty.title')}
        message={t(isOwner ? 'empty.ownerMessage' : 'empty.recorderMessage')}
        action={{ label: t('addCustomer'), icon: 'add', onPress: openCustomerForm }}
        secondaryAction={isOwner ? importAction : undefined}
      />
    );
  }
  if (options.filter !== 'all') {
    return (
      <EmptyState
        icon={query ? 'search-outline' : 'checkmark-done'}
        title={query ? t('search.noResults', { query }) : t(`emptyFilters.${options.filter}`)}
        message={t('listOptions.filtered')}
        action={{
          label: t('listOptions.showAll'),
          onPress: () => onChangeOptions({ filter: 'all' }),
        }}
      />
    );
  }
  // Either the search's own results follow, or the last row says that every customer is archived.
  return null;
}
