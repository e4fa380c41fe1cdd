import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { childTable } from '../../database/children.js';
import { draftTable, upsertDraft } from '../../database/drafts.js';
import { letterDraftTable, selectLetterDrafts } from '../../database/letters.js';
import { saveRecords, selectRecordsOfChild } from '../../database/records.js';
import { deleteChildSyncRows } from '../../database/syncState.js';
import { getCreatorFields } from '../access.js';
import { createId } from '../ids.js';
import { getSetting, updateSettings } from '../settings.js';
import { copySecrets } from './secrets.js';

/**
 * Replaces an owned child and its records with copies under new IDs, in the context's transaction.
 * The copies keep their media items, and are queued as a new, unshared child.
 */
export async function assignNewIds(context, childId) {
  const { database } = context;
  const [[, [child]], ...rowsByType] = await selectRecordsOfChild(database, childId);
  const mapId = createIdMapper(context, childId, rowsByType);

  const creatorFields = await getCreatorFields(context);
  await saveRecords(database, 'child', [{ ...child, ...creatorFields, id: mapId(childId) }]);
  for (const [type, rows] of rowsByType) {
    await copySecrets(context, type, rows, mapId);
    await saveRecords(
      database,
      type,
      rows.map((row) => mapRow(type, row, mapId)),
    );
  }
  await moveDrafts(database, childId, mapId);
  if ((await getSetting(context, 'selectedChildId')) === childId) {
    await updateSettings(context, { selectedChildId: mapId(childId) });
  }
  await childTable.deleteRows(database, [childId]);
  await deleteChildSyncRows(database, childId);
}

/** Returns the function that replaces the ID of each of the child's records, and keeps any other. */
function createIdMapper(context, childId, rowsByType) {
  const newChildId = createId(context);
  const newIds = new Map([[childId, newChildId]]);
  for (const [type, rows] of rowsByType) {
    for (const row of rows) {
      const derivedId = RECORD_TYPES[type].deriveId({ ...row, childId: newChildId });
      newIds.set(row.id, derivedId ?? createId(context));
    }
  }
  return (id) => newIds.get(id) ?? id;
}

function mapRow(type, row, mapId) {
  const references = RECORD_TYPES[type].mapReferences(row, mapId);
  return { ...row, ...references, id: mapId(row.id), childId: mapId(row.childId) };
}

async function moveDrafts(database, childId, mapId) {
  for (const { content } of await draftTable.selectRows(database, 'WHERE child_id = ?', [
    childId,
  ])) {
    await upsertDraft(database, mapDraft(content, mapId));
  }
  const letterDrafts = await selectLetterDrafts(database, childId);
  await letterDraftTable.upsertRows(
    database,
    letterDrafts.map((draft) => ({ ...draft, childId: mapId(childId) })),
  );
}

function mapDraft(draft, mapId) {
  return {
    ...draft,
    id: mapId(draft.id),
    childId: mapId(draft.childId),
    initialMemory: mapRow('memory', draft.initialMemory, mapId),
    memory: mapRow('memory', draft.memory, mapId),
  };
}
