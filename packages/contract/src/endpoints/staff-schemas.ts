import * as z from 'zod';
import { timestampSchema } from '../schemas';
import { restrictionKinds } from './profile';
import { noticeKinds, reportReasons, reportTargetTypes } from './safety';

export const caseStates = ['open', 'appealed', 'actioned', 'dismissed'] as const;
export type CaseState = (typeof caseStates)[number];

/** Decisions against the author. Their reason is the rule that was broken: a report reason. */
export const enforcementActions = [
  'hide',
  'suspend',
  'remove_photo',
  'reject_appeal',
  'reopen',
] as const;

/** Decisions in the author's favour, and their reasons. */
export const clearanceActions = ['dismiss', 'restore', 'unsuspend'] as const;
export const clearanceReasons = ['no_violation', 'insufficient_evidence', 'second_chance'] as const;
export type ClearanceReason = (typeof clearanceReasons)[number];

export const decisionActions = [...enforcementActions, ...clearanceActions] as const;
export type DecisionAction = (typeof decisionActions)[number];

export const decisionReasons = [...reportReasons, ...clearanceReasons] as const;
export type DecisionReason = (typeof decisionReasons)[number];

export const decisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(enforcementActions), reason: z.enum(reportReasons) }),
  z.object({ action: z.enum(clearanceActions), reason: z.enum(clearanceReasons) }),
]);
export type Decision = z.infer<typeof decisionSchema>;

export const auditActions = [
  ...decisionActions,
  'open_case',
  'view_case',
  'view_member',
  'search_members',
  'sign_in',
  'staff_added',
  'staff_removed',
] as const;
export type AuditAction = (typeof auditActions)[number];

export const auditEntrySchema = z.object({
  id: z.string(),
  staffEmail: z.string(),
  action: z.enum(auditActions),
  reason: z.enum(decisionReasons).nullable(),
  caseId: z.string().nullable(),
  memberId: z.string().nullable(),
  createdAt: timestampSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const caseSummarySchema = z.object({
  id: z.string(),
  targetType: z.enum(reportTargetTypes),
  authorName: z.string(),
  state: z.enum(caseStates),
  /** The most frequent first. Empty for a case that staff opened. */
  reasons: z.array(z.enum(reportReasons)),
  reportCount: z.number(),
  hasPendingAppeal: z.boolean(),
  queuedAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
});
export type CaseSummary = z.infer<typeof caseSummarySchema>;

const outcomeCountsSchema = z.object({
  total: z.number(),
  actioned: z.number(),
  dismissed: z.number(),
});
export type OutcomeCounts = z.infer<typeof outcomeCountsSchema>;

/** A member's record, as an author and as a reporter. */
export const memberHistorySchema = z.object({
  id: z.string(),
  displayName: z.string(),
  isFormer: z.boolean(),
  country: z.string().nullable(),
  /** From the birth date that the member gave. */
  age: z.number().nullable(),
  joinedAt: timestampSchema,
  restrictions: z.array(z.enum(restrictionKinds)),
  casesAgainst: outcomeCountsSchema,
  reportsMade: outcomeCountsSchema,
  /** How often screening refused the member's text. */
  refusedTextCount: z.number(),
});
export type MemberHistory = z.infer<typeof memberHistorySchema>;

const evidenceContentSchema = z.object({
  authorName: z.string(),
  /** The bio, the post's text or the letter's body. */
  text: z.string(),
  /** A profile's question for a first letter. */
  question: z.string(),
  interests: z.array(z.string()),
});
export type EvidenceContent = z.infer<typeof evidenceContentSchema>;

export const snapshotSchema = z.object({
  content: evidenceContentSchema,
  /** Inline, so that a photo shown to staff has no URL that could be passed on. */
  photoDataUrl: z.string().nullable(),
});
export type ContentSnapshot = z.infer<typeof snapshotSchema>;

export const caseDetailSchema = caseSummarySchema.extend({
  version: z.number(),
  /** The decisions that the case accepts now. */
  actions: z.array(z.enum(decisionActions)),
  author: memberHistorySchema,
  /** The photo that `remove_photo` would remove, which may differ from the evidence. */
  currentPhotoDataUrl: z.string().nullable(),
  evidence: z.array(snapshotSchema.extend({ id: z.string(), createdAt: timestampSchema })),
  reports: z.array(
    z.object({
      id: z.string(),
      reporter: memberHistorySchema,
      reason: z.enum(reportReasons),
      note: z.string(),
      createdAt: timestampSchema,
    }),
  ),
  restrictions: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(noticeKinds),
      isAutomatic: z.boolean(),
      isActive: z.boolean(),
      appealText: z.string().nullable(),
    }),
  ),
  decisions: z.array(auditEntrySchema),
});
export type CaseDetail = z.infer<typeof caseDetailSchema>;
