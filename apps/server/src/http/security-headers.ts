import fastifyHelmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const self = "'self'";

/** Headers for the pages in `scope`. They may load nothing from another host. */
export async function registerSecurityHeaders(scope: FastifyInstance): Promise<void> {
  await scope.register(fastifyHelmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [self],
        // The Lottie player is WebAssembly.
        scriptSrc: [self, "'wasm-unsafe-eval'"],
        // React Native Web, the cropper and the book write their own style elements.
        styleSrc: [self, "'unsafe-inline'"],
        // The cropper reads a chosen photo from a blob, and the book embeds its art and fonts.
        imgSrc: [self, 'blob:', 'data:'],
        connectSrc: [self, 'blob:', 'data:'],
        fontSrc: [self, 'data:'],
        frameSrc: [self, 'blob:'],
        frameAncestors: [self],
        formAction: [self],
        baseUri: [self],
        objectSrc: ["'none'"],
      },
    },
    // The operator's other subdomains are not ours to bind.
    strictTransportSecurity: { includeSubDomains: false },
  });
}
