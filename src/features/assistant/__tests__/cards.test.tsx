import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { Draft } from '@/features/drafts';
import {
  buildChequeRow,
  buildCustomerRow,
  buildDraft,
  buildDraftPage,
  buildEntryWrite,
  buildLedgerBody,
  failNextStorageWrite,
  flushUpdates,
  listStoredKeys,
  pressButton,
  pressControl,
  renderScreen,
  respondWithError,
  typeText,
  withRestartButton,
  type RenderOptions,
} from '@/shared/testing';

import { AssistantScreen } from '../screens/AssistantScreen';

const APPROVE_ROUTE = 'POST /drafts/{id}/approve';
const REJECT_ROUTE = 'POST /drafts/{id}/reject';
const customer = buildCustomerRow({ name: 'Sam Carter', balance: '100.00', limitAmount: '400.00' });
const customerId = customer.id;

function renderCard(draft: Draft, options: RenderOptions = {}) {
  let pendingDrafts = [draft];
  function settleDraft() {
    pendingDrafts = [];
    return { id: 'entry-1', revision: 2 };
  }
  return renderScreen(withRestartButton(AssistantScreen), {
    customers: [customer],
    ...options,
    routes: {
      'GET /drafts': () => buildDraftPage(pendingDrafts),
      [APPROVE_ROUTE]: settleDraft,
      [REJECT_ROUTE]: settleDraft,
      ...options.routes,
    },
  });
}

describe('a complete card', () => {
  test('counts queued writes in its balance', async () => {
    await renderCard(buildDraft({ customerId }), { writes: [buildEntryWrite(customerId)] });

    expect(screen.getByText('Balance ₪200.00 → ₪450.00')).toBeOnTheScreen();
  });

  test('counts queued writes in its limit warning', async () => {
    await renderCard(buildDraft({ customerId }), { writes: [buildEntryWrite(customerId)] });

    expect(screen.getByText('₪50.00 over the limit of ₪400.00')).toBeOnTheScreen();
  });

  test('sends the values that it shows', async () => {
    const { server } = await renderCard(buildDraft({ customerId }));

    await pressButton('Approve');

    expect(server.getRequests(APPROVE_ROUTE)[0]?.body).toMatchObject({
      createCustomer: false,
      parsed: { customerId, type: 'debt', amount: '250.00', occurredOn: '2025-01-01' },
    });
  });

  test.each(['Approve', 'Reject'])('leaves the list on %s', async (buttonName) => {
    await renderCard(buildDraft({ customerId }));

    await pressButton(buttonName);

    expect(await screen.findByText('Just say what happened')).toBeOnTheScreen();
  });

  test('can be undone from its toast', async () => {
    const { services, getWrites } = await renderCard(buildDraft({ customerId }));
    await pressButton('Approve');

    jest.mocked(services.toast.show).mock.lastCall?.[0].action?.onPress();
    await flushUpdates();

    expect(getWrites()).toMatchObject([{ kind: 'undoEntry', entry: { id: 'entry-1' } }]);
  });

  test('repeats the same request after a lost response', async () => {
    const routes = { [APPROVE_ROUTE]: () => Promise.reject(new TypeError('Connection lost')) };
    const { server } = await renderCard(buildDraft({ customerId }), { routes });
    await pressButton('Approve');

    await pressButton('Approve');

    const [firstRequest, secondRequest] = server.getRequests(APPROVE_ROUTE);
    expect(secondRequest?.body).toEqual({ ...firstRequest?.body });
  });

  test('shows a refusal', async () => {
    const routes = { [APPROVE_ROUTE]: respondWithError(409, 'limit_reached') };
    await renderCard(buildDraft({ customerId }), { routes });

    await pressButton('Approve');

    expect(screen.getByRole('alert')).toHaveTextContent('Limit reached');
  });

  test('says so when it was settled elsewhere', async () => {
    const routes = { [APPROVE_ROUTE]: respondWithError(409, 'draft_not_pending') };
    const { services } = await renderCard(buildDraft({ customerId }), { routes });

    await pressButton('Approve');

    expect(services.toast.show).toHaveBeenCalledWith({
      message: 'This card was already approved or rejected.',
    });
  });

  test('is not sent past a hard limit', async () => {
    const { server } = await renderCard(buildDraft({ customerId, amount: '301.00' }), {
      customers: [{ ...customer, limitMode: 'block' }],
    });

    await pressButton('Approve');

    expect(server.getRequests(APPROVE_ROUTE)).toEqual([]);
  });

  test('opens the paywall when the subscription has expired', async () => {
    const { getCurrentRoute } = await renderCard(buildDraft({ customerId }), {
      business: { subscriptionStatus: 'expired' },
    });

    await pressButton('Approve');

    expect(getCurrentRoute().name).toBe('Paywall');
  });

  test('shows an edit', async () => {
    await renderCard(buildDraft({ customerId }));
    await pressButton('Edit');
    await pressControl('radio', 'Payment');
    await typeText('Amount', '40');

    await pressButton('Done');

    expect(screen.getByText('Balance ₪100.00 → ₪60.00')).toBeOnTheScreen();
  });

  test('warns of a cheque that is already recorded', async () => {
    await renderCard(buildDraft({ customerId, type: 'cheque', bank: 'Leumi', number: '417' }), {
      cheques: [buildChequeRow({ customerId, bank: 'Leumi', number: '000417' })],
    });

    expect(screen.getByText(/already.*₪500\.00/i)).toBeOnTheScreen();
  });
});

describe('an incomplete card of an expired subscription', () => {
  function renderExpiredCard() {
    return renderCard(buildDraft({ customerId, amount: null }), {
      business: { subscriptionStatus: 'expired' },
    });
  }

  test('has no inline field', async () => {
    await renderExpiredCard();

    expect(screen.queryByLabelText('Amount')).toBeNull();
  });

  test('opens the paywall in place of the edit sheet', async () => {
    const { getCurrentRoute } = await renderExpiredCard();

    await pressButton('Edit');

    expect(getCurrentRoute().name).toBe('Paywall');
  });
});

describe('an incomplete card', () => {
  test.each([{ customerId: null }, { type: null }, { amount: null }, { type: 'cheque' as const }])(
    'with %j cannot be approved',
    async (card) => {
      await renderCard(buildDraft({ customerId, ...card }));

      expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
    },
  );

  test('takes its missing amount on the card', async () => {
    const { server } = await renderCard(buildDraft({ customerId, amount: null }));
    await typeText('Amount', '٣٧٫٥');

    await pressButton('Approve');

    expect(server.getRequests(APPROVE_ROUTE)[0]?.body.parsed.amount).toBe('37.50');
  });

  test('explains an ambiguous amount', async () => {
    await renderCard(buildDraft({ customerId, amount: null }));
    await typeText('Amount', '18.375');

    await pressButton('Approve');

    expect(screen.getByRole('alert')).toHaveTextContent(/two decimals/);
  });

  test('asks for the cheque fields once it is a cheque', async () => {
    await renderCard(buildDraft({ type: null, amount: null }));

    await pressControl('radio', 'Cheque');

    expect(screen.getByLabelText('Cheque number')).toBeOnTheScreen();
  });

  test('offers near matches', async () => {
    await renderCard(buildDraft({}, { suggestedCustomerIds: [customerId] }));

    await pressControl('radio', 'Sam Carter');

    expect(screen.getByText('Balance ₪100.00 → ₪350.00')).toBeOnTheScreen();
  });

  test('offers a customer who was added after the message', async () => {
    await renderCard(buildDraft({ customerName: 'sam carter' }));

    expect(screen.getByRole('radio', { name: 'Sam Carter' })).not.toBeChecked();
  });

  test('shows the first balance of a new customer', async () => {
    await renderCard(buildDraft({ customerName: 'Fadi' }));

    await pressControl('radio', 'Create new');

    expect(screen.getByText('Balance ₪0.00 → ₪250.00')).toBeOnTheScreen();
  });

  test('can create its customer', async () => {
    const { server } = await renderCard(buildDraft({ customerName: 'Fadi' }));
    await pressControl('radio', 'Create new');

    await pressButton('Approve');

    expect(server.getRequests(APPROVE_ROUTE)[0]?.body).toMatchObject({
      createCustomer: true,
      parsed: { customerId: null, customerName: 'Fadi' },
    });
  });
});

describe('the card of a voice note', () => {
  test.each([
    [{ customerId: null }, /which customer/],
    [{ type: null }, /the type/],
    [{ amount: null }, /the amount/],
  ])('with %j names the field that was not heard', async (card, expectedText) => {
    await renderCard(buildDraft({ customerId, ...card }, { rawKind: 'voice' }));

    expect(screen.getByText(/^We couldn’t hear/)).toHaveTextContent(expectedText);
  });

  test("lists the suggestions in the server's order", async () => {
    const bestMatch = buildCustomerRow({ name: 'Sami Odeh' });
    const suggestedCustomerIds = [bestMatch.id, customerId];

    await renderCard(buildDraft({}, { rawKind: 'voice', suggestedCustomerIds }), {
      customers: [customer, bestMatch],
    });

    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Sami Odeh');
  });

  test('focuses the empty name of a new customer', async () => {
    await renderCard(buildDraft({ customerName: null }, { rawKind: 'voice' }));

    await pressControl('radio', 'Create new');

    expect(screen.getByLabelText('Name of the new customer')).toHaveProp('autoFocus', true);
  });
});

describe('the card of a file', () => {
  test('shows that recognition is in progress', async () => {
    await renderCard(buildDraft({}, { rawKind: 'voice', isProcessing: true }));

    expect(screen.getByText('Listening…')).toBeOnTheScreen();
  });

  test('can be filled in after a failure', async () => {
    await renderCard(buildDraft({ amount: null }, { errorCode: 'recognition_failed' }));

    await pressButton('Fill in by hand');

    expect(screen.getByLabelText('Amount')).toBeOnTheScreen();
  });

  test('opens the review of its lines', async () => {
    const draft = buildDraft({}, { rawKind: 'image', lineCount: 3 });
    const { getCurrentRoute } = await renderCard(draft);

    await pressButton('Check the lines');

    expect(getCurrentRoute()).toEqual({ name: 'ImportReview', params: { draftId: draft.id } });
  });
});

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

  test('are erased when the session ends', async () => {
    const result = await renderEditedCard();

    await syncDraftPage(result, respondWithError(401, 'unauthenticated'));

    expect(await listStoredKeys('cardEdits')).toEqual([]);
  });
});
