import { z } from 'zod';
import { calendarDateSchema } from '../calendarDate.js';
import { defineRecordType } from './defineRecordType.js';
import {
  defineOptionalField,
  exportedMediaSchema,
  idSchema,
  MAX_NAME_LENGTH,
  mediaItemSchema,
  timestampSchema,
} from './fields.js';
import { mergeFields, mergeSelection } from './threeWayMerge.js';

const schema = z.object({
  name: z.string().min(1).max(MAX_NAME_LENGTH),
  birthDate: calendarDateSchema,
  createdAt: timestampSchema,
  updatedAt: defineOptionalField(timestampSchema),
  // The avatar.
  media: z
    .array(mediaItemSchema.refine((item) => item.type === 'photo', 'type must be photo'))
    .max(1),
});

export default defineRecordType({
  schema,
  getScope: () => 'shared',
  canWrite: ({ role }) => role === 'owner',
  merge: (versions) => ({ data: mergeChild(versions) }),
  export: {
    key: 'children',
    schema: schema.extend({
      authorId: idSchema.nullish(),
      role: z.enum(['owner', 'contributor', 'viewer']),
      accessStatus: z.enum(['active', 'removed']),
      sharedCloud: z.boolean(),
      media: exportedMediaSchema.max(1),
    }),
    listContentValues: (child) => [child.createdAt, child.name, child.birthDate],
    mergeNewerVersion: ({ stored, restored }) => ({
      record: mergeChild({ base: null, local: stored, remote: { ...stored, ...restored } }),
    }),
  },
});

function mergeChild(versions) {
  return { ...mergeFields(versions), media: mergeSelection(versions, 'media', getAvatarId) };
}

/** Compares by `id`, because adding checksums to an avatar is no change of avatar. */
function getAvatarId(child) {
  return child.media[0]?.id;
}
