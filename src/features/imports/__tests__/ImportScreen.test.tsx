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
  type RenderOptions,
} from '@/shared/testing';

import { ImportScreen } from '../screens/ImportScreen';

const draft = buildDraft({}, { rawKind: 'image', documentType: 'notebook', lineCount: 3 });
const reviewRoute = { name: 'ImportReview', params: { draftId: draft.id } };

function renderImport(options: RenderOptions = {}) {
  return renderScreen(ImportScreen, {
    ...options,
    routes: {
      'GET /drafts': buildDraftPage([draft, buildDraft()]),
      'GET /imports': { items: [], nextCursor: null },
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

test('a file chosen offline opens the review on reconnection', async () => {
  const { server, syncNow, getCurrentRoute } = await renderImport({ isOffline: true });
  await pressButton('Take a photo');
  server.isOffline = false;

  await syncNow();
  await flushUpdates();

  expect(getCurrentRoute()).toEqual(reviewRoute);
});

test('an upload that finishes after the screen has closed leaves no record', async () => {
  let finishUpload = (_body: object) => {};
  const upload = new Promise((resolve) => (finishUpload = resolve));
  await renderImport({ routes: { 'POST /media': () => upload } });
  await pressButton('Choose a file');
  await pressButton('Back');

  finishUpload({ mediaKey: 'media-1' });
  await flushUpdates();

  expect(await listStoredKeys('uploads')).toEqual([]);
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

describe('undoing a recent import', () => {
  const UNDO_ROUTE = 'POST /drafts/{id}/undo';
  const item = { id: 'draft-9', lineCount: 50, firstName: 'Sam', createdAt: draft.createdAt };
  const routes = {
    'GET /imports': { items: [item], nextCursor: null },
    [UNDO_ROUTE]: { id: item.id, revision: 2 },
  };

  test.each([
    [true, 1],
    [false, 0],
  ])('with the answer %s sends %i requests', async (isConfirmed, expected) => {
    const { server, services } = await renderImport({ routes });
    jest.mocked(services.dialogs.confirm).mockResolvedValue(isConfirmed);

    await pressButton(/^Undo the import/);

    expect(server.getRequests(UNDO_ROUTE)).toHaveLength(expected);
  });

  test('succeeds if an earlier attempt has undone it', async () => {
    const { services } = await renderImport({
      routes: { ...routes, [UNDO_ROUTE]: respondWithError(409, 'already_undone') },
    });

    await pressButton(/^Undo the import/);

    expect(services.toast.show).toHaveBeenCalledWith(
      expect.objectContaining({ message: 'Import undone' }),
    );
  });
});
