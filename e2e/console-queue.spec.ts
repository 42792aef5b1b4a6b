import {
  createModerator,
  createProfileCase,
  getPageHeading,
  listNoticeKinds,
  test,
} from './support/console';
import { expect } from './support/fixtures';
import { getButton, pressButton } from './support/steps';

async function createCases(server, reasons) {
  const cases = [];
  for (const reason of reasons) cases.push(await createProfileCase(server, { reason }));
  return cases;
}

function waitForCase(page, { author }) {
  return expect(getPageHeading(page)).toHaveText(`Profile of ${author.displayName}`);
}

async function openCase(openConsole, profileCase) {
  const page = await openConsole(`/cases/${profileCase.caseId}`);
  await waitForCase(page, profileCase);
  return page;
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

test('the queue shows more cases on request, and J, K and Enter open one @console', async ({
  server,
  openConsole,
}) => {
  const cases = await createCases(server, Array(21).fill('spam'));
  const page = await openConsole();
  await pressButton(page, 'Show more');
  await expect(page.getByRole('table').getByRole('link')).toHaveCount(21);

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
  await expect(page.getByRole('region', { name: 'Earlier decisions' })).toContainText(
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
