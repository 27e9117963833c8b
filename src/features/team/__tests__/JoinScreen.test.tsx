import { screen } from '@testing-library/react-native';

import type { Profile } from '@/shared/session';
import { buildProfile, pressButton, renderScreen, respondWithError } from '@/shared/testing';

import { JoinScreen } from '../screens/JoinScreen';

const UNINVITED_PROFILE = {
  ...buildProfile(),
  contact: 'maya@example.com',
  member: null,
  business: null,
};
const INVITED_PROFILE = {
  ...UNINVITED_PROFILE,
  invitations: [
    { id: '1', businessName: 'Nur Hardware' },
    { id: '2', businessName: 'Haddad Supplies' },
  ],
};

function renderJoin(profile: Profile) {
  return renderScreen(JoinScreen, { profile });
}

test('joins the chosen business', async () => {
  const { server, getProfile } = await renderJoin(INVITED_PROFILE);
  server.routes['POST /invitations/2/accept'] = () => {
    server.routes['GET /me'] = buildProfile({ role: 'recorder' });
  };

  await pressButton('Join Haddad Supplies');

  expect(getProfile()?.member?.role).toBe('recorder');
});

test('replaces a cancelled invitation with an explanation', async () => {
  const { server } = await renderJoin(INVITED_PROFILE);
  server.routes['POST /invitations/1/accept'] = respondWithError(404, 'not_found');
  server.routes['GET /me'] = UNINVITED_PROFILE;

  await pressButton('Join Nur Hardware');

  expect(await screen.findByText(/cancelled this invitation/)).toBeOnTheScreen();
  expect(screen.queryByText('Nur Hardware')).toBeNull();
});

test('lets an invitee set up a business instead', async () => {
  const { getCurrentRoute } = await renderJoin(INVITED_PROFILE);

  await pressButton('Set up my own business');

  expect(getCurrentRoute().name).toBe('BusinessSetup');
});

test('tells an uninvited user which contact the owner has to invite', async () => {
  await renderJoin(UNINVITED_PROFILE);

  expect(screen.getByText(/Ask the owner.*maya@example\.com/)).toBeOnTheScreen();
});

test('tells a user with no verified contact to sign in another way', async () => {
  await renderJoin({ ...UNINVITED_PROFILE, contact: null });

  expect(screen.getByText(/Sign out, then sign in with the email/)).toBeOnTheScreen();
});

test('finds an invitation that was made after sign-in', async () => {
  const { server } = await renderJoin(UNINVITED_PROFILE);
  server.routes['GET /me'] = INVITED_PROFILE;

  await pressButton('Check again');

  expect(await screen.findByText('Nur Hardware')).toBeOnTheScreen();
});

test('says that the user has joined when only the profile cannot be fetched', async () => {
  const { server } = await renderJoin(INVITED_PROFILE);
  server.routes['POST /invitations/2/accept'] = () => undefined;
  server.routes['GET /me'] = respondWithError(503, 'service_unavailable');

  await pressButton(/Join .*Haddad/);

  expect(await screen.findByText(/You have joined/)).toBeOnTheScreen();
});
