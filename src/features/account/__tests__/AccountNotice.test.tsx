import { useNavigation } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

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

async function renderNotice(entryCount, otherCustomers = []) {
  const onRender = jest.fn();
  function TestedScreen() {
    onRender(useNavigation());
    return <AccountNotice />;
  }
  const customer = buildCustomerRow({ name: 'Sam' });
  const entries = Array.from({ length: entryCount }, () =>
    buildEntryRow({ customerId: customer.id }),
  );
  await renderScreen(TestedScreen, { customers: [customer, ...otherCustomers], entries });
  await flushUpdates();
  return onRender.mock.lastCall[0];
}

function leaveAndReturn(navigation) {
  act(() => navigation.push('Previous'));
  act(() => navigation.popTo('Tested'));
}

beforeEach(() => usePreferences.setState({ dismissedNoticeIds: [] }));

test.each([
  [9, 0],
  [10, 1],
])('%i entries show %i safety cards', async (entryCount, expectedCount) => {
  leaveAndReturn(await renderNotice(entryCount));

  expect(screen.queryAllByText(SAFETY_TITLE)).toHaveLength(expectedCount);
});

test('the safety card does not appear while its screen is in use', async () => {
  await renderNotice(10);

  expect(screen.queryByText(SAFETY_TITLE)).not.toBeOnTheScreen();
});

test('the safety card waits for an offer to merge', async () => {
  const duplicate = buildCustomerRow({ name: 'Sam', createdAt: new Date().toISOString() });

  leaveAndReturn(await renderNotice(10, [duplicate]));

  expect(screen.queryByText(SAFETY_TITLE)).not.toBeOnTheScreen();
});

test('the safety card can be dismissed', async () => {
  leaveAndReturn(await renderNotice(10));

  await pressButton('Dismiss');

  expect(screen.queryByText(SAFETY_TITLE)).not.toBeOnTheScreen();
});

test('a way to sign in that was added elsewhere is shown', async () => {
  const contactChanges = [{ action: 'added', provider: 'google', contact: null }];

  await renderScreen(AccountNotice, { profile: { ...buildProfile(), contactChanges } });

  expect(screen.getByText(/New way to sign in: .?Google/)).toBeOnTheScreen();
});
