import { Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import type { Viewer } from '../members/viewer';
import { changeConnection } from './change-connection';
import { endOpenConnection } from './end-connection';

export function endCorrespondence(
  context: Context,
  viewer: Viewer,
  input: Input<'endCorrespondence'>,
) {
  return changeConnection(context, viewer, input.id, async (transaction, connection, now) => {
    if (connection.farewell?.isMine) return;
    if (!connection.actions.includes('end')) throw new Refusal('connection_changed');
    await endOpenConnection(transaction, {
      actorId: viewer.id,
      otherId: connection.member.id,
      reason: 'farewell',
      farewellNoteId: input.noteId,
      now,
    });
  });
}
