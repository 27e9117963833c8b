import AsyncStorage from '@react-native-async-storage/async-storage';
import { setImmediate as waitForMicrotasks } from 'node:timers/promises';

import { createRecordStorage } from '@/shared/storage';
import { buildCustomerRow, buildCustomerWrite, buildEntryWrite } from '@/shared/testing/builders';
import { createTestSession } from '@/shared/testing/createTestSession';
import { failNextStorageWrite } from '@/shared/testing/failNextStorageWrite';
import { respondWithError, type Routes } from '@/shared/testing/fakeServer';
import { listStoredKeys } from '@/shared/testing/listStoredKeys';
import { prepareDevice } from '@/shared/testing/prepareDevice';
import { buildAttachment } from '@/shared/testing/uploadBuilders';

import { deleteOrphanedFiles, MissingFileError, type UploadContent } from '..';

const CUSTOMER = buildCustomerRow();
const DEBT = buildEntryWrite(CUSTOMER.id);
const WRITE_RESULT = { id: DEBT.clientId, revision: 2 };
const FILE = { uri: 'file:///cache/source', mimeType: 'audio/mp4' };
const TEXT = { kind: 'text', text: 'Sam took 250' } as const;
const VOICE_NOTE = { kind: 'voice', file: FILE } as const;
const PHOTO = buildAttachment(DEBT);
const ATTACH_ROUTE = 'POST /entries/{id}/photo';
const CONTENTS_WITH_ROUTES: [string, UploadContent, string][] = [
  ['text', TEXT, 'POST /drafts'],
  ['voice note', VOICE_NOTE, 'POST /drafts'],
  ['spreadsheet', { kind: 'spreadsheet', file: FILE, documentType: 'spreadsheet' }, 'POST /drafts'],
  ['photo', PHOTO, ATTACH_ROUTE],
];

const loseResponse = () => Promise.reject(new TypeError('Connection lost'));

/** Runs the real session, with no React tree. */
async function startDevice(routes: Routes = {}) {
  const { server, services } = await prepareDevice({
    customers: [CUSTOMER],
    routes: {
      'POST /media': { mediaKey: 'media-1' },
      'POST /drafts': { items: [] },
      [ATTACH_ROUTE]: WRITE_RESULT,
      ...routes,
    },
  });
  const timeouts = new Set<() => void>();
  let clockOffsetMs = 0;
  const session = createTestSession(services, AsyncStorage, {
    now: () => new Date(Date.now() + clockOffsetMs),
    scheduleTimeout(callback) {
      timeouts.add(callback);
      return () => timeouts.delete(callback);
    },
  });
  await session.restore();
  await session.syncNow();
  const getQueue = () => session.state.getState().uploads!;

  return {
    server,
    services,
    session,
    getQueue,
    getLedger: () => session.state.getState().ledger!,
    getUploads: () => getQueue().state.getState().uploads,
    async addUpload(content: UploadContent) {
      await getQueue().add(content);
      await waitForMicrotasks();
    },
    async disconnect() {
      server.isOffline = true;
      await session.syncNow();
    },
    async restartOnline() {
      await session.close();
      server.isOffline = false;
      await session.restore();
      await session.syncNow();
    },
    async fireTimeouts(elapsedMs = 0) {
      clockOffsetMs += elapsedMs;
      [...timeouts].forEach((callback) => callback());
      await waitForMicrotasks();
    },
  };
}

describe.each(CONTENTS_WITH_ROUTES)('a %s', (_name, content, route) => {
  test('that was added offline is sent once after a restart', async () => {
    const device = await startDevice();
    await device.disconnect();
    await device.addUpload(content);

    await device.restartOnline();

    expect(device.server.getRequests(route)).toHaveLength(1);
  });

  test('leaves no record once it is sent', async () => {
    const device = await startDevice();

    await device.addUpload(content);

    expect(await listStoredKeys('uploads')).toEqual([]);
  });

  test('that got a 401 is sent with its clientId after the next sign-in', async () => {
    const device = await startDevice();
    const acceptingHandler = device.server.routes[route]!;
    device.server.routes[route] = respondWithError(401, 'unauthenticated');
    await device.addUpload(content);
    device.server.routes[route] = acceptingHandler;

    await device.session.signIn('new-token');
    await device.session.syncNow();

    const [first, second] = device.server.getRequests(route);
    expect(second).toMatchObject({ token: 'new-token', body: first?.body });
  });

  test('whose response was lost is repeated after a delay', async () => {
    const device = await startDevice({ [route]: loseResponse });
    await device.addUpload(content);
    device.server.routes['POST /media'] = { mediaKey: 'media-2' };

    await device.fireTimeouts();

    const [first, second] = device.server.getRequests(route);
    expect(second?.body).toEqual({ ...first?.body });
  });

  test('counts as sent after client_id_reused', async () => {
    const device = await startDevice({ [route]: respondWithError(409, 'client_id_reused') });

    await device.addUpload(content);

    expect(device.getUploads()).toEqual([]);
  });
});

test.each([
  [59, 1],
  [61, 2],
])(
  '%d minutes into an hour without quota, a file has had %d attempts',
  async (minuteCount, expectedCount) => {
    const device = await startDevice({
      'POST /media': respondWithError(429, 'rate_limited', { retryAfterSeconds: 3600 }),
    });
    await device.addUpload(VOICE_NOTE);

    await device.fireTimeouts(minuteCount * 60_000);

    expect(device.server.getRequests('POST /media')).toHaveLength(expectedCount);
  },
);

test('texts that were added offline are sent in order on reconnection', async () => {
  const device = await startDevice();
  await device.disconnect();
  for (const text of ['first', 'second', 'third']) await device.addUpload({ kind: 'text', text });
  device.server.isOffline = false;

  await device.getLedger().syncNow();
  await waitForMicrotasks();

  const texts = device.server.getRequests('POST /drafts').map(({ body }) => body.text);
  expect(texts).toEqual(['first', 'second', 'third']);
});

test('a queued write is sent before a text, which may name its customer', async () => {
  const device = await startDevice();
  await device.getLedger().enqueue(buildCustomerWrite());
  await device.session.syncNow();
  device.server.routes['POST /customers'] = WRITE_RESULT;
  const earlierCount = device.server.getRequests().length;

  await device.addUpload(TEXT);

  const routes = device.server.getRequests().map(({ route }) => route);
  expect(routes.slice(earlierCount).filter((route) => route.startsWith('POST'))).toEqual([
    'POST /customers',
    'POST /drafts',
  ]);
});

test('a stalled photo does not hold up a text', async () => {
  const device = await startDevice({ 'POST /media': () => new Promise(jest.fn()) });
  await device.addUpload(PHOTO);

  await device.addUpload(TEXT);

  expect(device.server.getRequests('POST /drafts')).toHaveLength(1);
});

test('photos are transferred one at a time', async () => {
  const device = await startDevice({ 'POST /media': () => new Promise(jest.fn()) });
  await device.addUpload(PHOTO);

  await device.addUpload({ ...PHOTO, entryId: 'entry-2' });

  expect(device.server.getRequests('POST /media')).toHaveLength(1);
});

test('a refused file is not transferred again after a restart', async () => {
  const device = await startDevice({ 'POST /media': respondWithError(415, 'unsupported_media') });
  await device.addUpload(VOICE_NOTE);

  await device.restartOnline();

  expect(device.server.getRequests('POST /media')).toHaveLength(1);
});

test("another member does not get a member's uploads", async () => {
  const device = await startDevice({ 'POST /drafts': loseResponse });
  await device.addUpload(TEXT);
  const profile = device.session.state.getState().profile!;
  const member = { ...profile.member, id: 'member-2' };
  device.server.routes['GET /me'] = { ...profile, userId: 'user-2', member };

  await device.session.signIn('other-token');
  await device.session.syncNow();

  expect(device.getUploads()).toEqual([]);
});

describe('the file', () => {
  test("is sent from the app's own copy", async () => {
    const device = await startDevice();
    const uploadFile = jest.spyOn(device.services.mediaFiles, 'uploadFile');

    await device.addUpload(VOICE_NOTE);

    expect(uploadFile.mock.lastCall?.[1].uri).toMatch(/^file:\/\/\/uploads\/.+\.m4a$/);
  });

  test('is copied at the next launch if the app was killed before the copy', async () => {
    const device = await startDevice();
    const { clientId } = await device.getQueue().reserve(VOICE_NOTE);

    await device.restartOnline();

    expect(device.services.uploadFiles.saveFile).toHaveBeenCalledWith(`${clientId}.m4a`, FILE.uri);
  });

  test('is sent from its source if it cannot be copied', async () => {
    const device = await startDevice();
    const uploadFile = jest.spyOn(device.services.mediaFiles, 'uploadFile');
    jest.mocked(device.services.uploadFiles.saveFile).mockRejectedValue(new Error('No space left'));

    await device.addUpload(VOICE_NOTE);

    expect(uploadFile.mock.lastCall?.[1]).toEqual(FILE);
  });

  test('is not retried if it no longer exists', async () => {
    const device = await startDevice();
    jest.mocked(device.services.uploadFiles.hasFile).mockResolvedValue(false);

    await device.addUpload(VOICE_NOTE);

    expect(device.getUploads()).toMatchObject([
      { delivery: { status: 'refused', error: expect.any(MissingFileError) } },
    ]);
  });

  test('is deleted as orphaned only if it has no record', async () => {
    const device = await startDevice();
    const { uploadFiles } = device.services;
    const { clientId } = await device.getQueue().reserve(PHOTO);
    jest.mocked(uploadFiles.listNames).mockResolvedValue([`${clientId}.jpg`, 'orphan.jpg']);

    await deleteOrphanedFiles({ storage: createRecordStorage(AsyncStorage), uploadFiles });

    expect(jest.mocked(uploadFiles.deleteFile).mock.calls).toEqual([['orphan.jpg']]);
  });
});

test('a text that cannot be stored is sent all the same', async () => {
  const device = await startDevice();
  failNextStorageWrite();
  failNextStorageWrite();

  await device.addUpload(TEXT);

  expect(device.server.getRequests('POST /drafts')).toHaveLength(1);
});

test('a removed upload is not sent after a restart', async () => {
  const device = await startDevice();
  await device.disconnect();
  await device.addUpload(VOICE_NOTE);
  await device.getQueue().remove(device.getUploads()[0]!);

  await device.restartOnline();

  expect(device.server.getRequests('POST /media')).toEqual([]);
});

describe('the photo of a refused entry', () => {
  async function refuseEntry() {
    const device = await startDevice({ 'POST /entries': respondWithError(409, 'limit_reached') });
    await device.getLedger().enqueue(DEBT);
    await device.addUpload(PHOTO);
    await device.session.syncNow();
    return device;
  }

  test('is not transferred', async () => {
    const device = await refuseEntry();

    expect(device.server.getRequests('POST /media')).toEqual([]);
  });

  test('is attached once a retry of the entry succeeds', async () => {
    const device = await refuseEntry();
    device.server.routes['POST /entries'] = WRITE_RESULT;

    await device.getLedger().retry([DEBT.clientId]);
    await device.session.syncNow();

    expect(device.server.getRequests(ATTACH_ROUTE)).toHaveLength(1);
  });

  test('is deleted unsent when the entry is dismissed', async () => {
    const device = await refuseEntry();

    await device.getLedger().dismiss([DEBT.clientId]);
    await device.session.syncNow();

    expect(await listStoredKeys('uploads')).toEqual([]);
    expect(device.server.getRequests('POST /media')).toEqual([]);
  });
});

test('no photo is transferred when several refused entries are dismissed together', async () => {
  const device = await startDevice({ 'POST /entries': respondWithError(409, 'limit_reached') });
  const debts = [DEBT, buildEntryWrite(CUSTOMER.id)];
  await device.getLedger().enqueue(...debts);
  for (const debt of debts) await device.addUpload(buildAttachment(debt));
  await device.session.syncNow();

  await device.getLedger().dismiss(debts.map(({ clientId }) => clientId));
  await device.session.syncNow();

  expect(device.server.getRequests('POST /media')).toEqual([]);
});

test('a photo whose entry the server lacked is attached once the outbox sends the entry', async () => {
  const device = await startDevice({ [ATTACH_ROUTE]: respondWithError(404, 'not_found') });
  await device.addUpload(PHOTO);
  Object.assign(device.server.routes, {
    'POST /entries': WRITE_RESULT,
    [ATTACH_ROUTE]: WRITE_RESULT,
  });

  await device.getLedger().enqueue(DEBT);
  await device.session.syncNow();

  expect(device.server.getRequests(ATTACH_ROUTE)).toHaveLength(2);
});

test('a text that waited offline carries the time at which it was added', async () => {
  const device = await startDevice();
  await device.disconnect();
  await device.addUpload(TEXT);
  const recordedAt = new Date(device.getUploads()[0]!.createdAtMs).toISOString();

  await device.restartOnline();

  expect(device.server.getRequests('POST /drafts')).toMatchObject([{ body: { recordedAt } }]);
});
