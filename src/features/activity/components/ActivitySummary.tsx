import { EntryAmount } from '@/features/entries';
import { joinDetails } from '@/shared/i18n';
import { formatTime } from '@/shared/lib/dates';
import { useBusiness } from '@/shared/session';
import { Amount, PendingSyncTag, Row, Text } from '@/shared/ui';

import type { Activity } from '../model/activity';

/** The lines under a row's title: what was done, by whom and when. */
export function ActivitySummary({ activity }: { activity: Activity }) {
  const { currency, timezone } = useBusiness();
  const { amount } = activity;
  const createdEntry = activity.isEntryCreation ? activity.entry : null;

  return (
    <>
      <Row isWrapping gap="xxs">
        {activity.targetName !== null && <Text variant="secondary">{activity.label}</Text>}
        {createdEntry && <EntryAmount entry={createdEntry} variant="control" />}
        {!createdEntry && amount !== undefined && (
          <Amount amount={amount} currency={currency} variant="control" />
        )}
      </Row>
      {activity.details.map((detail, index) => (
        <Text key={index} variant="secondary" color="textSecondary" numberOfLines={3}>
          {detail}
        </Text>
      ))}
      <Text variant="secondary" color="textSecondary">
        {joinDetails([activity.memberName, formatTime(activity.at, timezone)])}
      </Text>
      {activity.isPendingSync && <PendingSyncTag />}
    </>
  );
}
