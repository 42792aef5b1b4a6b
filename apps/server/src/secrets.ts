import { createHmac, randomBytes } from 'node:crypto';
import type { Config } from './context';

export function createRandomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** HMAC of `value`. `purpose` keeps a hash from one use from being valid in another. */
export function computeKeyedHash(config: Config, purpose: string, value: string): string {
  return createHmac('sha256', config.secret).update(`${purpose}:${value}`).digest('base64url');
}
