import { existsSync, readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import { Refusal } from '@penpal/contract';
import type { FastifyInstance } from 'fastify';
import { sendRefusal } from './errors';

/** Expo and Vite put a hash of its content in the name of each file in these directories. */
const hashedDirectories = ['_expo', 'assets'];

/** The first path segment of each client-side route, if the build lists them. */
function readRouteSegments(directory: string): string[] | undefined {
  const path = join(directory, 'route-segments.json');
  return existsSync(path) ? (JSON.parse(readFileSync(path, 'utf8')) as string[]) : undefined;
}

function getCacheControl(directory: string, filePath: string): string {
  const [topDirectory = ''] = relative(directory, filePath).split(sep);
  return hashedDirectories.includes(topDirectory)
    ? 'public, max-age=31536000, immutable'
    : 'no-cache';
}

/** Serves a built web app under `prefix`, with its index.html for every client-side route. */
export function registerSinglePageApp(
  app: FastifyInstance,
  prefix: string,
  directory: string,
): void {
  const routeSegments = readRouteSegments(directory);
  if (prefix) {
    app.get(prefix, (request, reply) =>
      reply.redirect(`${prefix}/${request.url.replace(/^[^?]*/, '')}`),
    );
  }
  app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root: directory,
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, filePath) {
          response.setHeader('cache-control', getCacheControl(directory, filePath));
          response.setHeader('vary', 'accept-encoding');
        },
      });
      scope.setNotFoundHandler((request, reply) => {
        const isPageRequest =
          request.method === 'GET' && request.headers.accept?.includes('text/html');
        if (!isPageRequest) return sendRefusal(reply, new Refusal('not_found'));
        // The app then shows its own "not found" screen.
        const [, firstSegment = ''] = request.url.slice(prefix.length).split(/[/?]/);
        if (routeSegments && !routeSegments.includes(firstSegment)) reply.status(404);
        reply.sendFile('index.html', { etag: false, lastModified: false });
      });
    },
    { prefix },
  );
}
