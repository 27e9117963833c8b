// The two JSON files hold what version 0.1.0 stored and sent. Never regenerate them.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { AssistantScreen } from '@/features/assistant';
import { ImportReviewScreen } from '@/features/imports';
import { isRefused, useLedger, type LedgerView } from '@/shared/outbox';
import {
  buildDraft,
  buildDraftPage,
  listStoredKeys,
  prepareDevice,
  renderScreen,
  type RenderOptions,
} from '@/shared/testing';
import { createTestSession } from '@/shared/testing/createTestSession';

import releasedRefusals from './releasedRefusals.json';
import releasedStorage from './releasedStorage.json';

const WRITE_RESULT = { id: 'record-1', revision: 2 };

function serializeRecords(records: object) {
  return Object.fromEntries(
    Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)]),
  );
}

function renderAfterUpgrade(Screen: ComponentType<never>, options: RenderOptions) {
  return renderScreen(Screen, { storageAtLaunch: serializeRecords(releasedStorage), ...options });
}

function renderWithAcceptingServer() {
  const routes = { 'POST /media': { mediaKey: 'media-1' }, '*': WRITE_RESULT };
  return renderAfterUpgrade(() => null, { routes });
}

test('the snapshot and its queued writes give the balances without a connection', async () => {
  const onLedger = jest.fn<void, [LedgerView]>();
  function LedgerConsumer() {
    onLedger(useLedger());
    return null;
  }

  await renderAfterUpgrade(LedgerConsumer, { isOffline: true });

  expect(onLedger.mock.lastCall?.[0].customers).toMatchObject([
    // 800 in the snapshot, a debt of 100, an undone debt of 30, a cheque of 200, a bounce of 500.
    { name: 'Samir Mansour', balance: 1170_00, limitAmount: 5000_00 },
    { name: 'Nour Auto', balance: 0 },
  ]);
});

test('a queued write of each kind is sent once, in order, with its clientId', async () => {
  const { server, syncNow } = await renderWithAcceptingServer();

  await syncNow();

  const writes = server.getRequests().filter(({ route }) => !/^GET|media|photo|drafts/.test(route));
  expect(writes.map(({ route, body }) => [route, body.clientId])).toEqual([
    ['POST /entries', 'entry-1'],
    ['POST /customers', 'customer-2'],
    ['PATCH /customers/customer-1', 'update-1'],
    ['POST /entries/entry-0/undo', 'undo-1'],
    ['POST /cheques', 'cheque-3'],
    ['POST /cheques/cheque-1/clear', 'clear-1'],
    ['POST /cheques/cheque-2/bounce', 'bounce-1'],
  ]);
});

test('an unsent photo is attached to its entry', async () => {
  const { server } = await renderWithAcceptingServer();

  await waitFor(() =>
    expect(server.getRequests('POST /entries/entry-1/photo')).toMatchObject([
      { body: { clientId: 'photo-1', mediaKey: 'media-1' } },
    ]),
  );
});

test('the composer keeps its text', async () => {
  await renderAfterUpgrade(AssistantScreen, { isOffline: true });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Nour paid');
});

test('unsent messages are sent with their clientId', async () => {
  const routes = { 'POST /media': { mediaKey: 'media-1' } };

  const { server } = await renderAfterUpgrade(AssistantScreen, { routes });

  expect(server.getRequests('POST /drafts').map(({ body }) => body)).toMatchObject([
    { clientId: 'message-1', text: 'Samir took 250' },
    { clientId: 'message-2', mediaKey: 'media-1' },
  ]);
});

test('an import keeps its edits', async () => {
  const line = { id: 'line-1', name: 'Dana', amount: '100.00', suggestedCustomerIds: [] };
  const draft = buildDraft({}, { id: 'draft-1', lines: [line], lineCount: 1 });

  await renderAfterUpgrade(ImportReviewScreen, {
    params: { draftId: draft.id },
    routes: { 'GET /drafts/{id}': draft },
  });

  expect(screen.getByLabelText('Amount for Dana Levi')).toBeOnTheScreen();
});

describe('with refused writes', () => {
  const storageAtLaunch = serializeRecords(releasedRefusals.storage);

  async function launchAfterUpgrade(options: RenderOptions, launchCount = 1) {
    const { server, services } = await prepareDevice({ storageAtLaunch, ...options });
    const sessions = Array.from({ length: launchCount }, () =>
      createTestSession(services, AsyncStorage),
    );
    for (const session of sessions) await session.restore();
    return { server, ledger: sessions.at(-1)!.state.getState().ledger! };
  }

  test('each keeps its reason', async () => {
    const { ledger } = await launchAfterUpgrade({ isOffline: true });

    const refusedWrites = ledger.state.getState().outbox.filter(isRefused);

    expect(refusedWrites.map(({ refusal }) => refusal.code).sort()).toEqual([
      'limit_reached',
      ...Array(8).fill('subscription_expired'),
    ]);
  });

  test('a retry sends the very requests that the earlier version sent', async () => {
    const { server, ledger } = await launchAfterUpgrade({ routes: { '*': WRITE_RESULT } });

    await ledger.retry(releasedRefusals.requests.map(({ body }) => body.clientId));
    await ledger.syncNow();

    const requests = server
      .getRequests()
      .flatMap(({ route, body }) => (body ? { route, body } : []));
    expect(JSON.stringify(requests, null, 1)).toBe(
      JSON.stringify(releasedRefusals.requests, null, 1),
    );
  });

  test('the balance counts an acknowledged write, also at a second launch offline', async () => {
    const { ledger } = await launchAfterUpgrade({ isOffline: true }, 2);

    expect(ledger.state.getState().view.customers).toMatchObject([{ balance: 815_00 }]);
  });

  test('the snapshot leaves AsyncStorage', async () => {
    await launchAfterUpgrade({ isOffline: true });

    expect(await listStoredKeys('snapshot')).toEqual([]);
  });

  test('the first pull is a full one', async () => {
    const { server, ledger } = await launchAfterUpgrade({});

    await ledger.syncNow();

    expect(server.getRequests('GET /ledger')[0]?.query).not.toHaveProperty('since');
  });

  test('a card keeps its edits', async () => {
    const draft = buildDraft({ customerId: 'customer-1', amount: null }, { id: 'draft-2' });
    const routes = { 'GET /drafts': buildDraftPage([draft]) };

    await renderAfterUpgrade(AssistantScreen, { storageAtLaunch, routes });

    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('40');
  });
});
