// Who sees whom. Every member-facing query starts from a function in this file.
import { restrictionKinds, type Caution, type RestrictionKind } from '@penpal/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../db/connection';
import type { SqlValue } from '../../db/prepare-query';

type MemberId = SqlValue<string>;

/** Matches two columns to two members in either order, as the indexes on pairs are defined. */
function matchesPair(columns: [string, string], firstId: MemberId, secondId: MemberId) {
  const columnPair = sql.join(columns.map((column) => sql.ref(column)));
  const memberPair = sql`${firstId}::uuid, ${secondId}::uuid`;
  return sql<SqlBool>`least(${columnPair}) = least(${memberPair})
    and greatest(${columnPair}) = greatest(${memberPair})`;
}

export function isNotBlocked(viewerId: MemberId, memberId: MemberId) {
  const isPair = matchesPair(['blocks.blockerId', 'blocks.blockedId'], viewerId, memberId);
  return sql<SqlBool>`not exists (select from blocks where ${isPair})`;
}

function selectActiveRestrictions(memberId: MemberId, kinds: readonly RestrictionKind[]) {
  return sql`
    select restrictions.kind from restrictions
    where restrictions.member_id = ${memberId} and restrictions.lifted_at is null
      and restrictions.kind in (${sql.join(kinds.map((kind) => sql.lit(kind)))})`;
}

export function hasNoRestriction(memberId: MemberId, kinds: RestrictionKind[]) {
  return sql<SqlBool>`not exists (${selectActiveRestrictions(memberId, kinds)})`;
}

/** The restrictions on the member as a whole. A kind appears once for each cause. */
export function selectRestrictionKinds(memberId: MemberId) {
  return sql<RestrictionKind[]>`array(${selectActiveRestrictions(memberId, restrictionKinds)})`;
}

/** Whether the profile in the query's `members` row is shown to anyone besides its owner. */
export function isProfilePublic() {
  return sql<SqlBool>`(members.deleted_at is null
    and ${hasNoRestriction(sql.ref('members.id'), ['suspended', 'hidden'])})`;
}

/** Matches the pending or accepted row of `connections` for a pair, through its unique index. */
export function isOpenConnectionBetween(firstId: MemberId, secondId: MemberId) {
  const isPair = matchesPair(
    ['connections.requesterId', 'connections.recipientId'],
    firstId,
    secondId,
  );
  return sql<SqlBool>`(${isPair} and connections.state in ('pending', 'accepted'))`;
}

export function isPenPal(viewerId: MemberId, memberId: MemberId) {
  return sql<SqlBool>`coalesce((
    select connections.state = 'accepted' from connections
    where ${isOpenConnectionBetween(viewerId, memberId)}
  ), false)`;
}

/** The photo id of the query's `members` row, or null if the viewer may not see the photo. */
export function selectVisiblePhotoId(viewerId: MemberId) {
  return sql<string | null>`case
    when members.photo_id is null or members.id = ${viewerId} then members.photo_id
    when ${selectRestrictionKinds(sql.ref('members.id'))} && '{suspended,hidden}' then null
    when not members.is_photo_for_pen_pals_only then members.photo_id
    when ${isPenPal(viewerId, sql.ref('members.id'))} then members.photo_id
  end`;
}

/** The return date in the query's `members` row, for pen pals and until it comes. */
export function selectVisibleAwayDate(viewerId: MemberId, now: SqlValue<Date>) {
  return sql<string | null>`case
    when members.away_ends_at > ${now} and ${isPenPal(viewerId, sql.ref('members.id'))}
    then members.away_until
  end`;
}

/** Members whose profile and posts the viewer may see, the viewer included. */
export function selectVisibleMembers(db: Database, viewerId: MemberId) {
  return db
    .selectFrom('members')
    .where('members.deletedAt', 'is', null)
    .where(isNotBlocked(viewerId, sql.ref('members.id')))
    .where(
      // nullif exempts the viewer without an OR, which would prevent an anti-join.
      hasNoRestriction(sql`nullif(members.id, ${viewerId}::uuid)`, ['suspended', 'hidden']),
    );
}

/** The viewer's connections, each with `memberId`, the other member, and `isRequester`. */
export function selectVisibleConnections(db: Database, viewerId: MemberId) {
  // One branch for each side, so that PostgreSQL merges two index scans that are already sorted.
  const selectSide = (ownColumn: 'requesterId' | 'recipientId', otherColumn: typeof ownColumn) =>
    db
      .selectFrom('connections')
      .selectAll()
      .select([
        sql.ref<string>(ownColumn).as('viewerId'),
        sql.ref<string>(otherColumn).as('memberId'),
        sql.lit<boolean>(ownColumn === 'requesterId').as('isRequester'),
      ]);
  const sides = selectSide('requesterId', 'recipientId').unionAll(
    selectSide('recipientId', 'requesterId'),
  );
  // Withdrawn requests count too, or a hidden member could show one by withdrawing it.
  const incomingRequesterId = sql<string>`case
    when connection.accepted_at is null and connection.state <> 'declined'
      and not connection.is_requester then connection.member_id
  end`;

  return db
    .selectFrom(sides.as('connection'))
    .where('connection.viewerId', '=', viewerId)
    .where(isNotBlocked(viewerId, sql.ref('connection.memberId')))
    .where(hasNoRestriction(incomingRequesterId, ['hidden']));
}

const isNotHidden = sql<SqlBool>`letters.state = 'sent'`;

/** False for a request whose one letter a moderator has hidden. */
export function hasVisibleLetter(connectionId: Expression<string>) {
  return sql<SqlBool>`exists (
    select from letters where letters.connection_id = ${connectionId} and ${isNotHidden}
  )`;
}

/**
 * The query's `letters` row as the viewer sees it. A letter in transit has a null `body` for both
 * members, and is not unread yet.
 */
function listLetterColumns(viewerId: MemberId, now: SqlValue<Date>) {
  // An immediate letter has arrived, even if another server's clock dated it slightly ahead.
  const hasArrived = sql`(letters.arrives_at = letters.created_at or letters.arrives_at <= ${now})`;
  return [
    'letters.id',
    'letters.connectionId',
    'letters.senderId',
    'letters.stationeryId',
    'letters.envelopeId',
    'letters.createdAt',
    'letters.arrivesAt',
    'letters.isAlsoSentToOthers',
    sql<string | null>`case when ${hasArrived} then letters.body end`.as('body'),
    sql<string | null>`case when ${hasArrived} then letters.search_text end`.as('searchText'),
    sql<Caution[]>`case
        when letters.recipient_id = ${viewerId} and ${hasArrived} then letters.cautions else '{}'
      end`.as('cautions'),
    sql<boolean>`letters.sender_id = ${viewerId}`.as('isMine'),
    sql<boolean>`(letters.recipient_id = ${viewerId} and letters.read_at is null
        and ${hasArrived})`.as('isUnread'),
  ] as const;
}

/** Whether the query's `letter` is addressed to the viewer and has arrived. */
export const isReceivedLetter = sql<SqlBool>`not letter.is_mine and letter.body is not null`;

/** The letters of one connection from `selectVisibleConnections`, as `letter`. */
export function selectLettersOfConnection(
  db: Database,
  connectionId: Expression<string>,
  viewerId: MemberId,
  now: SqlValue<Date>,
) {
  const letters = db
    .selectFrom('letters')
    .select(listLetterColumns(viewerId, now))
    .where('letters.connectionId', '=', connectionId)
    .where(isNotHidden);
  return db.selectFrom(letters.as('letter'));
}

/** Every letter that the viewer may see, as `letter`, joined to its `connection`. */
export function selectVisibleLetters(db: Database, viewerId: MemberId, now: SqlValue<Date>) {
  // PostgreSQL merges the two sides' sorted index scans only if neither side has its own WHERE.
  const selectSide = (ownColumn: 'senderId' | 'recipientId') =>
    db.selectFrom('letters').selectAll().select(sql.ref<string>(ownColumn).as('viewerId'));
  const letters = db
    .selectFrom(selectSide('senderId').unionAll(selectSide('recipientId')).as('letters'))
    .select(listLetterColumns(viewerId, now))
    .where('letters.viewerId', '=', viewerId)
    .where(isNotHidden);
  const connection = selectVisibleConnections(db, viewerId)
    .selectAll()
    .where('connection.id', '=', sql.ref<string>('letter.connectionId'))
    // The limit stops the planner from starting at connections, where it would sort all their letters.
    .limit(sql.lit(1));
  return db.selectFrom(letters.as('letter')).crossJoinLateral(connection.as('connection'));
}
