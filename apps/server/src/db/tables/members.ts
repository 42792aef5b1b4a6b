import type { AgeBand, LetterLength, ReplyRhythm, ScreeningCategory } from '@penpal/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface MemberTables {
  members: {
    id: Generated<string>;
    serialNumber: GeneratedAlways<number>;
    authUid: string | null;
    displayName: string;
    photoId: string | null;
    country: string | null;
    interests: string[];
    interestSubsetHashes: GeneratedAlways<number[]>;
    lifestyleTags: string[];
    bio: string;
    languages: Generated<string[]>;
    letterLength: LetterLength | null;
    replyRhythm: ReplyRhythm | null;
    firstLetterQuestion: Generated<string>;
    isRequestsPaused: Generated<boolean>;
    requestCap: number | null;
    requiresSharedLanguage: Generated<boolean>;
    acceptedAgeBands: Generated<AgeBand[]>;
    isPhotoForPenPalsOnly: Generated<boolean>;
    awayUntil: string | null;
    awayEndsAt: Date | null;
    termsAcceptedAt: Date;
    lastActiveAt: Date;
    createdAt: Date;
    deletedAt: Date | null;
  };
  photos: {
    memberId: string;
    jpeg: Buffer;
  };
  dailyPicks: {
    memberId: string;
    date: string;
    pickedMemberIds: string[];
  };
  moderationResults: {
    id: GeneratedAlways<string>;
    /** Null for the text of a first profile, which is screened before its member exists. */
    memberId: string | null;
    contentId: string;
    flagged: boolean;
    categories: ScreeningCategory[];
    checkedAt: Date;
  };
}
