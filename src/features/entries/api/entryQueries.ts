import { parseAmount } from '@/shared/lib/amountParser';
import { MINOR_UNITS_PER_UNIT } from '@/shared/lib/money';
import { listSearchWords } from '@/shared/lib/search';
import type { Entry, LedgerReader } from '@/shared/outbox';
import type { SqlValue } from '@/shared/services';

import type { EntryWithCheque } from '../model/entry';

/** An already deducted cheque is listed by its payment alone. */
export const IS_NOT_MATCHING_DEBT = "NOT (alreadyDeducted AND type = 'debt')";

/** Also leaves out a corrected entry, which is listed by its replacement. */
export const IS_LISTED = `${IS_NOT_MATCHING_DEBT} AND (undoneAt IS NULL OR NOT EXISTS (
  SELECT 1 FROM entries AS replacement WHERE replacement.correctsEntryId = entries.id))`;

export const NEWEST_FIRST = 'ORDER BY occurredOn DESC, sequence DESC';

/** Its parameter is a JSON array. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Matches a note with every word of `query`, or its amount. `120` also finds 120.50. */
export function buildSearchCondition(query: string, currency: string): SqlCondition {
  const words = listSearchWords(query);
  const noteSql = words.map(() => 'instr(noteKey, ?)').join(' AND ') || 'false';
  const { amount } = parseAmount(query, currency);
  if (amount === null) return { sql: `(${noteSql})`, parameters: words };

  const isWhole = amount % MINOR_UNITS_PER_UNIT === 0;
  const maxAmount = isWhole ? amount + MINOR_UNITS_PER_UNIT - 1 : amount;
  return {
    sql: `(${noteSql} OR amount BETWEEN ? AND ?)`,
    parameters: [...words, amount, maxAmount],
  };
}

export async function attachCheques(
  ledger: LedgerReader,
  entries: Entry[],
): Promise<EntryWithCheque[]> {
  const chequeIds = entries.flatMap((entry) => entry.chequeId ?? []);
  const cheques =
    chequeIds.length > 0
      ? await ledger.selectCheques(`WHERE id ${IN_LIST}`, JSON.stringify(chequeIds))
      : [];
  const chequesById = new Map<string | null, EntryWithCheque['cheque']>(
    cheques.map((cheque) => [cheque.id, cheque]),
  );
  return entries.map((entry) => ({ ...entry, cheque: chequesById.get(entry.chequeId) ?? null }));
}
