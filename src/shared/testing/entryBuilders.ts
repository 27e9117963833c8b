import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/shared/api';
import type { OutboxWrite, Write } from '@/shared/outbox';

/** A debt of 100.00, recorded just now by another member, unless overridden. */
export function buildHistoryRow(
  overrides: Partial<Schemas['HistoryItem']> = {},
): Schemas['HistoryItem'] {
  return {
    id: randomUUID(),
    customerId: 'customer-1',
    type: 'debt',
    category: 'sale',
    paymentMethod: null,
    alreadyDeducted: false,
    correctsEntryId: null,
    firstCreatedBy: 'member-2',
    firstCreatedAt: new Date().toISOString(),
    amount: '100.00',
    note: '',
    occurredOn: '2027-01-07',
    chequeId: overrides.cheque?.id ?? null,
    cheque: null,
    source: 'manual',
    createdBy: 'member-2',
    createdAt: new Date().toISOString(),
    recordedAt: new Date().toISOString(),
    authorName: 'Rana',
    undoneBy: null,
    undoneAt: null,
    undoRecordedAt: null,
    sequence: 1,
    revision: 1,
    undoneByName: null,
    canUndo: true,
    balanceAfter: '100.00',
    ...overrides,
  };
}

/** Returns `write` as the outbox holds it before it is sent. */
export function buildQueuedWrite(write: Write): OutboxWrite {
  return {
    ...write,
    status: 'queued',
    sequence: 1,
    createdAt: '2027-01-08T10:00:00Z',
    customerName: 'Samir Mansour',
    mayBeApplied: false,
  };
}
