import { listIds } from '../../utils/collections.js';
import { isAuthoredBy } from '../common/access.js';
import { moveMemoriesToChild } from '../siblings/transfers.js';
import { loadAccess, runMemoryBatches } from './batches.js';

/** `moveMemoriesToChild` for those of `transfer.memoryIds` that the user wrote and may edit. */
export async function moveOwnMemories(context, transfer, task) {
  const { userId, isEditable } = await loadAccess(context);
  const isMovable = (memory) =>
    !memory.deletedAt && isEditable(memory) && isAuthoredBy(memory, userId);
  const memoryIds = [];
  await runMemoryBatches(context, transfer.memoryIds, { signal: task?.signal }, (memories) =>
    memoryIds.push(...listIds(memories.filter(isMovable))),
  );
  return moveMemoriesToChild(context, { ...transfer, memoryIds }, task);
}
