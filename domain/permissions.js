// What each role may do. The app's services and the server both decide with these functions.

export const INVITE_ROLES = ['contributor', 'viewer'];

/** Covers the child's profile, members, custom milestones, recaps, yearbooks and letters. */
export function canManageChild(role) {
  return role === 'owner';
}

export function canAddMemory(role) {
  return role === 'owner' || role === 'contributor';
}

/** Covers editing, deleting and changing the visibility of a memory. */
export function canEditMemory({ role, isAuthor }) {
  return role === 'owner' || (role === 'contributor' && isAuthor);
}

/** `isAuthor` is true for a new record. */
export function canWriteRecord({ role, type, isAuthor }) {
  return type === 'memory' ? canEditMemory({ role, isAuthor }) : canManageChild(role);
}
