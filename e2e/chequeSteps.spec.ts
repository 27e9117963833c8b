import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import {
  createCheque,
  createDebtor,
  fetchBalance,
  fetchLedger,
  getDate,
  unwrapResponse,
} from './support/api';
import { answerDialog, launchApp } from './support/app';
import { chooseChequeAction, openChequesTab } from './support/cheques';
import { getButton, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';

const NUMBER = '000417';

let customerId = '';
let chequeId = '';

test.beforeEach(async ({ page, owner, openApp }) => {
  customerId = await createDebtor(owner, 'Adam', '300');
  chequeId = await createCheque(owner, customerId, '200', { number: NUMBER });
  await openApp({ account: owner });
  await openChequesTab(page);
  await waitForHistory(page);
});

/** The Cleared tab says that it is empty only once the history is complete. */
async function waitForHistory(page: Page) {
  await page.getByRole('radio', { name: 'Pending · 1' }).waitFor();
  await page.getByRole('radio', { name: 'Cleared' }).tap();
  await page.getByText('No cleared cheques yet').waitFor();
  await page.getByRole('radio', { name: 'Pending' }).tap();
}

async function openCheque(page: Page, tabName: string) {
  await page.getByRole('radio', { name: tabName }).tap();
  await getButton(page, /Adam/).tap();
  await page.getByRole('heading', { name: 'History' }).waitFor();
}

/** Returns the words from the cheque's title to its last event, without times and sync tags. */
async function readDetailText(page: Page): Promise<string> {
  const text = await page.locator('body').innerText();
  const [detailText] = /Cheque 000417.*Replacement recorded/s.exec(text)!;
  return detailText.replace(/Pending sync|\d\d:\d\d/g, '').replace(/\W+/g, ' ');
}

async function postponeAndDeposit(page: Page) {
  await chooseChequeAction(page, NUMBER, 'Change due date');
  await page.locator('input[type=date]').fill(getDate(45));
  await tapButtons(page, 'Done');
  await chooseChequeAction(page, NUMBER, 'Pass on');
  await page.getByLabel('Passed on to').fill('Carmel Cement');
  await tapButtons(page, 'Pass on');
  await chooseChequeAction(page, NUMBER, 'Back in hand');
  await page.getByText('Postponed').waitFor();
  await chooseChequeAction(page, NUMBER, 'Mark deposited');
  await page.getByText('Deposited', { exact: true }).waitFor();
}

async function correctAmountAndClearing(page: Page) {
  await chooseChequeAction(page, NUMBER, 'Correct');
  await page.getByLabel('Amount', { exact: true }).fill('250');
  await tapButtons(page, 'Save correction');
  await chooseChequeAction(page, NUMBER, 'Mark cleared');
  await answerDialog(page, 'Mark cleared');
  await openCheque(page, 'Cleared');
  await tapButtons(page, 'Undo “cleared”');
  await answerDialog(page, 'Undo “cleared”');
}

async function bounceAndReplace(page: Page) {
  await tapButtons(page, `Mark bounced, cheque ${NUMBER}`);
  await page.getByRole('radio', { name: 'No funds' }).tap();
  await page.getByLabel(/^Bank fee/).fill('35');
  await tapButtons(page, 'Mark bounced', 'Record again');
  await page.getByLabel('Cheque number').fill('000500');
  await tapButtons(page, 'Save cheque');
  await answerDialog(page, 'Don’t allow');
  await page.getByRole('heading', { name: 'Replaced by' }).waitFor();
}

test('a second phone shows the same cheque after every step was taken offline', async ({
  page,
  context,
  browser,
  apiUrl,
  owner,
}) => {
  test.slow();
  await context.setOffline(true);
  await postponeAndDeposit(page);
  await correctAmountAndClearing(page);
  await bounceAndReplace(page);
  const offlineDetail = await readDetailText(page);

  await context.setOffline(false);
  await expect.poll(() => fetchBalance(owner)).toBe('85.00');
  const secondPage = await browser.newPage();
  await launchApp(secondPage, apiUrl, { account: owner });
  await openChequesTab(secondPage);
  await waitForHistory(secondPage);
  await openCheque(secondPage, 'Bounced');

  await expect.poll(() => readDetailText(secondPage)).toBe(offlineDetail);
  await secondPage.close();
});

test('an offline bounce and its replacement are refused if another member cleared the cheque', async ({
  page,
  context,
  owner,
}) => {
  await context.setOffline(true);
  await openCheque(page, 'Pending');
  await bounceAndReplace(page);
  const request = { params: { path: { id: chequeId } }, body: { clientId: randomUUID() } };
  await unwrapResponse(owner.api.POST('/cheques/{id}/clear', request));

  await context.setOffline(false);

  await expect(page.getByText(/2 .*not saved/)).toBeVisible();
  expect((await fetchLedger(owner)).cheques).toEqual([]);
});

test('a cheque that a second phone also recorded is marked on both rows', async ({
  page,
  owner,
}) => {
  await createCheque(owner, customerId, '200', { bank: 'Bank Hapoalim', number: '417' });

  await page.reload();
  await openChequesTab(page);

  await expect(page.getByText('Possible duplicate')).toHaveCount(2);
});
