import { getRecordChildId } from '@minnebo/domain/records/index.js';
import { groupByKey, listIds } from '../../utils/collections.js';
import { defineTable, IN_LIST } from '../common/table.js';

export const mediaItemTable = defineTable({
  name: 'media_items',
  fields: [
    'recordId',
    'id',
    'type',
    'remoteKey',
    'thumbnailKey',
    'localPath',
    'thumbnailPath',
    'contentType',
    'bytes',
    'width',
    'height',
    'durationSec',
    'sourceHash',
    'captureHash',
    'captureMinuteKey',
    'checksum',
    'thumbnailChecksum',
  ],
  writeOnlyFields: ['itemIndex', 'recordChildId'],
});

/** Like `defineTable`, for rows that have a `media` array. */
export function defineTableWithMedia(definition) {
  const table = defineTable(definition);
  return {
    ...table,

    async selectRows(database, clauses, parameters) {
      const rows = await table.selectRows(database, clauses, parameters);
      const mediaByRecordId = await selectMediaByRecordId(database, listIds(rows));
      for (const row of rows) row.media = mediaByRecordId.get(row.id) ?? [];
      return rows;
    },

    async upsertRows(transaction, rows) {
      await table.upsertRows(transaction, rows);
      await replaceMediaItems(transaction, rows);
    },
  };
}

async function selectMediaByRecordId(database, recordIds) {
  const items = await mediaItemTable.selectRows(
    database,
    `WHERE record_id ${IN_LIST} ORDER BY record_id, item_index`,
    [JSON.stringify(recordIds)],
  );
  return groupByKey(items, (item) => item.recordId);
}

async function replaceMediaItems(transaction, records) {
  const recordIds = listIds(records);
  const storedMediaByRecordId = await selectMediaByRecordId(transaction, recordIds);
  const items = records.flatMap((record) =>
    record.media.map((item, itemIndex) => ({
      ...keepStoredFiles(item, storedMediaByRecordId.get(record.id) ?? []),
      recordId: record.id,
      recordChildId: getRecordChildId(record.id, record),
      itemIndex,
    })),
  );
  await transaction.runStatement(`DELETE FROM media_items WHERE record_id ${IN_LIST}`, [
    JSON.stringify(recordIds),
  ]);
  await mediaItemTable.upsertRows(transaction, items);
}

// A pulled item has no device paths. Storing it as it is would release the files on the device.
// A file also keeps its own checksum, so an older copy that differs elsewhere never replaces it.
function keepStoredFiles(item, storedMedia) {
  const storedItem = storedMedia.find(({ remoteKey }) => remoteKey === item.remoteKey);
  return {
    ...item,
    localPath: item.localPath ?? storedItem?.localPath,
    thumbnailPath: item.thumbnailPath ?? storedItem?.thumbnailPath,
    checksum: (storedItem?.localPath ? storedItem : item).checksum,
    thumbnailChecksum: (storedItem?.thumbnailPath ? storedItem : item).thumbnailChecksum,
  };
}
