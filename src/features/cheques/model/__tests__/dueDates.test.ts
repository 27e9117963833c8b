import { parseCheque } from '@/shared/outbox/model';
import { buildChequeRow } from '@/shared/testing/builders';

import { groupByDueDate } from '../dueDates';

const TODAY = '2027-01-08';

function buildDueCheque(dueDate: string, amount = '100.00') {
  return parseCheque(buildChequeRow({ dueDate, amount }));
}

test.each([
  ['2027-01-07', 'due'],
  ['2027-01-08', 'due'],
  ['2027-01-09', 'nextWeek'],
  ['2027-01-15', 'nextWeek'],
  ['2027-01-16', '2027-01-01'],
  ['2028-01-16', '2028-01-01'],
])('a cheque due on %s is in the section %s', (dueDate, expected) => {
  expect(groupByDueDate([buildDueCheque(dueDate)], TODAY)).toMatchObject([{ key: expected }]);
});

test('sections are in order of due date, each with its total', () => {
  const cheques = [
    buildDueCheque('2027-02-20', '10.10'),
    buildDueCheque('2026-12-01', '5.00'),
    buildDueCheque('2027-02-03', '20.10'),
  ];

  expect(groupByDueDate(cheques, TODAY)).toMatchObject([
    { total: 5_00, data: [{ dueDate: '2026-12-01' }] },
    { total: 30_20, data: [{ dueDate: '2027-02-03' }, { dueDate: '2027-02-20' }] },
  ]);
});
