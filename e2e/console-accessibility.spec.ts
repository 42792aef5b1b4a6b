import { uploadPortrait } from '../apps/server/test/support/portraits';
import { appealLatestNotice, getPageHeading, reportTarget, test } from './support/console';
import { createMember, expect } from './support/fixtures';
import { pressButton } from './support/steps';
import { expectAccessiblePage } from './support/accessibility';

/** An appealed underage case whose texts are unbroken and at their maximum length. */
async function createLongestCase(server) {
  const author = await createMember(server, { displayName: 'W'.repeat(30), bio: 'W'.repeat(500) });
  await uploadPortrait(author);
  const reporter = await createMember(server, { displayName: 'M'.repeat(30) });
  const caseId = await reportTarget(server, reporter, 'user', author.id, {
    reason: 'underage',
    note: 'W'.repeat(300),
  });
  await appealLatestNotice(author);
  return { author, caseId };
}

async function setDefaultFontSize(page, fontSize) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
  await expect(page.locator('html')).toHaveCSS('font-size', `${fontSize}px`);
}

async function checkScreen(page, screenName, readyLocator) {
  await expect(readyLocator, screenName).toBeVisible();
  await expectAccessiblePage(page, screenName);
}

for (const { colorScheme, width, fontSize } of [
  { colorScheme: 'light', width: 1280, fontSize: 16 },
  { colorScheme: 'dark', width: 1280, fontSize: 16 },
  { colorScheme: 'light', width: 320, fontSize: 16 },
  { colorScheme: 'dark', width: 320, fontSize: 32 },
]) {
  const contextOptions = { colorScheme, viewport: { width, height: 800 } };

  test.describe(`${colorScheme}, ${width} px wide, ${fontSize} px text @a11y @console`, () => {
    test('the sign-in screens are accessible', async ({ openApp }) => {
      const page = await openApp(null, '/console/', contextOptions);
      await setDefaultFontSize(page, fontSize);
      const alert = page.getByRole('alert');

      await page.getByLabel('Email address').press('Enter');
      await checkScreen(page, 'address', alert);

      await page.getByLabel('Email address').pressSequentially('ada@example.com\n');
      await page.getByLabel('Six-digit code').press('Enter');
      await checkScreen(page, 'code', alert);

      await page.goto('/console/sign-in#spent-token');
      await pressButton(page, 'Sign in to the console');
      await checkScreen(page, 'link', alert);
    });

    test('the screens with content are accessible', async ({ server, openConsole }) => {
      const { author, caseId } = await createLongestCase(server);
      const page = await openConsole('/', contextOptions);
      await setDefaultFontSize(page, fontSize);
      const table = page.getByRole('table');
      await checkScreen(page, 'queue', table);

      await page.goto(`/console/cases/${caseId}`);
      await checkScreen(page, 'waiting case', page.getByRole('article'));

      await pressButton(page, 'Suspend user');
      await checkScreen(page, 'cleared queue', page.getByText('The queue is clear'));

      await pressButton(page, 'Back to that case');
      await pressButton(page, 'Hide');
      await checkScreen(
        page,
        'closed case',
        page.getByRole('region', { name: 'Earlier decisions' }),
      );

      await page.goto('/console/members');
      await checkScreen(page, 'search form', page.getByText('Find a member'));

      await page.getByRole('searchbox').pressSequentially('w\n');
      await checkScreen(page, 'search results', table);

      await page.goto(`/console/members/${author.id}`);
      await checkScreen(page, 'member', table);

      await page.getByRole('link', { name: 'Audit log for this member' }).click();
      await checkScreen(page, 'audit log', page.getByRole('table', { name: 'Audit entries' }));
    });

    test('the error and loading screens are accessible', async ({ server, openConsole }) => {
      const { caseId } = await createLongestCase(server);
      const page = await openConsole('/cases/truncated-id', contextOptions);
      await setDefaultFontSize(page, fontSize);
      await expect(getPageHeading(page)).toHaveText('There is no such page');
      await expectAccessiblePage(page, 'not found');

      await page.route('**/api/v1/staff/cases/*', (route) => route.abort());
      await page.goto(`/console/cases/${caseId}`);
      await checkScreen(page, 'unreachable case', page.getByRole('alert'));

      await page.route('**/api/v1/staff/cases/*', () => {});
      await pressButton(page, 'Try again');
      await checkScreen(page, 'loading case', page.getByText('Loading…'));

      await page.context().clearCookies();
      await page.getByRole('link', { name: 'Audit log' }).click();
      await checkScreen(page, 'expired session', page.getByText('Your session has ended'));
    });
  });
}
