import { parseCheque, type Cheque, type ChequeRow, type Write } from '@/shared/outbox/model';
import { buildChequeRow } from '@/shared/testing/builders';
import { buildQueuedWrite } from '@/shared/testing/entryBuilders';

import { resolveCheque } from '../chequeDetail';
import { buildSettledList } from '../localCheques';

const PENDING = parseCheque(buildChequeRow());
const BOUNCED_ROW = buildChequeRow({
  id: PENDING.id,
  status: 'bounced',
  bounceEntryId: 'bounce-1',
  settledOn: '2027-01-08',
});
const BOUNCED = parseCheque(BOUNCED_ROW);

const BOUNCE: Write = {
  kind: 'bounceCheque',
  clientId: 'bounce-1',
  cheque: PENDING,
  occurredOn: '2027-01-08',
};
const UNDO_BOUNCE: Write = {
  kind: 'undoEntry',
  clientId: 'undo-1',
  entry: { ...BOUNCED, id: 'bounce-1', type: 'cheque_bounce' },
  cheque: BOUNCED,
};
const CANCEL: Write = { ...UNDO_BOUNCE, entry: { ...BOUNCED, type: 'payment' } };

function listBounced(rows: ChequeRow[], writes: Write[], pendingCheques: Cheque[] = []) {
  const localWrites = writes.map(buildQueuedWrite);
  return buildSettledList({ status: 'bounced', rows, localWrites, pendingCheques });
}

test('a queued bounce is listed before the loaded cheques', () => {
  const olderRow = buildChequeRow({ status: 'bounced' });

  expect(listBounced([olderRow], [BOUNCE])).toMatchObject([
    { id: PENDING.id },
    { id: olderRow.id },
  ]);
});

test('a bounce whose response was lost is listed once', () => {
  expect(listBounced([BOUNCED_ROW], [BOUNCE])).toHaveLength(1);
});

test('a queued clearing is not listed as bounced', () => {
  expect(listBounced([], [{ ...BOUNCE, kind: 'clearCheque' }])).toEqual([]);
});

test.each([
  ['undo of the bounce', UNDO_BOUNCE],
  ['cancellation', CANCEL],
])('a queued %s removes the cheque', (_name, write) => {
  expect(listBounced([BOUNCED_ROW], [write])).toEqual([]);
});

test('a second bounce after an undo is listed once, with its own entry', () => {
  const writes = [BOUNCE, UNDO_BOUNCE, { ...BOUNCE, clientId: 'bounce-2' }];

  expect(listBounced([BOUNCED_ROW], writes)).toMatchObject([{ bounceEntryId: 'bounce-2' }]);
});

test('a cached row is dropped when the ledger has the cheque as pending', () => {
  expect(listBounced([BOUNCED_ROW], [], [PENDING])).toEqual([]);
});

test('a settled copy of a cheque takes precedence over a cached pending one', () => {
  expect(resolveCheque([PENDING, BOUNCED], [])).toBe(BOUNCED);
});
