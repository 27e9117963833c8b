import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ServicesContext } from '@/shared/services';
import {
  buildAttachment,
  buildCustomerRow,
  buildEntryWrite,
  buildProfile,
  buildStoredEdits,
  buildStoredUpload,
  flushUpdates,
  listStoredKeys,
  prepareDevice,
  renderScreen,
  respondWithError,
} from '@/shared/testing';

import { prepareSession, SessionProvider, syncInBackground } from '..';

const CUSTOMER = buildCustomerRow();
const DEBT = buildEntryWrite(CUSTOMER.id);
const WRITE_RESULT = { id: DEBT.clientId, revision: 2 };
const QUEUED_DEBT = { customers: [CUSTOMER], writes: [DEBT] };

function renderProvider(services) {
  render(
    <ServicesContext value={services}>
      <SessionProvider>
        <Text>Open</Text>
      </SessionProvider>
    </ServicesContext>,
  );
}

test('with no React tree, the task sends a queued write and then its photo', async () => {
  const { server, services } = await prepareDevice({
    ...QUEUED_DEBT,
    storedValues: buildStoredUpload(buildAttachment(DEBT)),
  });
  Object.assign(server.routes, {
    'POST /entries': WRITE_RESULT,
    'POST /media': { mediaKey: 'media-1' },
    'POST /entries/{id}/photo': WRITE_RESULT,
  });
  const earlierCount = server.getRequests().length;

  await syncInBackground(services);

  const routes = server.getRequests().map(({ route }) => route);
  expect(routes.slice(earlierCount).filter((route) => route.startsWith('POST'))).toEqual([
    'POST /entries',
    'POST /media',
    `POST /entries/${DEBT.clientId}/photo`,
  ]);
});

test('a later run in the same runtime sends what an offline run could not', async () => {
  const { server, services } = await prepareDevice({ ...QUEUED_DEBT, isOffline: true });
  await syncInBackground(services);
  server.isOffline = false;
  server.routes['POST /entries'] = WRITE_RESULT;

  await syncInBackground(services);

  expect(server.getRequests('POST /entries')).toHaveLength(1);
});

test('signed out, the task makes no request', async () => {
  const { server, services } = await prepareDevice({ isSignedOut: true });

  await syncInBackground(services);

  expect(server.getRequests()).toEqual([]);
});

test('after a renewal, the task sends a write that was refused for expiry', async () => {
  const { server, services } = await prepareDevice({
    ...QUEUED_DEBT,
    business: { subscriptionStatus: 'expired' },
    routes: { 'POST /entries': respondWithError(402, 'subscription_expired') },
  });
  server.routes['GET /me'] = () => new Promise(setImmediate).then(() => buildProfile());
  server.routes['POST /entries'] = WRITE_RESULT;

  await syncInBackground(services);

  expect(server.getRequests('POST /entries')).toHaveLength(1);
});

test('an app that opens during the task does not send its write again', async () => {
  const { server, services } = await prepareDevice(QUEUED_DEBT);
  server.routes['POST /entries'] = () => new Promise(jest.fn());
  void syncInBackground(services);

  renderProvider(services);

  await screen.findByText('Open');
  await flushUpdates();
  expect(server.getRequests('POST /entries')).toHaveLength(1);
});

test('a provider takes over a prepared session, and does not restore it again', async () => {
  const { services } = await prepareDevice(QUEUED_DEBT);
  prepareSession(services);
  await flushUpdates();
  const readSecret = jest.spyOn(services.secureStorage, 'getItem');

  renderProvider(services);

  await screen.findByText('Open');
  expect(readSecret).not.toHaveBeenCalled();
});

test('a prepared session closes with its provider, and the next one restores it', async () => {
  const { services } = await prepareDevice(QUEUED_DEBT);
  prepareSession(services);
  renderProvider(services);
  await screen.findByText('Open');
  screen.unmount();
  const readSecret = jest.spyOn(services.secureStorage, 'getItem');

  renderProvider(services);

  await screen.findByText('Open');
  expect(readSecret).toHaveBeenCalledWith('sessionToken');
});

test("a live app's ledger stays open after the task", async () => {
  const { server, services, syncNow, getWrites } = await renderScreen(() => null, QUEUED_DEBT);
  await act(() => syncInBackground(services));
  server.routes['POST /entries'] = WRITE_RESULT;

  await syncNow();

  expect(getWrites()).toMatchObject([{ status: 'acknowledged' }]);
});

test('edits outlive a session that a 401 ends', async () => {
  const storedValues = {
    ...buildStoredEdits('cardEdits/draft-1', { amount: '40' }),
    ...buildStoredEdits('importEdits/draft-2', { editsByLineId: {}, addedLineIds: ['line-1'] }),
    ...buildStoredEdits('composer/text', 'Nour paid'),
  };
  const { server, syncNow, getProfile } = await renderScreen(() => null, { storedValues });
  server.routes['GET /ledger'] = respondWithError(401, 'unauthenticated');

  await syncNow();
  await flushUpdates();

  expect(getProfile()).toBeNull();
  expect(await listStoredKeys('edits')).toEqual(Object.keys(storedValues));
});
