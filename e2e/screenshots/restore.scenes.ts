import { createCheque, createDebtor } from '../support/api';
import { test } from './support/fixtures';

test('entries that a restore removed', async ({ startApp, page, owner }) => {
  const customerId = await createDebtor(owner, 'Samir Mansour', '12500.00');
  await createCheque(owner, customerId, '4000.00');
  const app = await startApp(owner);
  await app.openTab('settings');
  await app.waitForText('sync:status.synced');

  await page.route(/\/entries\?/, async (route) => {
    await route.fulfill({ response: await route.fetch(), json: { items: [], nextCursor: null } });
  });
  // The server reports a restore for a revision that it has not reached.
  await page.route(
    /\/ledger\?since=/,
    (route) =>
      route.continue({
        url: route
          .request()
          .url()
          .replace(/since=\d+/, 'since=999'),
      }),
    { times: 1 },
  );
  await page.reload();

  await app.openTab('settings');
  await app.tapButtons('sync:title');
  await app.waitForText('sync:lost.title');
  await app.captureScene('sync-lost-entries');
});
