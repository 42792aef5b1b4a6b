import { isPremiumStyle, Refusal, type Input } from '@penpal/contract';
import type { Database } from '../../db/connection';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import { describeRequester, type Requester } from '../members/request-filter';
import { isPremium, type Viewer } from '../members/viewer';
import { isNotBlocked, isProfilePublic } from '../members/visibility';
import { assertQuotaLeft } from './quota';
import { findWritingRefusal, selectWritingState, type OpenConnection } from './writing-rules';

const queryRecipient = prepareQuery(
  (db, parameters: QueryParameters<Requester & { recipientId: string }>) =>
    db
      .selectFrom('members')
      .innerJoin('members as sender', (join) => join.on('sender.id', '=', parameters.viewerId))
      .select(selectWritingState(parameters))
      .select(isProfilePublic().as('isProfilePublic'))
      .where('members.id', '=', parameters.recipientId)
      .where('sender.deletedAt', 'is', null)
      .where(isNotBlocked(parameters.viewerId, parameters.recipientId)),
);

/** Refuses a letter that may not be sent. Returns the connection for a reply, null for a request. */
export async function checkSend(
  db: Database,
  viewer: Viewer,
  input: Input<'sendLetter'>,
  now: Date,
): Promise<OpenConnection | null> {
  const { recipientId } = input;
  if (recipientId === viewer.id) {
    throw new Refusal('invalid_input', { fieldErrors: { recipientId: 'Write to someone else.' } });
  }

  const [recipient] = await queryRecipient(db, { ...describeRequester(viewer, now), recipientId });
  const isPenPal = recipient?.openConnection?.state === 'accepted';
  if (!recipient || !(recipient.isProfilePublic || isPenPal)) throw new Refusal('not_found');

  const refusalCode = findWritingRefusal(recipient);
  if (refusalCode) throw new Refusal(refusalCode, { retryAt: recipient.waitUntil?.toISOString() });

  const hasPremiumStyle = isPremiumStyle(input.stationeryId) || isPremiumStyle(input.envelopeId);
  if (hasPremiumStyle && !isPremium(viewer, now)) throw new Refusal('premium_style');

  await assertQuotaLeft(db, viewer, now);
  return recipient.openConnection;
}
