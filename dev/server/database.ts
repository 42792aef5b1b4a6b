import { devMarkerTable, hasTable } from '@penpal/server/db/dev-marker';
import pg from 'pg';
import { SetupError } from './setup-error';

const maintenanceDatabaseName = 'postgres';
const defaultDevDatabaseName = 'pen_pal_letter_dev';

function getServerUrl(): URL {
  return new URL(process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432');
}

/** The address of `databaseName` on the PostgreSQL server at DATABASE_URL. */
export function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = databaseName;
  return url.href;
}

export async function withClient<Result>(
  databaseName: string,
  runQueries: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const connectionString = getDatabaseUrl(databaseName);
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${getServerUrl().host} (${error.message || error.code}). ` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT.',
    );
  });
  try {
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its address. */
export async function createDatabase(name: string, templateName = 'template0'): Promise<string> {
  await withClient(maintenanceDatabaseName, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 1) return;
    const template = pg.escapeIdentifier(templateName);
    await client.query(
      `create database ${pg.escapeIdentifier(name)} template ${template} encoding 'UTF8'`,
    );
  });
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await withClient(maintenanceDatabaseName, (client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}

export function getDevDatabaseName(): string {
  const name = decodeURIComponent(getServerUrl().pathname.slice(1));
  return name === '' || name === maintenanceDatabaseName ? defaultDevDatabaseName : name;
}

/** Creates and marks the dev database, and returns its address. Refuses production data. */
export async function prepareDevDatabase(name: string): Promise<string> {
  const databaseUrl = await createDatabase(name);
  await withClient(name, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [devMarkerTable]);
    if (await hasTable(client, devMarkerTable)) return;
    if (await hasTable(client, 'members')) {
      throw new SetupError(
        `Database "${name}" holds members but is not marked as a dev database. ` +
          'Name another database in DATABASE_URL.',
      );
    }
    await client.query(`create table ${devMarkerTable} ()`);
  });
  return databaseUrl;
}
