// `npm run dev`: the dev server, Metro and the console, behind one port.
import { mkdir } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { resolveMetroPort, startConsoleBuild, startMetro, waitForMetro } from './server/bundlers';
import { getDevDatabaseName, prepareDevDatabase } from './server/database';
import { exitOnSignal } from './server/exit-signals';
import { findLanAddress, getListenHost, resolveServerPort } from './server/network';
import { consoleBuildDirectory } from './server/paths';
import { exitOnSetupError, SetupError } from './server/setup-error';
import { startSeededServer } from './server/start-seeded-server';

function parseLanFlag(args: string[]): boolean {
  const unknownArgument = args.find((argument) => argument !== '--lan');
  if (unknownArgument) {
    throw new SetupError(`Unknown argument "${unknownArgument}". Usage: npm run dev [-- --lan]`);
  }
  return args.includes('--lan');
}

function printAddresses(port: number, metroPort: number, lanAddress: string | undefined): void {
  const phoneInstruction = lanAddress
    ? `http://${lanAddress}:${metroPort} in the development build.
  Anyone on this network can now sign in as any member.`
    : `http://localhost:${metroPort} in a simulator's development build.
            For a real phone: npm run dev -- --lan`;
  console.log(`
Pen Pal Letter is running. Ctrl-C stops it.

  App       http://localhost:${port}
  Dev page  http://localhost:${port}/dev (sign-in mail, sample members and their answers)
  Console   http://localhost:${port}/console
  Phone     ${phoneInstruction}

The first visit bundles the app, which can take a minute.
`);
}

async function runDevEnvironment(): Promise<void> {
  const isOnLan = parseLanFlag(process.argv.slice(2));
  const lanAddress = isOnLan
    ? process.env.REACT_NATIVE_PACKAGER_HOSTNAME || findLanAddress(networkInterfaces())
    : undefined;
  const port = await resolveServerPort(getListenHost(lanAddress));
  const databaseUrl = await prepareDevDatabase(getDevDatabaseName());
  const metroPort = await resolveMetroPort();
  const metroUrl = `http://127.0.0.1:${metroPort}`;

  await mkdir(consoleBuildDirectory, { recursive: true });
  const server = await startSeededServer({
    databaseUrl,
    port,
    lanAddress,
    metroUrl,
    consoleDirectory: consoleBuildDirectory,
  });
  const bundlers = [
    startMetro({ port: metroPort, serverUrl: server.url, isOnLan }),
    startConsoleBuild(),
  ];

  let isStopping = false;
  exitOnSignal(() => {
    isStopping = true;
    for (const bundler of bundlers) bundler.kill();
    return Promise.all([server.stop(), ...bundlers]);
  });
  void waitForMetro(metroUrl).then(() => printAddresses(port, metroPort, lanAddress));

  // execa ends the other bundler when this process exits.
  const { command } = await Promise.race(bundlers);
  if (!isStopping) throw new SetupError(`"${command}" stopped. Fix the error above and try again.`);
}

await runDevEnvironment().catch(exitOnSetupError);
