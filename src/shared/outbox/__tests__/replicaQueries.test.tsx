import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Text } from 'react-native';

import {
  buildCustomerRow,
  buildEntryRow,
  buildEntryWrite,
  buildLedgerBody,
  pressButton,
  renderScreen,
} from '@/shared/testing';

import {
  useEnqueue,
  useHistoryStatus,
  useLedgerPages,
  useLedgerQuery,
  usePrefetchLedgerPages,
} from '..';

const customer = buildCustomerRow();

function EntryNotes() {
  const enqueue = useEnqueue();
  const { isComplete, entryCount, progress } = useHistoryStatus();
  const { data } = useLedgerQuery(['notes'], (ledger) => ledger.selectEntries('ORDER BY sequence'));
  return (
    <>
      <Text>{data?.map(({ note }) => note).join()}</Text>
      <Text>{JSON.stringify({ isComplete, entryCount, progress })}</Text>
      <Button title="Add" onPress={() => enqueue(buildEntryWrite(customer.id, { note: 'Sand' }))} />
    </>
  );
}

function renderNotes(options = {}) {
  const entries = [buildEntryRow({ note: 'Cement' })];
  return renderScreen(EntryNotes, { customers: [customer], entries, ...options });
}

test('a query runs again after a write is queued', async () => {
  await renderNotes();

  await pressButton('Add');

  expect(await screen.findByText('Cement,Sand')).toBeOnTheScreen();
});

test("a query runs again after another phone's entry is pulled", async () => {
  const { server, syncNow } = await renderNotes();
  const entries = [buildEntryRow({ note: 'Paint' })];
  server.routes['GET /ledger'] = buildLedgerBody({ revision: 2, entries });

  await syncNow();

  expect(await screen.findByText('Cement,Paint')).toBeOnTheScreen();
});

test('a list whose first page was prefetched has it in its first render', async () => {
  const readPage = async (ledger) => ({ items: await ledger.selectEntries(''), nextCursor: null });
  const onRender = jest.fn();
  function EntryList() {
    onRender(useLedgerPages(['entries'], readPage).items.length);
    return null;
  }
  function ListButton() {
    const prefetchPages = usePrefetchLedgerPages();
    const [isOpen, setIsOpen] = useState(false);
    const openList = () => prefetchPages(['entries'], readPage).then(() => setIsOpen(true));
    return isOpen ? <EntryList /> : <Button title="Open" onPress={openList} />;
  }
  await renderScreen(ListButton, { customers: [customer], entries: [buildEntryRow()] });

  await pressButton('Open');

  expect(onRender).toHaveBeenNthCalledWith(1, 1);
});

test.each([
  { buttonNames: ['Prefetch', 'Prefetch'], expectedReadCount: 1 },
  { buttonNames: ['Prefetch', 'Add', 'Prefetch'], expectedReadCount: 2 },
])(
  'after $buttonNames, a page was read $expectedReadCount times',
  async ({ buttonNames, expectedReadCount }) => {
    const readPage = jest.fn(async () => ({ items: [], nextCursor: null }));
    function PrefetchButtons() {
      const prefetchPages = usePrefetchLedgerPages();
      const enqueue = useEnqueue();
      return (
        <>
          <Button title="Prefetch" onPress={() => prefetchPages(['entries'], readPage)} />
          <Button title="Add" onPress={() => enqueue(buildEntryWrite(customer.id))} />
        </>
      );
    }
    await renderScreen(PrefetchButtons, { customers: [customer], isOffline: true });

    for (const name of buttonNames) await pressButton(name);

    expect(readPage).toHaveBeenCalledTimes(expectedReadCount);
  },
);

test('the status of the history has the share of revisions that are downloaded', async () => {
  const firstPage = { items: [buildEntryRow({ revision: 3 })], nextCursor: 'second' };

  await renderNotes({
    revision: 4,
    isHistoryPending: true,
    routes: {
      'GET /cheques': { items: [], nextCursor: null },
      'GET /entries': ({ query }) => (query.cursor ? new Promise(() => undefined) : firstPage),
    },
  });

  const expected = JSON.stringify({ isComplete: false, entryCount: 1, progress: 0.25 });
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
