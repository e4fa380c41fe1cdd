import { hasSameContent } from './mergeMemory.js';
import { mergeRecord } from './mergeRecord.js';

// How a record from a backup meets the journal.

const CONTENT_FIELDS = {
  child: ['createdAt', 'name', 'birthDate'],
  memory: ['childId', 'kind', 'date', 'title', 'body'],
  milestone: ['childId', 'title', 'infoText'],
  recap: ['childId', 'period', 'start', 'end'],
  yearbook: ['childId', 'yearType', 'year'],
  letter: ['childId', 'ciphertext'],
};

/** Identifies a record without its ID, which sync replaces when the server has deleted that ID. */
export function getContentKey(type, record) {
  const values = CONTENT_FIELDS[type].map((field) => record[field]);
  const media = type === 'memory' ? record.media : [];
  return JSON.stringify([values, media.map((item) => [item.bytes, item.sourceHash])]);
}

export function isNewerVersion(record, otherRecord) {
  return Date.parse(record.updatedAt) > Date.parse(otherRecord.updatedAt);
}

/**
 * Applies the newer `restored` version to `stored`. It never deletes a record or shows one to the
 * family. `needsConflictCopy` is true when `record` lacks text or media of the stored memory.
 */
export function mergeNewerVersion(type, { stored, restored }) {
  if (type !== 'memory') {
    const { data } = mergeRecord(type, { base: null, local: stored, remote: restored });
    const visibility = type === 'recap' ? { sentAt: stored.sentAt } : {};
    return { record: { ...stored, ...data, ...visibility }, needsConflictCopy: false };
  }
  return {
    record: {
      ...restored,
      authorId: stored.authorId,
      isPrivate: stored.isPrivate || restored.isPrivate,
      deletedAt: stored.deletedAt,
    },
    needsConflictCopy: !hasSameContent(stored, restored),
  };
}
