import { AppError } from '@minnebo/domain/errors.js';
import { findReadableMediaRow } from '../../repositories/mediaRows.js';
import { createSignature, isValidSignature } from '../../utils/signatures.js';
import { MINUTE_MS } from '../../utils/time.js';
import { authorizeAction } from '../access.js';

const URL_LIFETIME_MS = 15 * MINUTE_MS;

/** Omits each key that has no file, or that no record of the partition references. */
export function createSignedUrls(context, accountId, { childId, remoteKeys }) {
  const { database, getNowMs } = context;
  const referencedKeys = database.readSnapshot(() => {
    const { partition } = authorizeAction(database, accountId, childId, 'child.read');
    return remoteKeys.filter((remoteKey) => findReadableMediaRow(database, partition, remoteKey));
  });
  const parameters = { accountId, expires: String(getNowMs() + URL_LIFETIME_MS) };
  if (childId) parameters.childId = childId;
  return Object.fromEntries(
    referencedKeys.map((remoteKey) => [remoteKey, buildSignedUrl(context, remoteKey, parameters)]),
  );
}

/** Rechecks the membership and the file, so a removal or a privacy change revokes issued URLs. */
export function resolveSignedUrl({ database, config, signingSecret, getNowMs }, remoteKey, query) {
  const signedValues = listSignedValues(remoteKey, query);
  if (!isValidSignature(signingSecret, signedValues, String(query.signature))) {
    throw new AppError('forbidden', 'signature does not match the URL');
  }
  if (Number(query.expires) <= getNowMs()) throw new AppError('forbidden', 'URL has expired');

  const { partition } = authorizeAction(database, query.accountId, query.childId, 'child.read');
  const row = findReadableMediaRow(database, partition, remoteKey);
  if (!row) throw new AppError('not_found', `remoteKey ${remoteKey} was not found`);
  return row;
}

function buildSignedUrl({ config, signingSecret }, remoteKey, parameters) {
  const signature = createSignature(signingSecret, listSignedValues(remoteKey, parameters));
  const query = new URLSearchParams({ ...parameters, signature });
  return `${config.publicUrl}/media/${remoteKey}?${query}`;
}

function listSignedValues(remoteKey, { accountId, childId, expires }) {
  return ['media URL', remoteKey, accountId, childId, expires];
}
