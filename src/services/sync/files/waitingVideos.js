import { extractRecordData } from '@minnebo/domain/records/index.js';
import { selectByIds } from '../../../database/common/table.js';
import { outboxTable } from '../../../database/sync/outbox.js';
import { groupByKey, listIds } from '../../../utils/collections.js';
import { loadLocalRecords } from '../localRecords.js';

// A record whose new video waits for an unmetered network is pushed without it, and stays queued.
// `videos` is the result of `listWaitingVideos`.

/** Without a `version`, the acknowledgement leaves the outbox entry in place. */
export function omitWaitingVideos(localRecords, videos) {
  const videosByRecordId = groupByKey(videos, (video) => video.recordId);
  return localRecords.map((localRecord) => {
    const { id, row, entry } = localRecord;
    const waitingKeys = videosByRecordId.get(id)?.map((video) => video.remoteKey);
    if (!waitingKeys) return localRecord;
    const media = row.media.filter(({ remoteKey }) => !waitingKeys.includes(remoteKey));
    return { ...localRecord, row: { ...row, media }, entry: { ...entry, version: null } };
  });
}

/** Returns the queued records of which the server lacks nothing but `videos`. */
export async function listVideoOnlyChangeIds(context, videos) {
  const recordIds = videos.map((video) => video.recordId);
  const entries = await selectByIds(context.database, outboxTable, recordIds);
  const localRecords = omitWaitingVideos(await loadLocalRecords(context, entries), videos);
  return listIds(localRecords.filter(equalsBase));
}

function equalsBase({ type, row, base }) {
  const serializeData = (data) => JSON.stringify(extractRecordData(type, data));
  return Boolean(base) && serializeData(row) === serializeData(base.data);
}
