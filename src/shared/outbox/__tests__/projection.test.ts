import { randomUUID } from 'node:crypto';

import {
  buildChequeRow,
  buildChequeWrite,
  buildCustomerRow,
  buildEntryRow,
  buildEntryWrite,
  buildUndoWrite,
} from '@/shared/testing/builders';
import { openTestLedger } from '@/shared/testing/openTestLedger';

import { parseCheque, parseEntry } from '../model';

function openLedger({ samir = {}, ...options } = {}) {
  const customers = [
    buildCustomerRow({ id: 'samir', balance: '800.00', ...samir }),
    buildCustomerRow({ id: 'nour' }),
    buildCustomerRow({ id: 'duplicate', archived: true, mergedIntoId: 'samir' }),
  ];
  return openTestLedger({ customers, ...options });
}

async function getView(options) {
  return (await openLedger(options)).state.getState().view;
}

async function getSamir(options) {
  return (await getView(options)).customersById.get('samir');
}

function buildUndo(entry, cheque = null) {
  return { kind: 'undoEntry', clientId: randomUUID(), entry, cheque };
}

describe('a queued entry', () => {
  const payment = buildEntryWrite('samir', { type: 'payment', occurredOn: '2027-01-08' });

  test.each([
    ['2026-10-01', '2027-01-08'],
    ['2027-01-09', '2027-01-09'],
  ])('after a payment on %s leaves the last payment on %s', async (lastPaymentOn, expected) => {
    const samir = await getSamir({ samir: { lastPaymentOn }, writes: [payment] });

    expect(samir.lastPaymentOn).toBe(expected);
  });

  test('that is a return sets no date of payment', async () => {
    const samir = await getSamir({ writes: [{ ...payment, category: 'return' }] });

    expect(samir.lastPaymentOn).toBeNull();
  });

  test('sets no date when it is undone', async () => {
    const samir = await getSamir({ writes: [payment, buildUndoWrite(payment)] });

    expect(samir.lastPaymentOn).toBeNull();
  });

  test('moves the date of the first debt backwards', async () => {
    const debt = buildEntryWrite('samir', { occurredOn: '2026-10-01' });

    const samir = await getSamir({ samir: { firstDebtOn: '2027-01-01' }, writes: [debt] });

    expect(samir.firstDebtOn).toBe('2026-10-01');
  });

  test('that is a payment ends a promise', async () => {
    const samir = await getSamir({
      samir: { promisedPaymentDate: '2027-01-10' },
      writes: [payment],
    });

    expect(samir.promisedPaymentDate).toBeNull();
  });

  test('restores an archived customer', async () => {
    expect((await getSamir({ samir: { archived: true }, writes: [payment] })).archived).toBe(false);
  });

  test('for a merged duplicate goes to the customer that was kept', async () => {
    expect((await getSamir({ writes: [buildEntryWrite('duplicate')] })).balance).toBe(900_00);
  });

  test('marks only itself and its customer as unsynced', async () => {
    const view = await getView({ writes: [payment] });

    expect([...view.unsyncedIds]).toEqual(['samir', payment.clientId]);
  });

  test('follows the synced entries of its date', async () => {
    const synced = buildEntryRow({ customerId: 'samir', occurredOn: payment.occurredOn });
    const ledger = await openLedger({ entries: [synced], writes: [payment] });

    const entries = await ledger.read((rows) =>
      rows.selectEntries('ORDER BY occurredOn, sequence'),
    );

    expect(entries.map(({ id }) => id)).toEqual([synced.id, payment.clientId]);
  });
});

describe('the undo of a synced payment', () => {
  const [earlier, payment] = ['2026-09-01', '2027-01-05'].map((occurredOn) =>
    buildEntryRow({ customerId: 'samir', type: 'payment', occurredOn }),
  );
  const options = {
    samir: { lastPaymentOn: '2027-01-05' },
    writes: [buildUndo(parseEntry(payment))],
  };

  test('makes the payment before it the last one', async () => {
    const samir = await getSamir({ ...options, entries: [earlier, payment] });

    expect(samir).toMatchObject({ balance: 900_00, lastPaymentOn: '2026-09-01' });
  });

  test('shadows the synced row', async () => {
    const ledger = await openLedger({ ...options, entries: [payment] });

    const entries = await ledger.read((rows) => rows.selectEntries(''));

    expect(entries).toMatchObject([{ id: payment.id, undoneBy: 'member-1' }]);
  });

  test('changes nothing if another member has undone it', async () => {
    const entries = [{ ...payment, undoneAt: payment.createdAt }];

    expect((await getSamir({ ...options, entries })).balance).toBe(800_00);
  });

  test('changes the balance before the history has arrived', async () => {
    expect((await getSamir({ ...options, isHistoryPending: true })).balance).toBe(900_00);
  });
});

describe('a cheque of 500 against a debt of 800', () => {
  const creation = buildChequeWrite('samir');
  const cheque = parseCheque(buildChequeRow({ id: creation.clientId, customerId: 'samir' }));
  const bounce = { kind: 'bounceCheque', clientId: 'bounce', cheque, occurredOn: '2027-03-05' };
  const clearance = { ...bounce, kind: 'clearCheque' };
  const cancellation = buildUndo({ ...cheque, type: 'payment' }, cheque);
  const bounceUndo = buildUndo({ ...cheque, id: 'bounce', type: 'cheque_bounce' }, cheque);
  const deducted = { ...creation, alreadyDeducted: true };

  test.each([
    ['recorded', [creation], 300_00, 1, 0],
    ['cleared', [creation, clearance], 300_00, 0, 0],
    ['bounced', [creation, bounce], 800_00, 0, 1],
    ['bounced twice', [creation, bounce, { ...bounce, clientId: 'second' }], 800_00, 0, 1],
    ['undone', [creation, cancellation], 800_00, 0, 0],
    ['bounced, with its payment undone', [creation, bounce, cancellation], 800_00, 0, 0],
    ['bounced, with its bounce undone', [creation, bounce, bounceUndo], 300_00, 1, 0],
    ['already deducted', [deducted], 800_00, 1, 0],
    ['already deducted and bounced', [deducted, bounce], 1300_00, 0, 1],
    ['already deducted and undone', [deducted, cancellation], 800_00, 0, 0],
  ])(
    '%s has the balance and counts of the server',
    async (_name, writes, balance, pendingCount, bouncedChequeCount) => {
      const view = await getView({ writes });

      expect(view.customersById.get('samir')).toMatchObject({ balance, bouncedChequeCount });
      expect(view.pendingCheques).toHaveLength(pendingCount);
    },
  );

  test('is cancelled before its payment entry has arrived', async () => {
    const cheques = [buildChequeRow({ id: cheque.id, customerId: 'samir' })];

    const samir = await getSamir({ cheques, isHistoryPending: true, writes: [cancellation] });

    expect(samir.balance).toBe(1300_00);
  });

  test('is pending again when its bounce is undone before its row has arrived', async () => {
    const bouncedCheque = { ...cheque, status: 'bounced', bounceEntryId: 'bounce' };
    const writes = [{ ...bounceUndo, cheque: bouncedCheque }];

    const view = await getView({ isHistoryPending: true, writes });

    expect(view.pendingCheques).toMatchObject([{ id: cheque.id }]);
  });

  test("that was already deducted gives its matching debt the server's id", async () => {
    const writes = [{ ...deducted, clientId: '3f2c1a9e-7b4d-4e6f-8a10-5c9d2e7f4b31' }];
    const ledger = await openLedger({ writes });

    const debts = await ledger.read((rows) => rows.selectEntries("WHERE type = 'debt'"));

    // From Python: uuid5(UUID(clientId), "debt").
    expect(debts).toMatchObject([{ id: 'a3ed313d-7328-5e60-a2bf-1f310ed67347' }]);
  });
});

test('an entry reads back as the server sent it', async () => {
  const row = buildEntryRow({
    amount: '999999999999.99',
    note: '"20431"\n\'); DROP TABLE entries; -- \\ إسمنت 🧱',
    alreadyDeducted: true,
  });
  const ledger = await openLedger({ entries: [row] });

  expect(await ledger.read((rows) => rows.findEntry(row.id))).toEqual(parseEntry(row));
});

test('a queued merge moves each synced and queued entry once', async () => {
  const synced = buildEntryRow({ customerId: 'samir' });
  const queued = buildEntryWrite('samir');
  const merge = {
    kind: 'mergeCustomers',
    clientId: randomUUID(),
    customerId: 'samir',
    targetId: 'nour',
    duplicateName: 'Samir',
  };
  const ledger = await openLedger({ entries: [synced], writes: [queued, merge] });

  const entries = await ledger.read((rows) => rows.selectEntries('ORDER BY sequence'));

  expect(entries).toMatchObject([
    { id: synced.id, customerId: 'nour' },
    { id: queued.clientId, customerId: 'nour' },
  ]);
});

test('the list of customers omits a merged duplicate', async () => {
  expect((await getView()).customers.map(({ id }) => id)).toEqual(['samir', 'nour']);
});

test("a customer with a pending write keeps its identity through another customer's", async () => {
  const ledger = await openLedger({ writes: [buildEntryWrite('samir')] });
  const getRow = () => ledger.state.getState().view.customersById.get('samir');
  const previousRow = getRow();

  await ledger.enqueue(buildEntryWrite('nour'));

  expect(getRow()).toBe(previousRow);
});

test.each([
  "WHERE id = 'entry'",
  "WHERE customerId = 'samir' ORDER BY occurredOn DESC, sequence DESC LIMIT 50",
  "WHERE occurredOn = '2027-01-08'",
  "WHERE chequeId = 'cheque'",
])('entries %s are read through an index', async (clauses) => {
  const ledger = await openLedger();

  const plan = await ledger.read((rows) =>
    rows.selectRows(`EXPLAIN QUERY PLAN SELECT * FROM entries ${clauses}`),
  );

  expect(plan.map(({ detail }) => detail).join('\n')).toMatch('SEARCH synced_entries USING INDEX');
});
