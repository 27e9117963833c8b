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
