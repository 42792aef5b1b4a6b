import * as z from 'zod';

export const letterLengths = ['short', 'medium', 'long'] as const;
export const replyRhythms = ['days', 'weekly', 'monthly'] as const;
export type LetterLength = (typeof letterLengths)[number];
export type ReplyRhythm = (typeof replyRhythms)[number];

export const formerMemberName = 'Former member';

/** The part of a member that appears beside a letter or a post. */
export const memberSummarySchema = z.object({
  id: z.string(),
  displayName: z.string(),
  /** Relative to the server's public URL. */
  photoUrl: z.string().nullable(),
  /** Null for a former member. */
  country: z.string().nullable(),
  isFormer: z.boolean(),
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;

export const profileSchema = memberSummarySchema.extend({
  interests: z.array(z.string()),
  lifestyleTags: z.array(z.string()),
  bio: z.string(),
  languages: z.array(z.string()),
  letterLength: z.enum(letterLengths).nullable(),
  replyRhythm: z.enum(replyRhythms).nullable(),
  firstLetterQuestion: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;
