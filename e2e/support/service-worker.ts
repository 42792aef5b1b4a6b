// Page scripts are strings here, because the benchmarks type-check this file without DOM types.
import { expect, type Page } from '@playwright/test';

/** The service worker takes control once it has stored all of the app's files. */
export async function waitForServiceWorker(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate('navigator.serviceWorker.controller?.state'), { timeout: 30_000 })
    .toBe('activated');
}

/** Otherwise the browser's own cache could supply a file that the service worker lacks. */
export async function clearHttpCache(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
}
