// Runs in Node, outside Jest's sandbox. Tests reach the result as the `backend` global.
import sharp from 'sharp';
import { createAppStoreVerifier } from '../../../../server/src/adapters/app-store-verifier';
import { createAppleIdentity } from '../../../../server/src/adapters/apple-identity';
import {
  buildTransaction,
  createAppStoreDouble,
} from '../../../../server/test/support/app-store-double';
import { startAppleServer } from '../../../../server/test/support/apple-server';
import * as letters from '../../../../server/test/support/letters';
import * as members from '../../../../server/test/support/members';
import { startTestServer } from '../../../../server/test/support/test-server';

function createJpeg() {
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } });
  return image.jpeg().toBuffer();
}

export async function startBackend() {
  const server = await startTestServer();
  const apple = await startAppleServer(server.clock);
  server.services.appleIdentity = createAppleIdentity(apple.settings);
  const appStore = await createAppStoreDouble();
  server.services.storeVerifier = createAppStoreVerifier(appStore.settings);
  return {
    ...letters,
    ...members,
    server,
    apple,
    appStore,
    buildTransaction,
    fetch,
    createJpeg,
    stop: () => Promise.all([server.stop(), apple.stop()]),
  };
}
