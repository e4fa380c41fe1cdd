import { pendingMergeTable, selectStandaloneRecords } from '../../database/siblings.js';
import { hasOutboxEntries } from '../../database/sync/outbox.js';
import { isKnownToServer } from '../../database/sync/syncState.js';
import { getChild, isChildActionAllowed } from '../common/access.js';
import { sendApiRequest } from '../common/api.js';
import { deleteChildRows } from './removal.js';

/** Runs in the context's transaction. A synced child is only hidden, until `completeMerges`. */
export async function deleteMergedChild(context, { sourceId, destinationId }) {
  const { database } = context;
  if (!(await isKnownToServer(database, sourceId))) return deleteChildRows(context, sourceId);
  const fingerprint = await calculateFingerprint(context, sourceId);
  return pendingMergeTable.upsertRows(database, [{ id: sourceId, destinationId, fingerprint }]);
}

/**
 * Deletes each merged child on the server once both journals have nothing left to send, and shows
 * one again that has changed since the merge. Call it after pulling up to `status`. Returns true if
 * it sent a deletion, whose result the next status shows.
 */
export async function completeMerges(context, syncRun, status) {
  const { database } = context;
  let hasSentDeletion = false;
  for (const merge of await pendingMergeTable.selectRows(database)) {
    if (await hasSourceChanged(context, merge)) {
      await database.runTransaction((transaction) =>
        pendingMergeTable.deleteRows(transaction, [merge.id]),
      );
    } else if (await isAcknowledged(context, merge)) {
      await deleteUnchangedChild(context, syncRun, status, merge.id);
      hasSentDeletion = true;
    }
  }
  return hasSentDeletion;
}

/** The server answers `revision_mismatch` if it has a change that this device has not pulled. */
async function deleteUnchangedChild(context, { signal }, { children, privateRevision }, childId) {
  const revision = children.find(({ id }) => id === childId)?.revision ?? 0;
  const request = { method: 'DELETE', path: `/children/${childId}`, signal };
  try {
    await sendApiRequest(context, { ...request, query: { revision, privateRevision } });
  } catch (error) {
    if (error.code !== 'revision_mismatch') throw error;
  }
}

async function hasSourceChanged(context, { id, fingerprint }) {
  const canDelete = isChildActionAllowed(await getChild(context, id), 'child.delete');
  return !canDelete || fingerprint !== (await calculateFingerprint(context, id));
}

async function isAcknowledged({ database }, { id, destinationId }) {
  return (
    !(await hasOutboxEntries(database, id)) && !(await hasOutboxEntries(database, destinationId))
  );
}

/** Joins `id` and `updatedAt` of the child, its recaps and its yearbooks, which a merge leaves. */
async function calculateFingerprint({ database }, childId) {
  const localRows = (await selectStandaloneRecords(database, childId)).flatMap(
    ([, typeRows]) => typeRows,
  );
  return localRows
    .map(({ id, updatedAt }) => `${id} ${updatedAt}`)
    .sort()
    .join();
}
