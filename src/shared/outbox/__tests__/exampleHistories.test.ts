import {
  EXAMPLE_HISTORIES,
  getExampleId,
  openExampleLedger,
  parseExampleFields,
} from '@/shared/testing/exampleHistories';

test.each(EXAMPLE_HISTORIES)('$name', async ({ writes, expectedCustomers }) => {
  const ledger = await openExampleLedger(writes);

  const { customersById } = ledger.state.getState().view;
  await ledger.close();
  for (const [name, expected] of Object.entries(expectedCustomers)) {
    expect(customersById.get(getExampleId(name))).toMatchObject(parseExampleFields(expected));
  }
});
