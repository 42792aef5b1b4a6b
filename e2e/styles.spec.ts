import { createMembers, expect, grantPremium, test } from './support/fixtures';
import { getLetterInput, letterText, pressButton } from './support/steps';

async function openComposer(openApp, server, { isPremium = false, ...contextOptions } = {}) {
  const [writer, recipient] = await createMembers(server, 2);
  if (isPremium) await grantPremium(server, writer);
  const page = await openApp(writer, `/write/${recipient.id}`, contextOptions);
  await getLetterInput(page).fill(letterText);
  return page;
}

function recordRequestUrls(page) {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  return urls;
}

function getSealedEnvelope(page) {
  return page.getByRole('img', { name: 'A sealed envelope' });
}

test('the stationery picker previews the draft in the chosen ink', async ({ openApp, server }) => {
  const page = await openComposer(openApp, server, { isPremium: true });
  await pressButton(page, /^Stationery/);

  await page.getByRole('radio', { name: 'Midnight' }).click();

  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('Midnight');
  await expect(page.getByRole('dialog').getByText(letterText)).toHaveCSS(
    'color',
    'rgb(241, 234, 216)',
  );
});

test('the envelope picker tells a free member which styles are locked', async ({
  openApp,
  server,
}) => {
  const page = await openComposer(openApp, server);

  await pressButton(page, /^Envelope/);

  await expect(page.getByRole('radio', { name: /locked$/ })).toHaveText([
    'Wax Seal',
    'String and Button',
    'Marbled',
    'Origami',
    'Night Mail',
  ]);
});

test('two copies of an envelope share no gradient id', async ({ openApp, server }) => {
  const page = await openComposer(openApp, server, { isPremium: true });
  await pressButton(page, /^Envelope/);

  await page.getByRole('radio', { name: 'Wax Seal' }).click();

  const ids = await page
    .locator('svg [id]')
    .evaluateAll((elements) => elements.map(({ id }) => id));
  expect(ids.filter((id) => id.endsWith('wax'))).toHaveLength(2);
  expect(new Set(ids).size).toBe(ids.length);
});

test('the sealing animation plays with files from our own server', async ({ openApp, server }) => {
  const page = await openComposer(openApp, server);
  const requestUrls = recordRequestUrls(page);
  // The clock advances one frame for each poll, so a slow machine cannot reach the player's timeout.
  await page.clock.pauseAt(Date.now() + 60_000);

  await pressButton(page, 'Send');

  await expect
    .poll(
      async () => {
        await page.clock.runFor(16);
        return page.evaluate(() => {
          const canvas = document.querySelector('canvas');
          return canvas
            ?.getContext('2d')
            .getImageData(0, 0, canvas.width, canvas.height)
            .data.some(Boolean);
        });
      },
      { intervals: [250] },
    )
    .toBe(true);
  await page.clock.resume();
  await expect(getSealedEnvelope(page)).toBeVisible();
  expect(requestUrls.filter((url) => !url.startsWith(server.url))).toEqual([]);
});

test('reduced motion shows the sealed envelope and loads no player', async ({
  openApp,
  server,
}) => {
  const page = await openComposer(openApp, server, { reducedMotion: 'reduce' });
  const requestUrls = recordRequestUrls(page);

  await pressButton(page, 'Send');

  await expect(getSealedEnvelope(page)).toBeVisible();
  expect(requestUrls.filter((url) => url.includes('lottie'))).toEqual([]);
});

test('the sealed envelope shows if the player cannot load', async ({ openApp, server }) => {
  const page = await openComposer(openApp, server);
  await page.route('**/*.wasm', (route) => route.abort());

  await pressButton(page, 'Send');

  await expect(getSealedEnvelope(page)).toBeVisible();
});
