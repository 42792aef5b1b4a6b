import { screen } from '@testing-library/react-native';
import { createPlatformServices } from '../../../src/adapters/platform-services';
import { launchAppAs } from '../support/launch-app';
import {
  fillField,
  findHeading,
  letterText,
  pressAndroidBack,
  pressButton,
} from '../support/steps';

const { server, createMember, createPenPals } = backend;

test('Android offers no Apple sign-in', () => {
  expect(createPlatformServices().appleSignIn).toBeUndefined();
});

describe('the back button', () => {
  async function openComposer() {
    const { recipient, connectionId } = await createPenPals(server);
    await launchAppAs(recipient, `/letters/${connectionId}`);
    await pressButton('Reply');
  }

  test('closes a sheet and stays on its screen', async () => {
    await openComposer();
    await fillField('Your letter', letterText);
    await pressButton('Discard');
    await findHeading('Discard this draft?');

    await pressAndroidBack();

    expect(screen.queryByText('Discard this draft?')).toBeNull();
    expect(screen.getByLabelText('Your letter')).toBeVisible();
  });

  test('leaves the composer and keeps the draft', async () => {
    await openComposer();
    await fillField('Your letter', letterText);

    await pressAndroidBack();
    await pressButton(/Reply|draft/);

    expect(await screen.findByLabelText('Your letter')).toHaveDisplayValue(letterText);
  });

  test('asks before it drops changes to the profile', async () => {
    await launchAppAs(await createMember(server), '/settings');
    await pressButton(/Edit profile/);
    await fillField('Name', 'Another name');

    await pressAndroidBack();

    expect(await findHeading('Leave without saving?')).toBeOnTheScreen();
  });
});
