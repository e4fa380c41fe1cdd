import { deleteAllSignInStates } from '../../repositories/account/signInStates.js';
import { deleteAllTokens } from '../../repositories/account/tokens.js';
import { disableAllDigests } from '../../repositories/digests.js';
import { deleteIncompleteMediaRows } from '../../repositories/media/mediaRows.js';
import { deleteAllReleasedPaths } from '../../repositories/media/releasedPaths.js';
import { deleteAllInvites, revokeNonPrimaryMemberships } from '../../repositories/memberships.js';
import { renewServerEpoch, restartRetention } from '../../repositories/serverState.js';
import { SCOPES } from '../../repositories/sync/partitions.js';

/** A backup predates later sign-outs, removals and privacy changes, so it grants no access. */
export function revokeRestoredAccess(database) {
  return database.runTransaction(() => {
    renewServerEpoch(database);
    restartRetention(database);
    deleteAllTokens(database);
    deleteAllSignInStates(database);
    deleteAllInvites(database);
    revokeNonPrimaryMemberships(database);
    // A backup predates later emails and unsubscriptions too.
    disableAllDigests(database);
    // A backup holds no partial files.
    for (const scope of SCOPES) deleteIncompleteMediaRows(database, scope);
    // The data that the restore replaces can still need a file that the backup had queued.
    for (const scope of SCOPES) deleteAllReleasedPaths(database, scope);
  });
}
