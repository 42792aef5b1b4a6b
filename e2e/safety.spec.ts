import { createPost } from '../apps/server/test/support/posts';
import { readDeviceStorage } from './support/device-storage';
import {
  connectMembers,
  createMember,
  createMembers,
  createRequest,
  expect,
  test,
} from './support/fixtures';
import { getButton, getVisibleText, letterText, openTab, pressButton } from './support/steps';

const postText = 'Does anyone else keep a weather diary?';

/** Two members who are in each other's picks and Square. */
async function createAcquaintances(server) {
  const ada = await createMember(server, { displayName: 'Adaline' });
  const ben = await createMember(server, { displayName: 'Benedict' });
  await ada.call('listPicks');
  await ben.call('listPicks');
  await createPost(ada);
  const post = await createPost(ben, { text: postText });
  return { ada, ben, post };
}

async function blockInOpenSheet(page) {
  await pressButton(page.getByRole('dialog'), /^Block/);
  await pressButton(page, 'Block');
  await expect(getVisibleText(page, 'You can unblock them in Settings')).toBeVisible();
}

async function chooseReportReason(page, reason) {
  await pressButton(page.getByRole('dialog'), /^Report/);
  await page.getByRole('radio', { name: reason }).click();
}

function listReports(server) {
  return server.db.selectFrom('reports').select(['reporterId', 'reason', 'note']).execute();
}

async function expectOnlyOwnContent(page, member) {
  await openTab(page, 'Picks');
  await expect(getVisibleText(page, "That's everyone for today")).toBeVisible();
  await openTab(page, 'Square');
  await expect(page.getByRole('article')).toHaveCount(1);
  await expect(page.getByRole('article')).toContainText(member.displayName);
}

test.describe('a block', { tag: '@check-10' }, () => {
  test("empties each member's picks and Square of the other", async ({ openApp, server }) => {
    const { ada, ben } = await createAcquaintances(server);
    const benPage = await openApp(ben, '/square');
    await expect(benPage.getByRole('article')).toHaveCount(2);
    const adaPage = await openApp(ada, '/picks');

    await adaPage.getByRole('link', { name: 'Benedict' }).click();
    await pressButton(adaPage, 'Report or block');
    await blockInOpenSheet(adaPage);

    await expectOnlyOwnContent(adaPage, ada);
    await benPage.reload();
    await expectOnlyOwnContent(benPage, ben);
  });

  test("empties each member's mailbox of the other", async ({ openApp, server }) => {
    const { ada, ben } = await createAcquaintances(server);
    const cleo = await createMember(server, { displayName: 'Cleo' });
    await connectMembers(ben, ada);
    await connectMembers(cleo, ada);
    await connectMembers(cleo, ben);
    const benPage = await openApp(ben, '/mailbox');
    await expect(benPage.getByRole('link', { name: 'Adaline' })).toBeVisible();
    const adaPage = await openApp(ada, '/mailbox');

    await adaPage.getByRole('link', { name: 'Benedict' }).click();
    await pressButton(adaPage, 'More');
    await pressButton(adaPage.getByRole('dialog'), 'Report or block');
    await blockInOpenSheet(adaPage);
    await benPage.reload();

    for (const page of [adaPage, benPage]) {
      await expect(page.getByRole('link', { name: 'Cleo' })).toBeVisible();
      await expect(page.getByRole('link', { name: /Adaline|Benedict/ })).toHaveCount(0);
    }
  });

  test('leaves nothing of the member on the device', async ({ openApp, server }) => {
    const { ada, ben } = await createAcquaintances(server);
    const connectionId = await connectMembers(ben, ada, { body: letterText });
    const page = await openApp(ada, `/letters/${connectionId}`);
    await expect.poll(() => readDeviceStorage(page)).toContain(letterText);
    await page.goto('/square');
    await page.getByRole('link', { name: 'Benedict' }).click();
    await expect.poll(() => readDeviceStorage(page)).toContain(postText);

    await pressButton(page, 'Report or block');
    await blockInOpenSheet(page);

    const tracePattern = new RegExp([ben.id, 'Benedict', letterText, postText].join('|'));
    await expect.poll(() => readDeviceStorage(page)).not.toMatch(tracePattern);
    await expect(page.getByText(tracePattern)).toHaveCount(0);
  });
});

test.describe('reporting', () => {
  test('"Report and block" does both in one step', async ({ openApp, server }) => {
    const { ada } = await createAcquaintances(server);
    const page = await openApp(ada, '/square');

    await pressButton(page, 'Report this post or block Benedict');
    await chooseReportReason(page, 'A scam');
    await page.getByLabel('Note').fill('He asked for gift cards.');
    await pressButton(page, 'Report and block');

    await expect(page.getByText(postText)).toHaveCount(0);
    expect(await listReports(server)).toEqual([
      { reporterId: ada.id, reason: 'scam', note: 'He asked for gift cards.' },
    ]);
    expect((await ada.call('listBlocks')).items).toMatchObject([{ displayName: 'Benedict' }]);
  });

  test('an incoming request can be reported and blocked', async ({ openApp, server }) => {
    const { requester, recipient } = await createRequest(server);
    const page = await openApp(recipient, '/mailbox');
    await openTab(page, 'Requests');

    await pressButton(page, 'Report or block');
    await chooseReportReason(page, 'Spam');
    await pressButton(page, 'Report and block');

    await expect(page.getByText(requester.displayName)).toHaveCount(0);
    expect(await listReports(server)).toMatchObject([{ reason: 'spam' }]);
  });

  test('a report needs a reason', async ({ openApp, server }) => {
    const { ada, ben } = await createAcquaintances(server);
    const page = await openApp(ada, `/members/${ben.id}`);

    await pressButton(page, 'Report or block');
    await pressButton(page, /^Report Benedict/);
    await pressButton(page, 'Report');

    await expect(page.getByRole('alert')).toHaveText('Choose a reason.');
  });

  test('closing the sheet asks before it drops a note', async ({ openApp, server }) => {
    const { ada, ben } = await createAcquaintances(server);
    const page = await openApp(ada, `/members/${ben.id}`);
    await pressButton(page, 'Report or block');
    await chooseReportReason(page, 'Spam');
    await page.getByLabel('Note').fill('The same advert, daily.');

    await pressButton(page, 'Close');
    await pressButton(page, 'Keep writing');

    await expect(page.getByLabel('Note')).toHaveValue('The same advert, daily.');
  });

  test('a blocked member can be reported from Settings', async ({ openApp, server }) => {
    const { ada, ben } = await createAcquaintances(server);
    await ada.call('blockMember', { memberId: ben.id });
    const page = await openApp(ada, '/settings/blocked');

    await pressButton(page, 'Report Benedict');
    await page.getByRole('radio', { name: 'Harassment' }).click();
    await pressButton(page, 'Report');

    await expect.poll(() => listReports(server)).toMatchObject([{ reason: 'harassment' }]);
  });

  test('a member who blocked the viewer can be reported', async ({ openApp, server }) => {
    const { ada, ben } = await createAcquaintances(server);
    await ben.call('blockMember', { memberId: ada.id });
    const page = await openApp(ada, `/members/${ben.id}`);

    await pressButton(page, 'Report or block');
    await chooseReportReason(page, 'Harassment');
    await pressButton(page, 'Report');

    await expect.poll(() => listReports(server)).toMatchObject([{ reason: 'harassment' }]);
  });
});

test("unblocking brings back the member's posts", async ({ openApp, server }) => {
  const { ada } = await createAcquaintances(server);
  const page = await openApp(ada, '/square');
  await pressButton(page, 'Report this post or block Benedict');
  await blockInOpenSheet(page);

  await openTab(page, 'Settings');
  await pressButton(page, 'Blocked members');
  await pressButton(page, 'Unblock Benedict');
  await pressButton(page, 'Unblock');

  await expect(getVisibleText(page, "You haven't blocked anyone")).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Square');
  await expect(getVisibleText(page, postText)).toBeVisible();
});

test.describe('notices', () => {
  test('a restricted member is told, and can appeal once', async ({ openApp, server }) => {
    const { ada, ben } = await createAcquaintances(server);
    await ada.call('createReport', { targetType: 'user', targetId: ben.id, reason: 'underage' });
    const page = await openApp(ben, '/settings');
    await expect(getVisibleText(page, 'Your letters are paused')).toBeVisible();

    await pressButton(page, 'Read more or appeal');
    await pressButton(page, 'Appeal');
    await page.getByLabel('What should we know?').fill('I am forty-one.');
    await pressButton(page, 'Send appeal');

    await expect(getVisibleText(page, 'Your appeal is with a moderator')).toBeVisible();
    await expect(getButton(page, 'Appeal')).toHaveCount(0);
  });

  test('a dismissed notice of a hidden post stays under Settings', async ({ openApp, server }) => {
    const { ben, post } = await createAcquaintances(server);
    for (const reporter of await createMembers(server, 3)) {
      await reporter.call('createReport', {
        targetType: 'post',
        targetId: post.id,
        reason: 'spam',
      });
    }
    const page = await openApp(ben, '/settings');
    const notice = getVisibleText(page, 'One of your posts is hidden');

    await pressButton(page, 'Dismiss');
    await expect(notice).toHaveCount(0);

    await pressButton(page, 'Account notices');
    await expect(notice).toBeVisible();
  });
});
