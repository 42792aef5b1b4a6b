import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  sql,
  type Compilable,
  type Expression,
} from 'kysely';
import { camelCasePlugin, type Database } from './connection';
import type { Tables } from './tables';

/** A value in a query: the value itself, a column reference or a `prepareQuery` parameter. */
export type SqlValue<Value> = Value | Expression<Value>;

export type QueryParameters<Values> = { [Name in keyof Values]-?: Expression<Values[Name]> };

/** Builds queries. It has no connection, so it cannot execute them. */
const queryBuilder = new Kysely<Tables>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
  plugins: [camelCasePlugin],
});

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

/**
 * Compiles a query once and returns a function that executes it with parameter values.
 * Building a large query costs more CPU time than the rest of its request.
 */
export function prepareQuery<Values extends object, Row>(
  buildQuery: (db: Database, parameters: QueryParameters<Values>) => Compilable<Row>,
): (db: Database, values: Values) => Promise<Row[]> {
  const placeholders = new Proxy({} as QueryParameters<Values>, {
    get: (_, name) => sql.val(new Placeholder<Values>(name as keyof Values)),
  });
  const compiledQuery = buildQuery(queryBuilder, placeholders).compile();

  return async (db, values) => {
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    const { rows } = await db.executeQuery<Row>({ ...compiledQuery, parameters });
    return rows;
  };
}
