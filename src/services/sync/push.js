import { MAX_PUSH_BYTES, MAX_PUSH_CHANGE_COUNT } from '@minnebo/domain/requestSchemas.js';
import { letterTable } from '../../database/letters.js';
import { selectNextEntries } from '../../database/outbox.js';
import { selectById } from '../../database/table.js';
import { groupByKey, splitBySize } from '../../utils/collections.js';
import { sendApiRequest, TRANSFER_TIMEOUT_MS } from '../api.js';
import { runInTransaction } from '../journal.js';
import { getLetterKey } from '../letters/keys.js';
import { listUnacknowledgedChanges, stageChanges, withdrawRecaps } from './changes.js';
import { isRejection } from './failures.js';
import { loadLocalRecords } from './localRecords.js';
import { getPartitionId, getPartitionParameters, getPartitionPath } from './partitions.js';
import { applyResults } from './results.js';
import { clearUploadProgress, needsUpload, uploadFiles } from './uploads.js';

// A UTF-16 code unit takes up to 3 bytes in UTF-8. The fourth leaves room for the request's envelope.
const MAX_BATCH_LENGTH = MAX_PUSH_BYTES / 4;

/**
 * Pushes the next queued records whose files the server has, and then uploads files for the others.
 * Returns false if there was nothing to send.
 */
export async function pushNextRecords(context, run) {
  const { readyRecords, waitingRecords, sentChanges } = await runInTransaction(
    context,
    (transactionContext) => stageNextRecords(transactionContext, run),
  );
  clearUploadProgress(run, readyRecords);
  await sendChanges(context, run, sentChanges);
  const hasUploads = await uploadFiles(context, run, waitingRecords);
  return readyRecords.length > 0 || hasUploads;
}

/** Repeats the changes whose result an earlier run did not get. Returns false if there was none. */
export async function resendChanges(context, run) {
  const sentChanges = await runInTransaction(context, listUnacknowledgedChanges);
  await sendChanges(context, run, sentChanges);
  return sentChanges.length > 0;
}

async function sendChanges(context, run, sentChanges) {
  for (const [partitionId, group] of groupByKey(sentChanges, getPartitionId)) {
    for (const batch of splitBySize(group, MAX_BATCH_LENGTH, getChangeLength)) {
      const results = await fetchResults(context, run, partitionId, batch);
      const answeredChanges = batch.map((sentChange, index) => ({
        ...sentChange,
        result: results[index],
      }));
      await runInTransaction(context, (transactionContext) =>
        applyResults(transactionContext, partitionId, answeredChanges),
      );
    }
  }
}

async function stageNextRecords(context, run) {
  await withdrawRecaps(context);
  const entries = await selectNextEntries(context.database, MAX_PUSH_CHANGE_COUNT);
  const localRecords = await loadLocalRecords(context, entries);
  const readyRecords = localRecords.filter((localRecord) => !needsUpload(run, localRecord));
  const waitingRecords = localRecords.filter((localRecord) => needsUpload(run, localRecord));
  const sentChanges = await stageChanges(context, readyRecords);
  return { readyRecords, waitingRecords, sentChanges };
}

async function fetchResults(context, { signal }, partitionId, batch) {
  const changes = await Promise.all(
    batch.map((sentChange) => buildRequestChange(context, sentChange)),
  );
  try {
    const { results } = await sendApiRequest(context, {
      method: 'POST',
      path: getPartitionPath(partitionId, 'push'),
      body: { ...getPartitionParameters(partitionId), changes },
      timeoutMs: TRANSFER_TIMEOUT_MS,
      signal,
    });
    return results;
  } catch (error) {
    if (!isRejection(error)) throw error;
    return changes.map(() => ({ status: 'rejected', error }));
  }
}

async function buildRequestChange(context, { change, isWithheld }) {
  // The server answers `applied` to a changeId that it has applied, and otherwise rejects this.
  if (isWithheld) return { changeId: change.changeId };
  if (change.type !== 'letter' || !change.data) return change;
  // The key joins the change only in the request, so that no table holds it.
  const letter = await selectById(context.database, letterTable, change.id);
  const key = await getLetterKey(context, letter ?? change);
  return { ...change, data: { ...change.data, key } };
}

function getChangeLength({ change }) {
  return JSON.stringify(change).length;
}
