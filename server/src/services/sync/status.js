import { listChildrenOfAccount } from '../../repositories/children.js';
import { getPartitionRevision, getPrivatePartition } from '../../repositories/partitions.js';
import { getServerEpoch } from '../../repositories/serverState.js';
import { getEntitlement } from '../entitlements.js';

export function getSyncStatus(context, accountId) {
  const { database } = context;
  return database.readSnapshot(() => ({
    serverEpoch: getServerEpoch(database),
    privateRevision: getPartitionRevision(database, getPrivatePartition(accountId)),
    children: listChildrenOfAccount(database, accountId).map((child) =>
      formatChild(context, child),
    ),
  }));
}

function formatChild(context, { id, role, status, revision, ownerId, isShared }) {
  if (status === 'removed') return { id, status };
  const ownerPlan = getEntitlement(context, ownerId).plan;
  return { id, role, status, revision, ownerPlan, sharedCloud: Boolean(isShared) };
}
