import { z } from 'zod';
import { calendarDateSchema } from './calendarDate.js';
import {
  filterMediaByType,
  MAX_MEDIA_BYTES,
  MAX_MEDIA_ITEM_COUNT,
  MAX_VOICE_DURATION_SEC,
} from './media.js';
import { DURATION_TOLERANCE_SEC, PLAN_LIMITS } from './plans.js';

// The `data` of each record type, as it is synced and exported. Parsing drops every other key, such
// as device paths. The bounds are the Premium limits, whatever the plan.

export const MAX_NAME_LENGTH = 40;
export const MAX_TITLE_LENGTH = 80;
export const MAX_BODY_LENGTH = 5000;
export const MAX_CHAPTER_PHOTO_COUNT = 6;
// A merge keeps both edited versions of a story or chapter, so the stored text can exceed a body.
const MAX_MERGED_TEXT_LENGTH = 10 * MAX_BODY_LENGTH;

const MAX_CIPHERTEXT_LENGTH = 64 * 1024;
const MAX_DURATION_SEC = {
  photo: 0,
  video: PLAN_LIMITS.premium.videoDurationSec + DURATION_TOLERANCE_SEC,
  audio: MAX_VOICE_DURATION_SEC + DURATION_TOLERANCE_SEC,
};

export const idSchema = z.uuid().lowercase();
export const contentTypeSchema = z.string().regex(/^(image\/jpeg|(video|audio)\/[\w.+-]{1,64})$/);
const timestampSchema = z.iso.datetime();
const titleSchema = z.string().max(MAX_TITLE_LENGTH);
const bodySchema = z.string().max(MAX_BODY_LENGTH);
const mergedTextSchema = z.string().max(MAX_MERGED_TEXT_LENGTH);

const mediaItemSchema = z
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
    // MD5 of the picked file, which lets an import skip a photo that the journal already has.
    sourceHash: z.string().max(64).nullish(),
  })
  .refine((item) => (item.durationSec ?? 0) <= MAX_DURATION_SEC[item.type], {
    path: ['durationSec'],
    error: 'durationSec exceeds the maximum for the media type',
  });

const childSchema = z.object({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  birthDate: calendarDateSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema.optional(),
  media: z
    .array(mediaItemSchema.refine((item) => item.type === 'photo', 'type must be photo'))
    .max(1),
});

const memorySchema = z.object({
  childId: idSchema,
  kind: z.enum(['text', 'quote', 'photo', 'video', 'voice', 'milestone', 'occasion']),
  date: calendarDateSchema,
  title: titleSchema,
  titleSuggested: z.boolean(),
  body: bodySchema,
  isPrivate: z.boolean(),
  milestoneId: idSchema.nullable(),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  isConflictCopy: z.boolean().optional(),
  media: z
    .array(mediaItemSchema)
    .max(MAX_MEDIA_ITEM_COUNT)
    .refine(
      (media) => filterMediaByType(media, 'photo').length <= PLAN_LIMITS.premium.photos,
      `media holds more than ${PLAN_LIMITS.premium.photos} photos`,
    ),
});

const milestoneSchema = z.object({
  childId: idSchema,
  title: titleSchema.min(1),
  infoText: bodySchema,
  typicalAgeMonthsFrom: z.int().min(0),
  typicalAgeMonthsTo: z.int().min(0),
  updatedAt: timestampSchema.optional(),
});

const recapSchema = z.object({
  childId: idSchema,
  period: z.enum(['week', 'month', 'year']),
  start: calendarDateSchema,
  end: calendarDateSchema,
  story: mergedTextSchema,
  isStoryEdited: z.boolean().optional(),
  memoryIds: z.array(idSchema),
  sentAt: timestampSchema.nullable(),
  updatedAt: timestampSchema.optional(),
});

// `month` is the chapter's number, 1 to 12. `photoIds` are media item IDs.
const chapterSchema = z.object({
  month: z.int().min(1).max(12),
  text: mergedTextSchema,
  isTextEdited: z.boolean().optional(),
  photoIds: z.array(idSchema).max(MAX_CHAPTER_PHOTO_COUNT),
});

// With yearType `age`, `year` is the year of life, starting at 1.
const yearbookSchema = z.object({
  childId: idSchema,
  yearType: z.enum(['age', 'calendar']).default('calendar'),
  year: z.int().min(1).max(9999),
  coverTitle: mergedTextSchema,
  isCoverTitleEdited: z.boolean().optional(),
  coverPhotoId: idSchema.nullable().default(null),
  chapters: z.array(chapterSchema).length(12),
  updatedAt: timestampSchema.optional(),
});

// The title is inside `ciphertext`. `key` is present only in sync requests and responses.
const letterSchema = z.object({
  childId: idSchema,
  unlockDate: calendarDateSchema,
  createdAt: timestampSchema,
  ciphertext: z.string().min(1).max(MAX_CIPHERTEXT_LENGTH),
  key: z.string().max(128).nullish(),
});

export const RECORD_SCHEMAS = {
  child: childSchema,
  memory: memorySchema,
  milestone: milestoneSchema,
  recap: recapSchema,
  yearbook: yearbookSchema,
  letter: letterSchema,
};
