import type { Database } from '../../db/connection';
import type { PostState } from '../../db/tables/square';

/** Does nothing if the author has deleted the post. */
export async function setPostState(db: Database, postId: string, state: PostState): Promise<void> {
  await db.updateTable('posts').set({ state }).where('id', '=', postId).execute();
}
