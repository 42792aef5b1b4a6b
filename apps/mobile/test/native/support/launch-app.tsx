import { readdirSync } from 'node:fs';
import path from 'node:path';
import { cleanupAsync, renderAsync } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { Linking } from 'react-native';
import { resetStores } from 'zustand';
import { createPlatformServices } from '../../../src/adapters/platform-services';
import { startSession } from '../../../src/api/session';
import { AppRoot } from '../../../src/app-root';

/** What Metro's `require.context` gives the app, which Jest does not have. */
function createRouteContext() {
  const directory = path.join(__dirname, '../../../src/app');
  const fileNames = readdirSync(directory, { recursive: true }).filter((name) =>
    /\.tsx?$/.test(name),
  );
  const loadRoute = (fileName) => jest.requireActual(path.join(directory, fileName));
  return Object.assign(loadRoute, { keys: () => fileNames.map((name) => `./${name}`) });
}

/** A cold start with the real adapters. `url` is the link that opened the app, if one did. */
export async function launchApp(url = null) {
  await cleanupAsync();
  resetStores();
  getLinkingURL.mockReturnValue(url);
  Linking.getInitialURL.mockResolvedValue(url);
  await renderAsync(<AppRoot services={createPlatformServices()} routes={createRouteContext()} />);
}

/** A cold start on a device where `member` signed in earlier. */
export async function launchAppAs(member, pathname?) {
  await startSession({ accountId: member.accountId, refreshToken: member.refreshToken });
  await launchApp(pathname && `penpalletter:/${pathname}`);
}
