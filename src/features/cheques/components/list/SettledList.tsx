import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatDate, getMonthStart } from '@/shared/lib/dates';
import { HistoryProgress, PagedSectionList } from '@/shared/lists';
import { useHistoryStatus } from '@/shared/outbox';

import { EmptyList } from './EmptyList';
import { useDuplicateIds, useSettledCheques } from '../../api/chequeQueries';
import type { SettledStatus } from '../../api/chequeReads';
import { ChequeRow } from '../ChequeRow';

interface SettledListProps {
  status: SettledStatus;
  search: string;
  onShowPending: () => void;
}

export function SettledList({ status, search, onShowPending }: SettledListProps) {
  const { t } = useTranslation('cheques');
  const language = useLanguage();
  const { items: cheques, query } = useSettledCheques(status, search);
  const duplicateIds = useDuplicateIds(cheques);
  const { isComplete } = useHistoryStatus();
  const navigation = useNavigation();

  return (
    <PagedSectionList
      query={query}
      items={cheques}
      getGroup={(cheque) => getMonthStart(cheque.settledOn ?? cheque.dueDate)}
      formatGroupTitle={(monthStart) =>
        t(`groups.${status}`, { month: formatDate(monthStart, language, 'monthYear') })
      }
      renderRow={(cheque) => (
        <ChequeRow
          cheque={cheque}
          isDuplicate={duplicateIds.has(cheque.id)}
          onPress={() => navigation.navigate('ChequeDetail', { chequeId: cheque.id })}
        />
      )}
      header={<HistoryProgress />}
      emptyState={
        isComplete ? (
          <EmptyList
            status={status}
            search={search}
            action={{ label: t('empty.showPending'), onPress: onShowPending }}
          />
        ) : null
      }
    />
  );
}
