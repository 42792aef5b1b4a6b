import { ideasTimeoutMs, Refusal, type Input, type Output } from '@penpal/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import type { TopicEngine, TopicInput } from '../../services/topic-engine';
import { isPremium, type Viewer } from '../members/viewer';
import { isNotBlocked, isPenPal, isProfilePublic } from '../members/visibility';
import { assertAiConsent } from './consent';
import { spendIdeaQuota } from './idea-quota';

async function readRecipientProfile(
  db: Database,
  viewer: Viewer,
  recipientId: string,
): Promise<Pick<TopicInput, 'interests' | 'bio'>> {
  const recipient = await db
    .selectFrom('members')
    .select([
      'interests',
      'bio',
      isProfilePublic().as('isProfilePublic'),
      isPenPal(viewer.id, recipientId).as('isPenPal'),
    ])
    .where('id', '=', recipientId)
    .where('deletedAt', 'is', null)
    .where(isNotBlocked(viewer.id, recipientId))
    .executeTakeFirst();

  if (recipient?.isProfilePublic) return { interests: recipient.interests, bio: recipient.bio };
  // A pen pal with a hidden profile still gets replies, but suggestions must not reveal the profile.
  if (recipient?.isPenPal) return { interests: [], bio: '' };
  throw new Refusal('not_found');
}

async function callTopicEngine<Result>(
  context: Context,
  viewer: Viewer,
  { recipientId, draft }: Input<'suggestTopics'>,
  suggest: (engine: TopicEngine, input: TopicInput, signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const { topicEngine } = context.services;
  if (!topicEngine) throw new Refusal('feature_off');

  const now = context.clock.now();
  if (!isPremium(viewer, now)) throw new Refusal('premium_required');
  await assertAiConsent(context.db, viewer);
  const profile = await readRecipientProfile(context.db, viewer, recipientId);
  await spendIdeaQuota(context.db, viewer, now);

  try {
    return await suggest(topicEngine, { draft, ...profile }, AbortSignal.timeout(ideasTimeoutMs));
  } catch (error) {
    context.logger.warn({ err: error }, 'topic engine failed');
    throw new Refusal('ideas_unavailable');
  }
}

export function suggestTopics(
  context: Context,
  viewer: Viewer,
  input: Input<'suggestTopics'>,
): Promise<Output<'suggestTopics'>> {
  return callTopicEngine(context, viewer, input, (engine, topicInput, signal) =>
    engine.suggestTopics(topicInput, signal),
  );
}

export function suggestOpeningLines(
  context: Context,
  viewer: Viewer,
  input: Input<'suggestOpeningLines'>,
): Promise<Output<'suggestOpeningLines'>> {
  return callTopicEngine(context, viewer, input, (engine, topicInput, signal) =>
    engine.suggestOpeningLines(topicInput, signal),
  );
}
