import { emailSchema, idSchema, Refusal, type Input } from '@penpal/contract';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { pageRowLimit } from '../../db/paging';
import { appendAuditEntry } from '../staff/audit-log';
import { buildPageById } from '../staff/build-page-by-id';
import type { Moderator } from '../staff/staff-sessions';
import { selectDataUrl, selectMemberHistory } from './member-history';

const nameKey = sql`(lower(members.display_name) collate "C")`;
const maxCodePoint = '\u{10FFFF}';

/** Matches a member id, also at the end of a pasted link, a whole address, or the start of a name. */
function matchesQuery(query: string) {
  const memberId = idSchema.safeParse(query.split('/').at(-1)).data;
  if (memberId) return sql<SqlBool>`members.id = ${memberId}`;

  const email = emailSchema.safeParse(query).data;
  if (email)
    return sql<SqlBool>`members.auth_uid = (select id from accounts where email = ${email})`;

  const prefix = query.replace(/\s+/g, ' ');
  return sql<SqlBool>`${nameKey} between lower(${prefix}) and lower(${prefix + maxCodePoint})`;
}

export async function searchMembers(
  context: Context,
  moderator: Moderator,
  input: Input<'searchMembers'>,
) {
  const now = context.clock.now();
  let query = context.db
    .selectFrom('members')
    .select(selectMemberHistory(now).as('history'))
    .where(matchesQuery(input.query))
    .orderBy(nameKey)
    .orderBy('members.id')
    .limit(pageRowLimit);
  if (input.cursor) {
    query = query.where(
      sql<SqlBool>`(${nameKey}, members.id)
        > (select ${nameKey}, members.id from members where members.id = ${input.cursor})`,
    );
  }
  const rows = await query.execute();
  await appendAuditEntry(context.db, {
    staffId: moderator.id,
    action: 'search_members',
    createdAt: now,
  });
  return buildPageById(rows.map((row) => row.history));
}

export async function getMemberRecord(
  context: Context,
  moderator: Moderator,
  input: Input<'getMemberRecord'>,
) {
  const now = context.clock.now();
  const { history, photoDataUrl, ...content } = await context.db
    .selectFrom('members')
    .leftJoin('photos', 'photos.memberId', 'members.id')
    .select([
      selectMemberHistory(now).as('history'),
      selectDataUrl(sql.ref('photos.jpeg')).as('photoDataUrl'),
      'members.bio as text',
      'members.firstLetterQuestion as question',
      'members.interests',
    ])
    .where('members.id', '=', input.id)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  await appendAuditEntry(context.db, {
    staffId: moderator.id,
    action: 'view_member',
    memberId: history.id,
    createdAt: now,
  });
  return {
    history,
    profile: { content: { ...content, authorName: history.displayName }, photoDataUrl },
  };
}
