import { sumBy } from 'es-toolkit/math';
import { selectThumbnailPaths, sumOriginalBytes } from '../../database/storage.js';
import { runSteps } from '../../utils/progress.js';
import { getUserId } from '../common/access.js';
import { sendApiRequest } from '../common/api.js';
import { omitEvictedOriginals } from './downloadPolicy.js';
import { sumEvictableBytes } from './eviction.js';
import { isWaitingForUnmeteredNetwork } from './meteredNetwork.js';
import { canDownloadOriginals, listServerOnlyOriginals } from './missingFiles.js';

/** Returns the sizes that the Storage screen shows for the device. */
export async function getDeviceUsage(context, task) {
  const serverOnlyOriginals = (await canDownloadOriginals(context))
    ? await listServerOnlyOriginals(context)
    : [];
  return {
    ...(await sumOriginalBytes(context.database, await getUserId(context))),
    thumbnailBytes: await sumThumbnailBytes(context, task),
    evictableBytes: await sumEvictableBytes(context),
    serverOnlyBytes: sumBy(serverOnlyOriginals, (file) => file.bytes),
    availableBytes: await context.files.getAvailableBytes(),
  };
}

/** True if originals would be downloading on an unmetered network. */
export async function hasWaitingDownloads(context) {
  if (!(await isWaitingForUnmeteredNetwork(context))) return false;
  return (await omitEvictedOriginals(context, await listServerOnlyOriginals(context))).length > 0;
}

/** Returns `{ usedBytes, quotaBytes }`. */
export function fetchAccountUsage(context, signal) {
  return sendApiRequest(context, { path: '/sync/quota', signal });
}

/** A thumbnail has no recorded size. */
async function sumThumbnailBytes({ database, files }, task) {
  let totalBytes = 0;
  await runSteps(await selectThumbnailPaths(database), task, async (path) => {
    totalBytes += (await files.getFileSize(files.getDocumentUri(path))) ?? 0;
  });
  return totalBytes;
}
