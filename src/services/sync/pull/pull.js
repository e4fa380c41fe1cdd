import { sum } from 'es-toolkit/math';
import { childTable } from '../../../database/children.js';
import { selectById } from '../../../database/common/table.js';
import { selectMembers } from '../../../database/family/members.js';
import { insertPulledChildren } from '../../../database/news.js';
import {
  commonRevisionTable,
  cursorTable,
  PRIVATE_PARTITION_ID,
  selectCommonRevision,
  selectCursor,
} from '../../../database/sync/syncState.js';
import { listIds } from '../../../utils/collections.js';
import { getUserId } from '../../common/access.js';
import { sendApiRequest, TRANSFER_TIMEOUT_MS } from '../../common/api.js';
import { runInTransaction } from '../../common/journal.js';
import { getMembershipFields } from '../membershipFields.js';
import { getPartitionParameters, getPartitionPath } from '../partitions.js';
import { finishAccountChange } from '../recovery/accountChange.js';
import { refreshMembers, storeMembers } from './members.js';
import { markFullyPulled, markPartlyPulled } from './partialPull.js';
import { applyPulledRecords, storeUnknownRecords } from './pulledRecords.js';

// Up to this many revisions arrive in one page per partition, too soon for progress to be useful.
const MAX_SHORT_PULL_REVISION_COUNT = 500;

/** Pulls each partition whose revision exceeds its cursor. Call `resolveSentChanges` first. */
export async function pullPartitions(context, syncRun, status) {
  const children = status.children.filter((child) => child.status === 'active');
  const privatePartition = { id: PRIVATE_PARTITION_ID, revision: status.privateRevision };
  const partitions = [...children, privatePartition];
  const totalCount = await countPendingRevisions(context, partitions);
  const isLongPull = totalCount > MAX_SHORT_PULL_REVISION_COUNT;

  async function reportProgress() {
    if (!isLongPull) return;
    const pendingCount = await countPendingRevisions(context, partitions);
    syncRun.onPullProgress(Math.max(0, 1 - pendingCount / totalCount));
  }

  await reportProgress();
  if (isLongPull) await startLongPull(context, syncRun, status, { children, privatePartition });
  for (const { id, revision } of partitions) {
    const source = { partitionId: id, status };
    await pullPartition(context, { ...syncRun, reportProgress }, source, revision);
  }
  await markFullyPulled(context);
  await finishAccountChange(context);
  await context.database.runTransaction((transaction) =>
    insertPulledChildren(transaction, listIds(children)),
  );
}

async function countPendingRevisions({ database }, partitions) {
  const counts = partitions.map(async ({ id, revision }) =>
    Math.max(0, revision - (await selectCursor(database, id))),
  );
  return sum(await Promise.all(counts));
}

async function startLongPull(context, syncRun, status, { children, privatePartition }) {
  const pendingChildren = [];
  for (const child of children) {
    const pendingCount = await countPendingRevisions(context, [child, privatePartition]);
    if (pendingCount > 0) pendingChildren.push(child);
  }
  await markPartlyPulled(context, listIds(pendingChildren));
  for (const { id } of pendingChildren) await pullNewestMemories(context, syncRun, status, id);
  syncRun.onNewestPull();
}

/** Moves no cursor, so `pullPartition` gets the same records again. */
async function pullNewestMemories(context, { signal }, status, childId) {
  const request = { path: '/sync/newest', query: { childId }, signal };
  const { child, members, sharedRecords, privateRecords } = await sendApiRequest(context, request);
  const sharedSource = { partitionId: childId, status };
  const privateSource = { partitionId: PRIVATE_PARTITION_ID, status };
  await runInTransaction(context, async (transactionContext) => {
    await storeNewChild(transactionContext, sharedSource, child);
    await storeMembers(transactionContext, childId, members);
    await storeUnknownRecords(transactionContext, sharedSource, sharedRecords);
    await storeUnknownRecords(transactionContext, privateSource, privateRecords);
  });
}

async function pullPartition(context, syncRun, source, revision) {
  const { partitionId } = source;
  let since = await selectCursor(context.database, partitionId);
  // A rolled-back partition is pulled even if empty, so `commitPage` deletes its common revision.
  const isRolledBack = (await selectCommonRevision(context.database, partitionId)) !== undefined;
  let hasMore = since < revision || isRolledBack;
  while (hasMore) {
    const page = await fetchPage(context, syncRun, partitionId, since);
    if (page.child) await storeNewChild(context, source, page.child);
    await refreshAuthors(context, syncRun, partitionId, page);
    await runInTransaction(context, (transactionContext) =>
      commitPage(transactionContext, source, since, page),
    );
    await syncRun.reportProgress();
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
    await markPartlyPulled(transactionContext, [id]);
    // `isApplicable` skipped the child's private records while the child was deleted.
    await cursorTable.deleteRows(database, [PRIVATE_PARTITION_ID]);
  });
}

async function refreshAuthors(context, { signal }, partitionId, { records }) {
  if (partitionId === PRIVATE_PARTITION_ID) return;
  const members = await selectMembers(context.database, partitionId);
  const knownIds = [await getUserId(context), ...members.map((member) => member.userId)];
  if (records.some(({ authorId }) => !knownIds.includes(authorId))) {
    await refreshMembers(context, partitionId, signal);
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
