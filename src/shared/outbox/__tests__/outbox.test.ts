import { StorageError } from '@/shared/storage';
import {
  buildChequeWrite,
  buildCustomerUpdate,
  buildCustomerWrite,
  buildEntryWrite,
  buildUndoWrite,
} from '@/shared/testing/builders';
import { respondWithError } from '@/shared/testing/fakeServer';
import { NETWORK_FAULTS, startDevice } from '@/shared/testing/simulation/testDevice';

describe('enqueue', () => {
  test('saves a double tap once', async () => {
    const { device, customerId } = await startDevice();
    const debt = buildEntryWrite(customerId);
    device.fault = NETWORK_FAULTS.lostRequest;

    await Promise.all([device.record(debt), device.record(debt)]);

    expect(device.getBalance(customerId)).toBe(100_00);
  });

  test('ignores a second tap that comes after the write has synced', async () => {
    const { device, customerId } = await startDevice();
    const debt = buildEntryWrite(customerId);
    await device.record(debt);
    device.fault = NETWORK_FAULTS.lostRequest;

    await device.record(debt);

    expect(device.getBalance(customerId)).toBe(100_00);
  });

  test('ignores a second undo of one entry', async () => {
    const { device, customerId } = await startDevice();
    const debt = buildEntryWrite(customerId);
    device.fault = NETWORK_FAULTS.lostRequest;
    await device.record(debt, buildUndoWrite(debt));

    await device.record(buildUndoWrite(debt));

    expect(device.getBalance(customerId)).toBe(0);
  });

  test('stores a series of cheques in one batch', async () => {
    const { device, customerId } = await startDevice();
    device.fault = NETWORK_FAULTS.lostRequest;
    const multiSet = jest.spyOn(device.store, 'multiSet');

    await device.record(...Array.from({ length: 36 }, () => buildChequeWrite(customerId)));

    expect(multiSet.mock.calls.map(([pairs]) => pairs.length)).toEqual([36]);
  });

  test('rejects and changes nothing when storage is full', async () => {
    const { device, customerId } = await startDevice();
    jest.spyOn(device.store, 'multiSet').mockRejectedValue(new Error('disk is full'));

    await expect(device.record(buildEntryWrite(customerId))).rejects.toThrow(StorageError);

    expect(device.getBalance(customerId)).toBe(0);
  });

  test('removes a batch that storage kept although it reported a failure', async () => {
    const { device, customerId } = await startDevice();
    const { multiSet } = device.store;
    jest.spyOn(device.store, 'multiSet').mockImplementationOnce(async (pairs) => {
      await multiSet(pairs);
      throw new Error('Failed to write manifest file');
    });
    await device.record(buildEntryWrite(customerId)).catch(() => undefined);

    await device.restart();

    expect(device.getBalance(customerId)).toBe(0);
  });
});

describe('a debt over the hard limit', () => {
  async function recordRefusedDebt() {
    const setup = await startDevice();
    const debt = buildEntryWrite(setup.customerId, { amount: 200_00 });
    await setup.device.record(
      buildCustomerUpdate(setup.customerId, { limitAmount: 150_00, limitMode: 'block' }),
      debt,
    );
    return { ...setup, debt };
  }

  test('stays listed with its reason after a restart', async () => {
    const { device } = await recordRefusedDebt();

    await device.restart();

    expect(device.state.outbox.at(-1).refusal).toEqual({ status: 409, code: 'limit_reached' });
  });

  test('stays out of the balance after a restart', async () => {
    const { device, customerId } = await recordRefusedDebt();

    await device.restart();

    expect(device.getBalance(customerId)).toBe(0);
  });

  test('does not block a later write', async () => {
    const { server, device, customerId } = await recordRefusedDebt();

    await device.record(buildEntryWrite(customerId, { amount: 40_00 }));

    expect(server.ledger.getBalance(customerId)).toBe(40_00);
  });

  test('is replaced by a correction with the same client id', async () => {
    const { server, device, debt } = await recordRefusedDebt();

    await device.record({ ...debt, amount: 150_00 });

    expect(server.log.at(-1)).toMatchObject({
      clientId: debt.clientId,
      fields: { amount: 150_00 },
    });
    expect(device.listWriteIds('refused')).toEqual([]);
  });

  test('cannot be corrected a second time with other values', async () => {
    const { device, debt } = await recordRefusedDebt();
    await device.record({ ...debt, amount: 70_00 });

    const secondCorrection = device.record({ ...debt, amount: 90_00 });

    await expect(secondCorrection).rejects.toMatchObject({ code: 'client_id_reused' });
  });

  test('is not subtracted by an undo that comes after the refusal', async () => {
    const { device, customerId, debt } = await recordRefusedDebt();
    device.fault = NETWORK_FAULTS.lostRequest;

    await device.record(buildUndoWrite(debt));

    expect(device.getBalance(customerId)).toBe(0);
  });
});

describe('the writes that depend on a refused customer', () => {
  async function recordRefusedCustomer() {
    const setup = await startDevice();
    const customer = buildCustomerWrite();
    const debt = buildEntryWrite(customer.clientId);
    setup.server.isExpired = true;
    await setup.device.record(customer, debt);
    setup.server.isExpired = false;
    return { ...setup, customer, debt };
  }

  test('are refused with it and never sent', async () => {
    const { device, customer, debt } = await recordRefusedCustomer();

    expect(device.listWriteIds('refused')).toEqual([customer.clientId, debt.clientId]);
    expect(device.network.getRequests('POST /entries')).toEqual([]);
  });

  test('are sent when it is retried', async () => {
    const { server, device, customer } = await recordRefusedCustomer();

    await device.ledger.retry([customer.clientId]);
    await device.sync();

    expect(server.ledger.getBalance(customer.clientId)).toBe(100_00);
  });

  test('are sent when it is corrected', async () => {
    const { server, device, customer } = await recordRefusedCustomer();

    await device.record({ ...customer, fields: { ...customer.fields, name: 'Nour Garage' } });

    expect(server.ledger.getBalance(customer.clientId)).toBe(100_00);
  });

  test('survive a dismissal that does not name them', async () => {
    const { device, customer, debt } = await recordRefusedCustomer();

    await device.ledger.dismiss([customer.clientId]);
    await device.restart();

    expect(device.listWriteIds('refused')).toEqual([debt.clientId]);
  });
});

test('a customer who was saved although the write was set aside accepts new entries', async () => {
  const { server, device } = await startDevice();
  const customer = buildCustomerWrite();
  device.fault = NETWORK_FAULTS.serverErrorAfterCommit;
  await device.record(customer);
  for (let attempt = 1; attempt < 5; attempt += 1) await device.sync();
  device.fault = NETWORK_FAULTS.none;
  await device.ledger.skipBlockingWrite();

  await device.record(buildEntryWrite(customer.clientId));

  expect(server.ledger.getBalance(customer.clientId)).toBe(100_00);
});

describe('a refused edit', () => {
  async function refuseFirstOf(...changeSets) {
    const { server, device, customerId } = await startDevice();
    const { routes } = device.network;
    const [refusedEdit, ...laterEdits] = changeSets.map((changes) =>
      buildCustomerUpdate(customerId, changes),
    );
    device.network.routes = {
      'PATCH /customers/{id}': () => {
        device.network.routes = routes;
        return respondWithError(422, 'validation_failed')();
      },
      ...routes,
    };
    await device.record(refusedEdit, ...laterEdits);

    async function retryAll() {
      await device.ledger.retry([refusedEdit.clientId]);
      await device.sync();
      return server.ledger.getCustomer(customerId);
    }
    return { device, customerId, retryAll };
  }

  test('does not overwrite a rename that was made after the refusal', async () => {
    const { device, customerId, retryAll } = await refuseFirstOf({ name: 'Older' });
    await device.record(buildCustomerUpdate(customerId, { name: 'Newer' }));

    expect(await retryAll()).toMatchObject({ name: 'Newer' });
  });

  test('keeps only the fields that an edit queued behind it does not set', async () => {
    const { retryAll } = await refuseFirstOf({ name: 'Older', tone: 'formal' }, { name: 'Newer' });

    expect(await retryAll()).toMatchObject({ name: 'Newer', tone: 'formal' });
  });

  test('is no longer listed once a later edit sets all of its fields', async () => {
    const { device, customerId } = await refuseFirstOf({ name: 'Older' });

    await device.record(buildCustomerUpdate(customerId, { name: 'Newer' }));

    expect(device.listWriteIds('refused')).toEqual([]);
  });
});

describe('a write refused for an expired subscription', () => {
  async function refuseThenRenew() {
    const setup = await startDevice();
    setup.server.isExpired = true;
    await setup.device.record(buildEntryWrite(setup.customerId));
    setup.server.isExpired = false;
    return setup;
  }

  test('is sent when the profile shows the renewal', async () => {
    const { server, device, customerId } = await refuseThenRenew();

    await device.session.refreshProfile();
    await device.sync();

    expect(server.ledger.getBalance(customerId)).toBe(100_00);
  });

  test('is sent when its member signs in after the renewal', async () => {
    const { server, device, customerId } = await refuseThenRenew();
    await device.session.signOut();

    await device.signIn();

    expect(server.ledger.getBalance(customerId)).toBe(100_00);
  });
});

test('a write is refused with one that it depends on indirectly, and is not sent', async () => {
  const { device, customerId } = await startDevice();
  const debt = buildEntryWrite('unknown-customer');
  const correction = {
    ...buildEntryWrite(customerId),
    kind: 'correctEntry',
    entry: { ...debt, id: debt.clientId },
  };

  await device.record(debt, correction, buildUndoWrite(correction));

  expect(device.listWriteIds('refused')).toHaveLength(3);
  expect(device.network.getRequests('POST /entries/{id}/undo')).toEqual([]);
});

test('a write that is sent later carries the time at which it was saved', async () => {
  const { device, customerId } = await startDevice();
  device.fault = NETWORK_FAULTS.lostRequest;
  device.now = new Date('2027-01-09T08:00:00Z');
  await device.record(buildEntryWrite(customerId));
  device.fault = NETWORK_FAULTS.none;
  device.now = new Date('2027-01-11T08:00:00Z');

  await device.restart();

  const { body } = device.network.getRequests('POST /entries').at(-1);
  expect(body.recordedAt).toBe('2027-01-09T08:00:00.000Z');
});
