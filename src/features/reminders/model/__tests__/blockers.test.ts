import type { Write } from '@/shared/outbox/model';
import { buildCustomerUpdate } from '@/shared/testing/builders';

import { findSyncBlocker } from '../blockers';

const SYNCED = { isOnline: true, pendingWrites: [], refusedWrites: [], unreadableWriteCount: 0 };

test('blocks every customer while a stored write cannot be read', () => {
  expect(findSyncBlocker('sam', { ...SYNCED, unreadableWriteCount: 1 })).toBe('notSaved');
});

test('waits for an unsent change of phone number', () => {
  const write = buildCustomerUpdate('sam', { autoRemind: true, phoneE164: '+972523456789' });

  expect(findSyncBlocker('sam', { ...SYNCED, pendingWrites: [write] })).toBe('unsent');
});

test.each<Write>([
  buildCustomerUpdate('sam', { promisedPaymentDate: '2027-03-20', privateNote: 'Mornings' }),
  { kind: 'recordReminder', clientId: 'reminder', customerId: 'sam' },
  { kind: 'enableAllReminders', clientId: 'all' },
])('does not wait for a write that changes no message: $kind', (write) => {
  expect(findSyncBlocker('sam', { ...SYNCED, pendingWrites: [write] })).toBeNull();
});
