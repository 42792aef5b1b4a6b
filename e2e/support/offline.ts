// Page scripts are strings here, because the benchmarks type-check this file without DOM types.
import { expect, type Page } from '@playwright/test';

const readQueryCacheScript = `(async () => {
  const toPromise = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const databases = await indexedDB.databases();
  if (!databases.some(({ name }) => name === 'keyval-store')) return '';
  const database = await toPromise(indexedDB.open('keyval-store'));
  const store = database.transaction('keyval').objectStore('keyval');
  return (await toPromise(store.get('query-cache'))) ?? '';
})()`;

/** The service worker takes control once it has stored all of the app's files. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate('navigator.serviceWorker.controller?.state'), { timeout: 30_000 })
    .toBe('activated');
}

/** Waits until the query cache on the device holds `text`. Its writes are throttled. */
export async function waitForCachedText(page: Page, text: string): Promise<void> {
  await expect.poll(() => page.evaluate(readQueryCacheScript), { timeout: 30_000 }).toContain(text);
}

/** Otherwise the browser's own cache could supply a file that the service worker lacks. */
export async function clearHttpCache(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
}
