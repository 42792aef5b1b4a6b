// Expo compiles only this file. tsx lets it import another TypeScript file.
import 'tsx/cjs';
import { createAppConfig, storeAppId } from '../../apps/mobile/app.config';

// With its own identifiers, the dev app installs beside the store app.
export default createAppConfig({
  slug: 'pen-pal-letter-dev',
  scheme: 'penpalletter-dev',
  appId: `${storeAppId}.dev`,
  assetDirectory: '../../apps/mobile/assets',
});
