import { beforeEach, describe, expect, test } from 'vitest';
import { setLetterState } from '../../src/features/letters/set-letter-state';
import { fanOutLetterPush } from '../../src/features/push/send-letter-push';
import { listJobs, runDueJobs } from '../support/jobs';
import { connectMembers, letterFactory, sendLetter } from '../support/letters';
import { createAccount, createMember, createMembers } from '../support/members';
import { countOutcomes, getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer();
let sender, recipient, attempts, outcomesByToken;

function registerDevice(session, token, platform = 'ios') {
  return session.call('registerPushDevice', { token, platform });
}

async function registerSecondDevice(token) {
  await registerDevice(await createAccount(server, recipient.email), token, 'android');
}

/** Runs the queue for longer than every retry takes, and returns the token of each attempt. */
async function dispatchPushes() {
  attempts = [];
  for (let minuteIndex = 0; minuteIndex < 6; minuteIndex += 1) {
    server.clock.advance({ minutes: 1 });
    await runDueJobs(server);
  }
  return attempts.map(({ message }) => message.to).sort();
}

beforeEach(async () => {
  outcomesByToken = {};
  server.services.pushSender = {
    async send(message, platform) {
      attempts.push({ message, platform });
      const outcome = outcomesByToken[message.to] ?? 'sent';
      if (outcome instanceof Error) throw outcome;
      return outcome;
    },
  };
  [sender, recipient] = await createMembers(server, 2);
  await registerDevice(recipient, 'phone');
});

describe('the message', () => {
  test('a request is announced without its text or sender', async () => {
    const { connection } = await sendLetter(sender, recipient);

    await dispatchPushes();

    const body = 'Someone would like to be your pen pal.';
    const data = { connectionId: connection.id };
    expect(attempts).toEqual([
      { platform: 'ios', message: { to: 'phone', title: 'New letter', body, data } },
    ]);
  });

  test('a reply is announced without its text or sender', async () => {
    const connectionId = await connectMembers(recipient, sender);
    await sendLetter(sender, recipient);

    await dispatchPushes();

    const body = 'A letter is waiting in your mailbox.';
    expect(attempts.map(({ message }) => message)).toEqual([
      { to: 'phone', title: 'New letter', body, data: { connectionId } },
    ]);
  });

  test('a retried send is announced once', async () => {
    const letter = letterFactory.build();
    await sendLetter(sender, recipient, letter);
    await sendLetter(sender, recipient, letter);

    expect(await dispatchPushes()).toEqual(['phone']);
  });

  test('a push waits until its letter arrives', async () => {
    const id = await connectMembers(recipient, sender);
    await sender.call('choosePace', { id, pace: 'week' });
    await recipient.call('choosePace', { id, pace: 'week' });
    const { letter } = await sendLetter(sender, recipient);

    expect(await dispatchPushes()).toEqual([]);
    server.clock.set(letter.arrivesAt);
    expect(await dispatchPushes()).toEqual(['phone']);
  });
});

describe('devices', () => {
  test("each of the recipient's devices is notified, and not the sender's", async () => {
    await registerSecondDevice('tablet');
    await registerDevice(sender, 'sender-phone');
    await sendLetter(sender, recipient);

    expect(await dispatchPushes()).toEqual(['phone', 'tablet']);
  });

  test("a session's new token replaces its old one", async () => {
    await registerDevice(recipient, 'renewed');
    await sendLetter(sender, recipient);

    expect(await dispatchPushes()).toEqual(['renewed']);
  });

  test('a token that another member registers leaves its first owner', async () => {
    const newOwner = await createMember(server);
    await registerDevice(newOwner, 'phone');
    await sendLetter(sender, recipient);
    const { connection } = await sendLetter(sender, newOwner);

    await dispatchPushes();

    expect(attempts.map(({ message }) => message.data.connectionId)).toEqual([connection.id]);
  });

  test('concurrent registrations of one session all succeed', async () => {
    const calls = ['a', 'a', 'b', 'b', 'c'].map((token) => registerDevice(recipient, token));

    expect(await countOutcomes(calls)).toEqual({ ok: 5 });
  });

  test('an Expo push token is refused', async () => {
    const call = registerDevice(recipient, 'ExponentPushToken[abc]');

    expect(await getOutcome(call)).toBe('invalid_input');
  });
});

describe('the check at dispatch', () => {
  test.each([
    ['the recipient signs out', () => recipient.call('signOut')],
    ['the recipient turns notifications off', () => recipient.call('unregisterPushDevice')],
    ['the recipient deletes the account', () => recipient.call('deleteAccount')],
    ["the recipient's session expires", () => server.clock.advance({ days: 366 })],
    ['the recipient blocks', () => recipient.call('blockMember', { memberId: sender.id })],
    ['the sender blocks', () => sender.call('blockMember', { memberId: recipient.id })],
    [
      'the sender withdraws',
      (letter) => sender.call('withdrawRequest', { id: letter.connectionId }),
    ],
    ['the letter is hidden', (letter) => setLetterState(server.db, letter.id, 'hidden')],
    ['the letter is opened', (letter) => recipient.call('openLetter', { id: letter.id })],
  ])('nothing is sent after %s', async (_name, changeState) => {
    const { letter } = await sendLetter(sender, recipient);

    await changeState(letter);

    expect(await dispatchPushes()).toEqual([]);
  });
});

describe('failures', () => {
  test('a failing device gets three attempts, and a working one a single push', async () => {
    await registerSecondDevice('tablet');
    outcomesByToken.tablet = new Error('HTTP 503');
    await sendLetter(sender, recipient);

    expect(await dispatchPushes()).toEqual(['phone', 'tablet', 'tablet', 'tablet']);
  });

  test('a fan-out job that runs again after a crash sends nothing more', async () => {
    const { letter } = await sendLetter(sender, recipient);
    expect(await dispatchPushes()).toEqual(['phone']);

    await fanOutLetterPush(server.context, { letterId: letter.id });

    expect(await dispatchPushes()).toEqual([]);
  });

  test('an invalid token is cleared after one attempt', async () => {
    outcomesByToken.phone = 'invalid_token';
    await sendLetter(sender, recipient);
    expect(await dispatchPushes()).toEqual(['phone']);

    await sendLetter(await createMember(server), recipient);
    expect(await dispatchPushes()).toEqual([]);
  });
});

describe('without push settings', () => {
  beforeEach(() => {
    server.services.pushSender = undefined;
  });

  test('a letter enqueues no job', async () => {
    const earlierJobs = await listJobs(server);

    await sendLetter(sender, recipient);

    expect(await listJobs(server)).toEqual(earlierJobs);
  });

  test('a device cannot register', async () => {
    expect(await getOutcome(registerDevice(recipient, 'phone'))).toBe('feature_off');
  });
});
