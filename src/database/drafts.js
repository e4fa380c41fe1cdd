import { defineTable, selectById } from './common/table.js';

export const draftTable = defineTable({
  name: 'drafts',
  fields: ['id', 'childId', 'content'],
  jsonFields: ['content'],
});

export async function selectDraft(database, id) {
  const row = await selectById(database, draftTable, id);
  return row?.content ?? null;
}

/** Returns the drafts of the child's new memories, newest first. */
export async function selectNewDrafts(database, childId) {
  const rows = await draftTable.selectRows(
    database,
    `WHERE child_id = ? AND json_extract(content, '$.isNew')
     ORDER BY json_extract(content, '$.memory.id') DESC`,
    [childId],
  );
  return rows.map((row) => row.content);
}

export function upsertDraft(transaction, draft) {
  return draftTable.upsertRows(transaction, [
    { id: draft.id, childId: draft.childId, content: draft },
  ]);
}

export function deleteDraftRow(transaction, id) {
  return draftTable.deleteRows(transaction, [id]);
}

/** The draft of an edit has the ID of its memory. */
export function deleteOrphanedDraftRows(transaction) {
  return transaction.runStatement(
    `DELETE FROM drafts
     WHERE NOT json_extract(content, '$.isNew') AND id NOT IN (SELECT id FROM memories)`,
  );
}
