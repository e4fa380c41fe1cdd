/** What the quota counts for a row without its data, here and in the record_bytes triggers. */
export const RECORD_ROW_BYTES = 256;

export const RECORD_COLUMNS = 'type, id, revision, author_id AS authorId, data';
const SELECT_RECORD = `SELECT ${RECORD_COLUMNS} FROM {scope}_records WHERE id = ? AND partition_id = ?`;
// The columns other than data hold validated UUIDs and type names, which need no JSON escaping.
const RECORD_JSON = `concat(
  '{"type":"', type, '","id":"', id, '","revision":', revision,
  ',"authorId":"', author_id, '","data":', coalesce(data, 'null'), '}')`;

// By the scope of a tombstone: selects its live record in the other scope, if the caller can read it.
const SELECT_MOVED_RECORD = {
  shared: `
    SELECT 1 FROM private_records AS moved
    WHERE moved.id = record.id AND moved.partition_id = :accountId AND moved.data IS NOT NULL`,
  private: `
    SELECT 1 FROM shared_records AS moved JOIN memberships ON child_id = moved.partition_id
    WHERE moved.id = record.id AND moved.data IS NOT NULL
      AND account_id = :accountId AND status = 'active'`,
};

// By scope: selects the records of one child that the caller can read.
const CHILD_CONDITIONS = {
  shared: 'partition_id = :childId',
  private: "partition_id = :accountId AND data ->> 'childId' = :childId AND deleted_at IS NULL",
};

const jsonByData = new WeakMap();

/** A tombstone has `data: null`. */
export function findRecord(database, partition, id) {
  const row = database.getScopedStatement(partition.scope, SELECT_RECORD).get(id, partition.id);
  return row && parseRecord(row);
}

/** Lists the partitions of both scopes that hold a record or tombstone with this ID. */
export function listPartitionsOfRecord(database, id) {
  const sql = `
    SELECT 'shared' AS scope, partition_id AS id FROM shared_records WHERE shared_records.id = ?
    UNION ALL
    SELECT 'private', partition_id FROM private_records WHERE private_records.id = ?`;
  return database.getStatement(sql).all(id, id);
}

/** Returns `{ partition, record }` from any partition, or undefined if there are only tombstones. */
export function findLiveRecord(database, id) {
  return listPartitionsOfRecord(database, id)
    .map((partition) => ({ partition, record: findRecord(database, partition, id) }))
    .find(({ record }) => record.data);
}

/** Lists the records that are attached to `parentId`, in order of arrival. */
export function listAttachments(database, partition, parentId) {
  const sql = `
    SELECT ${RECORD_COLUMNS} FROM {scope}_records
    WHERE partition_id = ? AND parent_id = ? ORDER BY revision`;
  const rows = database.getScopedStatement(partition.scope, sql).all(partition.id, parentId);
  return rows.map(parseRecord);
}

export function listAttachmentsOfAuthor(database, scope, authorId) {
  const sql = `
    SELECT ${RECORD_COLUMNS}, partition_id AS partitionId FROM {scope}_records
    WHERE author_id = ? AND parent_id IS NOT NULL`;
  return database.getScopedStatement(scope, sql).all(authorId).map(parseRecord);
}

export function findBirthDate(database, childId) {
  const sql = "SELECT data ->> 'birthDate' FROM shared_records WHERE id = ? AND partition_id = ?";
  return database.getStatement(sql).pluck().get(childId, childId);
}

/** Creates or replaces the record. Returns the bytes of a new row, which no trigger counts, or 0. */
export function saveRecord(database, partition, row) {
  const { type, id, revision, authorId, parentId, date, data } = row;
  // An upsert would include the update triggers, for which SQLite copies each page that it changes.
  const insertSql = `
    INSERT INTO {scope}_records (id, partition_id, revision, type, author_id, parent_id, date, data)
    VALUES (?, ?, ?, ?, ?, ?, ?, CAST(? AS TEXT)) ON CONFLICT DO NOTHING`;
  const updateSql = `
    UPDATE {scope}_records SET revision = ?, parent_id = ?, date = ?, data = CAST(? AS TEXT)
    WHERE id = ? AND partition_id = ?`;
  const dataJson = data && serializeData(data);
  const { changes } = database
    .getScopedStatement(partition.scope, insertSql)
    .run(id, partition.id, revision, type, authorId, parentId, date, dataJson);
  if (changes > 0) return RECORD_ROW_BYTES + (dataJson?.length ?? 0);
  database
    .getScopedStatement(partition.scope, updateSql)
    .run(revision, parentId, date, dataJson, id, partition.id);
  return 0;
}

export function setUniqueKey(database, childId, id, uniqueKey) {
  const sql = 'UPDATE shared_records SET unique_key = ? WHERE id = ? AND partition_id = ?';
  database.getStatement(sql).run(uniqueKey, id, childId);
}

/** Returns the ID of another shared record of the child that has `uniqueKey`. */
export function findDuplicateId(database, childId, { type, id, uniqueKey }) {
  const sql = `
    SELECT id FROM shared_records WHERE partition_id = ? AND type = ? AND unique_key = ? AND id <> ?`;
  return database.getStatement(sql).pluck().get(childId, type, uniqueKey, id);
}

/** Lists the byte length of the data of the first `limit` records after `since`. */
export function listRecordSizes(database, { partition, accountId, since }, limit) {
  const sql = buildPullSql(partition.scope, 'coalesce(octet_length(data), 0)');
  const parameters = { partitionId: partition.id, accountId, since, limit };
  return database.getScopedStatement(partition.scope, sql).pluck().all(parameters);
}

/**
 * `recordsJson` is a Buffer of the first `limit` records after `since`, separated by commas. The
 * stored data is neither parsed nor decoded.
 */
export function readRecordsJson(database, { partition, accountId, since }, limit) {
  // group_concat receives the rows in the subquery's order. Its own ORDER BY would copy them all.
  const sql = `
    SELECT max(revision) AS lastRevision,
      CAST(coalesce(group_concat(json), '') AS BLOB) AS recordsJson
    FROM (${buildPullSql(partition.scope, `revision, ${RECORD_JSON} AS json`)})`;
  return database
    .getScopedStatement(partition.scope, sql)
    .get({ partitionId: partition.id, accountId, since, limit });
}

/** Lists undeleted memories in the Timeline's order, from the index `{scope}_record_dates`. */
export function listNewestMemories(database, scope, { accountId, childId, limit }) {
  const sql = buildNewestSql(
    RECORD_COLUMNS,
    `{scope}_records WHERE ${CHILD_CONDITIONS[scope]} AND type = 'memory' AND date IS NOT NULL`,
  );
  const rows = database.getScopedStatement(scope, sql).all({ accountId, childId, limit });
  return rows.map(parseRecord);
}

/**
 * Selects `columns` of the newest `:limit` records of `source`, a FROM and WHERE clause. The
 * subquery sorts only rowids, because sorting whole rows can read the data of every record.
 */
export function buildNewestSql(columns, source) {
  return `
    SELECT ${columns} FROM {scope}_records WHERE rowid IN (
      SELECT {scope}_records.rowid FROM ${source} ORDER BY date DESC, id DESC LIMIT :limit
    ) ORDER BY date DESC, id DESC`;
}

export function listRecordIds(database, partition) {
  const sql = 'SELECT id FROM {scope}_records WHERE partition_id = ? AND data IS NOT NULL';
  return database.getScopedStatement(partition.scope, sql).pluck().all(partition.id);
}

/** Counts the undeleted memories that the owner can read. */
export function countMemoriesOfChild(database, ownerId, childId) {
  const sql = `
    SELECT (
      SELECT count(data) FROM shared_records WHERE partition_id = :childId AND type = 'memory'
    ) + (
      SELECT count(*) FROM private_records WHERE partition_id = :ownerId AND type = 'memory'
        AND deleted_at IS NULL AND data ->> 'childId' = :childId
    )`;
  return database.getStatement(sql).pluck().get({ ownerId, childId });
}

/** `deletedAt` is when the server received the deletion, or null. */
export function setRecordDeletedAt(database, partition, id, deletedAt) {
  const sql = 'UPDATE private_records SET deleted_at = ? WHERE id = ? AND partition_id = ?';
  database.getStatement(sql).run(deletedAt, id, partition.id);
}

export function listRecordsDeletedBefore(database, cutoffMs, limit) {
  const sql = `
    SELECT ${RECORD_COLUMNS}, partition_id AS partitionId FROM private_records
    WHERE deleted_at <= ? LIMIT ?`;
  return database.getStatement(sql).all(cutoffMs, limit).map(parseRecord);
}

export function listDeletedRecordsOfChild(database, accountId, childId) {
  const sql = `
    SELECT ${RECORD_COLUMNS} FROM private_records
    WHERE partition_id = ? AND deleted_at IS NOT NULL AND data ->> 'childId' = ?`;
  return database.getStatement(sql).all(accountId, childId).map(parseRecord);
}

/** Returns the deleted records. */
export function deletePrivateRecordsOfChild(database, accountId, childId) {
  const sql = `
    DELETE FROM private_records WHERE partition_id = ? AND data ->> 'childId' = ?
    RETURNING ${RECORD_COLUMNS}`;
  return database.getStatement(sql).all(accountId, childId).map(parseRecord);
}

/** Returns a Buffer of JSON. It is cached, because the quota check and the write both need it. */
export function serializeData(data) {
  if (!jsonByData.has(data)) jsonByData.set(data, Buffer.from(JSON.stringify(data)));
  return jsonByData.get(data);
}

export function parseRecord(row) {
  return { ...row, data: JSON.parse(row.data) };
}

function buildPullSql(scope, columns) {
  return `
    SELECT ${columns} FROM {scope}_records AS record
    WHERE partition_id = :partitionId AND revision > :since
      AND (data IS NOT NULL OR NOT EXISTS (${SELECT_MOVED_RECORD[scope]}))
    ORDER BY revision LIMIT :limit`;
}
