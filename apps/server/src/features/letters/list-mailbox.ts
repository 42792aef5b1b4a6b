import type { Input, MailboxSegment } from '@penpal/contract';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { buildPage, decodeCursor, isAfterCursor, pageRowLimit, type Cursor } from '../../db/paging';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import type { Viewer } from '../members/viewer';
import {
  hasVisibleLetter,
  isReceivedLetter,
  selectLettersOfConnection,
  selectVisibleConnections,
  selectVisibleLetters,
} from '../members/visibility';
import { selectConnectionRows, toConnection, type ViewerAtTime } from './connection-view';
import { maxTransitHours } from './pace';

const isIncomingRequest = sql<SqlBool>`connection.state = 'pending' and not connection.is_requester
  and ${hasVisibleLetter(sql.ref('connection.id'))}`;
const isClosedIncomingRequest = sql<SqlBool>`connection.ended_at is not null
  and connection.accepted_at is null and not connection.is_requester`;
const isAccepted = sql<SqlBool>`connection.state = 'accepted'`;
const isOutgoing = sql<SqlBool>`connection.is_requester`;
const isPast = sql<SqlBool>`connection.ended_at is not null and connection.accepted_at is not null`;

type PageParameters = QueryParameters<ViewerAtTime & Cursor>;

function prepareNewestFirst(isInSegment: Expression<SqlBool>) {
  return prepareQuery((db, parameters: PageParameters) =>
    selectConnectionRows(db, parameters)
      .select('connection.lastLetterAt as sortTime')
      .where(isInSegment)
      .where(isAfterCursor('connection.lastLetterAt', 'connection.id', parameters))
      .orderBy('connection.lastLetterAt', 'desc')
      .orderBy('connection.id', 'desc')
      .limit(pageRowLimit),
  );
}

/** The first letter to arrive since the viewer last wrote, if any. Letters in transit can cross. */
function selectFirstUnansweredLetter(db: Database, { viewerId, now }: PageParameters) {
  const letters = selectLettersOfConnection(db, sql.ref('connection.id'), viewerId, now);
  const lastOwnLetter = letters
    .select('letter.createdAt')
    // IS TRUE keeps the planner off the sender index, which holds the viewer's letters to everyone.
    .where(sql<SqlBool>`letter.is_mine is true`)
    .orderBy('letter.createdAt', 'desc')
    .limit(sql.lit(1));
  const lastSendTime = sql<Date>`coalesce(${lastOwnLetter}, '-infinity')`;
  return (
    letters
      .select('letter.arrivesAt')
      .where(isReceivedLetter)
      .where('letter.arrivesAt', '>', lastSendTime)
      // Implied by the line above, but only createdAt has an index.
      .where(
        'letter.createdAt',
        '>',
        sql<Date>`${lastSendTime} - make_interval(hours => ${sql.lit(maxTransitHours)})`,
      )
      .orderBy('letter.arrivesAt')
      .limit(sql.lit(1))
  );
}

const queryLongestWaitingFirst = prepareQuery((db, parameters: PageParameters) =>
  selectConnectionRows(db, parameters)
    .crossJoinLateral(selectFirstUnansweredLetter(db, parameters).as('unanswered'))
    .select('unanswered.arrivesAt as sortTime')
    .where(isAccepted)
    .where(isAfterCursor('unanswered.arrivesAt', 'connection.id', parameters, 'asc'))
    .orderBy('unanswered.arrivesAt')
    .orderBy('connection.id')
    .limit(pageRowLimit),
);

const queriesBySegment = {
  requests: prepareNewestFirst(isIncomingRequest),
  'closed-requests': prepareNewestFirst(isClosedIncomingRequest),
  'pen-pals': prepareNewestFirst(isAccepted),
  'your-turn': queryLongestWaitingFirst,
  sent: prepareNewestFirst(isOutgoing),
  past: prepareNewestFirst(isPast),
} satisfies Record<MailboxSegment, unknown>;

export async function listMailbox(context: Context, viewer: Viewer, input: Input<'listMailbox'>) {
  const rows = await queriesBySegment[input.segment](context.db, {
    viewerId: viewer.id,
    now: context.clock.now(),
    ...decodeCursor(input.cursor, input.segment === 'your-turn' ? 'asc' : 'desc'),
  });
  return buildPage(
    rows,
    (row) => row.sortTime,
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
      sql<number>`count(*) filter (where ${isPast})::integer`.as('pastUnreadCount'),
    ])
    .where(sql.ref<boolean>('letter.isUnread'));
});

export async function getMailboxBadges(context: Context, viewer: Viewer) {
  const [badges] = await queryBadges(context.db, { viewerId: viewer.id, now: context.clock.now() });
  if (!badges) throw new Error('the badge aggregate returned no row');
  return badges;
}
