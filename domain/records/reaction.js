import { z } from 'zod';
import { defineRecordType, isWritableAsAuthor } from './defineRecordType.js';
import { exportedAuthorFields, idSchema, timestampSchema } from './fields.js';

// Shown as a heart. The ID is random, because a purged ID cannot be reused for the next reaction.
const schema = z.object({ childId: idSchema, memoryId: idSchema, createdAt: timestampSchema });

export default defineRecordType({
  schema,
  parent: { type: 'memory', field: 'memoryId', isOnePerAuthor: true },
  canWrite: isWritableAsAuthor,
  canDelete: isWritableAsAuthor,
  export: {
    key: 'reactions',
    firstFormatVersion: 2,
    schema: schema.extend(exportedAuthorFields),
    listContentValues: ({ memoryId, authorId }) => [memoryId, authorId],
    isIncluded: (reaction, { memoryIds }) => memoryIds.has(reaction.memoryId),
  },
});
