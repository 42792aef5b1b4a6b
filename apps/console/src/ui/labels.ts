import type {
  AuditAction,
  CaseState,
  DecisionReason,
  NoticeKind,
  OutcomeCounts,
  ReportTargetType,
} from '@penpal/contract';

export const targetTypeLabels: Record<ReportTargetType, string> = {
  user: 'Profile',
  post: 'Post',
  letter: 'Letter',
};

export const caseStateLabels: Record<CaseState, string> = {
  open: 'Open',
  appealed: 'Appeal',
  actioned: 'Actioned',
  dismissed: 'Dismissed',
};

export const reasonLabels: Record<DecisionReason, string> = {
  spam: 'Spam',
  scam: 'Scam',
  harassment: 'Harassment',
  sexual: 'Sexual',
  underage: 'Underage',
  other: 'Other',
  no_violation: 'No breach',
  insufficient_evidence: 'Unproven',
  second_chance: 'Second chance',
};

export const restrictionLabels: Record<NoticeKind, string> = {
  suspended: 'Suspended',
  hidden: 'Profile hidden',
  underage_review: 'Messaging paused',
  post_hidden: 'Post hidden',
  letter_hidden: 'Letter hidden',
  photo_removed: 'Photo removed',
};

export const auditActionLabels: Record<AuditAction, string> = {
  dismiss: 'Dismissed',
  hide: 'Hidden',
  suspend: 'Suspended',
  remove_photo: 'Photo removed',
  restore: 'Restored',
  unsuspend: 'Unsuspended',
  reject_appeal: 'Appeal rejected',
  reopen: 'Reopened',
  open_case: 'Opened a case',
  view_case: 'Viewed a case',
  view_member: 'Viewed a member',
  search_members: 'Searched members',
  sign_in: 'Signed in',
  staff_added: 'Was added to staff',
  staff_removed: 'Was removed from staff',
};

export function describeOutcomes({ total, actioned, dismissed }: OutcomeCounts): string {
  return total === 0 ? 'None' : `${total} (${actioned} upheld, ${dismissed} dismissed)`;
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
