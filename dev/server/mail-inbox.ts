import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  code: string | null;
  link: string | null;
  receivedAt: string;
}

export type MailInbox = Awaited<ReturnType<typeof startMailInbox>>;

const maxMailCount = 1000;

/** A real SMTP server on loopback that keeps the latest mail in memory. */
export async function startMailInbox() {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        mails.unshift({
          to: session.envelope.rcptTo[0]?.address ?? '',
          subject,
          text,
          code: /(?<=\s)\d{6}\b/.exec(text)?.[0] ?? null,
          link: /https?:\/\/\S+/.exec(text)?.[0] ?? null,
          receivedAt: new Date().toISOString(),
        });
        mails.splice(maxMailCount);
        done();
      }, done);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    /** Newest first. */
    listMail: (address?: string) =>
      mails.filter((mail) => !address || mail.to === address.trim().toLowerCase()),
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}
