import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns `CHROMIUM_PATH` or the `chromium` on `PATH`. With neither, Playwright uses its own. */
export function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  return (
    process.env.CHROMIUM_PATH ??
    directories.map((directory) => path.join(directory, 'chromium')).find(existsSync)
  );
}
