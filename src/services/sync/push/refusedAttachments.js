import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { saveConflictCopies } from '../../common/conflictCopy.js';
import { buildMemory } from '../../memories.js';

/** Stores the text of each attachment that the user can no longer send as a private memory. */
export function saveRefusedAttachments(context, localRecords) {
  const memories = localRecords
    .filter(isUnsentOwnRecord)
    .map(({ type, localRow }) => RECORD_TYPES[type].getFallbackMemoryFields(localRow))
    .filter(Boolean)
    .map((fields) => buildMemory(context, fields));
  return saveConflictCopies(context, 'memory', memories);
}

function isUnsentOwnRecord({ localRow, baseVersion, outboxEntry }) {
  const wasSynced = baseVersion || outboxEntry?.formerBase || outboxEntry?.syncedEpoch;
  return localRow?.isOwn && outboxEntry && !wasSynced;
}
