import type { Input, MailboxSegment } from '@penpal/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import {
  buildPage,
  decodeCursor,
  isAfterCursor,
  pageRowLimit,
  type Cursor,
  type SortDirection,
} from '../../db/paging';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import type { Viewer } from '../members/viewer';
import {
  selectLettersOfConnection,
  selectVisibleConnections,
  selectVisibleLetters,
} from '../members/visibility';
import { selectConnectionRows, toConnection, type ViewerAtTime } from './connection-view';

const isIncomingRequest = sql<SqlBool>`connection.state = 'pending' and not connection.is_requester`;
const isAccepted = sql<SqlBool>`connection.state = 'accepted'`;
const isOutgoing = sql<SqlBool>`connection.is_requester`;
// An outgoing request that was never accepted is listed under Sent alone.
const isPast = sql<SqlBool>`connection.ended_at is not null
  and (connection.accepted_at is not null or not connection.is_requester)`;

type SegmentFilter = (
  db: Database,
  parameters: QueryParameters<ViewerAtTime>,
) => Expression<SqlBool>;

/** Whether a letter has arrived since the viewer last wrote. Letters in transit can cross. */
const isViewersTurn: SegmentFilter = (db, { viewerId, now }) => {
  const newestLetter = selectLettersOfConnection(db, sql.ref('connection.id'), viewerId, now)
    .orderBy('letter.createdAt', 'desc')
    .limit(sql.lit(1));
  const lastArrivalTime = newestLetter
    .select('letter.arrivesAt')
    .where(sql<SqlBool>`not letter.is_mine and letter.body is not null`);
  // IS TRUE keeps the planner off the sender index, which holds the viewer's letters to everyone.
  const lastSendTime = newestLetter
    .select('letter.createdAt')
    .where(sql<SqlBool>`letter.is_mine is true`);
  return sql<SqlBool>`${isAccepted} and ${lastArrivalTime} > coalesce(${lastSendTime}, '-infinity')`;
};

function prepareSegmentQuery(isInSegment: SegmentFilter, direction: SortDirection = 'desc') {
  const queryRows = prepareQuery((db, parameters: QueryParameters<ViewerAtTime & Cursor>) =>
    selectConnectionRows(db, parameters)
      .where(isInSegment(db, parameters))
      .where(isAfterCursor('connection.lastLetterAt', 'connection.id', parameters, direction))
      .orderBy('connection.lastLetterAt', direction)
      .orderBy('connection.id', direction)
      .limit(pageRowLimit),
  );
  return { queryRows, direction };
}

const queriesBySegment = {
  requests: prepareSegmentQuery(() => isIncomingRequest),
  'pen-pals': prepareSegmentQuery(() => isAccepted),
  'your-turn': prepareSegmentQuery(isViewersTurn, 'asc'),
  sent: prepareSegmentQuery(() => isOutgoing),
  past: prepareSegmentQuery(() => isPast),
} satisfies Record<MailboxSegment, unknown>;

export async function listMailbox(context: Context, viewer: Viewer, input: Input<'listMailbox'>) {
  const { queryRows, direction } = queriesBySegment[input.segment];
  const rows = await queryRows(context.db, {
    viewerId: viewer.id,
    now: context.clock.now(),
    ...decodeCursor(input.cursor, direction),
  });
  return buildPage(
    rows,
    (row) => row.lastLetterAt,
    (row) => toConnection(row, viewer),
  );
}

const queryBadges = prepareQuery((db, { viewerId, now }: QueryParameters<ViewerAtTime>) => {
  const requestCount = selectVisibleConnections(db, viewerId)
    .select(sql`count(*)::integer`.as('count'))
    .where(isIncomingRequest);
  return selectVisibleLetters(db, viewerId, now)
    .select([
      sql<number>`${requestCount}`.as('requestCount'),
      sql<number>`count(*) filter (where ${isAccepted})::integer`.as('penPalUnreadCount'),
      sql<number>`count(*) filter (
        where connection.ended_at is not null and connection.accepted_at is not null
      )::integer`.as('pastUnreadCount'),
    ])
    .where(sql.ref<boolean>('letter.isUnread'));
});

export async function getMailboxBadges(context: Context, viewer: Viewer) {
  const [badges] = await queryBadges(context.db, { viewerId: viewer.id, now: context.clock.now() });
  if (!badges) throw new Error('the badge aggregate returned no row');
  return badges;
}
