import { parseApiAmount } from '@/shared/lib/money';
import type { CustomerRow, EntryRow, Write } from '@/shared/outbox';
import { buildCustomerRow, buildEntryRow, buildEntryWrite, openTestLedger } from '@/shared/testing';

import examples from '../../../../fixtures/amount-due-examples.json';
import { readAmountsDue } from '../api/amountDue';

const TODAY = '2027-03-15';

async function readAmountDue(
  customer: CustomerRow,
  history: { entries?: EntryRow[]; writes?: Write[] },
  today = TODAY,
) {
  const ledger = await openTestLedger({ customers: [customer], ...history });
  const amounts = await ledger.read((reader) => readAmountsDue(reader, [customer.id], today));
  return amounts[customer.id];
}

test.each(examples)('$name', async ({ termDays, termStart, entries, today, amountDue }) => {
  const customer = buildCustomerRow({ termDays, termStart } as Partial<CustomerRow>);
  const writes = entries.map(
    (entry) =>
      ({
        ...buildEntryWrite(customer.id),
        ...entry,
        amount: parseApiAmount(entry.amount),
      }) as Write,
  );

  expect(await readAmountDue(customer, { writes }, today)).toBe(parseApiAmount(amountDue));
});

test.each([
  ['an undone sale', { undoneAt: '2027-03-15T08:00:00Z' }],
  ['the matching debt of an already deducted cheque', { alreadyDeducted: true }],
])('%s does not lower the amount due', async (_name, fields) => {
  const customer = buildCustomerRow({ balance: '500.00', termDays: 30 });
  const entries = [buildEntryRow({ customerId: customer.id, occurredOn: TODAY, ...fields })];

  expect(await readAmountDue(customer, { entries })).toBe(500_00);
});
