import { AppError } from '@minnebo/domain/errors.js';
import { hasToken } from '../../repositories/account/tokens.js';
import { findReadableMediaRow } from '../../repositories/media/mediaRows.js';
import { createSignature, isValidSignature } from '../../utils/signatures.js';
import { MINUTE_MS } from '../../utils/time.js';
import { authorizeAction } from '../access.js';
import { listHashedRows } from './readableFiles.js';

const URL_LIFETIME_MS = 15 * MINUTE_MS;

/**
 * Returns `{ urls, files }` by remote key, where a file is `{ checksum, bytes }`. Omits each key that
 * has no intact file, or that no record of the partition references.
 */
export async function createSignedUrls(context, { accountId, deviceId }, { childId, remoteKeys }) {
  const rows = await listHashedRows(context, accountId, { childId, remoteKeys });
  const parameters = { accountId, deviceId, expires: String(context.getNowMs() + URL_LIFETIME_MS) };
  if (childId) parameters.childId = childId;
  const urls = {};
  const files = {};
  for (const { remoteKey, checksum, totalBytes } of rows) {
    urls[remoteKey] = buildSignedUrl(context, remoteKey, parameters);
    files[remoteKey] = { checksum, bytes: totalBytes };
  }
  return { urls, files };
}

/**
 * Rechecks the membership and the file, so a removal or a privacy change revokes issued URLs. A URL
 * does not expire for a session of its own account, so a player can go on requesting ranges.
 */
export function resolveSignedUrl(context, accountId, remoteKey, query) {
  const { database, signingSecret, getNowMs } = context;
  const signedValues = listSignedValues(remoteKey, query);
  if (!isValidSignature(signingSecret, signedValues, String(query.signature))) {
    throw new AppError('forbidden', 'signature does not match the URL');
  }
  if (Number(query.expires) <= getNowMs() && accountId !== query.accountId) {
    throw new AppError('forbidden', 'URL has expired');
  }

  if (!hasToken(database, query.deviceId)) {
    throw new AppError('forbidden', `device ${query.deviceId} was signed out`);
  }
  const { partition } = authorizeAction(database, query.accountId, query.childId, 'child.read');
  const row = findReadableMediaRow(database, partition, remoteKey);
  // A URL from before an upgrade or a restore must not serve a video that is not yet cleaned.
  if (!row?.checksum) throw new AppError('not_found', `remoteKey ${remoteKey} was not found`);
  return row;
}

function buildSignedUrl({ config, signingSecret }, remoteKey, parameters) {
  const signature = createSignature(signingSecret, listSignedValues(remoteKey, parameters));
  const query = new URLSearchParams({ ...parameters, signature });
  return `${config.publicUrl}/media/${remoteKey}?${query}`;
}

function listSignedValues(remoteKey, { accountId, deviceId, childId, expires }) {
  return ['media URL', remoteKey, accountId, deviceId, childId, expires];
}
