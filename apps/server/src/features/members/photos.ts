import { randomUUID } from 'node:crypto';
import { limits, Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { enforceRateLimit } from '../../rate-limit';
import { encodePhoto } from './encode-photo';
import { lockLiveMember } from './lock-members';
import { photoPathPrefix } from './member-summary';
import type { Viewer } from './viewer';

export async function uploadPhoto(context: Context, viewer: Viewer, input: Input<'uploadPhoto'>) {
  if (viewer.restrictions.includes('suspended')) throw new Refusal('account_suspended');
  await enforceRateLimit(context, 'edit_rate_limit', limits.edits, viewer.accountId);
  const jpeg = await encodePhoto(input.bytes);
  const photoId = await context.db
    .transaction()
    .execute((transaction) => storePhoto(transaction, viewer.id, jpeg));
  return { photoUrl: photoPathPrefix + photoId };
}

/** Stores the photo under a new id, which it returns. */
export async function storePhoto(
  transaction: Database,
  memberId: string,
  jpeg: Buffer,
): Promise<string> {
  const photoId = randomUUID();
  await lockLiveMember(transaction, memberId);
  await transaction.updateTable('members').set({ photoId }).where('id', '=', memberId).execute();
  await transaction
    .insertInto('photos')
    .values({ memberId, jpeg })
    .onConflict((conflict) => conflict.column('memberId').doUpdateSet({ jpeg }))
    .execute();
  return photoId;
}

export async function deletePhoto(context: Context, viewer: Viewer) {
  await context.db.transaction().execute((transaction) => removePhoto(transaction, viewer.id));
  return {};
}

export async function removePhoto(transaction: Database, memberId: string): Promise<void> {
  await transaction
    .updateTable('members')
    .set({ photoId: null })
    .where('id', '=', memberId)
    .execute();
  await transaction.deleteFrom('photos').where('memberId', '=', memberId).execute();
}

/** Moves the photo to a new URL. Call it whenever fewer people may see the photo than before. */
export async function retirePhotoUrl(db: Database, memberId: string): Promise<void> {
  await db
    .updateTable('members')
    .set({ photoId: randomUUID() })
    .where('id', '=', memberId)
    .where('photoId', 'is not', null)
    .execute();
}

/** For a pair who stop being pen pals. */
export async function retirePenPalPhotoUrls(db: Database, memberIds: string[]): Promise<void> {
  const members = await db
    .selectFrom('members')
    .select('id')
    .where('id', 'in', memberIds)
    .where('isPhotoForPenPalsOnly', '=', true)
    .execute();
  for (const { id } of members) await retirePhotoUrl(db, id);
}

export async function readPhoto(context: Context, photoId: string): Promise<Buffer> {
  const { jpeg } = await context.db
    .selectFrom('members')
    .innerJoin('photos', 'photos.memberId', 'members.id')
    .select('photos.jpeg')
    .where('members.photoId', '=', photoId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return jpeg;
}
