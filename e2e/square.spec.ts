import { createPost, insertPosts, listPostIds } from '../apps/server/test/support/posts';
import { createMember, createMembers, createPenPals, expect, test } from './support/fixtures';
import { getButton, getLetterInput, getVisibleText, openTab, pressButton } from './support/steps';

const postText = 'The herons are nesting behind the tram depot again.';

function getPosts(page) {
  return page.getByRole('article');
}

function getPostInput(page) {
  return page.getByRole('textbox', { name: 'Your post' });
}

async function submitPost(page, text = postText) {
  await getPostInput(page).fill(text);
  await pressButton(page, 'Post');
}

async function scrollToText(page, text) {
  await getPosts(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(getVisibleText(page, text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('a post with a slur is refused', { tag: '@check-09' }, async ({ openApp, server }) => {
  const page = await openApp(await createMember(server), '/square');
  const flaggedText = 'My new neighbour is a faggot.';

  await pressButton(page, 'New post');
  await submitPost(page, flaggedText);

  await expect(page.getByRole('alert')).toContainText('hateful language');
  await expect(getPostInput(page)).toHaveValue(flaggedText);
  await page.goto('/square');
  await expect(getVisibleText(page, 'The board is empty')).toBeVisible();
});

test.describe('the composer', () => {
  test('shows the new post in the Square, whatever the filter was', async ({ openApp, server }) => {
    const page = await openApp(await createMember(server), '/square');
    await page.getByRole('radio', { name: 'Hiking' }).click();

    await pressButton(page, 'New post');
    await pressButton(page, /^Interests/);
    await page.getByRole('checkbox', { name: 'Wildlife' }).click();
    await pressButton(page, 'Done');
    await submitPost(page);

    await expect(getPosts(page)).toContainText(postText);
    await expect(getPosts(page)).toContainText('Wildlife');
  });

  test('is empty again after posting', async ({ openApp, server }) => {
    const page = await openApp(await createMember(server), '/square/new');
    await submitPost(page);
    await pressButton(page, 'New post');
    await expect(getPostInput(page)).toHaveValue('');
  });

  test('keeps a draft through a restart', async ({ openApp, server }) => {
    const page = await openApp(await createMember(server), '/square/new');
    await getPostInput(page).fill(postText);
    await page.reload();
    await expect(getPostInput(page)).toHaveValue(postText);
  });

  test('keeps a draft when screening is unreachable', async ({ openApp, server }) => {
    const page = await openApp(await createMember(server), '/square/new');
    server.services.moderationEngine = {
      providerName: 'a test',
      check: () => Promise.reject(new Error('connection refused')),
    };

    await submitPost(page);

    await expect(page.getByRole('alert')).toHaveText("Couldn't check right now, try again");
    await expect(getPostInput(page)).toHaveValue(postText);
  });

  test('posts once when a response is lost', async ({ openApp, server }) => {
    const author = await createMember(server);
    const page = await openApp(author, '/square/new');
    const dropResponse = (route) => route.fetch().then(() => route.abort());
    await page.route('**/posts/*', dropResponse, { times: 1 });
    await submitPost(page);
    await expect(page.getByRole('alert')).toContainText("We can't reach");

    await page.reload();
    await pressButton(page, 'Post');

    await expect(getPosts(page)).toContainText(postText);
    expect(await listPostIds(author)).toHaveLength(1);
  });

  test('has its draft counted in the sign-out warning', async ({ openApp, server }) => {
    const page = await openApp(await createMember(server), '/square/new');
    await getPostInput(page).fill(postText);

    await pressButton(page, 'Back');
    await openTab(page, 'Settings');
    await pressButton(page, 'Sign out');

    await expect(page.getByRole('dialog')).toContainText('One draft exists only on this device');
  });
});

test.describe('the feed', () => {
  test('filters by any interest', async ({ openApp, server }) => {
    const [author, reader] = await createMembers(server, 2);
    await createPost(author, { text: postText, tags: ['wildlife'] });
    await createPost(author, { tags: ['film'] });
    const page = await openApp(reader, '/square');

    await pressButton(page, 'More interests');
    await page.getByRole('radio', { name: 'Wildlife' }).click();

    await expect(getPosts(page)).toHaveCount(1);
    await expect(getPosts(page)).toContainText(postText);
  });

  test('scrolls to the oldest post', async ({ openApp, server }) => {
    const [author, reader] = await createMembers(server, 2);
    const [oldestPost] = await insertPosts(server, author, 42);
    const page = await openApp(reader, '/square');

    await scrollToText(page, 'That is the whole board');

    await expect(getVisibleText(page, oldestPost.text)).toBeInViewport();
  });

  test('keeps its position after a visit to a profile', async ({ openApp, server }) => {
    const [author, reader] = await createMembers(server, 2);
    const { text } = (await insertPosts(server, author, 30))[5];
    const page = await openApp(reader, '/square');
    await scrollToText(page, text);

    await getPosts(page).filter({ hasText: text }).getByRole('link').click();
    await pressButton(page, 'Back');

    await expect(getVisibleText(page, text)).toBeInViewport();
  });

  test('shows new posts on Refresh', async ({ openApp, server }) => {
    const [author, reader] = await createMembers(server, 2);
    const page = await openApp(reader, '/square');
    await expect(getVisibleText(page, 'The board is empty')).toBeVisible();

    await createPost(author, { text: postText });
    await pressButton(page, 'Refresh');

    await expect(getPosts(page)).toContainText(postText);
  });
});

test("a profile shows its member's posts alone", async ({ openApp, server }) => {
  const [author, reader] = await createMembers(server, 2);
  await createPost(reader);
  await createPost(author, { text: postText });
  const page = await openApp(reader, '/square');

  await page.getByRole('link', { name: author.displayName }).click();

  await expect(getButton(page, 'Write a letter')).toBeVisible();
  await expect(getPosts(page)).toHaveCount(1);
  await expect(getPosts(page)).toContainText(postText);
});

test("a pen pal's profile shows their return date", async ({ openApp, server }) => {
  const { requester, recipient } = await createPenPals(server);
  await server.db
    .updateTable('members')
    .set({ awayUntil: '2099-03-02', awayEndsAt: new Date('2099-03-02') })
    .where('id', '=', recipient.id)
    .execute();

  const page = await openApp(requester, `/members/${recipient.id}`);

  await expect(getVisibleText(page, 'Away until Monday 2 March')).toBeVisible();
});

test('an author deletes their post', async ({ openApp, server }) => {
  const author = await createMember(server);
  await createPost(author);
  const page = await openApp(author, '/square');

  await pressButton(page, 'Delete post');
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, 'The board is empty')).toBeVisible();
  expect(await listPostIds(author)).toEqual([]);
});

test('"Write about this" opens a letter to the author that quotes the post', async ({
  openApp,
  server,
}) => {
  const [author, reader] = await createMembers(server, 2);
  await createPost(author, { text: postText });
  const page = await openApp(reader, '/square');

  await pressButton(page, 'Write about this');

  await expect(page).toHaveURL(`/write/${author.id}`);
  await expect(getLetterInput(page)).toHaveValue(new RegExp(postText));
});
