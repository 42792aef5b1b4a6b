import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { limits } from '../limits';
import { createPageSchema, cursorSchema, emptySchema, idSchema, timestampSchema } from '../schemas';
import { createTextSchema } from '../text';
import { restrictionKinds } from './profile';

export const reportTargetTypes = ['user', 'post', 'letter'] as const;
export type ReportTargetType = (typeof reportTargetTypes)[number];

export const reportReasons = ['spam', 'scam', 'harassment', 'sexual', 'underage', 'other'] as const;
export type ReportReason = (typeof reportReasons)[number];

const contentRestrictionKinds = ['post_hidden', 'letter_hidden', 'photo_removed'] as const;

/** Restrictions on the whole account, then restrictions on one piece of content. */
export const noticeKinds = [...restrictionKinds, ...contentRestrictionKinds] as const;
export type NoticeKind = (typeof noticeKinds)[number];

const blockSchema = z.object({
  /** The blocked member's id. */
  id: z.string(),
  /** The name at the time of the block. A block hides the live profile in both directions. */
  displayName: z.string(),
  createdAt: timestampSchema,
});
export type Block = z.infer<typeof blockSchema>;

/** One restriction in force, as its member is told of it. It never names a reporter. */
const memberNoticeSchema = z.object({
  id: z.string(),
  kind: z.enum(noticeKinds),
  /** The moderator's reason. Null while the restriction is automatic and awaits review. */
  reason: z.enum(reportReasons).nullable(),
  /** The text of a hidden post. A hidden letter is not quoted, because that would name its reporter. */
  postText: z.string().nullable(),
  appealState: z.enum(['available', 'pending', 'rejected']),
  createdAt: timestampSchema,
});
export type MemberNotice = z.infer<typeof memberNoticeSchema>;

/** A received letter that is no longer shown. It names nobody and holds no text. */
const hiddenLetterSchema = z.object({
  id: z.string(),
  arrivesAt: timestampSchema,
  isReported: z.boolean(),
});
export type HiddenLetter = z.infer<typeof hiddenLetterSchema>;

export const safetyEndpoints = {
  blockMember: {
    method: 'PUT',
    path: '/blocks/:memberId',
    access: 'member',
    input: z.object({ memberId: idSchema }),
    output: emptySchema,
  },
  unblockMember: {
    method: 'DELETE',
    path: '/blocks/:memberId',
    access: 'member',
    input: z.object({ memberId: idSchema }),
    output: emptySchema,
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    access: 'member',
    input: z.object({ cursor: cursorSchema }),
    output: createPageSchema(blockSchema),
  },
  createReport: {
    method: 'POST',
    path: '/reports',
    access: 'member',
    input: z.object({
      targetType: z.enum(reportTargetTypes),
      targetId: idSchema,
      reason: z.enum(reportReasons, 'Choose a reason.'),
      note: createTextSchema(limits.reportNote).default(''),
      /** Blocks the target's author in the same transaction. */
      alsoBlock: z.boolean().default(false),
    }),
    output: emptySchema,
  },
  /** Keeps a letter reportable after a block by either side. */
  listHiddenLetters: {
    method: 'GET',
    path: '/me/hidden-letters',
    access: 'member',
    input: z.object({ cursor: cursorSchema }),
    output: createPageSchema(hiddenLetterSchema),
  },
  listNotices: {
    method: 'GET',
    path: '/me/notices',
    access: 'member',
    input: z.object({ cursor: cursorSchema }),
    output: createPageSchema(memberNoticeSchema),
  },
  appealNotice: {
    method: 'POST',
    path: '/me/notices/:id/appeal',
    access: 'member',
    input: z.object({ id: idSchema, text: createTextSchema(limits.appealText) }),
    output: memberNoticeSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    access: 'account',
    input: emptySchema,
    output: emptySchema,
  },
} as const satisfies Endpoints;
