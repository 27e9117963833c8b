import {
  buildChequeWrite,
  buildCustomerUpdate,
  buildCustomerWrite,
  buildEntryWrite,
  buildUndoWrite,
} from '@/shared/testing/builders';
import { NETWORK_FAULTS, startDevice, TestDevice } from '@/shared/testing/simulation/testDevice';

import { listLostEntries } from '..';

/** The backup has the first customer and nothing else. */
const BACKUP_REVISION = 1;

async function startTwoDevices() {
  const setup = await startDevice();
  const otherDevice = new TestDevice(setup.server);
  await otherDevice.signIn('recorder');
  return { ...setup, otherDevice };
}

test('a phone follows a restored server whose revision has grown again', async () => {
  const { server, device, otherDevice, customerId } = await startTwoDevices();
  await otherDevice.record(buildCustomerWrite('Lost customer'));
  await otherDevice.session.signOut();
  await device.sync();
  server.restoreBackup(BACKUP_REVISION);
  await otherDevice.signIn('recorder');
  await otherDevice.record(buildEntryWrite(customerId));

  await device.sync();

  expect(device.state.view.customers).toMatchObject([{ id: customerId, balance: 100_00 }]);
});

test('writes that the restore discarded are applied again, once each', async () => {
  const { server, device, customerId } = await startDevice();
  await device.record(buildEntryWrite(customerId), buildEntryWrite(customerId));
  server.restoreBackup(BACKUP_REVISION + 1);

  await device.sync();

  expect(server.ledger.getBalance(customerId)).toBe(200_00);
  expect(device.getBalance(customerId)).toBe(200_00);
});

test('a discarded write that was acknowledged and never pulled is applied again', async () => {
  const { server, device, otherDevice, customerId } = await startTwoDevices();
  const { routes } = device.network;
  device.network.routes = { 'GET /ledger': NETWORK_FAULTS.lostRequest, ...routes };
  await device.record(buildEntryWrite(customerId));
  device.network.routes = routes;
  server.restoreBackup(BACKUP_REVISION);
  await otherDevice.record(buildEntryWrite(customerId, { amount: 7_00 }));

  await device.sync();

  expect(server.ledger.getBalance(customerId)).toBe(107_00);
});

test('a queued entry for a discarded customer is applied after that customer', async () => {
  const { server, device } = await startDevice();
  const customer = buildCustomerWrite();
  await device.record(customer);
  server.restoreBackup(BACKUP_REVISION);

  await device.record(buildEntryWrite(customer.clientId));

  expect(server.ledger.getBalance(customer.clientId)).toBe(100_00);
});

test('a discarded rename does not overwrite one that reached the restored server', async () => {
  const { server, device, customerId } = await startDevice();
  await device.record(buildCustomerUpdate(customerId, { name: 'Older' }));
  server.restoreBackup(BACKUP_REVISION);

  await device.record(buildCustomerUpdate(customerId, { name: 'Newer' }));

  expect(server.ledger.getCustomer(customerId).name).toBe('Newer');
});

test.each([
  ['discarded', BACKUP_REVISION],
  ['kept', BACKUP_REVISION + 1],
])(
  'a %s edit of two fields yields one to an edit on the restored server',
  async (_name, revision) => {
    const { server, device, customerId } = await startDevice();
    await device.record(buildCustomerUpdate(customerId, { name: 'Older', tone: 'formal' }));
    await device.record(buildEntryWrite(customerId));
    server.restoreBackup(revision);

    await device.record(buildCustomerUpdate(customerId, { name: 'Newer' }));

    expect(server.ledger.getCustomer(customerId)).toMatchObject({ name: 'Newer', tone: 'formal' });
    expect(device.listWriteIds('refused')).toEqual([]);
  },
);

test.each([0, 60])(
  'a write that was discarded with its session is applied again, beside %d queued ones',
  async (queuedCount) => {
    const { server, device, customerId } = await startDevice();
    await device.record(buildEntryWrite(customerId));
    server.restoreBackup(BACKUP_REVISION);
    server.userIdsByToken.clear();
    await device.record(...Array.from({ length: queuedCount }, () => buildEntryWrite(customerId)));

    await device.signIn();

    expect(server.ledger.getBalance(customerId)).toBe((queuedCount + 1) * 100_00);
  },
);

test('a write to a restored server counts once on a phone that then loses its replica', async () => {
  const { server, device, otherDevice, customerId } = await startTwoDevices();
  await otherDevice.record(buildCustomerWrite('Lost customer'));
  await device.sync();
  server.restoreBackup(BACKUP_REVISION);
  const { routes } = device.network;
  device.network.routes = { 'GET /ledger': NETWORK_FAULTS.lostRequest, ...routes };
  await device.record(buildEntryWrite(customerId));
  device.network.routes = routes;
  await device.services.database.erase();

  await device.restart();

  expect(device.getBalance(customerId)).toBe(100_00);
});

test('a restore early in a long queue loses none of its writes', async () => {
  const { server, device, customerId } = await startDevice();
  device.fault = (forward) => {
    const response = forward();
    server.restoreBackup(BACKUP_REVISION);
    device.fault = NETWORK_FAULTS.none;
    return response;
  };

  await device.record(...Array.from({ length: 120 }, () => buildEntryWrite(customerId)));

  expect(server.ledger.getBalance(customerId)).toBe(120 * 100_00);
});

test('a discarded write stays in the balance while it waits to be sent again', async () => {
  const { server, device, customerId } = await startDevice();
  await device.record(buildEntryWrite(customerId));
  server.restoreBackup(BACKUP_REVISION);
  device.network.routes = { 'POST /entries': NETWORK_FAULTS.lostRequest, ...device.network.routes };

  await device.sync();

  expect(device.listWriteIds('queued')).toHaveLength(1);
  expect(device.getBalance(customerId)).toBe(100_00);
});

test.each([
  ['a later state', (server, debt) => server.applyExternalWrites(buildUndoWrite(debt))],
  ['an earlier state', (server) => server.restoreBackup(BACKUP_REVISION)],
])(
  'a page that is requested from %s, which is then discarded, omits no entry',
  async (_name, changeServer) => {
    const { server, device, customerId } = await startDevice();
    const debt = buildEntryWrite(customerId);
    server.applyExternalWrites(debt);
    const { checkpoint } = server;
    const { routes } = device.network;
    device.network.routes = {
      'GET /entries': (request) => {
        changeServer(server, debt);
        const response = server.handleRequest(request);
        server.restoreCheckpoint(checkpoint);
        device.network.routes = routes;
        return response;
      },
      ...routes,
    };

    await device.signIn('recorder');
    await device.sync();

    const entries = await device.ledger.read((ledger) => ledger.selectEntries(''));
    expect(entries).toMatchObject([{ id: debt.clientId, undoneAt: null }]);
  },
);

describe('an entry that the phone cannot send again', () => {
  async function loseExternalDebt() {
    const setup = await startDevice();
    const { server, device, customerId } = setup;
    const debt = buildEntryWrite(customerId);
    server.applyExternalWrites(debt);
    await device.record(buildEntryWrite(customerId));
    server.restoreBackup(BACKUP_REVISION);
    await device.sync();
    return { ...setup, debt };
  }

  test('is listed as lost, unlike one that it has sent again', async () => {
    const { device, debt } = await loseExternalDebt();

    expect(await device.ledger.read(listLostEntries)).toMatchObject([
      { id: debt.clientId, amount: 100_00, customerName: 'Samir Mansour', isUndone: 0 },
    ]);
  });

  test('stays listed after a restart and a second restore', async () => {
    const { server, device } = await loseExternalDebt();
    server.restoreBackup(BACKUP_REVISION);

    await device.restart();

    expect(device.state.snapshot.lostEntryCount).toBe(1);
  });

  test('leaves the list when another phone sends it again', async () => {
    const { server, device, debt } = await loseExternalDebt();
    server.applyExternalWrites(debt);

    await device.sync();

    expect(device.state.snapshot.lostEntryCount).toBe(0);
  });

  test('is listed with the fields of its lost customer and cheque', async () => {
    const { server, device } = await startDevice();
    const customer = buildCustomerWrite('Lina');
    server.applyExternalWrites(customer, buildChequeWrite(customer.clientId));
    await device.sync();
    server.restoreBackup(BACKUP_REVISION);

    await device.sync();

    expect(await device.ledger.read(listLostEntries)).toMatchObject([
      { customerName: 'Lina', chequeNumber: '000417', bank: 'Arab Bank', dueDate: '2027-03-05' },
    ]);
  });

  test('is listed as an undo if the restore has made it live again', async () => {
    const { server, device, customerId } = await startDevice();
    const debt = buildEntryWrite(customerId);
    server.applyExternalWrites(debt, buildUndoWrite(debt));
    await device.sync();
    server.restoreBackup(BACKUP_REVISION + 1);

    await device.sync();

    expect(await device.ledger.read(listLostEntries)).toMatchObject([
      { id: debt.clientId, isUndone: 1 },
    ]);
  });
});
