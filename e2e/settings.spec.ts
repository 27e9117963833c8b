import type { Page } from '@playwright/test';

import { createCustomer, createDebtor, fetchStatementUrl, signIn } from './support/api';
import { answerDialog } from './support/app';
import { getRow, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { createRecorder } from './support/team';

async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
}

async function openDeletion(page: Page) {
  await openSettings(page);
  await getRow(page, 'Delete account').tap();
}

async function confirmDeletion(page: Page) {
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await tapButtons(page, 'Delete permanently');
  await expect(page.getByTestId('toast')).toHaveText('Your account was deleted');
}

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('a recorder has no delete, billing or team options', async ({
  page,
  apiUrl,
  owner,
  openApp,
}) => {
  await openApp({ account: await createRecorder(apiUrl, owner) });

  await openSettings(page);

  await expect(getRow(page, 'Sign out')).toBeVisible();
  await expect(page.getByText(/Delete|Subscri|Team|Backup|Currency/)).toHaveCount(0);
});

test('deleting the account signs out and ends statement links', async ({
  page,
  request,
  owner,
  openApp,
}) => {
  const statementUrl = await fetchStatementUrl(owner, await createDebtor(owner, 'Adam', '100.00'));
  await openApp({ account: owner });
  await openDeletion(page);

  await confirmDeletion(page);

  await expect(getRow(page, 'Continue with Google')).toBeVisible();
  expect((await request.get(statementUrl)).status()).toBe(404);
});

test("deleting the account erases the phone's records", async ({ page, owner, openApp }) => {
  await openApp({ account: owner });
  await openDeletion(page);

  await confirmDeletion(page);

  expect(await readStorage(page)).not.toMatch(/Nur Hardware|sessionToken/);
});

test("deleting the owner's account closes a recorder's ledger", async ({
  page,
  apiUrl,
  owner,
  openApp,
}) => {
  await createDebtor(owner, 'Adam', '100.00');
  await openApp({ account: await createRecorder(apiUrl, owner) });
  await getRow(page, 'Adam').waitFor();

  await owner.api.DELETE('/account');

  await page.reload();
  await expect(page.getByText(/no longer have access/)).toBeVisible();
});

test('a user with no business deletes their account from Business setup', async ({
  page,
  apiUrl,
  openApp,
}) => {
  const account = await signIn(apiUrl);
  await openApp({ account });
  await tapButtons(page, 'Delete account');

  await confirmDeletion(page);

  expect((await account.api.GET('/me')).response.status).toBe(401);
});

test('the ledger shows a new business name', async ({ page, owner, openApp }) => {
  await openApp({ account: owner });
  await openSettings(page);

  await getRow(page, 'Business name').tap();
  await page.getByRole('textbox', { name: 'Business name' }).fill('Nur & Sons');
  await tapButtons(page, 'Save');

  await page.getByRole('tab', { name: 'Ledger' }).tap();
  await expect(page.getByRole('heading', { name: 'Nur & Sons' })).toBeVisible();
});

test("the app follows a change of the business's language", async ({ page, owner, openApp }) => {
  await openApp({ account: owner, language: 'en' });
  await openSettings(page);

  await getRow(page, 'Business language').tap();
  await page.getByRole('radio', { name: 'עברית' }).tap();

  await expect(page.getByRole('tab', { name: 'הגדרות' })).toBeVisible();
});

test('a new currency converts no amount', async ({ page, owner, openApp }) => {
  await createDebtor(owner, 'Adam', '100.00');
  await openApp({ account: owner });
  await openSettings(page);

  await getRow(page, 'Currency').tap();
  await page.getByRole('dialog').getByLabel('Search', { exact: true }).fill('USD');
  await page.getByRole('radio', { name: /^US Dollar/ }).tap();
  await answerDialog(page, 'Change currency');

  await page.getByRole('tab', { name: 'Ledger' }).tap();
  await expect(page.getByTestId('total-receivable')).toContainText('$100.00');
});

test('the language chosen on a phone survives a restart', async ({ page, owner, openApp }) => {
  await openApp({ account: owner });
  await openSettings(page);
  await getRow(page, 'Language').tap();
  await page.getByRole('radio', { name: 'עברית' }).tap();

  await page.reload();

  await expect(page.getByRole('tab', { name: 'הגדרות' })).toBeVisible();
});

test.describe('a launch with app lock', () => {
  test.beforeEach(async ({ page, owner, openApp }) => {
    await createCustomer(owner, { name: 'Adam' });
    await openApp({ account: owner });
    await openSettings(page);
    await page.getByRole('switch', { name: 'App lock' }).tap();
    await answerDialog(page, 'Continue');
    await page.reload();
  });

  test('hides the ledger when the prompt is cancelled', async ({ page }) => {
    await answerDialog(page, 'Cancel');

    await expect(page.getByText('Your ledger is locked')).toBeVisible();
    await expect(getRow(page, 'Adam')).toHaveCount(0);
  });

  test('shows the ledger once it is unlocked', async ({ page }) => {
    await answerDialog(page, 'Continue');

    await expect(getRow(page, 'Adam')).toBeVisible();
  });
});
