import type { ClientBase, Pool } from 'pg';

/** Anyone can sign in to a dev database, so neither entry point may open the other's data. */
export const devMarkerTable = 'dev_marker';

export async function hasTable(client: ClientBase | Pool, tableName: string): Promise<boolean> {
  const { rowCount } = await client.query('select where to_regclass($1) is not null', [tableName]);
  return rowCount === 1;
}
