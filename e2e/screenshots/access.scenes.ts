import { createCheque, createCustomer, unwrapResponse } from '../support/api';
import { expireSubscription } from '../support/subscription';
import { createRecorder } from '../support/team';
import { DEMO_CUSTOMER_NAME, DEMO_RECORDER, test } from './support/fixtures';

test('recorder', async ({ startApp }) => {
  const app = await startApp(DEMO_RECORDER);
  for (const tab of ['settings', 'activity', 'ledger'] as const) {
    await app.openTab(tab);
    await app.captureScene(`${tab}-recorder`);
  }
  await app.tapButtons(DEMO_CUSTOMER_NAME);
  await app.captureScene('customer-recorder');
  await app.tapButtons(/\+.*₪/);
  await app.captureScene('entry-recorder');
});

test('read-only recorder, then removed', async ({ startApp, page, request, apiUrl, owner }) => {
  const recorder = await createRecorder(apiUrl, owner);
  await expireSubscription(request, apiUrl, owner);
  const app = await startApp(recorder);
  await app.tapButtons('ledger:addCustomer');
  await app.captureScene('paywall-recorder');

  const params = { path: { id: recorder.memberId } };
  await unwrapResponse(owner.api.DELETE('/members/{id}', { params }));
  await page.reload();
  await app.waitForText('sync:removal.message');
  await app.captureScene('removal-notice');
});

test('read-only owner', async ({ startApp, request, apiUrl, owner }) => {
  await createCustomer(owner, { name: 'Sam' });
  await expireSubscription(request, apiUrl, owner);
  const app = await startApp(owner);
  for (const tab of ['assistant', 'ledger'] as const) {
    await app.openTab(tab);
    await app.captureScene(`${tab}-read-only`);
  }
  await app.tapButtons('ledger:addCustomer');
  await app.captureScene('paywall-read-only');
});

test('denied permissions', async ({ startApp, page, owner }) => {
  await createCheque(owner, await createCustomer(owner, { name: 'Sam' }), '1500.00');
  const app = await startApp(owner);
  await page.evaluate(() => localStorage.setItem('preview.deniedPermissions', 'camera microphone'));
  await app.openTab('cheques');
  await app.tapButtons('cheques:notifications.banner.turnOn', /^Don’t allow/);
  await app.captureScene('cheques-denied');
  await app.openTab('assistant');
  await app.tapButtons('assistant:composer.record');
  await app.captureScene('assistant-denied');
  await app.openTab('settings');
  await app.tapButtons('assistant:composer.import', 'media:takePhoto');
  await app.captureScene('import-denied');
});
