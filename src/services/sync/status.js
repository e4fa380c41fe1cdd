import { canManageChild } from '@minnebo/domain/permissions.js';
import { childTable, selectChildren } from '../../database/children.js';
import { cursorTable, PRIVATE_PARTITION_ID } from '../../database/syncState.js';
import { indexById } from '../../utils/collections.js';
import { getSetting, updateSettings } from '../settings.js';
import { assignNewIds } from './newIds.js';
import { applyServerRestore, resetChildSyncState } from './recovery.js';
import { applyRemoval } from './removal.js';

export function getMembershipFields({ role, ownerPlan, sharedCloud }) {
  return { accessStatus: 'active', role, ownerPlan, sharedCloud };
}

/** Applies a response of `GET /sync/status`, in the context's transaction. */
export async function applyStatus(context, status) {
  const remoteChildrenById = indexById(status.children);
  // Removals come before a reset, which would make a deleted child look as if it had never synced.
  for (const { id } of status.children.filter((child) => child.status === 'removed')) {
    await applyRemoval(context, id);
  }
  await applyServerEpoch(context, status);
  for (const child of await selectChildren(context.database)) {
    const remoteChild = remoteChildrenById.get(child.id);
    if (remoteChild?.status === 'active') await applyMembership(context, child, remoteChild);
    // The server does not know this membership. The rows stay, but the user can no longer open them.
    else if (!canManageChild(child.role)) {
      await updateChild(context, child, { accessStatus: 'removed' });
    }
  }
}

async function applyServerEpoch(context, status) {
  const { serverEpoch } = status;
  const storedEpoch = await getSetting(context, 'serverEpoch');
  const isRestored = storedEpoch !== null && storedEpoch !== serverEpoch;
  if (isRestored || (await hasCursorAheadOfServer(context, status))) {
    await applyServerRestore(context);
  }
  if (storedEpoch !== serverEpoch) await updateSettings(context, { serverEpoch });
}

/** Detects a data directory that was copied back without the restore command. */
async function hasCursorAheadOfServer({ database }, { children, privateRevision }) {
  const partitionsById = indexById([
    ...children,
    { id: PRIVATE_PARTITION_ID, revision: privateRevision },
  ]);
  const cursors = await cursorTable.selectRows(database);
  return cursors.some(({ id, revision }) => revision > (partitionsById.get(id)?.revision ?? 0));
}

async function applyMembership(context, child, remoteChild) {
  // The phone holds another account's copy of this child, whose private records are not the member's.
  if (canManageChild(child.role) && !canManageChild(remoteChild.role)) {
    await assignNewIds(context, child.id);
    return;
  }
  if (child.accessStatus === 'removed') await resetChildSyncState(context, child.id);
  // `applyRemoteFirstInvites` turns sharedCloud on, once it has hidden the unsynced memories.
  const sharedCloud = child.sharedCloud && remoteChild.sharedCloud;
  await updateChild(context, child, { ...getMembershipFields(remoteChild), sharedCloud });
}

async function updateChild({ database }, child, fields) {
  const isChanged = Object.entries(fields).some(([field, value]) => child[field] !== value);
  if (isChanged) await childTable.upsertRows(database, [{ ...child, ...fields }]);
}
