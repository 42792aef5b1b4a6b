import { chromium } from '@playwright/test';
import { createPost } from '../apps/server/test/support/posts';
import { chromiumLaunchOptions } from './support/chromium';
import { readDeviceStorage, waitForCachedText } from './support/device-storage';
import {
  collectErrors,
  connectMembers,
  createMember,
  createPenPals,
  expect,
  sendLetter,
  test,
} from './support/fixtures';
import { clearHttpCache, waitForServiceWorker } from './support/service-worker';
import {
  getButton,
  getLetterInput,
  getVisibleText,
  letterText,
  openTab,
  pressButton,
  signInWithCode,
} from './support/steps';

test.use({ serviceWorkers: 'allow' });

function getOfflineBanner(page) {
  return page.getByRole('status').filter({ hasText: "You're offline. You can read" });
}

async function goOffline(page) {
  await waitForServiceWorker(page);
  await clearHttpCache(page);
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
}

async function openComposerOffline({ openApp, server }) {
  const writer = await createMember(server);
  const recipient = await createMember(server, { displayName: 'Ben' });
  const page = await openApp(writer, `/write/${recipient.id}`);
  await expect(getButton(page, 'Send')).toBeEnabled();
  await waitForCachedText(page, recipient.id);
  await goOffline(page);
  return page;
}

test(
  'offline, Send is disabled and the draft survives a reload',
  { tag: '@check-12' },
  async ({ openApp, server }) => {
    const page = await openComposerOffline({ openApp, server });
    await getLetterInput(page).fill(letterText);
    await expect(getButton(page, 'Send')).toBeDisabled();

    await page.reload();

    await expect(getLetterInput(page)).toHaveValue(letterText);
    await expect(getOfflineBanner(page)).toBeVisible();
    await expect(getButton(page, 'Send')).toBeDisabled();
  },
);

test('coming back online sends no letter by itself', async ({ openApp, server }) => {
  const page = await openComposerOffline({ openApp, server });
  await getLetterInput(page).fill(letterText);
  await getButton(page, 'Send').click({ force: true });

  await page.context().setOffline(false);

  // The draft's arrival shows that the app has done its work after reconnecting.
  await expect.poll(() => server.db.selectFrom('drafts').selectAll().execute()).toHaveLength(1);
  await expect(getButton(page, 'Send')).toBeEnabled();
  await expect(getLetterInput(page)).toHaveValue(letterText);
  expect(await server.db.selectFrom('letters').select('id').execute()).toEqual([]);
});

test('coming back online refreshes the open screen without a tap', async ({ openApp, server }) => {
  const member = await createMember(server);
  await createPost(member, { text: 'An early post.' });
  const page = await openApp(member, '/square');
  await waitForCachedText(page, 'An early post.');
  await goOffline(page);
  await createPost(member, { text: 'Posted during the outage.' });

  await page.context().setOffline(false);

  await expect(page.getByText('Posted during the outage.')).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('a reply can be started offline from a cached thread', async ({ openApp, server }) => {
  const { requester, connectionId, letter } = await createPenPals(server);
  const page = await openApp(requester, `/letters/${connectionId}`);
  await expect(getVisibleText(page, letter.body)).toBeVisible();
  await goOffline(page);

  await pressButton(page, 'Reply');

  await expect(getLetterInput(page)).toBeEditable();
});

test('picks, Square, mailbox and an opened thread show after a browser restart with no network', async ({
  server,
  browserErrors,
}, testInfo) => {
  test.slow();
  const ada = await createMember(server, { displayName: 'Ada' });
  const ben = await createMember(server, { displayName: 'Ben' });
  const cora = await createMember(server, { displayName: 'Cora' });
  const lastSentence = 'Write soon, and tell me about the river.';
  await connectMembers(ada, ben);
  await sendLetter(ben, ada, { body: `${letterText}\n`.repeat(5) + lastSentence });
  await createPost(cora, { text: 'The swifts are back.' });
  async function launchBrowser(offline) {
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...chromiumLaunchOptions,
      baseURL: server.url,
      offline,
    });
    collectErrors(context, browserErrors);
    return context;
  }

  const onlineBrowser = await launchBrowser(false);
  const onlinePage = await onlineBrowser.newPage();
  await onlinePage.goto('/');
  await signInWithCode(onlinePage, server.inbox, ada.email);
  await expect(onlinePage.getByRole('link', { name: 'Cora' })).toBeVisible();
  await openTab(onlinePage, 'Square');
  await expect(onlinePage.getByText('The swifts are back.')).toBeVisible();
  await openTab(onlinePage, 'Mailbox');
  await onlinePage.getByRole('link', { name: 'Ben' }).click();
  // A sealed letter's text is cached too, so only this flag shows that the opening is stored.
  const unreadFlagPattern = /isUnread\\*":true/;
  await expect.poll(() => readDeviceStorage(onlinePage)).toMatch(unreadFlagPattern);
  await pressButton(onlinePage, 'Open the letter from Ben');
  await expect.poll(() => readDeviceStorage(onlinePage)).not.toMatch(unreadFlagPattern);
  await waitForServiceWorker(onlinePage);
  await clearHttpCache(onlinePage);
  await onlineBrowser.close();

  const offlineBrowser = await launchBrowser(true);
  const page = await offlineBrowser.newPage();
  await page.goto('/');

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Cora' })).toBeVisible();
  await openTab(page, 'Square');
  await expect(page.getByText('The swifts are back.')).toBeVisible();
  await openTab(page, 'Mailbox');
  await page.getByRole('link', { name: 'Ben' }).click();
  await expect(getVisibleText(page, lastSentence)).toBeVisible();
  await offlineBrowser.close();
});
