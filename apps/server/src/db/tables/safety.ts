import type {
  AuditAction,
  CaseState,
  DecisionReason,
  EvidenceContent,
  MemberNotice,
  NoticeKind,
  ReportReason,
  ReportTargetType,
} from '@penpal/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface SafetyTables {
  blocks: {
    blockerId: string;
    blockedId: string;
    blockedName: string | null;
    createdAt: Date;
  };
  cases: {
    id: Generated<string>;
    targetType: ReportTargetType;
    targetId: string;
    authorId: string;
    formerAuthorIds: Generated<string[]>;
    state: Generated<CaseState>;
    /** The reasons of its reports, the most frequent first. */
    reasons: Generated<ReportReason[]>;
    reportCount: Generated<number>;
    hasPendingAppeal: Generated<boolean>;
    /** 0 for an underage case, else 1. */
    priority: GeneratedAlways<number>;
    version: Generated<number>;
    queuedAt: Date;
    closedAt: Date | null;
    isEvidenceErased: Generated<boolean>;
  };
  reports: {
    id: Generated<string>;
    caseId: string;
    reporterId: string;
    reason: ReportReason;
    note: string;
    state: Generated<'open' | 'actioned' | 'dismissed'>;
    createdAt: Date;
  };
  evidence: {
    id: Generated<string>;
    caseId: string;
    digest: string;
    content: EvidenceContent;
    jpeg: Buffer | null;
    createdAt: Date;
  };
  restrictions: {
    id: Generated<string>;
    memberId: string;
    kind: NoticeKind;
    caseId: string;
    reason: ReportReason | null;
    isScam: Generated<boolean>;
    evidenceId: string | null;
    appealState: Generated<MemberNotice['appealState']>;
    appealText: string | null;
    createdAt: Date;
    liftedAt: Date | null;
  };
  formerIdentities: {
    identityHash: string;
    memberId: string;
  };
  staff: {
    id: Generated<string>;
    email: string;
    createdAt: Date;
    removedAt: Date | null;
  };
  staffSessions: {
    tokenHash: string;
    staffId: string;
    expiresAt: Date;
  };
  auditLog: {
    id: GeneratedAlways<string>;
    staffId: string;
    action: AuditAction;
    reason: DecisionReason | null;
    caseId: string | null;
    memberId: string | null;
    createdAt: Date;
  };
}
