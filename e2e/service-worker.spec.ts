import { appendFile, cp, readdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { execa } from 'execa';
import sharp from 'sharp';
import { startTestServer } from '../apps/server/test/support/test-server';
import { test as baseTest, createMember, createMembers, expect } from './support/fixtures';
import { clearHttpCache, waitForServiceWorker } from './support/service-worker';
import { getLetterInput, letterText } from './support/steps';

/** Serves a copy of the web build, so that a test can deploy another release over it. */
const test = baseTest.extend({
  webDirectory: async ({}, use, testInfo) => {
    const directory = testInfo.outputPath('web');
    await cp('dev/mobile/dist', directory, { recursive: true });
    await use(directory);
    await rm(directory, { recursive: true });
  },
  server: async ({ webDirectory }, use) => {
    const server = await startTestServer({
      webDirectory,
      consoleDirectory: resolve('apps/console/dist'),
    });
    await use(server);
    await server.stop();
  },
});
test.use({ serviceWorkers: 'allow' });

const newChunkPath = '_expo/static/js/web/new-chunk.js';

async function deployNextRelease(webDirectory) {
  await appendFile(join(webDirectory, 'index.html'), '<meta data-testid="next-release">');
  await appendFile(join(webDirectory, newChunkPath), ';');
  await execa({ preferLocal: true })`tsx scripts/add-service-worker.ts ${webDirectory}`;
}

/** Returns to the tab, and resolves to the final state of the service worker that this finds. */
function checkForRelease(page) {
  return page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    return new Promise((resolve) => {
      registration.onupdatefound = () => {
        registration.installing.onstatechange = ({ target: { state } }) => {
          if (state === 'activated' || state === 'redundant') resolve(state);
        };
      };
      document.dispatchEvent(new Event('visibilitychange'));
    });
  });
}

test('a new release waits for the next load and keeps the draft', async ({
  openApp,
  server,
  webDirectory,
}) => {
  const [writer, recipient] = await createMembers(server, 2);
  const page = await openApp(writer, `/write/${recipient.id}`);
  await waitForServiceWorker(page);
  await deployNextRelease(webDirectory);
  await getLetterInput(page).fill(letterText);

  expect(await checkForRelease(page)).toBe('activated');
  await expect(page.getByTestId('next-release')).toHaveCount(0);

  await page.reload();
  await expect(page.getByTestId('next-release')).toHaveCount(1);
  await expect(getLetterInput(page)).toHaveValue(letterText);
});

test('an open tab can still load a chunk of its own release', async ({ openApp, webDirectory }) => {
  const page = await openApp(null);
  await waitForServiceWorker(page);
  const paths = await readdir(webDirectory, { recursive: true });
  const oldChunkPath = paths.find((path) => path.includes('photo-cropper'));
  await rm(join(webDirectory, oldChunkPath));
  await deployNextRelease(webDirectory);

  await checkForRelease(page);
  await clearHttpCache(page);

  expect(await page.evaluate(async (url) => (await fetch(url)).status, `/${oldChunkPath}`)).toBe(
    200,
  );
});

test('a release with a missing file is not installed', async ({ openApp, webDirectory }) => {
  const page = await openApp(null);
  await waitForServiceWorker(page);
  await deployNextRelease(webDirectory);
  await rm(join(webDirectory, newChunkPath));

  expect(await checkForRelease(page)).toBe('redundant');
});

test("the service worker neither answers nor stores the server's own routes", async ({
  openApp,
  server,
}) => {
  const member = await createMember(server);
  const image = sharp({ create: { width: 300, height: 300, channels: 3, background: 'teal' } });
  const { photoUrl } = await member.call('uploadPhoto', { bytes: await image.jpeg().toBuffer() });
  const page = await openApp(member);
  await waitForServiceWorker(page);

  for (const path of ['/api/v1/service', photoUrl, '/console/', '/dev/mail.json', '/rules']) {
    const response = await page.goto(path);
    expect(response.fromServiceWorker(), path).toBe(false);
  }

  const cachedDirectories = await page.evaluate(async () => {
    const requests = await (await caches.open('app-files')).keys();
    return requests.map(({ url }) => new URL(url).pathname.split('/')[1]);
  });
  expect(await page.evaluate(() => caches.keys())).toEqual(['app-files']);
  expect(new Set(cachedDirectories)).toEqual(new Set(['_expo', 'assets']));
});
