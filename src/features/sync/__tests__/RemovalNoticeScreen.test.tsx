import { screen } from '@testing-library/react-native';

import { useSession } from '@/shared/session';
import {
  buildAttachment,
  buildCustomerRow,
  buildEntryWrite,
  buildProfile,
  buildStoredEdits,
  buildStoredUpload,
  flushUpdates,
  pressButton,
  renderScreen,
  respondWithError,
} from '@/shared/testing';

import { RemovalNoticeScreen } from '..';

const TITLE = 'You no longer have access to Haddad Supplies';
const customer = buildCustomerRow({ name: 'Samir Mansour' });
const debt = buildEntryWrite(customer.id, { amount: 250_00, note: 'Cement' });

function NoticeWhenRemoved() {
  const { endedMembership } = useSession();
  return endedMembership && <RemovalNoticeScreen membership={endedMembership} />;
}

async function removeMember(writes, storedValues = {}) {
  const app = await renderScreen(NoticeWhenRemoved, {
    customers: [customer],
    writes,
    storedValues,
    needsMember: false,
  });
  Object.assign(app.server.routes, {
    'GET /me': { ...buildProfile(), member: null, business: null },
    'GET /ledger': respondWithError(403, 'membership_required'),
    'POST /entries': respondWithError(403, 'membership_required'),
  });
  await app.syncNow();
  await flushUpdates();
  return app;
}

test('names the business', async () => {
  await removeMember([debt]);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('lists the unsent writes', async () => {
  await removeMember([debt]);

  expect(screen.getByText('Samir Mansour')).toBeOnTheScreen();
});

test('shares the unsent writes as text', async () => {
  const { services } = await removeMember([debt]);

  await pressButton('Share the list');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Samir Mansour · Debt · ₪250.00 · 8 Jan 2027 · Cement',
  );
});

test('offers no list when everything was sent', async () => {
  await removeMember([]);

  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test('Continue closes the notice', async () => {
  await removeMember([debt]);

  await pressButton('Continue');

  expect(screen.queryByText(TITLE)).toBeNull();
});

describe('with unsent uploads and edits', () => {
  const storedValues = {
    ...buildStoredUpload(buildAttachment(debt)),
    ...buildStoredUpload({ kind: 'text', text: 'Nour paid 40' }),
    ...buildStoredEdits('cardEdits/draft-1', { amount: '40' }),
  };

  test('counts them with the writes', async () => {
    await removeMember([debt], storedValues);

    expect(screen.getByText('4 changes were not sent')).toBeOnTheScreen();
  });

  test('shares the text of a message', async () => {
    const { services } = await removeMember([], storedValues);

    await pressButton('Share the list');

    expect(services.sharing.shareText).toHaveBeenCalledWith('Nour paid 40');
  });
});
