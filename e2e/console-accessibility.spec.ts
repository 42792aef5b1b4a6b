import AxeBuilder from '@axe-core/playwright';
import { uploadPortrait } from '../apps/server/test/support/portraits';
import { appealLatestNotice, reportTarget, test } from './support/console';
import { createMember, expect } from './support/fixtures';

const wcagTags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function expectAccessiblePage(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(wcagTags).analyze();
  expect(violations, page.url()).toEqual([]);
  const overflowWidth = await page.evaluate(
    () => document.documentElement.scrollWidth - innerWidth,
  );
  expect(overflowWidth, page.url()).toBe(0);
}

for (const [colorScheme, width] of [
  ['light', 1280],
  ['dark', 1280],
  ['light', 320],
]) {
  test(`every console page passes axe in the ${colorScheme} theme at ${width} px @a11y @console`, async ({
    server,
    openApp,
    openConsole,
  }) => {
    const author = await createMember(server, {
      displayName: 'W'.repeat(30),
      bio: 'W'.repeat(500),
    });
    await uploadPortrait(author);
    const reporter = await createMember(server, { displayName: 'M'.repeat(30) });
    const caseId = await reportTarget(server, reporter, 'user', author.id, {
      reason: 'underage',
      note: 'W'.repeat(300),
    });
    await appealLatestNotice(author);
    const contextOptions = { colorScheme, viewport: { width, height: 800 } };

    const signInPage = await openApp(null, '/console/', contextOptions);
    await signInPage.getByLabel('Email address').press('Enter');
    await expect(signInPage.getByRole('alert')).toContainText('Enter an email address');
    await expectAccessiblePage(signInPage);

    const page = await openConsole('/members', contextOptions);
    await page.getByRole('searchbox').pressSequentially('w\n');
    await expect(page.getByRole('table')).toBeVisible();
    await expectAccessiblePage(page);

    for (const path of ['/', `/cases/${caseId}`, `/members/${author.id}`, '/audit-log']) {
      await page.goto(`/console${path}`);
      await expect(page.getByRole(path.startsWith('/cases') ? 'article' : 'table')).toBeVisible();
      await expectAccessiblePage(page);
    }
  });
}
