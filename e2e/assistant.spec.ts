import type { Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { createCustomer, fetchEntries, fetchLedger } from './support/api';
import { getButton } from './support/controls';
import { chooseFixture, RECOGNITION_TIMEOUT } from './support/files';
import { expect, test as base } from './support/fixtures';
import { dropNextResponse } from './support/network';
import { fetchDevMessages } from '../dev/devMessages';

const OWNER_PHONE = '+12025550177';

const test = base.extend<{ customerId: string }>({
  customerId: [
    async ({ owner, openApp, page }, provide) => {
      const customerId = await createCustomer(owner, { name: 'Sam' });
      await openApp({ account: owner });
      await page.getByRole('tab', { name: 'Assistant' }).click();
      await provide(customerId);
    },
    { auto: true },
  ],
});

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

async function sendVoiceNote(page: Page, fileName: string) {
  await getButton(page, 'Record a voice note').click();
  await chooseFixture(getButton(page, 'Send the voice note'), `voice/${fileName}`);
}

/** Posts a signed webhook with the dev command, and returns the assistant's reply. */
async function sendWhatsAppMessage(
  apiUrl: string,
  ...command: string[]
): Promise<string | undefined> {
  const fetchReplies = () => fetchDevMessages(apiUrl, OWNER_PHONE);
  const replyCount = (await fetchReplies()).length;
  const options = ['--api-url', apiUrl, '--sender', OWNER_PHONE];
  await promisify(execFile)(
    'poetry',
    ['run', 'python', '-m', 'dev.whatsapp', ...options, ...command],
    { cwd: 'server' },
  );
  await expect.poll(async () => (await fetchReplies()).length).toBeGreaterThan(replyCount);
  return (await fetchReplies()).at(-1)?.text;
}

const SAM_DEBT = { type: 'debt', amount: '250.00', source: 'assistant' };
const SAM_DEBT_CARD = /Sam.*₪250\.00.*Debt.*Balance ₪0\.00 → ₪250\.00/;

test('a typed message is recorded only on approval', async ({ page, owner, customerId }) => {
  await sendText(page, 'Sam took 250');
  await expect(page.getByTestId('draft-card')).toContainText(SAM_DEBT_CARD);
  await expect(page.getByRole('tab', { name: 'Assistant, 1' })).toBeVisible();
  expect(await fetchEntries(owner, customerId)).toEqual([]);

  await getButton(page, 'Approve').click();

  await expect(page.getByTestId('toast')).toContainText('Debt of ₪250.00 saved for Sam');
  expect(await fetchEntries(owner, customerId)).toMatchObject([SAM_DEBT]);
});

async function linkWhatsApp(page: Page, apiUrl: string) {
  await page.evaluate(() => {
    window.open = () => null;
  });
  await getButton(page, 'Assistant on WhatsApp').click();
  await getButton(page, 'Link WhatsApp').click();
  await sendWhatsAppMessage(apiUrl, 'text', await page.getByText(/^DL-/).innerText());
  await expect(page.getByText('WhatsApp is linked')).toBeVisible();
}

test('a WhatsApp message is recorded only on approval', async ({
  page,
  apiUrl,
  owner,
  customerId,
}) => {
  await linkWhatsApp(page, apiUrl);

  const reply = await sendWhatsAppMessage(apiUrl, 'text', 'Sam took 250');
  expect(reply).toContain('Customer: Sam\nType: Debt\nAmount: ₪250.00');
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('draft-card')).toContainText(SAM_DEBT_CARD);
  expect(await fetchEntries(owner, customerId)).toEqual([]);

  await sendWhatsAppMessage(apiUrl, 'approve');

  expect(await fetchEntries(owner, customerId)).toMatchObject([SAM_DEBT]);
});

test('retries after lost responses record once', async ({ page, owner, customerId }) => {
  await dropNextResponse(page, /\/drafts$/);
  await sendText(page, 'Sam took 250');
  await dropNextResponse(page, /\/approve$/);
  await getButton(page, 'Approve').click();
  await expect(page.getByRole('alert')).toContainText('No connection');

  await getButton(page, 'Approve').click();

  await expect(page.getByText('Just say what happened')).toBeVisible();
  expect(await fetchEntries(owner, customerId)).toMatchObject([SAM_DEBT]);
});

test('an approval that is repeated after a restart records once', async ({
  page,
  owner,
  customerId,
}) => {
  await sendText(page, 'Sam 250');
  await page.getByRole('radio', { name: 'Debt' }).click();
  await page.waitForFunction(() =>
    Object.entries(localStorage).some(
      ([key, value]) => key.endsWith('cache/queries') && value.includes('Sam 250'),
    ),
  );
  // With `GET /drafts` blocked, the stored list still shows the card after its approval.
  await page.route(/\/drafts\?/, (route) => route.abort());
  await dropNextResponse(page, /\/approve$/);
  await getButton(page, 'Approve').click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await page.reload();
  await page.getByRole('tab', { name: 'Assistant' }).click();

  await getButton(page, 'Approve').click();

  await expect(page.getByTestId('toast')).toContainText('already approved');
  expect(await fetchEntries(owner, customerId)).toMatchObject([SAM_DEBT]);
});

test('a voice note becomes a card that plays it', async ({ page }) => {
  await sendVoiceNote(page, 'sam-took-250.m4a');

  await expect(page.getByTestId('draft-card')).toContainText(SAM_DEBT_CARD, RECOGNITION_TIMEOUT);
  await getButton(page, 'Play the voice note').click();
  await expect(getButton(page, 'Stop the voice note')).toBeVisible();
});

test('a voice note with an ambiguous name is recorded in two taps', async ({ page, owner }) => {
  await createCustomer(owner, { name: 'Sam' });
  await sendVoiceNote(page, 'sam-took-250.ogg');

  await page.getByRole('radio', { name: 'Sam' }).first().click(RECOGNITION_TIMEOUT);
  await getButton(page, 'Approve').click();

  await expect(page.getByTestId('toast')).toContainText('Debt of ₪250.00 saved for Sam');
});

test("a card's last choice focuses its empty amount", async ({ page }) => {
  await sendText(page, 'Sam');

  await page.getByRole('radio', { name: 'Debt' }).click();

  await expect(page.getByRole('textbox', { name: 'Amount' })).toBeFocused();
});

test('a cheque photo becomes a pending cheque', async ({ page, owner, customerId }) => {
  await getButton(page, 'Send a photo').click();
  await chooseFixture(getButton(page, 'Take a photo'), 'photos/cheque.jpg');
  await page
    .getByTestId('draft-card')
    .getByRole('button', { name: 'Search' })
    .click(RECOGNITION_TIMEOUT);
  await page.getByRole('radio', { name: 'Sam' }).click();

  await getButton(page, 'Approve').click();

  await expect(page.getByTestId('toast')).toBeVisible();
  expect((await fetchLedger(owner)).cheques).toMatchObject([
    { customerId, amount: '1500.00', bank: 'Arab Bank', number: '000417', dueDate: '2027-03-05' },
  ]);
});

test('a WhatsApp card that was edited in the app is approved with the edit', async ({
  page,
  apiUrl,
  owner,
  customerId,
}) => {
  await linkWhatsApp(page, apiUrl);
  await sendWhatsAppMessage(apiUrl, 'text', 'Sam took 300');
  await getButton(page, 'Back').click();
  await getButton(page, 'Edit').click();
  const editResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('textbox', { name: 'Amount' }).fill('30');
  await editResponse;
  await sendWhatsAppMessage(apiUrl, 'approve');
  expect(await fetchEntries(owner, customerId)).toEqual([]);

  await sendWhatsAppMessage(apiUrl, 'approve');

  expect(await fetchEntries(owner, customerId)).toMatchObject([{ amount: '30.00' }]);
});

test('an unclear amount is recorded in two taps', async ({ page }) => {
  await sendText(page, 'Sam took 3 bags at 50');

  await page.getByRole('radio', { name: /^₪150/ }).click();
  await getButton(page, 'Approve').click();

  await expect(page.getByTestId('toast')).toContainText('Debt of ₪150.00 saved for Sam');
});

test("a new customer's card is undone from its toast", async ({ page, owner }) => {
  await sendText(page, 'Fadi took 80');
  await page.getByRole('radio', { name: 'Create new' }).click();
  await getButton(page, 'Approve').click();

  await getButton(page, 'Undo').click();

  await expect
    .poll(async () => (await fetchLedger(owner)).customers.find(({ name }) => name === 'Fadi'))
    .toMatchObject({ balance: '0.00' });
});
