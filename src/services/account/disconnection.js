import { summarizeMissingFiles } from '../storage/missingFiles.js';
import { listSharedChildHidings } from '../sync/hidings.js';

/**
 * Returns `{ hidingCount, missingFiles }`: what the device can no longer send or download once it
 * has left the journal's account.
 */
export async function previewDisconnection(context) {
  return {
    hidingCount: (await listSharedChildHidings(context)).length,
    missingFiles: await summarizeMissingFiles(context),
  };
}
