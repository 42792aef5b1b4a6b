import { limits, Refusal } from '@penpal/contract';
import { addMinutes, subHours } from 'date-fns';
import type { Context } from '../../context';
import { computeKeyedHash, createRandomToken } from '../../secrets';

function signNonce(context: Context, randomToken: string, expiresAt: Date): string {
  const payload = `${randomToken}.${expiresAt.getTime()}`;
  return `${payload}.${computeKeyedHash(context.config, 'apple-nonce', payload)}`;
}

/** The nonce is signed, not stored, so that a visitor cannot fill a table by asking for nonces. */
export function createAppleNonce(context: Context) {
  if (!context.services.appleIdentity) throw new Refusal('feature_off');
  const expiresAt = addMinutes(context.clock.now(), limits.signInMinutes);
  return { nonce: signNonce(context, createRandomToken(), expiresAt) };
}

/** Refuses a nonce that this server did not issue, that has expired or that was redeemed before. */
export async function redeemAppleNonce(context: Context, nonce: string): Promise<void> {
  const [randomToken = '', expiresAtMs] = nonce.split('.');
  const expiresAt = new Date(Number(expiresAtMs));
  const isValid =
    nonce === signNonce(context, randomToken, expiresAt) && expiresAt > context.clock.now();
  if (!isValid) throw new Refusal('apple_token_invalid');

  await context.db
    .insertInto('usedAppleNonces')
    .values({ nonce, expiresAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('nonce')
    .executeTakeFirstOrThrow(() => new Refusal('apple_token_invalid'));
}

export async function deleteExpiredAppleNonces(context: Context): Promise<void> {
  // The margin covers another server whose clock is behind, for which the nonce is still valid.
  const cutoff = subHours(context.clock.now(), 1);
  await context.db.deleteFrom('usedAppleNonces').where('expiresAt', '<', cutoff).execute();
}
