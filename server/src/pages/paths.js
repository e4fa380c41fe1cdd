// Every path of a page is relative to PUBLIC_URL, which can itself have a path.

export const FAMILY_PATH = 'family';
export const SIGN_IN_PATH = 'family/sign-in';
export const SIGN_IN_CODE_PATH = 'family/sign-in/code';
export const DELETION_PATH = 'delete-account';
export const DELETION_CODE_PATH = 'delete-account/code';

export function addQuery(path, parameters) {
  return `${path}?${new URLSearchParams(parameters)}`;
}

export function getJoinPath(inviteCode) {
  return `family/join/${encodeURIComponent(inviteCode)}`;
}

export function getJournalPath(childId) {
  return `family/${childId}`;
}

export function getRecapsPath(childId) {
  return `family/${childId}/recaps`;
}

export function getDigestPath(childId) {
  return `family/${childId}/email`;
}

export function getMemoryPath(childId, memoryId) {
  return `family/${childId}/memories/${memoryId}`;
}

export function getMediaPath(childId, remoteKey) {
  return `family/${childId}/media/${remoteKey}`;
}

export function getUnsubscribePath(unsubscribeToken) {
  return `unsubscribe/${unsubscribeToken}`;
}
