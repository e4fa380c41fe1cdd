import { listRemoteKeys } from '@minnebo/domain/media/media.js';
import {
  extractRecordData,
  getParentId,
  isAttachmentType,
  RECORD_TYPES,
} from '@minnebo/domain/records/index.js';
import { selectChildren } from '../../../database/children.js';
import { selectByIds } from '../../../database/common/table.js';
import { outboxTable } from '../../../database/sync/outbox.js';
import { baseVersionTable, sentChangeTable } from '../../../database/sync/syncState.js';
import { indexById } from '../../../utils/collections.js';
import { getUserId, isAuthoredBy } from '../../common/access.js';
import { createId } from '../../common/ids.js';
import { getTimestamp } from '../../common/time.js';
import { getSetting } from '../../settings.js';
import { rejectOutboxEntry } from '../failures.js';

/**
 * Builds and stores a sent change for each local record, so that `resolveSentChanges` can get its
 * result after a lost response. A record's `missingKeys` are the files that the device lacks.
 */
export async function stageChanges(context, localRecords) {
  const userId = await getUserId(context);
  const baseEpoch = await getSetting(context, 'serverEpoch');
  const childrenById = indexById(await selectChildren(context.database));
  const sentChanges = [];
  for (const localRecord of await addressAttachments(context, localRecords)) {
    const { type, id, localRow, baseVersion, outboxEntry } = localRecord;
    const data = localRow && extractRecordData(type, localRow);
    if (isHiding(localRecord)) sentChanges.push(buildHiding(context, localRecord, baseEpoch));
    else if (data) sentChanges.push(buildWrite(context, localRecord, data, userId));
    else if (localRow) await rejectOutboxEntry(context, outboxEntry, 'invalid_record');
    else if (baseVersion || isLostPurge(localRecord) || mayBeShared(localRecord, childrenById)) {
      sentChanges.push(buildSentChange(context, localRecord, { operation: 'delete' }));
    } else await outboxTable.deleteRows(context.database, [id]);
  }
  await sentChangeTable.upsertRows(context.database, sentChanges);
  return sentChanges;
}

/** True if the record's next change carries no files. */
export function hasPreliminaryChange(localRecord) {
  return isHiding(localRecord) || hasDeferredFiles(localRecord);
}

/** Sets an attachment's `outboxEntry.scope` to that of its base version, or else of its parent's. */
async function addressAttachments({ database }, localRecords) {
  const parentIds = localRecords
    .map(({ type, localRow }) => getParentId(type, localRow))
    .filter(Boolean);
  const parentsById = indexById(await selectByIds(database, baseVersionTable, parentIds));
  return localRecords.map((localRecord) => {
    const { type, localRow, baseVersion, outboxEntry } = localRecord;
    if (!isAttachmentType(type)) return localRecord;
    const knownVersion = baseVersion ?? parentsById.get(getParentId(type, localRow));
    // Without either, the parent of `localRow` is gone, or a purge is repeated after a rollback.
    const scope = knownVersion?.scope ?? (localRow ? 'shared' : 'private');
    return { ...localRecord, outboxEntry: { ...outboxEntry, scope } };
  });
}

/**
 * True for a purge that a rollback has lost. Its tombstone stops stale devices from uploading the
 * record again, so it is not sent for a type with `returnsToAuthor`, whose author must upload it.
 */
function isLostPurge({ type, outboxEntry }) {
  return Boolean(outboxEntry.formerBase) && !RECORD_TYPES[type].returnsToAuthor;
}

/** A removed member cannot pull the shared scope, so a shared record can lack its base version. */
function mayBeShared({ type, outboxEntry }, childrenById) {
  const { visibility, returnsToAuthor } = RECORD_TYPES[type];
  if (!visibility || returnsToAuthor) return false;
  return childrenById.get(outboxEntry.childId)?.accessStatus === 'removed';
}

function isHiding({ baseVersion, outboxEntry }) {
  return baseVersion?.scope === 'shared' && outboxEntry.scope === 'private';
}

/**
 * True if the record's new files follow in a second change. The server accepts uploads only for a
 * child that it has, and a refused upload must not delay a deletion.
 */
function hasDeferredFiles({ id, localRow, baseVersion, outboxEntry }) {
  const isChildCreation = id === outboxEntry.childId && !baseVersion;
  const isDeletion = Boolean(localRow?.deletedAt && baseVersion && !baseVersion.data.deletedAt);
  if (!isChildCreation && !isDeletion) return false;
  const baseKeys = listRemoteKeys(baseVersion?.data);
  return listRemoteKeys(localRow).some((remoteKey) => !baseKeys.includes(remoteKey));
}

/** `baseEpoch` lets the server detect a `baseRevision` that was lost in an unnoticed rollback. */
function buildHiding(context, localRecord, baseEpoch) {
  const { type, localRow, baseVersion, outboxEntry } = localRecord;
  const { schema, hiddenFields } = RECORD_TYPES[type].visibility;
  // With `deletedAt`, the server would purge a moved record even if its destination is never sent.
  const deletedAt = outboxEntry.destinationId ? null : getTimestamp(context);
  const purgedRow = { ...baseVersion.data, ...hiddenFields, deletedAt };
  const data = schema.parse(localRow ?? purgedRow);
  return keepQueued(buildSentChange(context, localRecord, { operation: 'hide', baseEpoch, data }));
}

function buildWrite(context, localRecord, data, userId) {
  const { localRow, baseVersion, outboxEntry, missingKeys } = localRecord;
  const isPreliminary = hasDeferredFiles(localRecord);
  const sentChange = buildSentChange(context, localRecord, {
    operation: baseVersion && baseVersion.scope !== outboxEntry.scope ? 'move' : 'put',
    authorId: localRow.authorId && !isAuthoredBy(localRow, userId) ? localRow.authorId : userId,
    data: isPreliminary ? { ...data, media: baseVersion?.data.media ?? [] } : data,
    ...(missingKeys.length > 0 && { missingKeys }),
  });
  return isPreliminary ? keepQueued(sentChange) : sentChange;
}

function buildSentChange(context, { type, id, baseVersion, outboxEntry }, fields) {
  const { childId, scope, version } = outboxEntry;
  const baseRevision = baseVersion?.revision ?? 0;
  const change = { changeId: createId(context), type, id, baseRevision, ...fields };
  return { id, childId, scope, version, change };
}

/** With `version: null`, `applyResults` keeps the outbox entry, so another change follows. */
function keepQueued(sentChange) {
  return { ...sentChange, version: null };
}
