import Fastify from 'fastify';
import { closeContext, openContext } from './context.js';
import { handleClientError, handleError, handleNotFound } from './http/errorHandler.js';
import { buildLogOptions } from './http/logging.js';
import { addReceiveTimeout } from './http/receiveTimeout.js';
import { addRequestGuard } from './http/requestGuard.js';
import { createReceiptVerifiers } from './receipts/index.js';
import { createReportDeletionTriggers } from './repositories/reports.js';
import { registerAccountRoutes } from './routes/account.js';
import { registerChildRoutes } from './routes/children.js';
import { registerDigestRoutes } from './routes/digests.js';
import { registerFamilyRoutes } from './routes/family.js';
import { registerPageRoutes } from './routes/familyPage/index.js';
import { registerHealthRoutes } from './routes/health.js';
import { registerMediaRoutes } from './routes/media/media.js';
import { registerUploadRoutes } from './routes/media/uploads.js';
import { registerPremiumRoutes } from './routes/premium.js';
import { registerRecapRoutes } from './routes/recaps.js';
import { registerReportRoutes } from './routes/reports.js';
import { registerPullRoutes } from './routes/sync/pull.js';
import { registerSyncRoutes } from './routes/sync/sync.js';
import { createSnapshotJob } from './services/backups/snapshots.js';
import { createCleanupJob } from './services/cleanup.js';
import { createDigestJob } from './services/digests/delivery.js';
import { createChecksumJob } from './services/media/checksumBackfill.js';
import { createFileDeletionJob } from './services/media/deletionQueue.js';

// Closes the socket of a phone that lost its network, which releases the upload that it held.
const SOCKET_INACTIVITY_TIMEOUT_MS = 30_000;
// Pushes, reports and uploads have their own limits.
const DEFAULT_BODY_LIMIT_BYTES = 128 * 1024;

/**
 * Returns a Fastify instance that is neither listening nor ready. `getNow` returns a Date, and
 * `logger` is false or Fastify's logger options.
 */
export async function buildServer({
  config,
  receiptVerifiers = createReceiptVerifiers(config.stores),
  getNow = () => new Date(),
  logger = false,
}) {
  const server = Fastify({
    ...buildLogOptions(logger),
    trustProxy: config.trustProxy,
    connectionTimeout: SOCKET_INACTIVITY_TIMEOUT_MS,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
    // Fastify's own 503 body does not have the API's error shape.
    return503OnClosing: false,
  });
  const context = await openContext({ config, receiptVerifiers, getNow, log: server.log });
  createReportDeletionTriggers(context.database);
  const jobs = [
    createCleanupJob(context),
    createFileDeletionJob(context),
    createChecksumJob(context),
    createSnapshotJob(context),
    createDigestJob(context),
  ];

  server.decorate('context', context);
  server.decorateReply('errorCode', null);
  server.addHook('onReady', async () => jobs.forEach((job) => job.startJob()));
  server.addHook('preClose', async () => {
    // A connection that is active now would otherwise stay open, idle, after its response.
    server.server.keepAliveTimeout = 1;
  });
  server.addHook('onClose', async () => {
    await Promise.all(jobs.map((job) => job.stopJob()));
    closeContext(context);
  });

  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);
  server.addHook('onRequest', forbidCaching);
  addReceiveTimeout(server);
  await addRequestGuard(server);

  server.register(registerHealthRoutes);
  server.register(registerAccountRoutes);
  server.register(registerChildRoutes);
  server.register(registerSyncRoutes);
  server.register(registerPullRoutes);
  server.register(registerUploadRoutes);
  server.register(registerMediaRoutes);
  server.register(registerFamilyRoutes);
  server.register(registerDigestRoutes);
  server.register(registerRecapRoutes);
  server.register(registerReportRoutes);
  server.register(registerPremiumRoutes);
  server.register(registerPageRoutes);
  return server;
}

/** iOS would otherwise keep pulled pages, with their private text and letter keys, in its cache. */
function forbidCaching(_request, reply, done) {
  reply.header('Cache-Control', 'private, no-store');
  done();
}
