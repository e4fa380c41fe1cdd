import { selectById } from '../../../database/common/table.js';
import { selectCursor, tombstoneTable } from '../../../database/sync/syncState.js';
import { getUserId } from '../../common/access.js';
import { sendApiRequest } from '../../common/api.js';
import { isDeletedChild } from '../removal.js';
import { detectRollback } from './serverRollback.js';

/**
 * Repeats a deletion or undeletion of a child that a server rollback has lost, unless the child has
 * changed since. Returns true if it sent a request, after which `status` is outdated.
 */
export async function repeatChildRequests(context, { signal }, status) {
  const getCommonRevision = await detectRollback(context, status);
  if (!getCommonRevision) return false;
  for (const remoteChild of status.children) {
    if (remoteChild.revision !== getCommonRevision(remoteChild.id)) continue;
    const request = await findLostRequest(context, remoteChild);
    if (!request) continue;
    await sendApiRequest(context, { ...request, signal });
    return true;
  }
  return false;
}

async function findLostRequest(context, remoteChild) {
  const { database } = context;
  const { id, revision, ownerId } = remoteChild;
  if (isDeletedChild(remoteChild)) {
    const isPulledLater = (await selectCursor(database, id)) > revision;
    return isPulledLater ? { method: 'POST', path: `/children/${id}/undelete` } : null;
  }
  // The rollback can also have undone the transfer that made the user the primary owner.
  if (ownerId !== (await getUserId(context))) return null;
  const isDeletedLater = (await selectById(database, tombstoneTable, id))?.revision > revision;
  return isDeletedLater ? { method: 'DELETE', path: `/children/${id}` } : null;
}
