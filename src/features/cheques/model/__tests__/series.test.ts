import { buildChequeWrite } from '@/shared/testing/builders';

import { buildSeries } from '../series';

const FIRST_CHEQUE = buildChequeWrite('customer-1', { number: '000998', dueDate: '2027-01-31' });

test('a series from the 31st falls on the last day of shorter months', () => {
  expect(buildSeries(FIRST_CHEQUE, 4).map((cheque) => cheque.dueDate)).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test.each([
  ['000998', '001001'],
  ['98', '101'],
  ['12-0099', '12-0102'],
  ['A009/B', 'A012/B'],
  ['90071992547409931', '90071992547409934'],
])('the fourth cheque from %s is %s', (number, expected) => {
  expect(buildSeries({ ...FIRST_CHEQUE, number }, 4).at(-1)?.number).toBe(expected);
});
