import { addMinutes } from 'date-fns';
import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createPlatformPushSender } from '../../src/adapters/platform-push-sender';
import { startApnsServer } from '../support/apns-server';
import { startFcmServer } from '../support/fcm-server';

const apns = await startApnsServer();
const fcm = await startFcmServer();
const alert = { title: 'New letter', body: 'A letter is waiting in your mailbox.' };
const message = { to: 'device-token', ...alert, data: { connectionId: 'connection-1' } };
let pushSender;

beforeEach(() => {
  pushSender = createPlatformPushSender({ apns: apns.settings, fcm: fcm.settings });
  for (const records of [apns.notifications, fcm.messages, fcm.accessTokens]) records.length = 0;
  apns.errorsByToken.clear();
  fcm.errorsByToken.clear();
});
afterAll(() => Promise.all([apns.stop(), fcm.stop()]));

describe('APNs', () => {
  test('sends an alert with its data where expo-notifications reads it', async () => {
    expect(await pushSender.send(message, 'ios')).toBe('sent');

    expect(apns.notifications).toEqual([
      {
        token: message.to,
        headers: expect.objectContaining({ 'apns-push-type': 'alert' }),
        payload: { aps: { alert, sound: 'default' }, body: message.data },
      },
    ]);
  });

  test('concurrent sends share one provider token', async () => {
    await Promise.all([pushSender.send(message, 'ios'), pushSender.send(message, 'ios')]);

    const [first, second] = apns.notifications;
    expect(second.headers.authorization).toBe(first.headers.authorization);
  });

  test('a stalled request does not hold up another', async () => {
    let endStall;
    apns.errorsByToken.set('stalled', new Promise((resolve) => (endStall = resolve)));
    const stalledSend = pushSender.send({ ...message, to: 'stalled' }, 'ios');

    expect(await pushSender.send(message, 'ios')).toBe('sent');

    endStall({ status: 410, reason: 'Unregistered' });
    await stalledSend;
  });

  test('renews the provider token before Apple would refuse it', async () => {
    await pushSender.send(message, 'ios');
    vi.setSystemTime(addMinutes(new Date(), 61));
    onTestFinished(() => vi.useRealTimers());

    expect(await pushSender.send(message, 'ios')).toBe('sent');
  });

  test.each([
    { status: 410, reason: 'Unregistered' },
    { status: 400, reason: 'BadDeviceToken' },
  ])('$reason means an invalid token', async (error) => {
    apns.errorsByToken.set(message.to, error);

    expect(await pushSender.send(message, 'ios')).toBe('invalid_token');
  });

  test.each([
    { status: 400, reason: 'DeviceTokenNotForTopic' },
    { status: 429, reason: 'TooManyRequests' },
    { status: 503, reason: 'ServiceUnavailable' },
  ])('$reason rejects', async (error) => {
    apns.errorsByToken.set(message.to, error);

    await expect(pushSender.send(message, 'ios')).rejects.toThrow(error.reason);
  });
});

describe('FCM', () => {
  const createFieldError = (field) => ({
    code: 400,
    details: [{ errorCode: 'INVALID_ARGUMENT' }, { fieldViolations: [{ field }] }],
  });

  test('sends a notification with its data where expo-notifications reads it', async () => {
    expect(await pushSender.send(message, 'android')).toBe('sent');

    expect(fcm.messages).toEqual([
      { token: message.to, notification: alert, data: { body: '{"connectionId":"connection-1"}' } },
    ]);
  });

  test('reuses its OAuth access token', async () => {
    await pushSender.send(message, 'android');
    await pushSender.send(message, 'android');

    expect(fcm.accessTokens).toHaveLength(1);
  });

  test.each([
    ['UNREGISTERED', { code: 404, details: [{ errorCode: 'UNREGISTERED' }] }],
    ['a malformed token', createFieldError('message.token')],
  ])('%s means an invalid token', async (_name, error) => {
    fcm.errorsByToken.set(message.to, error);

    expect(await pushSender.send(message, 'android')).toBe('invalid_token');
  });

  test.each([
    ['a malformed payload', createFieldError('message.data')],
    ['an unknown project', { code: 404 }],
    ['an outage', { code: 503, details: [{ errorCode: 'UNAVAILABLE' }] }],
  ])('%s rejects', async (_name, error) => {
    fcm.errorsByToken.set(message.to, error);

    await expect(pushSender.send(message, 'android')).rejects.toThrow(`HTTP ${error.code}`);
  });
});

test('a platform without settings rejects', async () => {
  const iosOnlySender = createPlatformPushSender({ apns: apns.settings });

  await expect(iosOnlySender.send(message, 'android')).rejects.toThrow('not configured');
});

test('there is no sender without settings', () => {
  expect(createPlatformPushSender({})).toBeUndefined();
});
