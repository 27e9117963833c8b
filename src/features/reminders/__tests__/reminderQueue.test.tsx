import { screen } from '@testing-library/react-native';

import {
  buildCustomerUpdate,
  buildEntryWrite,
  pressButton,
  renderScreen,
  respondWithError,
} from '@/shared/testing';

import { buildMessage, DEBTOR } from './support';
import { ReminderBell } from '../components/ReminderBell';
import { ReminderQueueScreen } from '../screens/ReminderQueueScreen';

const MESSAGE = buildMessage('You owe 100.00');
const SEND_LABEL = `Send reminder to ${DEBTOR.name}`;
const OPTIONS = {
  customers: [DEBTOR],
  routes: {
    'GET /reminders': { items: [{ customerId: DEBTOR.id }] },
    'GET /customers/{id}/reminder': MESSAGE,
    'POST /customers/{id}/reminders': { id: DEBTOR.id, revision: 2 },
  },
};

test('opens the list from a bell that has the count', async () => {
  const { getCurrentRoute } = await renderScreen(ReminderBell, OPTIONS);

  await pressButton('Monthly reminders, 1');

  expect(getCurrentRoute().name).toBe('ReminderQueue');
});

test('opens WhatsApp with one tap', async () => {
  const { services } = await renderScreen(ReminderQueueScreen, OPTIONS);

  await pressButton(SEND_LABEL);

  expect(services.links.openUrl).toHaveBeenCalledWith(MESSAGE.whatsappUrl);
});

test('opens the preview from the name', async () => {
  const { getCurrentRoute } = await renderScreen(ReminderQueueScreen, OPTIONS);

  await pressButton(/₪100\.00/);

  expect(getCurrentRoute()).toEqual({ name: 'Reminder', params: { customerId: DEBTOR.id } });
});

test.each([
  ['paid in full', buildEntryWrite(DEBTOR.id, { type: 'payment' })],
  ['was archived', buildCustomerUpdate(DEBTOR.id, { archived: true })],
])('omits a customer who %s in an unsent write', async (_change, write) => {
  await renderScreen(ReminderQueueScreen, { ...OPTIONS, writes: [write] });

  expect(await screen.findByText('No reminders to send')).toBeOnTheScreen();
});

test('says why a customer with an unsent debt cannot be reminded', async () => {
  await renderScreen(ReminderQueueScreen, { ...OPTIONS, writes: [buildEntryWrite(DEBTOR.id)] });

  expect(await screen.findByText('Changes pending sync')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SEND_LABEL })).toBeDisabled();
});

test('does not present a failed load as an empty list', async () => {
  await renderScreen(ReminderQueueScreen, {
    routes: { 'GET /reminders': respondWithError(500, 'internal_error') },
  });

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.queryByText('No reminders to send')).toBeNull();
});

test('says that sending needs a connection when offline', async () => {
  await renderScreen(ReminderQueueScreen, { ...OPTIONS, isOffline: true });

  expect(screen.getByText(/Sending needs a connection/)).toBeOnTheScreen();
});
