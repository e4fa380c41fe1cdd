import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { MAX_PUSH_CHANGE_COUNT } from '@minnebo/domain/requestSchemas.js';
import { partition } from 'es-toolkit/array';
import { selectChildren } from '../../../database/children.js';
import { RECORD_TABLES, saveRecords } from '../../../database/common/records.js';
import { selectHidingEntries, selectNextEntries } from '../../../database/sync/outbox.js';
import { selectFileSourceIds } from '../../../database/sync/unsentMedia.js';
import { indexById } from '../../../utils/collections.js';
import { getUserId, isRecordWritable } from '../../common/access.js';
import { runInTransaction } from '../../common/journal.js';
import { listWaitingVideos } from '../../storage/meteredNetwork.js';
import { hasTooManyFailures } from '../failures.js';
import { listUploads, needsUpload, takeMissingKeys, uploadFiles } from '../files/uploads.js';
import { listVideoOnlyChangeIds, omitWaitingVideos } from '../files/waitingVideos.js';
import { loadLocalRecords } from '../localRecords.js';
import { stageChanges } from './changes.js';
import { sendChanges } from './pushRequests.js';

/** Takes the next hidden records out of the shared scope. Returns false if there was none. */
export function pushHidings(context, syncRun) {
  return pushRecords(context, syncRun, {
    selectEntries: selectHidingEntries,
    isAfterPull: false,
  });
}

/** Call it after a pull. Returns false if there was nothing to send. */
export function pushNextRecords(context, syncRun) {
  async function selectEntries(database, { skippedIds, limit }) {
    const deferredIds = await listDeferredIds({ ...context, database });
    return selectNextEntries(database, { skippedIds: [...skippedIds, ...deferredIds], limit });
  }
  return pushRecords(context, syncRun, { selectEntries, isAfterPull: true });
}

/** Lists the records that wait for an unmetered network, or for a record that reuses their file. */
async function listDeferredIds(context) {
  const videos = await listWaitingVideos(context);
  return [
    ...(await listVideoOnlyChangeIds(context, videos)),
    ...(await selectFileSourceIds(context.database)),
  ];
}

/** Pushes the selected records whose files the server has, and then uploads files for the others. */
async function pushRecords(context, syncRun, selection) {
  if (hasTooManyFailures(syncRun.pushErrors)) return false;
  const { readyRecords, waitingRecords, sentChanges, childrenById } = await runInTransaction(
    context,
    (transactionContext) => stageRecords(transactionContext, syncRun, selection),
  );
  await sendChanges(context, syncRun, sentChanges, childrenById);
  const hasUploads = await uploadFiles(context, syncRun, waitingRecords.flatMap(listUploads));
  return readyRecords.length > 0 || hasUploads;
}

async function stageRecords(context, syncRun, { selectEntries, isAfterPull }) {
  const { database } = context;
  const childrenById = indexById(await selectChildren(database));
  await hideDependents(context, childrenById, { isAfterPull });
  const outboxEntries = await selectEntries(database, {
    skippedIds: [...syncRun.pushErrors.keys(), ...syncRun.uploadErrors.keys()],
    limit: MAX_PUSH_CHANGE_COUNT,
  });
  const videos = await listWaitingVideos(context);
  const localRecords = omitWaitingVideos(await loadLocalRecords(context, outboxEntries), videos);
  const [waitingRecords, uploadedRecords] = partition(localRecords, (localRecord) =>
    needsUpload(syncRun, localRecord),
  );
  const readyRecords = takeMissingKeys(syncRun, uploadedRecords);
  const sentChanges = await stageChanges(context, readyRecords);
  return { readyRecords, waitingRecords, sentChanges, childrenById };
}

/**
 * Hides each shared record whose source memory is hidden or has lost quoted text, such as a recap.
 * The server does the same, but only for the changes that it has received.
 */
async function hideDependents(context, childrenById, { isAfterPull }) {
  const { database } = context;

  async function hideRows(type, localRows, fields) {
    if (!localRows?.length) return;
    const userId = await getUserId(context);
    const hiddenRows = localRows
      .filter((row) => isRecordWritable(childrenById.get(row.childId), { type, row }, userId))
      .map((row) => ({ ...row, ...RECORD_TYPES[type].visibility.hiddenFields, ...fields }));
    await saveRecords(database, type, hiddenRows);
  }

  for (const [type, table] of Object.entries(RECORD_TABLES)) {
    await hideRows(type, await table.selectRowsWithHiddenSources?.(database, { isAfterPull }));
    await hideRows(type, await table.selectOutdatedRows?.(database), { isOutdated: true });
  }
}
