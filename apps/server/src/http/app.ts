import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { registerApi } from './api';
import { registerAppLinkRoutes, type AppLinkSettings } from './app-links';
import { handleError } from './errors';
import { registerHealthChecks } from './health';
import { registerPhotoRoute } from './photos';
import { registerPublicPages } from './public-pages';
import { registerSecurityHeaders } from './security-headers';
import { registerSinglePageApp } from './single-page-app';
import { registerStyleAssetRoutes } from './style-assets';

export interface AppOptions {
  /** The built web app, if this server is to serve it. */
  webDirectory?: string;
  /** The built moderation console, if this server is to serve it. */
  consoleDirectory?: string;
  /** IP addresses or CIDR ranges of the proxies whose X-Forwarded-For header is believed. */
  trustedProxies?: string[];
  appLinks?: AppLinkSettings;
}

// Static files are compressed at build time. For other responses, fast gzip is the better trade.
const compressionOptions = {
  encodings: ['gzip' as const],
  zlibOptions: { level: 2 },
  threshold: 4096,
  globalDecompression: false,
};

/** Otherwise a keep-alive connection that is busy at shutdown stays open until its own timeout. */
function closeConnectionsOnceIdle(app: FastifyInstance): void {
  let timer: NodeJS.Timeout | undefined;
  app.addHook('preClose', (done) => {
    timer = setInterval(() => app.server.closeIdleConnections(), 100);
    done();
  });
  app.addHook('onClose', (_app, done) => {
    clearInterval(timer);
    done();
  });
}

export function createApp(context: Context, options: AppOptions): FastifyInstance {
  const { webDirectory, consoleDirectory, trustedProxies } = options;
  const logger: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
    trustProxy: trustedProxies,
    // Long enough to upload the largest photo over a slow mobile network.
    requestTimeout: 300_000,
    return503OnClosing: false,
  });
  app.setErrorHandler(handleError);
  app.register(fastifyCookie);
  closeConnectionsOnceIdle(app);

  registerHealthChecks(app, context);
  registerAppLinkRoutes(app, options.appLinks ?? {});
  registerPhotoRoute(app, context);
  app.register(async (apiScope) => {
    await apiScope.register(fastifyCompress, compressionOptions);
    await registerApi(apiScope, context);
    registerStyleAssetRoutes(apiScope);
  });
  app.register(async (pageScope) => {
    await registerSecurityHeaders(pageScope);
    registerPublicPages(pageScope, context);
    if (consoleDirectory) registerSinglePageApp(pageScope, '/console', consoleDirectory);
    if (webDirectory) registerSinglePageApp(pageScope, '', webDirectory);
  });
  return app;
}
