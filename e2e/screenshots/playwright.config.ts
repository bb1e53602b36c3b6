import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results',
  projects: [
    { name: 'readme', testMatch: 'readme.ts', use: { deviceScaleFactor: 2 } },
    { name: 'all', testMatch: 'allStates.ts' },
  ],
});
