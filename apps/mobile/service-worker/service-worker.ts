// Stores the web app's own files, so that it starts with no network. It handles no other request:
// the API, photos, the console and the server's pages always go to the network.
import { clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';

/** Defined by scripts/add-service-worker.ts. Each URL holds a hash of its file's content. */
declare const release: { shellUrl: string; requiredUrls: string[]; routeSegments: string[] };
declare const self: ServiceWorkerGlobalScope;

const hashedFileStrategy = new CacheFirst({
  cacheName: 'app-files',
  // Earlier releases keep their files, which a tab that is still open may load on demand.
  plugins: [new ExpirationPlugin({ maxEntries: 3 * release.requiredUrls.length })],
});

async function storeFile(event: ExtendableEvent, url: string): Promise<void> {
  const [response] = await Promise.all(hashedFileStrategy.handleAll({ event, request: url }));
  if (!response.ok) throw new Error(`${url} returned HTTP status ${response.status}`);
}

// A missing file fails the installation, and the previous release stays in use.
self.addEventListener('install', (event) => {
  event.waitUntil(Promise.all(release.requiredUrls.map((url) => storeFile(event, url))));
});

registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
  hashedFileStrategy,
);
registerRoute(
  new NavigationRoute(
    ({ event }) => hashedFileStrategy.handle({ event, request: release.shellUrl }),
    { allowlist: [new RegExp(`^/(${release.routeSegments.join('|')})([/?]|$)`)] },
  ),
);

// A new release serves the next page load. No open page is reloaded, so nothing typed is lost.
void self.skipWaiting();
clientsClaim();
