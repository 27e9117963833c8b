import { findLimitViolation } from '../debtLimit';

test('a customer without a limit can take any debt', () => {
  expect(
    findLimitViolation({ balance: 900_00, limitAmount: null, limitMode: 'block' }, 200_00),
  ).toBeNull();
});

test('debts of 10.10 and 20.10 fit a hard limit of 30.20', () => {
  expect(
    findLimitViolation({ balance: 10_10, limitAmount: 30_20, limitMode: 'block' }, 20_10),
  ).toBeNull();
});

test('a debt past the limit reports the excess', () => {
  const violation = findLimitViolation(
    { balance: 900_00, limitAmount: 1000_00, limitMode: 'warn' },
    200_00,
  );

  expect(violation).toEqual({ mode: 'warn', limitAmount: 1000_00, excessAmount: 100_00 });
});
