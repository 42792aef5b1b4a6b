import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: ['readme.ts', 'gallery.ts'],
  globalSetup: '../../apps/server/test/support/template-database.ts',
});
