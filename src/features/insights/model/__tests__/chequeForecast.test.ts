import { buildChequeForecast } from '../chequeForecast';

const TODAY = '2027-01-08';

test.each([
  ['in_hand', '2027-01-07', 'pastDue'],
  ['in_hand', '2027-01-08', '2027-01-01'],
  ['in_hand', '2027-06-30', '2027-06-01'],
  ['in_hand', '2027-07-01', 'later'],
  ['deposited', '2027-01-07', 'deposited'],
  ['deposited', '2027-06-30', '2027-06-01'],
  ['endorsed', '2027-01-07', 'endorsed'],
  ['endorsed', '2027-06-30', 'endorsed'],
] as const)(
  'a cheque that is %s and due on %s falls in the period %s',
  (location, dueDate, period) => {
    const forecast = buildChequeForecast([{ location, dueDate, amount: 100 }], TODAY);

    expect(forecast).toEqual([{ period, amount: 100 }]);
  },
);

test('cheques are summed per month, in date order', () => {
  const cheques = [
    { location: 'in_hand', dueDate: '2027-03-01', amount: 500 },
    { location: 'in_hand', dueDate: '2027-02-01', amount: 100 },
    { location: 'in_hand', dueDate: '2027-02-28', amount: 20 },
  ] as const;

  expect(buildChequeForecast(cheques, TODAY)).toEqual([
    { period: '2027-02-01', amount: 120 },
    { period: '2027-03-01', amount: 500 },
  ]);
});
