import { formerMemberName, type MemberSummary, type Profile } from '@penpal/contract';
import { sql } from 'kysely';
import type { SqlValue } from '../../db/prepare-query';
import { selectVisiblePhotoId } from './visibility';

export const photoPathPrefix = '/photos/';

/** The name in the query's `members` row. */
export function selectDisplayName() {
  return sql<string>`case
    when members.deleted_at is null then members.display_name else ${sql.lit(formerMemberName)}
  end`;
}

function listSummaryFields(viewerId: SqlValue<string>) {
  return sql`
    'id', members.id,
    'displayName', ${selectDisplayName()},
    'photoUrl', ${sql.lit(photoPathPrefix)} || ${selectVisiblePhotoId(viewerId)},
    'country', members.country,
    'isFormer', members.deleted_at is not null`;
}

/** The query's `members` row as the viewer sees it beside a letter or a post. */
export function selectMemberSummary(viewerId: SqlValue<string>) {
  return sql<MemberSummary>`json_build_object(${listSummaryFields(viewerId)})`;
}

/** The profile in the query's `members` row, as the viewer sees it. */
export function selectProfile(viewerId: SqlValue<string>) {
  return sql<Profile>`json_build_object(
    ${listSummaryFields(viewerId)},
    'interests', members.interests,
    'lifestyleTags', members.lifestyle_tags,
    'bio', members.bio,
    'languages', members.languages,
    'letterLength', members.letter_length,
    'replyRhythm', members.reply_rhythm,
    'firstLetterQuestion', members.first_letter_question
  )`;
}
