import { createCheque, createDebtor, createOwner, getDate } from './support/api';
import { answerDialog } from './support/app';
import { openChequesTab } from './support/cheques';
import { tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';
import { fetchDevMessages } from '../dev/devMessages';

test.describe('a push for a cheque that is due in four days', () => {
  let deviceToken = '';

  test.beforeEach(async ({ page, apiUrl, openApp }) => {
    // Amman is at +03:00 all year.
    const owner = await createOwner(apiUrl, { timezone: 'Asia/Amman' });
    await createCheque(owner, await createDebtor(owner, 'Adam', '300'), '200', {
      dueDate: getDate(4),
    });
    await openApp({ account: owner });
    const registration = page.waitForResponse((response) => response.request().method() === 'PUT');
    await openChequesTab(page);
    await tapButtons(page, 'Turn on notifications');
    await answerDialog(page, /^Allow$/);
    deviceToken = (await registration).request().postDataJSON().token;
  });

  test('is not sent before 09:00 on the day before', async ({ apiUrl, runJobsAt }) => {
    await runJobsAt(`${getDate(3)}T08:59:00+03:00`);

    expect(await fetchDevMessages(apiUrl, deviceToken)).toEqual([]);
  });

  test('is sent once', async ({ apiUrl, runJobsAt }) => {
    await runJobsAt(`${getDate(3)}T09:00:00+03:00`);

    await runJobsAt(`${getDate(4)}T09:00:00+03:00`);

    expect(await fetchDevMessages(apiUrl, deviceToken)).toHaveLength(1);
  });

  test('opens the cheque', async ({ page, runJobsAt }) => {
    await runJobsAt(`${getDate(3)}T09:00:00+03:00`);

    await page.getByTestId('notification').getByText('Cheque due tomorrow').tap();

    await expect(page.getByRole('heading', { name: 'Cheque 000417' })).toBeVisible();
  });
});

test('without a gateway, the phone notifies by itself', async ({
  page,
  apiUrl,
  owner,
  openApp,
}) => {
  await page.route(`${apiUrl}/capabilities`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { services: [] } }),
  );
  await createCheque(owner, await createDebtor(owner, 'Adam', '300'), '200', {
    dueDate: getDate(),
  });
  await openApp({ account: owner });

  await openChequesTab(page);
  await tapButtons(page, 'Turn on notifications');
  await answerDialog(page, /^Allow$/);

  await expect(page.getByTestId('notification')).toContainText('Cheque due today');
});
