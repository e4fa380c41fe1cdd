import { defineTable } from './table.js';

export const modelStoryTable = defineTable({
  name: 'model_stories',
  fields: ['id', 'childId', 'promptHash', 'story'],
});
