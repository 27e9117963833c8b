import { signIn } from './support/api';
import { tapButtons } from './support/controls';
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
