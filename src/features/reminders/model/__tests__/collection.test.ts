import { parseCustomer, type CustomerRow } from '@/shared/outbox/model';
import { buildCustomerRow } from '@/shared/testing/builders';

import { buildCollection } from '../collection';

const CLOCK = { today: '2027-03-15', timeZone: 'Asia/Jerusalem' };
const TODAY_START = '2027-03-14T22:00:00Z';
const YESTERDAY_END = '2027-03-14T21:59:00Z';
const CHEQUE = {
  customerId: 'sam',
  number: '417',
  amount: '50.00',
  dueDate: '2027-03-10',
  bouncedOn: '2027-03-12',
  recordedAt: '2027-03-12T08:00:00Z',
};

function listReasons(fields: Partial<CustomerRow>, unpaidCheques: (typeof CHEQUE)[] = []) {
  const customer = parseCustomer(buildCustomerRow({ id: 'sam', balance: '100.00', ...fields }));
  const serverList = { items: [{ customerId: 'sam' }], unpaidCheques };
  return buildCollection([customer], serverList, CLOCK).items.map((item) => item.reason);
}

test.each([
  ['2027-03-11', ['promised']],
  ['2027-03-15', ['promised']],
  ['2027-03-16', []],
])('a promise for %s gives %j', (promisedPaymentDate, expected) => {
  expect(listReasons({ promisedPaymentDate })).toEqual(expected);
});

test('a customer with every reason is listed once, under the promise', () => {
  const fields = { promisedPaymentDate: '2027-03-15', autoRemind: true };

  expect(listReasons(fields, [CHEQUE])).toEqual(['promised']);
});

test('a bounced cheque comes before the monthly queue', () => {
  expect(listReasons({ autoRemind: true }, [CHEQUE])).toEqual(['bounced']);
});

test('a customer who was reminded today in business time is not listed', () => {
  const fields = { promisedPaymentDate: '2027-03-11', autoRemind: true };

  expect(listReasons({ ...fields, lastRemindedAt: TODAY_START }, [CHEQUE])).toEqual([]);
});

test('a missed promise returns the day after a reminder', () => {
  const fields = { promisedPaymentDate: '2027-03-11', lastRemindedAt: YESTERDAY_END };

  expect(listReasons(fields)).toEqual(['promised']);
});

test('a monthly reminder does not return in the same month', () => {
  expect(listReasons({ autoRemind: true, lastRemindedAt: YESTERDAY_END })).toEqual([]);
});

test('a cheque that bounces after today’s reminder is listed', () => {
  const cheque = { ...CHEQUE, recordedAt: '2027-03-15T09:00:00Z' };

  expect(listReasons({ lastRemindedAt: TODAY_START }, [cheque])).toEqual(['bounced']);
});
