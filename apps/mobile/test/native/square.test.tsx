import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { launchApp, launchAppAs } from './support/launch-app';
import { changeAppState, fillField, pressButton, pressControl } from './support/steps';

const { server, createMember } = backend;
const postText = 'The herons are nesting behind the tram depot again.';

beforeEach(() => server.db.deleteFrom('posts').execute());

async function createPostByNewMember() {
  const author = await createMember(server);
  await author.call('createPost', { id: crypto.randomUUID(), text: postText });
}

test('pulling the Square down shows new posts', async () => {
  await launchAppAs(await createMember(server), '/square');
  await screen.findByText('The board is empty');
  await createPostByNewMember();

  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText(postText)).toBeOnTheScreen();
});

test('a post draft survives the app being closed in the background', async () => {
  await launchAppAs(await createMember(server), '/square/new');
  await fillField('Your post', postText);

  await changeAppState('background');
  await launchApp('penpalletter://square/new');

  expect(await screen.findByLabelText('Your post')).toHaveDisplayValue(postText);
});

test('"Report and block" in the bottom sheet removes the post', async () => {
  await createPostByNewMember();
  await launchAppAs(await createMember(server), '/square');

  await pressButton(/^Report this post or block/);
  await pressButton(/Ask a moderator/);
  await pressControl('radio', 'Spam or advertising');
  await pressButton('Report and block');

  await waitFor(() => expect(screen.queryAllByText(postText).length).toBe(0));
});
