import { limits, Refusal, type Input, type Post } from '@penpal/contract';
import type { Context } from '../../context';
import { createOnce } from '../../create-once';
import type { Database } from '../../db/connection';
import { enforceRateLimit } from '../../rate-limit';
import { lockMembers } from '../members/lock-members';
import type { Viewer } from '../members/viewer';
import { selectRestrictionKinds } from '../members/visibility';
import { saveScreeningResult, screenText } from '../screening/screen-text';
import { assertPostQuotaLeft, spendPostQuota } from './post-quota';
import { selectPostsOfVisibleMembers, toPost } from './post-view';
import { storePost } from './store-post';

type PostInput = Input<'createPost'>;

/** Whether this post is stored already. Refuses any other use of its id. */
async function isRetry(db: Database, authorId: string, input: PostInput): Promise<boolean> {
  const storedPost = await db
    .selectFrom('posts')
    .select(['authorId', 'text'])
    .where('id', '=', input.id)
    .executeTakeFirst();
  if (!storedPost) return false;

  const isSamePost = storedPost.authorId === authorId && storedPost.text === input.text;
  if (!isSamePost) throw new Refusal('id_conflict');
  return true;
}

async function assertCanPost(db: Database, authorId: string, now: Date): Promise<void> {
  const { restrictions } = await db
    .selectFrom('members')
    .select(selectRestrictionKinds(authorId).as('restrictions'))
    .where('id', '=', authorId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => new Refusal('session_ended'));
  if (restrictions.includes('suspended')) throw new Refusal('account_suspended');
  if (restrictions.includes('hidden')) throw new Refusal('account_hidden');
  await assertPostQuotaLeft(db, authorId, now);
}

async function readOwnPost(db: Database, authorId: string, postId: string): Promise<Post> {
  const row = await selectPostsOfVisibleMembers(db, authorId)
    .where('posts.id', '=', postId)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return toPost(row, authorId);
}

/** A case outlives its post. A new post under the same id would escape that case's restrictions. */
async function assertIdHasNoCase(db: Database, postId: string): Promise<void> {
  const caseRow = await db
    .selectFrom('cases')
    .select('id')
    .where('targetId', '=', postId)
    .where('targetType', '=', 'post')
    .executeTakeFirst();
  if (caseRow) throw new Refusal('id_conflict');
}

async function createNewPost(
  context: Context,
  { id: authorId, accountId }: Viewer,
  input: PostInput,
) {
  await enforceRateLimit(context, 'edit_rate_limit', limits.edits, accountId);
  await assertCanPost(context.db, authorId, context.clock.now());
  const screeningResult = await screenText(context, {
    memberId: authorId,
    contentId: input.id,
    field: 'text',
    text: input.text,
  });

  return context.db.transaction().execute(async (transaction) => {
    await lockMembers(transaction, [authorId]);
    const now = context.clock.now();
    await assertCanPost(transaction, authorId, now);
    await assertIdHasNoCase(transaction, input.id);
    await storePost(transaction, { ...input, authorId, createdAt: now });
    await spendPostQuota(transaction, authorId, now);
    await saveScreeningResult(transaction, screeningResult);
    return readOwnPost(transaction, authorId, input.id);
  });
}

/** Screens and publishes a post. Idempotent by id. */
export async function createPost(context: Context, viewer: Viewer, input: PostInput) {
  return createOnce({
    isRetry: () => isRetry(context.db, viewer.id, input),
    createNew: () => createNewPost(context, viewer, input),
    readStored: () => readOwnPost(context.db, viewer.id, input.id),
  });
}
