import { selectDamagedPaths } from '../../database/media/storedFiles.js';
import { trimOriginalCache } from '../storage/eviction.js';
import { requestDownloads } from '../sync/index.js';
import { verifyNextFiles } from './verification.js';
import { cleanAllVideos } from './videoCleaning.js';

/** Runs in the background at each start. */
export async function maintainMediaFiles(context) {
  await verifyNextFiles(context);
  if ((await selectDamagedPaths(context.database)).size > 0) requestDownloads(context);
  await cleanAllVideos(context);
  await trimOriginalCache(context);
}
