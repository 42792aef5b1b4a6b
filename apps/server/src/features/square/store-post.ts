import { Refusal, type Input } from '@penpal/contract';
import type { Database } from '../../db/connection';

interface NewPost extends Input<'createPost'> {
  authorId: string;
  createdAt: Date;
}

/** Writes the post and one `postTags` row for each of its tags. */
export async function storePost(transaction: Database, post: NewPost): Promise<void> {
  await transaction
    .insertInto('posts')
    .values(post)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('id_conflict'));

  if (post.tags.length === 0) return;
  await transaction
    .insertInto('postTags')
    .values(post.tags.map((tag) => ({ tag, createdAt: post.createdAt, postId: post.id })))
    .execute();
}
