import { createPost } from '../apps/server/test/support/posts';
import { connectMembers, createMember, createMembers, expect, test } from './support/fixtures';
import { getVisibleText, pressButton } from './support/steps';

const markup = '<img src=x onerror="document.body.remove()"> <b>bold</b> &amp; **stars** {{7*7}}';

test('markup in a name shows as plain text', async ({ openApp, server }) => {
  const displayName = '<b>Ada</b> &amp; <i>co';
  const member = await createMember(server, { displayName });
  const page = await openApp(await createMember(server), `/members/${member.id}`);
  await expect(getVisibleText(page, displayName)).toBeVisible();
});

test('markup in a post shows as plain text', async ({ openApp, server }) => {
  const [author, reader] = await createMembers(server, 2);
  await createPost(author, { text: markup });
  const page = await openApp(reader, '/square');
  await expect(getVisibleText(page, markup)).toBeVisible();
});

test('markup in a letter shows as plain text', async ({ openApp, server }) => {
  const [sender, recipient] = await createMembers(server, 2);
  const connectionId = await connectMembers(sender, recipient, { body: markup });
  const page = await openApp(recipient, `/letters/${connectionId}`);
  await pressButton(page, `Open the letter from ${sender.displayName}`);
  await expect(getVisibleText(page, markup)).toBeVisible();
});
