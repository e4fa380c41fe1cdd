import { selectByIds } from '../../../database/common/table.js';
import { outboxTable } from '../../../database/sync/outbox.js';
import {
  baseVersionTable,
  cursorTable,
  rewindCursors,
  selectCursor,
  sentChangeTable,
  tombstoneTable,
  UNKNOWN_REVISION,
} from '../../../database/sync/syncState.js';
import { groupByKey, indexById, listIds } from '../../../utils/collections.js';
import { getUserId } from '../../common/access.js';
import { MAX_FAILURE_COUNT, recordFailure, rejectEntry } from '../failures.js';
import { loadLocalRecords, storeLocalRecords } from '../localRecords.js';
import { getPartitionId } from '../partitions.js';
import { reconcileForbiddenChange } from '../reconcile.js';
import { assignNewIds } from '../recovery/newIds.js';
import { saveRefusedAttachments } from './refusedAttachments.js';

// Every function runs in the context's transaction.

const REFUSAL_CODES = ['forbidden', 'already_shared'];

/** Applies the `result` of each of `sentChanges`. A cancelled change stays queued. */
export async function applyResults(context, sentChanges) {
  const { database } = context;
  // A restore or a child's deletion can have discarded a change while it was in transit.
  const storedById = indexById(await selectByIds(database, sentChangeTable, listIds(sentChanges)));
  const currentChanges = sentChanges.filter(({ id }) => storedById.has(id));
  await sentChangeTable.deleteRows(database, listIds(currentChanges));
  // A record's hidingState depends on its sent change and its base.
  database.markChanged('outbox', listIds(currentChanges));

  const changesByOutcome = groupByKey(currentChanges, getOutcome);
  const listChanges = (outcome) => changesByOutcome.get(outcome) ?? [];
  await confirmHidings(context, listChanges('hidden'));
  await updateBases(context, listChanges('applied'));
  await deleteUnchangedEntries(context, listChanges('applied'));
  await advanceCursors(context, listChanges('applied'));
  for (const { change, result } of listChanges('conflict')) {
    await applyConflict(context, change, result.error?.code ?? 'conflict');
  }
  for (const { change, version, result } of listChanges('rejected')) {
    await applyRejection(context, { ...change, version }, result.error.code);
  }
}

/**
 * `version` is that of the outbox entry when its change or upload was sent, or null for a change
 * that another one follows.
 */
export async function applyRejection(context, { type, id, version }, errorCode) {
  const [localRecord] = await loadLocalRecords(context, [{ type, id }]);
  const { entry } = localRecord;
  // The newer version of an edited record gets its own answer.
  if (!entry || (version !== null && version !== entry.version)) return;
  const update =
    REFUSAL_CODES.includes(errorCode) &&
    reconcileForbiddenChange(localRecord, await getUserId(context));
  if (update) {
    await saveRefusedAttachments(context, [localRecord]);
    await storeLocalRecords(context, [update]);
  } else if (errorCode === 'child_id_conflict') {
    await assignNewIds(context, entry.childId);
  } else {
    await rejectEntry(context, entry, errorCode);
  }
}

function getOutcome({ change, result }) {
  // An uploaded file is deleted if another record drops the last reference to it before the push.
  if (result.error?.code === 'media_missing') return 'conflict';
  // A hiding gets `conflict` if the record has already left the shared scope.
  const isHidden = change.operation === 'hide' && ['applied', 'conflict'].includes(result.status);
  return isHidden ? 'hidden' : result.status;
}

/** The server has hidden its own version, which can be newer than the base, so a pull follows. */
async function confirmHidings({ database }, hidings) {
  const basesById = indexById(await selectByIds(database, baseVersionTable, listIds(hidings)));
  const bases = hidings.map(({ id, change, result }) => {
    const base = basesById.get(id);
    const data = result.status === 'applied' ? { ...base.data, ...change.data } : base.data;
    return { ...base, scope: 'private', revision: UNKNOWN_REVISION, data };
  });
  await baseVersionTable.upsertRows(database, bases);
}

/** The next round pulls, merges and uploads again. Merging a newer record queues the entry afresh. */
async function applyConflict(context, change, errorCode) {
  const [{ entry }] = await loadLocalRecords(context, [change]);
  if (entry.failureCount >= MAX_FAILURE_COUNT) return rejectEntry(context, entry, errorCode);
  // The previous pull did not bring the conflicting record, so its revision is below a cursor.
  if (entry.failureCount > 0) await rewindCursors(context.database, entry.childId);
  return recordFailure(context, [entry.id], errorCode);
}

async function updateBases({ database }, appliedChanges) {
  const bases = appliedChanges.map(({ childId, scope, change, result }) => ({
    ...change,
    childId,
    scope,
    revision: result.revision,
  }));
  await baseVersionTable.upsertRows(
    database,
    bases.filter((base) => base.data),
  );
  const tombstones = bases.filter((base) => !base.data).map((base) => ({ ...base, isPurge: true }));
  await baseVersionTable.deleteRows(database, listIds(tombstones));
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
async function advanceCursors({ database }, appliedChanges) {
  for (const [partitionId, group] of groupByKey(appliedChanges, getPartitionId)) {
    let revision = await selectCursor(database, partitionId);
    for (const { result } of group) {
      if (result.revision === revision + 1) revision += 1;
    }
    await cursorTable.upsertRows(database, [{ id: partitionId, revision }]);
  }
}
