import { randomUUID } from 'node:crypto';
import { Factory } from 'fishery';
import { storePost } from '../../src/features/square/store-post';
import { listAllItems } from './paging';
import type { TestServer } from './test-server';

export const postFactory = Factory.define(({ sequence }) => ({
  id: randomUUID(),
  text: `Post ${sequence}: the swifts are back over the bakery.`,
  tags: [],
}));

export function createPost(author, fields = {}) {
  return author.call('createPost', postFactory.build(fields));
}

/** Inserts posts, oldest first, a minute apart before now, past screening and the daily limit. */
export async function insertPosts(server: TestServer, author, count: number, fields = {}) {
  const now = server.clock.now().getTime();
  const posts = postFactory.buildList(count).map((post, index) => ({
    ...post,
    authorId: author.id,
    createdAt: new Date(now - (count - index) * 60_000),
    ...fields,
  }));
  for (const post of posts) await storePost(server.db, post);
  return posts;
}

export async function listPostIds(viewer, filter = {}) {
  const posts = await listAllItems(viewer, 'listPosts', filter);
  return posts.map((post) => post.id);
}
