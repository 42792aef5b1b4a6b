import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { createPageSchema, cursorSchema, emptySchema, idSchema } from '../schemas';
import { storableTextSchema } from '../text';
import { emailSchema, signInCodeSchema, tokenDeliverySchema, tokenSchema } from './accounts';
import { reportReasons, reportTargetTypes } from './safety';
import {
  auditEntrySchema,
  caseDetailSchema,
  caseStates,
  caseSummarySchema,
  decisionSchema,
  memberHistorySchema,
  snapshotSchema,
} from './staff-schemas';

export * from './staff-schemas';

/** `waiting` is every open case and appeal. */
export const queueStatuses = ['waiting', 'appealed', 'closed'] as const;

/** With `cookie` delivery, the token is in an HttpOnly cookie instead. */
const staffSessionSchema = z.object({ accessToken: z.string().optional() });

export const staffEndpoints = {
  requestStaffSignIn: {
    method: 'POST',
    path: '/staff/sign-in/email',
    access: 'public',
    input: z.object({ email: emailSchema }),
    output: z.object({ attemptId: z.string() }),
  },
  signInStaffWithCode: {
    method: 'POST',
    path: '/staff/sign-in/code',
    access: 'public',
    input: z.object({
      attemptId: idSchema,
      code: signInCodeSchema,
      tokenDelivery: tokenDeliverySchema,
    }),
    output: staffSessionSchema,
  },
  signInStaffWithLink: {
    method: 'POST',
    path: '/staff/sign-in/link',
    access: 'public',
    input: z.object({ token: tokenSchema, tokenDelivery: tokenDeliverySchema }),
    output: staffSessionSchema,
  },
  getStaffSession: {
    method: 'GET',
    path: '/staff/session',
    access: 'staff',
    input: emptySchema,
    output: z.object({ email: z.string() }),
  },
  signOutStaff: {
    method: 'DELETE',
    path: '/staff/session',
    access: 'staff',
    input: emptySchema,
    output: emptySchema,
  },
  listCases: {
    method: 'GET',
    path: '/staff/cases',
    access: 'staff',
    input: z.object({
      status: z.enum(queueStatuses).default('waiting'),
      targetType: z.enum(reportTargetTypes).optional(),
      reason: z.enum(reportReasons).optional(),
      cursor: cursorSchema,
    }),
    output: createPageSchema(caseSummarySchema),
  },
  getCase: {
    method: 'GET',
    path: '/staff/cases/:id',
    access: 'staff',
    input: z.object({ id: idSchema }),
    output: caseDetailSchema,
  },
  decideCase: {
    method: 'POST',
    path: '/staff/cases/:id/decisions',
    access: 'staff',
    input: z.object({
      id: idSchema,
      /** The `version` of the case as the moderator read it. */
      version: z.int32(),
      decision: decisionSchema,
    }),
    output: z.object({ state: z.enum(caseStates) }),
  },
  // POST, so that an email address stays out of URLs and proxy logs.
  searchMembers: {
    method: 'POST',
    path: '/staff/members/search',
    access: 'staff',
    input: z.object({
      query: storableTextSchema
        .trim()
        .min(1, 'Enter a name, an email address or an id.')
        .max(254, 'That is too long for a name or an address.'),
      cursor: idSchema.optional(),
    }),
    output: createPageSchema(memberHistorySchema),
  },
  getMemberRecord: {
    method: 'GET',
    path: '/staff/members/:id',
    access: 'staff',
    input: z.object({ id: idSchema }),
    output: z.object({ history: memberHistorySchema, profile: snapshotSchema }),
  },
  listMemberCases: {
    method: 'GET',
    path: '/staff/members/:id/cases',
    access: 'staff',
    input: z.object({ id: idSchema, cursor: cursorSchema }),
    output: createPageSchema(caseSummarySchema),
  },
  openProfileCase: {
    method: 'POST',
    path: '/staff/members/:id/cases',
    access: 'staff',
    input: z.object({ id: idSchema }),
    output: z.object({ caseId: z.string() }),
  },
  listAuditEntries: {
    method: 'GET',
    path: '/staff/audit-log',
    access: 'staff',
    input: z.object({
      scope: z.enum(['all', 'decisions']).default('all'),
      memberId: idSchema.optional(),
      cursor: z
        .string()
        .regex(/^\d{1,18}$/, 'This is not a page cursor.')
        .optional(),
    }),
    output: createPageSchema(auditEntrySchema),
  },
} as const satisfies Endpoints;
