import { selectDamagedPaths } from '../../database/media/storedFiles.js';
import { verifyNextFiles } from '../media/verification.js';
import { cleanAllVideos } from '../media/videoCleaning.js';
import { requestDownloads } from '../sync/index.js';
import { trimOriginalCache } from './eviction.js';

/** Runs in the background at each start. */
export async function maintainMediaFiles(context) {
  await verifyNextFiles(context);
  if ((await selectDamagedPaths(context.database)).size > 0) requestDownloads(context);
  await cleanAllVideos(context);
  await trimOriginalCache(context);
}
