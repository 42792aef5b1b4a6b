import { existsSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { appId, devProjectDirectory, runCommand, storeProjectDirectory } from './expo-cli';

const introspectCommand = ['expo', 'config', '--type', 'introspect', '--json'];

describe.each([
  ['store', storeProjectDirectory, appId],
  ['dev', devProjectDirectory, `${appId}.dev`],
])('the %s project', (_name, projectDirectory, expectedAppId) => {
  let config, infoPlist, entitlements, manifest;
  beforeAll(async () => {
    config = JSON.parse(await runCommand(projectDirectory, introspectCommand));
    ({ infoPlist, entitlements } = config.ios);
    ({ manifest } = config._internal.modResults.android.manifest);
  });

  test('takes its identifiers from APP_ID', () => {
    expect(config.ios.bundleIdentifier).toBe(expectedAppId);
    expect(config.android.package).toBe(expectedAppId);
  });

  test('names only icons and splash images that exist', () => {
    const imagePaths = JSON.stringify(config).match(/[^"]+\.png/g);

    expect(imagePaths.filter((file) => !existsSync(path.join(projectDirectory, file)))).toEqual([]);
  });

  test('has the iOS entitlements for push, Apple sign-in and links', () => {
    expect(entitlements).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:letters.example'],
    });
  });

  test('tells iOS users why it reads a photo', () => {
    expect(infoPlist.NSPhotoLibraryUsageDescription).toMatch(/profile/);
  });

  test('opens sign-in links on Android', () => {
    const intentFilters = manifest.application[0].activity[0]['intent-filter'];
    const verifiedFilter = intentFilters.find((filter) => filter.$?.['android:autoVerify']);

    expect(verifiedFilter.data[0].$).toEqual({
      'android:scheme': 'https',
      'android:host': 'letters.example',
      'android:path': '/sign-in/link',
    });
  });

  test("sends Android notifications to the app's own channel", () => {
    expect(manifest.application[0]['meta-data'].map((item) => item.$)).toContainEqual({
      'android:name': 'com.google.firebase.messaging.default_notification_channel_id',
      'android:value': 'letters',
    });
  });
});

test('a release build refuses a server address without HTTPS', async () => {
  const env = { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_SERVER_URL: 'http://letters.example' };

  await expect(runCommand(storeProjectDirectory, ['expo', 'config'], env)).rejects.toThrow(
    'EXPO_PUBLIC_SERVER_URL must be an https:// URL',
  );
});

async function listNativeModules(projectDirectory, platform) {
  const runAutolinking = async (command) =>
    JSON.parse(
      await runCommand(projectDirectory, [
        'expo-modules-autolinking',
        command,
        '--platform',
        platform,
        '--json',
      ]),
    );
  const expoModules = await runAutolinking('search');
  const { dependencies } = await runAutolinking('react-native-config');
  return Object.keys({ ...expoModules, ...dependencies }).sort();
}

test.each(['ios', 'android'])(
  'both projects link the same native modules on %s',
  async (platform) => {
    const storeModules = await listNativeModules(storeProjectDirectory, platform);

    expect(storeModules).toEqual(
      expect.arrayContaining(['expo-notifications', 'react-native-image-crop-picker']),
    );
    expect(await listNativeModules(devProjectDirectory, platform)).toEqual(storeModules);
  },
);
