import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables';

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

export const camelCasePlugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });

const maxNamedStatementCount = 500;
const statementNamesBySql = new Map<string, string>();

function getStatementName(sqlText: string): string | undefined {
  if (!statementNamesBySql.has(sqlText) && statementNamesBySql.size < maxNamedStatementCount) {
    statementNamesBySql.set(sqlText, `statement_${statementNamesBySql.size}`);
  }
  return statementNamesBySql.get(sqlText);
}

/** Kysely sends unnamed statements, which PostgreSQL plans on every call. */
function createNamedStatementPool(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({
          text,
          values,
          name: values.length > 0 ? getStatementName(text) : undefined,
        });
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
  };
}

export function connectDatabase(databaseUrl: string, logger: Logger) {
  // A calendar date has no time zone, so it stays a YYYY-MM-DD string.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, (date) => date);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    // JIT compilation takes longer than any of these queries runs.
    options: '-c jit=off',
    types,
  });
  // Without a listener, a connection that PostgreSQL closes would crash the process.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createNamedStatementPool(pool) }),
    plugins: [camelCasePlugin],
  });
  return { db, pool };
}
