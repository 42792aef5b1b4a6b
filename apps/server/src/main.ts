import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import pg from 'pg';
import { pino, type Logger } from 'pino';
import { createAppStoreVerifier } from './adapters/app-store-verifier';
import { createAppleIdentity } from './adapters/apple-identity';
import { createOpenAiModerationEngine } from './adapters/openai-moderation-engine';
import { createOpenAiTopicEngine } from './adapters/openai-topic-engine';
import { createPlatformPushSender } from './adapters/platform-push-sender';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { systemClock } from './context';
import { devMarkerTable, hasTable } from './db/dev-marker';
import { createMetricsServer } from './http/metrics';
import { createServer } from './server';
import type { Services } from './services';
import { loadEnvironment, StartUpError } from './settings/environment';
import { readSettings, type Settings } from './settings/read-settings';

const statementTimeoutMs = 5000;
// Under the 30 seconds that most process managers wait before SIGKILL.
const shutdownTimeoutMs = 25_000;

function createServices(settings: Settings): Services {
  const { ideas, appleSignIn, appStore, apns, fcm } = settings;
  return {
    mailer: createSmtpMailer(settings.mail),
    moderationEngine: createOpenAiModerationEngine(settings.moderation),
    topicEngine: ideas && createOpenAiTopicEngine(ideas),
    appleIdentity: appleSignIn && createAppleIdentity(appleSignIn),
    storeVerifier: appStore && createAppStoreVerifier(appStore),
    pushSender: createPlatformPushSender({ apns, fcm }),
  };
}

function logDisabledFeatures(logger: Logger, settings: Settings): void {
  const settingsByFeature = {
    Ideas: settings.ideas,
    'Sign in with Apple': settings.appleSignIn,
    'Buying Premium': settings.appStore,
    'Push to iOS': settings.apns,
    'Push to Android': settings.fcm,
    'The metrics port': settings.metricsPort,
  };
  for (const [feature, featureSettings] of Object.entries(settingsByFeature)) {
    if (featureSettings === undefined) logger.info(`${feature} is off: it has no settings`);
  }
}

async function assertProductionDatabase(connectionString: string): Promise<void> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  const isDevDatabase = await hasTable(pool, devMarkerTable).catch(
    (error: NodeJS.ErrnoException) => {
      throw new StartUpError(
        `Cannot open the database at DATABASE_URL: ${error.message || error.code}`,
      );
    },
  );
  await pool.end();
  if (isDevDatabase) {
    throw new StartUpError(
      'DATABASE_URL names a dev database, where anyone could sign in. Use another database.',
    );
  }
}

/** Under the C locale, pg_trgm ignores non-ASCII letters, so pasted openers would go unnoticed. */
async function assertUnicodeLocale(pool: pg.Pool): Promise<void> {
  const { rowCount } = await pool.query(`select where show_trgm('я') <> '{}'`);
  if (rowCount === 0) {
    throw new StartUpError(
      'The database at DATABASE_URL needs a UTF-8 locale. Create it again with one, such as C.UTF-8.',
    );
  }
}

/** Lets requests and jobs in progress finish before the process exits. */
function shutDownOnSignals(app: FastifyInstance): void {
  let isShuttingDown = false;
  async function shutDown() {
    // Under npm, Ctrl-C arrives twice.
    if (isShuttingDown) return;
    isShuttingDown = true;
    app.log.info('shutting down');
    setTimeout(() => {
      app.log.error('shutdown timed out');
      process.exit(1);
    }, shutdownTimeoutMs);
    await app.close();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void shutDown());
}

async function listenOnPort(app: FastifyInstance, host: string, port: number): Promise<string> {
  return app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.syscall
      ? new StartUpError(`Cannot listen on ${host}:${port}: ${error.code}`)
      : error;
  });
}

async function startServer(): Promise<void> {
  const settings = readSettings(loadEnvironment());
  const { databaseUrl, poolSize, config, trustedProxies, appLinks } = settings;
  await assertProductionDatabase(databaseUrl);

  const { app, context } = await createServer({
    databaseUrl,
    poolSize,
    statementTimeoutMs,
    config,
    trustedProxies,
    appLinks,
    services: createServices(settings),
    clock: systemClock,
    logger: pino({ level: settings.logLevel }),
    hasWorker: true,
    webDirectory: fileURLToPath(new URL('../../mobile/dist', import.meta.url)),
    consoleDirectory: fileURLToPath(new URL('../../console/dist', import.meta.url)),
  });
  await assertUnicodeLocale(context.pool);
  const { logger } = context;
  // Node's own report would print the error's message and fields, which the logger leaves out.
  process.on('uncaughtException', (error) => {
    logger.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });
  shutDownOnSignals(app);
  logDisabledFeatures(logger, settings);

  const metricsUrl =
    settings.metricsPort === undefined
      ? undefined
      : await listenOnPort(
          createMetricsServer(app, context),
          settings.metricsHost,
          settings.metricsPort,
        );
  const url = await listenOnPort(app, settings.host, settings.port);
  logger.info({ url, metricsUrl }, 'server started');
}

await startServer().catch((error: unknown) => {
  console.error(error instanceof StartUpError ? error.message : error);
  process.exit(1);
});
