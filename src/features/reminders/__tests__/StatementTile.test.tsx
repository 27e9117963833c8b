import { screen, waitFor } from '@testing-library/react-native';

import { useCustomer } from '@/shared/outbox';
import {
  buildEntryWrite,
  flushUpdates,
  pressButton,
  renderScreen,
  type RenderOptions,
} from '@/shared/testing';

import { DEBTOR } from './support';
import { StatementTile } from '../components/StatementTile';

const LINK = { url: 'https://dueleaf.example/s/token' };
const REPLACE_ROUTE = 'POST /customers/{id}/statement-link';

function DebtorStatementTile() {
  const customer = useCustomer(DEBTOR.id);
  return customer && <StatementTile customer={customer} />;
}

async function openMenu(options: RenderOptions = {}) {
  const result = await renderScreen(DebtorStatementTile, {
    customers: [DEBTOR],
    routes: { 'GET /customers/{id}/statement-link': LINK, [REPLACE_ROUTE]: LINK },
    ...options,
  });
  await pressButton('Statement');
  return result;
}

test('shares the link', async () => {
  const { services } = await openMenu();

  await pressButton(/Share statement link/);

  await waitFor(() => expect(services.sharing.shareText).toHaveBeenCalledWith(LINK.url));
});

test('opens the page', async () => {
  const { services } = await openMenu();

  await pressButton(/Open statement/);

  await waitFor(() => expect(services.links.openUrl).toHaveBeenCalledWith(LINK.url));
});

test('replaces the link once confirmed', async () => {
  const { server } = await openMenu();

  await pressButton(/Replace link/);

  await waitFor(() => expect(server.getRequests(REPLACE_ROUTE)).toHaveLength(1));
});

test('keeps the link when the confirmation is cancelled', async () => {
  const { server, services } = await openMenu();
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

  await pressButton(/Replace link/);
  await waitFor(() => expect(services.dialogs.confirm).toHaveBeenCalled());
  await flushUpdates();

  expect(server.getRequests(REPLACE_ROUTE)).toEqual([]);
});

test('does not offer a recorder to replace the link', async () => {
  await openMenu({ role: 'recorder' });

  expect(screen.queryByText('Replace link')).toBeNull();
});

test.each([
  ['offline', { isOffline: true }],
  ['while the page would lack an unsent entry', { writes: [buildEntryWrite(DEBTOR.id)] }],
])('cannot share the link %s', async (_condition, options) => {
  await openMenu(options);

  expect(screen.getByRole('button', { name: /Share statement link/ })).toBeDisabled();
});

test('reports a link that failed to load', async () => {
  const { services } = await openMenu({ routes: {} });

  await pressButton(/Open statement/);

  await waitFor(() => expect(services.toast.show).toHaveBeenCalled());
});
