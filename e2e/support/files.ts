import type { FileChooser, Locator } from '@playwright/test';

/** The first recognition also starts a process and loads its models. */
export const RECOGNITION_TIMEOUT = { timeout: 90_000 };

/** Presses `button`, and answers the preview's file chooser. */
async function chooseFile(button: Locator, file: Parameters<FileChooser['setFiles']>[0]) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(file);
}

export function chooseFixture(button: Locator, fixturePath: string) {
  return chooseFile(button, `fixtures/${fixturePath}`);
}

export function chooseCsv(button: Locator, text: string) {
  return chooseFile(button, { name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}
