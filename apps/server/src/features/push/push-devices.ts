import { Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import type { Viewer } from '../members/viewer';

async function deleteSessionDevice(db: Database, sessionId: string): Promise<void> {
  await db.deleteFrom('pushDevices').where('sessionId', '=', sessionId).execute();
}

/** Gives the token to the viewer's session, and takes it from any session that held it. */
export async function registerPushDevice(
  context: Context,
  { sessionId }: Viewer,
  { token, platform }: Input<'registerPushDevice'>,
) {
  if (!context.services.pushSender) throw new Refusal('feature_off');
  await context.db.transaction().execute(async (transaction) => {
    // Serialises this session's registrations with each other and with its sign-out.
    await transaction
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', sessionId)
      .forUpdate()
      .executeTakeFirstOrThrow(() => new Refusal('session_ended'));
    await deleteSessionDevice(transaction, sessionId);
    await transaction
      .insertInto('pushDevices')
      .values({ sessionId, token, platform })
      .onConflict((conflict) => conflict.column('token').doUpdateSet({ sessionId, platform }))
      .execute();
  });
  return {};
}

export async function unregisterPushDevice(context: Context, viewer: Viewer) {
  await deleteSessionDevice(context.db, viewer.sessionId);
  return {};
}
