import fastifyCookie from '@fastify/cookie';
import { apiPrefix, Refusal } from '@penpal/contract';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { registerApi } from './api';
import { handleError, sendRefusal } from './errors';
import { registerPhotoRoute } from './photos';
import { registerSinglePageApp } from './single-page-app';

export interface AppOptions {
  /** The built web app, if this server is to serve it. */
  webDirectory?: string;
  /** The built moderation console, if this server is to serve it. */
  consoleDirectory?: string;
}

export function createApp(context: Context, options: AppOptions): FastifyInstance {
  const logger: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
  });
  app.setErrorHandler(handleError);
  app.register(fastifyCookie);

  app.get('/healthz', () => ({ status: 'ok' }));
  registerApi(app, context);
  app.all(`${apiPrefix}/*`, (_request, reply) => sendRefusal(reply, new Refusal('not_found')));
  registerPhotoRoute(app, context);
  if (options.consoleDirectory) registerSinglePageApp(app, '/console', options.consoleDirectory);
  if (options.webDirectory) registerSinglePageApp(app, '', options.webDirectory);
  return app;
}
