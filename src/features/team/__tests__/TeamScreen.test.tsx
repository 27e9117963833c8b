import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderScreen, type RenderOptions } from '@/shared/testing';

import { TeamScreen } from '../screens/TeamScreen';

const OWNER = { id: '1', displayName: 'Rami', role: 'owner', status: 'active' };
const INVITEE = {
  id: '2',
  displayName: 'Maya',
  role: 'recorder',
  status: 'invited',
  invitedContact: 'maya@example.com',
};
const RECORDER = { id: '3', displayName: 'Omar', role: 'recorder', status: 'active' };

function renderTeam(options: RenderOptions = {}) {
  let items = [RECORDER, INVITEE, OWNER];
  return renderScreen(TeamScreen, {
    routes: {
      'GET /members': () => ({ items, nextCursor: null }),
      'DELETE /members/{id}': ({ route }) => {
        items = items.filter(({ id }) => !route.endsWith(id));
      },
    },
    ...options,
  });
}

async function chooseAction(name: string, action: string) {
  fireEvent.press(await screen.findByText(name));
  await pressButton(action);
}

test('lists the owner, the recorders, then the invitations', async () => {
  await renderTeam();

  const texts = await screen.findAllByText(/^(Rami|Omar|Maya|Waiting to join)$/);
  expect(texts.map((text) => text.props.children)).toEqual([
    'Rami',
    'Omar',
    'Waiting to join',
    'Maya',
  ]);
});

test('offers no action on the owner', async () => {
  await renderTeam();

  await screen.findByText('Rami');
  expect(screen.queryByRole('button', { name: /Rami/ })).toBeNull();
});

test.each([
  ['Omar', 'Remove from team'],
  ['Maya', 'Cancel invitation'],
])('drops %s from the list after "%s"', async (name, action) => {
  await renderTeam();

  await chooseAction(name, action);

  await waitFor(() => expect(screen.queryAllByText(name).length).toBe(0));
});

test('removes nobody when the confirmation is declined', async () => {
  const { server, services } = await renderTeam();
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

  await chooseAction('Omar', 'Remove from team');

  await waitFor(() => expect(services.dialogs.confirm).toHaveBeenCalled());
  expect(server.getRequests('DELETE /members/{id}')).toEqual([]);
});

test('alerts the owner when a removal fails', async () => {
  const { server, services } = await renderTeam();
  await screen.findByText('Omar');
  server.isOffline = true;

  await chooseAction('Omar', 'Remove from team');

  await waitFor(() =>
    expect(services.dialogs.alert).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Omar was not removed' }),
    ),
  );
});

test('shares an invitation that names the business and the contact', async () => {
  const { services } = await renderTeam();

  await chooseAction('Maya', 'Share invitation');

  await waitFor(() =>
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Maya.*Haddad Supplies.*maya@example\.com/s),
    ),
  );
});

test.each([
  ['active', 'InvitationForm'],
  ['expired', 'Paywall'],
] as const)('with an %s subscription, inviting opens %s', async (subscriptionStatus, expected) => {
  const { getCurrentRoute } = await renderTeam({ business: { subscriptionStatus } });

  await pressButton('Invite a recorder');

  expect(getCurrentRoute().name).toBe(expected);
});

test('says that changes need a connection when offline', async () => {
  await renderTeam({ isOffline: true });

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});
