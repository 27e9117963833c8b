import { fetchSignInCode } from '../dev/devMessages';
import { fetchLedger } from './support/api';
import { answerDialog } from './support/app';
import { chooseChequeAction, openChequesTab } from './support/cheques';
import { getRow, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { createLargeBusiness, pauseHistory } from './support/largeBusiness';
import { blockApi } from './support/network';
import { listReplicaDifferences } from './support/replica';
import { requestEmailCode } from './support/signIn';

const SIZE = { customerCount: 500, entryCount: 20_000 };
/** Longer than the sync loop's longest delay between attempts. */
const RETRY_TIMEOUT = { timeout: 60_000 };

test('a new phone downloads a long history, works on it offline and converges', async ({
  page,
  request,
  apiUrl,
  devServer,
  openApp,
}) => {
  test.slow();
  const owner = await createLargeBusiness(devServer, SIZE);
  // The notification job changes cheques, which it could otherwise do after the last pull.
  await request.post(`${apiUrl}/dev/jobs/run`, { failOnStatusCode: true });
  const resumeHistory = await pauseHistory(page, apiUrl);
  const progressBar = page.getByRole('progressbar', {
    name: 'Downloading the history…',
  });

  await test.step('record a payment before the history has arrived', async () => {
    await openApp();
    await requestEmailCode(page, owner.contact);
    await page.keyboard.insertText(await fetchSignInCode(apiUrl, owner.contact));
    await getRow(page, 'Customer \\d').first().tap();
    const paymentResponse = page.waitForResponse(`${apiUrl}/entries`, RETRY_TIMEOUT);
    await tapButtons(page, 'Add payment', ...'40', 'Save payment');

    expect((await paymentResponse).ok()).toBe(true);
    await expect(progressBar).toBeVisible();
  });

  await test.step('restart offline once it has arrived', async () => {
    await resumeHistory();
    await page.getByText('The history is downloaded').waitFor(RETRY_TIMEOUT);
    await blockApi(page, apiUrl);
    await page.reload();
  });

  await test.step('open a customer that was never opened', async () => {
    await getRow(page, 'Customer \\d').nth(2).tap();

    await expect(page.getByText(/Invoice \d+/).first()).toBeVisible();
    await tapButtons(page, 'Back');
  });

  await test.step('find an old payment by its invoice, and undo it', async () => {
    await page.getByLabel('Search the ledger').fill('2013');
    await page.getByRole('button', { name: /Invoice 2013/ }).tap();
    await page.getByRole('button', { name: /^Undo/ }).tap();
    await answerDialog(page, 'Yes, undo');
    await tapButtons(page, 'Back');
  });

  await test.step('bounce a cheque', async () => {
    await openChequesTab(page);
    await tapButtons(page, 'Search cheques');
    await page.keyboard.insertText('19999');
    await chooseChequeAction(page, '19999', 'Mark bounced');
    await page.getByRole('heading', { name: 'Mark as bounced' }).waitFor();
    await tapButtons(page, 'Mark bounced');
  });

  await test.step('reconnect', async () => {
    await tapButtons(page, 'Offline · 2 changes waiting');
    await page.unrouteAll();

    await expect(page.getByText('Everything is synced')).toBeVisible(RETRY_TIMEOUT);
    // A poll from the server's revision shows that the pull before it has been stored.
    const { revision } = await fetchLedger(owner);
    await page.waitForRequest(new RegExp(`/ledger\\?since=${revision}&`), RETRY_TIMEOUT);
  });

  expect(await listReplicaDifferences(page, owner)).toEqual([]);
});
