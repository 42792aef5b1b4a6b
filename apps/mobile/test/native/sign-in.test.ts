import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { cacheStorage } from '../../src/api/cache-storage';
import { launchApp, launchAppAs } from './support/launch-app';
import { device } from './support/native-modules';
import { fillField, findHeading, openLink, pressButton, pressControl } from './support/steps';

const { server, createEmail, createMember } = backend;

async function requestSignInMail(email) {
  await launchApp();
  await fillField('Email address', email);
  await pressButton('Continue with email');
  await findHeading('Check your email');
}

function getMailedLink(email) {
  return /http\S+/.exec(server.inbox.listMail(email)[0].text)[0];
}

async function signInWithCode(email) {
  await requestSignInMail(email);
  await fillField('Six-digit code', server.inbox.listMail(email)[0].code);
  await pressButton('Sign in');
}

test('a new adult signs up and reaches the picks', async () => {
  await signInWithCode(createEmail());

  await fillField('Day', '9');
  await pressButton(/^Month/);
  await pressControl('radio', 'March');
  await fillField('Year', '1980');
  await pressButton('Continue');
  await pressButton("Yes, that's right");

  await fillField('Name', 'Ada');
  await pressButton(/^Country/);
  await fillField('Search', 'portu');
  await pressControl('radio', 'Portugal');
  await pressButton(/^Interests/);
  await pressControl('checkbox', 'Hiking');
  await pressButton('Done');
  await pressControl('checkbox', /I agree/);
  await pressButton(/^Save/);

  expect(await findHeading("Today's picks")).toBeVisible();
});

test('a mailed link signs in the running app that asked for it', async () => {
  const { email } = await createMember(server);
  await requestSignInMail(email);

  await openLink(getMailedLink(email));

  expect(await findHeading("Today's picks")).toBeVisible();
});

test('a mailed link signs in from a cold start', async () => {
  const { email } = await createMember(server);
  await requestSignInMail(email);

  await launchApp(getMailedLink(email));

  expect(await findHeading("Today's picks")).toBeVisible();
});

test("another device's link names its address and waits for a tap", async () => {
  const { email } = await createMember(server);
  await server.call('requestSignIn', { email });

  await launchApp(getMailedLink(email));
  expect(await screen.findByText(email)).toBeVisible();
  expect(device.keychain.size).toBe(0);

  await pressButton('Sign in');
  expect(await findHeading("Today's picks")).toBeVisible();
});

test('the refresh token is kept only in the secure store', async () => {
  await signInWithCode((await createMember(server)).email);
  await findHeading("Today's picks");

  const [refreshToken] = device.keychain.values();
  const plainItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plainItems)).not.toContain(refreshToken);
  expect(await server.call('refreshSession', { refreshToken })).toHaveProperty('accessToken');
});

test('sign-out removes the refresh token and the cache file', async () => {
  await launchAppAs(await createMember(server), '/settings');
  await waitFor(async () => expect(await cacheStorage.getItem('query-cache')).toBeDefined());

  await pressButton('Sign out');
  await findHeading('Sign out?');
  await pressButton('Sign out');

  await findHeading('Pen Pal Letter');
  expect(device.keychain.size).toBe(0);
  expect(await cacheStorage.getItem('query-cache')).toBeUndefined();
});
