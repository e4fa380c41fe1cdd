import { keepOmittedFields } from '@minnebo/domain/records/fields.js';
import {
  extractRecordData,
  isAttachmentType,
  RECORD_TYPES,
} from '@minnebo/domain/records/index.js';
import { UNKNOWN_REVISION } from '../../database/sync/syncState.js';
import { isAuthoredBy } from '../common/access.js';

// A function named `reconcile…` or `revert…` returns an update for `storeLocalRecords`.

/**
 * Merges the pulled `record` with any queued change. `commonRevision` is 0 except after a server
 * rollback, when a `record` up to that revision is unchanged since the server's backup.
 */
export function reconcilePulledRecord(localRecord, record, commonRevision) {
  const { type, localRow, outboxEntry } = localRecord;
  if (!outboxEntry) {
    return { ...localRecord, localRow: buildRow(localRecord, record), baseVersion: record };
  }
  const isRolledBack = hasLaterFormerBase(localRecord) && record.revision <= commonRevision;
  if (!localRow) return reconcileQueuedPurge(localRecord, record, isRolledBack);

  const remote = record.data;
  // `localRow` is a later version of the rolled-back record, so every local field must win.
  const isDescendant = isRolledBack && outboxEntry.formerBase.scope === record.scope;
  const base = isDescendant ? remote : localRecord.baseVersion?.data;
  const local = keepOmittedFields(extractRecordData(type, localRow) ?? localRow, base);
  const { data, conflictCopy } = RECORD_TYPES[type].merge({ base, local, remote });
  // `base` is absent only after an account change, a restored export or a server rollback.
  const copyReason = base || localRecord.hasChangedAccount ? 'edit' : 'restore';
  return {
    ...buildUpdate(localRecord, record, data),
    copy: conflictCopy && { ...addDevicePaths(conflictCopy, localRow), copyReason },
  };
}

/** Deletes the record, and keeps any queued change to an undeleted one as a conflict copy. */
export function reconcileTombstone(localRecord, userId) {
  const { type, id, localRow, baseVersion, outboxEntry } = localRecord;
  // An attachment also gets a tombstone when its parent is hidden, so its purge must still be sent.
  if (isAttachmentType(type) && outboxEntry && !localRow && baseVersion?.scope === 'shared') {
    const unknownVersion = { ...baseVersion, revision: UNKNOWN_REVISION };
    return { type, id, baseVersion: unknownVersion, isPending: true };
  }
  const isChanged =
    outboxEntry && localRow && !localRow.deletedAt && hasOwnChange(localRecord, userId);
  return { type, id, copy: isChanged && { ...localRow, copyReason: 'removal' } };
}

/** Handles a refused push. Returns null if dropping the change would lose content. */
export function reconcileForbiddenChange(localRecord, userId) {
  const { type, id, localRow, baseVersion, outboxEntry } = localRecord;
  const { buildCopy, visibility } = RECORD_TYPES[type];
  if (isAttachmentType(type)) {
    return baseVersion?.revision === UNKNOWN_REVISION ? { type, id } : revertChange(localRecord);
  }
  if (baseVersion?.scope === 'shared') return revertChange(localRecord);
  if (localRow && !buildCopy) return reconcileWithoutCopy(localRecord, userId);
  // A private push is refused only if its ID is in use, so the content moves to a new ID.
  if (outboxEntry.scope === 'private') {
    return { type, id, copy: localRow && { ...localRow, copyReason: 'removal' } };
  }
  if (!baseVersion) return revertChange(localRecord);
  const refusalFields = { ...visibility.hiddenFields, isConflictCopy: true, copyReason: 'refusal' };
  return { ...localRecord, localRow: { ...localRow, ...refusalFields }, isPending: true };
}

/** Makes a refused record private, or drops it if hiding would return it to another author. */
function reconcileWithoutCopy(localRecord, userId) {
  const { type, localRow, baseVersion, outboxEntry } = localRecord;
  const { visibility, returnsToAuthor } = RECORD_TYPES[type];
  const returnsToOtherAuthor = returnsToAuthor && !isAuthoredBy(localRow, userId);
  if (returnsToOtherAuthor && !baseVersion) return revertChange(localRecord);
  if (!visibility || outboxEntry.scope === 'private') return null;
  return { ...localRecord, localRow: { ...localRow, ...visibility.hiddenFields }, isPending: true };
}

/** Drops the queued change, and keeps its content as a conflict copy. */
export function revertChange(localRecord) {
  const { type, id, localRow, baseVersion } = localRecord;
  const hasContent = localRow && RECORD_TYPES[type].hasUnsentContent(localRow, baseVersion?.data);
  return {
    type,
    id,
    localRow: baseVersion && buildRow(localRecord, baseVersion),
    baseVersion,
    copy: hasContent && { ...localRow, copyReason: 'refusal' },
  };
}

/** False for a refused hiding of another author's record, which must not become a conflict copy. */
function hasOwnChange({ type, localRow, baseVersion, outboxEntry }, userId) {
  if (outboxEntry.errorCode === 'still_shared' && !isAuthoredBy(localRow, userId)) {
    return RECORD_TYPES[type].hasUnsentContent(localRow, baseVersion?.data);
  }
  return !isSameEdit(type, localRow, baseVersion?.data);
}

/** True if a rollback has lost the base version, and the device had pulled every edit before it. */
function hasLaterFormerBase({ baseVersion, outboxEntry: { formerBase } }) {
  return !baseVersion && formerBase && !formerBase.isRevisionUnknown;
}

/** Keeps the purge queued. If `record` has an edit that the user has not seen, hides it instead. */
function reconcileQueuedPurge(localRecord, record, isRolledBack) {
  const { type, baseVersion, outboxEntry } = localRecord;
  const isCovered = isRolledBack
    ? !outboxEntry.formerBase.isHiddenElsewhere
    : isSameEdit(type, record.data, baseVersion?.data);
  // An attachment has no `visibility`, so it is purged in any case.
  if (isCovered || isAttachmentType(type)) {
    return { ...localRecord, baseVersion: record, isPending: true };
  }
  const data = { ...record.data, ...RECORD_TYPES[type].visibility?.hiddenFields };
  return buildUpdate(localRecord, record, data);
}

function buildUpdate(localRecord, record, data) {
  const { type, id } = localRecord;
  return {
    type,
    id,
    localRow: buildRow(localRecord, { ...record, data }),
    baseVersion: record,
    isPending: serializeData(type, data) !== serializeData(type, record.data),
  };
}

/** Keeps the row's device-only fields, such as a child's role and a letter's wrapped key. */
function buildRow({ id, localRow }, { authorId, data }) {
  return { ...localRow, ...data, id, authorId };
}

function addDevicePaths(data, localRow) {
  const media = localRow.media.filter((item) => data.media.some(({ id }) => id === item.id));
  return { ...data, media };
}

function isSameEdit(type, data, baseData) {
  if (!baseData) return false;
  const { updatedAt } = baseData;
  return serializeData(type, { ...data, updatedAt }) === serializeData(type, baseData);
}

export function serializeData(type, data) {
  return JSON.stringify(extractRecordData(type, data) ?? data);
}
