import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatDate, getMonthStart } from '@/shared/lib/dates';
import { PagedSectionList } from '@/shared/lists';

import { ChequeRow } from './ChequeRow';
import { EmptyList } from './EmptyList';
import { useSettledCheques } from '../../api/chequeQueries';
import type { SettledStatus } from '../../model/localCheques';

interface SettledListProps {
  status: SettledStatus;
  search: string;
  onShowPending: () => void;
}

export function SettledList({ status, search, onShowPending }: SettledListProps) {
  const { t } = useTranslation('cheques');
  const language = useLanguage();
  const { cheques, query } = useSettledCheques(status, search);
  const tone = status === 'cleared' ? 'payment' : 'debt';

  return (
    <PagedSectionList
      query={query}
      items={cheques}
      getGroup={(cheque) => getMonthStart(cheque.settledOn)}
      formatGroupTitle={(monthStart) =>
        t(`groups.${status}`, { month: formatDate(monthStart, language, 'monthYear') })
      }
      renderRow={(cheque) => <ChequeRow cheque={cheque} date={cheque.settledOn} tone={tone} />}
      header={null}
      offlineMessage={t('offline')}
      emptyState={
        <EmptyList
          status={status}
          search={search}
          action={{ label: t('empty.showPending'), onPress: onShowPending }}
        />
      }
    />
  );
}
