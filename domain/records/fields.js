import { z } from 'zod';
import { MAX_MEDIA_BYTES, MAX_VOICE_DURATION_SEC } from '../media/media.js';
import { DURATION_TOLERANCE_SEC, PLAN_LIMITS } from '../plans.js';

// The fields that several record types have. The bounds are the Premium limits, whatever the plan.

export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 5000;
export const MAX_TIMESTAMP_LENGTH = 40;
// A merge keeps both edited versions of a story or chapter, so the stored text can exceed a body.
const MAX_MERGED_TEXT_LENGTH = 10 * MAX_BODY_LENGTH;

const MAX_DURATION_SEC = {
  photo: 0,
  video: PLAN_LIMITS.premium.videoDurationSec + DURATION_TOLERANCE_SEC,
  audio: MAX_VOICE_DURATION_SEC + DURATION_TOLERANCE_SEC,
};

export const idSchema = z.uuid().lowercase();
export const contentTypeSchema = z.string().regex(/^(image\/jpeg|(video|audio)\/[\w.+-]{1,64})$/);
/** The MD5 of a stored file, after cleaning. */
export const checksumSchema = z.string().regex(/^[\da-f]{32}$/);
export const timestampSchema = z.iso.datetime();
export const titleSchema = z.string().max(MAX_TITLE_LENGTH);
export const bodySchema = z.string().max(MAX_BODY_LENGTH);
export const mergedTextSchema = z.string().max(MAX_MERGED_TEXT_LENGTH);

export const mediaItemSchema = z
  .object({
    id: idSchema,
    type: z.enum(['photo', 'video', 'audio']),
    remoteKey: idSchema,
    thumbnailKey: idSchema.nullable(),
    contentType: contentTypeSchema,
    bytes: z.int().min(1).max(MAX_MEDIA_BYTES),
    width: z.int().min(1).nullable(),
    height: z.int().min(1).nullable(),
    durationSec: z.number().min(0).nullable(),
    // Identifies the picked file, which lets an import skip one that the journal already has.
    sourceHash: z.string().max(64).nullish(),
    // The hash of the capture time in seconds and the file name, which members must not read.
    captureHash: defineOptionalField(z.string().max(64)),
    // Equal for photos of one minute. It repeats every four hours, so it reveals no time of day.
    captureMinuteKey: defineOptionalField(z.int().min(0)),
    checksum: defineOptionalField(checksumSchema),
    thumbnailChecksum: defineOptionalField(checksumSchema),
  })
  .refine((item) => (item.durationSec ?? 0) <= MAX_DURATION_SEC[item.type], {
    path: ['durationSec'],
    error: 'durationSec exceeds the maximum for the media type',
  });

export const exportedAuthorFields = {
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
};

// No segment can hold a dot or a percent sign, so the path cannot leave the archive.
const archivePathSchema = z
  .string()
  .regex(/^media(\/[\w-]{1,100}){1,4}\.\w{1,8}$/)
  .nullable();

// An export of version 1.0.0 can hold more items than a plan allows, so the array has no maximum.
export const exportedMediaSchema = z.array(
  mediaItemSchema.safeExtend({ file: archivePathSchema, thumbnailFile: archivePathSchema }),
);

/**
 * Declares a field that an older app version lacks. Parsing omits a null, so the empty column that
 * an upgrade adds never erases the server's value. Every field added to a released type needs it.
 */
export function defineOptionalField(schema) {
  return schema.nullish().overwrite((value) => value ?? undefined);
}

/** `timestampSchema` has no maximum, because a stored record must still parse. */
export function listOverlongTimestampFields(data) {
  return Object.keys(data).filter(
    (field) => field.endsWith('At') && data[field]?.length > MAX_TIMESTAMP_LENGTH,
  );
}

/**
 * Returns `value` with each field that it omits taken from `storedValue`, at any depth. The objects
 * in an array are matched by `id`, or by index if they have none.
 */
export function keepOmittedFields(value, storedValue) {
  if (!isContainer(value) || !isContainer(storedValue)) {
    return value === undefined ? storedValue : value;
  }
  if (Array.isArray(value)) {
    return value.map((item, index) =>
      keepOmittedFields(
        item,
        item.id ? storedValue.find(({ id }) => id === item.id) : storedValue[index],
      ),
    );
  }
  return Object.fromEntries(
    Object.keys({ ...value, ...storedValue }).map((field) => [
      field,
      keepOmittedFields(value[field], storedValue[field]),
    ]),
  );
}

function isContainer(value) {
  return typeof value === 'object' && value !== null;
}
