// `npm run dev:server`: the dev server alone. It builds nothing, and serves the builds that exist.
import { existsSync } from 'node:fs';
import { getDevDatabaseName, prepareDevDatabase } from './database';
import { exitOnSignal } from './exit-signals';
import { resolveServerPort } from './network';
import { consoleBuildDirectory, webBuildDirectory } from './paths';
import { exitOnSetupError } from './setup-error';

async function runDevServer(): Promise<void> {
  const port = await resolveServerPort();
  const databaseUrl = await prepareDevDatabase(getDevDatabaseName());
  // Loading the server takes seconds, and a set-up error should not wait for it.
  const { startSeededServer } = await import('./start-seeded-server');
  const server = await startSeededServer({
    port,
    databaseUrl,
    webDirectory: existsSync(webBuildDirectory) ? webBuildDirectory : undefined,
    consoleDirectory: existsSync(consoleBuildDirectory) ? consoleBuildDirectory : undefined,
  });
  exitOnSignal(server.stop);
  console.log(`The dev server is running. Mail and sample members: ${server.url}/dev`);
}

await runDevServer().catch(exitOnSetupError);
