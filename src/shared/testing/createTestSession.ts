import { createQueryClient } from '@/shared/api';
import type { Services } from '@/shared/services';
import { createSession, type Session } from '@/shared/session/session';
import { createRecordStorage, type KeyValueStore } from '@/shared/storage';

/** The real session, outbox and sync loop, without React and with timers that never fire. */
export function createTestSession(
  services: Services,
  store: KeyValueStore,
  overrides: Partial<Parameters<typeof createSession>[0]> = {},
): Session {
  return createSession({
    ...services,
    storage: createRecordStorage(store),
    queryClient: createQueryClient(),
    scheduleTimeout: () => () => undefined,
    isForeground: () => true,
    now: () => new Date(),
    random: () => 1,
    ...overrides,
  });
}
