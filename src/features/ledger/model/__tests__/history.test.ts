import type { Schemas } from '@/shared/api';
import { buildCheque, type Write } from '@/shared/outbox/model';
import { buildChequeWrite, buildEntryWrite, buildUndoWrite } from '@/shared/testing/builders';
import { buildHistoryRow, buildQueuedWrite } from '@/shared/testing/entryBuilders';

import { buildHistory } from '../history';

const CUSTOMER_ID = 'customer-1';
const MEMBER = { id: 'member-1', role: 'owner', displayName: 'Rami' } as const;
const DEBT_ROW = buildHistoryRow({
  amount: '800.00',
  balanceAfter: '800.00',
  occurredOn: '2027-01-07',
});

function buildTestHistory(rows: Schemas['HistoryItem'][], writes: Write[], isComplete = true) {
  return buildHistory({
    rows,
    isComplete,
    localWrites: writes.map(buildQueuedWrite),
    member: MEMBER,
  });
}

test('a queued entry comes first, with its author and running balance', () => {
  const payment = buildEntryWrite(CUSTOMER_ID, {
    type: 'payment',
    amount: 40_00,
    occurredOn: '2027-01-07',
  });

  expect(buildTestHistory([DEBT_ROW], [payment])).toMatchObject([
    { id: payment.clientId, authorName: 'Rami', balanceAfter: 760_00, isPendingSync: true },
    { id: DEBT_ROW.id, authorName: 'Rana', balanceAfter: 800_00, isPendingSync: false },
  ]);
});

test('a queued entry that the server already lists is counted once', () => {
  const write = buildEntryWrite(CUSTOMER_ID, { clientId: DEBT_ROW.id, amount: 800_00 });

  expect(buildTestHistory([DEBT_ROW], [write])).toMatchObject([{ balanceAfter: 800_00 }]);
});

describe('a backdated queued entry', () => {
  const write = buildEntryWrite(CUSTOMER_ID, { amount: 100_00, occurredOn: '2026-12-01' });

  test('takes its place by date and raises the later balances', () => {
    expect(buildTestHistory([DEBT_ROW], [write])).toMatchObject([
      { id: DEBT_ROW.id, balanceAfter: 900_00 },
      { id: write.clientId, balanceAfter: 100_00 },
    ]);
  });

  test('has no running balance when it precedes the loaded pages', () => {
    expect(buildTestHistory([DEBT_ROW], [write], false)[1]?.balanceAfter).toBeNull();
  });
});

test('running balances continue from the pages that are not loaded', () => {
  const row = { ...DEBT_ROW, balanceAfter: '5000.00' };

  const history = buildTestHistory(
    [row],
    [buildEntryWrite(CUSTOMER_ID, { amount: 100_00 })],
    false,
  );

  expect(history.map((entry) => entry.balanceAfter)).toEqual([5100_00, 5000_00]);
});

test('a queued undo marks its entry and takes it out of the balance', () => {
  const undo = buildUndoWrite(buildEntryWrite(CUSTOMER_ID, { clientId: DEBT_ROW.id }));

  expect(buildTestHistory([DEBT_ROW], [undo])).toMatchObject([
    { undoneByName: 'Rami', balanceAfter: 0, isPendingSync: true },
  ]);
});

test('a queued undo of an entry that is not loaded hides the running balances', () => {
  const undo = buildUndoWrite(buildEntryWrite(CUSTOMER_ID));

  expect(buildTestHistory([DEBT_ROW], [undo], false)).toMatchObject([{ balanceAfter: null }]);
});

describe('a queued cheque of 500.00 against a debt of 800.00', () => {
  const creation = buildChequeWrite(CUSTOMER_ID, { amount: 500_00 });
  const cheque = buildCheque(creation);
  const settlement = { clientId: 'settlement-1', cheque, occurredOn: '2027-01-09' };
  const bounce: Write = { ...settlement, kind: 'bounceCheque' };

  function buildChequeUndo(id: string, type: 'payment' | 'cheque_bounce'): Write {
    const entry = { id, type, customerId: CUSTOMER_ID, amount: 500_00 };
    return { kind: 'undoEntry', clientId: 'undo-1', entry, cheque };
  }

  test('shows as cleared once that is queued', () => {
    const history = buildTestHistory(
      [DEBT_ROW],
      [creation, { ...settlement, kind: 'clearCheque' }],
    );

    expect(history[0]).toMatchObject({ cheque: { status: 'cleared' }, balanceAfter: 300_00 });
  });

  test('is added back by its bounce', () => {
    const history = buildTestHistory([DEBT_ROW], [creation, bounce]);

    expect(history.map((entry) => entry.balanceAfter)).toEqual([800_00, 300_00, 800_00]);
  });

  test('is pending again when its bounce is undone', () => {
    const undo = buildChequeUndo(bounce.clientId, 'cheque_bounce');

    const history = buildTestHistory([DEBT_ROW], [creation, bounce, undo]);

    expect(history[1]).toMatchObject({ cheque: { status: 'pending' }, undoneAt: null });
  });

  test('takes its bounce with it when its payment is undone', () => {
    const undo = buildChequeUndo(cheque.id, 'payment');

    const history = buildTestHistory([DEBT_ROW], [creation, bounce, undo]);

    expect(history.map((entry) => entry.undoneByName)).toEqual(['Rami', 'Rami', null]);
  });

  test('leaves the balance as it was when it is already deducted', () => {
    const history = buildTestHistory([DEBT_ROW], [{ ...creation, alreadyDeducted: true }]);

    expect(history.map((entry) => entry.balanceAfter)).toEqual([800_00, 1300_00, 800_00]);
  });
});
