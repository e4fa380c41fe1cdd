import { listRemoteKeys } from '@minnebo/domain/media.js';
import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { findChild } from '../../repositories/children.js';
import { getPrivatePartition } from '../../repositories/partitions.js';
import { findRecord, saveRecord, setRecordDeletedAt } from '../../repositories/records.js';
import {
  deleteRecordSources,
  insertRecordSources,
  listDependentIds,
} from '../../repositories/recordSources.js';
import { copyMedia, updateMediaReferences } from '../media/references.js';

// Every write of a record. These run in `runRecordTransaction`, check nothing, and return the new
// revision. `record` is the stored version, whose `data` is absent if the partition has none.

/** Stores `data`, or a tombstone for null, and keeps everything that depends on it in step. */
export function writeRecord(transaction, partition, record, data) {
  const { database, revisionCounter, getNowMs } = transaction;
  const { type, id, authorId, data: previousData } = record;
  if (partition.scope === 'shared') {
    updateSources(database, partition, record, data);
    if (!data) hideDependents(transaction, partition, id);
  }
  updateMediaReferences(transaction, partition, id, { previousData, data });

  const revision = revisionCounter.incrementRevision(partition);
  saveRecord(database, partition, { type, id, revision, authorId, data });
  if (data?.deletedAt || previousData?.deletedAt) {
    setRecordDeletedAt(database, partition, id, data?.deletedAt ? getNowMs() : null);
  }
  return revision;
}

/** Stores `data` in `partition` with the record's files, and leaves a tombstone in the source. */
export function moveRecord(transaction, { sourcePartition, partition }, record, data) {
  const previousKeys = listRemoteKeys(record.data);
  const retainedKeys = listRemoteKeys(data).filter((key) => previousKeys.includes(key));
  copyMedia(transaction, sourcePartition, partition, retainedKeys);
  writeRecord(transaction, sourcePartition, record, null);
  return writeRecord(transaction, partition, { ...record, data: null }, data);
}

/** Moves a shared record to the private scope of the child's owner. */
export function hideForOwner(transaction, sourcePartition, record) {
  const partition = getPrivatePartition(
    findChild(transaction.database, sourcePartition.id).ownerId,
  );
  const data = { ...record.data, ...RECORD_TYPES[record.type].visibility.hiddenFields };
  return moveRecord(transaction, { sourcePartition, partition }, record, data);
}

function updateSources(database, partition, record, data) {
  const { listSourceIds } = RECORD_TYPES[record.type];
  if (record.data) {
    deleteRecordSources(database, partition.id, record.id, listSourceIds(record.data));
  }
  if (data) insertRecordSources(database, partition.id, record.id, listSourceIds(data));
}

function hideDependents(transaction, partition, sourceId) {
  const { database } = transaction;
  for (const id of listDependentIds(database, partition.id, sourceId)) {
    hideForOwner(transaction, partition, findRecord(database, partition, id));
  }
}
