import { termDaysField } from '../termDaysField';
import { getDueDate } from '../terms';

test.each([
  ['entry_date', '2027-02-09'],
  ['month_end', '2027-03-02'],
] as const)('a sale of 10 January, with 30 days from %s, is due on %s', (termStart, expected) => {
  expect(getDueDate('2027-01-10', { termDays: 30, termStart })).toBe(expected);
});

test.each([
  ['', null],
  ['0', 0],
  [' ٣٠ ', 30],
  ['+60', 60],
])('%p is %p days', (text, expected) => {
  expect(termDaysField.parse(text)).toBe(expected);
});

test.each(['366', '-1', '1.5', '1e2', 'soon'])('%p is not a number of days', (text) => {
  expect(termDaysField.safeParse(text).success).toBe(false);
});
