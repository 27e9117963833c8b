import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { formatShortDate, getCalendarDate } from '@/shared/lib/dates';
import type { Customer } from '@/shared/outbox';
import { useBusiness, useToday } from '@/shared/session';
import { AmountRow, Avatar, Card, Tag } from '@/shared/ui';

export function RecipientCard({ customer }: { customer: Customer }) {
  const { t } = useTranslation(['reminders', 'common']);
  const language = useLanguage();
  const today = useToday();
  const { currency, timezone } = useBusiness();

  function describeLastReminder(): string {
    if (!customer.lastRemindedAt) return t('neverReminded');
    const date = getCalendarDate(customer.lastRemindedAt, timezone);
    if (date === today) return t('remindedToday');
    return t('lastReminded', { date: formatShortDate(date, language, today) });
  }

  return (
    <Card isPadded={false}>
      <AmountRow
        leading={<Avatar name={customer.name} />}
        title={customer.name}
        subtitle={describeLastReminder()}
        amount={Math.abs(customer.balance)}
        currency={currency}
        trailing={customer.balance < 0 && <Tag tone="payment" label={t('common:credit')} />}
      />
    </Card>
  );
}
