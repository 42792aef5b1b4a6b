import { sql } from 'kysely';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, dropDatabase, withClient } from '../../../../dev/server/database';
import { connectDatabase } from '../../src/db/connection';
import { migrateDatabase } from '../../src/db/migrate';
import { migrationSqlByName } from '../../src/db/migrations';
import { createMember } from '../support/members';
import { countOutcomes, getOutcome } from '../support/refusals';
import { setUpServer } from '../support/set-up-server';
import { createTestDatabaseName } from '../support/template-database';

const server = await setUpServer({ poolSize: 2, statementTimeoutMs: 2000 });
const databaseName = new URL(server.databaseUrl).pathname.slice(1);
const member = await createMember(server);

async function getStatus(path, method = 'GET') {
  return (await fetch(server.url + path, { method })).status;
}

function runWithoutDatabase(runRequests) {
  return withClient('postgres', async (client) => {
    await client.query(`alter database ${databaseName} allow_connections false`);
    try {
      await client.query(
        'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
        [databaseName],
      );
      return await runRequests();
    } finally {
      await client.query(`alter database ${databaseName} allow_connections true`);
    }
  });
}

test('a lost database gives overloaded until it is back', async () => {
  expect(await runWithoutDatabase(() => getOutcome(member.call('getMe')))).toBe('overloaded');
  expect(await getOutcome(member.call('getMe'))).toBe('ok');
});

test('readiness follows the database', async () => {
  expect(await runWithoutDatabase(() => getStatus('/readyz'))).toBe(503);
  expect(await getStatus('/readyz')).toBe(200);
});

test.each(['GET', 'HEAD'])('%s /healthz answers without the database', async (method) => {
  expect(await runWithoutDatabase(() => getStatus('/healthz', method))).toBe(200);
});

test('a blocked statement times out as overloaded', async () => {
  const outcome = await withClient(databaseName, async (client) => {
    await client.query('begin; lock table sessions');
    return getOutcome(member.call('getMe'));
  });

  expect(outcome).toBe('overloaded');
});

test('a transaction that the database stops answering leaves no open connection in the pool', async () => {
  const { db, pool } = connectDatabase(server.databaseUrl, pino(), { statementTimeoutMs: 1000 });
  onTestFinished(() => pool.end());

  const transaction = db.transaction().execute(async (transaction) => {
    await sql`set local statement_timeout = 0`.execute(transaction);
    await sql`select pg_sleep(10)`.execute(transaction);
  });

  await expect(transaction).rejects.toThrow('Query read timeout');
  expect(pool.totalCount).toBe(0);
});

test.each(['UTC', 'Europe/Berlin', 'Asia/Kathmandu', 'America/St_Johns'])(
  'times are read to the millisecond from a database in %s',
  async (timeZone) => {
    const expectedTimes = ['00.000', '00.007', '00.050', '00.500', '59.999'].map(
      (seconds) => new Date(`2030-01-02T00:04:${seconds}Z`),
    );

    const { rows } = await server.db.transaction().execute(async (transaction) => {
      await sql`select set_config('timezone', ${timeZone}, true)`.execute(transaction);
      return sql`select unnest(${expectedTimes}::timestamptz[]) as time`.execute(transaction);
    });

    expect(rows.map((row) => row.time)).toEqual(expectedTimes);
  },
);

test('column names become camel case, and keys inside JSON values stay', async () => {
  const { rows } = await sql`select '{"inner_key": 1}'::json as outer_name`.execute(server.db);

  expect(rows).toEqual([{ outerName: { inner_key: 1 } }]);
});

test('requests beyond a full queue are refused while the queued ones still succeed', async () => {
  const { pool } = server.context;
  const clients = await Promise.all([pool.connect(), pool.connect()]);
  const queuedCalls = Array.from({ length: 100 }, () => member.call('getMe'));
  await expect.poll(() => pool.waitingCount, { timeout: 4000 }).toBe(100);

  const response = await fetch(`${server.url}/api/v1/me`);
  for (const client of clients) client.release();

  expect(response.status).toBe(503);
  expect(response.headers.get('retry-after')).toBe('1');
  expect(await response.json()).toEqual({ code: 'overloaded' });
  expect(await countOutcomes(queuedCalls)).toEqual({ ok: 100 });
});

test('servers that start together migrate an empty database once', async () => {
  const name = createTestDatabaseName();
  const databaseUrl = await createDatabase(name);
  const logger = pino({ level: 'error' });
  const connections = Array.from({ length: 3 }, () => connectDatabase(databaseUrl, logger));
  onTestFinished(async () => {
    await Promise.all(connections.map(({ pool }) => pool.end()));
    await dropDatabase(name);
  });

  await Promise.all(connections.map(({ db, pool }) => migrateDatabase(db, pool)));

  const { rows } = await connections[0].pool.query('select name from kysely_migration order by 1');
  expect(rows.map((row) => row.name)).toEqual(Object.keys(migrationSqlByName));
});
