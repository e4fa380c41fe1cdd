import {
  getParentId,
  getRecordChildId,
  getRecordScope,
  isAttachmentType,
  RECORD_TYPES,
} from '@minnebo/domain/records/index.js';
import { listIds } from '../../utils/collections.js';
import { defineTable, IN_LIST } from '../common/table.js';
import { IS_SYNCED_ITEM } from './unsentMedia.js';

/** The key under which a commit's `changes` list the IDs of newly queued records. */
export const QUEUED_RECORDS = 'queuedRecords';
/** Like QUEUED_RECORDS, for those that must leave the shared scope. */
export const QUEUED_HIDINGS = 'queuedHidings';

export const outboxTable = defineTable({
  name: 'outbox',
  fields: [
    'id',
    'type',
    'childId',
    'scope',
    'version',
    'failureCount',
    'errorCode',
    'isRejected',
    'formerBase',
    'syncedEpoch',
    'destinationId',
  ],
  booleanFields: ['isRejected'],
  jsonFields: ['formerBase'],
});

// The private scope needs no membership. A removed member's other entries wait for a rejoin.
const IS_SENDABLE = `(
  outbox.scope = 'private'
  OR outbox.child_id IN (SELECT id FROM children WHERE access_status = 'active')
)`;

const IS_WAITING_FOR_PARENT = `EXISTS (
  SELECT 1 FROM outbox AS parent LEFT JOIN sync_bases USING (id)
  WHERE parent.id = outbox.parent_id AND sync_bases.scope IS NOT parent.scope
)`;

const HAS_QUOTA_ERROR = "error_code = 'quota_exceeded'";

const IS_HIDING = `outbox.scope = 'private' AND EXISTS (
  SELECT 1 FROM sync_bases WHERE sync_bases.id = outbox.id AND sync_bases.scope = 'shared'
)`;

// A sent change whose response was lost can have shared the record too.
const HIDING_STATE = `CASE
  WHEN error_code = 'still_shared' THEN 'refused'
  WHEN ${IS_HIDING} OR outbox.scope = 'private' AND EXISTS (
    SELECT 1 FROM sent_changes WHERE sent_changes.id = outbox.id AND sent_changes.scope = 'shared'
  ) THEN 'pending'
  WHEN may_be_shared AND outbox.scope = 'private' AND outbox.id NOT IN (SELECT id FROM sync_bases)
    THEN 'unknown'
END`;

/** Returns SQL for a record's `syncState`: `local`, `pending`, `error` or `synced`. */
export function buildSyncStateSql(idColumn) {
  return `coalesce((
    SELECT CASE
      WHEN NOT EXISTS (SELECT 1 FROM settings WHERE id = 'isSyncEnabled' AND value = 'true')
        THEN 'local'
      WHEN error_code IS NULL THEN 'pending'
      ELSE 'error'
    END FROM outbox WHERE outbox.id = ${idColumn}
  ), 'synced')`;
}

/**
 * Returns SQL that is NULL unless the server can still share a record that this device has hidden:
 * `pending` until the server confirms the hiding, `refused` if the user may no longer hide it, and
 * `unknown` for a record from an export until the next sync.
 */
export function buildHidingStateSql(idColumn) {
  return `(SELECT ${HIDING_STATE} FROM outbox WHERE outbox.id = ${idColumn})`;
}

/** Returns `{ id, type, childId, hidingState }` for each record with a hiding state, purged or not. */
export function selectUnconfirmedHidings(database) {
  return database.getRows(
    `SELECT id, type, child_id AS childId, ${HIDING_STATE} AS hidingState FROM outbox
     WHERE scope = 'private' AND hidingState IS NOT NULL`,
  );
}

export async function hasUnconfirmedHidings(database, childId) {
  return (await selectUnconfirmedHidings(database)).some((hiding) => hiding.childId === childId);
}

/** Queues `rows`. Increments `version`, so the result of an earlier push keeps the outbox entry. */
export function enqueueChanges(transaction, type, rows) {
  return upsertOutboxEntries(transaction, type, rows, (row) => ({
    scope: getRecordScope(type, row),
    parentId: getParentId(type, row),
  }));
}

/**
 * A shared record is hidden first, and purged in the private scope. An attachment is not hidden, and
 * its purge precedes other changes, because sharing its parent would show it to the family.
 */
export function enqueuePurges(transaction, type, rows) {
  const fields = isAttachmentType(type) ? { scope: 'shared', typeIndex: 0 } : { scope: 'private' };
  return upsertOutboxEntries(transaction, type, rows, () => fields);
}

/** `destinationIds` maps the ID of each purged source to that of the record that it was moved to. */
export function updateDestinationIds(transaction, destinationIds) {
  return setDestinationIds(transaction, 'id', destinationIds);
}

/** Replaces each `destinationId` that is a key of `newIds` with its value. */
export function replaceDestinationIds(transaction, newIds) {
  return setDestinationIds(transaction, 'destination_id', newIds);
}

export function selectHidingEntries(database, { skippedIds, limit }) {
  return outboxTable.selectRows(
    database,
    `WHERE ${IS_HIDING} AND NOT is_rejected AND id NOT ${IN_LIST} LIMIT ?`,
    [JSON.stringify(skippedIds), limit],
  );
}

/**
 * Returns the outbox entries to push next, by `upload_bytes` and then in the order of RECORD_TYPES.
 * An entry waits until the server has its active child, its `destination_id` if the record was
 * moved, and its `parent_id` in the parent's queued scope if it is an attachment.
 */
export function selectNextEntries(database, { skippedIds, limit }) {
  return outboxTable.selectRows(
    database,
    `WHERE NOT is_rejected AND ${IS_SENDABLE} AND id NOT ${IN_LIST} AND (
       id = child_id OR child_id IN (SELECT id FROM sync_bases)
       OR child_id NOT IN (SELECT id FROM children WHERE access_status = 'active')
     ) AND NOT EXISTS (SELECT 1 FROM outbox AS awaited WHERE awaited.id = outbox.destination_id)
       AND NOT ${IS_WAITING_FOR_PARENT}
     ORDER BY error_code IS NOT NULL, id != child_id, upload_bytes, type_index, rowid
     LIMIT ?`,
    [JSON.stringify(skippedIds), limit],
  );
}

/** Returns `{ pendingCount, failedCount, errorCode }`, without refused hidings, which no retry sends. */
export function selectOutboxSummary(database) {
  return database.getRow(
    `SELECT count(*) AS pendingCount, count(error_code) AS failedCount, max(error_code) AS errorCode
     FROM outbox WHERE ${IS_SENDABLE} AND error_code IS NOT 'still_shared'`,
  );
}

export async function sumUploadBytes(database) {
  const { byteCount } = await database.getRow(
    `SELECT total(upload_bytes) AS byteCount FROM outbox WHERE NOT is_rejected AND ${IS_SENDABLE}`,
  );
  return byteCount;
}

export async function hasOutboxEntries(database, childId) {
  return (await database.getRow('SELECT 1 FROM outbox WHERE child_id = ?', [childId])) !== null;
}

/** Counts a failure for `ids`, or for every entry if null. `errorCode` is set from `maxCount` on. */
export async function incrementFailureCounts(transaction, ids, { errorCode, maxCount }) {
  const outboxEntries = await transaction.getRows(
    `UPDATE outbox
     SET failure_count = failure_count + 1, error_code = iif(failure_count + 1 >= ?, ?, NULL)
     WHERE NOT is_rejected AND ${IS_SENDABLE} AND (? OR id ${IN_LIST})
     RETURNING id, error_code AS errorCode`,
    [maxCount, errorCode, Number(ids === null), JSON.stringify(ids ?? [])],
  );
  transaction.markChanged('outbox', listIds(outboxEntries.filter((entry) => entry.errorCode)));
}

/** Clears the errors of one child's entries, or of all if `childId` is null. */
export function clearOutboxErrors(transaction, childId = null) {
  return clearErrors(transaction, 'child_id = coalesce(?, child_id)', [childId]);
}

export async function hasQuotaErrors(database) {
  return (await database.getRow(`SELECT 1 FROM outbox WHERE ${HAS_QUOTA_ERROR}`)) !== null;
}

export function clearQuotaErrors(transaction) {
  return clearErrors(transaction, HAS_QUOTA_ERROR);
}

function setDestinationIds(transaction, column, idMap) {
  return transaction.runStatement(
    `UPDATE outbox SET destination_id = pair.value
     FROM json_each(?) AS pair WHERE outbox.${column} = pair.key`,
    [JSON.stringify(Object.fromEntries(idMap))],
  );
}

async function clearErrors(transaction, condition, parameters) {
  const outboxEntries = await transaction.getRows(
    `UPDATE outbox SET failure_count = 0, error_code = NULL, is_rejected = 0
     WHERE error_code IS NOT NULL AND ${condition} RETURNING id`,
    parameters,
  );
  transaction.markChanged('outbox', listIds(outboxEntries));
}

async function upsertOutboxEntries(transaction, type, rows, getFields) {
  const typeIndex = Object.keys(RECORD_TYPES).indexOf(type);
  const outboxEntries = rows.map((row) => ({
    id: row.id,
    childId: getRecordChildId(row.id, row),
    typeIndex,
    ...getFields(row),
  }));
  const storedEntries = await transaction.getRows(
    `INSERT INTO outbox (id, type, type_index, child_id, parent_id, scope, upload_bytes)
     SELECT value ->> 'id', ?, value ->> 'typeIndex', value ->> 'childId', value ->> 'parentId',
       value ->> 'scope', (
       SELECT total(bytes) FROM media_items WHERE record_id = value ->> 'id' AND NOT ${IS_SYNCED_ITEM}
     )
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE
       SET version = version + 1, failure_count = 0, error_code = NULL, is_rejected = 0,
         child_id = excluded.child_id, parent_id = excluded.parent_id, scope = excluded.scope,
         upload_bytes = excluded.upload_bytes, synced_epoch = NULL
     RETURNING id, ${IS_HIDING} AS isHiding`,
    [type, JSON.stringify(outboxEntries)],
  );
  transaction.markChanged('outbox', listIds(rows));
  transaction.markChanged(QUEUED_RECORDS, listIds(rows));
  transaction.markChanged(QUEUED_HIDINGS, listIds(storedEntries.filter((entry) => entry.isHiding)));
}
