import {
  Refusal,
  type Connection,
  type ConnectionAction,
  type WritingRefusal,
} from '@penpal/contract';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../db/connection';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import { selectMemberSummary } from '../members/member-summary';
import { selectWaitEnd } from '../members/request-filter';
import type { Viewer } from '../members/viewer';
import {
  selectLettersOfConnection,
  selectRestrictionKinds,
  selectVisibleAwayDate,
  selectVisibleConnections,
} from '../members/visibility';
import { findRestrictionRefusal } from './writing-rules';

const previewLength = 160;

const hasScamWarning = sql<boolean>`(
  select count(*) > 0 from restrictions
  where restrictions.member_id = members.id and restrictions.lifted_at is null and is_scam
)`;

export interface ViewerAtTime {
  viewerId: string;
  now: Date;
}

/** The viewer's connections, with the columns that `toConnection` needs. */
export function selectConnectionRows(db: Database, parameters: QueryParameters<ViewerAtTime>) {
  const { viewerId, now } = parameters;
  const letters = selectLettersOfConnection(db, sql.ref('connection.id'), viewerId, now);
  const lastLetter = letters
    .selectAll()
    .orderBy('letter.createdAt', 'desc')
    .orderBy('letter.id', 'desc')
    .limit(sql.lit(1));
  const unreadCount = letters
    .select(sql<number>`count(*)::integer`.as('count'))
    .where(sql.ref<boolean>('letter.isUnread'));

  return selectVisibleConnections(db, viewerId)
    .innerJoin('members', 'members.id', 'connection.memberId')
    .leftJoinLateral(lastLetter.as('lastLetter'), (join) => join.onTrue())
    .select([
      'connection.id',
      'connection.state',
      'connection.isRequester',
      'connection.createdAt',
      'connection.acceptedAt',
      'connection.lastLetterAt',
      'connection.endedAt',
      'connection.endReason',
      'connection.endedById',
      'connection.farewellNoteId',
      'connection.pace',
      'connection.proposedPace',
      'connection.paceProposerId',
      'lastLetter.cautions',
      'lastLetter.isAlsoSentToOthers',
      'lastLetter.id as lastLetterId',
      'lastLetter.isMine as isLastLetterMine',
      'lastLetter.envelopeId as lastEnvelopeId',
      'lastLetter.arrivesAt as lastLetterArrivesAt',
      sql<string | null>`left(last_letter.body, ${sql.lit(previewLength)})`.as('preview'),
      sql<number>`${unreadCount}`.as('unreadCount'),
      selectMemberSummary(viewerId).as('member'),
      selectRestrictionKinds(sql.ref('members.id')).as('memberRestrictions'),
      selectWaitEnd(parameters).as('waitUntil'),
      selectVisibleAwayDate(viewerId, now).as('awayUntil'),
      hasScamWarning.as('hasScamWarning'),
    ]);
}

type ConnectionRow = InferResult<ReturnType<typeof selectConnectionRows>>[number];

function listActions(row: ConnectionRow, canWrite: boolean): ConnectionAction[] {
  const actions: ConnectionAction[] = [];
  if (row.state === 'pending' && !row.isRequester && canWrite) actions.push('accept');
  if (row.state === 'pending') actions.push(row.isRequester ? 'withdraw' : 'decline');
  if (row.state === 'accepted' && canWrite) actions.push('reply', 'change_pace');
  if (row.state === 'accepted') actions.push('end');

  const isProfileHidden = row.memberRestrictions.some((kind) => kind !== 'underage_review');
  if (!row.member.isFormer && !isProfileHidden) actions.push('view_profile');
  return actions;
}

function toLastLetter(row: ConnectionRow): Connection['lastLetter'] {
  if (!row.lastLetterId || !row.lastEnvelopeId || !row.lastLetterArrivesAt) return null;
  return {
    id: row.lastLetterId,
    isMine: row.isLastLetterMine === true,
    preview: row.preview,
    cautions: row.cautions ?? [],
    isAlsoSentToOthers: row.isAlsoSentToOthers === true,
    envelopeId: row.lastEnvelopeId,
    arrivesAt: row.lastLetterArrivesAt.toISOString(),
  };
}

function findConnectionRefusal(row: ConnectionRow, viewer: Viewer): WritingRefusal | null {
  const refusal = findRestrictionRefusal({
    viewerRestrictions: viewer.restrictions,
    memberRestrictions: row.memberRestrictions,
  });
  if (refusal) return refusal;
  // A hidden member may only reply, so they gain no pen pal by accepting.
  const isIncomingRequest = row.state === 'pending' && !row.isRequester;
  return isIncomingRequest && viewer.restrictions.includes('hidden') ? 'account_hidden' : null;
}

export function toConnection(row: ConnectionRow, viewer: Viewer): Connection {
  const writingRefusal = findConnectionRefusal(row, viewer);
  return {
    id: row.id,
    state: row.state,
    isRequester: row.isRequester,
    member: row.member,
    createdAt: row.createdAt.toISOString(),
    acceptedAt: row.acceptedAt?.toISOString() ?? null,
    lastLetterAt: row.lastLetterAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
    endReason: row.endReason === 'blocked' ? null : row.endReason,
    waitUntil: row.waitUntil?.toISOString() ?? null,
    unreadCount: row.unreadCount,
    lastLetter: toLastLetter(row),
    pace: row.pace,
    paceProposal: row.proposedPace && {
      pace: row.proposedPace,
      isMine: row.paceProposerId === viewer.id,
    },
    farewell:
      row.endReason === 'farewell'
        ? { noteId: row.farewellNoteId, isMine: row.endedById === viewer.id }
        : null,
    awayUntil: row.awayUntil,
    hasScamWarning: row.hasScamWarning,
    actions: listActions(row, writingRefusal === null),
    writingRefusal,
  };
}

const queryConnection = prepareQuery(
  (db, parameters: QueryParameters<ViewerAtTime & { connectionId: string }>) =>
    selectConnectionRows(db, parameters).where('connection.id', '=', parameters.connectionId),
);

/** Refuses a hidden connection exactly as it refuses one that does not exist. */
export async function readConnection(
  db: Database,
  viewer: Viewer,
  connectionId: string,
  now: Date,
): Promise<Connection> {
  const [row] = await queryConnection(db, { viewerId: viewer.id, now, connectionId });
  if (!row) throw new Refusal('not_found');
  return toConnection(row, viewer);
}
