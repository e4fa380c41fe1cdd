export const MAX_VOICE_DURATION_SEC = 600;
export const MAX_MEDIA_BYTES = 2 * 1024 ** 3;
export const MAX_MEDIA_ITEM_COUNT = 30;
/** The type of every stored photo and thumbnail. */
export const JPEG_CONTENT_TYPE = 'image/jpeg';

const FILE_EXTENSIONS = {
  'image/jpeg': 'jpg',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
  'video/3gpp': '3gp',
  'video/webm': 'webm',
  'audio/mp4': 'm4a',
  'audio/webm': 'weba',
};

/** The iOS players choose a decoder by extension, so an unlisted type is named as MPEG-4. */
export function getFileExtension(contentType) {
  return FILE_EXTENSIONS[contentType] ?? 'mp4';
}

export function isVideoContentType(contentType) {
  return contentType.startsWith('video/');
}

export function filterMediaByType(media, type) {
  return media.filter((item) => item.type === type);
}

export function filterVisualMedia(media) {
  return media.filter((item) => item.type !== 'audio');
}

/** Lists the originals and thumbnails that a record's `data` references. */
export function listRemoteKeys(data) {
  const remoteKeys = (data?.media ?? []).flatMap((item) => [item.remoteKey, item.thumbnailKey]);
  return [...new Set(remoteKeys)].filter((remoteKey) => remoteKey !== null);
}

/** Maps each remote key of a record's `data` to its checksum, if the record has one. */
export function getChecksumsByKey(data) {
  const entries = (data?.media ?? []).flatMap((item) => [
    [item.remoteKey, item.checksum],
    [item.thumbnailKey, item.thumbnailChecksum],
  ]);
  return Object.fromEntries(entries);
}
