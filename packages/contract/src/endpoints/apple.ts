import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { emptySchema } from '../schemas';
import { sessionSchema } from './accounts';

export const appleEndpoints = {
  /** The app passes the nonce to Apple, which returns it inside the identity token. */
  createAppleNonce: {
    method: 'POST',
    path: '/sign-in/apple/nonce',
    access: 'public',
    input: emptySchema,
    output: z.object({ nonce: z.string() }),
  },
  signInWithApple: {
    method: 'POST',
    path: '/sign-in/apple',
    access: 'public',
    input: z.object({
      identityToken: z.string().trim().min(1).max(8192),
      authorizationCode: z.string().trim().min(1).max(1024),
    }),
    output: sessionSchema,
  },
} as const satisfies Endpoints;
