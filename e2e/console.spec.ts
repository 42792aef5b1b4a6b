import { removeStaff } from '../apps/server/src/features/staff/manage-staff';
import { createPost } from '../apps/server/test/support/posts';
import {
  appealLatestNotice,
  createProfileCase,
  getPageHeading,
  listNoticeKinds,
  openCase,
  reportTarget,
  test,
  waitForCase,
} from './support/console';
import { createMember, expect, sendLetter } from './support/fixtures';
import { getVisibleText, laptopViewport, pressButton } from './support/steps';

async function requestStaffMail(page, server, email) {
  await page.getByLabel('Email address').fill(email);
  await pressButton(page, 'Send a code');
  await expect(getPageHeading(page)).toHaveText('Check your email');
  return server.inbox.listMail(email)[0];
}

test('a report leads to a decision, an appeal, and what each member sees @console', async ({
  server,
  openApp,
  moderator,
}) => {
  test.slow();
  const author = await createMember(server, { displayName: 'Dex' });
  const reporter = await createMember(server, { displayName: 'Ines' });
  const { text } = await createPost(author, { text: 'Forty postcards, and all of them must go.' });
  const otherPost = await createPost(reporter);
  const reporterPage = await openApp(reporter, '/square');
  const consolePage = await openApp(null, '/console', { viewport: laptopViewport });

  await test.step('a member reports the post', async () => {
    await pressButton(reporterPage, 'Report this post or block Dex');
    await pressButton(reporterPage.getByRole('dialog'), /^Report this post/);
    await reporterPage.getByRole('radio', { name: /^Spam/ }).click();
    await reporterPage.getByLabel('Note').fill('This is an advert.');
    await pressButton(reporterPage, 'Report');
    await expect(
      getVisibleText(reporterPage, 'A moderator will look at your report'),
    ).toBeVisible();
  });

  await test.step('a moderator signs in and hides it', async () => {
    const { code } = await requestStaffMail(consolePage, server, moderator.email);
    await consolePage.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await pressButton(consolePage, 'Sign in');
    await consolePage.getByRole('link', { name: 'Post by Dex' }).click();
    await expect(consolePage.getByRole('region', { name: 'Reported content' })).toContainText(text);
    await expect(consolePage.getByRole('region', { name: '1 report' })).toContainText(
      'This is an advert.',
    );
    await pressButton(consolePage, 'Hide');
    await expect(consolePage.getByText('The queue is clear')).toBeVisible();
  });

  await test.step('the post is gone from the Square', async () => {
    await reporterPage.reload();
    await expect(getVisibleText(reporterPage, otherPost.text)).toBeVisible();
    await expect(getVisibleText(reporterPage, text)).toHaveCount(0);
  });

  const authorPage = await openApp(author, '/settings/notices');
  await test.step('its author is told, and appeals', async () => {
    await expect(
      authorPage.getByRole('heading', { name: 'One of your posts is hidden' }),
    ).toBeVisible();
    await expect(getVisibleText(authorPage, /Ines/)).toHaveCount(0);
    await pressButton(authorPage, 'Appeal');
    await authorPage.getByLabel('What should we know?').fill('I was giving them away.');
    await pressButton(authorPage, 'Send appeal');
    await expect(getVisibleText(authorPage, 'Your appeal is with a moderator')).toBeVisible();
  });

  await test.step('the moderator restores the post', async () => {
    await pressButton(consolePage, 'Refresh');
    await pressButton(consolePage, 'Open the first case');
    await expect(consolePage.getByRole('region', { name: 'Appeal' })).toContainText(
      'I was giving them away.',
    );
    await pressButton(consolePage, 'Restore');
    await expect(consolePage.getByText('The queue is clear')).toBeVisible();
  });

  await Promise.all([reporterPage.reload(), authorPage.reload()]);
  await expect(getVisibleText(reporterPage, text)).toBeVisible();
  await expect(getVisibleText(authorPage, 'Nothing on your account is restricted')).toBeVisible();
});

test('markup from members shows as plain text in the console @console', async ({
  server,
  openConsole,
}) => {
  const markup = '<img src=x onerror="alert(1)"><script>alert(2)</script> &amp; <b>bold</b>';
  const author = await createMember(server, { displayName: '<b>Dex</b>', bio: markup });
  const reporter = await createMember(server, { displayName: '<b>Ines</b>' });
  const post = await createPost(author, { text: markup });
  const { letter } = await sendLetter(author, reporter, { body: markup });
  const page = await openConsole();

  for (const [targetType, { id }] of Object.entries({ user: author, post, letter })) {
    const caseId = await reportTarget(server, reporter, targetType, id, {
      reason: 'underage',
      note: markup,
    });
    await appealLatestNotice(author, markup);
    await page.goto(`/console/cases/${caseId}`);

    await expect(getPageHeading(page)).toContainText('<b>Dex</b>');
    for (const name of ['Appeal', 'Reported content', '1 report']) {
      await expect(page.getByRole('region', { name })).toContainText(markup);
    }
    await expect(page.getByRole('main').locator('b, img, script')).toHaveCount(0);
  }
});

test('a member is looked up and suspended, and the audit log shows it @console', async ({
  server,
  openConsole,
}) => {
  const member = await createMember(server, { displayName: 'Raymond' });
  const page = await openConsole('/members');
  await page.getByRole('searchbox').fill(member.email);
  await pressButton(page, 'Look up');
  await page.getByRole('link', { name: 'Raymond' }).click();
  await pressButton(page, 'Open a case');
  await page.getByRole('radio', { name: 'Scam' }).check();
  await pressButton(page, 'Suspend user');
  await expect(page.getByRole('status')).toContainText('Suspended (Scam): Profile of Raymond');
  expect(await listNoticeKinds(member)).toEqual(['suspended']);

  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('row')).toContainText([
    'Suspended',
    'Viewed a case',
    'Opened a case',
    'Viewed a member',
    'Searched members',
  ]);
});

test('the mailed link signs in until the moderator signs out @console', async ({
  server,
  page,
  moderator,
}) => {
  await page.goto('/console/');
  const { link } = await requestStaffMail(page, server, moderator.email);
  await page.goto(link);
  await pressButton(page, 'Sign in to the console');
  await expect(getPageHeading(page)).toHaveText('Queue');

  await pressButton(page, 'Sign out');
  await expect(getPageHeading(page)).toHaveText('Staff sign-in');
  await page.reload();
  await expect(getPageHeading(page)).toHaveText('Staff sign-in');
});

test('a removed moderator is signed out at their next action @console', async ({
  server,
  moderator,
  openConsole,
}) => {
  const { author, caseId } = await createProfileCase(server);
  const page = await openConsole(`/cases/${caseId}`);
  await expect(getPageHeading(page)).toContainText(author.displayName);
  await removeStaff(server.db, moderator.email, server.clock.now());
  await pressButton(page, 'Suspend user');

  await expect(getPageHeading(page)).toHaveText('Staff sign-in');
  expect(await listNoticeKinds(author)).toEqual([]);
});

test('an expired session is explained, and signing in returns to the case @console', async ({
  server,
  moderator,
  openConsole,
}) => {
  const profileCase = await createProfileCase(server);
  const page = await openCase(openConsole, profileCase);
  server.clock.advance({ hours: 13 });
  await pressButton(page, 'Hide');
  await expect(page.getByRole('alert')).toContainText('Your session has ended');

  const { code } = await requestStaffMail(page, server, moderator.email);
  await page.getByLabel('Six-digit code').fill(code);
  await pressButton(page, 'Sign in');

  await waitForCase(page, profileCase);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a repeated search finds a member who has joined since @console', async ({
  server,
  openConsole,
}) => {
  const page = await openConsole('/members');
  await page.getByRole('searchbox').pressSequentially('ray\n');
  await expect(page.getByRole('status')).toHaveText('Showing 0 members');
  await createMember(server, { displayName: 'Raymond' });

  await pressButton(page, 'Look up');

  await expect(page.getByRole('link', { name: 'Raymond' })).toBeVisible();
});
