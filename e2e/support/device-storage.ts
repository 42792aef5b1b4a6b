import { expect, type Page } from '@playwright/test';

/** Everything in localStorage and IndexedDB, as one string. */
export async function readDeviceStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** Waits until the device's storage holds `text`. The query cache's writes are throttled. */
export function waitForCachedText(page: Page, text: string) {
  return expect.poll(() => readDeviceStorage(page), { timeout: 30_000 }).toContain(text);
}
