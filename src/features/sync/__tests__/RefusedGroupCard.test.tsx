import { screen } from '@testing-library/react-native';

import {
  buildAttachment,
  buildCustomerRow,
  buildCustomerUpdate,
  buildEntryWrite,
  buildStoredUpload,
  buildUndoWrite,
  pressButton,
  renderScreen,
  respondWithError,
} from '@/shared/testing';

import { SyncScreen } from '..';

const customer = buildCustomerRow({
  name: 'Samir Mansour',
  balance: '900.00',
  limitAmount: '1000.00',
  limitMode: 'block',
});
const debt = buildEntryWrite(customer.id, { amount: 250_00, note: 'Cement' });

function renderRefusal(write, code, options = {}) {
  const refusal = respondWithError(409, code);
  return renderScreen(SyncScreen, {
    customers: [customer],
    writes: [write],
    routes: {
      'POST /entries': refusal,
      'POST /entries/{id}/undo': refusal,
      'PATCH /customers/{id}': refusal,
    },
    role: 'recorder',
    ...options,
  });
}

function hasRetryButton() {
  return screen.queryByRole('button', { name: 'Retry' }) !== null;
}

test('an entry shows its note', async () => {
  await renderRefusal(debt, 'limit_reached');

  expect(screen.getByText(/Cement/)).toBeOnTheScreen();
});

test('an edit shows the changed values', async () => {
  const update = buildCustomerUpdate(customer.id, { name: 'Sam', limitAmount: 2000_00 });

  await renderRefusal(update, 'owner_required');

  expect(screen.getByText(/Sam .*₪2,000\.00/)).toBeOnTheScreen();
});

test('a debt over the limit names the limit and the excess', async () => {
  await renderRefusal(debt, 'limit_reached');

  expect(screen.getByText(/₪150\.00 over the limit of ₪1,000\.00/)).toBeOnTheScreen();
});

test.each([
  ['750.01', false],
  ['750.00', true],
])('at a balance of %s, a debt of 250 has hasRetryButton=%s', async (balance, expected) => {
  await renderRefusal(debt, 'limit_reached', { customers: [{ ...customer, balance }] });

  expect(hasRetryButton()).toBe(expected);
});

test("a recorder's late undo gives the 24-hour rule", async () => {
  await renderRefusal(buildUndoWrite(debt), 'owner_required');

  expect(screen.getByText(/within 24 hours/)).toBeOnTheScreen();
});

test.each([
  ['owner_required', false],
  ['validation_failed', false],
  ['already_undone', false],
  ['cheque_not_pending', false],
  ['client_id_reused', false],
  ['code_of_a_newer_server', true],
])('%s has hasRetryButton=%s', async (code, expected) => {
  await renderRefusal(buildUndoWrite(debt), code);

  expect(hasRetryButton()).toBe(expected);
});

describe('with a photo', () => {
  const storedValues = buildStoredUpload(buildAttachment(debt));

  test('the photo is shown on the card alone', async () => {
    await renderRefusal(debt, 'limit_reached', { storedValues });

    expect(screen.getAllByRole('button', { name: 'Open the photo' })).toHaveLength(1);
  });

  test('Dismiss leaves nothing to send', async () => {
    await renderRefusal(debt, 'limit_reached', { storedValues });

    await pressButton('Dismiss');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});
