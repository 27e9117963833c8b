import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatBounceReason } from '@/shared/lib/bounceReasons';
import { formatShortDate, formatTime, getCalendarDate } from '@/shared/lib/dates';
import { parseApiAmount } from '@/shared/lib/money';
import { useLedger, usePendingWrites, type Cheque, type ChequeEvent } from '@/shared/outbox';
import { useBusiness, useFormatAmount, useToday } from '@/shared/session';
import { IconBadge, ListRow, PendingSyncTag, SettingsGroup, Text } from '@/shared/ui';

import { EVENT_APPEARANCES } from '../../model/appearances';

export function ChequeTimeline({ cheque }: { cheque: Cheque }) {
  const { t } = useTranslation('cheques');
  const language = useLanguage();
  const { timezone } = useBusiness();
  const { memberNamesById } = useLedger();
  const pendingWrites = usePendingWrites();
  const today = useToday();
  const formatAmount = useFormatAmount();

  function describeEvent(event: ChequeEvent): string[] {
    const { previousDueDate, dueDate, endorseeName, reason, feeAmount, memberId, at } = event;
    const lines = [
      previousDueDate &&
        dueDate &&
        t('detail.dateChange', {
          previousDate: formatShortDate(previousDueDate, language, today),
          date: formatShortDate(dueDate, language, today),
        }),
      endorseeName && t('detail.endorsee', { name: endorseeName }),
      reason && formatBounceReason(reason),
      feeAmount && t('detail.feeAmount', { amount: formatAmount(parseApiAmount(feeAmount)) }),
      t('detail.byline', {
        name: memberNamesById.get(memberId) ?? '',
        date: formatShortDate(getCalendarDate(at, timezone), language, today),
        time: formatTime(at, timezone),
      }),
    ];
    return lines.flatMap((line) => line || []);
  }

  if (cheque.events.length === 0) return null;
  return (
    <SettingsGroup title={t('detail.history')}>
      {cheque.events.map((event, index) => (
        <ListRow
          key={index}
          isCompact
          leading={<IconBadge {...EVENT_APPEARANCES[event.action]} />}
          title={t(`detail.events.${event.action}`)}
          subtitle={describeEvent(event).map((line) => (
            <Text key={line} variant="secondary" color="textSecondary">
              {line}
            </Text>
          ))}
          isTrailingBelow
          trailing={
            pendingWrites.some(({ clientId }) => clientId === event.clientId) && <PendingSyncTag />
          }
        />
      ))}
    </SettingsGroup>
  );
}
