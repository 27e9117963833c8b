import { screen } from '@testing-library/react-native';

import { usePreferences } from '@/shared/preferences';
import {
  buildCustomerRow,
  buildEntryRow,
  buildProfile,
  flushUpdates,
  pressButton,
  renderScreen,
} from '@/shared/testing';

import { AccountNotice } from '../components/AccountNotice';

const SAFETY_TITLE = 'Keep your books safe';

async function renderNotice(entryCount) {
  const customer = buildCustomerRow();
  const entries = Array.from({ length: entryCount }, () =>
    buildEntryRow({ customerId: customer.id }),
  );
  await renderScreen(AccountNotice, { customers: [customer], entries });
  await flushUpdates();
}

beforeEach(() => usePreferences.setState({ dismissedNoticeIds: [] }));

test.each([
  [9, 0],
  [10, 1],
])('%i entries show %i safety cards', async (entryCount, expectedCount) => {
  await renderNotice(entryCount);

  expect(screen.queryAllByText(SAFETY_TITLE)).toHaveLength(expectedCount);
});

test('the safety card can be dismissed', async () => {
  await renderNotice(10);

  await pressButton('Dismiss');

  expect(screen.queryByText(SAFETY_TITLE)).not.toBeOnTheScreen();
});

test('a way to sign in that was added elsewhere is shown', async () => {
  const contactChanges = [{ action: 'added', provider: 'google', contact: null }];

  await renderScreen(AccountNotice, { profile: { ...buildProfile(), contactChanges } });

  expect(screen.getByText(/New way to sign in: .?Google/)).toBeOnTheScreen();
});
