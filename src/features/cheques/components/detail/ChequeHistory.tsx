import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatShortDate, formatTime, getCalendarDate } from '@/shared/lib/dates';
import { useBusiness, useToday } from '@/shared/session';
import { IconBadge, ListRow, PendingSyncTag, SettingsGroup } from '@/shared/ui';

import { EVENT_APPEARANCES, type ChequeEvent } from '../../model/chequeDetail';

export function ChequeHistory({ events }: { events: ChequeEvent[] }) {
  const { t } = useTranslation('cheques');
  const language = useLanguage();
  const { timezone } = useBusiness();
  const today = useToday();

  return (
    <SettingsGroup title={t('detail.history')}>
      {events.map(({ action, memberName, at, isPendingSync }, index) => (
        <ListRow
          key={index}
          isCompact
          leading={<IconBadge {...EVENT_APPEARANCES[action]} />}
          title={t(`detail.events.${action}`)}
          subtitle={t('detail.byline', {
            name: memberName,
            date: formatShortDate(getCalendarDate(at, timezone), language, today),
            time: formatTime(at, timezone),
          })}
          isTrailingBelow
          trailing={isPendingSync && <PendingSyncTag />}
        />
      ))}
    </SettingsGroup>
  );
}
