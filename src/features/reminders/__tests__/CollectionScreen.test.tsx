import { screen, waitFor } from '@testing-library/react-native';

import {
  buildCustomerUpdate,
  buildEntryWrite,
  pressButton,
  renderScreen,
  respondWithError,
  type RenderOptions,
} from '@/shared/testing';

import { buildMessage, DEBTOR, LANDLINE } from './support';
import { ReminderBell } from '../components/ReminderBell';
import { CollectionScreen } from '../screens/CollectionScreen';

const TEXT_ROUTE = 'GET /customers/{id}/reminder';
const MESSAGE = buildMessage('You owe 100.00');
const SEND_LABEL = `Send reminder to ${DEBTOR.name}`;
const EMPTY_LIST = { 'GET /reminders': { items: [], unpaidCheques: [] } };
const OPTIONS = {
  customers: [{ ...DEBTOR, autoRemind: true }],
  routes: {
    'GET /reminders': { items: [{ customerId: DEBTOR.id }], unpaidCheques: [] },
    [TEXT_ROUTE]: MESSAGE,
  },
};

function renderCollection({ routes, ...options }: RenderOptions = {}) {
  return renderScreen(CollectionScreen, {
    ...OPTIONS,
    routes: { ...OPTIONS.routes, ...routes },
    ...options,
  });
}

describe('the list', () => {
  test('opens from a bell that has the count', async () => {
    const { getCurrentRoute } = await renderScreen(ReminderBell, OPTIONS);

    await pressButton('To collect, 1');

    expect(getCurrentRoute().name).toBe('Collection');
  });

  test('opens the preview from the name', async () => {
    const { getCurrentRoute } = await renderCollection();

    await pressButton(/₪100\.00/);

    expect(getCurrentRoute()).toEqual({ name: 'Reminder', params: { customerId: DEBTOR.id } });
  });

  test.each([
    ['paid in full', buildEntryWrite(DEBTOR.id, { type: 'payment' })],
    ['was archived', buildCustomerUpdate(DEBTOR.id, { archived: true })],
  ])('omits a customer who %s in an unsent write', async (_change, write) => {
    await renderCollection({ writes: [write] });

    expect(await screen.findByText('Nobody to ask today')).toBeOnTheScreen();
  });

  test('does not present a failed load as an empty list', async () => {
    await renderCollection({
      routes: { 'GET /reminders': respondWithError(500, 'internal_error') },
    });

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.queryByText('Nobody to ask today')).toBeNull();
  });

  test('has missed promises offline, and says that sending needs a connection', async () => {
    const customers = [{ ...DEBTOR, promisedPaymentDate: '2020-01-01' }];

    await renderCollection({ customers, isOffline: true });

    expect(screen.getByText(/Promise missed by/)).toBeOnTheScreen();
    expect(screen.getByText(/Sending needs a connection/)).toBeOnTheScreen();
  });
});

describe('sending', () => {
  const recentReminder = { memberId: 'other', memberName: 'Rana', sentAt: '2027-03-15T08:05:00Z' };

  test('opens WhatsApp with one tap', async () => {
    const { services } = await renderCollection();

    await pressButton(SEND_LABEL);

    expect(services.links.openUrl).toHaveBeenCalledWith(MESSAGE.whatsappUrl);
  });

  test('opens the share sheet for a landline', async () => {
    const routes = { [TEXT_ROUTE]: { ...MESSAGE, phoneE164: LANDLINE } };
    const { services } = await renderCollection({ routes });

    await pressButton(SEND_LABEL);

    expect(services.sharing.shareText).toHaveBeenCalledWith(MESSAGE.text);
  });

  test('takes the customer off the list before the server has recorded the reminder', async () => {
    await renderCollection();

    await pressButton(SEND_LABEL);

    expect(await screen.findByText('All done for today')).toBeOnTheScreen();
  });

  test('names the member who already reminded, and sends nothing unless confirmed', async () => {
    const routes = { [TEXT_ROUTE]: { ...MESSAGE, recentReminder } };
    const { services } = await renderCollection({ routes });
    jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

    await pressButton(SEND_LABEL);

    expect(services.dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ title: `Rana already reminded ${DEBTOR.name}` }),
    );
    expect(services.links.openUrl).not.toHaveBeenCalled();
  });

  test('sends a second reminder once confirmed', async () => {
    const routes = { [TEXT_ROUTE]: { ...MESSAGE, recentReminder } };
    const { services } = await renderCollection({ routes });

    await pressButton(SEND_LABEL);

    await waitFor(() => expect(services.links.openUrl).toHaveBeenCalled());
  });

  test('says why a customer with an unsent debt cannot be reminded', async () => {
    await renderCollection({ writes: [buildEntryWrite(DEBTOR.id)] });

    expect(await screen.findByText('Changes pending sync')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: SEND_LABEL })).toBeDisabled();
  });
});

describe('setting up', () => {
  test('turns on every debtor’s reminder with one write', async () => {
    const { getWrites } = await renderCollection({ customers: [DEBTOR], routes: EMPTY_LIST });

    await pressButton('Remind everyone who owes');

    expect(getWrites()).toMatchObject([{ kind: 'enableAllReminders' }]);
    expect(screen.queryByText('Remind everyone who owes')).toBeNull();
  });

  test('does not offer that to a recorder', async () => {
    await renderCollection({ customers: [DEBTOR], routes: EMPTY_LIST, role: 'recorder' });

    expect(screen.queryByText('Remind everyone who owes')).toBeNull();
  });

  test('leads to the debtors who have no phone number', async () => {
    const { getCurrentRoute } = await renderCollection({
      customers: [
        { ...DEBTOR, phoneE164: null },
        { ...DEBTOR, id: 'settled', phoneE164: null, balance: '0.00' },
      ],
      routes: EMPTY_LIST,
    });
    await screen.findByText('1 debtor has no phone number');

    await pressButton('Add');

    expect(getCurrentRoute().name).toBe('MissingPhones');
  });
});
