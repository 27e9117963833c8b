import {
  attachCheques,
  IN_LIST,
  IS_NOT_MATCHING_DEBT,
  NEWEST_FIRST,
  type EntryWithCheque,
} from '@/features/entries';
import { addDays, getCalendarDate, getInstant, type CalendarDate } from '@/shared/lib/dates';
import { useLedgerQuery, type LedgerReader } from '@/shared/outbox';
import { useBusiness } from '@/shared/session';

import { summarizeDay, type DaySummary, type EntryGroup } from '../model/figures';

/** A day of one member, or without `memberId` of the whole business. */
export interface DayScope {
  date: CalendarDate;
  memberId?: string;
}

export interface OtherDateChange {
  entry: EntryWithCheque;
  action: 'recorded' | 'corrected' | 'undone';
  memberId: string | null;
}

/** Its parameter is a member's id, or null for every member. */
const IS_BY_MEMBER = 'firstCreatedBy = coalesce(?, firstCreatedBy)';
const IS_COUNTED = `occurredOn = ? AND undoneAt IS NULL AND ${IS_BY_MEMBER}`;

/** Resolves to null until the whole history is on the phone, since a figure could be wrong. */
export async function readDaySummary(
  ledger: LedgerReader,
  { date, memberId }: DayScope,
): Promise<DaySummary | null> {
  if (!ledger.isHistoryComplete) return null;
  const groupColumns = 'firstCreatedBy, type, category, paymentMethod, alreadyDeducted';
  const groups = await ledger.selectRows<EntryGroup>(
    `SELECT ${groupColumns}, max(chequeId) AS chequeId, sum(amount) AS amount, count(*) AS entryCount
     FROM entries WHERE ${IS_COUNTED} GROUP BY ${groupColumns}, chequeId IS NULL`,
    date,
    memberId ?? null,
  );
  return summarizeDay(groups);
}

async function readDayEntries(ledger: LedgerReader, { date, memberId }: DayScope) {
  if (!ledger.isHistoryComplete) return null;
  return attachCheques(
    ledger,
    await ledger.selectEntries(`WHERE ${IS_COUNTED} ${NEWEST_FIRST}`, date, memberId ?? null),
  );
}

/** Stored instants are in UTC with any number of decimals, so a bound ends after its seconds. */
function formatDayStart(date: CalendarDate, timeZone: string): string {
  return getInstant(date, 0, timeZone).toISOString().slice(0, 'YYYY-MM-DDTHH:mm:ss'.length);
}

async function readOtherDateChanges(
  ledger: LedgerReader,
  { date, memberId }: DayScope,
  { timeZone, limit }: { timeZone: string; limit: number },
): Promise<OtherDateChange[]> {
  const bounds = [formatDayStart(date, timeZone), formatDayStart(addDays(date, 1), timeZone)];
  const entries = await ledger.selectEntries(
    `WHERE (recordedAt BETWEEN ? AND ? OR undoRecordedAt BETWEEN ? AND ?)
     AND occurredOn <> ? AND ${IS_BY_MEMBER} AND ${IS_NOT_MATCHING_DEBT} ORDER BY sequence DESC LIMIT ?`,
    ...bounds,
    ...bounds,
    date,
    memberId ?? null,
    limit,
  );
  const replacements = await ledger.selectEntries(
    `WHERE correctsEntryId ${IN_LIST}`,
    JSON.stringify(entries.map(({ id }) => id)),
  );
  const correctedIds = new Set(replacements.map((entry) => entry.correctsEntryId));

  return (await attachCheques(ledger, entries)).map((entry) => {
    const isUndoneThatDay =
      entry.undoRecordedAt !== null && getCalendarDate(entry.undoRecordedAt, timeZone) === date;
    return isUndoneThatDay
      ? {
          entry,
          action: correctedIds.has(entry.id) ? 'corrected' : 'undone',
          memberId: entry.undoneBy,
        }
      : {
          entry,
          action: entry.correctsEntryId ? 'corrected' : 'recorded',
          memberId: entry.createdBy,
        };
  });
}

export function useDaySummary(scope: DayScope) {
  return useLedgerQuery(['daySummary', scope], (ledger) => readDaySummary(ledger, scope));
}

export function useDayEntries(scope: DayScope) {
  return useLedgerQuery(['dayEntries', scope], (ledger) => readDayEntries(ledger, scope));
}

/** Reads what was recorded, corrected or undone on the day for another date. */
export function useOtherDateChanges(scope: DayScope, limit: number) {
  const options = { timeZone: useBusiness().timezone, limit };
  return useLedgerQuery(
    ['otherDateChanges', scope, options],
    (ledger) => readOtherDateChanges(ledger, scope, options),
    { keepsPreviousData: true },
  );
}
