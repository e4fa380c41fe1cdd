/** Returns the fields of a child's row for an active one of `status.children`. */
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
