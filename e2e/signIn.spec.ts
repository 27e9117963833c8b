import type { Page } from '@playwright/test';

import { fetchSignInCode } from '../dev/devMessages';
import { generateEmail, signIn, unwrapResponse } from './support/api';
import { answerDialog } from './support/app';
import { pickOption } from './support/controls';
import { expect, test } from './support/fixtures';
import { requestEmailCode } from './support/signIn';

function getSetupHeading(page: Page) {
  return page.getByRole('heading', { name: 'Set up your business' });
}

test('an email code takes a new user to business setup', async ({ page, openApp, apiUrl }) => {
  const email = generateEmail();
  await openApp();
  await requestEmailCode(page, email.toUpperCase());

  await page.keyboard.type(await fetchSignInCode(apiUrl, email));

  await expect(getSetupHeading(page)).toBeVisible();
});

test('a pasted code takes a returning user to the ledger', async ({
  page,
  openApp,
  apiUrl,
  owner,
}) => {
  await openApp();
  await requestEmailCode(page, owner.contact);

  await page.keyboard.insertText(await fetchSignInCode(apiUrl, owner.contact));

  await expect(page.getByText('Nur Hardware')).toBeVisible();
});

test('the right code works after "Code invalid"', async ({ page, openApp, apiUrl }) => {
  const email = generateEmail();
  await openApp();
  await requestEmailCode(page, email);
  const code = await fetchSignInCode(apiUrl, email);
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('Code invalid')).toBeVisible();

  await page.keyboard.type(code);

  await expect(getSetupHeading(page)).toBeVisible();
});

test('a code typed offline signs in on Retry', async ({ page, context, openApp, apiUrl }) => {
  const email = generateEmail();
  await openApp();
  await requestEmailCode(page, email);
  await context.setOffline(true);
  await page.keyboard.type(await fetchSignInCode(apiUrl, email));
  await expect(page.getByText('No connection')).toBeVisible();
  await context.setOffline(false);

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getSetupHeading(page)).toBeVisible();
});

test('a WhatsApp number of a picked country signs in', async ({ page, openApp, apiUrl }) => {
  await openApp();
  await page.getByRole('button', { name: 'Continue with WhatsApp' }).click();
  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByLabel('Search', { exact: true }).fill('jordan');
  await pickOption(page, /Jordan/);
  await page.getByRole('textbox', { name: 'WhatsApp number' }).fill('079 123 4567');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('+962 7 9123 4567')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Sign-in code' }).first()).toBeFocused();

  await page.keyboard.type(await fetchSignInCode(apiUrl, '+962791234567'));

  await expect(getSetupHeading(page)).toBeVisible();
});

test('Arabic-Indic digits fill the code from left to right', async ({ page, openApp }) => {
  await openApp({ language: 'ar' });
  await page.getByRole('button', { name: 'المتابعة بالبريد الإلكتروني' }).click();
  await page.getByRole('textbox').fill(generateEmail());
  await page.keyboard.press('Enter');
  const cells = page.getByRole('textbox', { name: 'رمز الدخول' });
  await expect(cells.first()).toBeFocused();

  await page.keyboard.type('٠٤٨٢١');

  const valuesFromLeft = await cells.evaluateAll((inputs: HTMLInputElement[]) =>
    inputs.sort((first, second) => first.offsetLeft - second.offsetLeft).map(({ value }) => value),
  );
  expect(valuesFromLeft).toEqual(['0', '4', '8', '2', '1', '']);
});

for (const provider of ['Apple', 'Google']) {
  test(`${provider} signs in and fills in the user's name`, async ({ page, openApp }) => {
    await openApp();
    await page.getByRole('button', { name: `Continue with ${provider}` }).click();

    await answerDialog(page, 'Continue');

    await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('Sami Odeh');
  });
}

test('business setup opens the ledger in the chosen language', async ({
  page,
  openApp,
  apiUrl,
}) => {
  const account = await signIn(apiUrl);
  await openApp({ account, language: 'en' });
  await page.getByRole('textbox', { name: 'Your name' }).fill('Nadia');
  await page.getByRole('textbox', { name: 'Business name' }).fill('Nur Hardware');
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByLabel('Search', { exact: true }).fill('hebron');
  await pickOption(page, /Hebron/);
  await page.getByRole('radio', { name: 'العربية' }).click();

  await page.getByRole('button', { name: 'فتح دفتري' }).click();

  await expect(page.getByRole('tab', { name: 'الدفتر' })).toBeVisible();
  const { business } = await unwrapResponse(account.api.GET('/me'));
  expect(business).toMatchObject({
    name: 'Nur Hardware',
    currency: 'ILS',
    timezone: 'Asia/Hebron',
  });
});
