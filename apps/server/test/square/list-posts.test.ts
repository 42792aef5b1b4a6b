import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { setPostState } from '../../src/features/square/set-post-state';
import { createMember, createMembers, restrictMember } from '../support/members';
import { createPost, insertPosts, listPostIds } from '../support/posts';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
let author;
let reader;

beforeEach(async () => {
  await server.db.deleteFrom('posts').execute();
  [author, reader] = await createMembers(server, 2);
});

describe.each([
  ['unfiltered', () => ({})],
  ['by interest', () => ({ interest: 'film' })],
  ['by author', () => ({ authorId: author.id })],
])('paging, %s', (_, getFilter) => {
  test('has no repeat or gap while new posts arrive', async () => {
    const posts = await insertPosts(server, author, 35, { tags: ['film'] });
    const firstPage = await reader.call('listPosts', getFilter());
    await createPost(author, { tags: ['film'] });
    const cursor = firstPage.nextCursor;
    const secondPage = await reader.call('listPosts', { ...getFilter(), cursor });

    const listedIds = [...firstPage.items, ...secondPage.items].map((post) => post.id);
    expect(listedIds).toEqual(posts.map((post) => post.id).reverse());
    expect(secondPage.nextCursor).toBeNull();
  });

  test('lists each of many posts with one timestamp once', async () => {
    const createdAt = server.clock.now();
    const posts = await insertPosts(server, author, 45, { tags: ['film'], createdAt });
    const listedIds = await listPostIds(reader, getFilter());
    expect(listedIds.toSorted()).toEqual(posts.map((post) => post.id).toSorted());
  });
});

describe('filters', () => {
  test('an interest matches any tag of a post', async () => {
    const match = await createPost(author, { tags: ['pets', 'film'] });
    await createPost(author, { tags: ['pets'] });
    expect(await listPostIds(reader, { interest: 'film' })).toEqual([match.id]);
  });

  test('an author and an interest combine', async () => {
    const match = await createPost(author, { tags: ['film'] });
    await createPost(author, { tags: ['pets'] });
    await createPost(reader, { tags: ['film'] });
    const filter = { authorId: author.id, interest: 'film' };
    expect(await listPostIds(reader, filter)).toEqual([match.id]);
  });

  test('an unknown interest is invalid input', async () => {
    const call = reader.call('listPosts', { interest: 'skydiving' });
    expect(await getOutcome(call)).toBe('invalid_input');
  });
});

describe('actions', () => {
  test('the author may delete', async () => {
    expect((await createPost(author)).actions).toEqual(['delete']);
  });

  test('a reader may write and report', async () => {
    const { id } = await createPost(author);
    expect((await reader.call('getPost', { id })).actions).toEqual(['write_about', 'report']);
  });
});

describe('visibility', () => {
  const allViews = ['square', 'interest', 'profile', 'post'];
  let post;

  beforeEach(async () => {
    post = await createPost(author, { tags: ['film'] });
  });

  async function listViewsWithPost(viewer) {
    const isListed = async (filter) => (await listPostIds(viewer, filter)).includes(post.id);
    const isShownByView = {
      square: await isListed({}),
      interest: await isListed({ interest: 'film' }),
      profile: await isListed({ authorId: author.id }),
      post: (await getOutcome(viewer.call('getPost', { id: post.id }))) !== 'not_found',
    };
    return allViews.filter((view) => isShownByView[view]);
  }

  function insertBlock(blocker, blocked) {
    const block = { blockerId: blocker.id, blockedId: blocked.id, createdAt: server.clock.now() };
    return server.db.insertInto('blocks').values(block).execute();
  }

  test('a reader who blocked the author sees nothing', async () => {
    await insertBlock(reader, author);
    expect(await listViewsWithPost(reader)).toEqual([]);
  });

  test('a reader whom the author blocked sees nothing', async () => {
    await insertBlock(author, reader);
    expect(await listViewsWithPost(reader)).toEqual([]);
  });

  test('a block does not affect a third member', async () => {
    await insertBlock(reader, author);
    expect(await listViewsWithPost(await createMember(server))).toEqual(allViews);
  });

  test.each(['suspended', 'hidden'])('only a %s author sees their post', async (kind) => {
    await restrictMember(server, author, kind);
    expect(await listViewsWithPost(reader)).toEqual([]);
    expect(await listViewsWithPost(author)).toEqual(allViews);
  });

  test('an underage review hides nothing', async () => {
    await restrictMember(server, author, 'underage_review');
    expect(await listViewsWithPost(reader)).toEqual(allViews);
  });

  test('a suspended reader can still read', async () => {
    await restrictMember(server, reader, 'suspended');
    expect(await listViewsWithPost(reader)).toEqual(allViews);
  });

  test('a hidden post is shown to nobody', async () => {
    await setPostState(server.db, post.id, 'hidden');
    expect(await listViewsWithPost(reader)).toEqual([]);
    expect(await listViewsWithPost(author)).toEqual([]);
  });

  test('a retry does not publish a hidden post', async () => {
    await setPostState(server.db, post.id, 'hidden');
    await createPost(author, { id: post.id, text: post.text });
    expect(await listViewsWithPost(reader)).toEqual([]);
  });

  test('a restored post is shown again', async () => {
    await setPostState(server.db, post.id, 'hidden');
    await setPostState(server.db, post.id, 'published');
    expect(await listViewsWithPost(reader)).toEqual(allViews);
  });

  test('a post that its author deleted is gone', async () => {
    await author.call('deletePost', { id: post.id });
    expect(await listViewsWithPost(reader)).toEqual([]);
  });

  test("deleting another member's post answers as for an unknown post", async () => {
    expect(await getOutcome(reader.call('deletePost', { id: post.id }))).toBe('not_found');
    expect(await getOutcome(reader.call('deletePost', { id: randomUUID() }))).toBe('not_found');
    expect(await listViewsWithPost(reader)).toEqual(allViews);
  });
});
