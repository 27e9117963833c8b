import { parseCustomer } from '@/shared/outbox/model';
import { buildCustomerRow } from '@/shared/testing/builders';

import { getLimitStatus, isStale } from '../customerStatus';

describe('isStale', () => {
  const customer = parseCustomer(
    buildCustomerRow({ balance: '100.00', firstDebtOn: '2027-02-01' }),
  );

  test.each([
    ['2027-04-01', false],
    ['2027-04-02', true],
  ])('an only debt of 1 February, viewed on %s, is stale: %s', (today, expected) => {
    expect(isStale(customer, today)).toBe(expected);
  });

  test('a payment restarts the count', () => {
    expect(isStale({ ...customer, lastPaymentOn: '2027-03-01' }, '2027-04-02')).toBe(false);
  });

  test('a customer who owes nothing is never stale', () => {
    expect(isStale({ ...customer, balance: 0 }, '2028-01-01')).toBe(false);
  });
});

test.each([
  ['899.99', null],
  ['900.00', 'near'],
  ['1000.00', 'reached'],
  ['1000.01', 'over'],
])('a balance of %s against a limit of 1000.00 has the status %s', (balance, expected) => {
  const customer = parseCustomer(buildCustomerRow({ balance, limitAmount: '1000.00' }));

  expect(getLimitStatus(customer)).toBe(expected);
});
