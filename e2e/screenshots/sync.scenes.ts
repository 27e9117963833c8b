import { createCustomer, createEntry, unwrapResponse } from '../support/api';
import { chooseFixture } from '../support/files';
import { setFontScale } from '../support/fontScale';
import { createRecorder } from '../support/team';
import { DEMO_OWNER, test } from './support/fixtures';
import { ROUTE_HANDLERS } from './support/network';
import type { SceneDriver } from './support/SceneDriver';

const CUSTOMER = { name: 'Samir Mansour', limitAmount: '150000.00', limitMode: 'block' } as const;

async function recordWithPhoto(app: SceneDriver, type: 'debt' | 'payment', digits: string) {
  await app.tapButtons(/^Samir Mansour/, `ledger:addEntry.${type}`);
  await app.tapDigits(digits);
  await app.tapButtons('attachments:attach');
  await chooseFixture(app.getControl('button', 'media:takePhoto'), 'photos/notebook-en.jpg');
  const category = type === 'debt' ? 'sale' : 'payment';
  await app.tapButtons(`ledger:quickEntry.save.${category}`, 'common:back');
}

for (const fontScale of [1, 2]) {
  test(`sync at font scale ${fontScale}`, async ({ startApp, page, apiUrl, owner }) => {
    const customerId = await createCustomer(owner, CUSTOMER);
    const recorder = await createRecorder(apiUrl, owner);
    await setFontScale(page, fontScale);
    const app = await startApp(recorder);
    await app.waitForText(/^Samir Mansour/);
    await app.setNetworkState('offline');
    await recordWithPhoto(app, 'debt', '125000');
    await createEntry(owner, customerId, '90000.00');
    await app.setNetworkState('online');
    await page.reload();
    await app.waitForText(/90,000/);
    await app.setNetworkState('offline');
    await recordWithPhoto(app, 'payment', '4500');
    await page.reload();

    await app.openTab('settings');
    await app.tapButtons('sync:title');
    await app.captureScene(`sync-mixed-x${fontScale}`);
    await app.captureScene(`sync-mixed-end-x${fontScale}`, { isScrolled: true });

    const params = { path: { id: recorder.memberId } };
    await unwrapResponse(owner.api.DELETE('/members/{id}', { params }));
    await app.setNetworkState('online');
    await page.reload();
    await app.waitForText('sync:removal.message');
    await app.captureScene(`removal-unsent-x${fontScale}`, { isScrolled: true });
  });
}

test('interrupted upload', async ({ startApp, page, apiUrl, owner }) => {
  await createCustomer(owner, CUSTOMER);
  await page.route(`${apiUrl}/media`, ROUTE_HANDLERS.error);
  const app = await startApp(owner);
  await recordWithPhoto(app, 'debt', '250');
  await app.waitForText('sync:banner.sending');
  await app.openTab('settings');
  await app.captureScene('settings-sync', { isScrolled: true });
  await app.tapButtons('sync:title');
  await app.captureScene('sync-upload-interrupted');
});

test('upload quota', async ({ startApp, page, apiUrl, owner }) => {
  await createCustomer(owner, CUSTOMER);
  const json = { code: 'rate_limited', message: 'simulated quota', retryAfterSeconds: 3600 };
  await page.route(`${apiUrl}/media`, (route) => route.fulfill({ status: 429, json }));
  const app = await startApp(owner);
  await recordWithPhoto(app, 'debt', '250');
  await app.tapButtons(/^Samir Mansour/, /\+.*₪/);
  await app.waitForText('media:waitingForQuota');
  await app.captureScene('entry-upload-quota', { isScrolled: true });
  await app.tapButtons('common:back', 'common:back');
  await app.openTab('settings');
  await app.tapButtons('sync:title');
  await app.captureScene('sync-upload-quota');
});

test('first download', async ({ startApp, page }) => {
  await page.route(/\/entries\?/, ROUTE_HANDLERS.loading);
  const app = await startApp(DEMO_OWNER);
  await app.openTab('ledger');
  await app.captureScene('ledger-downloading');
  await app.openTab('settings');
  await app.tapButtons('sync:title');
  await app.captureScene('sync-downloading');
});
