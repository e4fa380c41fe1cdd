import { mediaUrlRequestSchema, mediaVerificationSchema } from '@minnebo/domain/requestSchemas.js';
import { sendMediaFile } from '../../http/mediaResponse.js';
import { listMissingFiles } from '../../services/media/missingFiles.js';
import { createSignedUrls, resolveSignedUrl } from '../../services/media/signedUrls.js';
import { verifyReportedFile } from '../../services/media/verification.js';
import { parseInput } from '../../utils/parseInput.js';

export async function registerMediaRoutes(server) {
  const { context } = server;

  server.post('/media/urls', ({ accountId, deviceId, body }) =>
    createSignedUrls(context, { accountId, deviceId }, parseInput(mediaUrlRequestSchema, body)),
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
    const row = resolveSignedUrl(context, request.accountId, remoteKey, request.query);
    return sendMediaFile(context, row, reply);
  });
}
