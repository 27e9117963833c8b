import { screen, waitFor } from '@testing-library/react-native';

import { PermissionDeniedError } from '@/shared/services';
import {
  buildCustomerRow,
  buildEntryWrite,
  pressButton,
  renderScreen,
  respondWithError,
  takePhoto,
  type RenderOptions,
} from '@/shared/testing';

import { RecordPhoto } from '..';

const CUSTOMER = buildCustomerRow();
const ENTRY_WRITE = buildEntryWrite(CUSTOMER.id);
const WRITE_RESULT = { id: ENTRY_WRITE.clientId, revision: 2 };
const ATTACHMENT = {
  mediaKey: 'old-key',
  authorName: 'Rana',
  attachedAt: '2027-01-07T10:00:00Z',
  canReplace: true,
};
const READ_ROUTE = 'GET /entries/{id}/photo';
const ATTACH_ROUTE = 'POST /entries/{id}/photo';

function renderRecord(options: RenderOptions = {}, isUndone = false) {
  function RecordScreen() {
    return (
      <RecordPhoto entryId={ENTRY_WRITE.clientId} customerId={CUSTOMER.id} isUndone={isUndone} />
    );
  }
  return renderScreen(RecordScreen, {
    ...options,
    customers: [CUSTOMER],
    routes: {
      [READ_ROUTE]: { attachment: null },
      [ATTACH_ROUTE]: WRITE_RESULT,
      'POST /media': { mediaKey: 'new-key' },
      'GET /media/{id}': () => new Response('content'),
      ...options.routes,
    },
  });
}

type RenderResult = Awaited<ReturnType<typeof renderRecord>>;

async function renderFailedUpload(status: number, code: string) {
  const result = await renderRecord({ routes: { [ATTACH_ROUTE]: respondWithError(status, code) } });
  await takePhoto(result.services);
  await screen.findByText('Not sent');
  result.server.routes[ATTACH_ROUTE] = WRITE_RESULT;
  return result;
}

async function waitUntilFileIsDeleted({ services }: RenderResult) {
  await waitFor(() => expect(services.uploadFiles.deleteFile).toHaveBeenCalled());
}

test('a photo is uploaded, attached and then shown with its author', async () => {
  const { server, services } = await renderRecord();
  server.routes[READ_ROUTE] = { attachment: ATTACHMENT };

  await takePhoto(services);

  await screen.findByText('Attached by Rana');
  expect(server.getRequests(ATTACH_ROUTE)).toMatchObject([{ body: { mediaKey: 'new-key' } }]);
});

test('an upload shows its progress', async () => {
  const { services } = await renderRecord();
  services.mediaFiles.uploadFile = (_request, _file, { onProgress }) =>
    new Promise(() => onProgress(0.4));

  await takePhoto(services);

  expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
});

test('a photo is not uploaded while its record is in the outbox', async () => {
  const { server, services } = await renderRecord({ writes: [ENTRY_WRITE] });

  await takePhoto(services);

  await screen.findByText(/sent once the entry is synced/);
  expect(server.getRequests('POST /media')).toEqual([]);
});

test('a photo taken offline is attached after its record syncs', async () => {
  const result = await renderRecord({ writes: [ENTRY_WRITE], isOffline: true });
  await takePhoto(result.services);
  await screen.findByText(/sent when you are back online/);
  result.server.isOffline = false;
  result.server.routes['POST /entries'] = WRITE_RESULT;

  await result.syncNow();

  await waitUntilFileIsDeleted(result);
  expect(result.server.getRequests(ATTACH_ROUTE)).toHaveLength(1);
});

test('a photo past the daily quota says that it waits', async () => {
  const { services } = await renderRecord({
    routes: { 'POST /media': respondWithError(429, 'rate_limited', { retryAfterSeconds: 3600 }) },
  });

  await takePhoto(services);

  expect(await screen.findByText(/daily limit/)).toBeOnTheScreen();
});

test('a retry uses the same clientId', async () => {
  const result = await renderFailedUpload(503, 'service_unavailable');

  await pressButton('Retry');

  await waitUntilFileIsDeleted(result);
  const [first, second] = result.server.getRequests(ATTACH_ROUTE);
  expect(second?.body.clientId).toBe(first?.body.clientId);
});

test.each([
  [true, 1],
  [false, 0],
])('removal with isConfirmed=%s deletes %d files', async (isConfirmed, expectedCount) => {
  const { services } = await renderFailedUpload(403, 'owner_required');
  jest.mocked(services.dialogs.confirm).mockResolvedValue(isConfirmed);

  await pressButton('Remove');

  expect(services.uploadFiles.deleteFile).toHaveBeenCalledTimes(expectedCount);
});

test('after photo_conflict, the user can replace the photo that arrived first', async () => {
  const result = await renderRecord({
    routes: { [ATTACH_ROUTE]: respondWithError(409, 'photo_conflict') },
  });
  result.server.routes[READ_ROUTE] = { attachment: ATTACHMENT };
  await takePhoto(result.services);
  await screen.findByText('Use this photo instead');
  result.server.routes[ATTACH_ROUTE] = WRITE_RESULT;

  await pressButton('Use this photo instead');

  await waitUntilFileIsDeleted(result);
  expect(result.server.getRequests(ATTACH_ROUTE)[1]?.body.replacedMediaKey).toBe('old-key');
});

test('a replacement names the current photo', async () => {
  const result = await renderRecord({ routes: { [READ_ROUTE]: { attachment: ATTACHMENT } } });

  await takePhoto(result.services, /Replace the photo/);

  await waitUntilFileIsDeleted(result);
  expect(result.server.getRequests(ATTACH_ROUTE)[0]?.body.replacedMediaKey).toBe('old-key');
});

test('Replace is absent when canReplace is false', async () => {
  const attachment = { ...ATTACHMENT, canReplace: false };

  await renderRecord({ routes: { [READ_ROUTE]: { attachment } } });

  await screen.findByText('Attached by Rana');
  expect(screen.queryByText('Replace')).toBeNull();
});

test('an undone record is not offered a photo', async () => {
  await renderRecord({}, true);

  expect(screen.queryByText('Attach a photo')).toBeNull();
});

test('an expired subscription opens the paywall before the camera', async () => {
  const { getCurrentRoute } = await renderRecord({ business: { subscriptionStatus: 'expired' } });

  await pressButton(/^Attach a photo/);

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('a denied camera is explained', async () => {
  const { services } = await renderRecord();
  jest.mocked(services.camera.takePhoto).mockRejectedValue(new PermissionDeniedError('camera'));

  await takePhoto(services);

  expect(screen.getByText(/not allowed to use the camera/)).toBeOnTheScreen();
});
