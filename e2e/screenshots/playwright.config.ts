import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { SceneOptions } from './support/fixtures';

const [previewServer] = [baseConfig.webServer].flat();

export default defineConfig<SceneOptions>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.ts',
  globalSetup: './support/globalSetup.ts',
  timeout: 300_000,
  use: { ...baseConfig.use, contextOptions: { reducedMotion: 'reduce' } },
  webServer: previewServer && { ...previewServer, cwd: '../../dev' },
  projects: [
    { name: 'en', use: { language: 'en', hasAxeScan: true } },
    { name: 'ar', use: { language: 'ar', colorScheme: 'dark' } },
    { name: 'he', use: { language: 'he' } },
    { name: 'readme', testMatch: 'readme.ts', use: { deviceScaleFactor: 1.5 } },
  ],
});
