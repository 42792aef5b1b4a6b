import type { appleEndpoints } from '@penpal/contract';
import { createAppleNonce } from '../../features/accounts/apple-nonces';
import { signInWithApple } from '../../features/accounts/sign-in-with-apple';
import type { Handlers } from '../handler';

export const appleHandlers: Handlers<typeof appleEndpoints> = { createAppleNonce, signInWithApple };
