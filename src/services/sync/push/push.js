import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { MAX_PUSH_CHANGE_COUNT } from '@minnebo/domain/requestSchemas.js';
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
export function pushHidings(context, run) {
  return pushEntries(context, run, { selectEntries: selectHidingEntries, isAfterPull: false });
}

/** Call it after a pull. Returns false if there was nothing to send. */
export function pushNextRecords(context, run) {
  async function selectEntries(database, { skippedIds, limit }) {
    const deferredIds = await listDeferredIds({ ...context, database });
    return selectNextEntries(database, { skippedIds: [...skippedIds, ...deferredIds], limit });
  }
  return pushEntries(context, run, { selectEntries, isAfterPull: true });
}

/** These records wait for an unmetered network, or for a copy that takes over one of their files. */
async function listDeferredIds(context) {
  const videos = await listWaitingVideos(context);
  return [
    ...(await listVideoOnlyChangeIds(context, videos)),
    ...(await selectFileSourceIds(context.database)),
  ];
}

/** Pushes the selected records whose files the server has, and then uploads files for the others. */
async function pushEntries(context, run, selection) {
  if (hasTooManyFailures(run.pushErrors)) return false;
  const { readyRecords, waitingRecords, sentChanges, childrenById } = await runInTransaction(
    context,
    (transactionContext) => stageEntries(transactionContext, run, selection),
  );
  await sendChanges(context, run, sentChanges, childrenById);
  const hasUploads = await uploadFiles(context, run, waitingRecords.flatMap(listUploads));
  return readyRecords.length > 0 || hasUploads;
}

async function stageEntries(context, run, { selectEntries, isAfterPull }) {
  const { database } = context;
  const childrenById = indexById(await selectChildren(database));
  await hideDependents(context, childrenById, { isAfterPull });
  const entries = await selectEntries(database, {
    skippedIds: [...run.pushErrors.keys(), ...run.uploadErrors.keys()],
    limit: MAX_PUSH_CHANGE_COUNT,
  });
  const videos = await listWaitingVideos(context);
  const localRecords = omitWaitingVideos(await loadLocalRecords(context, entries), videos);
  const waitingRecords = localRecords.filter((localRecord) => needsUpload(run, localRecord));
  const readyRecords = takeMissingKeys(
    run,
    localRecords.filter((localRecord) => !waitingRecords.includes(localRecord)),
  );
  const sentChanges = await stageChanges(context, readyRecords);
  return { readyRecords, waitingRecords, sentChanges, childrenById };
}

/**
 * A story describes its memories, so the family must not get it once one of them is private or
 * deleted, or has lost quoted words. The server checks this too, but only for what it has received.
 */
async function hideDependents(context, childrenById, { isAfterPull }) {
  const { database } = context;

  async function hideRows(type, rows, fields) {
    if (!rows?.length) return;
    const userId = await getUserId(context);
    const hiddenRows = rows
      .filter((row) => isRecordWritable(childrenById.get(row.childId), { type, row }, userId))
      .map((row) => ({ ...row, ...RECORD_TYPES[type].visibility.hiddenFields, ...fields }));
    await saveRecords(database, type, hiddenRows);
  }

  for (const [type, table] of Object.entries(RECORD_TABLES)) {
    await hideRows(type, await table.selectRowsWithHiddenSources?.(database, { isAfterPull }));
    await hideRows(type, await table.selectOutdatedRows?.(database), { isOutdated: true });
  }
}
