import { RECORD_TYPES } from '@minnebo/domain/records/index.js';
import { markPossiblyShared, updateSyncedEpochs } from '../../../database/backup.js';
import { RECORD_TABLES, saveRecords } from '../../../database/common/records.js';
import { memberTable } from '../../../database/family/members.js';
import {
  baseVersionTable,
  deleteChildSyncRows,
  rewindCursors,
  sentChangeTable,
} from '../../../database/sync/syncState.js';
import { listIds } from '../../../utils/collections.js';
import { saveConflictCopies } from '../../common/conflictCopy.js';
import { createId } from '../../common/ids.js';
import { updateSettings } from '../../settings.js';
import { discardFormerSyncStates } from '../../sync/recovery/accountChange.js';
import { listStepRows } from './plan.js';

/** Stores the rows of `steps` in the context's transaction. */
export async function storeRows(context, steps, { serverEpoch }) {
  const { database } = context;
  await resetSyncState(context, steps);
  await discardFormerSyncStates(context);
  for (const [type, table] of Object.entries(RECORD_TABLES)) {
    const typeSteps = steps.filter((step) => step.type === type);
    await saveRecords(database, type, listStepRows(typeSteps, 'add'));
    await saveRecords(database, type, listStepRows(typeSteps, 'update'));
    // A repair changes only device paths, so there is nothing to sync.
    await table.upsertRows(database, listStepRows(typeSteps, 'repair'));
    const copies = typeSteps
      .filter((step) => step.conflictCopy)
      .map((step) => ({ ...step.conflictCopy, copyReason: 'restore' }));
    await saveConflictCopies(context, type, copies);
  }
  await updateSyncedEpochs(database, listIds(listSyncedRows(steps)), serverEpoch);
  await markPossiblyShared(database, listIds(listStepRows(steps.filter(isPossiblyShared), 'add')));
  // The restored files can be ones that the server lacks.
  await updateSettings(context, { missingFilesVersion: null });
  await storeAuthorNames(context, listStepRows(steps, 'add'));
}

/**
 * Makes the next sync compare each added row with the server's version or tombstone. Other rows
 * keep their merge bases, without which a pull would overwrite their pending edits.
 */
async function resetSyncState({ database }, steps) {
  const additions = steps.filter((step) => step.action === 'add');
  const addedRows = listStepRows(steps, 'add');
  for (const { row } of additions.filter((step) => step.type === 'child')) {
    await deleteChildSyncRows(database, row.id);
  }
  await baseVersionTable.deleteRows(database, listIds(addedRows));
  await sentChangeTable.deleteRows(database, listIds(addedRows));
  for (const childId of new Set(addedRows.map((row) => row.childId ?? row.id))) {
    await rewindCursors(database, childId);
  }
}

/**
 * Returns the added rows with `isSynced` whose child is added too. The server's version or
 * tombstone may replace only these, so a backup can return a purged memory to a stored child.
 */
function listSyncedRows(steps) {
  const addedRows = listStepRows(steps, 'add');
  const addedIds = new Set(listIds(addedRows));
  return addedRows.filter((row) => row.isSynced && addedIds.has(row.childId ?? row.id));
}

/** Without `isSynced`, a row that is private in the backup can still be shared on the server. */
function isPossiblyShared({ action, type, row }) {
  const { visibility, getScope } = RECORD_TYPES[type];
  return action === 'add' && Boolean(visibility) && (getScope(row) === 'shared' || !row.isSynced);
}

/** The member list supplies author names. The server's list replaces these rows. */
async function storeAuthorNames(context, rows) {
  const members = await memberTable.selectRows(context.database);
  const storedCount = members.length;
  for (const { childId, authorId, authorName } of rows.filter((row) => row.authorName)) {
    const isAuthor = (member) => member.childId === childId && member.userId === authorId;
    if (members.some(isAuthor)) continue;
    members.push({
      id: createId(context),
      childId,
      userId: authorId,
      displayName: authorName,
      role: 'contributor',
      status: 'removed',
    });
  }
  await memberTable.upsertRows(context.database, members.slice(storedCount));
}
