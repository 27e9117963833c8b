import { expect, test } from './support/fixtures';
import { fetchDevMessages, fetchSignInCode } from '../dev/devMessages';
import { generateEmail, getDate } from './support/api';

test.beforeEach(async ({ page, owner, openApp }) => {
  await openApp({ account: owner });
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Backup' }).tap();
});

test('a confirmed address gets the first workbook', async ({ page, apiUrl, runJobsAt }) => {
  const address = generateEmail();
  await page.getByRole('radio', { name: 'Weekly' }).tap();
  await page.getByLabel('Email address').fill(address);
  await page.getByRole('button', { name: 'Save' }).tap();
  const firstCell = page.getByRole('textbox', { name: 'Sign-in code' }).first();
  await firstCell.waitFor();
  await firstCell.fill(await fetchSignInCode(apiUrl, address));
  await page.getByText('Next backup').waitFor();

  await runJobsAt(new Date().toISOString());

  await expect(page.getByText('Last sent: Today')).toBeVisible();
  const messages = await fetchDevMessages(apiUrl, address);
  expect(messages.flatMap(({ attachmentNames }) => attachmentNames)).toEqual([
    `Dueleaf-${getDate()}.xlsx`,
  ]);
});

test('Export now shares the workbook', async ({ page }) => {
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export now' }).tap();

  expect((await download).suggestedFilename()).toBe(`Dueleaf-${getDate()}.xlsx`);
});
