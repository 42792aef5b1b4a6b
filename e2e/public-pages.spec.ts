import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';

for (const colorScheme of ['light', 'dark']) {
  test(`the public pages are accessible on a small phone in ${colorScheme} mode`, async ({
    openApp,
  }) => {
    const page = await openApp(null, '/rules', {
      colorScheme,
      viewport: { width: 320, height: 640 },
    });

    for (const name of [
      'Privacy notice',
      'Terms of use',
      'Delete your account',
      'Community rules',
    ]) {
      await page.getByRole('navigation').getByRole('link', { name }).click();

      await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
      expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
    }
  });
}
