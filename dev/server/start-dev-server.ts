import type { AddressInfo } from 'node:net';
import { createSmtpMailer } from '@penpal/server/adapters/smtp-mailer';
import { systemClock, type Clock, type Context } from '@penpal/server/context';
import type { AppOptions } from '@penpal/server/http/app';
import { createServer } from '@penpal/server/server';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { createLoggingPushSender } from '../stand-ins/logging-push-sender';
import { premiumStandIns, registerStoreEventsRoute } from '../stand-ins/premium';
import { wordListModeration } from '../stand-ins/word-list-moderation';
import { registerHostGuard } from './host-guard';
import { startMailInbox, type MailInbox } from './mail-inbox';
import { getListenHost } from './network';

export interface DevServerOptions extends AppOptions {
  databaseUrl: string;
  /** 0 selects a free port. */
  port: number;
  logger: Logger;
  clock?: Clock;
  hasWorker?: boolean;
  /** This machine's address on the local network. Without it, the server listens on loopback only. */
  lanAddress?: string;
  /** Adds routes or data before the first request. */
  beforeListen?: (app: FastifyInstance, context: Context, inbox: MailInbox) => Promise<void>;
}

/** The real server with stand-ins handed in, plus the routes under /dev. */
export async function startDevServer(options: DevServerOptions) {
  const { lanAddress } = options;
  const publicHostname = lanAddress ?? 'localhost';
  const inbox = await startMailInbox();
  const { app, context } = await createServer({
    clock: systemClock,
    ...options,
    config: {
      publicUrl: `http://${publicHostname}:${options.port}`,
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
  registerHostGuard(app, publicHostname);
  registerStoreEventsRoute(app, context);
  app.get<{ Querystring: { to?: string | string[] } }>('/dev/mail.json', (request) =>
    // An unencoded "+" in a query string is parsed as a space.
    inbox.listMail(request.query.to?.toString().trim().replaceAll(' ', '+')),
  );
  await options.beforeListen?.(app, context, inbox);

  await app.listen({ host: getListenHost(lanAddress), port: options.port });
  const { port } = app.server.address() as AddressInfo;
  context.config.publicUrl = `http://${publicHostname}:${port}`;
  return { url: context.config.publicUrl, app, context, inbox, stop: () => app.close() };
}
