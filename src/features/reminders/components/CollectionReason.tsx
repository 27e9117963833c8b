import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { addDays, formatShortDate, type CalendarDate } from '@/shared/lib/dates';
import { parseApiAmount, sumAmounts } from '@/shared/lib/money';
import { useFormatAmount, useToday } from '@/shared/session';
import { Text } from '@/shared/ui';

import { useCustomerLabels } from '../hooks/useCustomerLabels';
import type { CollectionItem } from '../model/collection';

/** The customer's promise and bounced cheques or, with neither, the last reminder. */
export function CollectionReason({ item: { customer, unpaidCheques } }: { item: CollectionItem }) {
  const { t } = useTranslation('reminders');
  const language = useLanguage();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const { describePromise, describeLastReminder } = useCustomerLabels();
  const promisedDate = customer.promisedPaymentDate;
  const isPromiseMissed = promisedDate !== null && promisedDate < today;
  const [latestBounce] = unpaidCheques;

  function describeBounces(date: CalendarDate): string {
    const amounts = unpaidCheques.map((cheque) => parseApiAmount(cheque.amount));
    const amount = formatAmount(sumAmounts(amounts));
    if (amounts.length > 1) return t('bounced.several', { amount, chequeCount: amounts.length });
    if (date === today) return t('bounced.today', { amount });
    if (date === addDays(today, -1)) return t('bounced.yesterday', { amount });
    return t('bounced.onDate', { amount, date: formatShortDate(date, language, today) });
  }

  return (
    <>
      {promisedDate !== null && (
        <Text
          variant={isPromiseMissed ? 'label' : 'secondary'}
          color={isPromiseMissed ? 'warning' : 'textSecondary'}
        >
          {describePromise(promisedDate)}
        </Text>
      )}
      {latestBounce && (
        <Text variant="label" color="debt">
          {describeBounces(latestBounce.bouncedOn)}
        </Text>
      )}
      {promisedDate === null && !latestBounce && (
        <Text variant="secondary" color="textSecondary">
          {describeLastReminder(customer)}
        </Text>
      )}
    </>
  );
}
