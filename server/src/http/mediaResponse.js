import { posix } from 'node:path';
import send from '@fastify/send';
import { AppError } from '@minnebo/domain/errors.js';
import { findFileStats } from '../repositories/durableFiles.js';
import { resolveMediaPath } from '../repositories/media/mediaFiles.js';
import { setFileDamaged } from '../services/media/verification.js';

const SEND_OPTIONS = { cacheControl: false, contentType: false, highWaterMark: 1024 ** 2 };
// The nginx configuration in docs/server.md repeats these names.
const MEDIA_HEADERS = {
  'X-Content-Type-Options': 'nosniff',
  // A browser renders a subtype such as video/x+xml as a document, which must not run scripts.
  'Content-Security-Policy': "script-src 'none'",
};

/** Returns the response body for a media row whose access check has passed. */
export async function sendMediaFile(context, row, reply) {
  const prepareBody = context.config.accelRedirectPrefix ? delegateToProxy : openFileStream;
  const body = await prepareBody(context, row, reply);
  reply.headers(MEDIA_HEADERS).type(row.contentType);
  return body;
}

async function delegateToProxy(context, row, reply) {
  const { config } = context;
  // nginx would answer with an HTML page, and write the signed URL to its error log.
  if (!(await findFileStats(resolveMediaPath(config, row.path)))) await throwNotFound(context, row);
  reply.header('X-Accel-Redirect', posix.join(config.accelRedirectPrefix, row.path));
  return '';
}

async function openFileStream(context, row, reply) {
  const root = context.config.mediaDirectory;
  const file = await send(reply.request.raw, row.path, { ...SEND_OPTIONS, root });
  // The library's own 404 error names the path on disk.
  if (file.statusCode === 404) await throwNotFound(context, row);
  if (file.type === 'error') {
    reply.headers(file.metadata.error.headers ?? {});
    throw file.metadata.error;
  }
  reply.code(file.statusCode).headers(file.headers);
  return file.stream;
}

async function throwNotFound(context, { remoteKey, path }) {
  await setFileDamaged(context, path, true);
  throw new AppError('not_found', `file ${remoteKey} was not found`);
}
