import { screen } from '@testing-library/react-native';

import { PermissionDeniedError } from '@/shared/services';
import {
  buildDraft,
  buildDraftPage,
  flushUpdates,
  listStoredKeys,
  pressButton,
  renderScreen,
  respondWithError,
  withRestartButton,
  type RenderOptions,
} from '@/shared/testing';

import { ImportScreen } from '../screens/ImportScreen';

const draft = buildDraft({}, { rawKind: 'image', documentType: 'notebook', lineCount: 3 });
const reviewRoute = { name: 'ImportReview', params: { draftId: draft.id } };

function renderImport(options: RenderOptions = {}) {
  return renderScreen(withRestartButton(ImportScreen), {
    ...options,
    routes: {
      'GET /drafts': buildDraftPage([draft, buildDraft()]),
      'POST /media': { mediaKey: 'media-1' },
      'POST /drafts': { items: [draft] },
      ...options.routes,
    },
  });
}

test.each([
  ['Take a photo', 'notebook'],
  ['Choose from gallery', 'notebook'],
  ['Choose a file', 'spreadsheet'],
])('"%s" sends a %s', async (label, documentType) => {
  const { server } = await renderImport();

  await pressButton(label);

  expect(server.getRequests('POST /drafts')[0]?.body).toMatchObject({ documentType });
});

test('a retried upload opens the review', async () => {
  const { server, getCurrentRoute } = await renderImport({ isOffline: true });
  await pressButton('Take a photo');
  server.isOffline = false;

  await pressButton('Retry');

  expect(getCurrentRoute()).toEqual(reviewRoute);
});

test('an unsent file is sent with its clientId after a restart', async () => {
  const routes = { 'POST /drafts': () => Promise.reject(new TypeError('Connection lost')) };
  const { server } = await renderImport({ routes });
  await pressButton('Choose a file');

  await pressButton('Restart');

  const [firstRequest, secondRequest] = server.getRequests('POST /drafts');
  expect(secondRequest?.body).toEqual({ ...firstRequest?.body });
});

test('a removed file is not sent after a restart', async () => {
  const { server } = await renderImport({ isOffline: true });
  await pressButton('Choose a file');
  await pressButton('Remove');
  server.isOffline = false;

  await pressButton('Restart');

  expect(server.getRequests('POST /media')).toEqual([]);
});

test('an unsupported file is not uploaded again after a restart', async () => {
  const routes = { 'POST /media': respondWithError(415, 'unsupported_media') };
  const { server } = await renderImport({ routes });
  await pressButton('Choose a file');

  await pressButton('Restart');

  expect(server.getRequests('POST /media')).toHaveLength(1);
});

test('an upload that finishes after the screen has closed leaves no record', async () => {
  let finishUpload = (_body: object) => {};
  const upload = new Promise((resolve) => (finishUpload = resolve));
  await renderImport({ routes: { 'POST /media': () => upload } });
  await pressButton('Choose a file');
  await pressButton('Back');

  finishUpload({ mediaKey: 'media-1' });
  await flushUpdates();

  expect(await listStoredKeys('importFiles')).toEqual([]);
});

test('a denied camera leads to the system settings', async () => {
  const takePhoto = jest.fn().mockRejectedValue(new PermissionDeniedError('camera'));
  const { services } = await renderImport({
    services: { camera: { takePhoto, pickPhoto: jest.fn() } },
  });
  await pressButton('Take a photo');

  await pressButton('Open settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

test('a failure of the file picker is shown', async () => {
  await renderImport({ services: { pickSpreadsheet: jest.fn().mockRejectedValue(new Error()) } });

  await pressButton('Choose a file');

  expect(screen.getByText(/Could not open the file/)).toBeOnTheScreen();
});

test('a waiting import opens its review', async () => {
  const { getCurrentRoute } = await renderImport();

  await pressButton(/lines found/);

  expect(getCurrentRoute()).toEqual(reviewRoute);
});
