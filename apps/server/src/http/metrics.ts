import fastify, { type FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../context';

function observeRequests(app: FastifyInstance, registry: Registry): void {
  const histogram = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request, by route pattern and status.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    const route = request.routeOptions.url ?? 'unmatched';
    const labels = { method: request.method, route, status: reply.statusCode };
    histogram.observe(labels, reply.elapsedTime / 1000);
    done();
  });
}

function observePool({ pool }: Context, registry: Registry): void {
  new Gauge({
    name: 'database_pool_clients',
    help: 'Busy and idle database connections, and requests that are waiting for one.',
    labelNames: ['state'],
    registers: [registry],
    collect() {
      this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });
}

async function countJobsByState({ db, clock }: Context) {
  const { rows } = await sql<{ state: string; count: number }>`
    select count(*)::integer, case
      when locked_at is not null then 'running'
      when attempts >= max_attempts then 'failed'
      when run_at <= ${clock.now()} then 'due'
      else 'scheduled'
    end as state
    from graphile_worker.jobs group by state`.execute(db);
  return rows;
}

function observeJobs(context: Context, registry: Registry): void {
  new Gauge({
    name: 'background_jobs',
    help: 'Jobs of all servers, by state.',
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      // The other metrics matter most while the database is down.
      const rows = await countJobsByState(context).catch(() => []);
      this.reset();
      for (const { state, count } of rows) this.set({ state }, count);
    },
  });
}

/** A second server for Prometheus, so that the public port has no route to the metrics of `app`. */
export function createMetricsServer(app: FastifyInstance, context: Context): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  observeRequests(app, registry);
  observePool(context, registry);
  observeJobs(context, registry);

  const metricsServer = fastify({ forceCloseConnections: true });
  metricsServer.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  app.addHook('onClose', () => metricsServer.close());
  return metricsServer;
}
