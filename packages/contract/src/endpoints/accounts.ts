import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { emptySchema, idSchema } from '../schemas';

const emailMessage = 'Enter an email address, like name@example.com.';

export const emailSchema = z
  .string(emailMessage)
  .trim()
  .toLowerCase()
  .max(254, emailMessage)
  .pipe(z.email(emailMessage));

// NFKC turns the full-width digits of East Asian keyboards into ASCII.
export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s\p{Cf}-]/gu, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email.');

const timeZoneSchema = z.string().trim().max(64);

/** Browsers get the refresh token in an HttpOnly cookie; phones get it in the response body. */
export const tokenDeliverySchema = z.enum(['body', 'cookie']).default('body');

export const sessionSchema = z.object({
  accountId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string().optional(),
});
export type Session = z.infer<typeof sessionSchema>;

export const tokenSchema = z.string().trim().max(200);

export const accountEndpoints = {
  requestSignIn: {
    method: 'POST',
    path: '/sign-in/email',
    access: 'public',
    input: z.object({ email: emailSchema }),
    output: z.object({ attemptId: z.string() }),
  },
  signInWithCode: {
    method: 'POST',
    path: '/sign-in/code',
    access: 'public',
    input: z.object({
      attemptId: idSchema,
      code: signInCodeSchema,
      tokenDelivery: tokenDeliverySchema,
    }),
    output: sessionSchema,
  },
  previewSignInLink: {
    method: 'POST',
    path: '/sign-in/link/preview',
    access: 'public',
    input: z.object({ token: tokenSchema }),
    output: z.object({ attemptId: z.string(), email: z.string() }),
  },
  signInWithLink: {
    method: 'POST',
    path: '/sign-in/link',
    access: 'public',
    input: z.object({ token: tokenSchema, tokenDelivery: tokenDeliverySchema }),
    output: sessionSchema,
  },
  refreshSession: {
    method: 'POST',
    path: '/session/refresh',
    access: 'public',
    input: z.object({
      /** Omitted by browsers, whose token is in the cookie. */
      refreshToken: tokenSchema.optional(),
      /** Stored by the client before the call, so that it can repeat a call with a lost response. */
      retryId: idSchema.optional(),
    }),
    output: sessionSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/session',
    access: 'account',
    input: emptySchema,
    output: emptySchema,
  },
  setBirthDate: {
    method: 'PUT',
    path: '/me/birth-date',
    access: 'account',
    input: z.object({
      birthDate: z
        .string()
        .trim()
        .pipe(z.iso.date('That date does not exist. Check the day, month and year.'))
        .refine((date) => date >= '1900', 'Check the year.'),
      timeZone: timeZoneSchema,
    }),
    output: emptySchema,
  },
  setTimeZone: {
    method: 'PUT',
    path: '/me/time-zone',
    access: 'member',
    input: z.object({ timeZone: timeZoneSchema }),
    output: emptySchema,
  },
} as const satisfies Endpoints;
