import { describe, expect, test } from 'vitest';
import { sendLetter } from '../../apps/server/test/support/letters';
import { createMember } from '../../apps/server/test/support/members';
import { setUpServer } from '../../apps/server/test/support/set-up-server';
import { getSampleMember } from '../samples/members';
import { getSampleEmail, getSampleViewer } from '../samples/sample-member';
import { seedSamples } from '../samples/seed-samples';
import { registerDevPage } from '../server/page/routes';

const server = await setUpServer({
  async beforeListen(app, context, inbox) {
    await seedSamples(context);
    registerDevPage(app, context, inbox);
  },
});

async function postJson(url, body) {
  return (await server.app.inject({ method: 'POST', url, body })).json();
}

async function getActivityHtml() {
  return (await server.app.inject('/dev/activity')).body;
}

function answerLetter(letter) {
  return postJson('/dev/answers', { letterId: letter.id });
}

async function writeToSample(handle, memberFields = {}) {
  const member = await createMember(server, memberFields);
  const sample = await getSampleViewer(server.context, handle);
  const { letter } = await sendLetter(member, sample);
  const readThread = () => member.call('readThread', { id: letter.connectionId });
  return { member, sample, letter, readThread };
}

describe('answering as a sample member', () => {
  test('accepts the request and replies in their own words and style', async () => {
    const { letter, readThread } = await writeToSample('kenji');

    await answerLetter(letter);

    const { connection, items } = await readThread();
    expect(connection.state).toBe('accepted');
    expect(items[0]).toMatchObject({
      isUnread: true,
      stationeryId: 'washi',
      body: expect.stringContaining(getSampleMember('kenji').reply),
    });
  });

  test('sends a different text the second time', async () => {
    const { member, sample, letter, readThread } = await writeToSample('lucien');
    await answerLetter(letter);
    const { letter: secondLetter } = await sendLetter(member, sample);

    await answerLetter(secondLetter);

    const answers = (await readThread()).items.filter((item) => !item.isMine);
    expect(new Set(answers.map((answer) => answer.body)).size).toBe(2);
  });

  test('sends one letter for a double click', async () => {
    const { letter, readThread } = await writeToSample('femke');

    await Promise.all([answerLetter(letter), answerLetter(letter)]);

    expect((await readThread()).items).toHaveLength(2);
  });

  test('explains that a withdrawn request is no longer waiting', async () => {
    const { member, letter } = await writeToSample('zofia');
    await member.call('withdrawRequest', { id: letter.connectionId });

    expect((await answerLetter(letter)).message).toMatch(/no longer waiting/);
  });
});

describe('the page', () => {
  test('lists a letter until it is answered', async () => {
    const { letter } = await writeToSample('pilar');
    expect(await getActivityHtml()).toContain(letter.id);

    await answerLetter(letter);

    expect(await getActivityHtml()).not.toContain(letter.id);
  });

  test("escapes a member's text", async () => {
    await writeToSample('aino', { displayName: '<b>Ada</b>' });

    expect(await getActivityHtml()).toContain('&lt;b&gt;Ada&lt;/b&gt;');
  });

  test('shows the code from a sign-in mail', async () => {
    await server.call('requestSignIn', { email: 'ada@example.com' });

    expect(await getActivityHtml()).toContain(server.inbox.listMail('ada@example.com')[0].code);
  });

  test('issues a working sign-in link for a sample member', async () => {
    const { link } = await postJson('/dev/sign-in-links', { email: getSampleEmail('ines') });

    const token = new URL(link).hash.slice(1);
    const { accessToken } = await server.call('signInWithLink', { token });

    const { member } = await server.call('getMe', {}, accessToken);
    expect(member.displayName).toBe('Inês (sample)');
  });
});

test('mail.json finds an address with capitals and an unencoded plus sign', async () => {
  await server.call('requestSignIn', { email: 'ada+test@example.com' });

  const response = await server.app.inject('/dev/mail.json?to=Ada+test@example.com');

  expect(response.json()).toMatchObject([{ code: expect.stringMatching(/^\d{6}$/) }]);
});

describe('guards', () => {
  test('the server listens on loopback', () => {
    expect(server.app.addresses()).toMatchObject([{ address: '127.0.0.1' }]);
  });

  test.each(['/dev', '/dev/mail.json', '/api/v1/me'])(
    '%s refuses another host name',
    async (url) => {
      const response = await server.app.inject({ url, headers: { host: 'rebound.example' } });

      expect(response.statusCode).toBe(403);
    },
  );

  test('an action refuses the plain-text body that a cross-origin form can send', async () => {
    const response = await server.app.inject({
      method: 'POST',
      url: '/dev/sign-in-links',
      headers: { 'content-type': 'text/plain' },
      body: JSON.stringify({ email: getSampleEmail('ines') }),
    });

    expect(response.statusCode).toBe(400);
  });
});
