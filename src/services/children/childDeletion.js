import { AppError } from '@minnebo/domain/errors.js';
import { validateConfirmationText } from '@minnebo/domain/validation.js';
import { countChildMemories, selectUnsentMemories } from '../../database/memories/memories.js';
import { isKnownToServer } from '../../database/sync/syncState.js';
import { MAX_NAMED_MEMORY_COUNT } from '../../utils/syncFormatters.js';
import { authorizeChild } from '../common/access.js';
import { sendApiRequest } from '../common/api.js';
import { runInTransaction } from '../common/journal.js';
import { getAccount } from '../common/session.js';
import { deleteReleasedFiles } from '../media/files.js';
import { getSetting, updateSettings } from '../settings.js';
import { cancelSyncRuns, enableSync, pullRecords } from '../sync/index.js';
import { deleteChildRows, storeChildTombstone } from '../sync/removal.js';

// The server no longer has the child, for example because the previous response was lost.
const ALREADY_DELETED_CODES = ['not_found', 'access_removed'];

/**
 * Returns `{ isSynced, memoryCount, unsentMemoryCount }`. The server counts a synced child's
 * memories, because this device can lack some. Unsent memories cannot be undeleted.
 */
export async function previewChildDeletion(context, id) {
  await authorizeChild(context, id, 'child.delete');
  const { memoryCount, unsentMemoryCount } = await countChildMemories(context.database, id);
  const isSynced = await isKnownToServer(context.database, id);
  if (!isSynced) return { isSynced, memoryCount, unsentMemoryCount };
  const remoteChild = (await fetchOwnedChildren(context)).find((child) => child.id === id);
  const totalCount = (remoteChild?.memoryCount ?? 0) + unsentMemoryCount;
  return { isSynced, memoryCount: Math.max(memoryCount, totalCount), unsentMemoryCount };
}

export function listNewestUnsentMemories({ database }, id) {
  return selectUnsentMemories(database, id, MAX_NAMED_MEMORY_COUNT);
}

/** `confirmationText` must be the child's name. A synced child is deleted on the server first. */
export async function deleteChild(context, { id, confirmationText }) {
  const child = await authorizeChild(context, id, 'child.delete');
  validateConfirmationText(confirmationText, child.name);
  // An active run could create the child on the server, or keep its unsent memories as a new child.
  await cancelSyncRuns(context);
  const deletion =
    (await isKnownToServer(context.database, id)) && (await requestDeletion(context, id));
  await runInTransaction(context, async (transactionContext) => {
    await deleteChildRows(transactionContext, id);
    if (deletion) await storeChildTombstone(transactionContext, { id, ...deletion });
  });
  await deleteReleasedFiles(context);
}

/** Returns `{ id, name, memoryCount, purgeAt }` for each child that the account can undelete. */
export async function listDeletedChildren(context) {
  return (await fetchOwnedChildren(context)).filter((child) => child.purgeAt);
}

/** Turns sync on, and resolves when the child's Timeline can be shown again. */
export async function undeleteChild(context, id) {
  await sendOwnerRequest(context, { method: 'POST', path: `/children/${id}/undelete` });
  await enableSync(context);
  await updateSettings(context, { selectedChildId: id });
  await pullRecords(context);
}

async function requestDeletion(context, id) {
  try {
    return await sendOwnerRequest(context, { method: 'DELETE', path: `/children/${id}` });
  } catch (error) {
    if (!ALREADY_DELETED_CODES.includes(error.code)) throw error;
    return null;
  }
}

async function fetchOwnedChildren(context) {
  return (await sendOwnerRequest(context, { path: '/children' })).children;
}

/** Requires `journalAccountId` to be signed in: any other gets `not_found`, as for a deleted child. */
async function sendOwnerRequest(context, request) {
  const account = await getAccount(context);
  const journalAccountId = (await getSetting(context, 'journalAccountId')) ?? account?.id;
  if (account && account.id === journalAccountId) return sendApiRequest(context, request);
  throw new AppError('journal_account_required', `account ${journalAccountId} is not signed in`);
}
