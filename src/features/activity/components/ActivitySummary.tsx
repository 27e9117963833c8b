import { useTranslation } from 'react-i18next';

import { EntryAmount } from '@/features/entries';
import { formatTime } from '@/shared/lib/dates';
import { useBusiness } from '@/shared/session';
import { Amount, PendingSyncTag, Row, Text } from '@/shared/ui';

import type { Activity } from '../model/types';

const EDITABLE_FIELDS = [
  'name',
  'phoneE164',
  'language',
  'tone',
  'limitAmount',
  'limitMode',
  'autoRemind',
  'currency',
  'timezone',
  'backupFrequency',
  'backupEmail',
  'paymentInstructions',
] as const;

/** The lines under a row's title: what was done, by whom and when. */
export function ActivitySummary({ activity }: { activity: Activity }) {
  const { t } = useTranslation('activity');
  const { currency, timezone } = useBusiness();
  const { entry, amount } = activity;
  const fieldLabels = EDITABLE_FIELDS.filter((field) => activity.changedFields.includes(field)).map(
    (field) => t(`fields.${field}`),
  );

  return (
    <>
      <Row isWrapping gap="xxs">
        {activity.targetName !== null && (
          <Text variant="secondary">{t(`actions.${activity.action}`)}</Text>
        )}
        {entry && <EntryAmount entry={entry} variant="control" />}
        {!entry && amount !== null && (
          <Amount amount={amount} currency={currency} variant="control" />
        )}
      </Row>
      {fieldLabels.length > 0 && (
        <Text variant="secondary" color="textSecondary">
          {fieldLabels.join(t('fieldSeparator'))}
        </Text>
      )}
      <Text variant="secondary" color="textSecondary">
        {t('byline', { name: activity.memberName, time: formatTime(activity.at, timezone) })}
      </Text>
      {activity.isPendingSync && <PendingSyncTag />}
    </>
  );
}
