// The node-postgres pool as Kysely uses it.
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { isDatabaseUnavailableError } from './unavailable-error';

const maxNamedStatementCount = 500;
const statementNamesBySql = new Map<string, string>();

function getStatementName(sqlText: string): string | undefined {
  if (!statementNamesBySql.has(sqlText) && statementNamesBySql.size < maxNamedStatementCount) {
    statementNamesBySql.set(sqlText, `statement_${statementNamesBySql.size}`);
  }
  return statementNamesBySql.get(sqlText);
}

/**
 * node-postgres holds a result through a closure that V8 allocates in the old generation. Rows left
 * in it survive every minor garbage collection until the next major one.
 */
function detachRows({ command, rowCount, rows }: pg.QueryResult<pg.QueryResultRow>) {
  return { command, rowCount, rows: rows.splice(0) };
}

/** Names each statement: Kysely sends unnamed ones, which PostgreSQL plans on every call. */
function wrapClient(client: pg.PoolClient): PostgresPoolClient {
  // After a timeout the connection may still be inside a transaction, so it is never used again.
  let connectionError: Error | undefined;

  async function query(text: string, values: unknown[]) {
    if (connectionError) throw connectionError;
    const name = values.length > 0 ? getStatementName(text) : undefined;
    try {
      const result = await client.query<pg.QueryResultRow>({ text, values, name });
      // Several statements in one text, as in a migration, give a list of results.
      return Array.isArray(result) ? result : detachRows(result);
    } catch (error) {
      if (isDatabaseUnavailableError(error)) connectionError = error;
      throw error;
    }
  }
  const release = (shouldDiscard?: boolean) => client.release(connectionError ?? shouldDiscard);
  return { query, release } as unknown as PostgresPoolClient;
}

export function wrapPool(pool: pg.Pool): PostgresPool {
  // Kysely sets up a connection object for each client object that it has not seen before.
  const wrappersByClient = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  async function connect() {
    const client = await pool.connect();
    const wrapper = wrappersByClient.get(client) ?? wrapClient(client);
    wrappersByClient.set(client, wrapper);
    return wrapper;
  }
  return { connect, end: () => pool.end() };
}
