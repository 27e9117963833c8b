import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Write } from '@/shared/outbox';
import type { Services } from '@/shared/services';
import type { Business, Member, Profile } from '@/shared/session';

import { buildLedgerBody, buildProfile, type LedgerRows } from './builders';
import { createTestServices } from './createTestServices';
import { createTestSession } from './createTestSession';
import { createFakeServer, type FakeServer, type Routes } from './fakeServer';

export interface DeviceOptions extends LedgerRows {
  role?: Member['role'];
  business?: Partial<Business>;
  /** Overrides parts of `GET /me`, such as `{ member: null, business: null }`. */
  profile?: Partial<Profile>;
  isSignedOut?: boolean;
  /** Enqueued and sent once before the launch. `routes` decides whether they stay queued. */
  writes?: Write[];
  /** Raw AsyncStorage values by key. */
  storedValues?: Record<string, string>;
  /** Replaces all of AsyncStorage, and erases the replica, after the sign-in. */
  storageAtLaunch?: Record<string, string>;
  routes?: Routes;
  isOffline?: boolean;
  services?: Partial<Services>;
}

/** Leaves storage as an earlier run of the app would have, so that rendering is a relaunch. */
export async function prepareDevice(
  options: DeviceOptions = {},
): Promise<{ server: FakeServer; services: Services }> {
  const { writes = [] } = options;
  const routes: Routes = {
    'GET /me': { ...buildProfile(options), ...options.profile },
    'GET /ledger': buildLedgerBody(options),
    'GET /capabilities': { services: [] },
    'POST /auth/sign-out': () => undefined,
    ...options.routes,
  };
  const server = createFakeServer(routes);
  server.isOffline = options.isOffline ?? false;
  const services = createTestServices({ ...options.services, fetch: server.fetch });

  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(options.storedValues ?? {}));
  if (!options.isSignedOut) {
    const session = createTestSession(
      { ...services, fetch: createFakeServer(routes).fetch },
      AsyncStorage,
    );
    await session.signIn('test-token');
    const { ledger } = session.state.getState();
    await ledger?.syncNow();
    if (writes.length > 0) {
      await ledger?.enqueue(...writes);
      await ledger?.syncNow();
    }
    await session.close();
  }
  if (options.storageAtLaunch) {
    await services.database.erase();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(Object.entries(options.storageAtLaunch));
  }
  return { server, services };
}
