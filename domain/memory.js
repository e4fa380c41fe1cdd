import { AppError } from './errors.js';
import { filterMediaByType, MAX_MEDIA_ITEM_COUNT } from './media/media.js';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from './records/fields.js';
import { validatePastDate, validateRequiredText, validateTextLength } from './validation.js';

const MEDIA_TYPES_BY_KIND = {
  text: [],
  quote: [],
  photo: ['photo'],
  video: ['video'],
  voice: ['audio'],
  milestone: ['photo', 'video', 'audio'],
  occasion: ['photo', 'video', 'audio'],
};

const LIBRARY_KINDS = ['photo', 'video'];
const KINDS_WITH_REQUIRED_BODY = ['text', 'quote'];
const KINDS_WITH_REQUIRED_MEDIA = ['photo', 'video', 'voice', 'occasion'];

/** Only an occasion holds several videos or recordings. The plan limits the number of photos. */
export function listAddableMediaTypes({ kind, media }) {
  return MEDIA_TYPES_BY_KIND[kind].filter(
    (type) =>
      kind === 'occasion' || type === 'photo' || filterMediaByType(media, type).length === 0,
  );
}

/** Returns the items of `media` that a memory of `kind` can hold. */
export function filterMediaForKind(media, kind) {
  const acceptedMedia = [];
  for (const item of media) {
    if (listAddableMediaTypes({ kind, media: acceptedMedia }).includes(item.type)) {
      acceptedMedia.push(item);
    }
  }
  return acceptedMedia;
}

/**
 * Returns the types for the picker. `selectKindForMedia` then adapts `kind` to the picked items.
 */
export function listLibraryMediaTypes(memory) {
  if (LIBRARY_KINDS.includes(memory.kind)) return ['photo', 'video'];
  return listAddableMediaTypes(memory).filter((type) => type !== 'audio');
}

/** Replaces a `chosenKind` of photo or video with the first kind that accepts all of `media`. */
export function selectKindForMedia(chosenKind, media) {
  if (!LIBRARY_KINDS.includes(chosenKind)) return chosenKind;
  const canHoldMedia = (kind) => filterMediaForKind(media, kind).length === media.length;
  return [chosenKind, ...LIBRARY_KINDS].find(canHoldMedia) ?? 'occasion';
}

export function validateMemoryDate(date, { birthDate, today }) {
  validatePastDate('date', date, today);
  if (date < birthDate) throw createBeforeBirthError({ date, birthDate });
}

/**
 * Validates `date` for a child other than the selected one, so the error has that child's `name`.
 */
export function validateSiblingDate(date, { name, birthDate }) {
  if (date >= birthDate) return;
  throw createBeforeBirthError({ date, birthDate, name, reason: 'sibling' });
}

export function validateMediaCount(itemCount) {
  if (itemCount <= MAX_MEDIA_ITEM_COUNT) return;
  throw new AppError(
    'limit_exceeded',
    `itemCount ${itemCount} exceeds the maximum ${MAX_MEDIA_ITEM_COUNT}`,
    { reason: 'mediaItems', maximum: MAX_MEDIA_ITEM_COUNT },
  );
}

/** True for a synced memory whose video waits on its author's phone for an unmetered network. */
export function lacksRequiredMedia({ kind, media }) {
  return KINDS_WITH_REQUIRED_MEDIA.includes(kind) && media.length === 0;
}

/** A date equal to `savedDate` is accepted, because `today` moves back when the user travels west. */
export function validateMemory(
  { kind, date, title, body, media },
  { birthDate, today, savedDate, isMediaOptional },
) {
  if (!isMediaOptional && lacksRequiredMedia({ kind, media })) {
    throw new AppError('media_required', `media is empty for kind ${kind}`, {
      field: 'media',
      reason: kind,
    });
  }
  if (KINDS_WITH_REQUIRED_BODY.includes(kind)) validateRequiredText('body', body);
  validateMediaCount(media.length);
  if (!savedDate || date !== savedDate) validateMemoryDate(date, { birthDate, today });
  validateTextLength('title', title, MAX_TITLE_LENGTH);
  validateTextLength('body', body, MAX_BODY_LENGTH);
}

function createBeforeBirthError(details) {
  const message = `date ${details.date} is before birthDate ${details.birthDate}`;
  return new AppError('date_before_birth', message, { field: 'date', ...details });
}
