import { AppError } from '@minnebo/domain/errors.js';
import { checksumSchema, contentTypeSchema, idSchema } from '@minnebo/domain/records/fields.js';
import { z } from 'zod';
import { uploadMedia } from '../../services/media/uploads.js';
import { parseInput } from '../../utils/parseInput.js';

const CONTENT_RANGE_PATTERN = /^bytes (\d+)-(\d+)\/(\d+)$/;
const targetSchema = z.object({
  remoteKey: idSchema,
  childId: idSchema.optional(),
  checksum: checksumSchema.optional(),
});

export async function registerUploadRoutes(server) {
  // Within this plugin, Fastify leaves the body unread, so that the route can stream it to disk.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', (_request, _payload, done) => done(null));

  server.put('/media/:remoteKey', (request) =>
    uploadMedia(server.context, request.accountId, {
      ...parseInput(targetSchema, { ...request.query, ...request.params }),
      ...parseSizeHeaders(request.headers),
      contentType: parseContentType(request),
      chunks: readBody(request.raw),
    }),
  );
}

function parseSizeHeaders({ 'content-range': contentRange, 'content-length': contentLength }) {
  if (contentRange === undefined) {
    return { range: null, declaredBytes: contentLength ? Number(contentLength) : null };
  }
  const match = CONTENT_RANGE_PATTERN.exec(contentRange);
  const [start, end, total] = match?.slice(1).map(Number) ?? [];
  if (!match || start > end || end >= total) {
    const message = `Content-Range ${contentRange} is not a valid "bytes start-end/total"`;
    throw new AppError('invalid_request', message);
  }
  return { range: { startOffset: start, byteCount: end - start + 1 }, declaredBytes: total };
}

function parseContentType({ mediaType }) {
  if (contentTypeSchema.safeParse(mediaType).success) return mediaType;
  throw new AppError(
    'unsupported_media_type',
    'Content-Type is not image/jpeg, video/* or audio/*',
  );
}

async function* readBody(stream) {
  try {
    yield* stream.iterator({ destroyOnReturn: false });
  } catch {
    throw new AppError('invalid_request', 'connection closed before the end of the body');
  } finally {
    // Discards the rest of a rejected body, so that a client that is still sending gets the error.
    stream.resume();
  }
}
