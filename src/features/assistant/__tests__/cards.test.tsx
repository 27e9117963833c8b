import { screen } from '@testing-library/react-native';

import {
  buildChequeRow,
  buildCustomerRow,
  buildDraft,
  buildEntryWrite,
  flushUpdates,
  pressButton,
  pressControl,
  respondWithError,
  typeText,
} from '@/shared/testing';

import {
  APPROVE_ROUTE,
  buildChoice,
  customer,
  customerId,
  ENTRY_ID,
  renderCard,
} from './renderCard';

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

    expect(getWrites()).toMatchObject([{ kind: 'undoEntry', entry: { id: ENTRY_ID } }]);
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
    await renderCard(buildDraft({}, { choices: [buildChoice('customer_id', customerId)] }));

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
    const choices = [bestMatch.id, customerId].map((id) => buildChoice('customer_id', id));

    await renderCard(buildDraft({}, { rawKind: 'voice', choices }), {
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
