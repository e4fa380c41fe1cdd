import { z } from 'zod';
import { calendarDateSchema } from '../calendarDate.js';
import { filterMediaByType, MAX_MEDIA_ITEM_COUNT } from '../media/media.js';
import { validateMemoryDate } from '../memory.js';
import { PLAN_LIMITS } from '../plans.js';
import { defineRecordType, isWritableAsAuthor, isWritableAsOwner } from './defineRecordType.js';
import {
  bodySchema,
  defineOptionalField,
  exportedAuthorFields,
  exportedMediaSchema,
  idSchema,
  mediaItemSchema,
  timestampSchema,
  titleSchema,
} from './fields.js';
import { isChangedOnBothSides, mergeFields, selectChangedSide } from './threeWayMerge.js';

const MAX_PHOTO_COUNT = PLAN_LIMITS.premium.photos;

const schema = z.object({
  childId: idSchema,
  kind: z.enum(['text', 'quote', 'photo', 'video', 'voice', 'milestone', 'occasion']),
  date: calendarDateSchema,
  title: titleSchema,
  titleSuggested: z.boolean(),
  body: bodySchema,
  isPrivate: z.boolean(),
  milestoneId: idSchema.nullable(),
  // The question that the memory answers.
  questionKey: defineOptionalField(z.string().max(40)),
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable(),
  isConflictCopy: z.boolean().optional(),
  // Why a conflict copy was made: `edit`, `removal`, `refusal`, `restore` or a refused `comment`.
  copyReason: defineOptionalField(z.string().max(20)),
  // Common to the memories that one save stored for several children.
  linkId: defineOptionalField(idSchema),
  media: z
    .array(mediaItemSchema)
    .max(MAX_MEDIA_ITEM_COUNT)
    .refine(isWithinPhotoLimit, `media holds more than ${MAX_PHOTO_COUNT} photos`),
});

export default defineRecordType({
  schema,
  getScope: (memory) => (isMemoryShared(memory) ? 'shared' : 'private'),
  canWrite: (actor) => isWritableAsOwner(actor) || isWritableAsAuthor(actor),
  merge: mergeMemory,
  visibility: {
    schema: schema.pick({ isPrivate: true, deletedAt: true }),
    hiddenFields: { isPrivate: true },
  },
  getDate: (memory) => memory.date,
  validateSharedData({ date }, { previousData, birthDate, today }) {
    if (date !== previousData?.date) validateMemoryDate(date, { birthDate, today });
  },
  mapReferences: (memory, mapId) => ({ milestoneId: mapId(memory.milestoneId) }),
  hasUnsentContent: isUndeletedEdit,
  // The copy keeps the paths and remote keys, so it shares the original's files.
  buildCopy: (memory, { createId, ...fields }) => ({
    ...memory,
    ...fields,
    id: createId(),
    isPrivate: true,
    isConflictCopy: true,
    linkId: null,
    media: memory.media.map((item) => ({ ...item, id: createId() })),
  }),
  export: {
    key: 'memories',
    schema: schema.extend({ ...exportedAuthorFields, media: exportedMediaSchema }),
    listContentValues: ({ childId, kind, date, title, body, media }) => [
      [childId, kind, date, title, body],
      media.map((item) => [item.bytes, item.sourceHash]),
    ],
    isIncluded: (memory, { memoryIds }) => memoryIds.has(memory.id),
    // Restoring a backup never deletes a memory, and never shares a private one.
    mergeNewerVersion: ({ stored, restored }) => ({
      record: {
        ...restored,
        authorId: stored.authorId,
        isPrivate: stored.isPrivate || restored.isPrivate,
        deletedAt: stored.deletedAt,
      },
      conflictCopy: containsContent(restored, stored) ? null : stored,
    }),
  },
});

export function isMemoryShared({ isPrivate, deletedAt }) {
  return !isPrivate && !deletedAt;
}

/** Compares the text and the media, which are what a conflict copy preserves. */
export function hasSameContent(memory, otherMemory) {
  return (
    memory.title === otherMemory.title &&
    memory.body === otherMemory.body &&
    joinMediaIds(memory) === joinMediaIds(otherMemory)
  );
}

/** True if replacing `otherMemory` with `memory` loses no media, and no text that the user wrote. */
function containsContent(memory, otherMemory) {
  return (
    (otherMemory.titleSuggested || memory.title.includes(otherMemory.title)) &&
    memory.body.includes(otherMemory.body) &&
    otherMemory.media.every((item) => hasItem(memory, item))
  );
}

export function mergeMemory(versions) {
  const { title, titleSuggested } = selectChangedSide(versions, (memory) => memory.title);
  const { media, excessMedia } = splitExcessMedia(mergeMedia(versions));
  return {
    data: { ...mergeFields(versions), ...mergeVisibility(versions), title, titleSuggested, media },
    conflictCopy: selectConflictCopy(versions, excessMedia),
  };
}

function selectConflictCopy(versions, excessMedia) {
  const hasContentConflict =
    isChangedOnBothSides(versions, (memory) => memory.title) ||
    isChangedOnBothSides(versions, (memory) => memory.body) ||
    (!versions.base && isChangedOnBothSides(versions, joinMediaIds));
  if (hasContentConflict) return versions.local;
  return excessMedia.length > 0 ? { ...versions.local, media: excessMedia } : null;
}

/** When the sides disagree, the memory is private, and deleted only if both sides deleted it. */
function mergeVisibility(versions) {
  const { local, remote } = versions;
  const serializeVisibility = (memory) => `${memory.isPrivate} ${memory.deletedAt}`;
  const { isPrivate, deletedAt } = selectChangedSide(versions, serializeVisibility);
  const isConflict =
    isChangedOnBothSides(versions, serializeVisibility) ||
    (deletedAt && [local, remote].some((side) => isUndeletedEdit(side, versions.base)));
  if (!isConflict) return { isPrivate, deletedAt };

  const deletionTimes = [local.deletedAt, remote.deletedAt];
  return {
    isPrivate: true,
    deletedAt: deletionTimes.includes(null) ? null : deletionTimes.sort()[1],
  };
}

function isUndeletedEdit(memory, base) {
  return !memory.deletedAt && !(base && hasSameContent(memory, base));
}

/** Applies both sides' additions and removals. */
function mergeMedia({ base, local, remote }) {
  if (!base) return remote.media;
  return [
    ...remote.media.filter((item) => hasItem(local, item) || !hasItem(base, item)),
    ...local.media.filter((item) => !hasItem(base, item) && !hasItem(remote, item)),
  ];
}

/** Keeps the items that fit the schema's limits in `media`, in order. */
function splitExcessMedia(items) {
  const media = [];
  const excessMedia = [];
  for (const item of items) {
    const isKept = media.length < MAX_MEDIA_ITEM_COUNT && isWithinPhotoLimit([...media, item]);
    (isKept ? media : excessMedia).push(item);
  }
  return { media, excessMedia };
}

function isWithinPhotoLimit(media) {
  return filterMediaByType(media, 'photo').length <= MAX_PHOTO_COUNT;
}

function hasItem(memory, item) {
  return memory.media.some(({ id }) => id === item.id);
}

function joinMediaIds(memory) {
  return memory.media.map((item) => item.id).join();
}
