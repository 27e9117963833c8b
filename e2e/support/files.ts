import type { Locator } from '@playwright/test';

/** The first recognition also starts a process and loads its models. */
export const RECOGNITION_TIMEOUT = { timeout: 90_000 };

/** Presses `button`, and answers the preview's file chooser with a file of `fixtures/`. */
export async function chooseFixture(button: Locator, fixturePath: string) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(`fixtures/${fixturePath}`);
}
