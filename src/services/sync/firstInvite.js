import { selectChildren, updateChild } from '../../database/children.js';
import { saveRecords } from '../../database/common/records.js';
import { selectUnsyncedNonPrivateMemories } from '../../database/family/family.js';
import { indexById } from '../../utils/collections.js';
import { getChild } from '../common/access.js';
import { runInTransaction } from '../common/journal.js';
import { getTimestamp } from '../common/time.js';
import { updateSettings } from '../settings.js';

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
 * Applies `earlierVisibility` to the memories that the server lacks, in the context's
 * transaction. From here on, the Composer shows the private toggle.
 */
export async function markChildShared(context, childId, earlierVisibility) {
  const child = await getChild(context, childId);
  if (child.sharedCloud) return;
  if (earlierVisibility !== 'shared') {
    const memories = await selectUnsyncedNonPrivateMemories(context.database, childId);
    await saveVisibility(context, memories, { isPrivate: true });
  }
  await updateChild(context.database, child, { sharedCloud: true });
  await updateSettings(context, { [getMarkedIdsKey(childId)]: null });
}

export function getMarkedIdsKey(childId) {
  return `memoryIdsMarkedPrivate.${childId}`;
}

export function saveVisibility(context, memories, { isPrivate }) {
  const updatedAt = getTimestamp(context);
  const localRows = memories.map((memory) => ({ ...memory, isPrivate, updatedAt }));
  return saveRecords(context.database, 'memory', localRows);
}
