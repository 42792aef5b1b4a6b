import { setTimeout as sleep } from 'node:timers/promises';
import { execa } from 'execa';
import { probePort, readPort } from './network';
import { consoleProjectDirectory, devMobileDirectory } from './paths';

interface MetroOptions {
  port: number;
  /** The API's origin as a phone reaches it. */
  serverUrl: string;
  isOnLan: boolean;
}

/** React Native's usual port, or any free one. */
export function resolveMetroPort(): Promise<number> {
  return probePort(readPort('RCT_METRO_PORT', 8081)).catch(() => probePort(0));
}

/** Expo prints its own URL, where the web app would find no API. */
function* omitMetroUrl(line: unknown) {
  if (!String(line).includes('Waiting on')) yield line;
}

export function startMetro({ port, serverUrl, isOnLan }: MetroOptions) {
  const hostFlag = isOnLan ? '--lan' : '--localhost';
  return execa('expo', ['start', '--dev-client', hostFlag, '--port', String(port)], {
    cwd: devMobileDirectory,
    preferLocal: true,
    reject: false,
    buffer: false,
    stdio: ['ignore', [omitMetroUrl, 'inherit'], 'inherit'],
    env: {
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(serverUrl).hostname,
      // With these three, Expo starts without a network.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // Otherwise Expo writes a tsconfig.json into dev/mobile.
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Where CI is set, Expo turns off Fast Refresh.
      CI: '0',
    },
  });
}

export async function waitForMetro(metroUrl: string): Promise<void> {
  const fetchStatus = () => fetch(`${metroUrl}/status`).catch(() => undefined);
  while (!(await fetchStatus())?.ok) await sleep(200);
}

/** Builds the console, and again after each edit. The server serves it as in production. */
export function startConsoleBuild() {
  return execa('vite', ['build', '--watch', '--logLevel', 'warn'], {
    cwd: consoleProjectDirectory,
    preferLocal: true,
    reject: false,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
