import { expect } from '@playwright/test';

/** Waits until the screen has a control and its fonts, has loaded, and has stopped changing. */
export async function waitUntilSettled(page, { isLoading = false } = {}) {
  await expect(
    page.locator('button, a, [role=tab]').filter({ visible: true }).first(),
  ).toBeVisible();
  const indicators = page.getByRole('progressbar');
  if (isLoading) await expect(indicators.first()).toBeVisible();
  else await expect(indicators).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  await expect(async () => {
    const html = await page.content();
    await page.waitForTimeout(250);
    expect(await page.content()).toBe(html);
  }).toPass();
}
