import type { ExpoConfig } from 'expo/config';

const dayDeskColor = '#EDE6D8';
const nightDeskColor = '#16181D';
const waxColor = '#9A2F28';

interface AppVariant {
  slug: string;
  scheme: string;
  /** The iOS bundle identifier and the Android package name. */
  appId: string;
  /** Relative to the Expo project. */
  assetDirectory: string;
}

export const storeAppId = process.env.APP_ID ?? 'org.example.penpalletter';

/** The hosts whose sign-in links open the app. Phones verify such links only over HTTPS. */
function listLinkHosts(): string[] {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (serverUrl?.startsWith('https://')) return [new URL(serverUrl).hostname];
  if (['preview', 'production'].includes(process.env.EAS_BUILD_PROFILE ?? '')) {
    throw new Error('EXPO_PUBLIC_SERVER_URL must be an https:// URL in a release build');
  }
  return [];
}

export function createAppConfig({ slug, scheme, appId, assetDirectory }: AppVariant): ExpoConfig {
  const linkHosts = listLinkHosts();
  return {
    name: 'Pen Pal Letter',
    slug,
    scheme,
    version: '1.0.0',
    icon: `${assetDirectory}/icon.png`,
    userInterfaceStyle: 'automatic',
    ios: {
      bundleIdentifier: appId,
      supportsTablet: true,
      usesAppleSignIn: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSPhotoLibraryUsageDescription:
          'Choose a photo for your profile. Only that one is uploaded.',
        // The photo picker links the camera API, for which the App Store requires a text.
        NSCameraUsageDescription: 'Take a photo for your profile.',
      },
    },
    android: {
      package: appId,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: waxColor,
      },
      // Drafts are private, and would otherwise be copied to Google Drive.
      allowBackup: false,
      // Added by the template and by expo-iap. The app draws no overlay, and sells only on iOS.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'com.android.vending.BILLING'],
      intentFilters: linkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host, path: '/sign-in/link' }],
      })),
    },
    web: { output: 'single', favicon: `${assetDirectory}/favicon.png` },
    plugins: [
      'expo-router',
      'expo-apple-authentication',
      'expo-iap',
      // The interface is English, and each paragraph of a letter sets its own direction.
      ['expo-localization', { supportsRTL: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-notifications',
        {
          icon: `${assetDirectory}/notification-icon.png`,
          color: waxColor,
          defaultChannel: 'letters',
        },
      ],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 190,
          backgroundColor: dayDeskColor,
          dark: { image: `${assetDirectory}/splash-icon.png`, backgroundColor: nightDeskColor },
        },
      ],
    ],
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
}

export default createAppConfig({
  slug: 'pen-pal-letter',
  scheme: 'penpalletter',
  appId: storeAppId,
  assetDirectory: './assets',
});
