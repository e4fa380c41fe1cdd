import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { draftTable, upsertDraft } from '../../database/drafts.js';
import { letterDraftTable, selectLetterDrafts } from '../../database/letters.js';

// `mapId` returns the new ID of a child or one of its records, and any other ID unchanged.

export function mapRow(type, row, mapId) {
  const references = RECORD_TYPES[type].mapReferences(row, mapId);
  return { ...row, ...references, id: mapId(row.id), childId: mapId(row.childId) };
}

/** Moves all of the child's memory and letter drafts. */
export async function moveDrafts(transaction, childId, mapId) {
  const draftRows = await draftTable.selectRows(transaction, 'WHERE child_id = ?', [childId]);
  await moveMemoryDrafts(transaction, draftRows, mapId);
  const letterDrafts = await selectLetterDrafts(transaction, childId);
  await letterDraftTable.upsertRows(
    transaction,
    letterDrafts.map((draft) => ({ ...draft, childId: mapId(childId) })),
  );
}

export async function moveMemoryDrafts(transaction, draftRows, mapId) {
  for (const { content: draft } of draftRows) {
    await draftTable.deleteRows(transaction, [draft.id]);
    await upsertDraft(transaction, {
      ...draft,
      id: mapId(draft.id),
      childId: mapId(draft.childId),
      // Makes openDraft set isPrivate if the destination child is shared.
      isChildShared: false,
      initialMemory: mapRow('memory', draft.initialMemory, mapId),
      memory: mapRow('memory', draft.memory, mapId),
    });
  }
}
