import { once } from 'node:events';
import { pino } from 'pino';
import { SMTPServer } from 'smtp-server';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer';
import { sendLetter } from '../support/letters';
import { createEmail, createMembers } from '../support/members';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

let logText = '';
const logger = pino({ level: 'trace' }, { write: (line) => (logText += line) });
const server = await setUpServer({ logger });
const { pool } = server.context;
const body = 'Confidential: I have never told anybody this.\n    at night (confidential.ts:1:1)';

beforeEach(() => {
  logText = '';
});

test('a PostgreSQL error is logged without the row that it quotes', async () => {
  const [sender, recipient] = await createMembers(server, 2);
  await pool.query('alter table letters add constraint always_fails check (false)');
  onTestFinished(() => pool.query('alter table letters drop constraint always_fails'));

  await expect(sendLetter(sender, recipient, { body })).rejects.toThrow('500');

  expect(JSON.parse(logText)).toMatchObject({
    route: '/api/v1/letters/:id',
    err: { code: '23514', constraint: 'always_fails' },
  });
  expect(logText).not.toMatch(/confidential|eyJ|127\.0\.0\.1/i);
});

test('an SMTP error is logged without the address that it quotes', async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(Object.assign(new Error(`<${address}> is greylisted`), { responseCode: 450 })),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void smtpServer.close());
  const smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;
  server.services.mailer = createSmtpMailer({ smtpUrl, from: 'post@example.org' });
  const email = createEmail();

  await getOutcome(server.call('requestSignIn', { email }));

  expect(JSON.parse(logText).err).toMatchObject({ code: 'EENVELOPE', responseCode: 450 });
  expect(logText).not.toContain(email);
});

test("an error's causes are logged without their messages", async () => {
  const [sender, recipient] = await createMembers(server, 2);
  server.services.moderationEngine = {
    providerName: 'Echo',
    check: (text) => Promise.reject(new Error(text, { cause: new SyntaxError(text) })),
  };

  await getOutcome(sendLetter(sender, recipient, { body }));

  expect(JSON.parse(logText).err.cause.type).toBe('SyntaxError');
  expect(logText).not.toMatch(/confidential/i);
});

test.each(['/api/v1/me', '/api/v1/unknown', '/unknown', '/%zz'])(
  'the query string of %s is not logged',
  async (path) => {
    const response = await fetch(`${server.url}${path}?query=confidential`);

    expect(response.ok).toBe(false);
    expect(logText).not.toContain('confidential');
  },
);
