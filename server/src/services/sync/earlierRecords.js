import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { getPrivatePartition, getSharedPartition } from '../../repositories/sync/partitions.js';
import {
  findRecord,
  listDeletedRecordsOfChild,
  listRecordIds,
} from '../../repositories/sync/records.js';
import { hideForOwner, writeRecord } from './recordWrites.js';

/** Applies "Keep them private" to everything that the server has at the child's first invite. */
export function hideEarlierRecords(transaction, childId, ownerId) {
  const { database } = transaction;
  const partition = getSharedPartition(childId);
  for (const id of listRecordIds(database, partition)) {
    // Hiding a memory has already hidden the records that describe it.
    const record = findRecord(database, partition, id);
    if (record.data && RECORD_TYPES[record.type].visibility) {
      hideForOwner(transaction, partition, record);
    }
  }
  // Restoring one of these from Recently deleted would otherwise share it.
  for (const record of listDeletedRecordsOfChild(database, ownerId, childId)) {
    const data = { ...record.data, ...RECORD_TYPES[record.type].visibility.hiddenFields };
    writeRecord(transaction, getPrivatePartition(ownerId), record, data);
  }
}
