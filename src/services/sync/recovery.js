import { canManageChild } from '@minnebo/domain/permissions.js';
import { selectChildren } from '../../database/children.js';
import { enqueueChanges, outboxTable } from '../../database/outbox.js';
import { selectRecordsOfChild } from '../../database/records.js';
import { replaceAccountId } from '../../database/sync.js';
import {
  baseTable,
  cursorTable,
  deleteAllSyncState,
  deleteChildSyncState,
  PRIVATE_PARTITION_ID,
  rewindCursors,
} from '../../database/syncState.js';
import { getChild, getUserId, isAuthoredBy, LOCAL_AUTHOR_ID } from '../access.js';
import { countKeylessLetters } from '../letters/keys.js';
import { updateSettings } from '../settings.js';

// Every function runs in the context's transaction.

/**
 * Deletes the child's sync state and queues the rows that the user may write. The next run
 * merges them with what the server has, and uploads the rest.
 */
export async function resetChildSyncState(context, childId) {
  const { database } = context;
  const isOwner = canManageChild((await getChild(context, childId)).role);
  const userId = await getUserId(context);
  await deleteChildSyncState(database, childId);
  await rewindCursors(database, childId);
  for (const [type, rows] of await selectRecordsOfChild(database, childId)) {
    const writableRows = rows.filter((row) => isOwner || isAuthoredBy(row, userId));
    await enqueueChanges(database, type, writableRows);
  }
}

/** Resets every child. Each outbox entry keeps its `formerBase`, which dates it against the backup. */
export async function applyServerRestore(context) {
  const { database } = context;
  const bases = await baseTable.selectRows(database);
  const formerBasesById = new Map(
    bases.map(({ id, scope, revision }) => [id, { scope, revision }]),
  );
  await resetJournalSyncState(context);
  const entries = await outboxTable.selectRows(database);
  await outboxTable.upsertRows(
    database,
    entries.map((entry) => ({ ...entry, formerBase: formerBasesById.get(entry.id) })),
  );
}

/** Makes `accountId` the account that this journal syncs with. */
export async function assignJournalToAccount(context, accountId) {
  const previousUserId = await getUserId(context);
  await replaceAccountId(context.database, [previousUserId, LOCAL_AUTHOR_ID], accountId);
  await updateSettings(context, {
    journalAccountId: accountId,
    serverEpoch: null,
    lastSyncedAt: null,
  });
  // A journal that has never synced has no sync state, and all its rows are queued.
  if (previousUserId !== LOCAL_AUTHOR_ID) await resetJournalSyncState(context);
}

/** A phone transfer copies the cursors but not the secure store, so the keys are pulled again. */
export async function requestMissingLetterKeys(context) {
  if ((await countKeylessLetters(context)) === 0) return;
  await cursorTable.deleteRows(context.database, [PRIVATE_PARTITION_ID]);
}

async function resetJournalSyncState(context) {
  await deleteAllSyncState(context.database);
  for (const child of await selectChildren(context.database)) {
    await resetChildSyncState(context, child.id);
  }
}
