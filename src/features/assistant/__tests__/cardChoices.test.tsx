import { screen } from '@testing-library/react-native';

import {
  buildChequeRow,
  buildCustomerRow,
  buildDraft,
  buildEntryWrite,
  flushUpdates,
  pressButton,
  pressControl,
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

async function pressUndo({ services }: Awaited<ReturnType<typeof renderCard>>) {
  jest.mocked(services.toast.show).mock.lastCall?.[0].action?.onPress();
  await flushUpdates();
}

describe('the choices of a card', () => {
  const amountChoices = [
    buildChoice('amount', '150.00', { calculation: '3 × 50' }),
    buildChoice('amount', '50.00'),
  ];

  test('fill the amount with one tap', async () => {
    const { server } = await renderCard(
      buildDraft({ customerId, amount: null }, { choices: amountChoices }),
    );
    await pressControl('radio', /^₪150.00, .?3 × 50/);

    await pressButton('Approve');

    expect(server.getRequests(APPROVE_ROUTE)[0]?.body.parsed.amount).toBe('150.00');
  });

  test("of dates keep the card from taking the message's day", async () => {
    const choices = ['2024-12-22', '2024-12-29'].map((day) => buildChoice('occurred_on', day));

    await renderCard(buildDraft({ customerId }, { choices }));

    expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
  });

  test('offer a return as a type', async () => {
    const { server } = await renderCard(
      buildDraft({ customerId, type: null }, { choices: [buildChoice('type', 'return')] }),
    );
    await pressControl('radio', 'Return');

    await pressButton('Approve');

    expect(server.getRequests(APPROVE_ROUTE)[0]?.body.parsed).toMatchObject({
      type: 'payment',
      category: 'return',
    });
  });

  test('show the part of the photo that they share once', async () => {
    const box = { x: 0.7, y: 0.3, width: 0.2, height: 0.1 };
    const media = {
      mediaKey: 'media-1',
      kind: 'image',
      width: 2000,
      height: 900,
      durationSeconds: null,
    } as const;
    const choices = amountChoices.map((choice) => ({ ...choice, box }));

    await renderCard(buildDraft({ customerId, amount: null }, { media, choices }), {
      routes: { 'GET /media/{id}': {} },
    });

    expect(screen.getAllByRole('img', { name: 'On the photo' })).toHaveLength(1);
  });

  test('mark an archived customer', async () => {
    await renderCard(buildDraft({ customerName: 'Yusuf' }), {
      customers: [buildCustomerRow({ name: 'Yusuf', archived: true })],
    });

    expect(screen.getByRole('radio', { name: /^Yusuf.*Archived/ })).not.toBeChecked();
  });

  test('tell two customers of one name apart', async () => {
    const customers = ['+972521111111', '+972522222222'].map((phoneE164) =>
      buildCustomerRow({ name: 'Sam', phoneE164 }),
    );

    await renderCard(buildDraft(), { customers });

    expect(screen.getByRole('radio', { name: /^Sam.*2222/ })).toBeOnTheScreen();
  });
});

test('a computed amount shows its arithmetic', async () => {
  await renderCard(buildDraft({ customerId, amount: '20.00' }, { calculation: '12 + 8' }));

  expect(screen.getByText(/12 \+ 8 = 20/)).toBeOnTheScreen();
});

test('a return that becomes a debt loses its category', async () => {
  const { server } = await renderCard(
    buildDraft({ customerId, type: 'payment', category: 'return' }),
  );
  await pressButton('Edit');
  await pressControl('radio', 'Debt');
  await pressButton('Done');

  await pressButton('Approve');

  expect(server.getRequests(APPROVE_ROUTE)[0]?.body.parsed.category).toBeNull();
});

test('a promise is approved with its date and no amount', async () => {
  const card = { customerId, type: 'promise', amount: null, dueDate: '2025-01-09' } as const;
  const { server } = await renderCard(buildDraft(card));

  await pressButton('Approve');

  expect(server.getRequests(APPROVE_ROUTE)[0]?.body.parsed).toMatchObject(card);
});

describe('a card that creates its customer', () => {
  test('shows the customers who resemble a typed name', async () => {
    await renderCard(buildDraft({ customerName: null }));
    await pressControl('radio', 'Create new');

    await typeText('Name of the new customer', 'Sam Karter');

    expect(screen.getByText('Sam Carter')).toBeOnTheScreen();
  });

  test('can be undone from its toast', async () => {
    const result = await renderCard(buildDraft({ customerName: 'Fadi' }));
    await pressControl('radio', 'Create new');
    await pressButton('Approve');

    await pressUndo(result);

    const entry = { id: ENTRY_ID, customerId: '39389cce-adad-5dcd-af65-cf320f13bed4' };
    expect(result.getWrites()).toMatchObject([{ kind: 'undoEntry', entry }]);
  });
});

describe('the card of a bounced cheque', () => {
  const cheque = buildChequeRow({ customerId, amount: '500.00' });
  const draft = buildDraft({ customerId, type: 'cheque_bounce', amount: null });

  test('adds the cheque to the balance, with no limit warning', async () => {
    await renderCard({ ...draft, chequeId: cheque.id }, { cheques: [cheque] });

    expect(screen.getByText('Balance ₪100.00 → ₪600.00')).toBeOnTheScreen();
    expect(screen.queryByText(/over the limit/)).toBeNull();
  });

  test("offers the customer's pending cheques", async () => {
    const { server } = await renderCard(draft, { cheques: [cheque] });
    await pressControl('radio', /^₪500.00/);

    await pressButton('Approve');

    expect(server.getRequests(APPROVE_ROUTE)[0]?.body.parsed.chequeId).toBe(cheque.id);
  });

  test('says so when its cheque is no longer pending', async () => {
    await renderCard({ ...draft, chequeId: cheque.id });

    expect(screen.getByText('This customer has no pending cheque.')).toBeOnTheScreen();
  });
});

test('a question shows the balance with the queued writes', async () => {
  const balanceAnswers = [{ customerName: 'Sam', customers: [customer] }];
  await renderCard(buildDraft({ customerId }), {
    writes: [buildEntryWrite(customerId)],
    routes: { 'POST /drafts': { items: [], balanceAnswers } },
  });
  await typeText('Message', 'How much does Sam owe?');

  await pressButton('Send');

  expect(await screen.findByRole('button', { name: 'Sam Carter, ₪200.00' })).toBeOnTheScreen();
});
