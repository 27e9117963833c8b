import { DEMO_CUSTOMER_NAME, DEMO_OWNER, test } from './support/fixtures';

const OUTPUT_DIRECTORY = 'docs/screenshots';

test('English', async ({ startApp }) => {
  const app = await startApp(DEMO_OWNER);
  await app.waitForHistory();
  await app.saveScreenshot(`${OUTPUT_DIRECTORY}/ledger.png`);
  await app.openTab('cheques');
  await app.tapButtons('common:dismiss');
  await app.saveScreenshot(`${OUTPUT_DIRECTORY}/cheques.png`);
  await app.openTab('ledger');
  await app.tapButtons(DEMO_CUSTOMER_NAME, 'ledger:addEntry.payment');
  await app.tapDigits('1250');
  await app.saveScreenshot(`${OUTPUT_DIRECTORY}/quick-entry.png`);
});

test.describe(() => {
  test.use({ language: 'ar', colorScheme: 'dark' });

  test('Arabic', async ({ startApp }) => {
    const app = await startApp(DEMO_OWNER);
    await app.waitForHistory();
    await app.tapButtons(/^أبو خالد/);
    await app.getControl('button', /\+.*₪/).waitFor();
    await app.saveScreenshot(`${OUTPUT_DIRECTORY}/customer-arabic.png`);
  });
});
