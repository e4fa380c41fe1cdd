import { getChecksumsByKey } from '@minnebo/domain/media/media.js';
import { listReferencingData } from '../../repositories/media/mediaReferences.js';
import { findMediaRow, isStoredFile } from '../../repositories/media/mediaRows.js';

/**
 * Returns the `{ checksum, totalBytes }` that `remoteKey` stands for in the partition, from its
 * stored file or else from the records that lack it. Either can be unknown.
 */
export function getKnownFile(database, partition, remoteKey) {
  const row = findMediaRow(database, partition, remoteKey);
  if (isStoredFile(row)) return row;
  const checksums = listReferencingData(database, partition, remoteKey).map(
    (data) => getChecksumsByKey(data)[remoteKey],
  );
  return { checksum: checksums.find(Boolean), isReferenced: checksums.length > 0 };
}

/** Compares only what is known of both files. */
export function areDifferentFiles(file, otherFile) {
  return ['checksum', 'totalBytes'].some(
    (field) => file[field] && otherFile[field] && file[field] !== otherFile[field],
  );
}
