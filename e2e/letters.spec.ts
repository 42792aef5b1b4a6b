import { readDeviceStorage, waitForCachedText } from './support/device-storage';
import { createMember, createRequest, expect, sendLetter, test } from './support/fixtures';
import { createAdaAndBen } from './support/pen-pals';
import {
  getButton,
  getVisibleText,
  letterText,
  openTab,
  pressButton,
  writeAndSend,
} from './support/steps';

test(
  'an accepted request is under Pen pals for both',
  { tag: '@check-03' },
  async ({ openApp, server }) => {
    const ada = await createMember(server, { displayName: 'Ada' });
    const ben = await createMember(server, { displayName: 'Ben' });
    const adaPage = await openApp(ada);
    await adaPage.getByRole('link', { name: 'Ben' }).click();
    await pressButton(adaPage, 'Write a letter');
    await writeAndSend(adaPage);

    const benPage = await openApp(ben, '/mailbox');
    await openTab(benPage, 'Requests, 1 new');
    await expect(benPage.getByRole('link', { name: 'Ada' })).toContainText(letterText);
    await pressButton(benPage, 'Accept');

    await openTab(benPage, 'Pen pals');
    await benPage.getByRole('link', { name: 'Ada' }).click();
    await pressButton(benPage, 'Open the letter from Ada');
    await expect(getVisibleText(benPage, letterText)).toBeVisible();
    await adaPage.goto('/mailbox');
    await expect(adaPage.getByRole('link', { name: 'Ben' })).toBeVisible();
  },
);

test(
  'a pending request offers its sender no Reply',
  { tag: '@check-04' },
  async ({ openApp, server }) => {
    const { requester, recipient } = await createRequest(server);
    const page = await openApp(requester, '/mailbox');

    await openTab(page, 'Sent');
    await page.getByRole('link', { name: recipient.displayName }).click();

    await expect(getButton(page, 'Withdraw request')).toBeVisible();
    await expect(getButton(page, 'Reply')).toHaveCount(0);
  },
);

test('a thread restored from the cache picks up a new letter', async ({ openApp, server }) => {
  const { ada, ben, threadPath } = await createAdaAndBen(server, letterText);
  const page = await openApp(ada, threadPath);
  await waitForCachedText(page, letterText);
  await sendLetter(ben, ada);

  await page.reload();

  await expect(getButton(page, 'Open the letter from Ben')).toBeVisible();
});

test("a block removes the blocker's letters from the other member's cache", async ({
  openApp,
  server,
}) => {
  const { ada, ben, threadPath } = await createAdaAndBen(server, letterText);
  const page = await openApp(ada, threadPath);
  await waitForCachedText(page, letterText);
  await ben.call('blockMember', { memberId: ada.id });

  await page.goto('/settings');

  await expect.poll(() => readDeviceStorage(page)).not.toContain(letterText);
});
