import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp } from '../support/launch-app';
import { device } from '../support/native-modules';
import { fillField, findHeading, pressButton } from '../support/steps';

const { server, apple, createEmail, createMember } = backend;

async function pressAppleButton() {
  fireEvent(await screen.findByLabelText('Continue with Apple'), 'buttonPress');
}

function completeAppleSheet(claims = {}) {
  device.showAppleSheet.mockImplementation(async ({ nonce }) => ({
    user: 'apple-user',
    ...(await apple.createCredential({ nonce, ...claims })),
  }));
}

function failAppleSheet(code) {
  device.showAppleSheet.mockRejectedValue(Object.assign(new Error(code), { code }));
}

test('a new Apple ID goes to the age gate', async () => {
  completeAppleSheet();
  await launchApp();

  await pressAppleButton();

  expect(await findHeading('When were you born?')).toBeVisible();
});

test("an Apple ID with a member's verified address opens that account", async () => {
  completeAppleSheet({ email: (await createMember(server)).email, email_verified: 'true' });
  await launchApp();

  await pressAppleButton();

  expect(await findHeading("Today's picks")).toBeVisible();
});

test('a cancelled sheet shows no error', async () => {
  failAppleSheet('ERR_REQUEST_CANCELED');
  await launchApp();

  await pressAppleButton();

  await waitFor(() => expect(device.showAppleSheet).toHaveBeenCalled());
  await waitFor(() => expect(screen.queryByLabelText('Signing in')).toBeNull());
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failed sheet shows an error', async () => {
  failAppleSheet('ERR_REQUEST_UNKNOWN');
  await launchApp();

  await pressAppleButton();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Please try again/);
});

test('a credential that the server refuses shows an error', async () => {
  completeAppleSheet({ nonce: 'another-nonce' });
  await launchApp();

  await pressAppleButton();

  expect(await screen.findByRole('alert')).toHaveTextContent(/Apple couldn't confirm/);
});

test('a duplicate press event opens one sheet', async () => {
  completeAppleSheet();
  await launchApp();
  const button = await screen.findByLabelText('Continue with Apple');

  fireEvent(button, 'buttonPress');
  fireEvent(button, 'buttonPress');

  await findHeading('When were you born?');
  expect(device.showAppleSheet).toHaveBeenCalledTimes(1);
});

test('the button is absent when the server does not offer Apple sign-in', async () => {
  server.services.appleIdentity = undefined;
  await launchApp();

  // A round trip to the server, by the end of which its service info has loaded.
  await fillField('Email address', createEmail());
  await pressButton('Continue with email');
  await pressButton('Use another address');

  expect(screen.queryByLabelText('Continue with Apple')).toBeNull();
});
