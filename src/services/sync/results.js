import { outboxTable } from '../../database/outbox.js';
import {
  baseTable,
  cursorTable,
  deleteChildSyncRows,
  rewindCursors,
  selectCursor,
  sentChangeTable,
  tombstoneTable,
} from '../../database/syncState.js';
import { selectByIds } from '../../database/table.js';
import { indexById, listIds } from '../../utils/collections.js';
import { MAX_FAILURE_COUNT, recordFailure, rejectEntry } from './failures.js';
import { loadLocalRecords, storeLocalRecords } from './localRecords.js';
import { assignNewIds } from './newIds.js';
import { reconcileForbiddenChange } from './reconcile.js';

// Every function runs in the context's transaction.

/** Applies the `result` of each of a partition's `sentChanges`. */
export async function applyResults(context, partitionId, sentChanges) {
  const { database } = context;
  // A restore can have reset a child while its changes were in transit.
  const storedById = indexById(await selectByIds(database, sentChangeTable, listIds(sentChanges)));
  const currentChanges = sentChanges.filter(({ id }) => storedById.has(id));
  await sentChangeTable.deleteRows(database, listIds(currentChanges));

  const appliedChanges = currentChanges.filter(({ result }) => result.status === 'applied');
  await updateBases(context, appliedChanges);
  await deleteUnchangedEntries(context, appliedChanges);
  await advanceCursor(context, partitionId, appliedChanges);

  for (const { change, version, result } of currentChanges) {
    if (result.status === 'conflict') await applyConflict(context, change);
    if (result.status === 'rejected') {
      await applyRejection(context, { ...change, version }, result.error.code);
    }
  }
}

/**
 * `version` is that of the outbox entry when its change or upload was sent, or null for a child
 * whose avatar follows separately.
 */
export async function applyRejection(context, { type, id, version }, errorCode) {
  const [localRecord] = await loadLocalRecords(context, [{ type, id }]);
  const { row, base, entry } = localRecord;
  if (!entry) return;
  if (errorCode === 'child_id_conflict' && row) {
    await assignNewIds(context, entry.childId);
  } else if (errorCode === 'forbidden' && (type === 'memory' || (row && base))) {
    await storeLocalRecords(context, [reconcileForbiddenChange(localRecord)]);
  } else if (version === null || version === entry.version) {
    await rejectEntry(context, entry, errorCode);
  }
}

/** The next pull brings the newer record, and merging it queues the entry afresh. */
async function applyConflict(context, change) {
  const { database } = context;
  // The newer child cancels its deletion, and is then pulled as on a new phone.
  if (change.type === 'child' && change.operation === 'delete') {
    return deleteChildSyncRows(database, change.id);
  }
  const [{ entry }] = await loadLocalRecords(context, [change]);
  if (entry.failureCount >= MAX_FAILURE_COUNT) return rejectEntry(context, entry, 'conflict');
  // A pull did not resolve the previous conflict, so its cause lies behind the cursors.
  if (entry.failureCount > 0) await rewindCursors(database, entry.childId);
  return recordFailure(context, [entry.id], 'conflict');
}

async function updateBases({ database }, appliedChanges) {
  const bases = appliedChanges.map(({ id, childId, scope, change, result }) => ({
    id,
    childId,
    scope,
    revision: result.revision,
    authorId: change.authorId,
    data: change.data,
  }));
  await baseTable.upsertRows(
    database,
    bases.filter((base) => base.data),
  );
  const tombstones = bases
    .filter((base) => !base.data)
    .map(({ id, revision }) => ({ id, revision, isPurge: true }));
  await baseTable.deleteRows(database, listIds(tombstones));
  await tombstoneTable.upsertRows(database, tombstones);
}

async function deleteUnchangedEntries({ database }, appliedChanges) {
  const entriesById = indexById(await selectByIds(database, outboxTable, listIds(appliedChanges)));
  const finalChanges = appliedChanges.filter(
    ({ id, version }) => entriesById.get(id)?.version === version,
  );
  await outboxTable.deleteRows(database, listIds(finalChanges));
}

/** Passes this device's own writes when no other write lies between, so they are not pulled back. */
async function advanceCursor({ database }, partitionId, appliedChanges) {
  let revision = await selectCursor(database, partitionId);
  for (const { result } of appliedChanges) {
    if (result.revision === revision + 1) revision += 1;
  }
  await cursorTable.upsertRows(database, [{ id: partitionId, revision }]);
}
