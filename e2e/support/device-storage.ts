import { expect, type Page } from '@playwright/test';

/** Everything in localStorage and IndexedDB, as one string. */
export async function readDeviceStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

export function waitForCachedText(page: Page, text) {
  return expect.poll(() => readDeviceStorage(page)).toContain(text);
}
