import send from '@fastify/send';
import { AppError } from '@minnebo/domain/errors.js';
import { mediaUrlRequestSchema, mediaVerificationSchema } from '@minnebo/domain/requestSchemas.js';
import { listMissingFiles } from '../services/media/missingFiles.js';
import { createSignedUrls, resolveSignedUrl } from '../services/media/signedUrls.js';
import { setFileDamaged, verifyReportedFile } from '../services/media/verification.js';
import { parseInput } from '../utils/parseInput.js';

const SEND_OPTIONS = { cacheControl: false, contentType: false, highWaterMark: 1024 ** 2 };
const MEDIA_HEADERS = {
  'X-Content-Type-Options': 'nosniff',
  // A browser renders a subtype such as video/x+xml as a document, which must not run scripts.
  'Content-Security-Policy': "script-src 'none'",
};

export async function registerMediaRoutes(server) {
  const { context } = server;

  server.post('/media/urls', ({ accountId, body }) =>
    createSignedUrls(context, accountId, parseInput(mediaUrlRequestSchema, body)),
  );

  server.post('/media/verify', async ({ accountId, body }, reply) => {
    await verifyReportedFile(context, accountId, parseInput(mediaVerificationSchema, body));
    reply.code(204);
  });

  server.get('/media/missing', ({ accountId }) => ({
    files: listMissingFiles(context, accountId),
  }));

  server.get('/media/:remoteKey', { config: { isPublic: true } }, async (request, reply) => {
    const { remoteKey } = request.params;
    const { path, contentType } = resolveSignedUrl(context, remoteKey, request.query);
    const root = context.config.mediaDirectory;
    const file = await send(request.raw, path, { ...SEND_OPTIONS, root });
    if (file.statusCode === 404) {
      await setFileDamaged(context, path, true);
      // The library's own 404 error names the path on disk.
      throw new AppError('not_found', `file ${remoteKey} was not found`);
    }
    if (file.type === 'error') {
      reply.headers(file.metadata.error.headers ?? {});
      throw file.metadata.error;
    }
    reply.code(file.statusCode).headers(file.headers).headers(MEDIA_HEADERS).type(contentType);
    return file.stream;
  });
}
