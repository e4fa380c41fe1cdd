import { DURATION_TOLERANCE_SEC, PLAN_LIMITS } from '@minnebo/domain/plans.js';
import { chunk, sortBy } from 'es-toolkit/array';
import { groupByKey } from '../../utils/collections.js';

const PENDING_STATUSES = ['selected', 'skipped', 'undated'];

/** Returns the status of a readable photo that the user has not ticked or unticked. */
export function getInitialStatus(date, match) {
  if (match === 'exact') return 'duplicate';
  if (date === null) return 'undated';
  return match === 'likely' ? 'skipped' : 'selected';
}

export function applyChosenDate(photo, date) {
  const status = photo.status === 'undated' ? getInitialStatus(date, photo.match) : photo.status;
  return { ...photo, date, status };
}

/** Sets the status `duplicate` only if `childIds` also has each of `siblings` born by its date. */
export function applySiblings(photos, siblings) {
  return photos.map((photo) => {
    const { childIds, date, status } = photo;
    if (!childIds || ![...PENDING_STATUSES, 'duplicate'].includes(status)) return photo;
    const lacksPhoto = ({ id, birthDate }) =>
      !childIds.includes(id) && (!date || date >= birthDate);
    if (!siblings.some(lacksPhoto)) return { ...photo, status: 'duplicate' };
    return status === 'duplicate' ? { ...photo, status: getInitialStatus(date, null) } : photo;
  });
}

export function exceedsDurationLimit({ asset }, plan) {
  return asset.durationSec > PLAN_LIMITS[plan].videoDurationSec + DURATION_TOLERANCE_SEC;
}

/** Gives the status `tooLong` to each video that is left to review and that `plan` does not allow. */
export function applyDurationLimit(photos, plan) {
  return photos.map((photo) =>
    PENDING_STATUSES.includes(photo.status) && exceedsDurationLimit(photo, plan)
      ? { ...photo, status: 'tooLong' }
      : photo,
  );
}

/**
 * Returns `{ date, photos, isGrouped, entries }` for each day with photos left to review, oldest
 * first. An entry, `{ id, date, photos }`, becomes one memory. On `groupedDates` (a Set), an entry
 * holds several photos.
 */
export function listReviewDays(photos, groupedDates) {
  const datedPhotos = photos.filter(({ status }) => status === 'selected' || status === 'skipped');
  const photosByDate = groupByKey(sortBy(datedPhotos, [getSortKey]), (photo) => photo.date);

  return [...photosByDate].map(([date, dayPhotos]) => {
    const isGrouped = groupedDates.has(date);
    const entrySize = isGrouped ? getOccasionSize(dayPhotos.length) : 1;
    const entries = chunk(dayPhotos, entrySize).map((entryPhotos) => ({
      id: entryPhotos[0].id,
      date,
      photos: entryPhotos,
    }));
    return { date, photos: dayPhotos, isGrouped, entries };
  });
}

/** Returns the argument of `importPhotos`: the entries without their skipped photos, with titles. */
export function listSelectedEntries(days, titlesByPhotoId = {}) {
  return days
    .flatMap((day) => day.entries)
    .map((entry) => ({
      date: entry.date,
      title: findTypedTitle(entry, titlesByPhotoId) ?? '',
      photos: listSelectedPhotos(entry),
    }))
    .filter((entry) => entry.photos.length > 0);
}

/** Returns the first title of the entry's ticked photos, or undefined. */
export function findTypedTitle(entry, titlesByPhotoId) {
  return listSelectedPhotos(entry)
    .map(({ id }) => titlesByPhotoId[id])
    .find((title) => title !== undefined);
}

/**
 * Returns `titlesByPhotoId` with `title` under each ticked photo of `entry` that has no other title,
 * so that a group keeps it when one of them is unticked.
 */
export function applyTypedTitle(entry, titlesByPhotoId, title) {
  const previousTitle = findTypedTitle(entry, titlesByPhotoId);
  const changes = listSelectedPhotos(entry)
    .filter(({ id }) => [undefined, previousTitle].includes(titlesByPhotoId[id]))
    .map(({ id }) => [id, title]);
  return { ...titlesByPhotoId, ...Object.fromEntries(changes) };
}

function listSelectedPhotos({ photos }) {
  return photos.filter((photo) => photo.status === 'selected');
}

/** Spreads a day over the fewest occasions, so that 21 photos become 11 and 10, not 20 and 1. */
function getOccasionSize(photoCount) {
  const occasionCount = Math.ceil(photoCount / PLAN_LIMITS.premium.photos);
  return Math.ceil(photoCount / occasionCount);
}

// IDs ascend in the order of the pick, which decides among photos without a capture time.
function getSortKey({ id, date, asset }) {
  return `${date} ${asset.captureTime ?? ''} ${id}`;
}
