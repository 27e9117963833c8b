import { LEDGER_QUERY_KEY } from '@/shared/api';
import { buildEntryWrite } from '@/shared/testing/builders';
import { NETWORK_FAULTS, startDevice, TestDevice } from '@/shared/testing/simulation/testDevice';

async function startWithQueuedDebts() {
  const setup = await startDevice();
  setup.device.fault = NETWORK_FAULTS.lostRequest;
  await setup.device.record(...[1, 2, 3].map(() => buildEntryWrite(setup.customerId)));
  setup.device.queryClient.setQueryData([LEDGER_QUERY_KEY, 'activity'], ['row']);
  await setup.device.fireTimeouts();
  setup.device.fault = NETWORK_FAULTS.none;
  return setup;
}

function listKeys(device, text = '') {
  return [...device.store.values.keys()].filter((key) => key.includes(text));
}

test('signing in shows the ledger after two requests', async () => {
  const { server, customerId } = await startDevice();
  const device = new TestDevice(server);
  device.fault = (forward) =>
    device.network.getRequests().length <= 2 ? forward() : NETWORK_FAULTS.lostRequest();

  await device.signIn();

  expect(device.getBalance(customerId)).toBe(0);
});

test('a second sign-in that cannot be stored leaves no closed ledger on screen', async () => {
  const { device } = await startDevice();
  jest.spyOn(device.store, 'multiSet').mockRejectedValue(new Error('disk is full'));

  await device.signIn().catch(() => undefined);

  expect(device.session.state.getState()).toMatchObject({ profile: null, ledger: null });
});

test('the token is kept out of unencrypted storage', async () => {
  const { device } = await startDevice();

  expect([...device.store.values.values()].join()).not.toContain('token-1');
});

test('a token that the keychain kept through a reinstall does not sign in', async () => {
  const { device } = await startDevice();
  device.store.values.clear();

  await device.restart();

  expect(device.session.state.getState()).toMatchObject({ isRestored: true, profile: null });
});

test('an unreadable profile is fetched again', async () => {
  const { device } = await startDevice();
  device.store.values.set('session/profile', '{');

  await device.restart();

  expect(device.session.state.getState().profile.userId).toBe('owner');
});

test("a captive portal's JSON does not replace the profile", async () => {
  const { device } = await startDevice();
  const { profile } = device.session.state.getState();
  device.fault = NETWORK_FAULTS.captivePortalJson;

  await device.session.refreshInBackground();

  expect(device.session.state.getState().profile).toBe(profile);
});

test('a slow profile does not replace one that was requested later', async () => {
  const { device } = await startDevice();
  const { profile } = device.session.state.getState();
  device.fault = async () => {
    device.fault = NETWORK_FAULTS.none;
    await device.session.refreshProfile();
    return { ...profile, member: null, business: null };
  };

  await device.session.refreshProfile();

  expect(device.session.state.getState().profile).toBe(profile);
});

test('a 402 brings in the expired status, which is kept offline', async () => {
  const { server, device, customerId } = await startDevice();
  server.isExpired = true;
  await device.record(buildEntryWrite(customerId));
  device.fault = NETWORK_FAULTS.lostRequest;

  await device.restart();

  expect(device.session.state.getState().profile.business.subscriptionStatus).toBe('expired');
});

describe('an expired session', () => {
  async function expireSession() {
    const setup = await startWithQueuedDebts();
    setup.server.userIdsByToken.clear();
    await setup.device.sync();
    return setup;
  }

  test('signs out', async () => {
    const { device } = await expireSession();

    expect(device.session.state.getState()).toMatchObject({ profile: null, hasExpired: true });
  });

  test('erases the caches', async () => {
    const { device } = await expireSession();

    expect(listKeys(device, 'cache/')).toEqual([]);
    expect(device.queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('is also detected by a read', async () => {
    const { server, device } = await startDevice();
    server.userIdsByToken.clear();

    await device.session.state.getState().api.GET('/activity').catch(device.session.close);

    expect(device.session.state.getState().hasExpired).toBe(true);
  });

  test('keeps the queue across a restart, and sends it when its author signs in', async () => {
    const { server, device, customerId } = await expireSession();
    await device.restart();

    await device.signIn('owner');

    expect(server.ledger.getBalance(customerId)).toBe(300_00);
  });

  test('neither shows nor sends the queue for another user', async () => {
    const { server, device, customerId } = await expireSession();

    await device.signIn('recorder');

    expect(device.state.outbox).toEqual([]);
    expect(server.ledger.getBalance(customerId)).toBe(0);
  });

  test('does not end the next session with a late 401', async () => {
    const { server, device } = await startDevice();
    const earlierApi = device.session.state.getState().api;
    server.userIdsByToken.clear();
    await device.sync();
    await device.signIn();

    await earlierApi.GET('/activity').catch(() => device.sync());

    expect(device.session.state.getState().profile).not.toBeNull();
  });
});

describe('signing out', () => {
  test('revokes the token', async () => {
    const { server, device } = await startDevice();

    await device.session.signOut();
    await device.sync();

    expect(server.userIdsByToken.size).toBe(0);
  });

  test('while offline revokes the token at the next launch', async () => {
    const { server, device } = await startDevice();
    device.fault = NETWORK_FAULTS.lostRequest;
    await device.session.signOut();
    await device.sync();

    device.fault = NETWORK_FAULTS.none;
    await device.restart();

    expect(server.userIdsByToken.size).toBe(0);
  });

  test('keeps the unsent writes and no other ledger data', async () => {
    const { device } = await startWithQueuedDebts();

    await device.session.signOut();

    expect(listKeys(device, 'outbox/')).toHaveLength(3);
    expect(listKeys(device, 'cache/')).toEqual([]);
  });
});

describe('a removed member', () => {
  const expectedNotice = {
    business: { name: 'Haddad Supplies' },
    unsentWrites: Array(3).fill({ customerName: 'Samir Mansour', amount: 100_00 }),
  };

  async function removeMember() {
    const setup = await startWithQueuedDebts();
    setup.server.removedUserIds.add('owner');
    await setup.device.sync();
    return setup;
  }

  test('loses the ledger at the next contact', async () => {
    const { device } = await removeMember();

    expect(device.session.state.getState().ledger).toBeNull();
    expect(listKeys(device, 'cache/')).toEqual([]);
  });

  test('is told of the unsent writes, also after a restart', async () => {
    const { device } = await removeMember();

    await device.restart();

    expect(device.session.state.getState().endedMembership).toMatchObject(expectedNotice);
  });

  test('is told of the unsent writes when the removal came while signed out', async () => {
    const { server, device } = await startWithQueuedDebts();
    await device.session.signOut();
    server.removedUserIds.add('owner');

    await device.signIn('owner');

    expect(device.session.state.getState().endedMembership).toMatchObject(expectedNotice);
  });

  test('keeps nothing of the business after dismissing the notice', async () => {
    const { device } = await removeMember();

    await device.session.dismissEndedMembership();

    expect(listKeys(device)).toEqual(['session/profile']);
    expect(device.store.values.get('session/profile')).not.toContain('Haddad');
  });
});

describe('erasing the account', () => {
  test('leaves nothing in storage', async () => {
    const { device } = await startWithQueuedDebts();

    await device.session.eraseAccount();

    expect(listKeys(device)).toEqual([]);
    expect(await device.services.secureStorage.getItem('sessionToken')).toBeNull();
  });

  test('follows a deletion on another phone', async () => {
    const { device } = await startWithQueuedDebts();
    const body = JSON.stringify({ code: 'unauthenticated', message: '', isAccountDeleted: true });
    device.fault = () => new Response(body, { status: 401 });

    await device.sync();

    expect(listKeys(device)).toEqual([]);
  });

  test("of a recorder keeps the owner's unsent writes on the same phone", async () => {
    const { server, device, customerId } = await startWithQueuedDebts();
    await device.signIn('recorder');
    await device.session.eraseAccount();

    await device.signIn('owner');

    expect(server.ledger.getBalance(customerId)).toBe(300_00);
  });

  test('also works after the deletion has already ended the session', async () => {
    const { server, device } = await startWithQueuedDebts();
    server.userIdsByToken.clear();
    await device.sync();

    await device.session.eraseAccount();

    expect(listKeys(device)).toEqual([]);
    expect(device.session.state.getState().hasExpired).toBe(false);
  });
});
