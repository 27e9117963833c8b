import type { Locator, Page } from '@playwright/test';

/** `name` is a regular expression for the start of the row's text. */
export function getRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function tapButtons(page: Page, ...names: string[]): Promise<void> {
  for (const name of names) await getButton(page, name).tap();
}

/** Also waits for the picker to close, since the browser's modal moves the focus as it does. */
export async function pickOption(page: Page, name: string | RegExp) {
  const option = page.getByRole('radio', { name });
  await option.tap();
  await option.waitFor({ state: 'detached' });
}
