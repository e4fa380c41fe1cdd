import { PLAN_LIMITS } from '@minnebo/domain/plans.js';
import { groupByKey, splitIntoChunks } from '../../utils/collections.js';

/**
 * Returns `{ date, photoCount, isGrouped, entries }` for each day with photos left to review, oldest
 * first. An entry, `{ id, date, photos }`, becomes one memory. On `groupedDates` (a Set), an entry
 * holds several photos.
 */
export function listReviewDays(photos, groupedDates) {
  const datedPhotos = photos.filter(({ status }) => status === 'selected' || status === 'skipped');
  const photosByDate = groupByKey(datedPhotos.sort(compareOldestFirst), (photo) => photo.date);

  return [...photosByDate].map(([date, dayPhotos]) => {
    const isGrouped = groupedDates.has(date);
    const entrySize = isGrouped ? getOccasionSize(dayPhotos.length) : 1;
    const entries = splitIntoChunks(dayPhotos, entrySize).map((entryPhotos) => ({
      id: entryPhotos[0].id,
      date,
      photos: entryPhotos,
    }));
    return { date, photoCount: dayPhotos.length, isGrouped, entries };
  });
}

/** Returns the argument of `importPhotos`: the entries without their skipped photos, with titles. */
export function listSelectedEntries(days, titlesByPhotoId = {}) {
  return days
    .flatMap((day) => day.entries)
    .map((entry) => ({
      date: entry.date,
      title: findTypedTitle(entry, titlesByPhotoId) ?? '',
      photos: entry.photos.filter((photo) => photo.status === 'selected'),
    }))
    .filter((entry) => entry.photos.length > 0);
}

/** A title is stored under its entry's first photo, and follows that photo when a day is regrouped. */
export function findTypedTitle({ photos }, titlesByPhotoId) {
  return photos.map(({ id }) => titlesByPhotoId[id]).find((title) => title !== undefined);
}

/** Spreads a day over the fewest occasions, so that 21 photos become 11 and 10, not 20 and 1. */
function getOccasionSize(photoCount) {
  const occasionCount = Math.ceil(photoCount / PLAN_LIMITS.premium.photos);
  return Math.ceil(photoCount / occasionCount);
}

function compareOldestFirst(first, second) {
  return getSortKey(first) < getSortKey(second) ? -1 : 1;
}

// IDs ascend in the order of the pick, which decides among photos without a capture time.
function getSortKey({ id, date, asset }) {
  return `${date} ${asset.exif?.DateTimeOriginal ?? ''} ${id}`;
}
