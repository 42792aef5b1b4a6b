import { resolve } from 'node:path';
import { test as baseTest, expect, type BrowserContext } from '@playwright/test';
import { createAccount } from '../../apps/server/test/support/members';
import { startTestServer } from '../../apps/server/test/support/test-server';

export { expect };
export * from '../../apps/server/test/support/letters';
export * from '../../apps/server/test/support/members';

// Chromium logs each refusal and each request made while offline. A 500 is not among them.
const expectedErrorPattern = /^Failed to load resource: (net::|.*status of (4\d\d|503))/;

export function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) => errors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !expectedErrorPattern.test(message.text()))
      errors.push(message.text());
  });
}

/** Each test gets its own server and database, and fails on an unexpected browser error. */
export const test = baseTest.extend({
  server: async ({}, use) => {
    const server = await startTestServer({
      webDirectory: resolve('dev/mobile/dist'),
      consoleDirectory: resolve('apps/console/dist'),
    });
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
  browserErrors: async ({}, use) => {
    const errors = [];
    await use(errors);
    expect(errors).toEqual([]);
  },
  context: async ({ context, browserErrors }, use) => {
    collectErrors(context, browserErrors);
    await use(context);
  },
  /** Opens `path` in a new browser profile, signed in as `member` unless that is null. */
  openApp: async ({ browser, server, browserErrors }, use) => {
    const contexts = [];
    await use(async (member, path = '/', contextOptions = {}) => {
      const storageState = member ? await createSignedInState(server, member) : undefined;
      const context = await browser.newContext({
        baseURL: server.url,
        storageState,
        ...contextOptions,
      });
      contexts.push(context);
      collectErrors(context, browserErrors);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

async function createSignedInState(server, member) {
  const { accountId, refreshToken } = await createAccount(server, member.email);
  return {
    cookies: [
      {
        name: 'refresh_token',
        value: refreshToken,
        domain: 'localhost',
        path: '/api/v1/session',
        httpOnly: true,
      },
    ],
    origins: [
      { origin: server.url, localStorage: [{ name: 'session/account-id', value: accountId }] },
    ],
  };
}
