import { defineTable } from './table.js';

export const recapTable = defineTable({
  name: 'recaps',
  fields: [
    'id',
    'childId',
    'period',
    'start',
    'end',
    'story',
    'isStoryEdited',
    'memoryIds',
    'sentAt',
    'updatedAt',
  ],
  booleanFields: ['isStoryEdited'],
  jsonFields: ['memoryIds'],
});
