import { AppError } from '@minnebo/domain/errors.js';
import { childTable, selectChildren } from '../../database/children.js';
import { saveRecords } from '../../database/common/records.js';
import { selectByIds } from '../../database/common/table.js';
import {
  selectNonPrivateMemories,
  selectUnsyncedNonPrivateMemories,
} from '../../database/family/family.js';
import { memoryTable } from '../../database/memories/memories.js';
import { indexById, listIds } from '../../utils/collections.js';
import { getChild, authorizeChild } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { getTimestamp } from '../common/time.js';
import { getSetting, updateSettings } from '../settings.js';
import { keepYearbookContents } from '../yearbooks/privacy.js';

// The visibility of the memories that were saved before a child's first invite, and therefore
// without the private toggle.

export async function validateEarlierVisibility(context, childId, earlierVisibility) {
  const { sharedCloud } = await authorizeChild(context, childId, 'member.manage');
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
    await keepYearbookContents(context, childId, memories);
    await saveVisibility(context, memories, { isPrivate: true });
    await updateSettings(context, { [settingKey]: [...markedIds, ...listIds(memories)] });
  } else if (earlierVisibility === 'shared') {
    const memories = await selectByIds(database, memoryTable, markedIds);
    await saveVisibility(context, memories, { isPrivate: false });
    await updateSettings(context, { [settingKey]: null });
  }
}

/** Call it after the pull, before which every memory restored from an export looks unsynced. */
export function applyRemoteFirstInvites(context, status) {
  const remoteChildrenById = indexById(status.children);
  return runInTransaction(context, async (transactionContext) => {
    for (const { id } of await selectChildren(transactionContext.database)) {
      const { sharedCloud, earlierVisibility } = remoteChildrenById.get(id) ?? {};
      if (sharedCloud) await markChildShared(transactionContext, id, earlierVisibility);
    }
  });
}

/**
 * Applies the first invite's choice to the memories that the server lacks, in the context's
 * transaction. From here on, the Composer shows the private toggle.
 */
export async function markChildShared(context, childId, earlierVisibility) {
  const child = await getChild(context, childId);
  if (child.sharedCloud) return;
  if (earlierVisibility !== 'shared') {
    const memories = await selectUnsyncedNonPrivateMemories(context.database, childId);
    await saveVisibility(context, memories, { isPrivate: true });
  }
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
