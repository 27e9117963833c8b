import { buildChequeForecast } from '../chequeForecast';

const TODAY = '2027-01-08';

test.each([
  ['2027-01-07', 'pastDue'],
  ['2027-01-08', '2027-01-01'],
  ['2027-06-30', '2027-06-01'],
  ['2027-07-01', 'later'],
])('a cheque due on %s falls in the period %s', (dueDate, period) => {
  expect(buildChequeForecast([{ dueDate, amount: 100 }], TODAY)).toEqual([{ period, amount: 100 }]);
});

test('cheques are summed per month, in date order', () => {
  const cheques = [
    { dueDate: '2027-03-01', amount: 500 },
    { dueDate: '2027-02-01', amount: 100 },
    { dueDate: '2027-02-28', amount: 20 },
  ];

  expect(buildChequeForecast(cheques, TODAY)).toEqual([
    { period: '2027-02-01', amount: 120 },
    { period: '2027-03-01', amount: 500 },
  ]);
});
