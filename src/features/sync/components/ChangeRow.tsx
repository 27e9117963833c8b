import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails, useLanguage } from '@/shared/i18n';
import { formatDate, formatTime, getCalendarDate } from '@/shared/lib/dates';
import type { Business } from '@/shared/session';
import { AmountRow, IconBadge, Text } from '@/shared/ui';

import type { ListedChange } from '../model/listedChange';

interface ChangeRowProps {
  change: ListedChange;
  business: Pick<Business, 'currency' | 'timezone'>;
}

export function ChangeRow({ change, business: { currency, timezone } }: ChangeRowProps) {
  const { t } = useTranslation(['sync', 'common']);
  const language = useLanguage();
  const { customerName, createdAt, label, icon, tone, amount, details } = change;
  const createdOn = getCalendarDate(createdAt, timezone);
  const date = formatDate(createdOn, language, 'dayMonth');
  // An entry's own date is shown only where it differs from the day of recording.
  const shownDetails = details.filter((detail) => detail !== formatDate(createdOn, language));

  return (
    <View accessible>
      <AmountRow
        leading={<IconBadge icon={icon} tone={tone} />}
        title={customerName || label}
        subtitle={joinDetails([customerName && label, ...shownDetails]) || undefined}
        amount={amount ?? null}
        currency={currency}
        amountColor={tone}
        trailing={
          <Text variant="secondary" color="textSecondary" align="end">
            {t('common:dateTime', { date, time: formatTime(createdAt, timezone) })}
          </Text>
        }
      />
    </View>
  );
}
