import { z } from 'zod';
import { defineRecordType } from './defineRecordType.js';
import {
  bodySchema,
  defineOptionalField,
  idSchema,
  timestampSchema,
  titleSchema,
} from './fields.js';

// A custom milestone. The standard ones are not records.
const schema = z.object({
  childId: idSchema,
  title: titleSchema.min(1),
  infoText: bodySchema,
  typicalAgeMonthsFrom: z.int().min(0),
  typicalAgeMonthsTo: z.int().min(0),
  updatedAt: defineOptionalField(timestampSchema),
});

export default defineRecordType({
  schema,
  export: {
    key: 'milestones',
    schema,
    listContentValues: (milestone) => [milestone.childId, milestone.title, milestone.infoText],
    isIncluded({ id }, { includedMemories, omittedMemories }) {
      const hasMilestone = (memory) => memory.milestoneId === id;
      return includedMemories.some(hasMilestone) || !omittedMemories.some(hasMilestone);
    },
  },
});
