import { DEMO_CUSTOMER_NAME, DEMO_OWNER, test } from './support/fixtures';
import { createCheque, createDebtor, createEntry, fetchStatementUrl } from '../support/api';

test.describe('collecting', () => {
  test('the list', async ({ startApp }) => {
    const app = await startApp(DEMO_OWNER);
    await app.tapButtons('reminders:collection.title');
    await app.waitForText('reminders:collection.reasons.bounced');
    await app.captureScene('collection');
    await app.tapButtons(DEMO_CUSTOMER_NAME);
    await app.waitForText(/\/s\//);
    await app.captureScene('collection-reminder');
    await app.tapButtons('common:back', 'reminders:collection.options', 'settings:howToPay.title');
    await app.waitForText('settings:howToPay.phoneHint');
    await app.captureScene('payment-instructions');
  });

  test('a customer', async ({ startApp }) => {
    const app = await startApp(DEMO_OWNER);
    await app.tapButtons(DEMO_CUSTOMER_NAME);
    await app.waitForText('reminders:dueNow');
    await app.captureScene('customer-terms');
    await app.tapButtons(/Samira/);
    await app.captureScene('promise');
    await app.tapButtons('common:close', 'reminders:statement.title', 'reminders:statement.pdf');
    await app.selectOption('ui:period.lastMonth');
    await app.captureScene('statement-pdf');
    await app.selectOption('ui:period.otherDates');
    await app.captureScene('statement-pdf-dates');
  });

  test('terms', async ({ startApp, owner }) => {
    const app = await startApp(owner);
    await app.tapButtons('ledger:addCustomer');
    await app.fillField('reminders:terms.dayCount', '30');
    await app.selectOption('reminders:terms.starts.month_end');
    await app.captureScene('terms-fields', { isScrolled: true });
  });

  test('a new business', async ({ startApp, owner }) => {
    await createDebtor(owner, 'Samir Mansour', '1250.00');
    await createDebtor(owner, 'ורד כהן', '380.00');
    const app = await startApp(owner);
    await app.tapButtons('reminders:collection.title');
    await app.captureScene('collection-setup');
    await app.tapButtons('common:add');
    await app.captureScene('missing-phones');
    await app.tapButtons(/^Samir/);
    await app.captureScene('missing-phone-form');
  });

  test('the public page', async ({ startApp, page, owner, language }) => {
    const paymentInstructions = 'Leumi 800, account 123456\nhttps://pay.example.com/nur';
    await owner.api.PATCH('/business', {
      body: { language, paymentInstructions, phoneE164: '+97246550100' },
    });
    const customerId = await createDebtor(owner, 'Samir', '1250.00');
    const occurredOn = '2025-06-10';
    await createEntry(owner, customerId, '900.00', { occurredOn });
    await createEntry(owner, customerId, '120.00', {
      occurredOn,
      type: 'payment',
      category: 'return',
    });
    await createCheque(owner, customerId, '300.00', { occurredOn, alreadyDeducted: true });
    const app = await startApp();
    await page.goto(`${await fetchStatementUrl(owner, customerId)}?to=2025-12-31`);
    await app.captureScene('statement-period');
    await page.locator('summary').tap();
    await app.captureScene('statement-period-scrolled', { isScrolled: true });
  });
});
