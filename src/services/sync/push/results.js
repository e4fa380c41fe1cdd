import { partition } from 'es-toolkit/array';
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
import { MAX_FAILURE_COUNT, recordFailure, rejectOutboxEntry } from '../failures.js';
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
  // Restoring an export or deleting the child can have discarded a change that was in transit.
  const storedById = indexById(await selectByIds(database, sentChangeTable, listIds(sentChanges)));
  const currentChanges = sentChanges.filter(({ id }) => storedById.has(id));
  await sentChangeTable.deleteRows(database, listIds(currentChanges));
  // Reloads `hidingState`, which depends on the sent change and the base version.
  database.markChanged('outbox', listIds(currentChanges));

  const changesByOutcome = groupByKey(currentChanges, getOutcome);
  const listChanges = (outcome) => changesByOutcome.get(outcome) ?? [];
  await confirmHidings(context, listChanges('hidden'));
  await updateBaseVersions(context, listChanges('applied'));
  await dequeueUnchangedRecords(context, listChanges('applied'));
  await advanceCursors(context, listChanges('applied'));
  for (const { change, result } of listChanges('conflict')) {
    await applyConflict(context, change, result.error?.code ?? 'conflict');
  }
  for (const { change, version, result } of listChanges('rejected')) {
    await applyRejection(context, { ...change, version }, result.error.code);
  }
}

/** `version` is `outboxEntry.version` at the time of sending, or null if another change follows. */
export async function applyRejection(context, { type, id, version }, errorCode) {
  const [localRecord] = await loadLocalRecords(context, [{ type, id }]);
  const { outboxEntry } = localRecord;
  // A record that was edited after sending is pushed again, and gets its own result.
  if (!outboxEntry || (version !== null && version !== outboxEntry.version)) return;
  const update =
    REFUSAL_CODES.includes(errorCode) &&
    reconcileForbiddenChange(localRecord, await getUserId(context));
  if (update) {
    await saveRefusedAttachments(context, [localRecord]);
    await storeLocalRecords(context, [update]);
  } else if (errorCode === 'child_id_conflict') {
    await assignNewIds(context, outboxEntry.childId);
  } else {
    await rejectOutboxEntry(context, outboxEntry, errorCode);
  }
}

function getOutcome({ change, result }) {
  // An uploaded file is deleted if another record drops the last reference to it before the push.
  if (result.error?.code === 'media_missing') return 'conflict';
  // A hiding gets `conflict` if the record has already left the shared scope.
  const isHidden = change.operation === 'hide' && ['applied', 'conflict'].includes(result.status);
  return isHidden ? 'hidden' : result.status;
}

/** The server's hidden version can be newer than the base version, so its revision is unknown. */
async function confirmHidings({ database }, hidings) {
  const versionsById = indexById(await selectByIds(database, baseVersionTable, listIds(hidings)));
  const baseVersions = hidings.map(({ id, change, result }) => {
    const baseVersion = versionsById.get(id);
    const data =
      result.status === 'applied' ? { ...baseVersion.data, ...change.data } : baseVersion.data;
    return { ...baseVersion, scope: 'private', revision: UNKNOWN_REVISION, data };
  });
  await baseVersionTable.upsertRows(database, baseVersions);
}

/** Counts a failure. The next round pulls and merges the record, which resets `failureCount`. */
async function applyConflict(context, change, errorCode) {
  const [{ outboxEntry }] = await loadLocalRecords(context, [change]);
  const { id, childId, failureCount } = outboxEntry;
  if (failureCount >= MAX_FAILURE_COUNT) return rejectOutboxEntry(context, outboxEntry, errorCode);
  // A repeated conflict means that the cursor is past the record's revision, so pull from 0.
  if (failureCount > 0) await rewindCursors(context.database, childId);
  return recordFailure(context, [id], errorCode);
}

async function updateBaseVersions({ database }, appliedChanges) {
  const versions = appliedChanges.map(({ childId, scope, change, result }) => ({
    ...change,
    childId,
    scope,
    revision: result.revision,
    isPurge: !change.data,
  }));
  const [tombstones, baseVersions] = partition(versions, (version) => version.isPurge);
  await baseVersionTable.upsertRows(database, baseVersions);
  await baseVersionTable.deleteRows(database, listIds(tombstones));
  await tombstoneTable.upsertRows(database, tombstones);
}

async function dequeueUnchangedRecords({ database }, appliedChanges) {
  const outboxById = indexById(await selectByIds(database, outboxTable, listIds(appliedChanges)));
  const finalChanges = appliedChanges.filter(
    ({ id, version }) => outboxById.get(id)?.version === version,
  );
  await outboxTable.deleteRows(database, listIds(finalChanges));
}

/** Moves each cursor past this device's consecutive revisions, so they are not pulled back. */
async function advanceCursors({ database }, appliedChanges) {
  for (const [partitionId, group] of groupByKey(appliedChanges, getPartitionId)) {
    let revision = await selectCursor(database, partitionId);
    for (const { result } of group) {
      if (result.revision === revision + 1) revision += 1;
    }
    await cursorTable.upsertRows(database, [{ id: partitionId, revision }]);
  }
}
