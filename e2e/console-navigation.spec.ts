import {
  createCases,
  createProfileCase,
  getPageHeading,
  openCase,
  test,
  waitForCase,
} from './support/console';
import { expect } from './support/fixtures';
import { getButton, pressButton } from './support/steps';

const pageSize = 20;

function getCaseLink(page, { author }) {
  return page.getByRole('link', { name: `Profile of ${author.displayName}`, exact: true });
}

for (const [controlName, returnToQueue] of Object.entries({
  Back: (page) => page.goBack(),
  Q: (page) => page.keyboard.press('q'),
})) {
  test(`${controlName} returns to the row that was opened @console`, async ({
    server,
    openConsole,
  }) => {
    const cases = await createCases(server, Array(pageSize + 1).fill('spam'));
    const page = await openConsole();
    const lastLink = getCaseLink(page, cases.at(-1));
    await pressButton(page, 'Show more');
    await lastLink.click();
    await waitForCase(page, cases.at(-1));

    await returnToQueue(page);

    await expect(lastLink).toBeFocused();
    await expect(lastLink).toBeInViewport();
  });
}

test('a return to the queue drops a case that was decided meanwhile @console', async ({
  server,
  moderator,
  openConsole,
}) => {
  const cases = await createCases(server, ['spam', 'spam']);
  const page = await openConsole();
  await getCaseLink(page, cases[0]).click();
  await waitForCase(page, cases[0]);
  await moderator.decideCase(cases[1].caseId, 'dismiss');

  await page.goBack();

  await expect(page.getByRole('table').getByRole('link')).toHaveCount(1);
});

test("Back from a reporter's record returns to their report @console", async ({
  server,
  openConsole,
}) => {
  const profileCase = await createProfileCase(server);
  const { displayName } = profileCase.reporter;
  const page = await openCase(openConsole, profileCase, { viewport: { width: 320, height: 480 } });
  const reporterLink = page.getByRole('link', { name: displayName, exact: true });
  await reporterLink.click();
  await expect(getPageHeading(page)).toHaveText(displayName);

  await page.goBack();

  await expect(reporterLink).toBeInViewport();
});

test('a decision that stays on its case adds no history entry @console', async ({
  server,
  moderator,
  openConsole,
}) => {
  const { caseId } = await createProfileCase(server);
  await moderator.decideCase(caseId, 'hide');
  const page = await openConsole('/?status=closed');
  await pressButton(page, 'Open the first case');
  await pressButton(page, 'Restore');
  await expect(page.getByRole('status')).toContainText('Restored');

  await page.goBack();

  await expect(getPageHeading(page)).toHaveText('Queue');
});

test('Back to a case shows no notice of a decision that was since replaced @console', async ({
  server,
  moderator,
  openConsole,
}) => {
  const profileCase = await createProfileCase(server);
  await moderator.decideCase(profileCase.caseId, 'dismiss');
  const page = await openCase(openConsole, profileCase);
  await pressButton(page, 'Reopen');
  await pressButton(page, 'Dismiss');
  await expect(page.getByText('The queue is clear')).toBeVisible();

  await page.goBack();

  await waitForCase(page, profileCase);
  await expect(page.getByRole('status')).toBeEmpty();
});

test.describe('focus @a11y @console', () => {
  test('moves to the first new row after Show more', async ({ server, openConsole }) => {
    const cases = await createCases(server, Array(pageSize + 1).fill('spam'));
    const page = await openConsole();

    await getButton(page, 'Show more').press('Enter');

    await expect(getCaseLink(page, cases[pageSize])).toBeFocused();
  });

  test('stays on Refresh', async ({ server, openConsole }) => {
    const page = await openConsole();
    await expect(page.getByText('The queue is clear')).toBeVisible();
    const profileCase = await createProfileCase(server);

    await getButton(page, 'Refresh').press('Enter');

    await expect(getCaseLink(page, profileCase)).toBeVisible();
    await expect(getButton(page, 'Refresh')).toBeFocused();
  });

  test('moves to the heading when a decision removes its button', async ({
    server,
    moderator,
    openConsole,
  }) => {
    const profileCase = await createProfileCase(server);
    await moderator.decideCase(profileCase.caseId, 'hide');
    const page = await openCase(openConsole, profileCase);

    await getButton(page, 'Restore').press('Enter');

    await expect(page.getByRole('status')).toContainText('Restored');
    await expect(getPageHeading(page)).toBeFocused();
  });
});
