import { canManageChild } from '@minnebo/domain/permissions.js';

// A restored server lacks the tombstones that are newer than its backup, so devices keep theirs.

/**
 * Returns the tombstone to keep for a pulled one, or null. Only an owner can tell a purge from a
 * move to someone else's private scope, and only for the owner's own records.
 */
export function buildPulledTombstone({ id, scope, revision, authorId }, child, userId) {
  if (!canManageChild(child.role)) return null;
  const isPurge = authorId === userId;
  return isPurge || scope === 'shared' ? { id, revision, isPurge } : null;
}

/** True for a version of a record that its kept tombstone had already replaced. */
export function isSuperseded({ scope, revision }, { row, tombstone }) {
  if (row || !tombstone) return false;
  return tombstone.isPurge || (scope === 'shared' && revision < tombstone.revision);
}
