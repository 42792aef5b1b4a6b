import type { MemberNotice, NoticeKind } from '@penpal/contract';
import { reasonLabels } from './report-reasons';

export const wordingByNoticeKind: Record<NoticeKind, { title: string; effect: string }> = {
  suspended: {
    title: 'Your account is suspended',
    effect:
      "Others can't see your profile or posts, and you can't write letters or post. You can still read, block, report, download your data and delete your account.",
  },
  hidden: {
    title: 'Your profile is hidden',
    effect:
      "Others can't see your profile, posts or waiting requests, and you can't post or write to anyone new. You can still reply to your pen pals.",
  },
  underage_review: {
    title: 'Your letters are paused',
    effect:
      "Pen Pal Letter is only for adults, and we are checking your age. Until then you can't write, and nobody can write to you. You can still read your letters.",
  },
  post_hidden: {
    title: 'One of your posts is hidden',
    effect: "It isn't shown in the Square or on your profile.",
  },
  letter_hidden: {
    title: 'One of your letters is hidden',
    effect: "It isn't shown to you or to the person you sent it to.",
  },
  photo_removed: {
    title: 'Your photo was removed',
    effect: 'You can add a different one in Edit profile.',
  },
};

export function describeNoticeReason({ reason }: MemberNotice): string {
  if (reason === null) return 'This is automatic and temporary. A moderator will review it.';
  if (reason === 'other') return 'A moderator found that this breaks the community rules.';
  return `A moderator gave this reason: ${reasonLabels[reason].toLowerCase()}.`;
}
