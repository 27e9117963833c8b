import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays, getToday } from '@/shared/lib/dates';
import {
  buildChequeRow,
  buildChequeWrite,
  buildCustomerRow,
  pressButton,
  pressControl,
  renderScreen,
  typeText,
  type RenderOptions,
} from '@/shared/testing';

import { ChequesScreen } from '../screens/ChequesScreen';

const TODAY = getToday('Asia/Jerusalem');
const CUSTOMER = buildCustomerRow({ balance: '100.00' });
const CHEQUE = buildChequeRow({ customerId: CUSTOMER.id, amount: '200.00', dueDate: TODAY });
const LATER = buildChequeRow({
  customerId: CUSTOMER.id,
  number: '900',
  dueDate: addDays(TODAY, 3),
});
const CLEARED = buildChequeRow({
  customerId: CUSTOMER.id,
  number: '555',
  status: 'cleared',
  settledOn: '2026-11-03',
});

function renderCheques(options: RenderOptions = {}) {
  return renderScreen(ChequesScreen, { customers: [CUSTOMER], cheques: [CHEQUE], ...options });
}

async function searchCheques(text: string) {
  await pressButton('Search cheques');
  await typeText('Customer, bank or number', text);
}

test('an empty list says what to do next', async () => {
  await renderCheques({ cheques: [] });

  expect(screen.getByText(/^Record a post-dated cheque/)).toBeOnTheScreen();
});

test('pending cheques are grouped by due date', async () => {
  await renderCheques({
    cheques: [CHEQUE, LATER],
  });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Cheques', 'Due', 'Next 7 days']);
});

test('a queued cheque is listed as pending sync', async () => {
  await renderCheques({ cheques: [], writes: [buildChequeWrite(CUSTOMER.id)] });

  expect(screen.getByText('Pending sync')).toBeOnTheScreen();
});

test('a row opens its cheque', async () => {
  const { getCurrentRoute } = await renderCheques();

  await pressButton(/Samir Mansour/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'ChequeDetail',
    params: { chequeId: CHEQUE.id },
  });
});

test('only a due cheque has the two large buttons', async () => {
  await renderCheques({ cheques: [CHEQUE, LATER] });

  expect(screen.getByRole('button', { name: /^Mark cleared/ })).toHaveAccessibleName(/000417/);
});

test('clearing first states the effect on the balance', async () => {
  const { services } = await renderCheques();

  await pressButton(/^Mark cleared/);

  expect(services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: expect.stringContaining('Samir Mansour stays ₪100.00') }),
  );
});

test('a declined confirmation queues nothing', async () => {
  const { services, getWrites } = await renderCheques();
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

  await pressButton(/^Mark cleared/);

  expect(getWrites()).toEqual([]);
});

test('a double tap clears a cheque once', async () => {
  const { getWrites } = await renderCheques();
  fireEvent.press(screen.getByRole('button', { name: /^Mark cleared/ }));

  await pressButton(/^Mark cleared/);

  expect(getWrites()).toMatchObject([{ kind: 'clearCheque', occurredOn: TODAY }]);
});

test('a cheque cleared offline moves to the Cleared tab', async () => {
  await renderCheques({ isOffline: true });
  await pressButton(/^Mark cleared/);

  await pressControl('radio', 'Cleared');

  expect(await screen.findByText('Arab Bank · 000417')).toBeOnTheScreen();
});

test.each([/^Mark cleared/, /^Mark bounced/, 'Add cheque'])(
  '%s opens the paywall when expired',
  async (button) => {
    const { getCurrentRoute } = await renderCheques({
      business: { subscriptionStatus: 'expired' },
    });

    await pressButton(button);

    expect(getCurrentRoute().name).toBe('Paywall');
  },
);

test('a search without a result names the query', async () => {
  await renderCheques();

  await searchCheques('Leumi');

  expect(screen.getByText('No cheque matches “Leumi”')).toBeOnTheScreen();
});

test('a search finds a settled cheque offline', async () => {
  await renderCheques({ cheques: [CLEARED], isOffline: true });
  await pressControl('radio', 'Cleared');

  await searchCheques('555');

  expect(await screen.findByText('Arab Bank · 555')).toBeOnTheScreen();
});

test('a ledger that never loaded shows the failure instead of skeletons', async () => {
  await renderCheques({ routes: { 'GET /ledger': () => new Response(null, { status: 502 }) } });

  expect(await screen.findByText('The ledger could not be loaded')).toBeOnTheScreen();
});

test('both records of one cheque are marked as possible duplicates', async () => {
  await renderCheques({
    cheques: [CHEQUE, LATER, { ...CHEQUE, id: 'copy', bank: 'Arab', number: '417' }],
  });

  expect(await screen.findAllByText('Possible duplicate')).toHaveLength(2);
});

test('a bounced cheque without a replacement says so', async () => {
  await renderCheques({ cheques: [{ ...CLEARED, status: 'bounced' }] });

  await pressControl('radio', 'Bounced');

  expect(await screen.findByText('Not replaced')).toBeOnTheScreen();
});

describe('locations', () => {
  const cheques = [CHEQUE, { ...LATER, location: 'deposited' } as const];

  test('are not listed while every cheque is in hand', async () => {
    await renderCheques();

    expect(screen.queryByText(/^In hand/)).toBeNull();
  });

  test('each have a total', async () => {
    await renderCheques({ cheques });

    expect(screen.getByRole('checkbox', { name: 'Deposited · 1, ₪500.00' })).toBeOnTheScreen();
  });

  test('filter the list', async () => {
    await renderCheques({ cheques });

    await pressControl('checkbox', /^Deposited/);

    expect(screen.getByText(/^Arab Bank/)).toHaveTextContent(/900/);
  });
});

describe("a row's menu", () => {
  const cheque = { ...CHEQUE, dueDate: '2030-01-31' };

  async function chooseAction(name: string | RegExp) {
    const result = await renderCheques({ cheques: [cheque], isOffline: true });
    await pressButton(/^More actions/);
    await pressButton(name);
    return result;
  }

  async function pickDueDate(date: string) {
    const result = await chooseAction('Change due date');
    const DatePicker = result.services.DatePicker as jest.Mock;
    await waitFor(() => expect(DatePicker).toHaveBeenCalled());
    await act(async () => DatePicker.mock.lastCall[0].onSelect(date));
    return result;
  }

  test('postpones by a month', async () => {
    const { getWrites } = await chooseAction(/Postpone by a month/);

    await waitFor(() =>
      expect(getWrites()).toMatchObject([{ changes: { dueDate: '2030-02-28' } }]),
    );
  });

  test('marks a cheque with a later date as postponed', async () => {
    await pickDueDate('2030-02-10');

    expect(await screen.findByText('Postponed')).toBeOnTheScreen();
  });

  test('refuses a due date in 2207', async () => {
    const { services } = await pickDueDate('2207-01-31');

    expect(services.dialogs.alert).toHaveBeenCalledWith(
      expect.objectContaining({ message: expect.stringMatching(/^Check the year/) }),
    );
  });

  test('deposits a cheque with a toast that can undo it', async () => {
    const { services, getWrites } = await chooseAction('Mark deposited');
    await screen.findByText('Deposited');

    await act(async () => jest.mocked(services.toast.show).mock.lastCall?.[0].action?.onPress());

    await waitFor(() =>
      expect(getWrites()).toMatchObject([
        { changes: { location: 'deposited' } },
        { changes: { location: 'in_hand' } },
      ]),
    );
  });
});

describe('a selection', () => {
  async function selectTwoCheques(secondCheque = LATER) {
    const cheques = [CHEQUE, secondCheque, { ...LATER, id: 'unselected', number: '901' }];
    const result = await renderCheques({ cheques, isOffline: true });
    await pressButton('Select cheques');
    await pressControl('checkbox', 'Select all: Due');
    await pressControl('checkbox', 'Cheque 900');
    return result;
  }

  test('has a total', async () => {
    await selectTwoCheques();

    expect(screen.getByText('₪700.00')).toBeOnTheScreen();
  });

  test.each([
    ['Mark cleared', 'clearCheque'],
    ['Mark deposited', 'updateCheque'],
  ])('takes the step "%s" together', async (buttonName, kind) => {
    const { getWrites } = await selectTwoCheques();

    await pressButton(buttonName);

    expect(getWrites()).toMatchObject([
      { kind, cheque: { id: expect.not.stringMatching('unselected') } },
      { kind, cheque: { id: expect.not.stringMatching('unselected') } },
    ]);
  });

  test('does not deposit a cheque that was passed on', async () => {
    const { getWrites } = await selectTwoCheques({ ...LATER, location: 'endorsed' });

    await pressButton('Mark deposited');

    expect(getWrites()).toMatchObject([{ cheque: { id: CHEQUE.id } }]);
  });
});
