import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { JobPayloads } from '../../jobs/job-payloads';
import { computeKeyedHash } from '../../secrets';

/** With the queue's exponential backoff, this outlasts an outage of two days. */
const maxRevocationAttempts = 20;

function getEncryptionKey(context: Context): Uint8Array {
  const key = computeKeyedHash(context.config, 'encryption-key', 'apple-refresh-token');
  return Buffer.from(key, 'base64url');
}

export function encryptAppleRefreshToken(context: Context, refreshToken: string): Promise<string> {
  return new CompactEncrypt(Buffer.from(refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(getEncryptionKey(context));
}

/** Leaves the call to Apple to a job, so that an outage there never blocks a deletion. */
export async function eraseAppleIdentities(transaction: Database, accountId: string, now: Date) {
  const identities = await transaction
    .deleteFrom('appleIdentities')
    .where('accountId', '=', accountId)
    .returning('encryptedRefreshToken')
    .execute();
  const options = { runAt: now, maxAttempts: maxRevocationAttempts };
  for (const { encryptedRefreshToken } of identities) {
    await enqueueJob(transaction, 'revokeAppleToken', { encryptedRefreshToken }, options);
  }
}

export async function revokeAppleToken(
  context: Context,
  { encryptedRefreshToken }: JobPayloads['revokeAppleToken'],
): Promise<void> {
  const { appleIdentity } = context.services;
  if (!appleIdentity) throw new Error('cannot revoke a token: Apple sign-in is not configured');
  const { plaintext } = await compactDecrypt(encryptedRefreshToken, getEncryptionKey(context));
  await appleIdentity.revokeRefreshToken(Buffer.from(plaintext).toString());
}
