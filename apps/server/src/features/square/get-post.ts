import { Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import type { Viewer } from '../members/viewer';
import { selectVisiblePosts, toPost } from './post-view';

const queryPost = prepareQuery(
  (db, { viewerId, postId }: QueryParameters<{ viewerId: string; postId: string }>) =>
    selectVisiblePosts(db, viewerId).where('posts.id', '=', postId),
);

export async function getPost(context: Context, viewer: Viewer, input: Input<'getPost'>) {
  const [row] = await queryPost(context.db, { viewerId: viewer.id, postId: input.id });
  if (!row) throw new Refusal('not_found');
  return toPost(row, viewer.id);
}
