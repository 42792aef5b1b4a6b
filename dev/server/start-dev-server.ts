import type { AddressInfo } from 'node:net';
import { createSmtpMailer } from '@penpal/server/adapters/smtp-mailer';
import { systemClock, type Clock } from '@penpal/server/context';
import type { AppOptions } from '@penpal/server/http/app';
import { createServer } from '@penpal/server/server';
import type { Logger } from 'pino';
import { createLoggingPushSender } from '../stand-ins/logging-push-sender';
import { premiumStandIns, registerStoreEventsRoute } from '../stand-ins/premium';
import { wordListModeration } from '../stand-ins/word-list-moderation';
import { startMailInbox } from './mail-inbox';

export interface DevServerOptions extends AppOptions {
  databaseUrl: string;
  /** 0 selects a free port. */
  port: number;
  logger: Logger;
  clock?: Clock;
}

/** The real server with stand-ins handed in, plus the routes under /dev. */
export async function startDevServer(options: DevServerOptions) {
  const inbox = await startMailInbox();
  const { app, context } = await createServer({
    clock: systemClock,
    ...options,
    config: {
      publicUrl: `http://localhost:${options.port}`,
      secret: 'not-a-secret-for-development-only',
      operatorName: 'Pen Pal Letter (development)',
      contactEmail: 'hello@pen-pal-letter.example',
    },
    services: {
      mailer: createSmtpMailer({ smtpUrl: inbox.smtpUrl, from: 'post@pen-pal-letter.example' }),
      moderationEngine: wordListModeration,
      pushSender: createLoggingPushSender(options.logger),
      ...premiumStandIns,
    },
  });
  app.addHook('onClose', inbox.stop);
  registerStoreEventsRoute(app, context);
  app.get<{ Querystring: { to?: string } }>('/dev/mail.json', (request) =>
    inbox.listMail(request.query.to),
  );

  await app.listen({ host: '127.0.0.1', port: options.port });
  const { port } = app.server.address() as AddressInfo;
  context.config.publicUrl = `http://localhost:${port}`;
  return { url: context.config.publicUrl, context, inbox, stop: () => app.close() };
}
