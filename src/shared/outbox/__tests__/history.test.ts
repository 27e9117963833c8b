import { buildChequeWrite, buildEntryWrite, buildUndoWrite } from '@/shared/testing/builders';
import { NETWORK_FAULTS, startDevice, TestDevice } from '@/shared/testing/simulation/testDevice';

/** The reference server sends these in three pages. */
const ENTRY_COUNT = 8;

/** Returns a phone that is not signed in yet, and another that has recorded the history. */
async function prepareHistory() {
  const { server, device: otherDevice, customerId } = await startDevice();
  const debts = Array.from({ length: ENTRY_COUNT }, () => buildEntryWrite(customerId));
  await otherDevice.record(...debts);
  return { server, device: new TestDevice(server), otherDevice, customerId, debts };
}

/** Signs in, and lets `handleLaterPage` answer every page of entries after the first. */
async function signInWithOnePage(handleLaterPage) {
  const setup = await prepareHistory();
  const { server, device } = setup;
  const { routes } = device.network;
  device.network.routes = {
    'GET /entries': (request) =>
      request.query.cursor ? handleLaterPage() : server.handleRequest(request),
    ...routes,
  };
  await device.signIn('recorder');
  device.network.routes = routes;
  return setup;
}

function listEntries(device) {
  return device.ledger.read((ledger) => ledger.selectEntries('ORDER BY sequence'));
}

test('signing in downloads every entry', async () => {
  const { device, debts } = await prepareHistory();

  await device.signIn('recorder');

  expect((await listEntries(device)).map(({ id }) => id)).toEqual(
    debts.map((debt) => debt.clientId),
  );
  expect(device.state.snapshot.downloads).toEqual([]);
});

describe('while a page has not arrived', () => {
  const signInWithStalledPage = () => signInWithOnePage(() => new Promise(() => undefined));

  test('the balances are known and the history is incomplete', async () => {
    const { device, customerId } = await signInWithStalledPage();

    expect(device.getBalance(customerId)).toBe(800_00);
    expect(device.state.snapshot.downloads).toMatchObject([{ table: 'entries' }]);
  });

  test('a write is sent', async () => {
    const { server, device, customerId } = await signInWithStalledPage();

    await device.record(buildEntryWrite(customerId));

    expect(server.ledger.getBalance(customerId)).toBe(900_00);
  });
});

test("another phone's write between two pages does not interrupt the download", async () => {
  const { server, device, customerId } = await prepareHistory();
  const laterDebts = [buildEntryWrite(customerId)];
  device.network.routes = {
    'GET /entries': (request) => {
      if (request.query.cursor) server.applyExternalWrites(...laterDebts.splice(0));
      return server.handleRequest(request);
    },
    ...device.network.routes,
  };

  await device.signIn('recorder');

  expect(await listEntries(device)).toHaveLength(ENTRY_COUNT + 1);
});

describe('an interrupted download', () => {
  test('reports its failure apart from that of the queue', async () => {
    const { device } = await signInWithOnePage(NETWORK_FAULTS.lostRequest);

    expect(device.ledger.status.getState()).toMatchObject({
      failure: null,
      downloadFailure: 'connection',
    });
  });

  test('resumes at its cursor after a restart', async () => {
    const { device } = await signInWithOnePage(NETWORK_FAULTS.lostRequest);

    await device.restart();

    const requests = device.network.getRequests('GET /entries');
    expect(requests.filter(({ query }) => !query.cursor)).toHaveLength(1);
    expect(await listEntries(device)).toHaveLength(ENTRY_COUNT);
  });

  test('gets an entry that was undone before its page was fetched', async () => {
    const { device, otherDevice, debts } = await signInWithOnePage(NETWORK_FAULTS.lostRequest);
    await otherDevice.record(buildUndoWrite(debts[0]));

    await device.sync();

    const [firstEntry] = await listEntries(device);
    expect(firstEntry).toMatchObject({ id: debts[0].clientId, undoneBy: 'member-of-owner' });
  });
});

test('a delta with too many entries is followed by their pages', async () => {
  const { device, otherDevice, customerId } = await prepareHistory();
  await device.signIn('recorder');
  await otherDevice.record(...Array.from({ length: 6 }, () => buildEntryWrite(customerId)));

  await device.sync();

  expect(await listEntries(device)).toHaveLength(ENTRY_COUNT + 6);
});

describe('a corrupt replica', () => {
  test('with no valid header is downloaded again, and the queue is still sent', async () => {
    const { otherDevice: device, customerId } = await prepareHistory();
    device.fault = NETWORK_FAULTS.lostRequest;
    await device.record(buildEntryWrite(customerId));
    device.fault = NETWORK_FAULTS.none;
    device.services.database.reopen((content) => content.fill(0xff, 0, 100));

    await device.restart();

    expect(await listEntries(device)).toHaveLength(ENTRY_COUNT + 1);
  });

  test('that only a query discovers is downloaded again', async () => {
    const { otherDevice: device } = await prepareHistory();
    const { database } = device.services;
    const [{ start, size }] = await database.query(
      `SELECT (rootpage - 1) * page_size AS start, page_size AS size
       FROM sqlite_schema, pragma_page_size WHERE name = 'synced_entries'`,
      [],
    );
    database.reopen((content) => content.fill(0xff, start, start + size));
    await device.restart();

    await expect(listEntries(device)).rejects.toThrow('corrupt');
    await device.sync();

    expect(await listEntries(device)).toHaveLength(ENTRY_COUNT);
  });
});

test('a pending cheque has the same fields after a restart', async () => {
  const { device, customerId } = await startDevice();
  await device.record(buildChequeWrite(customerId, { bank: 'בנק "לאומי" \\ 10' }));
  const getCheques = () => device.ledger.state.getState().view.pendingCheques;
  const [cheque] = getCheques();
  device.fault = NETWORK_FAULTS.lostRequest;

  await device.restart();

  expect(getCheques()).toEqual([cheque]);
});

test('a write is saved and sent while the database cannot be opened', async () => {
  const { server, device, customerId } = await startDevice();
  jest.spyOn(device.services.database, 'execute').mockRejectedValue(new Error('disk I/O error'));
  await device.restart();

  await device.record(buildEntryWrite(customerId));

  expect(server.ledger.getBalance(customerId)).toBe(100_00);
  expect(device.ledger.status.getState().failure).toBe('storage');
});

test.each([
  ['signing out', ({ device }) => device.session.signOut()],
  ['a revoked session', ({ server }) => server.userIdsByToken.clear()],
  ['a removal from the team', ({ server }) => server.removedUserIds.add('owner')],
])('%s erases the replica', async (_name, endAccess) => {
  const { server, device } = await startDevice();

  await endAccess({ server, device });
  await device.sync();

  expect(await device.services.database.query('SELECT name FROM sqlite_schema', [])).toEqual([]);
});
