// The first change to a request wins, and repeating that change is harmless.
import { Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import type { Viewer } from '../members/viewer';
import { changeConnection } from './change-connection';
import { endOpenConnection } from './end-connection';

export function acceptRequest(context: Context, viewer: Viewer, input: Input<'acceptRequest'>) {
  return changeConnection(context, viewer, input.id, async (transaction, connection, now) => {
    if (connection.state === 'accepted' && !connection.isRequester) return;
    if (!connection.actions.includes('accept')) {
      throw new Refusal(connection.writingRefusal ?? 'connection_changed');
    }
    await transaction
      .updateTable('connections')
      .set({ state: 'accepted', acceptedAt: now })
      .where('id', '=', connection.id)
      .execute();
  });
}

export function declineRequest(context: Context, viewer: Viewer, input: Input<'declineRequest'>) {
  return changeConnection(context, viewer, input.id, async (transaction, connection, now) => {
    if (connection.state === 'declined' && !connection.isRequester) return;
    if (!connection.actions.includes('decline')) throw new Refusal('connection_changed');
    const otherId = connection.member.id;
    await endOpenConnection(transaction, { actorId: viewer.id, otherId, reason: 'declined', now });
  });
}

export function withdrawRequest(context: Context, viewer: Viewer, input: Input<'withdrawRequest'>) {
  return changeConnection(context, viewer, input.id, async (transaction, connection, now) => {
    if (connection.endReason === 'withdrawn' && connection.isRequester) return;
    if (!connection.actions.includes('withdraw')) throw new Refusal('connection_changed');
    const otherId = connection.member.id;
    await endOpenConnection(transaction, { actorId: viewer.id, otherId, reason: 'withdrawn', now });
  });
}
