import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { createQueryClient } from '@/shared/api';
import { createMutex, scheduleTimeout } from '@/shared/async';
import { isRefused } from '@/shared/outbox';
import type { Services } from '@/shared/services';
import { createRecordStorage } from '@/shared/storage';

import { createSession, type Session } from './session';
import { isForeground } from './subscribeToDeviceEvents';

export const deviceStorage = createRecordStorage(AsyncStorage);

/**
 * The React tree and the background task run in one JavaScript runtime, apart or together. They
 * share a session, so that there is one sync loop, one upload queue and one database connection.
 */
interface SharedSession {
  session: Session;
  queryClient: QueryClient;
  /** Restores the session ahead of its first holder. */
  prepare(): Promise<void>;
  /** Resolves once the session is restored. */
  acquire(): Promise<void>;
  /** Closes the session unless it has another holder. */
  release(): Promise<void>;
}

const sharedSessions = new WeakMap<Services, SharedSession>();

function createSharedSession(services: Services): SharedSession {
  const queryClient = createQueryClient();
  const session = createSession({
    ...services,
    storage: deviceStorage,
    queryClient,
    scheduleTimeout,
    isForeground,
    now: () => new Date(),
    random: Math.random,
  });
  const runExclusive = createMutex();
  let holderCount = 0;
  let isOpen = false;

  async function openSession(): Promise<void> {
    if (isOpen) return;
    isOpen = true;
    await session.restore();
  }

  return {
    session,
    queryClient,
    prepare: () => runExclusive(openSession),
    acquire: () =>
      runExclusive(async () => {
        holderCount += 1;
        await openSession();
      }),
    release: () =>
      runExclusive(async () => {
        holderCount -= 1;
        if (holderCount > 0) return;
        isOpen = false;
        await session.close();
      }),
  };
}

export function getSharedSession(services: Services): SharedSession {
  const sharedSession = sharedSessions.get(services) ?? createSharedSession(services);
  sharedSessions.set(services, sharedSession);
  return sharedSession;
}

/** Starts to restore the session, so that SessionProvider waits less once it mounts. */
export function prepareSession(services: Services): void {
  void getSharedSession(services).prepare();
}

/**
 * Sends the signed-in member's writes and uploads, and then calls `afterSync` while the session is
 * open. It needs no React tree.
 */
export async function syncInBackground(
  services: Services,
  afterSync?: (session: Session, queryClient: QueryClient) => Promise<void>,
): Promise<void> {
  const { session, queryClient, acquire, release } = getSharedSession(services);
  await acquire();
  try {
    // A renewal requeues the writes that were refused for expiry, in time for this run.
    const outbox = session.state.getState().ledger?.state.getState().outbox;
    if (outbox?.some(isRefused)) await session.refreshInBackground();
    await session.syncNow();
    await afterSync?.(session, queryClient);
  } finally {
    await release();
  }
}
