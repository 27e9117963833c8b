import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildEntryWrite,
  buildLedgerBody,
  flushUpdates,
  pressButton,
  renderScreen,
  respondWithError,
  type RenderOptions,
} from '@/shared/testing';

import { buildMessage, DEBTOR, LANDLINE } from './support';
import { ReminderScreen } from '../screens/ReminderScreen';

const TEXT_ROUTE = 'GET /customers/{id}/reminder';
const RECORD_ROUTE = 'POST /customers/{id}/reminders';
const MESSAGE = buildMessage('You owe 100.00');

function renderReminder({ routes, ...options }: RenderOptions = {}) {
  return renderScreen(ReminderScreen, {
    params: { customerId: DEBTOR.id },
    customers: [DEBTOR],
    routes: { [TEXT_ROUTE]: MESSAGE, [RECORD_ROUTE]: { id: DEBTOR.id, revision: 2 }, ...routes },
    ...options,
  });
}

describe('preview', () => {
  test('shows the text in the chosen tone', async () => {
    await renderReminder({
      routes: { [TEXT_ROUTE]: ({ query }) => buildMessage(`A ${query.tone} text`) },
    });

    fireEvent.press(screen.getByRole('radio', { name: 'Formal' }));

    expect(await screen.findByText(/A formal text/)).toBeOnTheScreen();
  });

  test('replaces the text when a sync changes the balance', async () => {
    const { server, syncNow } = await renderReminder();
    const customers = [{ ...DEBTOR, balance: '60.00' }];
    server.routes['GET /ledger'] = buildLedgerBody({ revision: 2, customers });
    server.routes[TEXT_ROUTE] = buildMessage('You owe 60.00');

    await syncNow();

    expect(await screen.findByText(/You owe 60/)).toBeOnTheScreen();
  });

  test('retries a text that failed to load', async () => {
    const { server } = await renderReminder({
      routes: { [TEXT_ROUTE]: respondWithError(500, 'internal_error') },
    });
    server.routes[TEXT_ROUTE] = MESSAGE;

    await pressButton('Retry');

    expect(await screen.findByText(/You owe 100/)).toBeOnTheScreen();
  });
});

describe('sending', () => {
  test('opens WhatsApp with a newly fetched text, not the previewed one', async () => {
    const { server, services } = await renderReminder();
    const currentMessage = buildMessage('You owe 60.00');
    server.routes[TEXT_ROUTE] = currentMessage;

    await pressButton('Send');

    expect(services.links.openUrl).toHaveBeenCalledWith(currentMessage.whatsappUrl);
  });

  test('sends nothing when the text cannot be fetched again', async () => {
    const { server, services } = await renderReminder();
    server.isOffline = true;

    await pressButton('Send');

    expect(services.links.openUrl).not.toHaveBeenCalled();
  });

  test('sends nothing when the text arrives after the screen was closed', async () => {
    const { server, services } = await renderReminder();
    const onRequest = jest.fn();
    server.routes[TEXT_ROUTE] = () => new Promise(onRequest);
    await pressButton('Send');
    await pressButton('Back');
    const [respond] = onRequest.mock.lastCall;

    respond(MESSAGE);
    await flushUpdates();

    expect(services.links.openUrl).not.toHaveBeenCalled();
  });

  test('records the reminder', async () => {
    const { server } = await renderReminder();

    await pressButton('Send');

    await waitFor(() => expect(server.getRequests(RECORD_ROUTE)).toHaveLength(1));
  });

  test('closes the screen', async () => {
    const { getCurrentRoute } = await renderReminder();

    await pressButton('Send');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Previous'));
  });

  test('keeps the reminder in the outbox when the request that records it fails', async () => {
    const { getWrites } = await renderReminder({
      routes: { [RECORD_ROUTE]: () => Promise.reject(new TypeError()) },
    });

    await pressButton('Send');

    expect(getWrites()).toMatchObject([{ kind: 'recordReminder', status: 'queued' }]);
  });

  test('opens an SMS with the number and the text', async () => {
    const { services } = await renderReminder();
    await pressButton('SMS or another app');

    await pressButton('SMS');

    await waitFor(() =>
      expect(services.links.openUrl).toHaveBeenCalledWith(
        expect.stringMatching(/^sms:\+972523456789[?&]body=You%20owe%20100\.00$/),
      ),
    );
  });

  test('offers SMS or another app first for a landline', async () => {
    await renderReminder({ customers: [{ ...DEBTOR, phoneE164: LANDLINE }] });

    const buttons = screen.getAllByRole('button', { name: /SMS|WhatsApp/ });

    expect(buttons[0]).toHaveAccessibleName('SMS or another app');
  });

  test('opens the share sheet when WhatsApp is not installed', async () => {
    const { services } = await renderReminder();
    jest.mocked(services.links.canOpenUrl).mockResolvedValue(false);

    await pressButton('Send');

    expect(services.sharing.shareText).toHaveBeenCalledWith(MESSAGE.text);
  });

  test('opens the share sheet for a customer with no phone number', async () => {
    const { services } = await renderReminder({
      customers: [{ ...DEBTOR, phoneE164: null }],
      routes: { [TEXT_ROUTE]: { ...MESSAGE, phoneE164: null, whatsappUrl: null } },
    });

    await pressButton('Share');

    expect(services.sharing.shareText).toHaveBeenCalledWith(MESSAGE.text);
  });

  test('records nothing when the share sheet is dismissed', async () => {
    const { server, services } = await renderReminder();
    jest.mocked(services.links.canOpenUrl).mockResolvedValue(false);
    jest.mocked(services.sharing.shareText).mockResolvedValue('dismissed');

    await pressButton('Send');

    expect(server.getRequests(RECORD_ROUTE)).toEqual([]);
  });

  test('opens the paywall when the subscription has expired', async () => {
    const { getCurrentRoute } = await renderReminder({
      business: { subscriptionStatus: 'expired' },
    });

    await pressButton('Send');

    expect(getCurrentRoute().name).toBe('Paywall');
  });
});

describe('blockers', () => {
  const writes = [buildEntryWrite(DEBTOR.id)];

  test.each<[string, RenderOptions]>([
    ['No connection', { isOffline: true }],
    ['Changes pending sync', { writes }],
    [
      'A change was not saved',
      { writes, routes: { 'POST /entries': respondWithError(409, 'limit_reached') } },
    ],
    ['Nothing owed', { customers: [{ ...DEBTOR, balance: '0.00' }] }],
    ['Nothing owed', { customers: [{ ...DEBTOR, balance: '-35.00' }] }],
  ])('shows "%s" in place of a text that can be sent', async (title, options) => {
    await renderReminder(options);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.queryByText(/You owe 100/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('ignores the unsent writes of other customers', async () => {
    await renderReminder({
      customers: [DEBTOR, { ...DEBTOR, id: 'other' }],
      writes: [buildEntryWrite('other')],
    });

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });
});

describe('monthly switch', () => {
  test('queues the change', async () => {
    const { getWrites } = await renderReminder();

    fireEvent.press(screen.getByRole('switch'));
    await flushUpdates();

    expect(getWrites()).toMatchObject([{ customerId: DEBTOR.id, changes: { autoRemind: true } }]);
  });

  test('does not block sending while its change is unsent', async () => {
    await renderReminder();

    fireEvent.press(screen.getByRole('switch'));
    await flushUpdates();

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  test('is absent for a recorder', async () => {
    await renderReminder({ role: 'recorder' });

    expect(screen.queryByRole('switch')).toBeNull();
  });
});
