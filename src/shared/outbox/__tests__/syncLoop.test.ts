import {
  buildChequeWrite,
  buildCustomerUpdate,
  buildCustomerWrite,
  buildEntryWrite,
  buildUndoWrite,
} from '@/shared/testing/builders';
import { NETWORK_FAULTS, startDevice, TestDevice } from '@/shared/testing/simulation/testDevice';

const { none, ...failures } = NETWORK_FAULTS;

function listDelays(device) {
  return [...device.timeouts].map(({ delayMs }) => delayMs);
}

describe.each(Object.entries(failures))('after %s', (_name, fault) => {
  test('three debts stay queued across a restart, and then post once and in order', async () => {
    const { server, device, customerId } = await startDevice();
    const debts = [1, 2, 3].map(() => buildEntryWrite(customerId));
    device.fault = fault;
    await device.record(...debts);
    await device.restart();

    device.fault = none;
    await device.sync();

    expect(server.log.slice(1)).toMatchObject(debts.map(({ clientId }) => ({ clientId })));
    expect(device.getBalance(customerId)).toBe(300_00);
  });
});

test('a debt that reaches the hard limit and loses its response is never shown twice', async () => {
  const { device, customerId } = await startDevice();
  await device.record(
    buildCustomerUpdate(customerId, { limitAmount: 1000_00, limitMode: 'block' }),
    buildEntryWrite(customerId, { amount: 700_00 }),
  );
  const shownBalances = new Set();
  device.ledger.state.subscribe(() => shownBalances.add(device.getBalance(customerId)));
  device.fault = NETWORK_FAULTS.lostResponse;
  await device.record(buildEntryWrite(customerId, { amount: 300_00 }));

  device.fault = none;
  await device.sync();

  expect([...shownBalances]).toEqual([1000_00]);
  expect(device.listWriteIds('refused')).toEqual([]);
});

describe('a customer, a debt, a cheque and an undo recorded offline', () => {
  async function recordOffline() {
    const { device } = await startDevice();
    const customer = buildCustomerWrite('Nour Auto');
    const debt = buildEntryWrite(customer.clientId, { amount: 800_00 });
    device.fault = NETWORK_FAULTS.lostRequest;
    for (const write of [
      customer,
      debt,
      buildChequeWrite(customer.clientId),
      buildUndoWrite(debt),
    ]) {
      await device.record(write);
    }
    return device;
  }
  const expectedView = {
    customers: [{ name: 'Samir Mansour' }, { name: 'Nour Auto', balance: -500_00 }],
    pendingCheques: [{ amount: 500_00 }],
  };

  test('are shown after a cold start with no network', async () => {
    const device = await recordOffline();

    await device.restart();

    expect(device.state.view).toMatchObject(expectedView);
  });

  test('are shown the same after the sync, without the pending mark', async () => {
    const device = await recordOffline();

    device.fault = none;
    await device.sync();

    expect(device.state.view).toMatchObject({ ...expectedView, unsyncedIds: new Set() });
  });
});

test("another member's entry arrives with the next poll", async () => {
  const { server, device, customerId } = await startDevice();
  const otherDevice = new TestDevice(server);
  await otherDevice.signIn('recorder');
  await otherDevice.record(buildEntryWrite(customerId));

  await device.fireTimeouts();

  expect(device.getBalance(customerId)).toBe(100_00);
});

test("an offline undo that repeats another member's is not counted, also after a restart", async () => {
  const { server, device, customerId } = await startDevice();
  const debt = buildEntryWrite(customerId);
  await device.record(debt);
  const otherDevice = new TestDevice(server);
  await otherDevice.signIn('recorder');
  await otherDevice.record(buildUndoWrite(debt));
  await device.sync();
  device.fault = NETWORK_FAULTS.lostRequest;
  await device.restart();

  await device.record(buildUndoWrite(debt));

  expect(device.getBalance(customerId)).toBe(0);
});

test('an edit sends only its changed fields, so that it keeps those of another member', async () => {
  const { device, customerId } = await startDevice();
  const update = buildCustomerUpdate(customerId, { tone: 'formal' });

  await device.record(update);

  expect(device.network.getRequests('PATCH /customers/{id}')[0].body).toEqual({
    clientId: update.clientId,
    recordedAt: expect.any(String),
    tone: 'formal',
  });
});

test('the loop polls every 15 seconds while it succeeds', async () => {
  const { device } = await startDevice();

  expect(listDelays(device)).toEqual([15_000]);
});

test('the loop does not poll in the background', async () => {
  const { device } = await startDevice();
  const requestCount = device.network.getRequests().length;
  device.isForeground = false;

  await device.fireTimeouts();

  expect(device.network.getRequests()).toHaveLength(requestCount);
});

test('the delay after a failure doubles up to 30 seconds', async () => {
  const { device } = await startDevice();
  device.fault = NETWORK_FAULTS.lostRequest;
  const delays = [];

  for (let attempt = 0; attempt < 6; attempt += 1) {
    await device.fireTimeouts();
    delays.push(...listDelays(device));
  }

  expect(delays).toEqual([2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

describe('a write that keeps getting 500', () => {
  async function failRepeatedly(attemptCount, fault = NETWORK_FAULTS.serverError) {
    const setup = await startDevice();
    const [blocking, next] = [1, 2].map(() => buildEntryWrite(setup.customerId));
    setup.device.fault = fault;
    await setup.device.record(blocking, next);
    for (let attempt = 1; attempt < attemptCount; attempt += 1) await setup.device.sync();
    setup.device.fault = none;
    return { ...setup, blocking, next };
  }

  test('cannot be skipped after four attempts', async () => {
    const { device } = await failRepeatedly(4);

    await device.ledger.skipBlockingWrite();

    expect(device.listWriteIds('refused')).toEqual([]);
  });

  test('can be skipped after five, which sends the writes behind it', async () => {
    const { server, device, blocking, next } = await failRepeatedly(5);

    await device.ledger.skipBlockingWrite();
    await device.sync();

    expect(device.listWriteIds('refused')).toEqual([blocking.clientId]);
    expect(server.log.at(-1).clientId).toBe(next.clientId);
  });

  test('is not counted twice on retry if it had been committed', async () => {
    const { device, customerId, blocking } = await failRepeatedly(
      5,
      NETWORK_FAULTS.serverErrorAfterCommit,
    );
    await device.ledger.skipBlockingWrite();
    await device.sync();
    device.fault = NETWORK_FAULTS.lostRequest;

    await device.ledger.retry([blocking.clientId]);

    expect(device.getBalance(customerId)).toBe(200_00);
  });
});
