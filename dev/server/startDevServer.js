import cors from '@fastify/cors';
import { AppError } from '@minnebo/domain/errors.js';
import { buildServer } from '../../server/src/buildServer.js';
import { loadConfig } from '../../server/src/config.js';
import { createFakeReceiptVerifiers } from '../../test/fakes/receiptVerifiers.js';
import { startInbox } from '../../test/support/server/serverInbox.js';

const CODE_ROUTES = ['/auth/request', '/family/sign-in', '/delete-account'];

/** Starts the production server with CORS, the fake store and an SMTP inbox on loopback. */
export async function startDevServer(env) {
  const inbox = await startInbox();
  const config = loadConfig({
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Minnebo <minnebo@example.test>',
    // Every browser test signs in from the same address.
    RATE_LIMIT_PER_MINUTE: '600000',
    ...env,
  });
  const server = await buildServer({
    config,
    receiptVerifiers: createFakeReceiptVerifiers(),
    logger: { level: 'error' },
  });
  const codeListeners = [];

  server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After'],
  });
  server.addHook('onClose', inbox.stopInbox);
  server.addHook('onResponse', async ({ routeOptions, body }, reply) => {
    if (!CODE_ROUTES.includes(routeOptions.url) || !body || reply.statusCode >= 400) return;
    for (const listener of codeListeners) listener(body.email, inbox.getLatestCode(body.email));
  });
  server.get('/dev/codes/:email', { config: { isPublic: true, cors: false } }, ({ ip, params }) => {
    // The server also listens on the local network, for phones.
    if (ip !== '127.0.0.1') throw new AppError('forbidden', `ip ${ip} is not loopback`);
    const code = inbox.getLatestCode(params.email);
    if (!code) throw new AppError('not_found', `email ${params.email} has received no code`);
    return { code };
  });

  await server.listen({ host: config.host, port: config.port });
  return { server, addCodeListener: (listener) => codeListeners.push(listener) };
}
