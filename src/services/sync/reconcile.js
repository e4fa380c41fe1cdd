import { hasSameContent } from '@minnebo/domain/mergeMemory.js';
import { mergeRecord } from '@minnebo/domain/mergeRecord.js';
import { extractRecordData } from './localRecords.js';

// Decides what becomes of a local record. Each function returns an update for `storeLocalRecords`.

/** `remoteBase` is the pulled version, in the form of a base. `timestamp` is the current time. */
export function reconcilePulledRecord(localRecord, remoteBase, timestamp) {
  const { type, id, row, base, entry } = localRecord;
  const local = entry && getPendingData(localRecord, remoteBase, timestamp);
  if (!local) return { type, id, row: buildRow(localRecord, remoteBase), base: remoteBase };

  const remote = remoteBase.data;
  const { data, needsConflictCopy } = mergeRecord(type, { base: base?.data, local, remote });
  return {
    type,
    id,
    row: buildRow(localRecord, { ...remoteBase, data }),
    base: remoteBase,
    isPending: serializeData(type, data) !== serializeData(type, remote),
    conflictingRow: needsConflictCopy && row,
  };
}

/** Deletes the record, and keeps a pending edit as a conflict copy. */
export function reconcileTombstone(localRecord) {
  const { type, id } = localRecord;
  return { type, id, row: null, base: null, conflictingRow: getEditedMemory(localRecord) };
}

/** Reverts the record to its base, or deletes it if it has none, and keeps a conflict copy. */
export function reconcileForbiddenChange(localRecord) {
  const { base } = localRecord;
  return { ...reconcileTombstone(localRecord), base, row: base && buildRow(localRecord, base) };
}

function getPendingData({ type, row, base }, remoteBase, timestamp) {
  if (row) return extractRecordData(type, row) ?? row;
  if (type !== 'memory') return null;
  // A newer record cancels the purge, but not the deletion that came before it.
  const { data } = base ?? remoteBase;
  return { ...data, deletedAt: data.deletedAt ?? timestamp };
}

function getEditedMemory({ type, row, base, entry }) {
  const isEdited = type === 'memory' && row && entry && !(base && hasSameContent(row, base.data));
  return isEdited ? row : null;
}

/** Keeps the row's device-only fields, such as a child's role and a letter's wrapped key. */
function buildRow({ type, id, row }, { authorId, data }) {
  return { ...row, ...data, id, [type === 'child' ? 'ownerId' : 'authorId']: authorId };
}

function serializeData(type, data) {
  return JSON.stringify(extractRecordData(type, data));
}
