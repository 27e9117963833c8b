import { DEMO_CUSTOMER_NAME, DEMO_OWNER, test } from './support/fixtures';

test.describe('demo shop', () => {
  test('ledger', async ({ startApp }) => {
    const app = await startApp(DEMO_OWNER);
    await app.waitForHistory();
    await app.captureScene('ledger');
    await app.tapButtons('ledger:listOptions.title');
    await app.captureScene('ledger-options');
    await app.tapButtons('common:done', DEMO_CUSTOMER_NAME);
    await app.captureScene('customer');
    await app.tapButtons('reminders:statement.title');
    await app.captureScene('customer-statement-menu');
    await app.tapButtons('common:close', 'reminders:remind');
    await app.waitForText(/\/s\//);
    await app.captureScene('reminder');
    await app.tapButtons('common:back', /\+.*₪/);
    await app.captureScene('entry');
    await app.tapButtons('common:back', 'common:back');
    await app.waitForText('account:safety.title');
    await app.captureScene('ledger-safety');
    await app.fillField('ledger:search.label', 'Zacharias');
    await app.captureScene('ledger-no-result');
  });

  test('insights', async ({ startApp }) => {
    const app = await startApp(DEMO_OWNER);
    await app.tapButtons('insights:title');
    await app.captureScene('insights');
    await app.captureScene('insights-scrolled', { isScrolled: true });
    await app.tapButtons(/31.*60/);
    await app.captureScene('insights-bucket');
  });

  test('cheques', async ({ startApp }) => {
    const app = await startApp(DEMO_OWNER);
    await app.openTab('cheques');
    await app.captureScene('cheques');
    await app.tapButtons(/Leumi.*000418/);
    await app.captureScene('cheque');
    await app.tapButtons('common:back');
    await app.selectOption('cheques:tabs.bounced');
    await app.captureScene('cheques-bounced');
    await app.tapButtons(/220918/);
    await app.captureScene('cheque-bounced');
    await app.tapButtons('common:back', 'cheques:search.open');
    await app.fillField('cheques:search.label', 'Zacharias');
    await app.waitForText('cheques:search.hint');
    await app.captureScene('cheques-no-result');
  });

  test('assistant and activity', async ({ startApp }) => {
    const app = await startApp(DEMO_OWNER);
    await app.openTab('activity');
    await app.captureScene('activity');
    await app.openTab('assistant');
    await app.captureScene('assistant');
    await app.captureScene('assistant-scrolled', { isScrolled: true });
    await app.tapButtons('common:edit');
    await app.captureScene('assistant-edit');
  });

  test('settings', async ({ startApp }) => {
    const app = await startApp(DEMO_OWNER);
    await app.openTab('settings');
    await app.captureScene('settings');
    await app.tapButtons('business:name');
    await app.captureScene('settings-rename');
    await app.tapButtons('common:close', 'team:title');
    await app.captureScene('team');
    await app.tapButtons('team:invite');
    await app.captureScene('team-invitation');
    await app.tapButtons('common:back', 'common:back', 'backups:title');
    await app.captureScene('backup');
    await app.tapButtons('common:back', 'assistant:whatsapp.title');
    await app.captureScene('whatsapp');
    await app.tapButtons('common:back', 'billing:title');
    await app.captureScene('paywall');
    await app.tapButtons('common:back', 'settings:deletion.title');
    await app.captureScene('settings-deletion');
    await app.tapButtons('common:back');
    await app.captureScene('settings-scrolled', { isScrolled: true });
  });
});
