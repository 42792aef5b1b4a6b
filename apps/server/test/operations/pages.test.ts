import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { setUpServer } from '../support/set-up-server';

const webDirectory = mkdtempSync(join(tmpdir(), 'web-'));
mkdirSync(join(webDirectory, 'assets'));
writeFileSync(join(webDirectory, 'index.html'), 'the app');
writeFileSync(join(webDirectory, 'route-segments.json'), '["", "letters"]');
writeFileSync(join(webDirectory, 'assets/app-1a2b.js'), 'the script');
writeFileSync(join(webDirectory, 'assets/app-1a2b.js.br'), brotliCompressSync('the script'));
afterAll(() => rmSync(webDirectory, { recursive: true }));

const server = await setUpServer({ webDirectory, consoleDirectory: webDirectory });
const publicPagePaths = ['/rules', '/privacy', '/terms', '/delete-account'];

async function fetchPage(path) {
  const response = await fetch(server.url + path, {
    headers: { accept: 'text/html', 'accept-encoding': 'br, gzip' },
  });
  const headers = Object.fromEntries(response.headers);
  return { status: response.status, headers, text: await response.text() };
}

test('a hashed file is sent precompressed and immutable', async () => {
  expect(await fetchPage('/assets/app-1a2b.js')).toMatchObject({
    text: 'the script',
    headers: {
      'content-encoding': 'br',
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'accept-encoding',
    },
  });
});

test.each(['/', '/?from=mail', '/letters/1?at=2', '/console', '/console/letters'])(
  '%s gets an index.html that is revalidated',
  async (path) => {
    expect(await fetchPage(path)).toMatchObject({
      status: 200,
      text: 'the app',
      headers: { 'cache-control': 'no-cache' },
    });
  },
);

test.each(['/unknown', '/assets/app-0000.js'])(
  '%s has status 404 and is not cached',
  async (path) => {
    expect(await fetchPage(path)).toMatchObject({
      status: 404,
      headers: { 'cache-control': 'no-cache' },
    });
  },
);

test.each(['/', '/letters/1', '/console/', ...publicPagePaths])(
  '%s has security headers',
  async (path) => {
    const { headers } = await fetchPage(path);

    expect(headers).toMatchObject({
      'content-security-policy': expect.stringContaining(
        "default-src 'self';script-src 'self' 'wasm-unsafe-eval';",
      ),
      'strict-transport-security': 'max-age=31536000',
      'referrer-policy': 'no-referrer',
      'x-content-type-options': 'nosniff',
    });
  },
);

test.each(publicPagePaths)('%s names the operator and the contact address', async (path) => {
  const { operatorName, contactEmail } = server.context.config;

  const { text } = await fetchPage(path);

  expect(text).toContain(operatorName);
  expect(text).toContain(`mailto:${contactEmail}`);
});

test('the privacy notice shows provider names as text', async () => {
  server.services.moderationEngine = { providerName: 'Check & <Co>' };
  server.services.topicEngine = { providerName: '<Muse>' };

  const { text } = await fetchPage('/privacy');

  expect(text).toContain('Check &amp; &lt;Co&gt;');
  expect(text).toContain('&lt;Muse&gt;');
});

test.each(publicPagePaths)('%s mentions no feature that is off', async (path) => {
  for (const name of ['topicEngine', 'pushSender', 'storeVerifier', 'appleIdentity']) {
    server.services[name] = undefined;
  }

  expect((await fetchPage(path)).text).not.toMatch(/Ideas|Apple|App Store|Premium|undefined/);
});
