import { defineTable } from './table.js';

export const yearbookTable = defineTable({
  name: 'yearbooks',
  fields: [
    'id',
    'childId',
    'yearType',
    'year',
    'coverTitle',
    'isCoverTitleEdited',
    'coverPhotoId',
    'chapters',
    'updatedAt',
  ],
  booleanFields: ['isCoverTitleEdited'],
  jsonFields: ['chapters'],
});
