import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { launchAppAs } from './support/launch-app';
import {
  createNotification,
  deliverNotification,
  device,
  issuePushToken,
  tapNotification,
} from './support/native-modules';
import {
  changeAppState,
  findHeading,
  pressButton,
  pressControl,
  writeAndSend,
} from './support/steps';

const { server, createMember, createPenPals, createRequest, sendLetter } = backend;

function listDevices(member) {
  return server.db
    .selectFrom('pushDevices')
    .innerJoin('sessions', 'sessions.id', 'pushDevices.sessionId')
    .select(['token', 'platform'])
    .where('accountId', '=', member.accountId)
    .execute();
}

function expectRegisteredTokens(member, tokens) {
  const expectedDevices = tokens.map((token) => ({ token, platform: Platform.OS }));
  return waitFor(async () => expect(await listDevices(member)).toEqual(expectedDevices));
}

async function launchInThread() {
  const { recipient, connectionId } = await createPenPals(server);
  await launchAppAs(recipient, `/letters/${connectionId}`);
  return recipient;
}

async function sendReply() {
  await pressButton('Reply');
  await writeAndSend();
}

async function launchWithPermission() {
  const member = await createMember(server);
  device.permission = { granted: true, canAskAgain: true };
  await launchAppAs(member, '/settings');
  await expectRegisteredTokens(member, [device.pushToken]);
  return member;
}

describe('the permission', () => {
  test('is asked for after the first letter, and registers the device', async () => {
    const member = await launchInThread();
    await pressButton('Reply');
    await screen.findByLabelText('Your letter');
    expect(device.permissionPromptCount).toBe(0);

    await writeAndSend();

    await expectRegisteredTokens(member, [device.pushToken]);
    expect(device.permissionPromptCount).toBe(1);
  });

  test('is not asked for again after a refusal', async () => {
    device.allowsNotifications = false;
    const member = await launchInThread();

    await sendReply();
    await sendReply();

    await screen.findByRole('button', { name: 'Reply' });
    expect(device.permissionPromptCount).toBe(1);
    expect(await listDevices(member)).toEqual([]);
  });

  test('is not asked for when the server has no push', async () => {
    server.services.pushSender = undefined;
    await launchInThread();

    await sendReply();

    await screen.findByRole('button', { name: 'Reply' });
    expect(device.permissionPromptCount).toBe(0);
  });

  test("being withdrawn in the phone's settings unregisters the device", async () => {
    const member = await launchWithPermission();

    await changeAppState('background');
    device.permission = { granted: false, canAskAgain: false };
    await changeAppState('active');

    await expectRegisteredTokens(member, []);
  });
});

describe('the Settings switch', () => {
  test('unregisters the device, and registers it again', async () => {
    const member = await launchWithPermission();

    await pressControl('switch', /Notifications/);
    await expectRegisteredTokens(member, []);

    await pressControl('switch', /Notifications/);
    await expectRegisteredTokens(member, [device.pushToken]);
  });

  test("opens the phone's settings when the permission is blocked", async () => {
    device.permission = { granted: false, canAskAgain: false };
    await launchAppAs(await createMember(server), '/settings');

    await pressControl('switch', /Turned off in your phone's settings/);

    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
  });
});

test('a renewed token replaces the registered one', async () => {
  const member = await launchWithPermission();

  await act(async () => issuePushToken('renewed-token'));

  await expectRegisteredTokens(member, ['renewed-token']);
});

test('a push in the foreground updates the Mailbox badge', async () => {
  const member = await launchWithPermission();
  const { connection } = await sendLetter(await createMember(server), member);

  await act(async () => deliverNotification(createNotification({ connectionId: connection.id })));

  expect(await screen.findByRole('tab', { name: 'Mailbox, 1 new' })).toBeVisible();
});

describe('a tap', () => {
  let recipient, senderName, notification;

  beforeEach(async () => {
    const request = await createRequest(server);
    recipient = request.recipient;
    senderName = request.requester.displayName;
    notification = createNotification({ connectionId: request.connectionId });
  });

  test('opens the thread in the running app', async () => {
    await launchAppAs(recipient);
    await findHeading("Today's picks");

    await act(async () => tapNotification(notification));

    expect(await screen.findByRole('button', { name: /Accept/ })).toBeVisible();
  });

  test('opens the thread from a cold start', async () => {
    tapNotification(notification);

    await launchAppAs(recipient);

    expect(await screen.findByRole('button', { name: /Accept/ })).toBeVisible();
  });

  test('that is reported twice opens the thread once', async () => {
    tapNotification(notification);
    await launchAppAs(recipient);
    await findHeading(senderName);
    await pressButton('Back');

    await act(async () => tapNotification(notification));

    expect(screen.getByRole('tab', { name: 'Picks' })).toBeVisible();
  });

  test('without a valid connection id opens nothing', async () => {
    await launchAppAs(recipient);
    await findHeading("Today's picks");

    await act(async () => tapNotification(createNotification({ connectionId: '../settings' })));

    expect(screen.getByRole('heading', { name: "Today's picks" })).toBeVisible();
  });

  test("hides the previous screen's open sheet", async () => {
    await launchAppAs(recipient, '/settings');
    await pressButton('Sign out');
    await findHeading('Sign out?');

    await act(async () => tapNotification(notification));

    await findHeading(senderName);
    expect(screen.queryByText('Sign out?')).toBeNull();
  });
});
