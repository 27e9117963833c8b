import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { Draft } from '@/features/drafts';
import {
  buildDraft,
  buildDraftPage,
  buildLedgerBody,
  failNextStorageWrite,
  flushUpdates,
  listStoredKeys,
  pressButton,
  pressControl,
  respondWithError,
  typeText,
  type RenderOptions,
} from '@/shared/testing';

import { APPROVE_ROUTE, customerId, REJECT_ROUTE, renderCard } from './renderCard';

describe('the edits of a card', () => {
  const KEY_PREFIX = 'ledger/user-1/business-1/member-1/edits/cardEdits/';
  const draft = buildDraft({ customerId, amount: null });
  const changedLedger = buildLedgerBody({ revision: 2 });

  async function renderEditedCard(options?: RenderOptions) {
    const result = await renderCard(draft, options);
    await typeText('Amount', '40');
    return result;
  }

  async function syncDraftPage(
    { server, syncNow }: Awaited<ReturnType<typeof renderCard>>,
    page: object,
  ) {
    Object.assign(server.routes, { 'GET /ledger': changedLedger, 'GET /drafts': page });
    await syncNow();
    await flushUpdates();
  }

  test('are in their field after a restart', async () => {
    await renderEditedCard();

    await pressButton('Restart');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40');
  });

  test('are approved after a restart', async () => {
    const { server } = await renderEditedCard();
    await pressButton('Restart');

    await pressButton('Approve');

    expect(server.getRequests(APPROVE_ROUTE)[0]?.body.parsed.amount).toBe('40.00');
  });

  test('move from an open edit sheet to the card after a restart', async () => {
    await renderCard(buildDraft({ customerId }));
    await pressButton('Edit');
    await typeText('Amount', '');

    await pressButton('Restart');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('replace the error of a failed draft after a restart', async () => {
    await renderCard({ ...draft, errorCode: 'recognition_failed' });
    await pressButton('Fill in by hand');
    await typeText('Amount', '40');

    await pressButton('Restart');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('40');
  });

  test('are merged with a customer that the server assigns later', async () => {
    const result = await renderCard({ ...draft, parsed: { ...draft.parsed, customerId: null } });
    await typeText('Amount', '40');
    await pressButton('Restart');

    await syncDraftPage(result, buildDraftPage([draft]));

    expect(screen.getByText('Balance ₪100.00 → ₪140.00')).toBeOnTheScreen();
  });

  describe('with a customer that the ledger lacks', () => {
    async function restoreUnknownCustomer() {
      await renderCard(buildDraft({ customerId }, { id: 'draft-1' }));
      const record = { version: 1, data: { customerId: 'dismissed-customer' } };
      await AsyncStorage.setItem(`${KEY_PREFIX}draft-1`, JSON.stringify(record));
      await pressButton('Restart');
    }

    test('cannot be approved', async () => {
      await restoreUnknownCustomer();

      expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    });

    test('ask for another', async () => {
      await restoreUnknownCustomer();

      expect(screen.getByText('Choose a customer, or create a new one.')).toBeOnTheScreen();
    });
  });

  describe('with "Create new"', () => {
    const unassignedDraft = buildDraft({ customerName: 'Sam Carter' });
    const assignedDraft = { ...unassignedDraft, parsed: { ...unassignedDraft.parsed, customerId } };

    async function renderNewCustomerCard(initialDraft: Draft) {
      const result = await renderCard(initialDraft);
      await pressButton('Edit');
      await pressControl('radio', 'Create new');
      await pressButton('Done');
      return result;
    }

    test('take the customer that another card has created', async () => {
      const result = await renderNewCustomerCard(unassignedDraft);
      await syncDraftPage(result, buildDraftPage([assignedDraft]));

      await pressButton('Approve');

      expect(result.server.getRequests(APPROVE_ROUTE)[0]?.body.parsed.customerId).toBe(customerId);
    });

    test('take that customer after a restart', async () => {
      const result = await renderNewCustomerCard(unassignedDraft);
      await pressButton('Restart');
      await syncDraftPage(result, buildDraftPage([assignedDraft]));

      await pressButton('Approve');

      expect(result.server.getRequests(APPROVE_ROUTE)[0]?.body.parsed.customerId).toBe(customerId);
    });

    test('take a customer that was assigned while the app was closed', async () => {
      await renderNewCustomerCard(unassignedDraft);
      const storedRecords = await AsyncStorage.multiGet(await listStoredKeys('cardEdits'));
      screen.unmount();
      const result = await renderCard(assignedDraft);
      await AsyncStorage.multiSet(storedRecords);
      await pressButton('Restart');

      await pressButton('Approve');

      expect(result.server.getRequests(APPROVE_ROUTE)[0]?.body.parsed.customerId).toBe(customerId);
    });

    test('and another name still create a customer', async () => {
      const result = await renderCard(unassignedDraft);
      await pressControl('radio', 'Create new');
      await typeText('Name of the new customer', 'Sam Carter Jr');
      await syncDraftPage(result, buildDraftPage([assignedDraft]));

      await pressButton('Approve');

      expect(result.server.getRequests(APPROVE_ROUTE)[0]?.body.createCustomer).toBe(true);
    });

    test('in place of a matched customer still create one after a restart', async () => {
      const { server } = await renderNewCustomerCard(assignedDraft);
      await pressButton('Restart');

      await pressButton('Approve');

      expect(server.getRequests(APPROVE_ROUTE)[0]?.body.createCustomer).toBe(true);
    });
  });

  test('of a failed draft are not rejected without a confirmation', async () => {
    const { server, services } = await renderCard({ ...draft, errorCode: 'recognition_failed' });
    await pressButton('Fill in by hand');
    await typeText('Amount', '40');
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

    await pressButton('Reject');

    expect(server.getRequests(REJECT_ROUTE)).toEqual([]);
  });

  test('are truncated to 1,000 characters a field', async () => {
    await renderCard(draft);
    await typeText('Amount', '9'.repeat(5000));

    await pressButton('Restart');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9'.repeat(1000));
  });

  test('can be approved after a storage error', async () => {
    const { server } = await renderCard(draft);
    failNextStorageWrite();
    await typeText('Amount', '40');

    await pressButton('Approve');

    expect(server.getRequests(APPROVE_ROUTE)[0]?.body.parsed.amount).toBe('40.00');
  });

  test('have no record before the first change', async () => {
    await renderCard(draft);

    expect(await listStoredKeys('cardEdits')).toEqual([]);
  });

  test("are stored under the member's key prefix", async () => {
    await renderEditedCard();

    expect(await listStoredKeys('cardEdits')).toEqual([KEY_PREFIX + draft.id]);
  });

  test.each(['Approve', 'Reject'])('are erased on %s', async (buttonName) => {
    const incompletePage = { ...buildDraftPage([draft]), nextCursor: 'next' };
    await renderEditedCard({ routes: { 'GET /drafts': incompletePage } });

    await pressButton(buttonName);

    expect(await listStoredKeys('cardEdits')).toEqual([]);
  });

  test('are kept after a refused approval', async () => {
    await renderEditedCard({ routes: { [APPROVE_ROUTE]: respondWithError(409, 'limit_reached') } });

    await pressButton('Approve');

    expect(await listStoredKeys('cardEdits')).toHaveLength(1);
  });

  test('are erased when the draft is settled elsewhere', async () => {
    const result = await renderEditedCard();

    await syncDraftPage(result, buildDraftPage([]));

    expect(await listStoredKeys('cardEdits')).toEqual([]);
  });

  test.each([
    [100, 100],
    [101, 0],
  ])('of %d drafts outside the loaded pages leave %d records', async (count, expectedCount) => {
    const result = await renderCard(draft);
    await AsyncStorage.multiSet(
      Array.from({ length: count }, (_, index) => [KEY_PREFIX + index, '{"version":1,"data":{}}']),
    );

    await syncDraftPage(result, { ...buildDraftPage([draft]), nextCursor: 'next' });

    expect(await listStoredKeys('cardEdits')).toHaveLength(expectedCount);
  });

  test('are kept when the session ends', async () => {
    const result = await renderEditedCard();

    await syncDraftPage(result, respondWithError(401, 'unauthenticated'));

    expect(await listStoredKeys('cardEdits')).toHaveLength(1);
  });
});

describe('the edits of a WhatsApp card', () => {
  const EDITS_ROUTE = 'PUT /drafts/{id}/edits';
  const draft = buildDraft({ customerId, amount: '300.00' }, { channel: 'whatsapp' });

  test.each([
    ['30', { amount: '30.00' }],
    ['', { amount: null }],
    ['300', {}],
  ])('reach the server when the amount ends as "%s"', async (text, expectedBody) => {
    const { server } = await renderCard(draft, { routes: { [EDITS_ROUTE]: () => undefined } });
    await pressButton('Edit');
    await typeText('Amount', '3');

    await typeText('Amount', text);

    expect(server.getRequests(EDITS_ROUTE).at(-1)?.body).toEqual(expectedBody);
  });

  test('warn against approving in the chat while they are not sent', async () => {
    const routes = { [EDITS_ROUTE]: () => Promise.reject(new TypeError('Connection lost')) };
    await renderCard(draft, { routes });
    await pressButton('Edit');
    await typeText('Amount', '30');

    await pressButton('Done');

    expect(await screen.findByText(/Approve this card here/)).toBeOnTheScreen();
  });
});
