import { parseCheque, type Cheque } from '@/shared/outbox/model';
import { buildChequeRow } from '@/shared/testing/builders';

import { buildUndoWrite, canUndoEntry, getUndoBalanceChange, type UndoTarget } from '../undo';

const CHEQUE = parseCheque(buildChequeRow({ amount: '500.00' }));
const TARGET = { id: 'entry-1', customerId: 'customer-1', amount: 500_00 };

describe('canUndoEntry', () => {
  const entry = { createdBy: 'rana', firstCreatedAt: '2027-01-07T10:00:00Z', undoneAt: null };

  test.each([
    [
      "the owner can undo another member's old entry",
      'nabil',
      'owner',
      '2027-06-01T10:00:00Z',
      true,
    ],
    [
      'a recorder can undo an own entry for 24 hours',
      'rana',
      'recorder',
      '2027-01-08T10:00:00Z',
      true,
    ],
    ['a recorder cannot undo it after 24 hours', 'rana', 'recorder', '2027-01-08T10:00:01Z', false],
    [
      "a recorder cannot undo another member's entry",
      'omar',
      'recorder',
      '2027-01-07T10:05:00Z',
      false,
    ],
  ] as const)('%s', (_, id, role, now, expected) => {
    expect(canUndoEntry(entry, { id, role }, new Date(now))).toBe(expected);
  });

  test('an undone entry cannot be undone again', () => {
    const undoneEntry = { ...entry, undoneAt: '2027-01-07T11:00:00Z' };

    expect(canUndoEntry(undoneEntry, { id: 'nabil', role: 'owner' }, new Date())).toBe(false);
  });
});

test.each<[string, number, UndoTarget['type'], Cheque | null]>([
  ['a debt', -500_00, 'debt', null],
  ['a payment', 500_00, 'payment', null],
  ['a pending cheque', 500_00, 'payment', CHEQUE],
  ['a bounce', -500_00, 'cheque_bounce', { ...CHEQUE, status: 'bounced' }],
  ['a bounced cheque', 0, 'payment', { ...CHEQUE, status: 'bounced' }],
  ['an already deducted cheque', 0, 'payment', { ...CHEQUE, alreadyDeducted: true }],
])('undoing %s of 500.00 changes the balance by %d minor units', (_, expected, type, cheque) => {
  expect(getUndoBalanceChange({ ...TARGET, type, cheque }, 0)).toBe(expected);
});

test('undoing a bounce also reverses its fee', () => {
  const bounce = { ...TARGET, type: 'cheque_bounce', cheque: { ...CHEQUE, status: 'bounced' } };

  expect(getUndoBalanceChange(bounce, 35_00)).toBe(-535_00);
});

test("the undo of a bounce's fee does not name the cheque", () => {
  expect(buildUndoWrite({ ...TARGET, type: 'debt', cheque: CHEQUE }, 'undo-1').cheque).toBeNull();
});
