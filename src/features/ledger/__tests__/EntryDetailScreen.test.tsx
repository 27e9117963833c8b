import { screen } from '@testing-library/react-native';

import { parseEntry } from '@/shared/outbox';
import {
  buildCustomerRow,
  buildEntryRow,
  buildEntryWrite,
  pressButton,
  renderScreen,
} from '@/shared/testing';

import { EntryDetailScreen } from '../screens/EntryDetailScreen';

const ENTRY = buildEntryRow({ note: '40 bags of cement' });
const CUSTOMER = buildCustomerRow({ id: ENTRY.customerId, balance: '300.00' });

function renderEntry(options = {}) {
  return renderScreen(EntryDetailScreen, {
    customers: [CUSTOMER],
    entries: [ENTRY],
    params: { entryId: ENTRY.id },
    ...options,
  });
}

test('the balance after an entry leaves out the later ones', async () => {
  await renderEntry({
    entries: [ENTRY, buildEntryRow({ type: 'payment', amount: '75.00' })],
    isOffline: true,
  });

  expect(screen.getByText('₪375.00')).toBeOnTheScreen();
});

test('an entry that was synced late shows when it was recorded', async () => {
  await renderEntry({
    entries: [{ ...ENTRY, recordedAt: '2027-01-09T08:00:00Z', createdAt: '2027-01-11T12:00:00Z' }],
  });

  expect(screen.getByText('9 Jan 2027, 10:00')).toBeOnTheScreen();
});

test('Undo states the resulting balance before it acts', async () => {
  const { services } = await renderEntry();

  await pressButton('Undo');

  expect(services.dialogs.confirm).toHaveBeenCalledWith(
    expect.objectContaining({ message: 'The balance of Samir Mansour will be ₪200.00.' }),
  );
});

test('a confirmed undo shows before it is synced', async () => {
  await renderEntry();

  await pressButton('Undo');

  expect(await screen.findByText('Undone')).toBeOnTheScreen();
});

test('a cancelled undo queues nothing', async () => {
  const { getWrites, services } = await renderEntry();
  jest.mocked(services.dialogs.confirm).mockResolvedValue(false);

  await pressButton('Undo');

  expect(getWrites()).toEqual([]);
});

test('Correct opens the form with the entry', async () => {
  const { getCurrentRoute } = await renderEntry();

  await pressButton('Correct');

  expect(getCurrentRoute()).toMatchObject({
    name: 'QuickEntry',
    params: { correctedEntry: { id: ENTRY.id } },
  });
});

test('a corrected entry shows its replacement, and then its earlier values', async () => {
  const fields = buildEntryWrite(CUSTOMER.id, { note: '4 bags of cement' });

  await renderEntry({ writes: [{ ...fields, kind: 'correctEntry', entry: parseEntry(ENTRY) }] });

  const texts = screen.getAllByText(/cement|Earlier values/).map((text) => text.props.children);
  expect(texts).toEqual(['4 bags of cement', 'Earlier values', '40 bags of cement']);
});

test('a write-off has no receipt', async () => {
  await renderEntry({ entries: [{ ...ENTRY, type: 'payment', category: 'write_off' }] });

  expect(screen.queryByText(/receipt/i)).toBeNull();
});

test("a recorder is told who can change another member's entry", async () => {
  await renderEntry({ role: 'recorder' });

  expect(screen.getByText(/ask the owner/)).toBeOnTheScreen();
});

test('a queued entry opens offline', async () => {
  const write = buildEntryWrite(CUSTOMER.id, { note: 'Rebar' });

  await renderEntry({ isOffline: true, writes: [write], params: { entryId: write.clientId } });

  expect(screen.getByText('Rebar')).toBeOnTheScreen();
});

test('an unknown entry gets an explanation', async () => {
  await renderEntry({ entries: [] });

  expect(screen.getByText('This entry is not in the ledger')).toBeOnTheScreen();
});

test.each(['Undo', 'Correct'])(
  '%s opens the paywall when the subscription has expired',
  async (name) => {
    const { getCurrentRoute } = await renderEntry({ business: { subscriptionStatus: 'expired' } });

    await pressButton(name);

    expect(getCurrentRoute().name).toBe('Paywall');
  },
);
