// Runs in Node, outside Jest's sandbox. Tests reach the result as the `backend` global.
import { createAppleIdentity } from '../../../../server/src/adapters/apple-identity';
import { startAppleServer } from '../../../../server/test/support/apple-server';
import * as letters from '../../../../server/test/support/letters';
import * as members from '../../../../server/test/support/members';
import { startTestServer } from '../../../../server/test/support/test-server';

export async function startBackend() {
  const server = await startTestServer();
  const apple = await startAppleServer(server.clock);
  server.services.appleIdentity = createAppleIdentity(apple.settings);
  return {
    ...letters,
    ...members,
    server,
    apple,
    fetch,
    stop: () => Promise.all([server.stop(), apple.stop()]),
  };
}
