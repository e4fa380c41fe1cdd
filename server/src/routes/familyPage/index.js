import accepts from '@fastify/accepts';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import { AppError } from '@minnebo/domain/errors.js';
import { handlePageError } from '../../http/pageErrors.js';
import { ASSETS } from '../../pages/assets.js';
import { registerDeletionPages } from './accountDeletion.js';
import { registerJoinPage } from './join.js';
import { registerJournalPages } from './journal.js';
import { registerMemoryPages } from './memory.js';
import { registerPublicPages } from './public.js';
import { registerSignInPages } from './signIn.js';
import { registerUnsubscribePage } from './unsubscribe.js';

const SAME_ORIGIN = ["'self'"];
const HELMET_OPTIONS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      frameAncestors: ["'none'"],
      baseUri: SAME_ORIGIN,
      fontSrc: SAME_ORIGIN,
      formAction: SAME_ORIGIN,
      imgSrc: SAME_ORIGIN,
      mediaSrc: SAME_ORIGIN,
      styleSrc: SAME_ORIGIN,
    },
  },
  // Under the default, no-referrer, a browser sends `Origin: null` with the pages' own forms.
  referrerPolicy: { policy: 'same-origin' },
  strictTransportSecurity: { includeSubDomains: false },
};

/** The plugins are registered only here, so the API reads neither cookies nor forms. */
export async function registerPageRoutes(server) {
  await server.register(accepts);
  await server.register(cookie);
  await server.register(formbody);
  await server.register(helmet, HELMET_OPTIONS);
  server.setErrorHandler(handlePageError);
  server.addHook('onRoute', (route) => {
    route.config = { ...route.config, isPage: true };
  });
  server.addHook('onRequest', assertSameOrigin);

  server.register(registerAssets);
  server.register(registerPublicPages);
  server.register(registerUnsubscribePage);
  server.register(registerDeletionPages);
  server.register(registerSignInPages);
  server.register(registerJoinPage);
  server.register(registerJournalPages);
  server.register(registerMemoryPages);
}

async function registerAssets(server) {
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  for (const { fileName, contentType, content } of ASSETS) {
    server.get(`/assets/${fileName}`, { config: { isPublic: true } }, (_request, reply) =>
      reply
        .header('Cache-Control', 'public, max-age=31536000, immutable')
        .type(contentType)
        .send(content),
    );
  }
}

/** Sec-Fetch-Site covers a server that is reached under another name than that of PUBLIC_URL. */
async function assertSameOrigin({ method, headers, routeOptions, server }) {
  if (method !== 'POST' || routeOptions.config.allowsAnyOrigin) return;
  const publicOrigin = new URL(server.context.config.publicUrl).origin;
  if (headers.origin === publicOrigin || headers['sec-fetch-site'] === 'same-origin') return;
  throw new AppError('forbidden', `Origin is not ${publicOrigin}`, { reason: 'origin' });
}
