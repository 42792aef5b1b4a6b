import type { Input } from '@penpal/contract';
import type { Context } from '../../context';
import { buildPage, decodeCursor, isAfterCursor, pageRowLimit, type Cursor } from '../../db/paging';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import type { Viewer } from '../members/viewer';
import { selectLettersOfConnection } from '../members/visibility';
import { readConnection, type ViewerAtTime } from './connection-view';
import { letterColumns, toLetter } from './letter-view';

const queryLetters = prepareQuery(
  (db, parameters: QueryParameters<ViewerAtTime & Cursor & { connectionId: string }>) =>
    selectLettersOfConnection(db, parameters.connectionId, parameters.viewerId, parameters.now)
      .select(letterColumns)
      .where(isAfterCursor('letter.createdAt', 'letter.id', parameters))
      .orderBy('letter.createdAt', 'desc')
      .orderBy('letter.id', 'desc')
      .limit(pageRowLimit),
);

export async function readThread(context: Context, viewer: Viewer, input: Input<'readThread'>) {
  const now = context.clock.now();
  const connection = await readConnection(context.db, viewer, input.id, now);
  const rows = await queryLetters(context.db, {
    viewerId: viewer.id,
    now,
    connectionId: connection.id,
    ...decodeCursor(input.cursor),
  });
  return { connection, ...buildPage(rows, (row) => row.createdAt, toLetter) };
}
