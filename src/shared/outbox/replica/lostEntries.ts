// A reload first copies every entry to `lost_entries`. Once the history is complete again, the
// entries and undos that the server has are deleted from it, which leaves what a restore removed.

import type { LostEntry } from '../model';
import type { LedgerReader } from '../projection/types';

/** The customer and the cheque can be lost too, so their fields are copied. */
const SOURCES_BY_COLUMN = {
  id: 'entry.id',
  type: 'entry.type',
  category: 'entry.category',
  paymentMethod: 'entry.paymentMethod',
  amount: 'entry.amount',
  note: 'entry.note',
  occurredOn: 'entry.occurredOn',
  source: 'entry.source',
  isUndone: 'entry.undoneAt IS NOT NULL',
  alreadyDeducted: 'entry.alreadyDeducted',
  memberId: 'coalesce(entry.undoneBy, entry.createdBy)',
  recordedAt: 'coalesce(entry.undoRecordedAt, entry.recordedAt)',
  customerName: "customer.json ->> 'name'",
  chequeNumber: 'cheque.number',
  bank: 'cheque.bank',
  dueDate: 'cheque.dueDate',
} satisfies Record<keyof LostEntry, string>;

// An undo that an earlier restore removed is not replaced by the live entry. An already deducted
// cheque is listed by its payment alone.
export const COPY_ENTRIES_SCRIPT = `
  CREATE TABLE IF NOT EXISTS lost_entries (${Object.keys(SOURCES_BY_COLUMN).join()}, PRIMARY KEY (id));
  REPLACE INTO lost_entries SELECT ${Object.values(SOURCES_BY_COLUMN).join()}
  FROM synced_entries AS entry
  JOIN synced_customers AS customer ON customer.id = entry.customerId
  LEFT JOIN synced_cheques AS cheque ON cheque.id = entry.chequeId
  WHERE entry.id NOT IN (SELECT id FROM lost_entries WHERE isUndone)
    AND NOT (entry.alreadyDeducted AND entry.type = 'debt');`;

export const DELETE_RECOVERED_SCRIPT = `
  DELETE FROM lost_entries WHERE CASE WHEN isUndone
    THEN NOT EXISTS (SELECT 1 FROM synced_entries WHERE id = lost_entries.id AND undoneAt IS NULL)
    ELSE EXISTS (SELECT 1 FROM synced_entries WHERE id = lost_entries.id)
  END`;

/** Oldest first. The table exists once the snapshot's `lostEntryCount` is above 0. */
export function listLostEntries(ledger: LedgerReader): Promise<LostEntry[]> {
  return ledger.selectRows('SELECT * FROM lost_entries ORDER BY recordedAt, isUndone DESC');
}
