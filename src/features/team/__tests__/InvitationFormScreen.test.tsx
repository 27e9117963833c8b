import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderScreen, respondWithError } from '@/shared/testing';

import { InvitationFormScreen } from '../screens/InvitationFormScreen';

function renderForm(routes = {}) {
  return renderScreen(InvitationFormScreen, { routes: { 'POST /members': {}, ...routes } });
}

async function submitInvitation(contact = 'Maya@Example.com', label = 'Email address') {
  fireEvent.changeText(screen.getByLabelText('Name'), 'Maya');
  fireEvent.changeText(screen.getByLabelText(label), contact);
  await pressButton('Create invitation');
}

test('invites a local number in the country of the business', async () => {
  const { server } = await renderForm({ 'GET /capabilities': { services: ['phone_sign_in'] } });
  fireEvent.press(await screen.findByRole('radio', { name: 'WhatsApp' }));

  await submitInvitation('052-345-6789', 'WhatsApp number');

  expect(server.getRequests('POST /members')[0]?.body).toEqual({
    displayName: 'Maya',
    contact: '+972523456789',
  });
});

test('offers only email when the server has no phone sign-in', async () => {
  await renderForm();

  expect(screen.queryByText(/WhatsApp/)).toBeNull();
});

test('offers to share the new invitation', async () => {
  const { services } = await renderForm();
  await submitInvitation();

  fireEvent.press(await screen.findByText('Share invitation'));

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('maya@example.com'),
  );
});

test('says when the contact is already on the team', async () => {
  await renderForm({ 'POST /members': respondWithError(409, 'already_member') });

  await submitInvitation();

  expect(await screen.findByText(/already on your team/)).toBeOnTheScreen();
});

test('asks before discarding what was typed', async () => {
  const { services } = await renderForm();
  fireEvent.changeText(screen.getByLabelText('Name'), 'Maya');

  await pressButton('Back');

  expect(services.dialogs.confirm).toHaveBeenCalled();
});

test('closes without a question once the invitation exists', async () => {
  const { services } = await renderForm();
  await submitInvitation();

  fireEvent.press(await screen.findByText('Done'));

  expect(services.dialogs.confirm).not.toHaveBeenCalled();
});
