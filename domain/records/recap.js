import { z } from 'zod';
import { calendarDateSchema } from '../calendarDate.js';
import { getRecapId } from '../recap.js';
import { defineRecordType } from './defineRecordType.js';
import { defineOptionalField, idSchema, mergedTextSchema, timestampSchema } from './fields.js';
import { mergeFields, mergeText } from './threeWayMerge.js';

// z.array reports every invalid element. For the millions that fit in a push, that would block the
// server for seconds, so this stops at the first.
const idListSchema = z.custom(
  (ids) => Array.isArray(ids) && ids.every((id) => idSchema.validate(id)),
  'expected an array of UUIDs',
);

const schema = z.object({
  childId: idSchema,
  period: z.enum(['week', 'month', 'year']),
  start: calendarDateSchema,
  end: calendarDateSchema,
  story: mergedTextSchema,
  isStoryEdited: z.boolean().optional(),
  memoryIds: idListSchema,
  sentAt: timestampSchema.nullable(),
  updatedAt: defineOptionalField(timestampSchema),
});

export default defineRecordType({
  schema,
  getScope: (recap) => (recap.sentAt ? 'shared' : 'private'),
  merge: (versions) => ({ data: mergeRecap(versions) }),
  visibility: { schema: schema.pick({ sentAt: true }), hiddenFields: { sentAt: null } },
  // The sender's devices derive its ID, which no other account could give back to them.
  returnsToAuthor: true,
  getUniqueKey: ({ period, start }) => `${period}:${start}`,
  listSourceIds: (recap) => recap.memoryIds,
  deriveId: getRecapId,
  mapReferences: (recap, mapId) => ({ memoryIds: recap.memoryIds.map(mapId) }),
  export: {
    key: 'recaps',
    schema: schema.extend({ authorId: idSchema.nullish() }),
    listContentValues: (recap) => [recap.childId, recap.period, recap.start, recap.end],
    // The story can quote any of its memories.
    isIncluded: (recap, { memoryIds }) => recap.memoryIds.every((id) => memoryIds.has(id)),
    mergeNewerVersion: ({ stored, restored }) => ({
      record: {
        ...mergeRecap({ base: null, local: stored, remote: restored }),
        sentAt: stored.sentAt,
      },
    }),
  },
});

function mergeRecap(versions) {
  const recap = mergeFields(versions);
  const { text, isEdited, sources } = mergeText(versions, 'story', 'isStoryEdited');
  // memoryIds follows the story, because it withdraws a story that quotes a now private memory.
  const memoryIds =
    versions.local.story === versions.remote.story
      ? recap.memoryIds
      : [...new Set(sources.flatMap((source) => source.memoryIds))];
  return {
    ...recap,
    story: text,
    isStoryEdited: isEdited,
    memoryIds,
    sentAt: mergeSentAt(versions),
  };
}

/** Without a base, a recap that either side has hidden stays hidden. */
function mergeSentAt({ base, local, remote }) {
  if (local.sentAt && remote.sentAt) return remote.sentAt;
  if (!base) return null;
  return local.sentAt === base.sentAt ? remote.sentAt : local.sentAt;
}
