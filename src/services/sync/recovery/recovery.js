import { isAllowed } from '@minnebo/domain/permissions.js';
import { selectChildren } from '../../../database/children.js';
import { selectRecordsOfChild } from '../../../database/common/records.js';
import { replaceAccountId } from '../../../database/sync/accountIds.js';
import { enqueueChanges } from '../../../database/sync/outbox.js';
import {
  cursorTable,
  deleteAllSyncState,
  PRIVATE_PARTITION_ID,
} from '../../../database/sync/syncState.js';
import { getUserId, isOwnRecord, LOCAL_AUTHOR_ID } from '../../common/access.js';
import { countKeylessLetters } from '../../letters/keys.js';
import { updateSettings } from '../../settings.js';
import { recordAccountChange } from './accountChange.js';

// Every function runs in the context's transaction.

/** Queues those of the child's rows that `isSelected` accepts and that are the user's to upload. */
export async function enqueueWritableRows(context, child, isSelected = () => true) {
  const { database } = context;
  const userId = await getUserId(context);
  for (const [type, rows] of await selectRecordsOfChild(database, child.id)) {
    const isUploaded = (row) => isAllowed('child.own', child) || isOwnRecord(type, row, userId);
    await enqueueChanges(database, type, rows.filter(isSelected).filter(isUploaded));
  }
}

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

/** A phone transfer copies the cursors but not the secure store, so the keys are pulled again. */
export async function requestMissingLetterKeys(context) {
  if ((await countKeylessLetters(context)) === 0) return;
  await cursorTable.deleteRows(context.database, [PRIVATE_PARTITION_ID]);
}
