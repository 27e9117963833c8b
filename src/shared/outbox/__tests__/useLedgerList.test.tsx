import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { unwrapResponse, useApi } from '@/shared/api';
import {
  buildCustomerRow,
  buildEntryWrite,
  buildLedgerBody,
  flushUpdates,
  renderScreen,
  respondWithError,
} from '@/shared/testing';

import { useLedgerList } from '..';

const customer = buildCustomerRow();
const debt = buildEntryWrite(customer.id);
const pageWithDebt = { items: [{ clientId: debt.clientId }], nextCursor: null };

function RowCounts() {
  const api = useApi();
  const { items, localWrites } = useLedgerList(['activity'], () =>
    unwrapResponse(api.GET('/activity')),
  );
  return <Text>{`server=${items.length} local=${localWrites.length}`}</Text>;
}

async function syncDebt(activityRoute) {
  const app = await renderScreen(RowCounts, {
    customers: [customer],
    writes: [debt],
    routes: { 'GET /activity': { items: [], nextCursor: null } },
  });
  Object.assign(app.server.routes, {
    'POST /entries': { id: debt.clientId, revision: 2 },
    'GET /ledger': buildLedgerBody({ revision: 2 }),
    'GET /activity': activityRoute,
  });
  await app.syncNow();
  await flushUpdates();
  return app;
}

test("a new revision replaces a local write with the server's row", async () => {
  await syncDebt(pageWithDebt);

  expect(await screen.findByText('server=1 local=0')).toBeOnTheScreen();
});

test('a synced write stays listed while the refetch fails', async () => {
  await syncDebt(respondWithError(503, 'service_unavailable'));

  expect(screen.getByText('server=0 local=1')).toBeOnTheScreen();
});

test('a failed list is fetched again when the connection returns', async () => {
  const { server, syncNow } = await renderScreen(RowCounts, {
    isOffline: true,
    routes: { 'GET /activity': pageWithDebt },
  });

  server.isOffline = false;
  await syncNow();

  expect(await screen.findByText('server=1 local=0')).toBeOnTheScreen();
});
