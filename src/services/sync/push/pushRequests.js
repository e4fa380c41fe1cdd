import { MAX_PUSH_BYTES, MAX_PUSH_CHANGE_COUNT } from '@minnebo/domain/requestSchemas.js';
import { chunk } from 'es-toolkit/array';
import { PRIVATE_PARTITION_ID, selectSentChanges } from '../../../database/sync/syncState.js';
import { groupByKey, splitBySize } from '../../../utils/collections.js';
import { sendApiRequest, TRANSFER_TIMEOUT_MS } from '../../common/api.js';
import { runInTransaction } from '../../common/journal.js';
import { hasTooManyFailures, isRejection } from '../failures.js';
import { getPartitionId, getPartitionParameters, getPartitionPath } from '../partitions.js';
import { addSecret } from '../secrets.js';
import { applyResults } from './results.js';

// A UTF-16 code unit takes up to 3 bytes in UTF-8. The fourth leaves room for the request's envelope.
const MAX_BATCH_LENGTH = MAX_PUSH_BYTES / 4;

/** `childrenById` holds the children as they were when the changes were staged. */
export async function sendChanges(context, syncRun, sentChanges, childrenById) {
  for (const [partitionId, group] of groupByKey(sentChanges, getPartitionId)) {
    const target = { partitionId, sharedCloud: childrenById.get(partitionId)?.sharedCloud };
    for (const batch of splitBySize(group, MAX_BATCH_LENGTH, getChangeLength)) {
      await sendBatch(context, syncRun, target, batch);
    }
  }
}

/**
 * Gets the result of each change whose response never came. One that was not applied is cancelled
 * instead of repeated, because the user can have hidden its record since.
 */
export async function resolveSentChanges(context, syncRun) {
  const sentChanges = await selectSentChanges(context.database);
  const target = { partitionId: PRIVATE_PARTITION_ID };
  for (const batch of chunk(sentChanges, MAX_PUSH_CHANGE_COUNT)) {
    const changes = batch.map(({ change }) => ({ changeId: change.changeId, operation: 'cancel' }));
    await storeResults(context, batch, await fetchResults(context, syncRun, target, changes));
  }
}

async function sendBatch(context, syncRun, target, batch) {
  const changes = await Promise.all(batch.map(({ change }) => addSecret(context, change)));
  try {
    await storeResults(context, batch, await fetchResults(context, syncRun, target, changes));
  } catch (error) {
    if (error.code === 'internal_error') {
      return isolateFailure(context, syncRun, target, batch, error);
    }
    if (!isRejection(error)) throw error;
    const rejections = changes.map(() => ({ status: 'rejected', error }));
    await storeResults(context, batch, rejections);
  }
}

/** One failing change makes its whole request return 500, so `batch` is bisected to find it. */
async function isolateFailure(context, syncRun, target, batch, error) {
  if (batch.length === 1) {
    syncRun.pushErrors.set(batch[0].id, error);
    return;
  }
  for (const half of chunk(batch, Math.ceil(batch.length / 2))) {
    if (!hasTooManyFailures(syncRun.pushErrors)) await sendBatch(context, syncRun, target, half);
  }
}

async function fetchResults(context, { signal }, { partitionId, sharedCloud }, changes) {
  const { results } = await sendApiRequest(context, {
    method: 'POST',
    path: getPartitionPath(partitionId, 'push'),
    body: { ...getPartitionParameters(partitionId), sharedCloud, changes },
    timeoutMs: TRANSFER_TIMEOUT_MS,
    signal,
  });
  return results;
}

function storeResults(context, batch, results) {
  const answeredChanges = batch.map((sentChange, index) => ({
    ...sentChange,
    result: results[index],
  }));
  return runInTransaction(context, (transactionContext) =>
    applyResults(transactionContext, answeredChanges),
  );
}

function getChangeLength({ change }) {
  return JSON.stringify(change).length;
}
