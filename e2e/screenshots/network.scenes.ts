import { DEMO_CUSTOMER_NAME, DEMO_OWNER, test } from './support/fixtures';
import { ROUTE_HANDLERS } from './support/network';

for (const state of ['loading', 'error', 'offline'] as const) {
  const isLoading = state === 'loading';

  test.describe(`network ${state}`, () => {
    test('first launch', async ({ startApp, page, apiUrl }) => {
      await page.route(`${apiUrl}/ledger*`, ROUTE_HANDLERS[state]);
      const app = await startApp(DEMO_OWNER);
      await app.waitForText('ledger:total.owed');
      await app.captureScene(`ledger-${state}`, { isLoading });
      await app.openTab('cheques');
      await app.captureScene(`cheques-${state}`, { isLoading });
    });

    test('with a stored ledger', async ({ startApp }) => {
      const app = await startApp(DEMO_OWNER);
      await app.waitForHistory();
      await app.setNetworkState(state);
      await app.tapButtons('insights:title');
      await app.captureScene(`insights-${state}`, { isLoading });
      await app.tapButtons('common:back', DEMO_CUSTOMER_NAME);
      await app.captureScene(`customer-${state}`, { isLoading });
      await app.tapButtons('reminders:remind');
      await app.captureScene(`reminder-${state}`, { isLoading });
      await app.tapButtons('common:back', 'common:back');
      await app.openTab('activity');
      await app.captureScene(`activity-${state}`, { isLoading });
      await app.openTab('settings');
      await app.tapButtons('team:title');
      await app.captureScene(`team-${state}`, { isLoading });
      await app.tapButtons('common:back', 'backups:title');
      await app.captureScene(`backup-${state}`, { isLoading });
      await app.tapButtons('common:back', 'assistant:whatsapp.title');
      await app.captureScene(`whatsapp-${state}`, { isLoading });
    });

    test('lists that load at launch', async ({ startApp, page, apiUrl, owner }) => {
      await page.route(`${apiUrl}/{drafts,reminders}*`, ROUTE_HANDLERS[state]);
      const app = await startApp(owner);
      await app.tapButtons('reminders:collection.title');
      await app.captureScene(`collection-${state}`, { isLoading });
      await app.tapButtons('common:back');
      await app.openTab('assistant');
      await app.captureScene(`assistant-${state}`, { isLoading });
    });
  });
}
