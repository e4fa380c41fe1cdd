import { isAllowed } from '@minnebo/domain/permissions.js';
import { childTable, selectChildren } from '../../../database/children.js';
import { memberTable } from '../../../database/family/members.js';
import { replaceAccountId } from '../../../database/sync/accountIds.js';
import { outboxTable } from '../../../database/sync/outbox.js';
import { deleteAllSyncState } from '../../../database/sync/syncState.js';
import { listIds } from '../../../utils/collections.js';
import { getUserId, LOCAL_AUTHOR_ID } from '../../common/access.js';
import { getSetting, updateSettings } from '../../settings.js';
import { enqueueWritableRows } from '../localRecords.js';
import { recordAccountChange } from './accountChange.js';

// Every function runs in the context's transaction.

/** Makes `accountId` the account that this journal syncs with. */
export async function assignJournalToAccount(context, accountId) {
  const { database } = context;
  const previousUserId = await getUserId(context);
  const hasSynced = previousUserId !== LOCAL_AUTHOR_ID;
  if (hasSynced) await recordAccountChange(context, previousUserId, accountId);
  await replaceAccountId(database, [previousUserId, LOCAL_AUTHOR_ID], accountId);
  await updateSettings(context, {
    journalAccountId: accountId,
    serverEpoch: null,
    lastSyncedAt: null,
    lastFullySyncedAt: null,
  });
  // A journal that has never synced has no sync state, and all its rows are queued.
  if (!hasSynced) return;
  await deleteAllSyncState(database);
  for (const child of await selectChildren(database)) await enqueueWritableRows(context, child);
}

/**
 * Assigns the journal to `accountId`, with sync off, if it is empty or its account is deleted. Any
 * other journal changes account only after a confirmation.
 */
export async function releasePreviousAccount(context, { accountId, isPreviousAccountDeleted }) {
  const previousAccountId = await getSetting(context, 'journalAccountId');
  if (!previousAccountId || previousAccountId === accountId) return;
  if (!isPreviousAccountDeleted && !(await isJournalEmpty(context))) return;
  await endMemberships(context, previousAccountId);
  await assignJournalToAccount(context, accountId);
  await updateSettings(context, { isSyncPaused: false });
}

async function isJournalEmpty({ database }) {
  const children = await selectChildren(database);
  const queuedChanges = await outboxTable.selectRows(database, 'LIMIT 1');
  return children.length === 0 && queuedChanges.length === 0;
}

async function endMemberships({ database }, previousAccountId) {
  const children = (await selectChildren(database)).map((child) =>
    isAllowed('child.own', child)
      ? { ...child, sharedCloud: false, owners: null, ownerPlan: 'free' }
      : { ...child, accessStatus: 'removed' },
  );
  await childTable.upsertRows(database, children);

  // A removed member without `email` stays as the author name of their memories.
  const members = await memberTable.selectRows(database);
  const authors = members
    .filter(({ userId }) => userId && userId !== previousAccountId)
    .map((member) => ({ ...member, status: 'removed', email: null }));
  await memberTable.deleteRows(database, listIds(members));
  await memberTable.upsertRows(database, authors);
}
