import { randomBytes } from 'node:crypto';
import { AppError } from '@minnebo/domain/errors.js';
import { findDigest, findDigestByToken, saveDigest } from '../../repositories/digests.js';
import { getPartitionRevision } from '../../repositories/sync/partitions.js';
import { DAY_MS } from '../../utils/time.js';
import { authorizeAction } from '../access.js';

export const DIGEST_INTERVALS_MS = { daily: DAY_MS, weekly: 7 * DAY_MS };

export function getDigestFrequency({ database }, accountId, childId) {
  authorizeAction(database, accountId, childId, 'child.read');
  return findDigest(database, accountId, childId)?.frequency ?? 'none';
}

/** The first email is due one interval later, and counts nothing from before it was turned on. */
export function setDigestFrequency({ database, getNowMs }, accountId, { childId, frequency }) {
  return database.runTransaction(() => {
    const { partition } = authorizeAction(database, accountId, childId, 'child.read');
    const digest = findDigest(database, accountId, childId);
    const previousFrequency = digest?.frequency ?? 'none';
    if (frequency === previousFrequency) return;
    const currentRevision = getPartitionRevision(database, partition);
    saveDigest(database, {
      accountId,
      childId,
      frequency,
      unsubscribeToken: randomBytes(24).toString('hex'),
      sentRevision: previousFrequency === 'none' ? currentRevision : digest.sentRevision,
      dueAt: frequency === 'none' ? null : getNowMs() + DIGEST_INTERVALS_MS[frequency],
    });
  });
}

export function isSubscribed({ database }, unsubscribeToken) {
  return getDigestByToken(database, unsubscribeToken).frequency !== 'none';
}

export function cancelSubscription({ database }, unsubscribeToken) {
  return database.runTransaction(() => {
    const digest = getDigestByToken(database, unsubscribeToken);
    saveDigest(database, { ...digest, frequency: 'none', dueAt: null });
  });
}

function getDigestByToken(database, unsubscribeToken) {
  const digest = findDigestByToken(database, unsubscribeToken);
  if (digest) return digest;
  throw new AppError('not_found', 'unsubscribeToken matches no digest');
}
