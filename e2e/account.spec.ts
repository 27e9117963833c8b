import type { Page } from '@playwright/test';
import { randomInt } from 'node:crypto';

import { fetchSignInCode } from '../dev/devMessages';
import {
  createDebtor,
  createOwner,
  generateEmail,
  signIn,
  unwrapResponse,
  type Account,
} from './support/api';
import { answerDialog, launchApp } from './support/app';
import { getButton, getRow, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { createRecorder } from './support/team';

async function openProfile(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await getRow(page, name).tap();
}

async function confirmEmail(page: Page, apiUrl: string, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.keyboard.press('Enter');
  const firstCell = page.getByRole('textbox', { name: 'Sign-in code' }).first();
  await firstCell.waitFor();
  await firstCell.fill(await fetchSignInCode(apiUrl, email));
}

function inviteUser(owner: Account, { contact }: Account) {
  return unwrapResponse(owner.api.POST('/members', { body: { contact, displayName: 'Yusuf' } }));
}

test('an owner who loses the phone signs in by email and signs it out', async ({
  browser,
  page,
  apiUrl,
  openApp,
}) => {
  const lostPhone = await signIn(apiUrl, `+97252${randomInt(1_000_000, 9_999_999)}`);
  const body = {
    name: 'Nur Hardware',
    currency: 'ILS',
    timezone: 'Asia/Jerusalem',
    language: 'en',
    displayName: 'Nabil',
  } as const;
  await unwrapResponse(lostPhone.api.POST('/business', { body }));
  await createDebtor(lostPhone, 'Adam', '100.00');
  const email = generateEmail();
  await openApp({ account: lostPhone });
  await openProfile(page, 'Nabil');
  await getRow(page, 'Add an email address').tap();
  await confirmEmail(page, apiUrl, email);
  await page.getByTestId('toast').waitFor();
  const newPhone = await browser.newPage();
  await launchApp(newPhone, apiUrl);

  await tapButtons(newPhone, 'Continue with email');
  await confirmEmail(newPhone, apiUrl, email);
  await expect(getRow(newPhone, 'Adam')).toContainText('₪100.00');
  await openProfile(newPhone, 'Nabil');
  await getButton(newPhone, /^Sign out .+/).tap();
  await answerDialog(newPhone, 'Sign out');

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await newPhone.close();
});

test('a recorder who leaves can delete the account', async ({ page, apiUrl, owner, openApp }) => {
  await openApp({ account: await createRecorder(apiUrl, owner) });
  await openProfile(page, 'Yusuf');

  await getRow(page, 'Leave').tap();
  await answerDialog(page, 'Leave');

  await expect(getButton(page, 'Delete account')).toBeVisible();
});

test('the owner of an empty business joins another', async ({ page, apiUrl, owner, openApp }) => {
  await createDebtor(owner, 'Adam', '100.00');
  const invitee = await createOwner(apiUrl);
  await inviteUser(owner, invitee);
  await openApp({ account: invitee });
  await tapButtons(page, 'View');

  await getButton(page, /^Join/).tap();

  await expect(getRow(page, 'Adam')).toBeVisible();
});

test('Join has no Back button as the first screen', async ({ page, apiUrl, owner, openApp }) => {
  const invitee = await signIn(apiUrl);
  await inviteUser(owner, invitee);
  await openApp();
  await tapButtons(page, 'Continue with email');

  await confirmEmail(page, apiUrl, invitee.contact);

  await getButton(page, /^Join/).waitFor();
  await expect(getButton(page, 'Back')).toHaveCount(0);
});

test('Business setup follows its language at once', async ({ page, apiUrl, openApp }) => {
  await openApp({ account: await signIn(apiUrl) });

  await page.getByRole('radio', { name: 'עברית' }).tap();

  await expect(page.getByRole('heading')).toHaveText(/[א-ת]/);
});
