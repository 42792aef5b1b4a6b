import { randomUUID } from 'node:crypto';
import { resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { execaNode } from 'execa';
import { startOpenAiDouble } from '../../apps/server/test/support/openai-double';
import { createDatabase, dropDatabase } from '../../dev/server/database';
import { startMailInbox } from '../../dev/server/mail-inbox';

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;

interface LogEntry {
  msg: string;
  url: string;
  metricsUrl: string;
}

/** Runs what `npm start` runs, with no settings but `environment`: it sees no .env file. */
export function runCompiledServer(environment: Record<string, string>) {
  return execaNode('main.js', {
    cwd: resolve('apps/server/dist'),
    env: environment,
    extendEnv: false,
    nodeOptions: [],
    ipc: false,
    reject: false,
    forceKillAfterDelay: 30_000,
  });
}

/** The compiled server on an empty database, with a local SMTP server and moderation server. */
export async function startProductionServer() {
  const databaseName = `pen_pal_letter_test_${randomUUID().slice(0, 8)}`;
  const inbox = await startMailInbox();
  const moderation = await startOpenAiDouble();
  const environment = {
    DATABASE_URL: await createDatabase(databaseName),
    SECRET: randomUUID(),
    PUBLIC_URL: 'http://localhost',
    OPERATOR_NAME: 'Example Letters Ltd',
    CONTACT_EMAIL: 'hello@example.org',
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'post@example.org',
    MODERATION_URL: moderation.settings.baseUrl,
    MODERATION_API_KEY: moderation.settings.apiKey,
    MODERATION_MODEL: moderation.settings.model,
    MODERATION_PROVIDER_NAME: moderation.settings.providerName,
    HOST: '127.0.0.1',
    PORT: '0',
    METRICS_PORT: '0',
  };
  const subprocess = runCompiledServer(environment);

  async function stop(): Promise<void> {
    subprocess.kill('SIGKILL');
    await subprocess;
    await Promise.all([inbox.stop(), moderation.stop(), dropDatabase(databaseName)]);
  }

  const logMessages: string[] = [];
  const { url, metricsUrl } = await new Promise<LogEntry>((resolveStart, rejectStart) => {
    createInterface(subprocess.stdout).on('line', (line) => {
      const entry = JSON.parse(line) as LogEntry;
      logMessages.push(entry.msg);
      if (entry.msg === 'server started') resolveStart(entry);
    });
    void subprocess.then(({ message }) =>
      rejectStart(new Error(`The server exited. Has \`npm run build\` run? ${message}`)),
    );
  }).catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return { url, metricsUrl, environment, inbox, moderation, logMessages, subprocess, stop };
}
