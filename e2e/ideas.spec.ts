import { postStoreEvent } from '../apps/server/test/support/store-events';
import { connectMembers, createMember, expect, test } from './support/fixtures';
import { getButton, getLetterInput, letterText, pressButton } from './support/steps';

async function createPremiumWriter(server, { hasConsent = true } = {}) {
  const writer = await createMember(server);
  const recipient = await createMember(server, { bio: 'I keep bees on the roof.' });
  await postStoreEvent(server, 'purchase', writer);
  if (hasConsent) await writer.call('grantAiConsent');
  return { writer, recipient, composerPath: `/write/${recipient.id}` };
}

function getIdeasSheet(page) {
  return page.getByRole('dialog', { name: 'Ideas' });
}

function getSuggestions(page) {
  return page.getByRole('group', { name: 'Suggestions' }).getByRole('button');
}

function recordIdeasRequests(page) {
  const paths = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (/^\/api\/v1\/(ideas|me\/ai-consent)/.test(pathname)) paths.push(pathname);
  });
  return paths;
}

test(
  'Ideas asks for consent first, and Decline sends no request',
  { tag: '@check-07' },
  async ({ openApp, server }) => {
    const { writer, composerPath } = await createPremiumWriter(server, { hasConsent: false });
    const page = await openApp(writer, composerPath);
    const requestPaths = recordIdeasRequests(page);
    await getLetterInput(page).fill(letterText);

    await pressButton(page, 'Ideas');
    await expect(getIdeasSheet(page)).toContainText(server.services.topicEngine.providerName);
    await pressButton(page, 'Decline');

    await expect(getIdeasSheet(page)).toHaveCount(0);
    await pressButton(page, 'Ideas');
    await expect(getButton(page, 'Accept')).toBeVisible();
    expect(requestPaths).toEqual([]);
  },
);

test('Accept stores consent, then requests topics once', async ({ openApp, server }) => {
  const { writer, composerPath } = await createPremiumWriter(server, { hasConsent: false });
  const page = await openApp(writer, composerPath);
  const requestPaths = recordIdeasRequests(page);

  await pressButton(page, 'Ideas');
  await pressButton(page, 'Accept');

  await expect(getSuggestions(page)).toHaveCount(3);
  expect(requestPaths).toEqual(['/api/v1/me/ai-consent', '/api/v1/ideas/topics']);
});

test(
  'three topics appear, and tapping one inserts it at the cursor',
  { tag: '@check-08' },
  async ({ openApp, server }) => {
    const { writer, composerPath } = await createPremiumWriter(server);
    const page = await openApp(writer, composerPath);
    await getLetterInput(page).fill('Dear friend,\nWarm wishes');
    await getLetterInput(page).press('ArrowUp');
    await getLetterInput(page).press('End');

    await pressButton(page, 'Ideas');
    await expect(getSuggestions(page)).toHaveCount(3);
    const topic = await getSuggestions(page).nth(1).innerText();
    await getSuggestions(page).nth(1).click();

    await expect(getIdeasSheet(page)).toHaveCount(0);
    const body = await getLetterInput(page).inputValue();
    expect(body.replace(/\s+/g, ' ')).toBe(`Dear friend, ${topic} Warm wishes`);
  },
);

test('a reply to a pen pal can start with an opening line', async ({ openApp, server }) => {
  const { writer, recipient } = await createPremiumWriter(server);
  const connectionId = await connectMembers(writer, recipient);
  const page = await openApp(writer, `/letters/${connectionId}`);
  await pressButton(page, 'Reply');

  await pressButton(page, 'Ideas');
  await pressButton(page, 'Opening lines');
  await expect(getIdeasSheet(page)).toContainText('Tap an opening line');
  await getSuggestions(page).first().click();

  await expect(getLetterInput(page)).toHaveValue(/^(I read|One line).*I keep bees on the roof/);
});

test('a free member sees the Paywall instead of Ideas', async ({ openApp, server }) => {
  const recipient = await createMember(server);
  const page = await openApp(await createMember(server), `/write/${recipient.id}`);

  await pressButton(page, 'Ideas');

  await expect(page.getByRole('heading', { name: 'Ideas is part of Premium' })).toBeVisible();
  await expect(getIdeasSheet(page)).toHaveCount(0);
});

test('a member whose Premium has just ended sees the Paywall', async ({ openApp, server }) => {
  const { writer, composerPath } = await createPremiumWriter(server);
  const page = await openApp(writer, composerPath);
  await getLetterInput(page).fill(letterText);
  await postStoreEvent(server, 'expiration', writer);

  await pressButton(page, 'Ideas');

  await expect(page.getByRole('heading', { name: 'Ideas is part of Premium' })).toBeVisible();
});

test('after consent is withdrawn in Settings, Ideas asks again', async ({ openApp, server }) => {
  const { writer, composerPath } = await createPremiumWriter(server);
  const page = await openApp(writer, '/settings');
  const consentSwitch = page.getByRole('switch', { name: 'AI consent' });

  await consentSwitch.click();
  await expect(consentSwitch).not.toBeChecked();
  await page.goto(composerPath);
  await pressButton(page, 'Ideas');

  await expect(getButton(page, 'Accept')).toBeVisible();
});

test('the consent switch explains Ideas before it turns on', async ({ openApp, server }) => {
  const { writer } = await createPremiumWriter(server, { hasConsent: false });
  const page = await openApp(writer, '/settings');
  const consentSwitch = page.getByRole('switch', { name: 'AI consent' });

  await consentSwitch.click();
  await expect(getIdeasSheet(page)).toContainText('your letter draft');
  await pressButton(page, 'Accept');

  await expect(consentSwitch).toBeChecked();
});

test('an engine error shows "Ideas unavailable" until a retry', async ({ openApp, server }) => {
  const { writer, composerPath } = await createPremiumWriter(server);
  const { topicEngine } = server.services;
  const suggestTopics = () => Promise.reject(new Error('outage'));
  server.services.topicEngine = { ...topicEngine, suggestTopics };
  const page = await openApp(writer, composerPath);

  await pressButton(page, 'Ideas');
  await expect(getIdeasSheet(page).getByRole('alert')).toHaveText('Ideas unavailable');
  server.services.topicEngine = topicEngine;
  await pressButton(page, 'Try again');

  await expect(getSuggestions(page)).toHaveCount(3);
});

test('a request with no response shows "Ideas unavailable"', async ({ openApp, server }) => {
  const { writer, composerPath } = await createPremiumWriter(server);
  const page = await openApp(writer, composerPath);
  await page.route('**/ideas/topics', () => undefined);

  await pressButton(page, 'Ideas');

  await expect(getIdeasSheet(page).getByRole('alert')).toHaveText('Ideas unavailable');
});
