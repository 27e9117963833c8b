import { getPeriod, movePeriodEnd } from '../periods';

test.each([
  ['month', '2028-02-10', 0, '2028-02-01', '2028-02-29'],
  ['month', '2027-01-31', -1, '2026-12-01', '2026-12-31'],
  ['year', '2027-06-15', 0, '2027-01-01', '2027-12-31'],
  ['year', '2027-01-01', -1, '2026-01-01', '2026-12-31'],
] as const)('the %s of %s at offset %i is %s to %s', (unit, date, offset, startDate, endDate) => {
  expect(getPeriod(unit, date, offset)).toEqual({ unit, startDate, endDate });
});

test('moving one end keeps the other', () => {
  const period = movePeriodEnd(getPeriod('month', '2027-03-15'), 'startDate', '2027-01-10');

  expect(period).toEqual({ unit: null, startDate: '2027-01-10', endDate: '2027-03-31' });
});

test('an end date before the start date moves the start date too', () => {
  const period = movePeriodEnd(getPeriod('month', '2027-03-15'), 'endDate', '2027-01-10');

  expect(period).toEqual({ unit: null, startDate: '2027-01-10', endDate: '2027-01-10' });
});
