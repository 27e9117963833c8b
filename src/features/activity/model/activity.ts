import { applyWriteToEntry, isEntryUpdate, parseEntry, type Entry } from '@/features/entries';
import type { Schemas } from '@/shared/api';
import { parseApiAmount } from '@/shared/lib/money';
import { parseCheque, type OutboxWrite } from '@/shared/outbox/model';
import type { Member } from '@/shared/session';

import { buildLocalActivity } from './localActivity';
import type { Activity, ActivityAction } from './types';

const ENTRY_CREATING_ACTIONS = new Set<ActivityAction>([
  'debt_recorded',
  'payment_recorded',
  'cheque_recorded',
  'cheque_bounced',
]);

function parseActivity(row: Schemas['ActivityItem']): Activity {
  const { customerId, customerName, name, amount, changedFields } = row.parameters;
  return {
    id: row.id,
    action: row.action,
    at: row.at,
    memberName: row.memberName,
    customerId: customerId ?? null,
    targetName: customerName ?? name ?? null,
    amount: amount ? parseApiAmount(amount) : null,
    changedFields: changedFields ?? [],
    entry:
      row.entry && ENTRY_CREATING_ACTIONS.has(row.action)
        ? parseEntry(row.entry, row.cheque)
        : null,
    cheque: row.cheque && parseCheque(row.cheque),
    isPendingSync: false,
  };
}

/**
 * Returns the activity log as it will be once `localWrites` (oldest first, made by `member`) are
 * synced. Like `rows`, the result is newest first.
 */
export function buildActivityLog(
  rows: readonly Schemas['ActivityItem'][],
  localWrites: readonly OutboxWrite[],
  member: Member,
): Activity[] {
  const loadedClientIds = new Set(rows.map((row) => row.clientId));
  const localActivities = localWrites
    .filter((write) => !loadedClientIds.has(write.clientId))
    .reverse()
    .map((write) => buildLocalActivity(write, member));
  // Filtered once, or a long queue of new entries would cost the square of its length.
  const entryUpdates = localWrites.filter(isEntryUpdate);

  return [...localActivities, ...rows.map(parseActivity)].map((activity) => ({
    ...activity,
    entry: activity.entry && entryUpdates.reduce<Entry>(applyWriteToEntry, activity.entry),
  }));
}
