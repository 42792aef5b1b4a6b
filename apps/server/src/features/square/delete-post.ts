import { Refusal, type Input } from '@penpal/contract';
import type { Context } from '../../context';
import type { Viewer } from '../members/viewer';

export async function deletePost(context: Context, viewer: Viewer, input: Input<'deletePost'>) {
  await context.db
    .deleteFrom('posts')
    .where('id', '=', input.id)
    .where('authorId', '=', viewer.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return {};
}
