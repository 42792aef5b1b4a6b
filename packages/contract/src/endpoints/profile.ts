import * as z from 'zod';
import { countryIds } from '../catalogues/countries';
import { interestIds } from '../catalogues/interests';
import { languageIds } from '../catalogues/languages';
import { lifestyleTagIds } from '../catalogues/lifestyle-tags';
import type { Endpoints } from '../endpoint';
import { limits } from '../limits';
import { createIdListSchema, emptySchema, idSchema, timestampSchema } from '../schemas';
import { createTextSchema } from '../text';
import { quotaSchema, writingRefusalSchema } from './letters';
import { letterLengths, profileSchema, replyRhythms } from './members';

// A name appears inside other text, so it gets one line and no bidirectional overrides.
const displayNameSchema = z
  .string('Enter a name.')
  .overwrite((name) => name.replace(/[\u202A-\u202E\u2066-\u2069]/g, '').replace(/\s+/g, ' '))
  .trim()
  .pipe(createTextSchema(limits.displayName));

export const profileInputSchema = z.object({
  displayName: displayNameSchema,
  country: z
    .string('Choose your country.')
    .trim()
    .toUpperCase()
    .refine((id) => countryIds.includes(id), 'Choose your country.'),
  interests: createIdListSchema(interestIds, 'Choose interests from the list.')
    .min(limits.interests.min, 'Choose at least one interest.')
    .max(limits.interests.max, `Choose up to ${limits.interests.max} interests.`),
  lifestyleTags: createIdListSchema(lifestyleTagIds, 'Choose tags from the list.'),
  bio: createTextSchema(limits.bio),
  /** Required to create a profile. */
  acceptsTerms: z.boolean().optional(),
  // An omitted optional field keeps its stored value.
  languages: createIdListSchema(languageIds, 'Choose languages from the list.')
    .max(limits.maxLanguages, `Choose up to ${limits.maxLanguages} languages.`)
    .optional(),
  letterLength: z.enum(letterLengths).nullable().optional(),
  replyRhythm: z.enum(replyRhythms).nullable().optional(),
  firstLetterQuestion: createTextSchema(limits.firstLetterQuestion).optional(),
});

export const restrictionKinds = ['suspended', 'hidden', 'underage_review'] as const;
export type RestrictionKind = (typeof restrictionKinds)[number];

const ownMemberSchema = profileSchema.extend({
  isPremium: z.boolean(),
  premiumUntil: timestampSchema.nullable(),
  aiConsentAt: timestampSchema.nullable(),
  restrictions: z.array(z.enum(restrictionKinds)),
  quota: quotaSchema,
});
export type OwnMember = z.infer<typeof ownMemberSchema>;

const meSchema = z.object({
  accountId: z.string(),
  email: z.string().nullable(),
  birthDate: z.string().nullable(),
  timeZone: z.string(),
  /** Null until Profile setup is done. */
  member: ownMemberSchema.nullable(),
});
export type Me = z.infer<typeof meSchema>;

const memberProfileSchema = profileSchema.extend({
  /** The open request or connection between the viewer and this member. */
  connection: z.object({ id: z.string(), state: z.enum(['pending', 'accepted']) }).nullable(),
  /** Why the viewer cannot write to this member now, or null if they can. */
  writingRefusal: writingRefusalSchema.nullable(),
  waitUntil: timestampSchema.nullable(),
  /** The return date, as YYYY-MM-DD. Only pen pals get it. */
  awayUntil: z.string().nullable(),
});
export type MemberProfile = z.infer<typeof memberProfileSchema>;

export const profileEndpoints = {
  getMe: {
    method: 'GET',
    path: '/me',
    access: 'account',
    input: emptySchema,
    output: meSchema,
  },
  saveProfile: {
    method: 'PUT',
    path: '/me/profile',
    access: 'account',
    input: profileInputSchema,
    output: ownMemberSchema,
  },
  uploadPhoto: {
    method: 'PUT',
    path: '/me/photo',
    access: 'member',
    isUpload: true,
    input: z.object({ bytes: z.instanceof(Uint8Array, { error: 'Choose a photo.' }) }),
    output: z.object({ photoUrl: z.string() }),
  },
  deletePhoto: {
    method: 'DELETE',
    path: '/me/photo',
    access: 'member',
    input: emptySchema,
    output: emptySchema,
  },
  getMember: {
    method: 'GET',
    path: '/members/:id',
    access: 'member',
    input: z.object({ id: idSchema }),
    output: memberProfileSchema,
  },
} as const satisfies Endpoints;
