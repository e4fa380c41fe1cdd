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
import { rejectEntry } from '../failures.js';

/**
 * Returns the change for each queued record, and stores it first, so that its result can be asked
 * for if the response is lost. A record's `missingKeys` are the files that the device lacks.
 */
export async function stageChanges(context, localRecords) {
  const userId = await getUserId(context);
  const baseEpoch = await getSetting(context, 'serverEpoch');
  const childrenById = indexById(await selectChildren(context.database));
  const sentChanges = [];
  for (const localRecord of await addressAttachments(context, localRecords)) {
    const { type, id, row, base, entry } = localRecord;
    const data = row && extractRecordData(type, row);
    if (isHiding(localRecord)) sentChanges.push(buildHiding(context, localRecord, baseEpoch));
    else if (data) sentChanges.push(buildWrite(context, localRecord, data, userId));
    else if (row) await rejectEntry(context, entry, 'invalid_record');
    else if (base || isLostPurge(localRecord) || mayBeShared(localRecord, childrenById)) {
      sentChanges.push(buildPurge(context, localRecord));
    } else await outboxTable.deleteRows(context.database, [id]);
  }
  await sentChangeTable.upsertRows(context.database, sentChanges);
  return sentChanges;
}

/** True if the record's next change carries no files. */
export function hasPreliminaryChange(localRecord) {
  return isHiding(localRecord) || hasDeferredFiles(localRecord);
}

/** Gives each attachment's entry the scope in which the device last saw it, or else its parent. */
async function addressAttachments({ database }, localRecords) {
  const parentIds = localRecords.map(({ type, row }) => getParentId(type, row)).filter(Boolean);
  const parentBasesById = indexById(await selectByIds(database, baseVersionTable, parentIds));
  return localRecords.map((localRecord) => {
    const { type, row, base, entry } = localRecord;
    if (!isAttachmentType(type)) return localRecord;
    const knownBase = base ?? parentBasesById.get(getParentId(type, row));
    // Without a base, a row has lost its parent, and a purge is repeated for a restored server.
    const scope = knownBase?.scope ?? (row ? 'shared' : 'private');
    return { ...localRecord, entry: { ...entry, scope } };
  });
}

/**
 * After a restore, the tombstone stops a device that missed the purge from uploading the record. It
 * would also stop the author to whom a record has returned.
 */
function isLostPurge({ type, entry }) {
  return Boolean(entry.formerBase) && !RECORD_TYPES[type].returnsToAuthor;
}

/** A removed member cannot pull the shared scope, so it can hold a record that has no base. */
function mayBeShared({ type, entry }, childrenById) {
  const { visibility, returnsToAuthor } = RECORD_TYPES[type];
  if (!visibility || returnsToAuthor) return false;
  return childrenById.get(entry.childId)?.accessStatus === 'removed';
}

function isHiding({ base, entry }) {
  return base?.scope === 'shared' && entry.scope === 'private';
}

/**
 * True if the record's new files follow in a second change. The server accepts uploads only for a
 * child that it has, and a refused upload must not delay a deletion.
 */
function hasDeferredFiles({ id, row, base, entry }) {
  const isChildCreation = id === entry.childId && !base;
  const isDeletion = Boolean(row?.deletedAt && base && !base.data.deletedAt);
  if (!isChildCreation && !isDeletion) return false;
  const baseKeys = listRemoteKeys(base?.data);
  return listRemoteKeys(row).some((remoteKey) => !baseKeys.includes(remoteKey));
}

/** A hiding precedes the status, so `baseEpoch` lets the server tell a base that a restore has lost. */
function buildHiding(context, localRecord, baseEpoch) {
  const { type, row, base, entry } = localRecord;
  const { schema, hiddenFields } = RECORD_TYPES[type].visibility;
  // A deleted source would expire on the server, even if the destination of its move never arrives.
  const deletedAt = entry.destinationId ? null : getTimestamp(context);
  const purgedRow = { ...base.data, ...hiddenFields, deletedAt };
  const data = schema.parse(row ?? purgedRow);
  return keepEntry(buildSentChange(context, localRecord, { operation: 'hide', baseEpoch, data }));
}

function buildWrite(context, localRecord, data, userId) {
  const { row, base, entry, missingKeys } = localRecord;
  const isPreliminary = hasDeferredFiles(localRecord);
  const sentChange = buildSentChange(context, localRecord, {
    operation: base && base.scope !== entry.scope ? 'move' : 'put',
    authorId: row.authorId && !isAuthoredBy(row, userId) ? row.authorId : userId,
    data: isPreliminary ? { ...data, media: base?.data.media ?? [] } : data,
    ...(missingKeys.length > 0 && { missingKeys }),
  });
  return isPreliminary ? keepEntry(sentChange) : sentChange;
}

function buildPurge(context, localRecord) {
  return buildSentChange(context, localRecord, { operation: 'delete' });
}

function buildSentChange(context, { type, id, base, entry }, fields) {
  return {
    id,
    childId: entry.childId,
    scope: entry.scope,
    version: entry.version,
    change: { changeId: createId(context), type, id, baseRevision: base?.revision ?? 0, ...fields },
  };
}

/** Without a version, the acknowledgement leaves the outbox entry in place. */
function keepEntry(sentChange) {
  return { ...sentChange, version: null };
}
