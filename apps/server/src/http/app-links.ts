import type { FastifyInstance } from 'fastify';

/** The phone apps that may open this server's links. */
export interface AppLinkSettings {
  ios?: { teamId: string; bundleId: string };
  android?: { packageName: string; certificateFingerprints: string[] };
}

/** Serves the files that iOS and Android fetch before they let an app open a site's links. */
export function registerAppLinkRoutes(app: FastifyInstance, { ios, android }: AppLinkSettings) {
  if (ios) {
    const appIDs = [`${ios.teamId}.${ios.bundleId}`];
    // Android takes the same path from `intentFilters` in apps/mobile/app.config.ts.
    const components = [{ '/': '/sign-in/link' }];
    app.get('/.well-known/apple-app-site-association', () => ({
      applinks: { details: [{ appIDs, components }] },
    }));
  }
  if (android) {
    app.get('/.well-known/assetlinks.json', () => [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: android.certificateFingerprints,
        },
      },
    ]);
  }
}
