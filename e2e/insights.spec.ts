import { createDebtor, createEntry, createOwner, signIn } from './support/api';
import { getRow, tapButtons } from './support/controls';
import { expect, test } from './support/fixtures';

function parseMinorUnits(text: string): number {
  return Number(text.match(/₪[\d,.]+/)?.[0].replace(/\D/g, ''));
}

test('the ageing buckets sum to the total of the Ledger', async ({ page, apiUrl, openApp }) => {
  await openApp({ account: await signIn(apiUrl, 'owner@dueleaf.example') });
  const totalText = await page.getByTestId('total-receivable').getByText('₪').innerText();

  await tapButtons(page, 'Insights');

  const buckets = page.getByRole('button', { name: /days: ₪/ });
  await expect(buckets).toHaveCount(4);
  const amounts = (await buckets.allInnerTexts()).map(parseMinorUnits);
  expect(amounts.reduce((sum, amount) => sum + amount)).toBe(parseMinorUnits(totalText));
});

test.describe('the period report', () => {
  test.beforeEach(async ({ page, apiUrl, openApp }) => {
    const account = await createOwner(apiUrl);
    const customerId = await createDebtor(account, 'Samir', '1000.00');
    await createEntry(account, customerId, '120.00', { type: 'payment', category: 'return' });
    await openApp({ account });
    await tapButtons(page, 'Insights');
    await getRow(page, 'Period report').tap();
  });

  test('counts a return as an adjustment', async ({ page }) => {
    await expect(getRow(page, 'Samir.*Sales')).toContainText(/Adjustments.*120\.00.*880\.00/);
  });

  test('is shared as an Excel file', async ({ page }) => {
    const download = page.waitForEvent('download');

    await tapButtons(page, 'Share as Excel');

    expect((await download).suggestedFilename()).toMatch(/^Dueleaf-[\d-]+_[\d-]+\.xlsx$/);
  });
});
