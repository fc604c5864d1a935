import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: __dirname,
  testIgnore: [],
  timeout: 600_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
});
