import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { sumBy } from 'es-toolkit/math';
import { groupByKey, listIds, splitBySize } from '../../../utils/collections.js';
import { getUsableBytes } from '../../media/files.js';

// The staged files and the zip file exist at the same time.
export const SPACE_FACTOR = 2;
// The app that receives a part can still hold its own copy while the next one is made.
const PART_SPACE_FACTOR = 3;

/**
 * Returns `{ memoryIds, estimatedBytes }` for each part, oldest memories first. A journal that fits
 * has one. Every part also holds all records other than memories. Otherwise the app could generate
 * a recap from restored memories before the exported recap with the same ID is restored.
 */
export async function planParts(context, { records, estimatedBytes, bytesByRecordId }) {
  const usableBytes = await getUsableBytes(context);
  if (SPACE_FACTOR * estimatedBytes <= usableBytes || records.memories.length === 0) {
    return [{ memoryIds: listIds(records.memories), estimatedBytes }];
  }
  const sumBytes = (memories) => sumBy(memories, ({ id }) => bytesByRecordId.get(id));
  const commonBytes = estimatedBytes - sumBytes(records.memories);
  const maxMemoryBytes = usableBytes / PART_SPACE_FACTOR - commonBytes;
  return splitBySize(groupEqualMemories(records.memories), maxMemoryBytes, sumBytes)
    .map((groups) => groups.flat())
    .map((memories) => ({
      memoryIds: listIds(memories),
      estimatedBytes: commonBytes + sumBytes(memories),
    }));
}

/** `planRestore` matches by content, so it would merge equal memories from different parts. */
function groupEqualMemories(memories) {
  const { listContentValues } = RECORD_TYPES.memory.export;
  const groups = groupByKey(memories, (memory) => JSON.stringify(listContentValues(memory)));
  return [...groups.values()].sort(
    ([first], [second]) => Date.parse(first.date) - Date.parse(second.date),
  );
}
