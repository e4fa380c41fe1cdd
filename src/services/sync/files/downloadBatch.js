import pLimit from 'p-limit';
import { updateFilePaths } from '../../../database/media/missingFiles.js';
import { groupByKey } from '../../../utils/collections.js';
import { CONCURRENT_TRANSFER_COUNT, sendApiRequest } from '../../common/api.js';
import { createMediaPath, releaseMediaPaths, reserveMediaPaths } from '../../media/files.js';
import { getPartitionId, getPartitionParameters } from '../partitions.js';
import { fetchVerifiedFile } from './fileDownload.js';
import { shareDownloadPaths } from './sharedFiles.js';

/** Returns a download for each of `files` that the server has. */
export async function prepareDownloads(context, files, signal) {
  const downloads = [];
  for (const [partitionId, group] of groupByKey(files, getPartitionId)) {
    const remoteKeys = group.map((file) => file.remoteKey);
    const body = { ...getPartitionParameters(partitionId), remoteKeys };
    const request = { method: 'POST', path: '/media/urls', body, signal };
    const { urls, files: serverFiles } = await sendApiRequest(context, request);
    for (const file of group) {
      const serverFile = serverFiles[file.remoteKey];
      // An absent file was moved or deleted, which the next pull shows, or awaits its repair.
      if (!serverFile || !isSameFile(file, serverFile)) continue;
      downloads.push({
        ...file,
        url: urls[file.remoteKey],
        bytes: serverFile.bytes,
        checksum: serverFile.checksum,
        path: createMediaPath(context, file.contentType),
        previousPath: file.path,
      });
    }
  }
  return shareDownloadPaths(context, downloads);
}

/** An item of version 1.0.0 has no checksum, and a thumbnail no recorded size. */
function isSameFile({ checksum, bytes }, serverFile) {
  return checksum ? checksum === serverFile.checksum : !bytes || bytes === serverFile.bytes;
}

/** Returns the completed `downloads`, stored in one commit. A failure sets `lastError`. */
export async function storeDownloads(context, downloadRun, downloads) {
  const { database } = context;
  const downloadsByPath = groupByKey(downloads, (download) => download.path);
  const paths = [...downloadsByPath.keys()];
  const completedDownloads = [];
  try {
    await reserveMediaPaths(context, paths);
    await pLimit(CONCURRENT_TRANSFER_COUNT).map(downloadsByPath.values(), async (group) => {
      try {
        if (!group[0].isStored) await fetchVerifiedFile(context, group[0], downloadRun.signal);
        completedDownloads.push(...group);
      } catch (error) {
        downloadRun.lastError = error;
      }
    });
    await database.runTransaction((transaction) =>
      updateFilePaths(transaction, completedDownloads),
    );
    return completedDownloads;
  } finally {
    await releaseMediaPaths(context, paths);
  }
}
