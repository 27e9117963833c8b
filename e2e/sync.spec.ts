import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  createCustomer,
  createDebtor,
  createEntry,
  fetchLedger,
  type Account,
} from './support/api';
import { launchApp } from './support/app';
import { getRow, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { listClippedAmounts, setFontScale } from './support/fontScale';
import { blockApi } from './support/network';
import { createRecorder } from './support/team';

/** Longer than the sync loop's longest delay between attempts. */
const RETRY_TIMEOUT = { timeout: 45_000 };

async function recordEntry(page: Page, name: string, type: 'debt' | 'payment', digits: string) {
  await getRow(page, name).tap();
  await tapButtons(page, `Add ${type}`, ...digits, `Save ${type}`, 'Back');
}

/** Blocks the API once the history is on the phone. */
async function disconnectAfterSync(page: Page, apiUrl: string) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByText('Everything is synced').waitFor();
  await page.getByRole('tab', { name: 'Ledger' }).tap();
  await blockApi(page, apiUrl);
}

async function restartOnline(page: Page) {
  await page.unrouteAll();
  await page.reload();
}

async function fetchBalances(owner: Account) {
  const { customers } = await fetchLedger(owner);
  return Object.fromEntries(customers.map(({ name, balance }) => [name, balance]));
}

test('writes recorded offline survive a restart and reach the server once', async ({
  page,
  apiUrl,
  owner,
  openApp,
}) => {
  await createDebtor(owner, 'Adam', '100.00');
  await openApp({ account: owner });
  await disconnectAfterSync(page, apiUrl);

  await recordEntry(page, 'Adam', 'payment', '40');
  await tapButtons(page, 'Add customer');
  await page.getByLabel('Name', { exact: true }).fill('Basma');
  await tapButtons(page, 'Save', 'Add debt', ...'500', 'Save debt', 'Back');
  await page.reload();

  await expect(page.getByTestId('total-receivable')).toContainText('₪560.00');
  await page.getByLabel('Search the ledger').fill('bas');
  await expect(getRow(page, '(Adam|Basma)')).toHaveText([/Basma₪500\.00.*Pending sync/]);

  await tapButtons(page, 'Offline · 3 changes waiting');
  await page.unrouteAll();

  await expect(page.getByText('Everything is synced')).toBeVisible(RETRY_TIMEOUT);
  expect(await fetchBalances(owner)).toEqual({ Adam: '60.00', Basma: '500.00' });
});

test('offline, a customer never opened has the whole history', async ({
  page,
  apiUrl,
  owner,
  openApp,
}) => {
  await createDebtor(owner, 'Adam', '100.00');
  await openApp({ account: owner });
  await disconnectAfterSync(page, apiUrl);

  await getRow(page, 'Adam').tap();

  await expect(getRow(page, 'Debt')).toContainText('₪100.00');
});

test('a debt that fills a hard limit is saved once when its response is lost', async ({
  page,
  apiUrl,
  owner,
  openApp,
}) => {
  const limit = { limitAmount: '1000.00', limitMode: 'block' } as const;
  await createEntry(owner, await createCustomer(owner, { name: 'Adam', ...limit }), '700.00');
  await openApp({ account: owner });
  await page.route(`${apiUrl}/entries`, (route) => route.fetch().then(() => route.abort()));

  await recordEntry(page, 'Adam', 'debt', '300');
  await page.getByText('Offline · 1 change waiting').waitFor();
  await page.unrouteAll({ behavior: 'wait' });

  await expect(getRow(page, 'Adam')).not.toContainText('Pending sync', RETRY_TIMEOUT);
  await expect(getRow(page, 'Adam')).toContainText('₪1,000.00');
  await expect(page.getByText('1 not saved')).toBeHidden();
  expect(await fetchBalances(owner)).toEqual({ Adam: '1000.00' });
});

test('a debt refused after another member used the limit can be corrected', async ({
  page,
  apiUrl,
  owner,
  openApp,
}) => {
  const limit = { limitAmount: '1000.00', limitMode: 'block' } as const;
  const customerId = await createCustomer(owner, { name: 'Adam', ...limit });
  await openApp({ account: owner });
  await disconnectAfterSync(page, apiUrl);
  await recordEntry(page, 'Adam', 'debt', '300');
  await createEntry(owner, customerId, '900.00');
  await restartOnline(page);

  await tapButtons(page, '1 not saved', 'Correct', 'Delete', 'Save debt');

  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await fetchBalances(owner)).toEqual({ Adam: '930.00' });
});

test('two phones converge without a manual refresh', async ({
  page,
  browser,
  apiUrl,
  owner,
  openApp,
}) => {
  await createCustomer(owner, { name: 'Adam' });
  const recorderPage = await browser.newPage();
  await launchApp(recorderPage, apiUrl, { account: await createRecorder(apiUrl, owner) });
  await openApp({ account: owner });
  await getRow(recorderPage, 'Adam').waitFor();
  await blockApi(recorderPage, apiUrl);

  await recordEntry(recorderPage, 'Adam', 'debt', '500');
  await recordEntry(page, 'Adam', 'payment', '120');
  await restartOnline(recorderPage);

  await expect(getRow(recorderPage, 'Adam')).toContainText('₪380.00');
  await expect(getRow(page, 'Adam')).toContainText('₪380.00');
  await recorderPage.close();
});

test('edits to different fields of one customer both survive', async ({
  page,
  apiUrl,
  owner,
  openApp,
}) => {
  const id = await createCustomer(owner, { name: 'Adam' });
  await openApp({ account: owner });
  await getRow(page, 'Adam').tap();
  await blockApi(page, apiUrl);
  await tapButtons(page, 'Edit customer');
  await page.getByLabel('Name', { exact: true }).fill('Adam Khoury');
  await tapButtons(page, 'Save');
  await page.getByText('Offline · 1 change waiting').waitFor();
  await owner.api.PATCH('/customers/{id}', {
    params: { path: { id } },
    body: { clientId: randomUUID(), tone: 'formal' },
  });

  await restartOnline(page);

  await expect
    .poll(() => fetchLedger(owner))
    .toMatchObject({ customers: [{ name: 'Adam Khoury', tone: 'formal' }] });
});

test('when storage is full, the save fails visibly and the form keeps its values', async ({
  page,
  owner,
  openApp,
}) => {
  await createCustomer(owner, { name: 'Adam' });
  await openApp({ account: owner });
  await getRow(page, 'Adam').tap();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });

  await tapButtons(page, 'Add debt', ...'250', 'Save debt');

  await expect(page.getByText(/Free up some space/)).toBeVisible();
  await expect(page.getByText('New balance ₪250.00')).toBeVisible();
});

for (const fontScale of [1.3, 2]) {
  test(`at font scale ${fontScale}, the Sync screen shows whole amounts`, async ({
    page,
    apiUrl,
    owner,
    openApp,
  }) => {
    await createCustomer(owner, { name: 'Adam' });
    await openApp({ account: owner });
    await getRow(page, 'Adam').waitFor();
    await blockApi(page, apiUrl);
    await recordEntry(page, 'Adam', 'debt', '888888');
    await recordEntry(page, 'Adam', 'debt', '888888888888');
    await setFontScale(page, fontScale);
    await page.reload();

    await tapButtons(page, 'Offline · 2 changes waiting');

    await page.getByText('₪888,888,888,888.00').waitFor();
    for (const width of [390, 320]) {
      await page.setViewportSize({ width, height: 844 });
      await expect.poll(() => listClippedAmounts(page)).toEqual([]);
    }
  });
}

test('a removed recorder sees the unsent writes, and then keeps no ledger data', async ({
  page,
  apiUrl,
  owner,
  openApp,
}) => {
  await createCustomer(owner, { name: 'Adam' });
  const recorder = await createRecorder(apiUrl, owner);
  await openApp({ account: recorder });
  await disconnectAfterSync(page, apiUrl);
  await recordEntry(page, 'Adam', 'debt', '250');
  await owner.api.DELETE('/members/{id}', { params: { path: { id: recorder.memberId } } });

  await restartOnline(page);

  await expect(page.getByText('1 change was not sent')).toBeVisible();
  await tapButtons(page, 'Continue');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Adam');
});
