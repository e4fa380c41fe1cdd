import { chunk } from 'es-toolkit/array';
import { selectChildren } from '../../database/children.js';
import { selectByIds } from '../../database/common/table.js';
import { memoryTable } from '../../database/memories/memories.js';
import { indexById } from '../../utils/collections.js';
import { runSteps } from '../../utils/progress.js';
import { getUserId, isRecordWritable } from '../common/access.js';

const BATCH_SIZE = 100;

/** Awaits `processBatch(memories)` for the stored memories among `memoryIds`, a batch at a time. */
export function runMemoryBatches({ database }, memoryIds, task, processBatch) {
  return runSteps(chunk(memoryIds, BATCH_SIZE), task, async (ids) =>
    processBatch(await selectByIds(database, memoryTable, ids)),
  );
}

/** Reads the user's roles once, so that checking each of thousands of memories needs no query. */
export async function loadAccess(context) {
  const userId = await getUserId(context);
  const childrenById = indexById(await selectChildren(context.database));
  const getChildOf = (memory) => childrenById.get(memory.childId);
  return {
    userId,
    getChildOf,
    isEditable: (row) => isRecordWritable(getChildOf(row), { type: 'memory', row }, userId),
  };
}
