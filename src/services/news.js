import { selectByIds } from '../database/common/table.js';
import { commentTable } from '../database/feedback/comments.js';
import { memoryTable } from '../database/memories/memories.js';
import { countUnseenNews, selectNews, updateNewsAsSeen } from '../database/news.js';
import { indexById, listIds } from '../utils/collections.js';
import { runInTransaction } from './common/journal.js';
import { getRecap } from './recaps/recaps.js';

/** Returns an object from the ID of each child with unseen news to their count. */
export async function countNews({ database }) {
  const rows = await countUnseenNews(database);
  return Object.fromEntries(rows.map(({ childId, newsCount }) => [childId, newsCount]));
}

/**
 * Returns `{ id, type, record }` for the child's unseen news and for `seenIds`, in order of arrival. A
 * comment's record has its `memory`.
 */
export function listNews(context, { childId, seenIds = [] }) {
  // One transaction, so that a sync cannot delete a record between two queries.
  return runInTransaction(context, async (transactionContext) => {
    const items = await selectNews(transactionContext.database, childId, seenIds);
    const recordsById = indexById(await loadRecords(transactionContext, items));
    return items.map((item) => ({ ...item, record: recordsById.get(item.id) }));
  });
}

export function markNewsSeen({ database }, ids) {
  return database.runTransaction((transaction) => updateNewsAsSeen(transaction, ids));
}

async function loadRecords(context, items) {
  const { database } = context;
  const listIdsOfType = (type) => listIds(items.filter((item) => item.type === type));
  const comments = await selectByIds(database, commentTable, listIdsOfType('comment'));
  const memoryIds = [...listIdsOfType('memory'), ...comments.map((comment) => comment.memoryId)];
  const memoriesById = indexById(await selectByIds(database, memoryTable, memoryIds));
  return [
    ...memoriesById.values(),
    ...comments.map((comment) => ({ ...comment, memory: memoriesById.get(comment.memoryId) })),
    ...(await Promise.all(listIdsOfType('recap').map((id) => getRecap(context, id)))),
  ];
}
