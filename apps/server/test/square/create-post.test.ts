import { describe, expect, test } from 'vitest';
import { createMember, createMembers, restrictMember } from '../support/members';
import { createPost, listPostIds, postFactory } from '../support/posts';
import { countOutcomes, getOutcome, getRefusalDetails } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();

function listOwnPostIds(author) {
  return listPostIds(author, { authorId: author.id });
}

function createPosts(author, count) {
  return Array.from({ length: count }, () => createPost(author));
}

function replaceModerationCheck(check) {
  server.services.moderationEngine = { providerName: 'a test', check };
}

describe('input', () => {
  test('keeps the text as typed', async () => {
    const text = '  <b>Cafe\u0301</b>\r\nשלום 👩‍👩‍👧 ';
    const post = await createPost(await createMember(server), { text });
    expect(post.text).toBe(text);
  });

  test.each([
    ['one character', 'a', 'ok'],
    ['1,000 emoji', '👩‍👩‍👧'.repeat(1000), 'ok'],
    ['1,001 characters', 'a'.repeat(1001), 'invalid_input'],
    ['invisible characters', ' \u200B\n', 'invalid_input'],
    ['a NUL byte', 'a\0b', 'invalid_input'],
  ])('text of %s', async (_, text, expectedOutcome) => {
    const author = await createMember(server);
    expect(await getOutcome(createPost(author, { text }))).toBe(expectedOutcome);
  });

  test.each([
    ['four tags', ['hiking', 'film', 'poetry', 'pets']],
    ['an unknown tag', ['skydiving']],
  ])('refuses %s beside the field', async (_, tags) => {
    const refusal = await getRefusalDetails(createPost(await createMember(server), { tags }));
    expect(Object.keys(refusal.fieldErrors)).toEqual(['tags']);
  });

  test('ignores letter case, spaces and repeats in tags', async () => {
    const tags = ['Hiking', ' hiking ', 'film', 'FILM'];
    const post = await createPost(await createMember(server), { tags });
    expect(post.tags).toEqual(['hiking', 'film']);
  });
});

describe('screening', () => {
  test('refuses flagged text by category and stores no post', async () => {
    const author = await createMember(server);
    const refusal = await getRefusalDetails(createPost(author, { text: 'I will kill you' }));
    expect(refusal).toEqual({ code: 'text_flagged', field: 'text', categories: ['threat'] });
    expect(await listOwnPostIds(author)).toEqual([]);
  });

  test('stores no post when the engine is unreachable', async () => {
    const author = await createMember(server);
    replaceModerationCheck(() => Promise.reject(new Error('connection refused')));
    expect(await getOutcome(createPost(author))).toBe('screening_unavailable');
    expect(await listOwnPostIds(author)).toEqual([]);
  });
});

describe('one id', () => {
  test('concurrent retries all return the one stored post', async () => {
    const author = await createMember(server);
    const input = postFactory.build({ tags: ['film'] });
    const posts = await Promise.all([1, 2, 3, 4].map(() => createPost(author, input)));
    expect(posts).toEqual(Array(4).fill(posts[0]));
    expect(await listOwnPostIds(author)).toEqual([input.id]);
  });

  test('other text under a used id is a conflict', async () => {
    const author = await createMember(server);
    const { id } = await createPost(author);
    expect(await getOutcome(createPost(author, { id }))).toBe('id_conflict');
  });

  test("another member's id is a conflict that returns no content", async () => {
    const [author, otherMember] = await createMembers(server, 2);
    const { id, text } = await createPost(author);
    const refusal = await getRefusalDetails(createPost(otherMember, { id, text }));
    expect(refusal).toEqual({ code: 'id_conflict' });
  });

  test('the id of a refused post stays usable', async () => {
    const author = await createMember(server);
    const { id } = postFactory.build();
    await getOutcome(createPost(author, { id, text: 'Send me nudes' }));
    expect(await getOutcome(createPost(author, { id }))).toBe('ok');
  });
});

describe('daily limit', () => {
  test('admits exactly 30 of 35 concurrent posts', async () => {
    const author = await createMember(server);
    expect(await countOutcomes(createPosts(author, 35))).toEqual({ ok: 30, post_limit: 5 });
  });

  test('resets after a day', async () => {
    const author = await createMember(server);
    await Promise.all(createPosts(author, 30));
    server.clock.advance({ days: 1 });
    expect(await countOutcomes(createPosts(author, 2))).toEqual({ ok: 2 });
  });

  test('does not refuse a retry', async () => {
    const author = await createMember(server);
    const [{ id, text }] = await Promise.all(createPosts(author, 30));
    expect(await getOutcome(createPost(author, { id, text }))).toBe('ok');
  });

  test('does not count refused posts', async () => {
    const author = await createMember(server);
    await getOutcome(createPost(author, { text: 'Send me nudes' }));
    expect(await countOutcomes(createPosts(author, 30))).toEqual({ ok: 30 });
  });

  test('still counts deleted posts', async () => {
    const author = await createMember(server);
    const [{ id }] = await Promise.all(createPosts(author, 30));
    await author.call('deletePost', { id });
    expect(await getOutcome(createPost(author))).toBe('post_limit');
  });
});

describe('restrictions', () => {
  test.each([
    ['suspended', 'account_suspended'],
    ['hidden', 'account_hidden'],
    ['underage_review', 'ok'],
  ])('posting with the restriction %s gives %s', async (kind, expectedOutcome) => {
    const author = await createMember(server);
    await restrictMember(server, author, kind);
    expect(await getOutcome(createPost(author))).toBe(expectedOutcome);
  });

  test('a suspension during screening stops the post', async () => {
    const author = await createMember(server);
    replaceModerationCheck(async () => {
      await restrictMember(server, author, 'suspended');
      return { flagged: false, categories: [] };
    });
    expect(await getOutcome(createPost(author))).toBe('account_suspended');
  });
});
