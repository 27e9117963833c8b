import {
  buildChequeRow,
  buildChequeWrite,
  buildCustomerRow,
  buildEntryWrite,
  buildUndoWrite,
} from '@/shared/testing/builders';

import { buildCheque, parseCheque, parseCustomer } from '../model';
import { applyPendingWrites } from '../model/applyPendingWrites';
import { mergeChanges } from '../model/snapshot';

function buildSnapshot(customer = {}, cheques = []) {
  const rows = [
    buildCustomerRow({ id: 'samir', balance: '800.00', ...customer }),
    buildCustomerRow({ id: 'nour' }),
  ];
  return mergeChanges(null, { revision: 10, customers: rows.map(parseCustomer), cheques });
}

function buildView(writes, snapshot = buildSnapshot(), previousView = undefined) {
  return applyPendingWrites(
    snapshot,
    writes.map((write) => ({ status: 'queued', ...write })),
    previousView,
  );
}

function getSamir(writes, snapshot = undefined) {
  return buildView(writes, snapshot).customersById.get('samir');
}

function buildChequeUndo(cheque, id, type) {
  return { kind: 'undoEntry', clientId: 'undo', entry: { ...cheque, id, type }, cheque };
}

describe('an acknowledged write', () => {
  const debt = { ...buildEntryWrite('samir'), status: 'acknowledged' };

  test('is applied while the snapshot is older than it', () => {
    expect(getSamir([{ ...debt, revision: 11 }]).balance).toBe(900_00);
  });

  test('is not applied once the snapshot has reached its revision', () => {
    expect(getSamir([{ ...debt, revision: 10 }]).balance).toBe(800_00);
  });
});

describe('a queued entry', () => {
  const payment = buildEntryWrite('samir', { type: 'payment', occurredOn: '2027-01-08' });

  test('moves the date of the last payment forwards', () => {
    expect(getSamir([payment], buildSnapshot({ lastPaymentOn: '2026-10-01' })).lastPaymentOn).toBe(
      '2027-01-08',
    );
  });

  test('keeps the date of a later payment when it is backdated', () => {
    expect(getSamir([payment], buildSnapshot({ lastPaymentOn: '2027-01-09' })).lastPaymentOn).toBe(
      '2027-01-09',
    );
  });

  test('sets no date when it is undone', () => {
    expect(getSamir([payment, buildUndoWrite(payment)]).lastPaymentOn).toBeNull();
  });

  test('moves the date of the first debt backwards', () => {
    const debt = buildEntryWrite('samir', { occurredOn: '2026-10-01' });

    expect(getSamir([debt], buildSnapshot({ firstDebtOn: '2027-01-01' })).firstDebtOn).toBe(
      '2026-10-01',
    );
  });

  test('restores an archived customer', () => {
    expect(getSamir([payment], buildSnapshot({ archived: true })).archived).toBe(false);
  });

  test('marks only its customer as unsynced', () => {
    expect([...buildView([payment]).unsyncedIds]).toEqual(['samir']);
  });
});

describe('a cheque of 500 against a debt of 800', () => {
  const creation = buildChequeWrite('samir');
  const cheque = buildCheque(creation);
  const bounce = { kind: 'bounceCheque', clientId: 'bounce', cheque, occurredOn: '2027-03-05' };
  const clearance = { ...bounce, kind: 'clearCheque' };
  const cancellation = buildChequeUndo(cheque, cheque.id, 'payment');
  const bounceUndo = buildChequeUndo(cheque, 'bounce', 'cheque_bounce');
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
    (_name, writes, balance, pendingCount, bouncedChequeCount) => {
      const view = buildView(writes);

      expect(view.customersById.get('samir')).toMatchObject({ balance, bouncedChequeCount });
      expect(view.pendingCheques).toHaveLength(pendingCount);
    },
  );
});

test('undoing a synced bounce restores a cheque that the snapshot lacks', () => {
  const cheque = parseCheque(
    buildChequeRow({ customerId: 'samir', status: 'bounced', bounceEntryId: 'bounce' }),
  );

  const view = buildView([buildChequeUndo(cheque, 'bounce', 'cheque_bounce')]);

  expect(view.pendingCheques).toMatchObject([{ id: cheque.id, status: 'pending' }]);
});

test.each([
  ['bounced', 'cleared', 1300_00],
  ['cleared', 'bounced', 800_00],
  ['pending', 'cleared', 1300_00],
])(
  'cancelling a cheque listed as %s uses its synced status %s',
  (listedStatus, status, balance) => {
    const cheque = parseCheque(buildChequeRow({ customerId: 'samir', status }));
    const cancellation = buildChequeUndo({ ...cheque, status: listedStatus }, cheque.id, 'payment');

    expect(getSamir([cancellation], buildSnapshot({}, [cheque])).balance).toBe(balance);
  },
);

test('the snapshot keeps the 200 settled cheques that changed last', () => {
  const [lastCleared, ...others] = Array.from({ length: 201 }, () =>
    parseCheque(buildChequeRow({ status: 'cleared' })),
  );
  const snapshot = buildSnapshot({}, [{ ...lastCleared, status: 'pending' }, ...others]);

  const merged = mergeChanges(snapshot, { revision: 11, customers: [], cheques: [lastCleared] });

  expect([...merged.cheques.values()]).toEqual([...others.slice(1), lastCleared]);
});

describe('object identity', () => {
  const snapshot = buildSnapshot();
  const debt = buildEntryWrite('samir');
  const previousView = buildView([debt], snapshot);

  test("a customer with pending writes survives another customer's write", () => {
    const view = buildView([debt, buildEntryWrite('nour')], snapshot, previousView);

    expect(view.customersById.get('samir')).toBe(previousView.customersById.get('samir'));
  });

  test('the list of customers survives an acknowledgement', () => {
    const view = buildView(
      [{ ...debt, status: 'acknowledged', revision: 11 }],
      snapshot,
      previousView,
    );

    expect(view.customers).toBe(previousView.customers);
  });
});
