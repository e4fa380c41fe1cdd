import { defineTableWithMedia } from './mediaItems.js';

// `role`, `accessStatus`, `ownerPlan` and `sharedCloud` describe this account's membership. They
// come from the server's sync status, and are not part of the synced record.
export const childTable = defineTableWithMedia({
  name: 'children',
  fields: [
    'id',
    'ownerId',
    'name',
    'birthDate',
    'createdAt',
    'updatedAt',
    'role',
    'accessStatus',
    'ownerPlan',
    'sharedCloud',
  ],
  booleanFields: ['sharedCloud'],
});

export function selectChildren(database) {
  return childTable.selectRows(database, 'ORDER BY created_at, id');
}
