import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const wcagTags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(wcagTags)
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
}

function listSmallTargets(page: Page) {
  return page
    .locator('a, button, input, select, summary')
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        // A row link's target is its row, and a radio's or checkbox's is its label.
        .map((control) => control.closest(control.matches('.row-link') ? 'tr' : 'label') ?? control)
        .filter((target) => target.offsetWidth < 44 || target.offsetHeight < 44)
        .map((target) => target.textContent),
    );
}

/** Checks a plain HTML page for axe violations, small targets and horizontal overflow. */
export async function expectAccessiblePage(page: Page, screenName: string) {
  await page.evaluate(() => document.fonts.ready);
  const overflowWidth = await page.evaluate(
    () => document.documentElement.scrollWidth - innerWidth,
  );
  expect.soft(overflowWidth, screenName).toBe(0);
  expect.soft(await listSmallTargets(page), screenName).toEqual([]);
  expect.soft(await listViolations(page), screenName).toEqual([]);
}
