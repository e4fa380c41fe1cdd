import { AppError } from '@minnebo/domain/errors.js';
import { childTable, selectChildren } from '../../database/children.js';
import {
  hasSentChanges,
  selectNonPrivateMemories,
  selectUnsyncedNonPrivateMemories,
} from '../../database/family.js';
import { memoryTable } from '../../database/memories.js';
import { saveRecords } from '../../database/records.js';
import { selectByIds } from '../../database/table.js';
import { indexById, listIds } from '../../utils/collections.js';
import { getChild, getManagedChild } from '../access.js';
import { runInTransaction } from '../journal.js';
import { getSetting, updateSettings } from '../settings.js';
import { getTimestamp } from '../time.js';

// The visibility of the memories that were saved before a child's first invite, and therefore
// without the private toggle.

export async function validateEarlierVisibility(context, childId, earlierVisibility) {
  const { sharedCloud } = await getManagedChild(context, childId);
  if (sharedCloud || earlierVisibility) return;
  throw new AppError('earlierVisibility_required', 'earlierVisibility is not set', {
    field: 'earlierVisibility',
  });
}

/**
 * Runs in the context's transaction. `shared` changes only the memories that an unfinished attempt
 * marked private. Any other private memory, such as a conflict copy, stays private.
 */
export async function applyEarlierVisibility(context, childId, earlierVisibility) {
  await validateEarlierVisibility(context, childId, earlierVisibility);
  const { database } = context;
  const settingKey = getMarkedIdsKey(childId);
  const markedIds = (await getSetting(context, settingKey)) ?? [];

  if (earlierVisibility === 'private') {
    const memories = await selectNonPrivateMemories(database, childId);
    await saveVisibility(context, memories, { isPrivate: true });
    await updateSettings(context, { [settingKey]: [...markedIds, ...listIds(memories)] });
  } else if (earlierVisibility === 'shared') {
    const memories = await selectByIds(database, memoryTable, markedIds);
    await saveVisibility(context, memories, { isPrivate: false });
    await updateSettings(context, { [settingKey]: null });
  }
}

/**
 * Handles each child that `status` reports as shared by another device. The owner's choice there
 * did not cover the memories that only this device has, so they become private.
 */
export function applyRemoteFirstInvites(context, status, { hasPulled }) {
  const remoteChildrenById = indexById(status.children);
  return runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    for (const { id, sharedCloud } of await selectChildren(database)) {
      if (sharedCloud || !remoteChildrenById.get(id)?.sharedCloud) continue;
      // Until a pull, every restored memory looks unsynced. A sent change implies an earlier pull.
      if (!hasPulled && !(await hasSentChanges(database, id))) continue;
      const memories = await selectUnsyncedNonPrivateMemories(database, id);
      await saveVisibility(transactionContext, memories, { isPrivate: true });
      await markChildShared(transactionContext, id);
    }
  });
}

/** Runs in the context's transaction. From here on, the Composer shows the private toggle. */
export async function markChildShared(context, childId) {
  const child = await getChild(context, childId);
  await childTable.upsertRows(context.database, [{ ...child, sharedCloud: true }]);
  await updateSettings(context, { [getMarkedIdsKey(childId)]: null });
}

function getMarkedIdsKey(childId) {
  return `memoryIdsMarkedPrivate.${childId}`;
}

function saveVisibility(context, memories, { isPrivate }) {
  const updatedAt = getTimestamp(context);
  const rows = memories.map((memory) => ({ ...memory, isPrivate, updatedAt }));
  return saveRecords(context.database, 'memory', rows);
}
