import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatDate, formatTime, getCalendarDate } from '@/shared/lib/dates';
import { useMemberName } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';
import { DetailRow, Divider } from '@/shared/ui';

interface AuthorRowsProps {
  action: 'recorded' | 'corrected' | 'undone';
  memberId: string | null;
  /** When the member saved it on their phone, which can be long before it was synced. */
  instant: string;
}

export function AuthorRows({ action, memberId, instant }: AuthorRowsProps) {
  const { t } = useTranslation(['ledger', 'common']);
  const language = useLanguage();
  const { timezone } = useBusiness();
  const memberName = useMemberName(memberId);
  const date = formatDate(getCalendarDate(instant, timezone), language);

  return (
    <>
      <Divider />
      <DetailRow label={t(`entry.${action}By`)} value={memberName} />
      <DetailRow
        label={t(`entry.${action}At`)}
        value={t('common:dateTime', { date, time: formatTime(instant, timezone) })}
      />
    </>
  );
}
