import {
  appealLatestNotice,
  createCases,
  createModerator,
  createProfileCase,
  listNoticeKinds,
  openCase,
  test,
  waitForCase,
} from './support/console';
import { expect } from './support/fixtures';
import { getButton, pressButton } from './support/steps';

/** The second half of a double click, whose first click opened the current case. */
async function sendSecondClick(page, locator) {
  await locator.hover();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
}

test('fifty cases are cleared with one key each @console', async ({ server, openConsole }) => {
  test.slow();
  const cases = await createCases(server, Array(50).fill('spam'));
  const page = await openConsole();
  await expect(getButton(page, 'Open the first case')).toBeVisible();
  await page.keyboard.press('n');
  for (const [index, profileCase] of cases.entries()) {
    await waitForCase(page, profileCase);
    await page.keyboard.press(['d', 'h', 's'][index % 3]);
  }

  await expect(page.getByText('The queue is clear')).toBeVisible();
  for (const [index, { author }] of cases.entries()) {
    expect(await listNoticeKinds(author)).toEqual([[], ['hidden'], ['suspended']][index % 3]);
  }
});

test('J, K and Enter open a case from the queue @console', async ({ server, openConsole }) => {
  const cases = await createCases(server, ['spam', 'spam', 'spam']);
  const page = await openConsole();
  await expect(page.getByRole('table').getByRole('link')).toHaveCount(3);

  for (const key of ['j', 'j', 'j', 'k', 'Enter']) await page.keyboard.press(key);
  await waitForCase(page, cases[1]);
});

test('filters live in the URL and select the next case @console', async ({
  server,
  openConsole,
}) => {
  const cases = await createCases(server, ['scam', 'spam', 'scam']);
  const page = await openConsole();
  await page.getByLabel('Reason').selectOption('Scam');
  await expect(page).toHaveURL(/\?reason=scam$/);
  await page.reload();
  await pressButton(page, 'Open the first case');
  await pressButton(page, 'Dismiss');

  await waitForCase(page, cases[2]);
});

test('a skipped case does not come back after the next decision @console', async ({
  server,
  openConsole,
}) => {
  const cases = await createCases(server, ['spam', 'spam', 'spam']);
  const page = await openCase(openConsole, cases[0]);
  await page.keyboard.press('n');
  await waitForCase(page, cases[1]);
  await page.keyboard.press('d');

  await waitForCase(page, cases[2]);
});

test('a wrong decision is reversed by keyboard @console', async ({ server, openConsole }) => {
  const cases = await createCases(server, ['spam', 'spam']);
  const page = await openCase(openConsole, cases[0]);
  await page.keyboard.type('3s');
  await expect(page.getByRole('status')).toContainText('Suspended (Harassment)');
  await waitForCase(page, cases[1]);
  await page.keyboard.press('b');
  await waitForCase(page, cases[0]);
  await page.keyboard.press('u');

  await expect(page.getByRole('status')).toContainText('Unsuspended');
  expect(await listNoticeKinds(cases[0].author)).toEqual([]);
});

test('a held key or a browser shortcut decides nothing @console', async ({
  server,
  openConsole,
}) => {
  const cases = await createCases(server, ['spam', 'spam']);
  const page = await openCase(openConsole, cases[0]);
  await page.keyboard.down('s');
  await waitForCase(page, cases[1]);
  await page.keyboard.down('s');
  await page.keyboard.up('s');
  await page.keyboard.press('Control+s');
  await pressButton(page, 'Back to the queue');

  await expect(page.getByRole('table').getByRole('link')).toHaveCount(1);
  expect(await listNoticeKinds(cases[1].author)).toEqual([]);
});

test('shortcuts can be turned off @console', async ({ server, openConsole }) => {
  const profileCase = await createProfileCase(server);
  const page = await openCase(openConsole, profileCase);
  await page.getByLabel('Shortcuts').uncheck();
  await page.keyboard.press('s');
  await pressButton(page, 'Dismiss');

  await expect(page.getByRole('status')).toContainText('Dismissed');
});

test("the second of two moderators is told, and sees the first one's decision @console", async ({
  server,
  openConsole,
}) => {
  const profileCase = await createProfileCase(server);
  const page = await openCase(openConsole, profileCase);
  const colleague = await createModerator(server);
  await colleague.decideCase(profileCase.caseId, 'dismiss');
  await page.keyboard.press('s');

  await expect(page.getByRole('alert')).toContainText('Your decision was not applied');
  await expect(page.getByRole('region', { name: 'Decision', exact: true })).toContainText(
    colleague.email,
  );
  expect(await listNoticeKinds(profileCase.author)).toEqual([]);
});

test('a decision made offline shows an error and can be repeated @console', async ({
  server,
  openConsole,
}) => {
  const page = await openCase(openConsole, await createProfileCase(server));
  await page.context().setOffline(true);
  await pressButton(page, 'Hide');
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');

  await page.context().setOffline(false);
  await pressButton(page, 'Hide');
  await expect(page.getByText('The queue is clear')).toBeVisible();
});

test('a double click does not decide the next case @console', async ({ server, openConsole }) => {
  const cases = await createCases(server, ['spam', 'spam']);
  const page = await openCase(openConsole, cases[0]);
  await pressButton(page, 'Hide');
  await waitForCase(page, cases[1]);

  await sendSecondClick(page, getButton(page, 'Hide'));
  await pressButton(page, 'Dismiss');

  await expect(page.getByRole('status')).toContainText('Dismissed');
  expect(await listNoticeKinds(cases[1].author)).toEqual([]);
});

test("a double click does not change the next case's reason @console", async ({
  server,
  openConsole,
}) => {
  const page = await openCase(openConsole, await createProfileCase(server));

  await sendSecondClick(page, page.getByText('Unproven'));

  await expect(page.getByRole('radio', { name: 'No breach' })).toBeChecked();
});

test('a refused decision shows its error inside the viewport @console', async ({
  server,
  moderator,
  openConsole,
}) => {
  const profileCase = await createProfileCase(server);
  const page = await openCase(openConsole, profileCase, { viewport: { width: 320, height: 480 } });
  await moderator.decideCase(profileCase.caseId, 'dismiss');

  await page.keyboard.press('s');

  await expect(page.getByRole('alert')).toBeInViewport();
});

test('an appeal starts at the rule of the appealed decision @console', async ({
  server,
  moderator,
  openConsole,
}) => {
  const profileCase = await createProfileCase(server, { reason: 'spam' });
  await moderator.decideCase(profileCase.caseId, 'hide', 'harassment');
  await appealLatestNotice(profileCase.author);

  const page = await openCase(openConsole, profileCase);

  await expect(page.getByRole('radio', { name: 'Harassment' })).toBeChecked();
});

test('the latest decision is beside the buttons, and the others are listed @console', async ({
  server,
  moderator,
  openConsole,
}) => {
  const profileCase = await createProfileCase(server);
  await moderator.decideCase(profileCase.caseId, 'hide');
  await moderator.decideCase(profileCase.caseId, 'restore');

  const page = await openCase(openConsole, profileCase);

  await expect(page.getByRole('region', { name: 'Decision', exact: true })).toContainText(
    'Restored',
  );
  await expect(
    page.getByRole('region', { name: 'Earlier decisions' }).getByRole('listitem'),
  ).toHaveText([/^Hidden/]);
});

test('a skip that fails stays on the case @console', async ({ server, openConsole }) => {
  const profileCase = await createProfileCase(server);
  const page = await openCase(openConsole, profileCase);
  await page.context().setOffline(true);

  await pressButton(page, 'Skip');

  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await waitForCase(page, profileCase);
});

test('an empty queue shows a new case without a refresh @console', async ({
  server,
  openConsole,
}) => {
  const page = await openConsole();
  await page.clock.install();
  await page.reload();
  await expect(page.getByText('The queue is clear')).toBeVisible();
  const { author } = await createProfileCase(server);

  await page.clock.fastForward(30_000);

  await expect(page.getByRole('link', { name: author.displayName })).toBeVisible();
});

test('a failed refresh of an empty queue shows an error @console', async ({ openConsole }) => {
  const page = await openConsole();
  await expect(page.getByText('The queue is clear')).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, 'Refresh');

  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
});
