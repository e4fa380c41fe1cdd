import { isAllowed } from '@minnebo/domain/permissions.js';
import { selectChildren, updateChild } from '../../../database/children.js';
import { selectByIds } from '../../../database/common/table.js';
import { enqueuePurges, outboxTable } from '../../../database/sync/outbox.js';
import {
  baseVersionTable,
  commonRevisionTable,
  cursorTable,
  PRIVATE_PARTITION_ID,
  tombstoneTable,
  UNKNOWN_REVISION,
} from '../../../database/sync/syncState.js';
import { groupByKey, indexById, listIds } from '../../../utils/collections.js';
import { getUserId } from '../../common/access.js';
import { getSetting, updateSettings } from '../../settings.js';
import { enqueueWritableRows } from '../localRecords.js';
import { getPartitionId } from '../partitions.js';
import { isDeletedChild } from '../removal.js';

// When the operator restores a backup, the server rolls back: it starts a new `serverEpoch` and
// loses every later revision. A partition's common revision is the last one that this device and
// the server still share. The device pushes each later version and purge again.

/** Queues what a rollback has lost, in the context's transaction. */
export async function applyServerRollback(context, status) {
  const getCommonRevision = await detectRollback(context, status);
  if (getCommonRevision) {
    const isLost = (version) =>
      version.revision === UNKNOWN_REVISION ||
      version.revision > getCommonRevision(getPartitionId(version));
    await updatePrimaryOwners(context, status);
    await enqueueLostVersions(context, isLost);
    await enqueueLostPurges(context, isLost);
    await rewindPartitions(context, status, getCommonRevision);
    await markMembershipsRemoved(context);
  }
  const { serverEpoch, restorePoints } = status;
  if ((await getSetting(context, 'serverEpoch')) !== serverEpoch) {
    await updateSettings(context, { serverEpoch, restorePoints });
  }
}

/** Returns `getCommonRevision(partitionId)`, or null if the server has not rolled back. */
export async function detectRollback(context, status) {
  const serverEpoch = await getSetting(context, 'serverEpoch');
  if (serverEpoch === null || serverEpoch === status.serverEpoch) {
    return (await hasCursorAheadOfServer(context, status)) ? () => 0 : null;
  }
  const restorePoints = await getSetting(context, 'restorePoints');
  return (partitionId) => {
    const localRevisions = mapEpochEnds({ serverEpoch, restorePoints }, partitionId);
    const sharedRevisions = [...mapEpochEnds(status, partitionId)].map(([epoch, revision]) =>
      Math.min(revision, localRevisions.get(epoch) ?? 0),
    );
    return Math.max(...sharedRevisions);
  };
}

/** Maps each epoch in `restorePoints` to the partition's last revision in that epoch. */
function mapEpochEnds({ serverEpoch, restorePoints }, partitionId) {
  const points = restorePoints.filter(
    ({ childId }) => (childId ?? PRIVATE_PARTITION_ID) === partitionId,
  );
  return new Map([
    ...points.map(({ epoch, revision }) => [epoch, revision]),
    [serverEpoch, Infinity],
  ]);
}

/** Detects a data directory that was copied back without the restore command. */
async function hasCursorAheadOfServer({ database }, { children, privateRevision }) {
  const partitionsById = indexById([
    ...children,
    { id: PRIVATE_PARTITION_ID, revision: privateRevision },
  ]);
  return (await cursorTable.selectRows(database)).some(({ id, revision }) => {
    const partition = partitionsById.get(id);
    return partition?.status !== 'removed' && revision > (partition?.revision ?? 0);
  });
}

/** A rollback can undo a transfer, and only the server's primary owner may upload every record. */
async function updatePrimaryOwners(context, status) {
  const { database } = context;
  const userId = await getUserId(context);
  const remoteChildrenById = indexById(status.children);
  for (const child of await selectChildren(database)) {
    const remoteChild = remoteChildrenById.get(child.id);
    if (!remoteChild || child.syncedAccountId !== userId) continue;
    const isPrimary = remoteChild.ownerId === userId || isDeletedChild(remoteChild);
    await updateChild(database, child, { isPrimary, ...(isPrimary && { role: 'owner' }) });
  }
}

async function enqueueLostVersions(context, isLost) {
  const { database } = context;
  const baseVersions = (await baseVersionTable.selectRows(database)).filter(isLost);
  const baseVersionsById = indexById(baseVersions);
  await baseVersionTable.deleteRows(database, listIds(baseVersions));
  for (const child of await selectChildren(database)) {
    await enqueueWritableRows(context, child, (localRow) => baseVersionsById.has(localRow.id));
  }
  await storeFormerBases(database, baseVersions, ({ scope, revision }) => ({
    scope,
    isRevisionUnknown: revision === UNKNOWN_REVISION,
  }));
}

async function enqueueLostPurges({ database }, isLost) {
  // Skips children, and records that an export has restored since their tombstone.
  const clauses =
    'WHERE id != child_id AND id NOT IN (SELECT id FROM outbox UNION SELECT id FROM sync_bases)';
  const tombstones = (await tombstoneTable.selectRows(database, clauses)).filter(isLost);
  await tombstoneTable.deleteRows(database, listIds(tombstones));
  for (const [type, group] of groupByKey(tombstones, (tombstone) => tombstone.type)) {
    await enqueuePurges(database, type, group);
  }
  await storeFormerBases(database, tombstones, ({ isPurge }) => ({ isHiddenElsewhere: !isPurge }));
}

async function storeFormerBases(database, versions, buildFormerBase) {
  const versionsById = indexById(versions);
  const outboxEntries = await selectByIds(database, outboxTable, listIds(versions));
  for (const outboxEntry of outboxEntries) {
    outboxEntry.formerBase = buildFormerBase(versionsById.get(outboxEntry.id));
  }
  await outboxTable.upsertRows(database, outboxEntries);
}

async function rewindPartitions({ database }, status, getCommonRevision) {
  await cursorTable.deleteRows(database, listIds(await cursorTable.selectRows(database)));
  // A partition that has not been pulled since an earlier rollback keeps the lower revision.
  const earlierById = indexById(await commonRevisionTable.selectRows(database));
  const children = [...status.children, ...(await selectChildren(database))];
  const commonRevisions = [PRIVATE_PARTITION_ID, ...new Set(listIds(children))].map((id) => ({
    id,
    revision: Math.min(getCommonRevision(id), earlierById.get(id)?.revision ?? Infinity),
  }));
  await commonRevisionTable.upsertRows(database, commonRevisions);
}

/** A rollback removes every member, so `applyMembership` must treat an active one as rejoined. */
async function markMembershipsRemoved({ database }) {
  for (const child of await selectChildren(database)) {
    if (isAllowed('child.own', child)) continue;
    await updateChild(database, child, { accessStatus: 'removed' });
  }
}
