import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { saveConflictCopies } from '../../common/conflictCopy.js';
import { buildMemory } from '../../memories.js';

/** Stores the text of each attachment that the user can no longer send as a private memory. */
export function saveRefusedAttachments(context, localRecords) {
  const memories = localRecords
    .filter(isUnsentOwnRecord)
    .map(({ type, row }) => RECORD_TYPES[type].getFallbackMemoryFields(row))
    .filter(Boolean)
    .map((fields) => buildMemory(context, fields));
  return saveConflictCopies(context, 'memory', memories);
}

/** An entry with `formerBase` or `syncedEpoch` repeats a record that the server has had. */
function isUnsentOwnRecord({ row, base, entry }) {
  return row?.isOwn && entry && !base && !entry.formerBase && !entry.syncedEpoch;
}
