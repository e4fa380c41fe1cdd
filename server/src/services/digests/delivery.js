import { buildDigestMessage } from '../../mail/digestMessage.js';
import { getJournalPath, getUnsubscribePath } from '../../pages/paths.js';
import { findChildName } from '../../repositories/children.js';
import { findDueDigest, updateDigestSchedule } from '../../repositories/digests.js';
import { countNewRecords } from '../../repositories/sharedFeed.js';
import { getPartitionRevision, getSharedPartition } from '../../repositories/sync/partitions.js';
import { createPeriodicJob } from '../../utils/periodicJob.js';
import { DAY_MS, MINUTE_MS } from '../../utils/time.js';
import { DIGEST_INTERVALS_MS } from './subscriptions.js';

const POLL_INTERVAL_MS = 10 * MINUTE_MS;
const RETRY_INTERVAL_MS = DAY_MS;

export function createDigestJob(context) {
  return createPeriodicJob({
    name: 'digest delivery',
    intervalMs: POLL_INTERVAL_MS,
    log: context.log,
    runTask: (signal) => sendDueDigests(context, signal),
  });
}

export async function sendDueDigests(context, signal) {
  const { database, getNowMs } = context;
  while (!signal?.aborted && findDueDigest(database, getNowMs())) {
    const delivery = await database.runTransaction(() => claimDelivery(context));
    if (delivery) await sendDigest(context, delivery);
  }
}

/**
 * Schedules the next email of one due digest, and returns null if it has nothing new. This commits
 * before the message is sent, so that a crash cannot cause a duplicate.
 */
function claimDelivery(context) {
  const { database, getNowMs } = context;
  const digest = findDueDigest(database, getNowMs());
  if (!digest) return null;
  const { childId, accountId, sentRevision, frequency } = digest;
  const counts = countNewRecords(database, { childId, accountId, since: sentRevision });
  const hasNewRecords = Object.keys(counts).length > 0;
  const currentRevision = getPartitionRevision(database, getSharedPartition(childId));
  updateDigestSchedule(database, {
    ...digest,
    sentRevision: hasNewRecords ? currentRevision : sentRevision,
    dueAt: calculateNextDueTime(context, digest, DIGEST_INTERVALS_MS[frequency]),
  });
  return hasNewRecords ? { digest, message: buildMessage(context, digest, counts) } : null;
}

async function sendDigest(context, { digest, message }) {
  const { database, mailer } = context;
  try {
    await mailer.sendMessage(digest.email, message);
  } catch {
    // The mailer has logged the cause. The earlier sentRevision makes the retry count the same records.
    const dueAt = calculateNextDueTime(context, digest, RETRY_INTERVAL_MS);
    await database.runTransaction(() => updateDigestSchedule(database, { ...digest, dueAt }));
  }
}

function buildMessage({ database, config }, digest, counts) {
  const { childId, sentRevision, unsubscribeToken, language, frequency } = digest;
  return buildDigestMessage({
    language,
    frequency,
    counts,
    childName: findChildName(database, childId),
    pageUrl: `${config.publicUrl}/${getJournalPath(childId)}?since=${sentRevision}`,
    unsubscribeUrl: `${config.publicUrl}/${getUnsubscribePath(unsubscribeToken)}`,
  });
}

/** Keeps the time of day of `dueAt`, because the member's time zone is unknown. */
function calculateNextDueTime({ getNowMs }, { dueAt }, intervalMs) {
  return dueAt + (Math.floor((getNowMs() - dueAt) / intervalMs) + 1) * intervalMs;
}
