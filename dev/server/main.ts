// `npm run dev:server`: the dev server alone. It builds nothing, and serves the builds that exist.
import { existsSync } from 'node:fs';
import { getDevDatabaseName, prepareDevDatabase } from './database';
import { exitOnSignal } from './exit-signals';
import { resolveServerPort } from './network';
import { consoleBuildDirectory, webBuildDirectory } from './paths';
import { exitOnSetupError } from './setup-error';
import { startSeededServer } from './start-seeded-server';

async function runDevServer(): Promise<void> {
  const server = await startSeededServer({
    port: await resolveServerPort(),
    databaseUrl: await prepareDevDatabase(getDevDatabaseName()),
    webDirectory: existsSync(webBuildDirectory) ? webBuildDirectory : undefined,
    consoleDirectory: existsSync(consoleBuildDirectory) ? consoleBuildDirectory : undefined,
  });
  exitOnSignal(server.stop);
  console.log(`The dev server is running. Mail and sample members: ${server.url}/dev`);
}

await runDevServer().catch(exitOnSetupError);
