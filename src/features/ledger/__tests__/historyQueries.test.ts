import { buildCustomerRow } from '@/shared/testing/builders';
import { openTestLedger } from '@/shared/testing/openTestLedger';

import { readHistoryPage } from '../api/historyQueries';

test('a page of history neither scans nor sorts synced or pending entries', async () => {
  const ledger = await openTestLedger({ customers: [buildCustomerRow({ id: 'samir' })] });
  const selectEntries = jest.fn().mockResolvedValue([]);
  const request = { customerId: 'samir', search: null, cursor: null };
  await ledger.read((reader) => readHistoryPage({ ...reader, selectEntries }, request));
  const [clauses, ...parameters] = selectEntries.mock.lastCall;

  const plan = await ledger.read((reader) =>
    reader.selectRows(`EXPLAIN QUERY PLAN SELECT * FROM entries ${clauses}`, ...parameters),
  );

  expect(plan.map(({ detail }) => detail).join('\n')).not.toMatch(/SCAN|TEMP B-TREE/);
});
