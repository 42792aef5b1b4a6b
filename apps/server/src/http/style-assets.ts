import type { FastifyInstance } from 'fastify';
import { drawStyleAssets } from '../features/styles/style-items';

export function registerStyleAssetRoutes(app: FastifyInstance): void {
  for (const { url, svg } of drawStyleAssets()) {
    app.get(url, (_request, reply) =>
      reply.type('image/svg+xml').header('cache-control', 'public, max-age=86400').send(svg),
    );
  }
}
