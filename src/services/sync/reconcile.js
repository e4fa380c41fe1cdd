import { keepOmittedFields } from '@minnebo/domain/records/fields.js';
import {
  extractRecordData,
  isAttachmentType,
  RECORD_TYPES,
} from '@minnebo/domain/records/index.js';
import { UNKNOWN_REVISION } from '../../database/sync/syncState.js';
import { isAuthoredBy } from '../common/access.js';

// Decides what becomes of a local record. Each function returns an update for `storeLocalRecords`.

/**
 * `record` is the pulled version, in the form of a base. `commonRevision` is 0 except after a server
 * restore, when a record up to that revision is one that the restore has brought back.
 */
export function reconcilePulledRecord(localRecord, record, commonRevision) {
  const { type, row, entry } = localRecord;
  if (!entry) return { ...localRecord, row: buildRow(localRecord, record), base: record };
  const isRolledBack = hasLaterFormerBase(localRecord) && record.revision <= commonRevision;
  if (!row) return reconcileQueuedPurge(localRecord, record, isRolledBack);

  const remote = record.data;
  // The local version descends from a rolled-back one, so with that as its base it wins whole.
  const isDescendant = isRolledBack && entry.formerBase.scope === record.scope;
  const base = isDescendant ? remote : localRecord.base?.data;
  const local = keepOmittedFields(extractRecordData(type, row) ?? row, base);
  const { data, conflictCopy } = RECORD_TYPES[type].merge({ base, local, remote });
  // Only a change of account, or a restore of the device or the server, leaves both without a base.
  const copyReason = base || localRecord.hasChangedAccount ? 'edit' : 'restore';
  return {
    ...buildUpdate(localRecord, record, data),
    copy: conflictCopy && { ...addDevicePaths(conflictCopy, row), copyReason },
  };
}

/** Deletes the record, and keeps any queued change to an undeleted one as a conflict copy. */
export function reconcileTombstone({ type, id, row, base, entry }, userId) {
  // An attachment can have left with its parent, and would return with it unless the purge is sent.
  if (isAttachmentType(type) && entry && !row && base?.scope === 'shared') {
    return { type, id, base: { ...base, revision: UNKNOWN_REVISION }, isPending: true };
  }
  const isChanged =
    entry && row && !row.deletedAt && hasOwnChange({ type, row, base, entry }, userId);
  return { type, id, row: null, base: null, copy: isChanged && { ...row, copyReason: 'removal' } };
}

/** Returns null if the change cannot be dropped without losing content. */
export function reconcileForbiddenChange(localRecord, userId) {
  const { type, id, row, base, entry } = localRecord;
  const { buildCopy, visibility } = RECORD_TYPES[type];
  if (isAttachmentType(type)) {
    return base?.revision === UNKNOWN_REVISION ? { type, id } : revertToBase(localRecord);
  }
  if (base?.scope === 'shared') return revertToBase(localRecord);
  if (row && !buildCopy) return reconcileWithoutCopy(localRecord, userId);
  // The private scope forbids only an ID that is in use elsewhere.
  if (entry.scope === 'private') {
    return {
      ...reconcileTombstone(localRecord, userId),
      copy: row && { ...row, copyReason: 'removal' },
    };
  }
  if (!base) return revertToBase(localRecord);
  const refusalFields = { ...visibility.hiddenFields, isConflictCopy: true, copyReason: 'refusal' };
  return { ...localRecord, row: { ...row, ...refusalFields }, isPending: true };
}

/** A record that the shared scope refuses stays private, unless its author is the one who holds it. */
function reconcileWithoutCopy(localRecord, userId) {
  const { type, row, base, entry } = localRecord;
  const { visibility, returnsToAuthor } = RECORD_TYPES[type];
  if (returnsToAuthor && !base && !isAuthoredBy(row, userId)) return revertToBase(localRecord);
  if (!visibility || entry.scope === 'private') return null;
  return { ...localRecord, row: { ...row, ...visibility.hiddenFields }, isPending: true };
}

/** Drops the queued change, and keeps its content as a conflict copy. */
export function revertToBase(localRecord) {
  const { type, id, row, base } = localRecord;
  const hasContent = row && RECORD_TYPES[type].hasUnsentContent(row, base?.data);
  return {
    type,
    id,
    row: base && buildRow(localRecord, base),
    base,
    copy: hasContent && { ...row, copyReason: 'refusal' },
  };
}

/** A refused hiding gives the user no copy of another author's record. */
function hasOwnChange({ type, row, base, entry }, userId) {
  if (entry.errorCode === 'still_shared' && !isAuthoredBy(row, userId)) {
    return RECORD_TYPES[type].hasUnsentContent(row, base?.data);
  }
  return !isSameEdit(type, row, base?.data);
}

/** After a hiding that it has not pulled, the device can have missed an edit that the backup has. */
function hasLaterFormerBase({ base, entry: { formerBase } }) {
  return !base && formerBase && !formerBase.isRevisionUnknown;
}

/** A purge covers only what its user had seen. Any other version is kept, hidden. */
function reconcileQueuedPurge(localRecord, record, isRolledBack) {
  const { type, base, entry } = localRecord;
  const isCovered = isRolledBack
    ? !entry.formerBase.isHiddenElsewhere
    : isSameEdit(type, record.data, base?.data);
  // An attachment cannot be kept hidden.
  if (isCovered || isAttachmentType(type)) return { ...localRecord, base: record, isPending: true };
  const data = { ...record.data, ...RECORD_TYPES[type].visibility?.hiddenFields };
  return buildUpdate(localRecord, record, data);
}

function buildUpdate(localRecord, record, data) {
  const { type, id } = localRecord;
  return {
    type,
    id,
    row: buildRow(localRecord, { ...record, data }),
    base: record,
    isPending: serializeData(type, data) !== serializeData(type, record.data),
  };
}

/** Keeps the row's device-only fields, such as a child's role and a letter's wrapped key. */
function buildRow({ id, row }, { authorId, data }) {
  return { ...row, ...data, id, authorId };
}

function addDevicePaths(data, row) {
  return {
    ...data,
    media: row.media.filter((item) => data.media.some(({ id }) => id === item.id)),
  };
}

/** Compares everything but the time of the edit. */
function isSameEdit(type, data, baseData) {
  if (!baseData) return false;
  const { updatedAt } = baseData;
  return serializeData(type, { ...data, updatedAt }) === serializeData(type, baseData);
}

function serializeData(type, data) {
  return JSON.stringify(extractRecordData(type, data) ?? data);
}
