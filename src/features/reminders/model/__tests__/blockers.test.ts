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
