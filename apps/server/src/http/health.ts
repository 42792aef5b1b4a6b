import { Refusal } from '@penpal/contract';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../context';

const maxWaitersPerConnection = 50;

/** Refuses new work while the queue for a database connection is too long to clear in time. */
export function assertNotOverloaded({ pool }: Context): void {
  if (pool.waitingCount >= pool.options.max * maxWaitersPerConnection) {
    throw new Refusal('overloaded');
  }
}

/** /healthz says that the process is up, and /readyz that it can also reach its database. */
export function registerHealthChecks(app: FastifyInstance, context: Context): void {
  app.get('/healthz', (_request, reply) => {
    reply.header('cache-control', 'no-store');
    return { status: 'ok' };
  });
  app.get('/readyz', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
    await sql`select 1`.execute(context.db);
    return { status: 'ok' };
  });
}
