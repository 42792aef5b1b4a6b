import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import escapeHtml from 'escape-html';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { deleteAccountPage } from './delete-account';
import { fontFaces, renderPage } from './layout';
import type { ServiceFacts } from './page';
import { privacyPage } from './privacy';
import { rulesPage } from './rules';
import { termsPage } from './terms';

const pages = [rulesPage, privacyPage, termsPage, deleteAccountPage];

function getServiceFacts({ config, services }: Context): ServiceFacts {
  const contactEmail = escapeHtml(config.contactEmail);
  return {
    operatorName: escapeHtml(config.operatorName),
    contactLink: `<a href="mailto:${contactEmail}">${contactEmail}</a>`,
    moderationProviderName: escapeHtml(services.moderationEngine.providerName),
    ideasProviderName: services.topicEngine && escapeHtml(services.topicEngine.providerName),
    hasAppleSignIn: services.appleIdentity !== undefined,
    hasPurchases: services.storeVerifier !== undefined,
    hasPush: services.pushSender !== undefined,
  };
}

/** Plain HTML, so that anyone can read these pages without the app or an account. */
export function registerPublicPages(app: FastifyInstance, context: Context): void {
  for (const page of pages) {
    app.get(page.path, (_request, reply) => {
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache');
      return renderPage(page, pages, getServiceFacts(context));
    });
  }
  for (const { url, modulePath } of fontFaces) {
    const filePath = createRequire(import.meta.url).resolve(modulePath);
    app.get(url, (_request, reply) => {
      reply.type('font/woff2').header('cache-control', 'public, max-age=604800');
      return readFile(filePath);
    });
  }
}
