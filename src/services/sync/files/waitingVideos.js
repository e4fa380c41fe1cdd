import { selectByIds } from '../../../database/common/table.js';
import { outboxTable } from '../../../database/sync/outbox.js';
import { groupByKey, listIds } from '../../../utils/collections.js';
import { loadLocalRecords } from '../localRecords.js';
import { serializeData } from '../reconcile.js';

// A record whose new video waits for an unmetered network is pushed without it, and stays queued.
// `videos` is the result of `listWaitingVideos`.

/** With `version: null`, `applyResults` keeps the outbox entry, so the video follows later. */
export function omitWaitingVideos(localRecords, videos) {
  const videosByRecordId = groupByKey(videos, (video) => video.recordId);
  return localRecords.map((localRecord) => {
    const { id, localRow, outboxEntry } = localRecord;
    const waitingKeys = videosByRecordId.get(id)?.map((video) => video.remoteKey);
    if (!waitingKeys) return localRecord;
    const media = localRow.media.filter(({ remoteKey }) => !waitingKeys.includes(remoteKey));
    return {
      ...localRecord,
      localRow: { ...localRow, media },
      outboxEntry: { ...outboxEntry, version: null },
    };
  });
}

/** Returns the IDs of the queued records whose only unsent change is one of `videos`. */
export async function listVideoOnlyChangeIds(context, videos) {
  const recordIds = videos.map((video) => video.recordId);
  const outboxEntries = await selectByIds(context.database, outboxTable, recordIds);
  const localRecords = omitWaitingVideos(await loadLocalRecords(context, outboxEntries), videos);
  return listIds(localRecords.filter(isUnchanged));
}

function isUnchanged({ type, localRow, baseVersion }) {
  return baseVersion && serializeData(type, localRow) === serializeData(type, baseVersion.data);
}
