import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { addDays } from '@/shared/lib/dates';
import { sumAmounts } from '@/shared/lib/money';
import { buildCustomerWrite, openTestLedger } from '@/shared/testing';
import {
  EXAMPLE_HISTORIES,
  getExampleId,
  openExampleLedger,
  parseExampleFields,
} from '@/shared/testing/exampleHistories';
import { KIND_MODELS } from '@/shared/testing/simulation/kinds';
import { applyUnlessRefused, convertToOperation } from '@/shared/testing/simulation/operations';
import { ReferenceLedger } from '@/shared/testing/simulation/referenceLedger';

import { readDaySummary } from '../api/daybookQueries';
import { summarizeDay } from '../model/figures';
import { LINE_NAMES, LINES } from '../model/lines';

const DATES = [0, 1, 2].map((dayCount) => addDays('2027-01-01', dayCount));
const PROPERTY_OPTIONS = { seed: 1, numRuns: 25 };
const TIMEOUT_MS = 120_000;

const history = fc.array(
  fc.record({
    kind: fc.constantFrom(
      ...Object.entries(KIND_MODELS).flatMap(([kind, { weight }]) => Array(weight).fill(kind)),
    ),
    date: fc.constantFrom(...DATES),
    amount: fc.integer({ min: 1, max: 900_00 }),
  }),
  { minLength: 20, maxLength: 60 },
);

/** Queues the same writes on a phone and on the reference model of the server. */
async function recordHistory(steps) {
  const writes = ['Sam', 'Lina', 'Omar'].map(buildCustomerWrite);
  const ledger = await openTestLedger({ writes });
  for (const { kind, date, amount } of steps) {
    const { customers } = ledger.state.getState().view;
    const entries = await ledger.read((reader) => reader.selectEntries('ORDER BY sequence'));
    const cheques = await ledger.read((reader) => reader.selectCheques('ORDER BY amount'));
    const pickItem = (items) => items[amount % items.length];
    const choices = {
      clientId: randomUUID(),
      customer: pickItem(customers),
      customers,
      entries,
      cheques,
      amount,
      date,
      pickItem,
    };
    const newWrites = KIND_MODELS[kind].generateWrites(choices);
    await ledger.enqueue(...newWrites);
    writes.push(...newWrites);
  }
  const days = [];
  for (const date of DATES)
    days.push(await ledger.read((reader) => readDaySummary(reader, { date })));
  const { customers } = ledger.state.getState().view;
  await ledger.close();

  const operations = writes.map((write) => convertToOperation(write, 'member-1'));
  return {
    days,
    customers,
    reference: operations.reduce(applyUnlessRefused, new ReferenceLedger()),
  };
}

function sumColumns({ figures }) {
  const sumColumn = (column, columnSign) =>
    sumAmounts(
      LINE_NAMES.filter((line) => LINES[line].column === column).map(
        (line) => columnSign * LINES[line].sign * figures[line].amount,
      ),
    );
  return {
    sales: sumColumn('sales', 1),
    collected: sumColumn('collected', -1),
    adjustments: sumColumn('adjustments', 1),
  };
}

/** The period report's definitions, written without the app's table of categories. */
function computeReport(entries) {
  const report = { sales: 0, collected: 0, adjustments: 0 };
  for (const { type, category, amount, alreadyDeducted } of entries) {
    const change = type === 'payment' ? -amount : amount;
    if (alreadyDeducted) report.adjustments += type === 'cheque_bounce' ? change : 0;
    else if (category === 'sale') report.sales += change;
    else if ([null, 'payment', 'refund'].includes(category)) report.collected -= change;
    else report.adjustments += change;
  }
  return report;
}

test(
  "each day's figures are the period report's for that day",
  async () => {
    const property = fc.asyncProperty(history, async (steps) => {
      const { days, reference } = await recordHistory(steps);

      const expected = DATES.map((date) =>
        computeReport(reference.listLiveEntries((entry) => entry.occurredOn === date)),
      );
      expect(days.map(sumColumns)).toEqual(expected);
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
  TIMEOUT_MS,
);

test(
  "the figures of all days add up to the Ledger's balances",
  async () => {
    const property = fc.asyncProperty(history, async (steps) => {
      const { days, customers } = await recordHistory(steps);

      const changes = days
        .map(sumColumns)
        .map(({ sales, collected, adjustments }) => sales - collected + adjustments);
      expect(sumAmounts(changes)).toBe(sumAmounts(customers.map(({ balance }) => balance)));
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
  TIMEOUT_MS,
);

test.each(
  EXAMPLE_HISTORIES.flatMap((example) =>
    (example.expectedPeriods ?? []).map((period) => ({ ...example, ...period })),
  ),
)(
  '$name: the figures of $customer from $from to $to',
  async ({ writes, customer, from, to, totals }) => {
    const ledger = await openExampleLedger(writes);
    const entries = await ledger.read((reader) =>
      reader.selectEntries(
        'WHERE customerId = ? AND occurredOn BETWEEN ? AND ? AND undoneAt IS NULL',
        getExampleId(customer),
        from,
        to,
      ),
    );
    await ledger.close();

    const summary = summarizeDay(entries.map((entry) => ({ ...entry, entryCount: 1 })));

    expect(parseExampleFields(totals)).toMatchObject(sumColumns(summary));
  },
);
