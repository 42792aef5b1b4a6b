import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps}/*/test/**/*.test.ts', 'dev/test/**/*.test.ts'],
    exclude: ['apps/mobile/test/native/**'],
    globalSetup: 'apps/server/test/support/template-database.ts',
    // Each worker runs a server with its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
