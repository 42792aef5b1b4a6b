import { startTestServer } from '../apps/server/test/support/test-server';
import { seedSamples } from '../dev/samples/seed-samples';
import { registerDevPage } from '../dev/server/page/routes';
import { webBuildDirectory } from '../dev/server/paths';
import { createMember, expect, test as baseTest } from './support/fixtures';
import { getVisibleText, pressButton, writeAndSend } from './support/steps';
import { expectAccessiblePage } from './support/accessibility';

const test = baseTest.extend({
  server: async ({}, use) => {
    const server = await startTestServer({
      webDirectory: webBuildDirectory,
      async beforeListen(app, context, inbox) {
        await seedSamples(context);
        registerDevPage(app, context, inbox);
      },
    });
    await use(server);
    await server.stop();
  },
});

test('the dev page shows a new sign-in code without a reload', async ({ openApp, server }) => {
  const devPage = await openApp(null, '/dev');

  await server.call('requestSignIn', { email: 'ada@example.com' });

  const [{ code }] = server.inbox.listMail('ada@example.com');
  await expect(devPage.getByText(code, { exact: true })).toBeVisible();
});

test('one click on the dev page signs in as a sample member', async ({ openApp }) => {
  const page = await openApp(null, '/dev');

  await pressButton(page, 'Sign in as Inês');

  await expect(page.getByRole('heading', { name: "Today's picks" })).toBeVisible();
});

test('the dev page makes a sample member answer a request', async ({ openApp, server }) => {
  const page = await openApp(await createMember(server, { displayName: 'Ada' }));
  const sampleLink = page.getByRole('link', { name: '(sample)' }).first();
  await sampleLink.click();
  await pressButton(page, 'Write a letter');
  await writeAndSend(page);

  await page.goto('/dev');
  await pressButton(page, /^Accept and answer/);
  await expect(page.getByRole('status')).toContainText('has written back');

  await page.goto('/mailbox');
  await sampleLink.click();
  await pressButton(page, /^Open the letter/);
  await expect(getVisibleText(page, 'Dear Ada,')).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`the dev page passes axe and has 44-point targets, ${colorScheme} @a11y`, async ({
    openApp,
    server,
  }) => {
    await server.call('requestSignIn', { email: 'ada@example.com' });

    const page = await openApp(null, '/dev', {
      colorScheme,
      viewport: { width: 320, height: 800 },
    });

    await expect(page.getByRole('link', { name: 'Open the link' })).toBeVisible();
    await expectAccessiblePage(page, 'dev page');
  });
}
