import { listRemoteKeys } from '@minnebo/domain/media/media.js';
import { getParentId, RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { findChild } from '../../repositories/children.js';
import { findRoleAndStatus } from '../../repositories/memberships.js';
import { getPrivatePartition, SCOPES } from '../../repositories/sync/partitions.js';
import {
  findRecord,
  listAttachments,
  listAttachmentsOfAuthor,
  saveRecord,
  setRecordDeletedAt,
  setUniqueKey,
} from '../../repositories/sync/records.js';
import {
  deleteRecordSources,
  insertRecordSources,
  listDependentIds,
} from '../../repositories/sync/recordSources.js';
import { copyMedia, updateMediaReferences } from '../media/references.js';

const QUOTED_FIELDS = Object.values(RECORD_TYPES).flatMap(
  ({ quotation }) => quotation?.sourceFields ?? [],
);

// Every write of a record. These run in `runRecordTransaction`, check nothing, and return the new
// revision. `record` is the stored version, whose `data` is absent if the partition has none.

/** Stores `data`, or a tombstone for null, and keeps everything that depends on it in step. */
export function writeRecord(transaction, partition, record, data) {
  const { database, partitionCounters, getNowMs } = transaction;
  const { type, id, authorId, data: previousData } = record;
  if (partition.scope === 'shared') {
    updateSources(database, partition, record, data);
    if (!data) hideDependents(transaction, partition, id);
    else if (previousData) hideOutdatedDependents(transaction, partition, record, data);
  }
  updateMediaReferences(transaction, partition, id, { previousData, data });

  const revision = partitionCounters.incrementRevision(partition);
  const parentId = getParentId(type, data);
  const date = data && RECORD_TYPES[type].getDate(data);
  const row = { type, id, revision, authorId, parentId, date, data };
  partitionCounters.addRecordBytes(partition, saveRecord(database, partition, row));
  if (partition.scope === 'shared') updateUniqueKey(database, partition, record, data);
  if (data?.deletedAt || previousData?.deletedAt) {
    setRecordDeletedAt(database, partition, id, data?.deletedAt ? getNowMs() : null);
  }
  // A device must pull the parent's tombstone first, so that a conflict copy can keep its attachments.
  if (!data) purgeAttachments(transaction, partition, id);
  return revision;
}

/** Stores `data` in `partition` with its files and attachments, and leaves tombstones in the source. */
export function moveRecord(transaction, { sourcePartition, partition }, record, data) {
  const previousKeys = listRemoteKeys(record.data);
  const retainedKeys = listRemoteKeys(data).filter((key) => previousKeys.includes(key));
  copyMedia(transaction, sourcePartition, partition, retainedKeys);
  // What one child's family wrote must not follow a record whose childId has changed.
  const attachments = listAttachments(transaction.database, sourcePartition, record.id).filter(
    (attachment) => attachment.data.childId === data.childId,
  );
  writeRecord(transaction, sourcePartition, record, null);
  // An older app omits isOutdated. If it were kept, a record that its user hides would be resent.
  const movedData = record.data.isOutdated ? { ...data, isOutdated: false } : data;
  const revision = writeRecord(transaction, partition, { ...record, data: null }, movedData);
  for (const attachment of attachments) {
    writeRecord(transaction, partition, { ...attachment, data: null }, attachment.data);
  }
  return revision;
}

/** Covers every partition, including other accounts' private ones. */
export function purgeAttachmentsOfAuthor(transaction, authorId) {
  for (const scope of SCOPES) {
    for (const record of listAttachmentsOfAuthor(transaction.database, scope, authorId)) {
      writeRecord(transaction, { scope, id: record.partitionId }, record, null);
    }
  }
}

/** Returns the private partition that gets a shared record when `accountId` hides it. */
export function getHidingPartition(database, { type, authorId, data }, accountId) {
  // A deleted account has no membership, and neither has the author of an imported record.
  const isReturned =
    RECORD_TYPES[type].returnsToAuthor && findRoleAndStatus(database, authorId, data.childId);
  return getPrivatePartition(isReturned ? authorId : accountId);
}

/** Hides a shared record on behalf of the child's primary owner, and also sets `fields`. */
export function hideForOwner(transaction, sourcePartition, record, fields) {
  const { database } = transaction;
  const { ownerId } = findChild(database, sourcePartition.id);
  const partition = getHidingPartition(database, record, ownerId);
  const data = { ...record.data, ...RECORD_TYPES[record.type].visibility.hiddenFields, ...fields };
  return moveRecord(transaction, { sourcePartition, partition }, record, data);
}

function purgeAttachments(transaction, partition, parentId) {
  for (const attachment of listAttachments(transaction.database, partition, parentId)) {
    writeRecord(transaction, partition, attachment, null);
  }
}

function updateUniqueKey(database, partition, record, data) {
  const getKey = (version) => (version ? RECORD_TYPES[record.type].getUniqueKey(version) : null);
  const uniqueKey = getKey(data);
  if (uniqueKey !== getKey(record.data)) setUniqueKey(database, partition.id, record.id, uniqueKey);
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

function hideOutdatedDependents(transaction, partition, source, data) {
  const { database } = transaction;
  if (QUOTED_FIELDS.every((field) => data[field] === source.data[field])) return;
  for (const id of listDependentIds(database, partition.id, source.id)) {
    const record = findRecord(database, partition, id);
    if (!RECORD_TYPES[record.type].quotation?.isOutdated(record.data, source.data, data)) continue;
    hideForOwner(transaction, partition, record, { isOutdated: true });
  }
}
