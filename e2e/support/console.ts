import { createModerator, createProfileCase } from '../../apps/server/test/support/moderation';
import { expect, test as baseTest } from './fixtures';
import { laptopViewport } from './steps';

export * from '../../apps/server/test/support/moderation';

export const test = baseTest.extend({
  moderator: async ({ server }, use) => use(await createModerator(server, 'mo@example.com')),
  /** Opens `path` of the console in a new browser profile, signed in as `moderator`. */
  openConsole: ({ openApp, moderator }, use) =>
    use(async (path = '/', contextOptions = {}) => {
      const cookie = {
        name: 'staff_token',
        value: await moderator.createAccessToken(),
        domain: 'localhost',
        path: '/api/v1/staff',
        httpOnly: true,
      };
      return openApp(null, `/console${path}`, {
        viewport: laptopViewport,
        storageState: { cookies: [cookie] },
        ...contextOptions,
      });
    }),
});

export function getPageHeading(page) {
  return page.getByRole('heading', { level: 1 });
}

export async function createCases(server, reasons) {
  const cases = [];
  for (const reason of reasons) cases.push(await createProfileCase(server, { reason }));
  return cases;
}

export function waitForCase(page, { author }) {
  return expect(getPageHeading(page)).toHaveText(`Profile of ${author.displayName}`);
}

export async function openCase(openConsole, profileCase, contextOptions = {}) {
  const page = await openConsole(`/cases/${profileCase.caseId}`, contextOptions);
  await waitForCase(page, profileCase);
  return page;
}
