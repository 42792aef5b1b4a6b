import { randomUUID } from 'node:crypto';
import { execaNode } from 'execa';
import sharp from 'sharp';
import { respondNormally } from '../apps/server/test/support/openai-double';
import { createTestDatabaseName } from '../apps/server/test/support/template-database';
import {
  dropDatabase,
  getDatabaseUrl,
  prepareDevDatabase,
  withClient,
} from '../dev/server/database';
import { test as baseTest, expect } from './support/fixtures';
import { signUpOverApi } from './support/production-members';
import { runCompiledServer, startProductionServer } from './support/production-server';
import {
  getButton,
  getLetterInput,
  getVisibleText,
  letterText,
  openTab,
  pressButton,
  signInWithCode,
  signUp,
  writeAndSend,
} from './support/steps';

const test = baseTest.extend({
  server: async ({}, use) => {
    const server = await startProductionServer();
    await use(server);
    await server.stop();
  },
  /** Opens a signed-out browser. The test fails if it requests anything from another origin. */
  openPage: async ({ openApp, server }, use) => {
    const origins = new Set();
    await use(async (path = '/') => {
      const page = await openApp(null, 'about:blank', { serviceWorkers: 'allow' });
      page.context().on('request', (request) => {
        if (!request.url().startsWith('data:')) origins.add(new URL(request.url()).origin);
      });
      await page.goto(path);
      return page;
    });
    expect([...origins]).toEqual([server.url]);
  },
});

test.describe('the production build', { tag: '@production' }, () => {
  test('two people sign up and exchange letters', async ({ openPage, server }) => {
    test.slow();
    const replyText = 'Dear Ada, no snow here yet, but the first oranges are ripe on our tree.';
    const benPage = await openPage();
    await signUp(benPage, server.inbox, 'Ben');
    const adaPage = await openPage();
    await signUp(adaPage, server.inbox, 'Ada');

    await adaPage.getByRole('link', { name: 'Ben' }).click();
    await pressButton(adaPage, 'Write a letter');
    await writeAndSend(adaPage);

    await benPage.goto('/mailbox');
    await openTab(benPage, 'Requests, 1 new');
    await pressButton(benPage, 'Accept');
    await openTab(benPage, 'Pen pals');
    await benPage.getByRole('link', { name: 'Ada' }).click();
    await pressButton(benPage, 'Open the letter from Ada');
    await expect(getVisibleText(benPage, letterText)).toBeVisible();
    await pressButton(benPage, 'Reply');
    await writeAndSend(benPage, replyText);

    await adaPage.goto('/mailbox');
    await adaPage.getByRole('link', { name: 'Ben' }).click();
    await pressButton(adaPage, 'Open the letter from Ben');
    await expect(getVisibleText(adaPage, replyText)).toBeVisible();
    const screenedTexts = server.moderation.requests.map(({ body }) => body.input);
    expect(screenedTexts.slice(-2)).toEqual([letterText, replyText]);
  });

  test('the cropper loads on demand and uploads a photo', async ({ openPage, server }) => {
    const ada = await signUpOverApi(server, 'Ada');
    const page = await openPage();
    await signInWithCode(page, server.inbox, ada.email);
    await openTab(page, 'Settings');
    await page.goto('/settings/profile');
    const image = sharp({ create: { width: 600, height: 400, channels: 3, background: 'teal' } });
    const buffer = await image.jpeg().toBuffer();

    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Add a photo');
    await (await fileChooser).setFiles({ name: 'ada.jpg', mimeType: 'image/jpeg', buffer });
    await pressButton(page, 'Use this photo');
    await expect(getButton(page, 'Remove photo')).toBeVisible();
    const upload = page.waitForResponse('**/me/photo');
    await pressButton(page, /^Save/);

    expect((await upload).status()).toBe(200);
  });

  test('a feature with no settings is logged as off and not offered', async ({
    openPage,
    server,
  }) => {
    const [ada] = await Promise.all([signUpOverApi(server, 'Ada'), signUpOverApi(server, 'Ben')]);
    const page = await openPage();
    await signInWithCode(page, server.inbox, ada.email);

    await page.getByRole('link', { name: 'Ben' }).click();
    await pressButton(page, 'Write a letter');

    await expect(getLetterInput(page)).toBeVisible();
    await expect(getButton(page, 'Ideas')).toHaveCount(0);
    expect(server.logMessages).toContain('Ideas is off: it has no settings');
    await page.goto('/premium');
    await expect(page.getByText("Premium isn't on sale just now.")).toBeVisible();
    expect(server.logMessages).toContain('Buying Premium is off: it has no settings');
  });

  test('the public pages and the console load from our own origin', async ({ openPage }) => {
    const page = await openPage();

    for (const path of ['/rules', '/privacy', '/terms', '/delete-account']) {
      await page.goto(path);
      await expect(page.getByText('Run by Example Letters Ltd')).toBeVisible();
    }
    await page.goto('/console');
    await expect(page).toHaveTitle(/Moderation/i);
    await expect(page.getByRole('textbox')).toBeVisible();
  });

  test('nothing exists under /dev', async ({ request }) => {
    const headers = { accept: 'text/html' };
    const responses = await Promise.all([
      request.get('/dev', { headers }),
      request.get('/dev/mail.json', { headers }),
      request.get('/dev/mail.json'),
      request.post('/dev/store-events', { data: { type: 'purchase' } }),
    ]);

    expect(responses.map((response) => response.status())).toEqual([404, 404, 404, 404]);
  });

  test('metrics are served on their own port only', async ({ request, server }) => {
    expect((await request.get('/metrics')).status()).toBe(404);
    const response = await request.get(`${server.metricsUrl}/metrics`);

    expect(await response.text()).toMatch(/^http_request_duration_seconds_count.*"404"\} 1$/m);
  });

  test('SIGTERM lets a send in progress finish', async ({ server }) => {
    const [ada, ben] = await Promise.all([
      signUpOverApi(server, 'Ada'),
      signUpOverApi(server, 'Ben'),
    ]);
    server.moderation.responder = async (response, path) => {
      server.subprocess.kill('SIGTERM');
      await expect.poll(() => server.logMessages).toContain('shutting down');
      respondNormally(response, path);
    };

    const { letter } = await ada.call('sendLetter', {
      id: randomUUID(),
      recipientId: ben.id,
      body: letterText,
    });

    expect(letter.body).toBe(letterText);
    expect((await server.subprocess).exitCode).toBe(0);
  });

  test('the compiled staff command adds a moderator', async ({ server }) => {
    const runStaff = (...args) =>
      execaNode('apps/server/dist/staff.js', args, { env: server.environment });

    await runStaff('add', 'moderator@example.org');

    expect((await runStaff('list')).stdout).toContain('moderator@example.org');
  });

  test('start-up with no settings names the missing ones together', async () => {
    const { exitCode, stderr } = await runCompiledServer({});

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/DATABASE_URL.*SECRET.*PUBLIC_URL.*SMTP_URL.*MODERATION_URL/s);
  });

  test('start-up refuses a dev database', async ({ server }) => {
    const databaseName = createTestDatabaseName();
    const DATABASE_URL = await prepareDevDatabase(databaseName);

    const { exitCode, stderr } = await runCompiledServer({ ...server.environment, DATABASE_URL });
    await dropDatabase(databaseName);

    expect(exitCode).toBe(1);
    expect(stderr).toContain('DATABASE_URL names a dev database');
  });

  test('start-up refuses a database with the C locale', async ({ server }) => {
    const databaseName = createTestDatabaseName();
    await withClient('postgres', (client) =>
      client.query(`create database ${databaseName} template template0 encoding 'UTF8' locale 'C'`),
    );
    const DATABASE_URL = getDatabaseUrl(databaseName);

    const { exitCode, stderr } = await runCompiledServer({ ...server.environment, DATABASE_URL });
    await dropDatabase(databaseName);

    expect(exitCode).toBe(1);
    expect(stderr).toContain('needs a UTF-8 locale');
  });
});
