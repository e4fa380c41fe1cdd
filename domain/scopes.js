/** Returns the scope in which a record belongs. The family reads `shared`, and never `private`. */
export function getRecordScope(type, data) {
  if (type === 'memory') return data.isPrivate || data.deletedAt ? 'private' : 'shared';
  if (type === 'recap') return data.sentAt ? 'shared' : 'private';
  return type === 'child' ? 'shared' : 'private';
}
