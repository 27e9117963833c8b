import { parseCustomer, type Customer } from '@/shared/outbox/model';
import { buildCustomerRow } from '@/shared/testing/builders';

import { filterCustomers, sortCustomers } from '../customerList';
import { summarizeLedger } from '../ledgerSummary';

const TODAY = '2027-06-01';
const CUSTOMERS = [
  buildCustomerRow({ name: 'Stale', balance: '100.00', firstDebtOn: '2027-02-01' }),
  buildCustomerRow({ name: 'credit', balance: '-35.00', lastPaymentOn: '2026-01-01' }),
  buildCustomerRow({
    name: 'Over',
    balance: '500.00',
    limitAmount: '400.00',
    lastPaymentOn: TODAY,
    promisedPaymentDate: '2027-06-10',
  }),
  buildCustomerRow({
    name: 'Archived',
    balance: '20.00',
    archived: true,
    firstDebtOn: '2027-01-01',
  }),
].map(parseCustomer);

function getAmountDue({ name, balance }: Customer) {
  return name === 'Over' ? 0 : Math.max(balance, 0);
}

function getNames(customers: Customer[]) {
  return customers.map((customer) => customer.name);
}

test.each([
  ['balance', ['Over', 'Stale', 'Archived', 'credit']],
  ['longestUnpaid', ['Archived', 'Stale', 'Over', 'credit']],
  ['name', ['Archived', 'credit', 'Over', 'Stale']],
] as const)('sorting by %s gives %j', (order, expected) => {
  expect(getNames(sortCustomers(CUSTOMERS, order))).toEqual(expected);
});

test.each([
  ['all', ['Stale', 'credit', 'Over']],
  ['due', ['Stale']],
  ['promised', ['Over']],
  ['stale', ['Stale']],
  ['overLimit', ['Over']],
  ['archived', ['Archived']],
] as const)('the filter %s keeps %j', (filter, expected) => {
  expect(
    getNames(filterCustomers(CUSTOMERS, { filter, query: '', today: TODAY, getAmountDue })),
  ).toEqual(expected);
});

test('a search also finds archived customers', () => {
  const matches = filterCustomers(CUSTOMERS, {
    filter: 'all',
    query: 'arch',
    today: TODAY,
    getAmountDue,
  });

  expect(getNames(matches)).toEqual(['Archived']);
});

test('the total counts archived debts and leaves out credit', () => {
  expect(summarizeLedger(CUSTOMERS, TODAY).receivable).toEqual({
    customerCount: 3,
    amount: 620_00,
  });
});

test('the stale subtotal covers the customers that the stale filter shows', () => {
  expect(summarizeLedger(CUSTOMERS, TODAY).stale).toEqual({ customerCount: 1, amount: 100_00 });
});
