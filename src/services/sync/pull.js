import { childTable } from '../../database/children.js';
import { selectMembers } from '../../database/members.js';
import {
  commonRevisionTable,
  cursorTable,
  PRIVATE_PARTITION_ID,
  selectCursor,
} from '../../database/syncState.js';
import { selectById } from '../../database/table.js';
import { getUserId } from '../access.js';
import { sendApiRequest, TRANSFER_TIMEOUT_MS } from '../api.js';
import { refreshMembers } from '../family/members.js';
import { runInTransaction } from '../journal.js';
import { getMembershipFields } from './membershipFields.js';
import { getPartitionParameters, getPartitionPath } from './partitions.js';
import { applyPulledRecords } from './pulledRecords.js';

/** Pulls each partition that is ahead of its cursor. No sent change may be without a result. */
export async function pullPartitions(context, run, status) {
  for (const { id, revision } of status.children.filter((child) => child.status === 'active')) {
    await pullPartition(context, run, { partitionId: id, status }, revision);
  }
  const source = { partitionId: PRIVATE_PARTITION_ID, status };
  await pullPartition(context, run, source, status.privateRevision);
}

async function pullPartition(context, run, source, revision) {
  const { partitionId } = source;
  let since = await selectCursor(context.database, partitionId);
  // A restored partition is pulled even if it is empty, because the last page ends its recovery.
  const isRestored = Boolean(await selectById(context.database, commonRevisionTable, partitionId));
  let hasMore = since < revision || isRestored;
  while (hasMore) {
    const page = await fetchPage(context, run, partitionId, since);
    if (page.child) await storeNewChild(context, source, page.child);
    if (partitionId !== PRIVATE_PARTITION_ID) await refreshAuthors(context, run, partitionId, page);
    await runInTransaction(context, (transactionContext) =>
      commitPage(transactionContext, source, since, page),
    );
    since = await selectCursor(context.database, partitionId);
    hasMore = page.hasMore || since !== page.cursor;
  }
}

async function commitPage(context, source, since, { records, cursor, hasMore }) {
  const { database } = context;
  const { partitionId } = source;
  // Restoring an export can have rewound the cursor while the page was in transit.
  if ((await selectCursor(database, partitionId)) !== since) return;
  await applyPulledRecords(context, source, records);
  await cursorTable.upsertRows(database, [{ id: partitionId, revision: cursor }]);
  if (!hasMore) await commonRevisionTable.deleteRows(database, [partitionId]);
}

/** Stores the child's row, which its other records reference. */
function storeNewChild(context, source, record) {
  const { id, authorId, data } = record;
  const remoteChild = source.status.children.find((child) => child.id === id);
  return runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    if (await selectById(database, childTable, id)) return;
    const membership = getMembershipFields(remoteChild, await getUserId(transactionContext));
    const child = { ...data, ...membership, id, authorId };
    await childTable.upsertRows(database, [child]);
    await applyPulledRecords(transactionContext, source, [record]);
    // The child's private records were skipped if it was deleted.
    await cursorTable.deleteRows(database, [PRIVATE_PARTITION_ID]);
  });
}

async function refreshAuthors(context, { signal }, childId, { records }) {
  const members = await selectMembers(context.database, childId);
  const knownIds = [await getUserId(context), ...members.map((member) => member.userId)];
  if (records.some(({ authorId }) => !knownIds.includes(authorId))) {
    await refreshMembers(context, childId, signal);
  }
}

function fetchPage(context, { signal }, partitionId, since) {
  return sendApiRequest(context, {
    path: getPartitionPath(partitionId, 'pull'),
    query: { ...getPartitionParameters(partitionId), since },
    timeoutMs: TRANSFER_TIMEOUT_MS,
    signal,
  });
}
