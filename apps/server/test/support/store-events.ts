import { addDays } from 'date-fns';
import type { TestServer } from './test-server';

/** Calls the dev server's stand-in for App Store notifications. */
export function postStoreEvent(
  server: TestServer,
  type: string,
  member: { id: string },
  expiresAt = addDays(server.clock.now(), 30),
) {
  return fetch(`${server.url}/dev/store-events`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ type, user_id: member.id, expiration_at_ms: expiresAt.getTime() }),
  });
}
