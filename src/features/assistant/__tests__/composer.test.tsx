import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PermissionDeniedError } from '@/shared/services';
import {
  buildCustomerRow,
  buildDraft,
  buildDraftPage,
  buildLedgerBody,
  pressButton,
  renderScreen,
  respondWithError,
  withRestartButton,
  type RenderOptions,
} from '@/shared/testing';

import { AssistantScreen } from '../screens/AssistantScreen';

const loseResponse = () => Promise.reject(new TypeError('Connection lost'));

function renderComposer(options: RenderOptions = {}) {
  const page = buildDraftPage([]);
  return renderScreen(withRestartButton(AssistantScreen), {
    ...options,
    routes: {
      'GET /drafts': page,
      'POST /media': { mediaKey: 'media-1' },
      'POST /drafts': () => Object.assign(page, buildDraftPage([buildDraft()])),
      ...options.routes,
    },
  });
}

async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

async function sendVoiceNote() {
  await pressButton('Record a voice note');
  await pressButton('Send the voice note');
}

test('an example fills the composer', async () => {
  await renderComposer();

  await pressButton('Sam took 250');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Sam took 250');
});

test('a sent text becomes a card', async () => {
  await renderComposer();

  await sendText('Sam took 250');

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeOnTheScreen();
});

test('a text that was not sent stays on screen', async () => {
  await renderComposer({ routes: { 'POST /drafts': loseResponse } });

  await sendText('Fadi paid 40');

  expect(screen.getByText('Fadi paid 40')).toBeOnTheScreen();
});

test.each([
  ['text', () => sendText('Sam took 250')],
  ['voice note', sendVoiceNote],
])('retrying a %s repeats the same request', async (_kind, sendContent) => {
  const { server } = await renderComposer({ routes: { 'POST /drafts': loseResponse } });
  await sendContent();
  server.routes['POST /media'] = { mediaKey: 'media-2' };

  await pressButton('Retry');

  const [firstRequest, secondRequest] = server.getRequests('POST /drafts');
  expect(secondRequest?.body).toEqual({ ...firstRequest?.body });
});

test('a text whose response was lost counts as sent once its card arrives', async () => {
  const { server, syncNow } = await renderComposer({ routes: { 'POST /drafts': loseResponse } });
  await sendText('Sam took 250');
  const channelMessageId = server.getRequests('POST /drafts')[0]?.body.clientId;
  const page = buildDraftPage([buildDraft({}, { channelMessageId })]);
  const ledger = buildLedgerBody({ revision: 2 });
  Object.assign(server.routes, {
    'GET /ledger': ledger,
    'GET /drafts': page,
    'POST /drafts': page,
  });

  await syncNow();

  await waitFor(() => expect(screen.queryByText('Sam took 250')).not.toBeOnTheScreen());
});

test('a typed text is in the composer after a restart', async () => {
  await renderComposer();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Fadi paid 40');

  await pressButton('Restart');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Fadi paid 40');
});

test('a sent text is not in the composer after a restart', async () => {
  await renderComposer();
  await sendText('Sam took 250');

  await pressButton('Restart');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('client_id_reused counts as sent', async () => {
  await renderComposer({ routes: { 'POST /drafts': respondWithError(409, 'client_id_reused') } });

  await sendVoiceNote();

  expect(screen.queryByText('Voice note')).toBeNull();
});

test('a failed upload can be retried', async () => {
  const { server } = await renderComposer({ routes: { 'POST /media': loseResponse } });
  await sendVoiceNote();
  server.routes['POST /media'] = { mediaKey: 'media-2' };

  await pressButton('Retry');

  expect(server.getRequests('POST /drafts')[0]?.body.mediaKey).toBe('media-2');
});

test('an unsupported file offers no retry', async () => {
  await renderComposer({ routes: { 'POST /media': respondWithError(415, 'unsupported_media') } });

  await sendVoiceNote();

  expect(screen.getByRole('alert')).toHaveTextContent(/cannot be read/);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('offline, the text stays in the composer', async () => {
  await renderComposer({ isOffline: true });

  await sendText('Fadi paid 40');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Fadi paid 40');
});

test('offline, the composer says that it needs a connection', async () => {
  await renderComposer({ isOffline: true });

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
});

test('an expired subscription hides the input', async () => {
  await renderComposer({ business: { subscriptionStatus: 'expired' } });

  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('an expired subscription offers the paywall', async () => {
  const { getCurrentRoute } = await renderComposer({ business: { subscriptionStatus: 'expired' } });

  await pressButton('Subscribe');

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('a text over 2,000 characters is not sent', async () => {
  const { server } = await renderComposer();

  await sendText('a'.repeat(2001));

  expect(server.getRequests('POST /drafts')).toEqual([]);
});

test('a photo is uploaded and becomes a draft', async () => {
  const { server } = await renderComposer();
  await pressButton('Send a photo');

  await pressButton('Take a photo');

  await screen.findByRole('button', { name: 'Approve' });
  expect(server.getRequests('POST /drafts')[0]?.body.mediaKey).toBe('media-1');
});

test('the example for a recording names a customer', async () => {
  await renderComposer({ customers: [buildCustomerRow({ name: 'Dana Levi' })] });

  await pressButton('Record a voice note');

  expect(screen.getByText('“Dana Levi took two hundred and fifty”')).toBeOnTheScreen();
});

test.each([
  ['hint', /^In Arabic, say the name/],
  ['example', /أخذ ميتين وخمسين/],
])("the %s for a recording follows the business's language", async (_name, expectedText) => {
  await renderComposer({ business: { language: 'ar' } });

  await pressButton('Record a voice note');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a deleted recording is not uploaded', async () => {
  const { server } = await renderComposer();
  await pressButton('Record a voice note');

  await pressButton('Delete the recording');

  expect(server.getRequests('POST /media')).toEqual([]);
});

test('a denied microphone leads to the settings', async () => {
  const { services } = await renderComposer();
  jest
    .mocked(services.useVoiceRecorder().startRecording)
    .mockRejectedValue(new PermissionDeniedError('microphone'));
  await pressButton('Record a voice note');

  await pressButton('Open settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});
