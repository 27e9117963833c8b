import { screen } from '@testing-library/react-native';

import { buildProfile, pressButton, renderScreen, typeText } from '@/shared/testing';

import { PaymentInstructionsScreen } from '../screens/PaymentInstructionsScreen';

const ROUTE = 'PATCH /business';

test('saves the instructions and the phone number', async () => {
  const { server } = await renderScreen(PaymentInstructionsScreen, {
    routes: { [ROUTE]: buildProfile().business },
  });
  await typeText('Payment instructions', 'Leumi 800\nAccount 12345');
  await typeText('Business phone', '04-655-0100');

  await pressButton('Save');

  expect(server.getRequests(ROUTE)[0]?.body).toEqual({
    paymentInstructions: 'Leumi 800\nAccount 12345',
    phoneE164: '+97246550100',
  });
});

test('removes instructions that were erased', async () => {
  const { server } = await renderScreen(PaymentInstructionsScreen, {
    business: { paymentInstructions: 'Cash only' },
    routes: { [ROUTE]: buildProfile().business },
  });
  await typeText('Payment instructions', '');

  await pressButton('Save');

  expect(server.getRequests(ROUTE)[0]?.body).toMatchObject({ paymentInstructions: null });
});

test('keeps what was typed when saving fails', async () => {
  await renderScreen(PaymentInstructionsScreen, { isOffline: true });
  await typeText('Payment instructions', 'Leumi 800');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Leumi 800')).toBeOnTheScreen();
});
