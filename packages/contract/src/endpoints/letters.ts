import * as z from 'zod';
import {
  defaultEnvelopeId,
  defaultStationeryId,
  envelopeIds,
  stationeryIds,
} from '../catalogues/styles';
import type { Endpoints } from '../endpoint';
import { limits } from '../limits';
import { createPageSchema, cursorSchema, emptySchema, idSchema, timestampSchema } from '../schemas';
import { createTextSchema } from '../text';
import { memberSummarySchema } from './members';

export const stationeryIdSchema = z.enum(stationeryIds, 'Choose stationery from the list.');
export const envelopeIdSchema = z.enum(envelopeIds, 'Choose an envelope from the list.');

export const quotaSchema = z.object({
  /** Null for a premium member, who has no limit. */
  lettersLeft: z.number().nullable(),
  resetsAt: timestampSchema,
});
export type Quota = z.infer<typeof quotaSchema>;

export const writingRefusalSchema = z.enum([
  'account_suspended',
  'account_hidden',
  'messaging_paused',
  'recipient_unavailable',
  'request_pending',
  'they_wrote_first',
  'request_wait',
  'not_taking_letters',
]);
export type WritingRefusal = z.infer<typeof writingRefusalSchema>;

const cautionSchema = z.enum(['payment', 'link', 'phone', 'handle']);
export type Caution = z.infer<typeof cautionSchema>;

/** What a reader should know before trusting a letter. Only its recipient gets `cautions`. */
const letterLabelsSchema = z.object({
  cautions: z.array(cautionSchema),
  isAlsoSentToOthers: z.boolean(),
});
export type LetterLabels = z.infer<typeof letterLabelsSchema>;

const paceSchema = z.enum(['at-once', 'overnight', 'three-days', 'week']);
export type Pace = z.infer<typeof paceSchema>;

const farewellNoteIdSchema = z.enum(['thank-you', 'no-time', 'not-a-match']);
export type FarewellNoteId = z.infer<typeof farewellNoteIdSchema>;

export const letterSchema = letterLabelsSchema.extend({
  id: z.string(),
  connectionId: z.string(),
  senderId: z.string(),
  isMine: z.boolean(),
  /** Null while the letter is in transit. */
  body: z.string().nullable(),
  stationeryId: stationeryIdSchema,
  envelopeId: envelopeIdSchema,
  createdAt: timestampSchema,
  arrivesAt: timestampSchema,
  /** Always false for the sender: there are no read receipts. */
  isUnread: z.boolean(),
});
export type Letter = z.infer<typeof letterSchema>;

const connectionStateSchema = z.enum(['pending', 'accepted', 'declined', 'closed']);
export type ConnectionState = z.infer<typeof connectionStateSchema>;

const connectionActionSchema = z.enum([
  'accept',
  'decline',
  'withdraw',
  'reply',
  'change_pace',
  'end',
  'view_profile',
]);
export type ConnectionAction = z.infer<typeof connectionActionSchema>;

export const connectionSchema = z.object({
  id: z.string(),
  state: connectionStateSchema,
  isRequester: z.boolean(),
  member: memberSummarySchema,
  createdAt: timestampSchema,
  acceptedAt: timestampSchema.nullable(),
  lastLetterAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** Null while open, and for a cause that stays private, such as a block. */
  endReason: z.enum(['declined', 'withdrawn', 'farewell', 'deleted']).nullable(),
  /** When the viewer may send this member a new request. */
  waitUntil: timestampSchema.nullable(),
  unreadCount: z.number(),
  lastLetter: letterLabelsSchema
    .extend({
      id: z.string(),
      isMine: z.boolean(),
      /** Null while the letter is in transit. */
      preview: z.string().nullable(),
      envelopeId: envelopeIdSchema,
      arrivesAt: timestampSchema,
    })
    .nullable(),
  pace: paceSchema,
  paceProposal: z.object({ pace: paceSchema, isMine: z.boolean() }).nullable(),
  farewell: z.object({ noteId: farewellNoteIdSchema.nullable(), isMine: z.boolean() }).nullable(),
  /** The pen pal's return date, as YYYY-MM-DD. */
  awayUntil: z.string().nullable(),
  /** Moderators have suspended this member for scamming. */
  hasScamWarning: z.boolean(),
  actions: z.array(connectionActionSchema),
  /** The restriction that stops writing in this connection, if any. */
  writingRefusal: writingRefusalSchema.nullable(),
});
export type Connection = z.infer<typeof connectionSchema>;

export const mailboxSegments = [
  'requests',
  'closed-requests',
  'pen-pals',
  'your-turn',
  'sent',
  'past',
] as const;
export type MailboxSegment = (typeof mailboxSegments)[number];

const connectionChange = {
  method: 'POST',
  access: 'member',
  input: z.object({ id: idSchema }),
  output: z.object({ connection: connectionSchema }),
} as const;

export const letterEndpoints = {
  sendLetter: {
    method: 'PUT',
    path: '/letters/:id',
    access: 'member',
    input: z.object({
      id: idSchema,
      recipientId: idSchema,
      body: createTextSchema(limits.letterBody),
      stationeryId: stationeryIdSchema.default(defaultStationeryId),
      envelopeId: envelopeIdSchema.default(defaultEnvelopeId),
      /** Refuse a pasted opener with `pasted_opener`, where the default is to send it labelled. */
      shouldWarnIfPasted: z.boolean().default(false),
    }),
    output: z.object({ letter: letterSchema, connection: connectionSchema, quota: quotaSchema }),
  },
  openLetter: {
    method: 'POST',
    path: '/letters/:id/open',
    access: 'member',
    input: z.object({ id: idSchema }),
    output: emptySchema,
  },
  acceptRequest: { ...connectionChange, path: '/connections/:id/accept' },
  declineRequest: { ...connectionChange, path: '/connections/:id/decline' },
  withdrawRequest: { ...connectionChange, path: '/connections/:id/withdraw' },
  endCorrespondence: {
    ...connectionChange,
    path: '/connections/:id/end',
    input: z.object({ id: idSchema, noteId: farewellNoteIdSchema.nullable().default(null) }),
  },
  /** Proposes a pace, agrees to the one proposed, or, given the current pace, drops the proposal. */
  choosePace: {
    ...connectionChange,
    path: '/connections/:id/pace',
    input: z.object({ id: idSchema, pace: paceSchema }),
  },
  listMailbox: {
    method: 'GET',
    path: '/connections',
    access: 'member',
    input: z.object({ segment: z.enum(mailboxSegments), cursor: cursorSchema }),
    output: createPageSchema(connectionSchema),
  },
  getMailboxBadges: {
    method: 'GET',
    path: '/mailbox/badges',
    access: 'member',
    input: emptySchema,
    output: z.object({
      requestCount: z.number(),
      penPalUnreadCount: z.number(),
      pastUnreadCount: z.number(),
    }),
  },
  readThread: {
    method: 'GET',
    path: '/connections/:id/letters',
    access: 'member',
    input: z.object({ id: idSchema, cursor: cursorSchema }),
    /** Letters come newest first. */
    output: createPageSchema(letterSchema).extend({ connection: connectionSchema }),
  },
} as const satisfies Endpoints;
