import { selectUnsentVideos } from '../../database/sync/unsentMedia.js';
import { runInTransaction } from '../common/journal.js';
import { getSetting, updateSettings } from '../settings.js';

/** True while video uploads and background downloads of originals must wait. */
export async function isWaitingForUnmeteredNetwork(context) {
  return context.network.isMetered() && !(await getSetting(context, 'allowsMeteredTransfers'));
}

/** Returns `{ recordId, remoteKey, bytes }` for each video that waits for an unmetered network. */
export async function listWaitingVideos(context) {
  if (!(await isWaitingForUnmeteredNetwork(context))) return [];
  const approvedKeys = await getApprovedKeys(context);
  const videos = await selectUnsentVideos(context.database);
  return videos.filter(({ remoteKey }) => !approvedKeys.has(remoteKey));
}

/** Lets the queued videos of `recordId`, or of every record without it, use a metered network. */
export function approveVideoUploads(context, recordId) {
  return runInTransaction(context, async (transactionContext) => {
    const approvedKeys = await getApprovedKeys(transactionContext);
    const approvedVideoKeys = (await selectUnsentVideos(transactionContext.database))
      .filter(
        (video) => !recordId || video.recordId === recordId || approvedKeys.has(video.remoteKey),
      )
      .map((video) => video.remoteKey);
    await updateSettings(transactionContext, { approvedVideoKeys });
  });
}

async function getApprovedKeys(context) {
  return new Set(await getSetting(context, 'approvedVideoKeys'));
}
