import { z } from 'zod';
import { defineRecordType, isWritableAsAuthor } from './defineRecordType.js';
import { exportedAuthorFields, idSchema, timestampSchema } from './fields.js';

export const MAX_COMMENT_LENGTH = 1000;

const schema = z.object({
  childId: idSchema,
  memoryId: idSchema,
  body: z.string().min(1).max(MAX_COMMENT_LENGTH),
  createdAt: timestampSchema,
});

export default defineRecordType({
  schema,
  parent: { type: 'memory', field: 'memoryId', isOnePerAuthor: false },
  canWrite: isWritableAsAuthor,
  canDelete: (actor) => actor.role === 'owner' || isWritableAsAuthor(actor),
  getFallbackMemoryFields: ({ childId, body }) => ({
    childId,
    body,
    kind: 'text',
    copyReason: 'comment',
  }),
  export: {
    key: 'comments',
    firstFormatVersion: 2,
    schema: schema.extend(exportedAuthorFields),
    listContentValues: ({ memoryId, createdAt, body }) => [memoryId, createdAt, body],
    isIncluded: (comment, { memoryIds }) => memoryIds.has(comment.memoryId),
  },
});
