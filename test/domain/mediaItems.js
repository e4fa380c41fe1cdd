import { randomUUID } from 'node:crypto';

const CONTENT_TYPES = { photo: 'image/jpeg', video: 'video/mp4', audio: 'audio/mp4' };

export function buildMediaItem(type, overrides = {}) {
  return {
    id: randomUUID(),
    type,
    remoteKey: randomUUID(),
    thumbnailKey: null,
    contentType: CONTENT_TYPES[type],
    bytes: 1000,
    width: null,
    height: null,
    durationSec: type === 'photo' ? null : 5,
    ...overrides,
  };
}

export function buildMediaItems(type, itemCount) {
  return Array.from({ length: itemCount }, () => buildMediaItem(type));
}
