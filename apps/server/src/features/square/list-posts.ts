import type { Input } from '@penpal/contract';
import type { Context } from '../../context';
import type { Database } from '../../db/connection';
import { buildPage, decodeCursor, isAfterCursor, pageRowLimit, type Cursor } from '../../db/paging';
import { prepareQuery, type QueryParameters } from '../../db/prepare-query';
import type { Viewer } from '../members/viewer';
import { selectVisiblePosts, toPost } from './post-view';

type PageRequest = Cursor & { viewerId: string };

function selectPostPage(db: Database, parameters: QueryParameters<PageRequest>) {
  return selectVisiblePosts(db, parameters.viewerId)
    .where(isAfterCursor('posts.createdAt', 'posts.id', parameters))
    .orderBy('posts.createdAt', 'desc')
    .orderBy('posts.id', 'desc')
    .limit(pageRowLimit);
}

const queryAllPosts = prepareQuery(selectPostPage);

const queryPostsByAuthor = prepareQuery(
  (db, parameters: QueryParameters<PageRequest & { authorId: string; requiredTags: string[] }>) =>
    selectPostPage(db, parameters)
      .where('posts.authorId', '=', parameters.authorId)
      .where('posts.tags', '@>', parameters.requiredTags),
);

const queryPostsByInterest = prepareQuery(
  (db, parameters: QueryParameters<PageRequest & { interest: string }>) =>
    selectVisiblePosts(db, parameters.viewerId)
      .innerJoin('postTags', 'postTags.postId', 'posts.id')
      .where('postTags.tag', '=', parameters.interest)
      .where(isAfterCursor('postTags.createdAt', 'postTags.postId', parameters))
      .orderBy('postTags.createdAt', 'desc')
      .orderBy('postTags.postId', 'desc')
      .limit(pageRowLimit),
);

function queryPosts(db: Database, viewerId: string, input: Input<'listPosts'>) {
  const { authorId, interest } = input;
  const pageRequest = { viewerId, ...decodeCursor(input.cursor) };
  if (authorId) {
    const requiredTags = interest ? [interest] : [];
    return queryPostsByAuthor(db, { ...pageRequest, authorId, requiredTags });
  }
  if (interest) return queryPostsByInterest(db, { ...pageRequest, interest });
  return queryAllPosts(db, pageRequest);
}

export async function listPosts(context: Context, viewer: Viewer, input: Input<'listPosts'>) {
  const rows = await queryPosts(context.db, viewer.id, input);
  return buildPage(
    rows,
    (row) => row.createdAt,
    (row) => toPost(row, viewer.id),
  );
}
