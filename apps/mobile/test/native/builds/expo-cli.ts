import { mkdirSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';

const repositoryDirectory = path.join(import.meta.dirname, '../../../../..');
export const storeProjectDirectory = path.join(repositoryDirectory, 'apps/mobile');
export const devProjectDirectory = path.join(repositoryDirectory, 'dev/mobile');

export const serverUrl = 'https://letters.example';
export const appId = 'example.letters.app';

// Metro caches under TMPDIR with the server's address inlined. A real build must not reuse that.
export const temporaryDirectory = path.join(tmpdir(), 'pen-pal-letter-phone-builds');
mkdirSync(temporaryDirectory, { recursive: true });

/** Runs one of Expo's commands offline in a project, and returns its standard output. */
export async function runCommand(projectDirectory, [command, ...args], env = {}) {
  const { stdout } = await execa(command, args, {
    cwd: projectDirectory,
    preferLocal: true,
    env: {
      APP_ID: appId,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_SERVER_URL: serverUrl,
      NODE_ENV: 'production',
      TMPDIR: temporaryDirectory,
      ...env,
    },
  });
  return stdout;
}
