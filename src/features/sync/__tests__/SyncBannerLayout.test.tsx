import { act, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import {
  buildAttachment,
  buildCustomerRow,
  buildCustomerWrite,
  buildEntryWrite,
  buildStoredUpload,
  pressButton,
  renderScreen,
  respondWithError,
} from '@/shared/testing';
import { useUploadQueue } from '@/shared/uploads';

import { SyncBannerLayout } from '..';

const customer = buildCustomerRow({ name: 'Samir Mansour' });
const writes = [buildEntryWrite(customer.id), buildEntryWrite(customer.id)];
const refusals = { 'POST /entries': respondWithError(409, 'limit_reached') };

function renderLayout(options = {}) {
  return renderScreen(SyncBannerLayout, { customers: [customer], ...options });
}

test('shows no banner while everything is synced', async () => {
  await renderLayout();

  expect(screen.queryByRole('button')).toBeNull();
});

test.each([
  ['Offline', { isOffline: true }],
  ['Offline · 2 changes waiting', { isOffline: true, writes }],
  ['The server has a problem · 2 changes waiting', { writes }],
  ['2 not saved', { writes, routes: refusals }],
  [
    '2 not saved · Offline · 1 change waiting',
    { isOffline: true, writes: [...writes, buildCustomerWrite()], routes: refusals },
  ],
])('shows "%s", which opens the Sync screen', async (message, options) => {
  const { getCurrentRoute } = await renderLayout(options);

  await pressButton(message);

  expect(getCurrentRoute().name).toBe('Sync');
});

test('shows the writes that remain while a send is slow', async () => {
  const { server, startSync } = await renderLayout({ writes });
  server.routes['POST /entries'] = jest
    .fn(() => new Promise(() => undefined))
    .mockResolvedValueOnce({ id: writes[0].clientId, revision: 2 });

  startSync();

  expect(await screen.findByText('Sending 1 change…', {}, { timeout: 20_000 })).toBeOnTheScreen();
});

test('shows the download of the history as a progress bar', async () => {
  const stall = () => new Promise(jest.fn());
  const routes = { 'GET /entries': stall, 'GET /cheques': stall };

  await renderLayout({ routes, isHistoryPending: true });

  expect(screen.getByRole('progressbar', { name: 'Downloading the history' })).toBeOnTheScreen();
});

test('reports a refusal in a toast as it happens', async () => {
  const { server, services, syncNow } = await renderLayout({ writes: writes.slice(1) });
  Object.assign(server.routes, refusals);

  await syncNow();

  expect(services.toast.show.mock.calls).toEqual([
    [{ message: 'Not saved for Samir Mansour: Limit reached' }],
  ]);
});

test('does not repeat the toast after a restart', async () => {
  const { services } = await renderLayout({ writes, routes: refusals });

  expect(services.toast.show).not.toHaveBeenCalled();
});

describe('a photo', () => {
  const photo = buildAttachment(writes[0]);
  const storedValues = buildStoredUpload(photo);

  test('that stalls is shown', async () => {
    const mediaFiles = { uploadFile: () => new Promise(jest.fn()) };
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    await renderLayout({ storedValues, services: { mediaFiles } });
    const [endDelay] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === 8_000);
    setTimeoutSpy.mockRestore();

    act(endDelay);

    expect(screen.getByText('Sending 1 change…')).toBeOnTheScreen();
  });

  test('of a refused entry does not count as waiting', async () => {
    await renderLayout({ storedValues, writes: [writes[0]], routes: refusals, isOffline: true });

    expect(screen.getByText('1 not saved · Offline')).toBeOnTheScreen();
  });

  function AttachButton() {
    const { add } = useUploadQueue();
    return (
      <SyncBannerLayout>
        <Button title="Attach" onPress={() => add(photo)} />
      </SyncBannerLayout>
    );
  }

  test('that is refused is reported in a toast', async () => {
    const routes = { 'POST /media': respondWithError(415, 'unsupported_media') };
    const { services } = await renderScreen(AttachButton, { routes });

    await pressButton('Attach');

    expect(services.toast.show.mock.calls).toMatchObject([
      [{ message: 'A photo was not attached. It is still on this phone.' }],
    ]);
  });

  test('that the device cannot store is reported in a dialog', async () => {
    const { services } = await renderScreen(AttachButton);
    services.uploadFiles.saveFile.mockRejectedValue(new Error('No space left'));

    await pressButton('Attach');

    expect(services.dialogs.alert.mock.calls).toMatchObject([
      [{ title: 'Not stored on this phone' }],
    ]);
  });
});
