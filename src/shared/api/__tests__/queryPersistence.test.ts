import { NETWORK_FAULTS, startDevice } from '@/shared/testing/simulation/testDevice';

import { LEDGER_QUERY_KEY } from '..';

const queryKey = [LEDGER_QUERY_KEY, 'activity'];

async function restartAfter(fillCache) {
  const { device } = await startDevice();
  device.fault = NETWORK_FAULTS.lostRequest;
  await fillCache(device.queryClient);
  await device.fireTimeouts();
  await device.restart();
  return device.queryClient;
}

test('the first page of a ledger list survives a restart', async () => {
  const queryClient = await restartAfter((client) =>
    client.setQueryData(queryKey, { pages: ['first', 'second'], pageParams: [null, 'cursor'] }),
  );

  expect(queryClient.getQueryData(queryKey)).toEqual({ pages: ['first'], pageParams: [null] });
});

test('data whose refetch failed survives a restart', async () => {
  const queryClient = await restartAfter((client) => {
    client.setQueryData(queryKey, 'rows', { updatedAt: 1 });
    return client.prefetchQuery({ queryKey, queryFn: () => Promise.reject(new Error('offline')) });
  });

  expect(queryClient.getQueryData(queryKey)).toBe('rows');
});

test('a query outside the ledger key is not stored', async () => {
  const queryClient = await restartAfter((client) => client.setQueryData(['statementLink'], 'url'));

  expect(queryClient.getQueryData(['statementLink'])).toBeUndefined();
});

test('a full cache keeps the newest query', async () => {
  const queryClient = await restartAfter((client) => {
    for (const updatedAt of [1, 3, 2]) {
      client.setQueryData([LEDGER_QUERY_KEY, updatedAt], 'x'.repeat(200_000), { updatedAt });
    }
  });

  expect(queryClient.getQueriesData({}).map(([key]) => key)).toEqual([[LEDGER_QUERY_KEY, 3]]);
});
