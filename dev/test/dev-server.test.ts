// Runs `npm run dev:server`'s entry point as a process.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { callEndpoint } from '@penpal/contract';
import { execa } from 'execa';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createTestDatabaseName } from '../../apps/server/test/support/template-database';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../server/database';

// Two start-ups and a seed can outlast the default timeout on a busy machine.
vi.setConfig({ testTimeout: 180_000 });

let databaseName;
beforeEach(() => {
  const name = createTestDatabaseName();
  databaseName = name;
  onTestFinished(() => dropDatabase(name));
});

function spawnDevServer(env = {}) {
  const subprocess = execa(process.execPath, ['--import', 'tsx', 'dev/server/main.ts'], {
    env: { PORT: '0', DATABASE_URL: getDatabaseUrl(databaseName), ...env },
    reject: false,
  });
  onTestFinished(async () => {
    subprocess.kill();
    await subprocess;
  });
  return subprocess;
}

async function startDevServerProcess() {
  const subprocess = spawnDevServer();
  function pressCtrlC() {
    subprocess.kill('SIGINT');
    return subprocess;
  }
  const url = await new Promise((resolve, reject) => {
    subprocess.stdout.on('data', (output) => {
      const match = /(http:\S+)\/dev$/m.exec(output);
      if (match) resolve(match[1]);
    });
    subprocess.then(({ stderr }) => reject(new Error(`the dev server exited: ${stderr}`)));
  });
  return { url, pressCtrlC };
}

async function signIn(baseUrl, email) {
  const { attemptId } = await callEndpoint('requestSignIn', { email }, { baseUrl });
  const [{ code }] = await (await fetch(`${baseUrl}/dev/mail.json?to=${email}`)).json();
  return callEndpoint('signInWithCode', { attemptId, code }, { baseUrl });
}

/** Holds a free port with a server that closes every connection. */
async function occupyPort() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  return server.address().port;
}

test('two servers started together on a new database share their sessions', async () => {
  const [first, second] = await Promise.all([startDevServerProcess(), startDevServerProcess()]);
  const { accessToken } = await signIn(first.url, 'ada@example.com');

  const me = await callEndpoint('getMe', {}, { baseUrl: second.url, accessToken });

  expect(me.email).toBe('ada@example.com');
});

test('a session survives Ctrl-C and a restart', async () => {
  const first = await startDevServerProcess();
  const { accessToken } = await signIn(first.url, 'ada@example.com');
  expect((await first.pressCtrlC()).exitCode).toBe(0);

  const second = await startDevServerProcess();

  const me = await callEndpoint('getMe', {}, { baseUrl: second.url, accessToken });
  expect(me.email).toBe('ada@example.com');
});

describe('exits with one line of advice for', () => {
  async function expectSetupError(env, expectedPattern) {
    const { exitCode, stderr } = await spawnDevServer(env);
    expect(stderr.split('\n')).toEqual([expect.stringMatching(expectedPattern)]);
    expect(exitCode).toBe(1);
  }

  test('a port that is in use', async () => {
    await expectSetupError({ PORT: String(await occupyPort()) }, /is in use.*set PORT/);
  });

  test('a PORT that is not a number', async () => {
    await expectSetupError({ PORT: 'http' }, /Set it to a number/);
  });

  test('an unreachable database', async () => {
    const DATABASE_URL = `postgres://postgres@127.0.0.1:${await occupyPort()}`;

    await expectSetupError({ DATABASE_URL }, /Cannot connect to PostgreSQL.*Start it/);
  });

  test('a malformed DATABASE_URL', async () => {
    await expectSetupError({ DATABASE_URL: 'my-database' }, /not a PostgreSQL URL/);
  });

  test('a migrated database without the dev marker', async () => {
    await createDatabase(databaseName, process.env.TEMPLATE_DATABASE_NAME);

    await expectSetupError({}, /not marked as a dev database/);
  });
});
