import { defineTableWithMedia } from './media/mediaItems.js';

// The fields from `role` on describe this account's membership. They come from the server's sync
// status, and are not part of the synced record. `syncedAccountId` is the account whose status that
// was. It and `owners` are null before the first one.
export const childTable = defineTableWithMedia({
  name: 'children',
  fields: [
    'id',
    'authorId',
    'name',
    'birthDate',
    'createdAt',
    'updatedAt',
    'role',
    'accessStatus',
    'isPrimary',
    'ownerId',
    'owners',
    'ownerPlan',
    'sharedCloud',
    'syncedAccountId',
  ],
  booleanFields: ['isPrimary', 'sharedCloud'],
  jsonFields: ['owners'],
});

export function selectChildren(database) {
  return childTable.selectRows(database, 'ORDER BY created_at, id');
}

/** Skips unchanged `fields`, because a write to `children` reloads every screen. */
export async function updateChild(transaction, child, fields) {
  const updatedChild = { ...child, ...fields };
  if (JSON.stringify(updatedChild) === JSON.stringify(child)) return;
  await childTable.upsertRows(transaction, [updatedChild]);
}
