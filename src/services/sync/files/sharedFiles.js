import { getChecksumsByKey } from '@minnebo/domain/media/media.js';
import {
  selectBaseVersionsByLocalPaths,
  selectMovedBaseVersions,
  selectSharedFiles,
} from '../../../database/sync/sharedFiles.js';
import { groupByKey } from '../../../utils/collections.js';

// A file that several records have is uploaded, downloaded and stored once.

/** Returns the `uploads` whose file the server has for another record, and so need not be sent. */
export async function listReusableUploads({ database }, uploads) {
  const candidates = uploads.filter(({ outboxEntry, checksum }) => outboxEntry && checksum);
  if (candidates.length === 0) return [];
  const paths = candidates.map((upload) => upload.path);
  const recordIds = candidates.map((upload) => upload.recordId);
  const baseVersions = [
    ...(await selectBaseVersionsByLocalPaths(database, paths)),
    ...(await selectMovedBaseVersions(database, recordIds)),
  ];
  const checksumMaps = baseVersions.map(({ data }) => getChecksumsByKey(data));
  const checksumsByKey = Object.assign({}, ...checksumMaps);
  return candidates.filter(({ remoteKey, checksum }) => checksumsByKey[remoteKey] === checksum);
}

/** Keeps one upload per file among queued records. The others reuse the file after its push. */
export function omitRepeatedUploads(uploads) {
  const uploadsByFile = groupByKey(uploads, ({ id, outboxEntry, remoteKey }) =>
    outboxEntry ? remoteKey : id,
  );
  return [...uploadsByFile.values()].map(([firstUpload]) => firstUpload);
}

/**
 * Gives the downloads of one file one `path`, and sets `isStored` if the device has that file. A
 * download's `checksum` is the server's for that record's partition. Matching by `remoteKey` alone
 * would let a member's record obtain a file that has since become private.
 */
export async function shareDownloadPaths({ database }, downloads) {
  const recordIds = downloads.map((download) => download.recordId);
  const storedFiles = (await selectSharedFiles(database, recordIds)).filter(
    ({ path }) => !downloads.some(({ previousPath }) => previousPath === path),
  );
  return downloads.map((download) => {
    const isSameFile = ({ remoteKey, checksum }) =>
      remoteKey === download.remoteKey && checksum && checksum === download.checksum;
    const storedFile = storedFiles.find(isSameFile);
    const { path } = storedFile ?? downloads.find(isSameFile) ?? download;
    return { ...download, path, isStored: Boolean(storedFile) };
  });
}
