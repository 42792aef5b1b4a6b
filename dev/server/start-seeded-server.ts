import fastifyHttpProxy from '@fastify/http-proxy';
import type { AppOptions } from '@penpal/server/http/app';
import { pino } from 'pino';
import { keepSamplesActive } from '../samples/sample-activity';
import { seedSamples } from '../samples/seed-samples';
import { waitForMetro } from './bundlers';
import { registerDevPage } from './page/routes';
import { startDevServer } from './start-dev-server';

interface SeededServerOptions extends AppOptions {
  databaseUrl: string;
  port: number;
  lanAddress?: string;
  /** Receives every request that the server has no route for. */
  metroUrl?: string;
}

/** The dev server as a developer uses it: with samples, the dev page and the job worker. */
export function startSeededServer({ metroUrl, ...options }: SeededServerOptions) {
  return startDevServer({
    ...options,
    logger: pino({ base: undefined }),
    hasWorker: true,
    async beforeListen(app, context, inbox) {
      await seedSamples(context);
      const stopActivityTimer = await keepSamplesActive(context);
      app.addHook('preClose', (done) => {
        stopActivityTimer();
        done();
      });
      registerDevPage(app, context, inbox);
      // The web app calls its own origin, so the browser must load it from this server.
      if (metroUrl) {
        const metroStartUp = waitForMetro(metroUrl);
        app.register(fastifyHttpProxy, {
          upstream: metroUrl,
          // A visit while Metro starts would otherwise get an error page.
          preHandler: (_request, _reply, done) => void metroStartUp.then(() => done()),
          websocket: true,
          disableRequestLogging: true,
        });
      }
    },
  });
}
