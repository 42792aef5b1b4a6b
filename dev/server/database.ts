import { devMarkerTable, hasTable } from '@penpal/server/db/dev-marker';
import pg from 'pg';
import { SetupError } from './setup-error';

const maintenanceDatabaseName = 'postgres';
const defaultDevDatabaseName = 'pen_pal_letter_dev';
const urlFormat = 'postgres://USER:PASSWORD@HOST:PORT';
const insufficientPrivilegeCode = '42501';

function getServerUrl(): URL {
  const url = process.env.DATABASE_URL?.trim() || 'postgres://postgres@127.0.0.1:5432';
  if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url)) {
    throw new SetupError(`DATABASE_URL is not a PostgreSQL URL. Set it to ${urlFormat}.`);
  }
  return new URL(url);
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
        `Start it, or set DATABASE_URL to ${urlFormat}.`,
    );
  });
  try {
    return await runQueries(client);
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === insufficientPrivilegeCode) {
      throw new SetupError(
        `PostgreSQL refused user "${client.user}" (${error.message}). ` +
          'Grant it CREATEDB, or name a database that it owns in DATABASE_URL.',
      );
    }
    throw error;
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

/** Creates and marks the dev database, and returns its address. Refuses any other data. */
export async function prepareDevDatabase(name: string): Promise<string> {
  const databaseUrl = await createDatabase(name);
  await withClient(name, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [devMarkerTable]);
    if (await hasTable(client, devMarkerTable)) return;
    const { rowCount: tableCount } = await client.query('select from pg_stat_user_tables');
    if (tableCount !== 0) {
      throw new SetupError(
        `Database "${name}" has tables but is not marked as a dev database. ` +
          'Name another database in DATABASE_URL.',
      );
    }
    await client.query(`create table ${devMarkerTable} ()`);
  });
  return databaseUrl;
}
