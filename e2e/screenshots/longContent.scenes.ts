import { test as base } from './support/fixtures';
import { createLongContent } from './support/longContent';
import { createEntry, fetchStatementUrl } from '../support/api';
import { createLargeBusiness } from '../support/largeBusiness';

const test = base.extend<{ content: Awaited<ReturnType<typeof createLongContent>> }>({
  content: async ({ apiUrl, language }, provide) =>
    provide(await createLongContent(apiUrl, language)),
});

test.describe('long content', () => {
  test('ledger', async ({ startApp, content }) => {
    const app = await startApp(content.owner);
    await app.waitForText(content.customerName);
    await app.captureScene('ledger-long');
    await app.tapButtons(content.customerName);
    await app.captureScene('customer-long');
    await app.captureScene('customer-long-scrolled', { isScrolled: true });
    await app.tapButtons(content.note);
    await app.captureScene('entry-long');
    await app.tapButtons('common:back', 'reminders:remind');
    await app.waitForText(/\/s\//);
    await app.captureScene('reminder-long');
    await app.tapButtons('common:back', 'ledger:addEntry.payment', 'ledger:quickEntry.payInFull');
    await app.captureScene('quick-entry-long');
  });

  test('400 customers', async ({ startApp, apiUrl }) => {
    const server = { url: apiUrl, databaseUrl: String(process.env.SCENE_DATABASE_URL) };
    const owner = await createLargeBusiness(server, { customerCount: 400, entryCount: 12_000 });
    const app = await startApp(owner);
    await app.waitForText(/^Customer/);
    await app.captureScene('ledger-large');
    await app.tapButtons('insights:title');
    await app.captureScene('insights-large');
  });

  test('insights', async ({ startApp, content }) => {
    const app = await startApp(content.owner);
    await app.tapButtons('insights:title');
    await app.captureScene('insights-long');
    await app.captureScene('insights-long-scrolled', { isScrolled: true });
    await app.tapButtons(/90.*654,320/);
    await app.captureScene('insights-bucket-long');
  });

  test('other tabs', async ({ startApp, content }) => {
    const app = await startApp(content.owner);
    for (const tab of ['settings', 'activity', 'assistant', 'cheques'] as const) {
      await app.openTab(tab);
      await app.captureScene(`${tab}-long`);
    }
    await app.tapButtons(/300008710042/);
    await app.captureScene('cheque-long');
  });

  test('sync', async ({ startApp, content, page }) => {
    const app = await startApp(content.owner);
    await app.tapButtons(content.customerName, 'ledger:addEntry.debt');
    await app.setNetworkState('offline');
    await app.tapDigits('300000000000');
    await app.tapButtons('ledger:quickEntry.save.sale', 'entries:limit.saveAnyway', 'common:back');
    await app.captureScene('ledger-pending-sync', { isScrolled: true });
    await app.tapButtons('sync:banner.offline');
    await app.captureScene('sync-offline');

    // With this debt, the queued one would make the balance longer than 12 digits.
    await createEntry(content.owner, content.customerId, '100000000000.00');
    await app.setNetworkState('online');
    await page.reload();
    await app.tapButtons('sync:banner.notSaved');
    await app.captureScene('sync-refused');
    await app.tapButtons('common:dismiss', 'common:dismiss');
    await app.waitForText('sync:status.synced');
    await app.captureScene('sync-empty');
  });

  test('statement', async ({ startApp, content, page }) => {
    const app = await startApp();
    await page.goto(await fetchStatementUrl(content.owner, content.customerId));
    await app.captureScene('statement-long');
    await app.captureScene('statement-long-scrolled', { isScrolled: true });
  });
});
