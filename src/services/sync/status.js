import { isAllowed } from '@minnebo/domain/permissions.js';
import { selectChildren, updateChild } from '../../database/children.js';
import { clearOutboxErrors } from '../../database/sync/outbox.js';
import { rewindCursors } from '../../database/sync/syncState.js';
import { indexById } from '../../utils/collections.js';
import { getUserId } from '../common/access.js';
import { canRetryRefusedHiding } from './hidings.js';
import { getMembershipFields } from './membershipFields.js';
import { assignNewIds, findCopyId } from './recovery/newIds.js';
import { applyServerRollback } from './recovery/serverRollback.js';
import {
  applyRemoval,
  deleteOtherAuthorsRecords,
  isDeletedChild,
  storeChildTombstone,
} from './removal.js';

/** Applies a response of `GET /sync/status`, in the context's transaction. */
export async function applyStatus(context, status) {
  const remoteChildrenById = indexById(status.children);
  // Precedes `applyRemoval`, which deletes records whose base version says the server has them.
  await applyServerRollback(context, status);
  for (const child of await selectChildren(context.database)) {
    const remoteChild = remoteChildrenById.get(child.id);
    if (remoteChild?.status === 'active') await applyMembership(context, child, remoteChild);
    else if (remoteChild) await applyRemoval(context, child, remoteChild);
    // The server does not know this membership. The rows stay, but the user can no longer open them.
    else if (!isAllowed('child.own', child)) {
      await updateChild(context.database, child, { accessStatus: 'removed' });
    } else if (remoteChildrenById.has(await findCopyId(context, child))) {
      // The account has a copy of this child. With the copy's IDs, the pull merges the two.
      await assignNewIds(context, child.id);
    }
  }
  for (const remoteChild of status.children.filter(isDeletedChild)) {
    await storeChildTombstone(context, remoteChild);
  }
}

async function applyMembership(context, child, remoteChild) {
  const { database } = context;
  const userId = await getUserId(context);
  if (isOtherOwnersJournal(child, remoteChild, userId)) {
    await assignNewIds(context, child.id);
    return;
  }
  const hasRejoined = child.accessStatus === 'removed';
  if (hasRejoined) {
    // A rolled-back server sends no tombstone for a record that was created after its backup.
    await deleteOtherAuthorsRecords(context, child.id);
    await rewindCursors(database, child.id);
  }
  const membershipFields = getMembershipFields(remoteChild, userId);
  if (hasRejoined || (await havePermissionsChanged(context, child, membershipFields))) {
    await clearOutboxErrors(database, child.id);
  }
  // `applyRemoteFirstInvites` turns sharedCloud on, once it has applied the owner's choice.
  const sharedCloud = child.sharedCloud && remoteChild.sharedCloud;
  await updateChild(database, child, { ...membershipFields, sharedCloud });
}

/** True if `child` was synced by another owner's account, whose private records it can hold. */
function isOtherOwnersJournal(child, remoteChild, userId) {
  if (child.syncedAccountId === userId || !isAllowed('child.export', child)) return false;
  return (
    !isAllowed('child.export', remoteChild) ||
    remoteChild.owners.some((owner) => owner.userId === child.syncedAccountId)
  );
}

/** An equal `role` can have been lost and regained since the last status, or `owners` changed. */
async function havePermissionsChanged(context, child, membershipFields) {
  if (child.role !== membershipFields.role) return true;
  return canRetryRefusedHiding(context, { ...child, ...membershipFields });
}
