import { LEDGER_QUERY_KEY } from '@/shared/api';
import { StorageError } from '@/shared/storage';
import {
  buildChequeRow,
  buildCustomerRow,
  buildEntryWrite,
  buildLedgerBody,
  buildProfile,
} from '@/shared/testing/builders';
import { ReferenceServer } from '@/shared/testing/simulation/referenceServer';
import { NETWORK_FAULTS, startDevice, TestDevice } from '@/shared/testing/simulation/testDevice';

const ANDROID_MAX_TOTAL_BYTES = 6 * 1024 * 1024;
const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;

const UNREADABLE_RECORDS = [
  ['is truncated', '{"version":1,"data":{"cli'],
  ['has another format version', '{"version":3,"data":{}}'],
  ['has another shape', '{"version":1,"data":{"kind":"createEntry"}}'],
];

function findLastKey(device, pattern) {
  return [...device.store.values.keys()].findLast((key) => pattern.test(key));
}

function buildDebts(customerId, count) {
  return Array.from({ length: count }, () => buildEntryWrite(customerId, { amount: 1_00 }));
}

function listByteCounts(pairs) {
  return [...pairs].map(([key, value]) => Buffer.byteLength(key + value));
}

function countBytes(pairs) {
  return listByteCounts(pairs).reduce((sum, byteCount) => sum + byteCount, 0);
}

describe.each(UNREADABLE_RECORDS)('a record that %s', (_name, text) => {
  test('in the outbox is reported and kept, while other writes are sent', async () => {
    const { server, device, customerId } = await startDevice();
    device.fault = NETWORK_FAULTS.lostRequest;
    await device.record(buildEntryWrite(customerId));
    const key = findLastKey(device, /outbox/);
    device.store.values.set(key, text);
    device.fault = NETWORK_FAULTS.none;
    await device.restart();

    await device.record(buildEntryWrite(customerId, { amount: 7_00 }));

    expect(device.state.unreadableKeys).toEqual([key]);
    expect(device.store.values.get(key)).toBe(text);
    expect(server.ledger.getBalance(customerId)).toBe(7_00);
  });
});

describe('while storage cannot read the outbox', () => {
  async function startWithFailingReads() {
    const setup = await startDevice();
    const { device, customerId } = setup;
    device.fault = NETWORK_FAULTS.lostResponse;
    await device.record(buildEntryWrite(customerId));
    device.fault = NETWORK_FAULTS.none;
    const { multiGet } = device.store;
    const failingRead = jest
      .spyOn(device.store, 'multiGet')
      .mockImplementation((keys) =>
        keys[0].includes('outbox') ? Promise.reject(new Error('I/O error')) : multiGet(keys),
      );
    await device.restart();
    return { ...setup, failingRead };
  }

  test('a save fails', async () => {
    const { device, customerId } = await startWithFailingReads();

    await expect(device.record(buildEntryWrite(customerId))).rejects.toThrow(StorageError);
  });

  test('the loop reports a storage failure', async () => {
    const { device } = await startWithFailingReads();

    expect(device.ledger.status.getState().failure).toBe('storage');
  });

  test('the loop does not pull', async () => {
    const { device } = await startWithFailingReads();

    expect(device.state.snapshot.revision).toBe(1);
  });

  test('the queue resumes once reading works again', async () => {
    const { device, customerId, failingRead } = await startWithFailingReads();

    failingRead.mockRestore();
    await device.fireTimeouts();

    expect(device.getBalance(customerId)).toBe(100_00);
  });
});

test('a pull that cannot be stored loses no acknowledged write', async () => {
  const { device, customerId } = await startDevice();
  const { execute } = device.services.database;
  jest
    .spyOn(device.services.database, 'execute')
    .mockImplementation((script) =>
      script === 'COMMIT' ? Promise.reject(new Error('disk is full')) : execute(script),
    );
  await device.record(...buildDebts(customerId, 510));
  device.fault = NETWORK_FAULTS.lostRequest;

  await device.restart();

  expect(device.getBalance(customerId)).toBe(510_00);
});

test('the outbox keeps only the newest 500 synced writes', async () => {
  const { device, customerId } = await startDevice();

  await device.record(...buildDebts(customerId, 510));

  expect([...device.store.values.keys()].filter((key) => key.includes('outbox'))).toHaveLength(500);
});

describe('with 5,000 customers and 500 pending cheques', () => {
  const customers = Array.from({ length: 5_000 }, (_, index) =>
    buildCustomerRow({
      name: `أبو خالد للمقاولات ${index}`,
      phoneE164: '+972523456789',
      limitAmount: '25000.00',
      balance: '18740.50',
      lastPaymentOn: '2026-12-20',
      firstDebtOn: '2026-03-01',
    }),
  );
  const cheques = customers.slice(0, 500).map(({ id }) => buildChequeRow({ customerId: id }));

  async function startLargeDevice() {
    const device = new TestDevice(new ReferenceServer());
    const profile = buildProfile();
    // Keys are as long as in production, where every id is a UUID.
    [profile.userId, profile.member.id, profile.business.id] = customers.map(({ id }) => id);
    device.network.routes = {
      'GET /me': profile,
      'GET /ledger': buildLedgerBody({ customers, cheques }),
    };
    await device.signIn();
    return device;
  }

  function queueThousandWrites(device) {
    const note = '20 كيس إسمنت مع التوصيل';
    return device.record(
      ...customers.slice(0, 1_000).map(({ id }) => buildEntryWrite(id, { note })),
    );
  }

  test("a full cache and 1,000 queued writes fit within Android's limits", async () => {
    const device = await startLargeDevice();
    for (const { id } of customers.slice(0, 50)) {
      device.queryClient.setQueryData([LEDGER_QUERY_KEY, id], customers.slice(0, 100));
    }
    await device.fireTimeouts();

    await queueThousandWrites(device);

    expect(countBytes(device.store.values)).toBeLessThan(ANDROID_MAX_TOTAL_BYTES);
    expect(Math.max(...listByteCounts(device.store.values))).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
  });

  test('a save behind 1,000 queued writes stores under 1 kB', async () => {
    const device = await startLargeDevice();
    await queueThousandWrites(device);
    const multiSet = jest.spyOn(device.store, 'multiSet');

    await device.record(buildEntryWrite(customers[0].id));

    expect(countBytes(multiSet.mock.calls.flatMap(([pairs]) => pairs))).toBeLessThan(1_000);
  });
});
