import type { Page } from '@playwright/test';

import { createCustomer, generateEmail, signIn, unwrapResponse, type Account } from './support/api';
import { answerDialog } from './support/app';
import { expect, test } from './support/fixtures';
import { createRecorder } from './support/team';

function createInvitation({ api }: Account, contact: string) {
  return unwrapResponse(api.POST('/members', { body: { contact, displayName: 'Maya' } }));
}

async function openTeam(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Team/ }).click();
}

test('the owner invites a phone number and shares the invitation', async ({
  page,
  openApp,
  owner,
}) => {
  await openApp({ account: owner });
  await openTeam(page);
  await page.getByRole('button', { name: 'Invite a recorder' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Maya');
  await page.getByRole('radio', { name: 'WhatsApp' }).click();
  await page.getByRole('textbox', { name: 'WhatsApp number' }).fill('052-345-6789');
  await page.getByRole('button', { name: 'Create invitation' }).click();

  await page.getByRole('button', { name: 'Share invitation' }).click();

  await expect(page.getByRole('alertdialog')).toContainText(/Nur Hardware.*\+972 52 345 6789/s);
});

test('an invitee joins instead of setting up a business', async ({
  page,
  openApp,
  apiUrl,
  owner,
}) => {
  const email = generateEmail();
  await createCustomer(owner, { name: 'Samir Mansour' });
  await createInvitation(owner, email.toUpperCase());
  await openApp({ account: await signIn(apiUrl, email) });

  await page.getByRole('button', { name: 'Join Nur Hardware' }).click();

  await expect(page.getByText('Samir Mansour')).toBeVisible();
});

test('a user who signed in first finds a later invitation', async ({
  page,
  openApp,
  apiUrl,
  owner,
}) => {
  const account = await signIn(apiUrl);
  await openApp({ account });
  await page.getByRole('button', { name: 'Join an existing business' }).click();
  await createInvitation(owner, account.contact);

  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(page.getByRole('button', { name: 'Join Nur Hardware' })).toBeVisible();
});

test('a recorder whom the owner removes loses access', async ({ page, openApp, apiUrl, owner }) => {
  const recorder = await createRecorder(apiUrl, owner);
  await openApp({ account: owner });
  await openTeam(page);
  await page.getByRole('button', { name: /Yusuf/ }).click();
  await page.getByRole('button', { name: 'Remove from team' }).click();

  await answerDialog(page, 'Remove from team');

  await expect(page.getByText('Yusuf was removed')).toBeVisible();
  expect((await recorder.api.GET('/ledger')).error?.code).toBe('membership_required');
});
