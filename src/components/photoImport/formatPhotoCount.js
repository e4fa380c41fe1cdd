import { formatList } from '../../utils/formatters.js';

/** Translates `key`, whose `{{items}}` is a text such as "2 photos and 1 video". */
export function formatPhotoCount(t, key, photos) {
  const phrases = ['photo', 'video']
    .map((type) => ({ type, count: photos.filter(({ asset }) => asset.type === type).length }))
    .filter(({ count }) => count > 0)
    .map(({ type, count }) => t(`photoImport.typeCounts.${type}`, { count }));
  return t(key, { count: photos.length, items: phrases.length > 0 ? formatList(t, phrases) : '' });
}
