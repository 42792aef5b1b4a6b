import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/smtp-mailer';
import { createEmail } from '../support/members';
import { getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';

const server = await setUpServer({ logger: pino({ level: 'silent' }) });

test.each([
  [550, 'mail_rejected'],
  [451, 'mail_unavailable'],
])('SMTP status %i for the recipient gives %s', async (responseCode, expectedOutcome) => {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) =>
      done(Object.assign(new Error('refused'), { responseCode })),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  server.services.mailer = createSmtpMailer({
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    from: 'post@example.com',
  });

  expect(await getOutcome(server.call('requestSignIn', { email: createEmail() }))).toBe(
    expectedOutcome,
  );
});
