import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import type { FastifyInstance } from 'fastify';

const contentTypesByModulePath = {
  './assets/page.css': 'text/css',
  './assets/page.js': 'text/javascript',
  './assets/theme.css': 'text/css',
  '@expo-google-fonts/courier-prime/400Regular/CourierPrime_400Regular.ttf': 'font/ttf',
  '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf': 'font/ttf',
  '@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf': 'font/ttf',
  '@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf': 'font/ttf',
  '@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf': 'font/ttf',
};

export function registerAssets(app: FastifyInstance): void {
  for (const [modulePath, contentType] of Object.entries(contentTypesByModulePath)) {
    const filePath = createRequire(import.meta.url).resolve(modulePath);
    app.get(`/dev/assets/${basename(filePath)}`, async (_request, reply) =>
      reply.type(contentType).send(await readFile(filePath)),
    );
  }
}
