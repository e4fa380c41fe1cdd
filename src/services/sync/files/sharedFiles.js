import { getChecksumsByKey } from '@minnebo/domain/media/media.js';
import {
  selectBasesByLocalPaths,
  selectMovedBases,
  selectSharedFiles,
} from '../../../database/sync/sharedFiles.js';
import { groupByKey } from '../../../utils/collections.js';

// A file that several records have is uploaded, downloaded and stored once.

/** Returns the uploads of files that the server has, and gives to a record that lists them as missing. */
export async function listAdoptableUploads({ database }, uploads) {
  const candidates = uploads.filter(({ entry, checksum }) => entry && checksum);
  if (candidates.length === 0) return [];
  const paths = candidates.map((upload) => upload.path);
  const recordIds = candidates.map((upload) => upload.recordId);
  const bases = [
    ...(await selectBasesByLocalPaths(database, paths)),
    ...(await selectMovedBases(database, recordIds)),
  ];
  const checksumsByKey = Object.assign({}, ...bases.map(({ data }) => getChecksumsByKey(data)));
  return candidates.filter(({ remoteKey, checksum }) => checksumsByKey[remoteKey] === checksum);
}

/** Keeps the first queued record's upload of each file. The others adopt it after that record's push. */
export function omitRepeatedUploads(uploads) {
  const uploadsByFile = groupByKey(uploads, ({ id, entry, remoteKey }) => (entry ? remoteKey : id));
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
