import { afterAll, beforeEach } from 'vitest';
import { createAppleIdentity } from '../../src/adapters/apple-identity';
import { startAppleServer } from './apple-server';
import type { TestServer } from './test-server';

/** Connects the server's real Apple adapter to a local Apple. Each test gets an empty key cache. */
export async function setUpApple(server: TestServer) {
  const apple = await startAppleServer(server.clock);
  beforeEach(() => {
    Object.assign(apple.state, { keySetRequestCount: 0, revokedSubjects: [], failingPaths: [] });
    server.services.appleIdentity = createAppleIdentity(apple.settings);
  });
  afterAll(() => apple.stop());

  async function requestCredential(claims = {}, signingKey?) {
    const { nonce } = await server.call('createAppleNonce');
    return apple.createCredential({ nonce, ...claims }, signingKey);
  }

  async function signInWithApple(claims = {}, signingKey?) {
    return server.call('signInWithApple', await requestCredential(claims, signingKey));
  }

  return { apple, requestCredential, signInWithApple };
}
