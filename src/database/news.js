import { listIds } from '../utils/collections.js';
import { IN_LIST } from './common/table.js';
import { IS_SHARED } from './memories/memories.js';

// For each record type, selects the record that a row of `news` refers to, if it is shared.
const SHARED_RECORD_QUERIES = {
  memory: `SELECT 1 FROM memories WHERE memories.id = news.id AND ${IS_SHARED}`,
  recap: 'SELECT 1 FROM recaps WHERE recaps.id = news.id AND sent_at IS NOT NULL',
  comment: `SELECT 1 FROM comments JOIN memories ON memories.id = memory_id
    WHERE comments.id = news.id AND ${IS_SHARED}`,
};
const IS_VISIBLE = `child_id IN (SELECT id FROM children WHERE access_status = 'active')
  AND EXISTS (${Object.values(SHARED_RECORD_QUERIES).join(' UNION ALL ')})`;

export const NEWS_TYPES = Object.keys(SHARED_RECORD_QUERIES);

export function insertPulledChildren(transaction, childIds) {
  const sql = `INSERT OR IGNORE INTO pulled_children SELECT id FROM children WHERE id ${IN_LIST}`;
  return transaction.runStatement(sql, [JSON.stringify(childIds)]);
}

/** Deletes the child's news. Its next pull then counts as the first, which creates no news. */
export async function deletePulledChild(transaction, childId) {
  await transaction.runStatement('DELETE FROM pulled_children WHERE id = ?', [childId]);
  transaction.markChanged('news', [childId]);
}

/** Skips each item that is stored already, or whose child is not in `pulled_children`. */
export async function insertNews(transaction, items) {
  if (items.length === 0) return;
  const rows = await transaction.getRows(
    `INSERT OR IGNORE INTO news
     SELECT value ->> 'id', value ->> 'childId', value ->> 'type', value ->> 'revision',
       value ->> 'isSeen'
     FROM json_each(?) WHERE value ->> 'childId' IN pulled_children RETURNING id`,
    [JSON.stringify(items)],
  );
  transaction.markChanged('news', listIds(rows));
}

/** Returns `{ childId, newsCount }` for each child with unseen news. */
export function countUnseenNews(database) {
  return database.getRows(
    `SELECT child_id AS childId, count(*) AS newsCount FROM news
     WHERE NOT is_seen AND ${IS_VISIBLE} GROUP BY child_id`,
  );
}

/** Returns `{ id, type }` for the child's unseen news and for `seenIds`, in order of arrival. */
export function selectNews(database, childId, seenIds) {
  return database.getRows(
    `SELECT id, type FROM news
     WHERE (child_id = ? AND NOT is_seen OR id ${IN_LIST}) AND ${IS_VISIBLE}
     ORDER BY revision`,
    [childId, JSON.stringify(seenIds)],
  );
}

export async function updateNewsAsSeen(transaction, ids) {
  const sql = `UPDATE news SET is_seen = 1 WHERE id ${IN_LIST} AND NOT is_seen RETURNING id`;
  transaction.markChanged('news', listIds(await transaction.getRows(sql, [JSON.stringify(ids)])));
}
