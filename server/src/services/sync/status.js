import { combineOwnerPlans } from '@minnebo/domain/plans.js';
import { listChildrenOfAccount } from '../../repositories/children.js';
import { getAccountSyncState, listRestorePoints } from '../../repositories/serverState.js';
import { EMPTY_RECOVERY_CODES_HASH, getRecoveryCodesHash } from '../account/recoveryCodes.js';
import { listOwnerPlans } from '../entitlements.js';
import { getMissingFilesVersion } from '../media/missingFiles.js';

export function getSyncStatus(context, accountId) {
  const { database } = context;
  return database.readSnapshot(() => {
    const state = getAccountSyncState(database, accountId);
    return {
      serverEpoch: state.serverEpoch,
      restorePoints: state.hasRestorePoints ? listRestorePoints(database, accountId) : [],
      privateRevision: state.privateRevision,
      missingFilesVersion: state.hasMissingFiles
        ? getMissingFilesVersion(context, accountId)
        : null,
      recoveryCodesHash: state.hasRecoveryCodes
        ? getRecoveryCodesHash(database, accountId)
        : EMPTY_RECOVERY_CODES_HASH,
      children: listChildrenOfAccount(database, accountId).map((child) =>
        child.status === 'active' ? formatActiveChild(context, child) : formatRemovedChild(child),
      ),
    };
  });
}

function formatActiveChild(context, child) {
  const { id, role, status, revision, ownerId, earlierVisibility } = child;
  const owners = listOwnerPlans(context, id);
  return {
    id,
    role,
    status,
    revision,
    ownerId,
    owners,
    ownerPlan: combineOwnerPlans(owners),
    sharedCloud: Boolean(child.isShared),
    earlierVisibility,
  };
}

/** A removed member learns nothing that has changed since the removal. */
function formatRemovedChild({ id, role, status, revision, profileJson }) {
  return role === 'owner'
    ? { id, role, status, revision }
    : { id, role, status, profile: JSON.parse(profileJson) };
}
