import type { Page } from '@playwright/test';

import {
  createCheque,
  createCustomer,
  createEntry,
  fetchLedger,
  signIn,
  unwrapResponse,
  type Account,
} from './support/api';
import { answerDialog, restartSignedIn } from './support/app';
import { getRow, tapButtons } from './support/controls';
import { chooseFixture } from './support/files';
import { expect, test } from './support/fixtures';
import { blockApi, dropNextResponse } from './support/network';

async function attachPhoto(page: Page) {
  await getRow(page, 'Attach a photo').tap();
  await chooseFixture(getRow(page, 'Take a photo'), 'photos/cheque.jpg');
}

/** Returns the actions of the activity log, newest first. */
async function fetchActions({ api }: Account) {
  const { items } = await unwrapResponse(api.GET('/activity'));
  return items.map((item) => item.action);
}

test('a photo taken offline survives a restart and follows its entry', async ({
  page,
  owner,
  openApp,
  apiUrl,
}) => {
  await createCustomer(owner, { name: 'Adam' });
  await openApp({ account: owner });
  await getRow(page, 'Adam').tap();
  await blockApi(page, apiUrl);
  await tapButtons(page, 'Add debt', ...'250');
  await attachPhoto(page);
  await tapButtons(page, 'Save debt');
  // Unlike a phone, a browser loses the picker's file at a restart.
  await page.waitForFunction(() =>
    Object.values(localStorage).join().includes('"isFileCopied":true'),
  );
  await page.reload();
  await page.getByText('Offline · 2 changes waiting').waitFor();

  await page.unrouteAll();

  await expect
    .poll(() => fetchActions(owner))
    .toEqual(['photo_attached', 'debt_recorded', 'customer_created']);
  await getRow(page, 'Adam').tap();
  await getRow(page, 'Debt').tap();
  await expect(page.getByText('Attached by Nabil')).toBeVisible();
});

test('a cheque photo whose response is lost is attached once', async ({
  page,
  owner,
  openApp,
  apiUrl,
}) => {
  await createCheque(owner, await createCustomer(owner, { name: 'Adam' }), '200');
  await openApp({ account: owner });
  await getRow(page, 'Adam').tap();
  await getRow(page, 'Cheque \\d').tap();
  await getRow(page, 'Attach a photo').waitFor();
  await dropNextResponse(page, `${apiUrl}/entries/*/photo`);
  await attachPhoto(page);

  await tapButtons(page, 'Retry');

  await expect(getRow(page, 'Replace the photo')).toBeVisible();
  expect(await fetchActions(owner)).toEqual([
    'photo_attached',
    'cheque_recorded',
    'customer_created',
  ]);
});

test.describe('a refused debt with a photo', () => {
  test.beforeEach(async ({ page, owner, openApp, apiUrl }) => {
    const limit = { limitAmount: '1000.00', limitMode: 'block' } as const;
    const customerId = await createCustomer(owner, { name: 'Adam', ...limit });
    await openApp({ account: owner });
    await getRow(page, 'Adam').tap();
    await blockApi(page, apiUrl);
    await tapButtons(page, 'Add debt', ...'300');
    await attachPhoto(page);
    await tapButtons(page, 'Save debt', 'Back');
    await createEntry(owner, customerId, '900.00');
    await page.unrouteAll();
    await page.reload();
    await tapButtons(page, '1 not saved');
  });

  test('is corrected with another photo, which alone is attached', async ({ page, owner }) => {
    await tapButtons(page, 'Correct', 'Delete', 'Replace the photo');
    await chooseFixture(getRow(page, 'Take a photo'), 'photos/notebook-en.jpg');

    await tapButtons(page, 'Save debt');

    await expect(page.getByText('Everything is synced')).toBeVisible();
    const actions = await fetchActions(owner);
    expect(actions.filter((action) => action === 'photo_attached')).toHaveLength(1);
  });

  test('is dismissed with its photo', async ({ page }) => {
    await tapButtons(page, 'Dismiss');

    await answerDialog(page, 'Dismiss');

    await expect(page.getByText('Everything is synced')).toBeVisible();
  });
});

test('an import file that got a 401 is sent after the next sign-in', async ({
  page,
  owner,
  openApp,
  apiUrl,
}) => {
  await openApp({ account: owner });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getRow(page, 'Import').tap();
  await page.route(
    `${apiUrl}/media`,
    (route) => owner.api.POST('/auth/sign-out').then(() => route.continue()),
    { times: 1 },
  );
  await chooseFixture(getRow(page, 'Choose a file'), 'spreadsheets/balances.csv');
  await page.getByText(/session has ended/).waitFor();

  const { api, token } = await signIn(apiUrl, owner.contact);
  await restartSignedIn(page, token);

  await expect
    .poll(async () => (await unwrapResponse(api.GET('/drafts'))).items)
    .toMatchObject([{ rawKind: 'spreadsheet' }]);
});

test('a customer is created from a contact with two numbers', async ({ page, owner, openApp }) => {
  await openApp({ account: owner });
  await tapButtons(page, 'Add customer', 'Choose from contacts');
  await page.getByText('Galil Aluminium').tap();
  await page.getByText('+972 54 555 0188').tap();

  await tapButtons(page, 'Save');

  await expect
    .poll(async () => (await fetchLedger(owner)).customers)
    .toMatchObject([{ name: 'Galil Aluminium', phoneE164: '+972545550188' }]);
});
