import fastifyStatic from '@fastify/static';
import { Refusal } from '@penpal/contract';
import type { FastifyInstance } from 'fastify';
import { sendRefusal } from './errors';

/** Serves a built web app under `prefix`, with its index.html for every client-side route. */
export function registerSinglePageApp(
  app: FastifyInstance,
  prefix: string,
  directory: string,
): void {
  app.register(
    async (scope) => {
      await scope.register(fastifyStatic, { root: directory });
      scope.setNotFoundHandler((request, reply) => {
        const isPageRequest =
          request.method === 'GET' && request.headers.accept?.includes('text/html');
        if (isPageRequest) reply.sendFile('index.html');
        else sendRefusal(reply, new Refusal('not_found'));
      });
    },
    { prefix },
  );
}
