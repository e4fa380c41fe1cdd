import { z } from 'zod';
import { calendarDateSchema } from '../calendarDate.js';
import { defineRecordType } from './defineRecordType.js';
import { defineOptionalField, idSchema, timestampSchema } from './fields.js';

const MAX_CIPHERTEXT_LENGTH = 64 * 1024;

// The title is inside `ciphertext`.
const schema = z.object({
  childId: idSchema,
  unlockDate: calendarDateSchema,
  createdAt: timestampSchema,
  readAt: defineOptionalField(timestampSchema),
  ciphertext: z.string().min(1).max(MAX_CIPHERTEXT_LENGTH),
  key: z.string().max(128).nullish(),
});

export default defineRecordType({
  schema,
  secretField: 'key',
  // A letter's text is never edited.
  hasUnsentContent: (_letter, baseData) => !baseData,
  export: {
    key: 'letters',
    schema: schema.omit({ key: true }).extend({
      wrappedKey: z.base64().nullable(),
      otherWrappedKeys: z.array(z.base64()).nullish(),
    }),
    listContentValues: (letter) => [letter.childId, letter.ciphertext],
    // Only the author's recovery code opens an exported letter.
    isIncluded: () => true,
  },
});
