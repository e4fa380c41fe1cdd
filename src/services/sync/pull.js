import { childTable } from '../../database/children.js';
import { selectMembers } from '../../database/members.js';
import {
  baseTable,
  cursorTable,
  deleteChildSyncRows,
  PRIVATE_PARTITION_ID,
  rewindCursors,
  selectCursor,
} from '../../database/syncState.js';
import { getUserId } from '../access.js';
import { sendApiRequest, TRANSFER_TIMEOUT_MS } from '../api.js';
import { refreshMembers } from '../family/members.js';
import { runInTransaction } from '../journal.js';
import { loadLocalRecords } from './localRecords.js';
import { getPartitionParameters, getPartitionPath, getPartitionScope } from './partitions.js';
import { applyPulledRecords } from './pulledRecords.js';
import { getMembershipFields } from './status.js';

/** Pulls each partition that is ahead of its cursor. No sent change may be unacknowledged. */
export async function pullPartitions(context, run, status) {
  for (const remoteChild of status.children.filter((child) => child.status === 'active')) {
    const { row, base, entry } = await loadChildRecord(context, remoteChild.id);
    const isDeletionPending = !row && base && entry;
    if (isDeletionPending) continue;
    if (!row) await pullNewChild(context, run, remoteChild);
    await pullPartition(context, run, remoteChild.id, remoteChild.revision);
  }
  await pullPartition(context, run, PRIVATE_PARTITION_ID, status.privateRevision);
}

async function pullPartition(context, run, partitionId, revision) {
  let since = await selectCursor(context.database, partitionId);
  let hasMore = since < revision;
  while (hasMore) {
    const page = await fetchPage(context, run, partitionId, since);
    if (partitionId !== PRIVATE_PARTITION_ID) await refreshAuthors(context, run, partitionId, page);
    await runInTransaction(context, (transactionContext) =>
      commitPage(transactionContext, partitionId, since, page),
    );
    since = await selectCursor(context.database, partitionId);
    hasMore = page.hasMore;
  }
}

async function commitPage(context, partitionId, since, { records, cursor }) {
  // A restore can have rewound the cursor while the page was in transit.
  if ((await selectCursor(context.database, partitionId)) !== since) return;
  await applyPulledRecords(context, getPartitionScope(partitionId), records);
  await cursorTable.upsertRows(context.database, [{ id: partitionId, revision: cursor }]);
}

/** Stores the child's row, which its other records reference. */
async function pullNewChild(context, run, remoteChild) {
  const record = await fetchChildRecord(context, run, remoteChild.id);
  const { id, authorId, data } = record;
  await runInTransaction(context, async (transactionContext) => {
    const { database } = transactionContext;
    if ((await loadChildRecord(transactionContext, id)).row) return;
    await deleteChildSyncRows(database, id);
    await rewindCursors(database, id);
    const child = { ...data, ...getMembershipFields(remoteChild), id, ownerId: authorId };
    await childTable.upsertRows(database, [child]);
    await baseTable.upsertRows(database, [{ ...record, childId: id, scope: 'shared' }]);
  });
}

/** An edited child has a later revision than its memories, so it can be on any page. */
async function fetchChildRecord(context, run, childId) {
  let page = { cursor: 0, hasMore: true };
  while (page.hasMore) {
    page = await fetchPage(context, run, childId, page.cursor);
    const record = page.records.find(({ id }) => id === childId);
    if (record) return record;
  }
  throw new Error(`partition ${childId} has no child record`);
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

async function loadChildRecord(context, id) {
  const [localRecord] = await loadLocalRecords(context, [{ type: 'child', id }]);
  return localRecord;
}
