import { flushUpdates, renderScreen, respondWithError } from '@/shared/testing';

import { useEraseCachedFiles } from '../useEraseCachedFiles';

function CacheCleanup() {
  useEraseCachedFiles();
  return null;
}

test("keeps a member's cached files", async () => {
  const { services } = await renderScreen(CacheCleanup);

  expect(services.eraseCachedFiles).not.toHaveBeenCalled();
});

test('erases the cached files when the membership ends', async () => {
  const { server, services, syncNow } = await renderScreen(CacheCleanup, { needsMember: false });
  server.routes['GET /me'] = { userId: 'user-1', member: null, business: null };
  server.routes['GET /ledger'] = respondWithError(403, 'membership_required');

  await syncNow();
  await flushUpdates();

  expect(services.eraseCachedFiles).toHaveBeenCalled();
});
