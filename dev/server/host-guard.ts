import type { FastifyInstance } from 'fastify';

/**
 * Refuses requests for any other host name. Listening on loopback is not enough: through DNS
 * rebinding, a web page could otherwise read the inbox and sign in as anyone.
 */
export function registerHostGuard(app: FastifyInstance, publicHostname: string): void {
  const hostnames = new Set([publicHostname, 'localhost', '127.0.0.1']);
  app.addHook('onRequest', (request, reply, done) => {
    if (hostnames.has(request.hostname.toLowerCase())) done();
    else reply.status(403).send(`The dev server answers only at ${[...hostnames].join(', ')}.`);
  });
}
