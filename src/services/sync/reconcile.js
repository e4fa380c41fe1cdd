import { hasSameContent } from '@minnebo/domain/mergeMemory.js';
import { mergeRecord } from '@minnebo/domain/mergeRecord.js';
import { extractRecordData } from './localRecords.js';

// Decides what becomes of a local record. Each function returns an update for `storeLocalRecords`.

// In a merge without a base, these take the server's value, and no conflict copy keeps the local one.
const OVERWRITTEN_FIELDS = {
  child: ['name', 'birthDate', 'media'],
  memory: ['date', 'milestoneId'],
  milestone: ['title', 'infoText', 'typicalAgeMonthsFrom', 'typicalAgeMonthsTo'],
};

/** `remoteBase` is the pulled version, in the form of a base. `timestamp` is the current time. */
export function reconcilePulledRecord(localRecord, remoteBase, timestamp) {
  const { type, id, row, base, entry } = localRecord;
  const local = entry && getPendingData(localRecord, remoteBase, timestamp);
  if (!local) return { type, id, row: buildRow(localRecord, remoteBase), base: remoteBase };

  const remote = remoteBase.data;
  const merge = mergeRecord(type, { base: base?.data, local, remote });
  const data = { ...merge.data, ...getFieldsNewerThanBackup(localRecord, local, remoteBase) };
  return {
    type,
    id,
    row: buildRow(localRecord, { ...remoteBase, data }),
    base: remoteBase,
    isPending: serializeData(type, data) !== serializeData(type, remote),
    conflictingRow: merge.needsConflictCopy && row,
  };
}

/** Deletes the record, and keeps a pending edit as a conflict copy. */
export function reconcileTombstone(localRecord) {
  const { type, id } = localRecord;
  return { type, id, row: null, base: null, conflictingRow: getEditedMemory(localRecord) };
}

/**
 * Repeats a purge that a server restore has undone. A memory that had only left the shared scope
 * becomes private, because this device cannot tell whether its author shared it again later.
 */
export function reconcileSupersededRecord(localRecord, remoteBase) {
  const { type, id, tombstone } = localRecord;
  const row = tombstone.isPurge ? null : { ...buildRow(localRecord, remoteBase), isPrivate: true };
  return { type, id, row, base: remoteBase, isPending: true };
}

/** Reverts the record to its base, or deletes it if it has none, and keeps a conflict copy. */
export function reconcileForbiddenChange(localRecord) {
  const { base } = localRecord;
  return { ...reconcileTombstone(localRecord), base, row: base && buildRow(localRecord, base) };
}

/** Returns the row of a memory with text or media that the server lacks, and otherwise null. */
export function getEditedMemory({ type, row, base, entry }) {
  const isEdited = type === 'memory' && row && entry && !(base && hasSameContent(row, base.data));
  return isEdited ? row : null;
}

function getPendingData({ type, row, base }, remoteBase, timestamp) {
  if (row) return extractRecordData(type, row) ?? row;
  if (type !== 'memory') return null;
  // A newer record cancels the purge, but not the deletion that came before it.
  const { data } = base ?? remoteBase;
  return { ...data, deletedAt: data.deletedAt ?? timestamp };
}

/** Keeps the row's device-only fields, such as a child's role and a letter's wrapped key. */
function buildRow({ type, id, row }, { authorId, data }) {
  return { ...row, ...data, id, [type === 'child' ? 'ownerId' : 'authorId']: authorId };
}

/** After a server restore, returns the local values unless the backup's record is the newer one. */
function getFieldsNewerThanBackup(
  { type, base, entry: { formerBase } },
  local,
  { scope, revision },
) {
  if (base || formerBase?.scope !== scope || formerBase.revision < revision) return {};
  const fields = OVERWRITTEN_FIELDS[type] ?? [];
  return Object.fromEntries(fields.map((field) => [field, local[field]]));
}

function serializeData(type, data) {
  return JSON.stringify(extractRecordData(type, data));
}
