/** Returns the fields of a child's row for an active entry of the sync status of `userId`. */
export function getMembershipFields({ role, ownerId, owners, ownerPlan, sharedCloud }, userId) {
  return {
    accessStatus: 'active',
    role,
    isPrimary: ownerId === userId,
    ownerId,
    owners,
    ownerPlan,
    sharedCloud,
    syncedAccountId: userId,
  };
}
