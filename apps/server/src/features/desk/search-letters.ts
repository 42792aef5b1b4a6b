import { foldText, type Input, type SearchResult } from '@penpal/contract';
import { sql, type NotNull, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import {
  buildPage,
  decodeCursor,
  encodeCursorAt,
  isAfterCursor,
  pageRowLimit,
  type Cursor,
} from '../../db/paging';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import type { ViewerAtTime } from '../letters/connection-view';
import { selectMemberSummary } from '../members/member-summary';
import type { Viewer } from '../members/viewer';
import { selectVisibleLetters } from '../members/visibility';
import { findPassage } from './find-passage';

// A substring scan of the viewer's own letters. It needs no word boundaries, so it works in every
// script, and unlike a text index over all letters its cost does not grow with other members' mail.
const queryMatches = prepareQuery(
  (db, parameters: QueryParameters<ViewerAtTime & Cursor & { likePatterns: string[] }>) =>
    selectVisibleLetters(db, parameters.viewerId, parameters.now)
      .innerJoin('members', 'members.id', 'connection.memberId')
      .select([
        'letter.id',
        'letter.connectionId',
        'letter.isMine',
        'letter.createdAt',
        'letter.body',
      ])
      .select(selectMemberSummary(parameters.viewerId).as('member'))
      .where(sql<SqlBool>`letter.search_text like all(${parameters.likePatterns})`)
      .where(isAfterCursor('letter.createdAt', 'letter.id', parameters))
      .orderBy('letter.createdAt', 'desc')
      .orderBy('letter.id', 'desc')
      .limit(pageRowLimit)
      .$narrowType<{ body: NotNull }>(),
);

export async function searchLetters(
  context: Context,
  viewer: Viewer,
  input: Input<'searchLetters'>,
) {
  const terms = foldText(input.text).match(/\S+/g);
  if (!terms) return { items: [], nextCursor: null };

  const rows = await queryMatches(context.db, {
    viewerId: viewer.id,
    now: context.clock.now(),
    likePatterns: terms.map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`),
    ...decodeCursor(input.cursor),
  });
  return buildPage(
    rows,
    (row) => row.createdAt,
    ({ body, createdAt, ...row }): SearchResult => ({
      ...row,
      ...findPassage(body, terms),
      createdAt: createdAt.toISOString(),
      threadCursor: encodeCursorAt(createdAt),
    }),
  );
}
