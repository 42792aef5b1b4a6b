import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';
import { SetupError } from './setup-error';

const maxPort = 65_535;

export function readPort(variableName: string, defaultPort: number): number {
  const text = process.env[variableName]?.trim() || String(defaultPort);
  const port = Number(text);
  if (!Number.isInteger(port) || port < 0 || port > maxPort) {
    throw new SetupError(`${variableName} is "${text}". Set it to a number up to ${maxPort}.`);
  }
  return port;
}

/** Binds `port`, or a free port for 0, then releases it and returns its number. */
export async function probePort(port: number, host = '127.0.0.1'): Promise<number> {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  await once(server.close(), 'close');
  return boundPort;
}

export function getListenHost(lanAddress: string | undefined): string {
  return lanAddress ? '0.0.0.0' : '127.0.0.1';
}

/** Reads PORT and checks it before the slower steps of start-up. */
export function resolveServerPort(host?: string): Promise<number> {
  const port = readPort('PORT', 4000);
  return probePort(port, host).catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set PORT to a free port.`
        : `Cannot listen on port ${port} (${code}). Set PORT to another port.`,
    );
  });
}

export function findLanAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string {
  const addresses = Object.values(interfaces).flatMap((list = []) => list);
  // Most likely Wi-Fi range first: VPNs tend to use 10/8, and container bridges 172.16/12.
  for (const privateRange of [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./]) {
    const match = addresses.find(({ address }) => privateRange.test(address));
    if (match) return match.address;
  }
  throw new SetupError(
    "This machine has no private IPv4 address. Join the phone's network, " +
      'or set REACT_NATIVE_PACKAGER_HOSTNAME to the address that the phone can reach.',
  );
}
