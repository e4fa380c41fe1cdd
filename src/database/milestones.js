import { defineTable } from './table.js';

export const milestoneTable = defineTable({
  name: 'milestones',
  fields: [
    'id',
    'childId',
    'title',
    'infoText',
    'typicalAgeMonthsFrom',
    'typicalAgeMonthsTo',
    'updatedAt',
  ],
});
