import { z } from 'zod';
import { calendarDateSchema } from '../calendarDate.js';
import { listQuotedMemories, quotesRemovedText } from '../quotes.js';
import { getPeriodKey, getQuotedMemories, getRecapId } from '../recaps/recap.js';
import { defineRecordType } from './defineRecordType.js';
import { defineOptionalField, idSchema, mergedTextSchema, timestampSchema } from './fields.js';
import { mergeFields, mergeText, selectChangedSide } from './threeWayMerge.js';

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
  // True while the recap is hidden only because text that it quotes was removed from a memory.
  isOutdated: defineOptionalField(z.boolean()),
  updatedAt: defineOptionalField(timestampSchema),
});

export default defineRecordType({
  schema,
  getScope: (recap) => (recap.sentAt ? 'shared' : 'private'),
  merge: (versions) => ({ data: mergeRecap(versions) }),
  visibility: {
    schema: schema.pick({ sentAt: true }),
    hiddenFields: { sentAt: null, isOutdated: false },
  },
  // The sender's devices derive its ID, which no other account could give back to them.
  returnsToAuthor: true,
  getDate: (recap) => recap.end,
  getUniqueKey: getPeriodKey,
  listSourceIds: (recap) => recap.memoryIds,
  quotation: {
    sourceFields: ['title', 'body'],
    isOutdated: ({ story }, previousMemory, memory) =>
      quotesRemovedText(story, previousMemory, memory),
  },
  deriveId: getRecapId,
  mapReferences: (recap, mapId) => ({ memoryIds: recap.memoryIds.map(mapId) }),
  export: {
    key: 'recaps',
    schema: schema.omit({ isOutdated: true }).extend({ authorId: idSchema.nullish() }),
    listContentValues: (recap) => [recap.childId, recap.period, recap.start, recap.end],
    isDeleted: isMarker,
    isIncluded: (recap, selection) => !mayQuoteOmittedText(recap, selection),
    mergeNewerVersion: ({ stored, restored }) => ({
      record: {
        ...mergeRecap({ base: null, local: stored, remote: restored }),
        sentAt: stored.sentAt,
      },
    }),
  },
});

export function mergeStory(versions) {
  const { text, isEdited, sources } = mergeText(versions, 'story', 'isStoryEdited');
  // `memoryIds` must cover every kept story, so that hiding a quoted memory hides the recap.
  const memoryIds =
    versions.local.story === versions.remote.story
      ? selectChangedSide(versions, (recap) => recap.memoryIds.join()).memoryIds
      : [...new Set(sources.flatMap((source) => source.memoryIds))];
  return { story: text, isStoryEdited: isEdited, memoryIds };
}

function mergeRecap(versions) {
  const { base, local, remote } = versions;
  // A marker is an automatic recap without a story. It must not hide one that another device sent.
  if (isMarker(local)) return remote;
  if (isMarker(remote)) return local;
  const recap = {
    ...mergeFields(versions),
    ...mergeStory(versions),
    sentAt: mergeSentAt(versions),
  };
  // A hiding cancels an automatic resend, whether that is still due or another device has made it.
  const isNewlyHidden = [local, remote].some(isHidden) && !(base && isHidden(base));
  const isResendCancelled = isNewlyHidden && (recap.isOutdated || base?.isOutdated);
  return isResendCancelled ? { ...recap, sentAt: null, isOutdated: false } : recap;
}

/** Without a base, a recap that either side has hidden stays hidden. */
function mergeSentAt({ base, local, remote }) {
  if (local.sentAt && remote.sentAt) return remote.sentAt;
  if (!base) return null;
  return local.sentAt === base.sentAt ? remote.sentAt : local.sentAt;
}

function isMarker({ story }) {
  return story === '';
}

function isHidden({ sentAt, isOutdated }) {
  return !sentAt && !isOutdated;
}

/** Without `quotations`, a memory in `memoryIds` that this device lacks counts as quoted. */
function mayQuoteOmittedText(recap, { memoryIds, omittedMemories }) {
  const omittedIds = new Set(recap.memoryIds.filter((id) => !memoryIds.has(id)));
  if (omittedIds.size === 0) return false;
  const memories = omittedMemories.filter(({ id }) => omittedIds.has(id));
  if (listQuotedMemories(recap.story, memories).length > 0) return true;
  const isQuoted = getQuotedMemories(recap)?.some(({ id }) => omittedIds.has(id));
  return isQuoted ?? memories.length < omittedIds.size;
}
