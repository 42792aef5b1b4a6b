import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';
import { cacheStorage } from '../../src/api/cache-storage';
import { launchApp, launchAppAs } from './support/launch-app';
import { device } from './support/native-modules';
import {
  changeAppState,
  fillField,
  findHeading,
  letterText,
  pressButton,
  pressControl,
  writeAndSend,
} from './support/steps';

const { server, createMember, createPenPals, createRequest, listConnectionIds } = backend;

describe('letters', () => {
  test('a pick leads to a profile and a sent request', async () => {
    const ada = await createMember(server, { interests: ['board-games'] });
    const ben = await createMember(server, { interests: ['board-games'], displayName: 'Ben' });
    await launchAppAs(ada);

    await pressControl('link', /Ben/);
    await pressButton('Write a letter');
    await writeAndSend();

    expect(await listConnectionIds(ben, 'requests')).toHaveLength(1);
  });

  test('a request is accepted in the mailbox and read in its thread', async () => {
    const { requester, recipient, letter } = await createRequest(server);
    await launchAppAs(recipient);

    await pressControl('tab', 'Mailbox, 1 new');
    await pressControl('tab', 'Requests, 1 new');
    await pressButton('Accept');
    await screen.findByText(/are now pen pals/);
    await pressControl('tab', /Pen pals/);
    await pressControl('link', new RegExp(requester.displayName));
    await pressButton(`Open the letter from ${requester.displayName}`);

    expect(await screen.findByText(letter.body)).toBeVisible();
  });

  test('a draft is saved when the app goes to the background', async () => {
    const { requester, recipient } = await createPenPals(server);
    await launchAppAs(recipient, `/write/${requester.id}`);
    await fillField('Your letter', letterText);

    await changeAppState('background');
    expect(screen.getByText(/^Saved( here)?$/)).toBeVisible();

    await changeAppState('active');
    await launchApp(`penpalletter://write/${requester.id}`);
    expect(await screen.findByLabelText('Your letter')).toHaveDisplayValue(letterText);
  });

  test('the mailbox opens from the cache file after a restart without a network', async () => {
    const { requester, recipient } = await createPenPals(server);
    await launchAppAs(recipient, '/mailbox');
    await waitFor(async () =>
      expect(await cacheStorage.getItem('query-cache')).toContain(requester.displayName),
    );

    device.hasNetwork = false;
    await launchApp('penpalletter://mailbox');

    expect(await screen.findByText(/You're offline/)).toBeVisible();
    expect(await screen.findByText(requester.displayName)).toBeVisible();
  });

  test('the caret stays clear of a footer that large text has made tall', async () => {
    const { requester, recipient } = await createPenPals(server);
    await launchAppAs(recipient, `/write/${requester.id}`);
    const footerControl = await screen.findByRole('button', { name: 'Stationery' });

    fireEvent(footerControl, 'layout', { nativeEvent: { layout: { height: 260 } } });

    const [scrollView] = screen.root.findAll((node) => 'bottomOffset' in node.props);
    expect(scrollView.props.bottomOffset).toBeGreaterThan(260);
  });
});

test('a new post appears in the Square', async () => {
  await launchAppAs(await createMember(server));

  await pressControl('tab', 'Square');
  await pressButton('New post');
  await fillField('Your post', 'The plum tree flowered overnight.');
  await pressButton('Post');

  expect(await screen.findByText('The plum tree flowered overnight.')).toBeVisible();
});

test('a screen reader cannot reach the screen behind a sheet', async () => {
  await launchAppAs(await createMember(server), '/settings');

  await pressButton('Sign out');
  await findHeading('Sign out?');
  expect(screen.queryByRole('heading', { name: 'Settings' })).toBeNull();

  await pressButton('Cancel');
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

describe('the photo picker', () => {
  function failPicker(code) {
    ImageCropPicker.openPicker.mockRejectedValue(Object.assign(new Error(code), { code }));
  }

  test('uploads the cropped file', async () => {
    const file = new File(Paths.cache, 'cropped.jpg');
    file.write(await backend.createJpeg());
    const path = Platform.OS === 'ios' ? file.uri.replace('file://', '') : file.uri;
    ImageCropPicker.openPicker.mockResolvedValue({ path });
    const member = await createMember(server);
    await launchAppAs(member, '/settings/profile');

    await pressButton('Add a photo');
    await screen.findByRole('button', { name: 'Remove photo' });
    await pressButton(/^Save/);

    await findHeading("Today's picks");
    expect((await member.call('getMe')).member.photoUrl).toEqual(expect.any(String));
  });

  test('shows no error when it is cancelled', async () => {
    failPicker('E_PICKER_CANCELLED');
    await launchAppAs(await createMember(server), '/settings/profile');

    await pressButton('Add a photo');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('says how to allow access when it is refused', async () => {
    failPicker('E_NO_LIBRARY_PERMISSION');
    await launchAppAs(await createMember(server), '/settings/profile');

    await pressButton('Add a photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/Allow access to photos/);
  });
});
